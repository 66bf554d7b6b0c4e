import { useEffect, useEffectEvent } from 'react';

import type { BeatEvent } from '@/application/playback/PlaybackController';

import { useApplication } from './useApplication';

/** Calls `listener` as each beat is heard, without rendering. */
export function useBeatListener(listener: (event: BeatEvent) => void): void {
  const { playback } = useApplication();
  const emitBeat = useEffectEvent(listener);
  useEffect(() => playback.onBeat(event => emitBeat(event)), [playback]);
}
