import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useLocale } from '@/hooks/useLocale';
import { usePlayback } from '@/hooks/usePlayback';
import { Button } from '@/ui/Button';

import { InlineValue } from './InlineValue';

type RampSummaryProps = {
  /** `null` for an invalid ramp. */
  durationSec: number | null;
};

/** For a ramp that is not playing: how long it takes, and "Continue from" after a Stop. */
export function RampSummary({ durationSec }: RampSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const { continueRamp } = useApplication();
  const reachedBpm = usePlayback(state => state.rampReachedBpm);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-b border-control pb-2.5">
      <InlineValue
        label={t('metronome.ramp.duration')}
        value={
          durationSec === null ? '–' : formatDuration(Math.round(durationSec))
        }
        testID="metronome-ramp-duration-value"
      />
      {reachedBpm !== null && (
        <Button
          label={t('metronome.ramp.continueFrom', { bpm: reachedBpm })}
          icon={Play}
          isIconFilled
          size="small"
          variant="accentSoft"
          onPress={continueRamp}
          testID="metronome-continue-button"
        />
      )}
    </View>
  );
}
