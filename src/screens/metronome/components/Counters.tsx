import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useMetronomePlayback } from '@/screens/metronome/useMetronomePlayback';

import { InlineValue } from './InlineValue';

export function Counters(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useLocale();
  const { measureNumber, beatCount, elapsedSec } = useMetronomePlayback(
    ({ position }) => position,
  );
  return (
    <View
      testID="metronome-counters"
      className="flex-row flex-wrap justify-between gap-x-4 py-2.5"
    >
      <InlineValue
        label={t('metronome.counters.measure')}
        value={formatNumber(measureNumber)}
        testID="metronome-measure-value"
      />
      <InlineValue
        label={t('metronome.counters.beats')}
        value={formatNumber(beatCount)}
        testID="metronome-beats-value"
      />
      <InlineValue
        label={t('metronome.counters.time')}
        value={formatDuration(elapsedSec)}
        testID="metronome-time-value"
      />
    </View>
  );
}
