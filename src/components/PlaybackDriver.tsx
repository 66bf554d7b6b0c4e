import { useEffect } from 'react';

import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';

/** Reads the audio clock on each frame for the display. The sound does not depend on it. */
export function PlaybackDriver(): null {
  const { playback } = useApplication();
  const isAudible = usePlayback(
    state => state.status === 'playing' || state.isCalibrating,
  );

  useEffect(() => {
    if (!isAudible) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      frameId = requestAnimationFrame(handleFrame);
      playback.updatePosition();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAudible, playback]);

  // Android can destroy the UI and keep the process, which would leave no way to stop the sound.
  useEffect(() => playback.handleRootUnmount, [playback]);

  return null;
}
