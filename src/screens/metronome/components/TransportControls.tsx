import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { useMetronomePlayback } from '@/screens/metronome/useMetronomePlayback';
import { Button } from '@/ui/Button';
import { commitPendingInput } from '@/ui/pendingInput';

import { PauseNotice } from './PauseNotice';
import { TapButton } from './TapButton';

const MAIN_ACTIONS = {
  idle: 'start',
  playing: 'stop',
  paused: 'resume',
} as const;

export function TransportControls(): ReactElement {
  const { t } = useTranslation();
  const { playback, startMetronome } = useApplication();
  const status = useMetronomePlayback(session => session.status);
  const pauseCause = useMetronomePlayback(session => session.pauseCause);
  const isValid = useMetronomeConfig(
    config => validateMetronomeConfig(config).length === 0,
  );
  const runUnlessDoubleTap = useDoubleTapGuard();

  const actions = {
    start: { icon: Play, variant: 'accent', command: startMetronome },
    stop: { icon: Square, variant: 'inverse', command: playback.stop },
    resume: { icon: Play, variant: 'accent', command: playback.resume },
  } as const;
  // One button changes its action, so that it keeps a screen reader's focus.
  const mainAction = MAIN_ACTIONS[status];
  const { command, ...mainButtonProps } = actions[mainAction];

  return (
    <>
      {pauseCause && <PauseNotice cause={pauseCause} />}
      {/* A disabled Start gets no press, which would commit the number that corrects a ramp. */}
      <View onTouchStart={commitPendingInput} className="flex-row gap-2.5">
        {status === 'paused' ? (
          <Button
            label={t('metronome.stop')}
            icon={Square}
            isIconFilled
            variant="surface"
            onPress={() => runUnlessDoubleTap(playback.stop)}
            className="px-5!"
            testID="metronome-stop-button"
          />
        ) : (
          <TapButton />
        )}
        <Button
          label={t(`metronome.${mainAction}`)}
          isIconFilled
          disabled={status === 'idle' && !isValid}
          onPress={() => runUnlessDoubleTap(command)}
          className="flex-1 px-3!"
          testID={`metronome-${mainAction}-button`}
          {...mainButtonProps}
        />
      </View>
    </>
  );
}
