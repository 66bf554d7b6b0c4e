import { buildMetronomeProgram } from '@/domain/metronome/buildMetronomeProgram';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';
import { UNCONTROLLED_RAMP } from '@/domain/metronome/tempoRamp';

import type { PlaybackDependencies } from './PlaybackController';
import { Player } from './Player';

/** A beat lasts over twice the longest audio delay, so a light cannot be matched to the wrong click. */
const CALIBRATION_BPM = 60;

/** The beat for adjusting the audio delay. It has no session, checkpoint or notification. */
export type Calibration = {
  /** Requires that nothing else is playing. */
  start: () => void;
  stop: () => void;
  getPlayer: () => Player | null;
};

export function createCalibration(
  dependencies: PlaybackDependencies,
): Calibration {
  const { services, playbackStore, noticeStore, getSettings } = dependencies;
  const { clickEngine, appLifecycle } = services;
  let player: Player | null = null;

  function start(): void {
    if (player) return;
    const program = buildMetronomeProgram(
      {
        ...DEFAULT_METRONOME_CONFIG,
        bpm: CALIBRATION_BPM,
        soundId: getSettings().defaultSoundId,
      },
      { countInMeasures: 0, ramp: UNCONTROLLED_RAMP },
    );
    player = new Player(dependencies, program, handleFailure);
    player.play();
    playbackStore.setState({ isCalibrating: true });
  }

  function stop(): void {
    if (!player) return;
    player = null;
    clickEngine.stop();
    playbackStore.setState({ isCalibrating: false });
  }

  function handleFailure(): void {
    if (player) noticeStore.getState().publishNotice({ type: 'audioFailed' });
    stop();
  }

  clickEngine.onChunkEnded(() => player?.handleChunkEnded());
  clickEngine.onInterrupted(cause =>
    cause === 'outputFailure' ? handleFailure() : stop(),
  );
  appLifecycle.onActiveChange(isActive => {
    if (!isActive) stop();
  });

  return { start, stop, getPlayer: () => player };
}
