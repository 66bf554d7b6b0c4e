import {
  findLatestPulses,
  type Pulse,
} from '@/domain/timeline/findLatestPulses';
import { TOLERANCE } from '@/domain/timeline/rounding';
import { createEmitter } from '@/services/createEmitter';

import { getAudioDelaySec } from './getAudioDelaySec';
import type {
  BeatEvent,
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import type { Player } from './Player';

/** WCAG's photosensitivity limit is three flashes a second. */
const MIN_FLASH_INTERVAL_SEC = 1 / 3 - TOLERANCE;
/** A later flash or vibration would be felt as off the beat. */
const MAX_LATENESS_SEC = 0.1 + TOLERANCE;

export type BeatReporter = {
  /** Emits the pulses that are due since the last call, and vibrates on a sounding beat. */
  reportDueBeats: (player: Player) => void;
  onBeat: PlaybackController['onBeat'];
};

type Progress = { player: Player; reportedSec: number; lastFlashSec: number };

export function createBeatReporter(
  dependencies: PlaybackDependencies,
): BeatReporter {
  const { services, getSettings } = dependencies;
  const { clickEngine, haptics } = services;
  const beatEmitter = createEmitter<[BeatEvent]>();
  let progress: Progress | null = null;

  function getHeardSec(): number {
    return clickEngine.now() - getAudioDelaySec(dependencies);
  }

  function isOnTime(timeSec: number): boolean {
    return getHeardSec() - timeSec <= MAX_LATENESS_SEC;
  }

  function shouldFlashOn(pulse: Pulse, lastFlashSec: number): boolean {
    return (
      getSettings().flash &&
      pulse.lane === 'beat' &&
      pulse.level !== 'mute' &&
      pulse.timeSec - lastFlashSec >= MIN_FLASH_INTERVAL_SEC &&
      isOnTime(pulse.timeSec)
    );
  }

  // The engine reports only the beats that sound.
  clickEngine.onBeat((_beatIndex, timeSec) => {
    if (!progress || !getSettings().vibrate || !isOnTime(timeSec)) return;
    const segment = progress.player.segments.getSegmentAt(timeSec);
    const [beat] = findLatestPulses(segment, timeSec);
    haptics.playBeat(beat?.level === 'accent');
  });

  function reportDueBeats(player: Player): void {
    if (progress?.player !== player) {
      progress = { player, reportedSec: -Infinity, lastFlashSec: -Infinity };
    }
    const heardSec = getHeardSec();
    const startSec = player.fromSec - TOLERANCE;
    if (heardSec < startSec) return;

    const segment = player.segments.getSegmentAt(heardSec);
    const afterSec = Math.max(startSec, progress.reportedSec + TOLERANCE);
    for (const pulse of findLatestPulses(segment, heardSec)) {
      if (pulse.timeSec <= afterSec) continue;
      const shouldFlash = shouldFlashOn(pulse, progress.lastFlashSec);
      const { timeSec, ...event } = pulse;
      if (shouldFlash) progress.lastFlashSec = timeSec;
      progress.reportedSec = Math.max(progress.reportedSec, timeSec);
      const isCountIn = segment.segmentType === 'countIn';
      beatEmitter.emit({ ...event, isCountIn, shouldFlash });
    }
    clickEngine.emitDueBeat(getAudioDelaySec(dependencies));
  }

  return { reportDueBeats, onBeat: beatEmitter.subscribe };
}
