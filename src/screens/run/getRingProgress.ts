import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';

const OPEN_ENDED_LAP_SEC = 60;

export type RingProgress = { playedSec: number; durationSec: number };

/** One turn of the ring is the countdown, a set, a rest or a run without sets; in a run without an end, a minute. */
export function getRingProgress(
  plan: CadencePlan,
  position: PlaybackPosition,
): RingProgress {
  const { elapsedSec, remainingSec, phaseDurationSec, phaseRemainingSec } =
    position;
  if (position.segmentType === 'countIn') {
    const durationSec = plan.startCountdownSec;
    return { playedSec: durationSec - position.countInRemaining, durationSec };
  }
  if (
    position.setNumber !== null &&
    phaseDurationSec !== null &&
    phaseRemainingSec !== null
  ) {
    return {
      playedSec: phaseDurationSec - phaseRemainingSec,
      durationSec: phaseDurationSec,
    };
  }
  if (remainingSec !== null)
    return { playedSec: elapsedSec, durationSec: elapsedSec + remainingSec };
  return {
    playedSec: elapsedSec % OPEN_ENDED_LAP_SEC,
    durationSec: OPEN_ENDED_LAP_SEC,
  };
}
