import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useIsRampActive } from '@/screens/metronome/useMetronomePlayback';
import { useTapTempo } from '@/screens/metronome/useTapTempo';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useTapHandlers } from '@/ui/useTapHandlers';

export function TapButton(): ReactElement {
  const { t } = useTranslation();
  const { tapCount, registerTap } = useTapTempo();
  const isDisabled = useIsRampActive();
  const tapHandlers = useTapHandlers(registerTap);

  return (
    <Pressable
      aria-label={t('metronome.tap.label')}
      accessibilityHint={t('metronome.tap.hint')}
      disabled={isDisabled}
      {...tapHandlers}
      testID="metronome-tap-button"
      className={twJoin(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-full bg-surface px-5 shadow-card',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={twJoin(
          'size-6 items-center justify-center rounded-full',
          tapCount > 0 && 'bg-accent',
        )}
      >
        {tapCount > 0 ? (
          <Text
            variant="fixed"
            color="accent-foreground"
            isTabular
            testID="metronome-tap-count-value"
          >
            {tapCount}
          </Text>
        ) : (
          <Icon icon={Pointer} />
        )}
      </View>
      <Text variant="action">{t('metronome.tap.button')}</Text>
    </Pressable>
  );
}
