import { createBeatReporter } from './createBeatReporter';
import { createCadenceCommands } from './createCadenceCommands';
import { createCalibration } from './createCalibration';
import { createMetronomeCommands } from './createMetronomeCommands';
import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import { SessionMachine } from './SessionMachine';

/** Connects the session machine to the device's events. Call it once per launch. */
export function createPlaybackController(
  dependencies: PlaybackDependencies,
): PlaybackController {
  const { services, playbackStore, getSettings } = dependencies;
  const { clickEngine, playbackNotification, appLifecycle } = services;
  const machine = new SessionMachine(dependencies);
  const beatReporter = createBeatReporter(dependencies);
  const calibration = createCalibration(dependencies);
  const metronome = createMetronomeCommands(dependencies, machine);
  const cadence = createCadenceCommands(dependencies, machine);
  let isKeptAwake = false;

  function isPlaying(): boolean {
    return playbackStore.getState().status === 'playing';
  }

  function updateKeepAwake(): void {
    const shouldKeepAwake = isPlaying() && getSettings().keepAwake;
    if (shouldKeepAwake === isKeptAwake) return;
    isKeptAwake = shouldKeepAwake;
    services.keepAwake.setEnabled(shouldKeepAwake);
  }

  function updatePosition(): void {
    machine.updatePosition();
    const player = isPlaying() ? machine.getPlayer() : calibration.getPlayer();
    if (player && appLifecycle.isActive()) beatReporter.reportDueBeats(player);
  }

  function applySettings(): void {
    updateKeepAwake();
    machine.getPlayer()?.applyMixSetting();
  }

  function startCalibration(): void {
    if (isPlaying()) return;
    machine.stopTail();
    calibration.start();
  }

  /** There is one engine, so a command that starts or stops it ends the calibration first. */
  function endCalibrationBefore<Arguments extends unknown[]>(
    command: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return (...args) => {
      calibration.stop();
      command(...args);
    };
  }

  const controller: PlaybackController = {
    ...metronome,
    ...cadence,
    startMetronome: endCalibrationBefore(metronome.startMetronome),
    continueRamp: endCalibrationBefore(metronome.continueRamp),
    startCadence: endCalibrationBefore(cadence.startCadence),
    pause: () => machine.pause(),
    resume: endCalibrationBefore(() => machine.resume()),
    stop: endCalibrationBefore(() => machine.stop()),
    stopWithoutSaving: endCalibrationBefore(() => machine.stopWithoutSaving()),
    skipPhase: () => machine.skipPhase(),
    handleRootUnmount: endCalibrationBefore(() =>
      machine.interrupt('appClosed'),
    ),
    startCalibration,
    stopCalibration: calibration.stop,
    applySettings,
    updatePosition,
    onBeat: beatReporter.onBeat,
  };

  playbackStore.subscribe(updateKeepAwake);
  clickEngine.onChunkEnded(() => machine.handleChunkEnded());
  clickEngine.onInterrupted(cause => machine.interrupt(cause));
  playbackNotification.onCommand(command =>
    controller[command === 'skip' ? 'skipPhase' : command](),
  );
  appLifecycle.onActiveChange(isActive => {
    if (!isActive) return;
    clickEngine.verifyOutput();
    machine.updatePosition();
  });

  return controller;
}
