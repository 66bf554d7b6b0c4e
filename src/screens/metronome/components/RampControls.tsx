import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useMetronomePlayback } from '@/screens/metronome/useMetronomePlayback';
import { Button } from '@/ui/Button';

/** For a ramp that is playing or paused. */
export function RampControls(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const isHeld = useMetronomePlayback(session => session.isRampHeld);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('metronome.ramp.stepBack')}
        icon={Undo2}
        size="small"
        variant="accentSoft"
        onPress={playback.stepRampBack}
        className="min-w-[48%] grow"
        testID="metronome-step-back-button"
      />
      <Button
        label={t('metronome.ramp.hold')}
        icon={Lock}
        size="small"
        variant={isHeld ? 'accent' : 'accentSoft'}
        role="switch"
        aria-checked={isHeld}
        onPress={() => playback.holdRamp(!isHeld)}
        className="min-w-[48%] grow"
        testID="metronome-hold-button"
      />
    </View>
  );
}
