import { isTempoRampMode } from '@/domain/metronome/tempoRamp';
import { usePlayback } from '@/hooks/usePlayback';
import { IDLE_SESSION_STATE } from '@/stores/playbackStore';

/** The metronome's session, which is idle while a run has the engine. */
export function useMetronomePlayback<Slice>(
  selector: (session: typeof IDLE_SESSION_STATE) => Slice,
): Slice {
  return usePlayback(state =>
    selector(state.tool === 'metronome' ? state : IDLE_SESSION_STATE),
  );
}

/** True while a ramp is playing or paused. The ramp then sets the tempo, and the user cannot. */
export function useIsRampActive(): boolean {
  return useMetronomePlayback(
    ({ config }) => config !== null && isTempoRampMode(config.mode),
  );
}
