import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { MIN_CADENCE_TAP_COUNT } from '@/domain/cadence/cadenceSuggestions';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useTapHandlers } from '@/ui/useTapHandlers';

type TapPadProps = {
  tapCount: number;
  measuredSpm: number | null;
  onTap: () => void;
};

/** Its height is the same in every state, so that it stays under the finger. */
export function TapPad({
  tapCount,
  measuredSpm,
  onTap,
}: TapPadProps): ReactElement {
  const { t } = useTranslation();
  const tapHandlers = useTapHandlers(onTap);
  const prompt = t(
    tapCount === 0 ? 'cadence.finder.tap' : 'cadence.finder.keepTapping',
  );
  return (
    <Pressable
      aria-label={t('cadence.finder.tap')}
      {...tapHandlers}
      testID="cadence-finder-tap-button"
      className="min-h-56 items-center justify-center gap-2 rounded-card bg-accent px-4 py-5"
    >
      <View className="h-23 justify-center">
        {measuredSpm === null ? (
          <Icon icon={Footprints} color="accent-foreground" size={60} />
        ) : (
          <Text
            variant="tempo"
            color="accent-foreground"
            isTabular
            testID="cadence-finder-spm-value"
          >
            {measuredSpm}
          </Text>
        )}
      </View>
      <Text variant="action" color="accent-foreground" className="text-center">
        {measuredSpm === null ? prompt : t('cadence.finder.measuredRate')}
      </Text>
      <View className="mt-2 flex-row gap-2">
        {Array.from({ length: MIN_CADENCE_TAP_COUNT }, (_, index) => (
          <View
            key={index}
            className={twJoin(
              'size-2.5 rounded-full bg-accent-foreground',
              index >= tapCount && 'opacity-30',
            )}
          />
        ))}
      </View>
    </Pressable>
  );
}
