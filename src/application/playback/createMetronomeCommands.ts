import { buildMetronomeProgram } from '@/domain/metronome/buildMetronomeProgram';
import type { MetronomeOptions } from '@/domain/metronome/buildMetronomeTimeline';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import {
  canContinueRampFrom,
  isTempoRampMode,
  planStepBack,
  type RampControl,
  UNCONTROLLED_RAMP,
} from '@/domain/metronome/tempoRamp';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';

import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import type { SessionMachine } from './SessionMachine';

type MetronomeCommands = Pick<
  PlaybackController,
  | 'startMetronome'
  | 'continueRamp'
  | 'updateMetronome'
  | 'holdRamp'
  | 'stepRampBack'
>;

function isPlayable(config: MetronomeConfig): boolean {
  return validateMetronomeConfig(config).length === 0;
}

export function createMetronomeCommands(
  { playbackStore, getSettings }: PlaybackDependencies,
  machine: SessionMachine,
): MetronomeCommands {
  let options: MetronomeOptions = {
    countInMeasures: 0,
    ramp: UNCONTROLLED_RAMP,
  };
  /** The latest configuration received. It differs from the playing one after an invalid edit. */
  let currentConfig: MetronomeConfig | null = null;
  /** The configuration that `rampReachedBpm` was reached with. */
  let reachedConfig: MetronomeConfig | null = null;

  function start(config: MetronomeConfig, ramp: RampControl): void {
    if (!isPlayable(config)) return;
    currentConfig = config;
    const startOptions = {
      countInMeasures: getSettings().countInMeasures,
      ramp,
    };
    const program = buildMetronomeProgram(config, startOptions);
    const isStarted = machine.start(program, { config, rampReachedBpm: null });
    if (isStarted) options = startOptions;
  }

  function getReachedBpm(
    config: MetronomeConfig,
    bpm = playbackStore.getState().rampReachedBpm,
  ): number | null {
    const isSameRamp =
      bpm !== null &&
      config.mode === reachedConfig?.mode &&
      config.presetId === reachedConfig.presetId &&
      canContinueRampFrom(config, bpm);
    return isSameRamp ? bpm : null;
  }

  function continueRamp(config: MetronomeConfig): void {
    const bpm = getReachedBpm(config);
    const restart = bpm === null ? null : { measureIndex: 0, bpm };
    start(config, { isHeld: false, restart });
  }

  function updateMetronome(edited: MetronomeConfig): void {
    currentConfig = edited;
    const playing = playbackStore.getState().config;
    if (playing?.mode === edited.mode) {
      // The session keeps the name of a preset that is deleted while it plays.
      const config = isPlayable(edited)
        ? { ...edited, name: edited.name ?? playing.name }
        : { ...playing, volume: edited.volume };
      machine.replaceProgram(buildMetronomeProgram(config, options), {
        config,
      });
      return;
    }
    if (playing) machine.stop();
    playbackStore.setState({ rampReachedBpm: getReachedBpm(edited) });
  }

  function controlRamp(change: Partial<RampControl>): void {
    const { config } = playbackStore.getState();
    if (!config || !isTempoRampMode(config.mode)) return;
    options = { ...options, ramp: { ...options.ramp, ...change } };
    machine.replaceProgram(buildMetronomeProgram(config, options), {
      isRampHeld: options.ramp.isHeld,
    });
    // A deferred edit could miss the measure that the change names.
    machine.getPlayer()?.flushEdit();
  }

  function stepRampBack(): void {
    const { config } = playbackStore.getState();
    const player = machine.getPlayer();
    if (!config || !player) return;
    const { segment, timeSec } = player.getEditPoint();
    controlRamp({
      restart: planStepBack(config, options.ramp, segment, timeSec),
    });
  }

  playbackStore.subscribe(({ lastEndedSession }, { config, position }) => {
    const hasJustEnded = lastEndedSession !== null && config !== null;
    if (!hasJustEnded || !currentConfig) return;
    reachedConfig = config;
    const rampReachedBpm = getReachedBpm(currentConfig, position.rate);
    if (rampReachedBpm !== null) playbackStore.setState({ rampReachedBpm });
  });

  return {
    startMetronome: config => start(config, UNCONTROLLED_RAMP),
    continueRamp,
    updateMetronome,
    holdRamp: isHeld => controlRamp({ isHeld }),
    stepRampBack,
  };
}
