import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BeatIndicator } from '@/components/BeatIndicator';
import { SETTINGS_RANGES } from '@/domain/settings/appSettings';
import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';
import { useSettings } from '@/hooks/useSettings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Slider } from '@/ui/Slider';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

const STEP_MS = 10;

/** Adjusts the delay against a test beat, or against the session that is playing. */
export function AudioDelayEditor(): ReactElement {
  const { t } = useTranslation();
  const { playback, settings } = useApplication();
  const delayMs = useSettings(state => state.audioDelayMs);
  const isSessionPlaying = usePlayback(state => state.status === 'playing');
  const isCalibrating = usePlayback(state => state.isCalibrating);
  const valueProps = {
    label: t('settings.audioDelay.fieldLabel'),
    value: delayMs,
    range: SETTINGS_RANGES.audioDelayMs,
    step: STEP_MS,
    onChange: (audioDelayMs: number) =>
      settings.updateSettings({ audioDelayMs }),
  };

  return (
    <>
      <Card className="gap-3 pt-6 pb-2">
        <View className="items-center gap-4">
          <BeatIndicator
            size={72}
            color="accent"
            testID="settings-audio-delay-indicator"
          />
          <Text color="muted" className="max-w-80 text-center">
            {t('settings.audioDelay.instruction')}
          </Text>
        </View>
        <Stepper {...valueProps} testID="settings-audio-delay" />
        <Slider
          {...valueProps}
          valueText={t('settings.audioDelay.value', { delayMs })}
        />
      </Card>
      {!isSessionPlaying && (
        <Button
          label={t(
            isCalibrating
              ? 'settings.audioDelay.stopBeat'
              : 'settings.audioDelay.playBeat',
          )}
          icon={isCalibrating ? Square : Play}
          isIconFilled
          variant={isCalibrating ? 'inverse' : 'accent'}
          onPress={
            isCalibrating ? playback.stopCalibration : playback.startCalibration
          }
          testID="settings-test-beat-button"
        />
      )}
    </>
  );
}
