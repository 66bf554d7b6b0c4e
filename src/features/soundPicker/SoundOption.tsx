import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { twJoin } from 'tailwind-merge';

import { calculateSoundEnvelope } from '@/domain/sound/calculateSoundEnvelope';
import type { SoundId } from '@/domain/sound/soundId';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useThemeColor } from '@/ui/theme/useThemeColor';
import { useHasLargeText } from '@/ui/useHasLargeText';

const BAR_COUNT = 10;
const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;
const ENVELOPE_HEIGHT = 24;

function buildEnvelopePath(soundId: SoundId): string {
  return calculateSoundEnvelope(soundId, BAR_COUNT)
    .map((level, index) => {
      // A line of length 0 has no round caps on Android.
      const length = Math.max(0.01, level * (ENVELOPE_HEIGHT - BAR_WIDTH));
      return `M${(index + 0.5) * BAR_PITCH} ${(ENVELOPE_HEIGHT - length) / 2}v${length}`;
    })
    .join('');
}

type SoundOptionProps = {
  soundId: SoundId;
  isSelected: boolean;
  onPress: () => void;
};

export function SoundOption({
  soundId,
  isSelected,
  onPress,
}: SoundOptionProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const barColor = useThemeColor(isSelected ? 'inverse-accent' : 'muted');
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      testID={`sound-option-${soundId}`}
      className={twJoin(
        'min-h-16 grow items-center justify-center gap-1 rounded-[20px] px-1 py-2 shadow-card',
        hasLargeText ? 'basis-[45%]' : 'basis-[30%]',
        isSelected ? 'bg-inverse' : 'bg-surface',
      )}
    >
      <Svg width={BAR_COUNT * BAR_PITCH} height={ENVELOPE_HEIGHT}>
        <Path
          d={buildEnvelopePath(soundId)}
          stroke={barColor}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <Text
        variant="label"
        color={isSelected ? 'inverse-foreground' : 'foreground'}
      >
        {t(`common.sounds.${soundId}`)}
      </Text>
    </Pressable>
  );
}
