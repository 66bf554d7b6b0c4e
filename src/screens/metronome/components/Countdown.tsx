import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMetronomePlayback } from '@/screens/metronome/useMetronomePlayback';
import { Text } from '@/ui/Text';

/** The beats left of the count-in, or the seconds left of a fermata, for the center of the dial. */
export function Countdown(): ReactElement {
  const { t } = useTranslation();
  const { segmentType, countInRemaining, phaseRemainingSec, rate } =
    useMetronomePlayback(({ position }) => position);
  const isCountIn = segmentType === 'countIn';
  return (
    <View
      accessible
      testID="metronome-countdown"
      className="size-30 items-center justify-center rounded-full bg-secondary-soft"
    >
      <Text variant="micro" weight="bold" color="secondary">
        {t(isCountIn ? 'metronome.countIn' : 'metronome.loop.fermata')}
      </Text>
      <Text
        variant="display"
        color="secondary"
        isTabular
        testID="metronome-countdown-value"
      >
        {isCountIn ? countInRemaining : phaseRemainingSec}
      </Text>
      <Text variant="micro" color="secondary" isTabular>
        {`${rate} ${t('common.rateUnits.metronome')}`}
      </Text>
    </View>
  );
}
