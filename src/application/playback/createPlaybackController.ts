import { createBeatReporter } from './createBeatReporter';
import { createCadenceCommands } from './createCadenceCommands';
import { createMetronomeCommands } from './createMetronomeCommands';
import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import { SessionMachine } from './SessionMachine';

/** Connects the session machine to the device's events. Call it once per launch. */
export function createPlaybackController(
  dependencies: PlaybackDependencies,
): Omit<
  PlaybackController,
  | 'continueRamp'
  | 'adjustCadence'
  | 'holdRamp'
  | 'stepRampBack'
  | 'startCalibration'
  | 'stopCalibration'
> {
  const { services, playbackStore, getSettings } = dependencies;
  const { clickEngine, playbackNotification, appLifecycle } = services;
  const machine = new SessionMachine(dependencies);
  const beatReporter = createBeatReporter(dependencies);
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
    const player = isPlaying() ? machine.getPlayer() : null;
    if (player && appLifecycle.isActive()) beatReporter.reportDueBeats(player);
  }

  playbackStore.subscribe(updateKeepAwake);
  clickEngine.onChunkEnded(() => machine.handleChunkEnded());
  clickEngine.onInterrupted(cause => machine.interrupt(cause));
  playbackNotification.onCommand(command => {
    if (command === 'skip') machine.skipPhase();
    else machine[command]();
  });
  appLifecycle.onActiveChange(isActive => {
    if (!isActive) return;
    clickEngine.verifyOutput();
    machine.updatePosition();
  });

  return {
    ...createMetronomeCommands(dependencies, machine),
    ...createCadenceCommands(dependencies, machine),
    applySettings: updateKeepAwake,
    pause: () => machine.pause(),
    resume: () => machine.resume(),
    stop: () => machine.stop(),
    stopWithoutSaving: () => machine.stopWithoutSaving(),
    skipPhase: () => machine.skipPhase(),
    handleRootUnmount: () => machine.interrupt('appClosed'),
    updatePosition,
    onBeat: beatReporter.onBeat,
  };
}
