import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { AccentLevel } from '@/domain/metronome/metronomeConfig';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import type { TextColor } from '@/ui/theme/typography';

import { BeatLight } from './BeatLight';

type FaceStyle = { className: string; color: TextColor };

const LIT_STYLE: FaceStyle = {
  className: 'bg-accent',
  color: 'accent-foreground',
};

/** The level shows by shape (tall, short, dashed) as well as by color. */
const LEVEL_STYLES: Record<
  AccentLevel,
  { heightClass: string; idle: FaceStyle; lit: FaceStyle }
> = {
  accent: {
    heightClass: 'h-full',
    idle: { className: 'bg-inverse', color: 'inverse-foreground' },
    lit: LIT_STYLE,
  },
  normal: {
    heightClass: 'h-7.5',
    idle: { className: 'bg-track', color: 'foreground' },
    lit: LIT_STYLE,
  },
  mute: {
    heightClass: 'h-7.5',
    idle: {
      className: 'border-[1.5px] border-dashed border-muted',
      color: 'muted',
    },
    lit: {
      className: 'border-[1.5px] border-accent bg-accent-soft',
      color: 'accent-text',
    },
  },
};

type BeatFaceProps = FaceStyle & { beatNumber: number };

function BeatFace({
  beatNumber,
  className,
  color,
}: BeatFaceProps): ReactElement {
  return (
    <>
      <View className={twJoin('absolute inset-0 rounded-[15px]', className)} />
      <View className="absolute inset-x-0 bottom-0 h-7.5 items-center justify-center">
        <Text variant="micro" weight="bold" color={color}>
          {beatNumber}
        </Text>
      </View>
    </>
  );
}

type BeatCellProps = { index: number; level: AccentLevel; onPress: () => void };

export function BeatCell({
  index,
  level,
  onPress,
}: BeatCellProps): ReactElement {
  const { t } = useTranslation();
  const beatNumber = index + 1;
  const { heightClass, idle, lit } = LEVEL_STYLES[level];
  return (
    <Pressable
      aria-label={t(`metronome.beats.levels.${level}`, { beatNumber })}
      accessibilityHint={t('metronome.beats.levelHint')}
      onPress={onPress}
      testID={`metronome-beat-${beatNumber}-button`}
      className="h-11.5 justify-end"
    >
      <View className={heightClass}>
        <BeatFace beatNumber={beatNumber} {...idle} />
        <BeatLight lane="beat" index={index}>
          <BeatFace beatNumber={beatNumber} {...lit} />
        </BeatLight>
      </View>
    </Pressable>
  );
}
