import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { usePlayback } from '@/hooks/usePlayback';
import { useIsShortWindow } from '@/screens/run/useIsShortWindow';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

type RunControlsProps = { onRequestStop: () => void };

export function RunControls({ onRequestStop }: RunControlsProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const isShort = useIsShortWindow();
  const isPaused = usePlayback(state => state.status === 'paused');
  const segmentType = usePlayback(state => state.position.segmentType);
  const hasSets = usePlayback(state => state.position.setCount !== null);
  const isLastPhase = usePlayback(state => state.position.isLastPhase);
  const runUnlessDoubleTap = useDoubleTapGuard();
  const isRest = segmentType === 'rest';
  const mainSize = isShort ? 'large' : 'extraLarge';
  return (
    <View className="w-full max-w-90 flex-row justify-center self-center">
      <RunControl
        label={t('run.controls.stop')}
        icon={Square}
        size={hasSets ? 'large' : mainSize}
        onPress={onRequestStop}
        testID="run-stop-button"
      />
      <RunControl
        label={t(isPaused ? 'run.controls.resume' : 'run.controls.pause')}
        icon={isPaused ? Play : Pause}
        variant={isRest ? 'secondary' : 'accent'}
        size={mainSize}
        onPress={isPaused ? playback.resume : playback.pause}
        testID={isPaused ? 'run-resume-button' : 'run-pause-button'}
      />
      {hasSets && (
        <RunControl
          label={t(isRest ? 'run.controls.skipRest' : 'run.controls.skipSet')}
          icon={SkipForward}
          disabled={segmentType === 'countIn'}
          onPress={() =>
            runUnlessDoubleTap(isLastPhase ? onRequestStop : playback.skipPhase)
          }
          testID="run-skip-button"
        />
      )}
    </View>
  );
}

function RunControl(buttonProps: IconButtonProps): ReactElement {
  return (
    <View className="w-1/3 items-center justify-end gap-1.5">
      <IconButton size="large" isIconFilled {...buttonProps} />
      <Text aria-hidden variant="micro" color="muted" numberOfLines={1}>
        {buttonProps.label}
      </Text>
    </View>
  );
}
