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
  /** The preset that `rampReachedBpm` belongs to. */
  let reachedPresetId: string | null = null;

  function start(config: MetronomeConfig, ramp: RampControl): void {
    if (!isPlayable(config)) return;
    const startOptions = {
      countInMeasures: getSettings().countInMeasures,
      ramp,
    };
    const program = buildMetronomeProgram(config, startOptions);
    const isStarted = machine.start(program, { config, rampReachedBpm: null });
    if (isStarted) options = startOptions;
  }

  function getReachedBpm(config: MetronomeConfig): number | null {
    const { rampReachedBpm: bpm } = playbackStore.getState();
    const isSameRamp =
      bpm !== null &&
      config.presetId === reachedPresetId &&
      canContinueRampFrom(config, bpm);
    return isSameRamp ? bpm : null;
  }

  function continueRamp(config: MetronomeConfig): void {
    const bpm = getReachedBpm(config);
    const restart = bpm === null ? null : { measureIndex: 0, bpm };
    start(config, { isHeld: false, restart });
  }

  function updateMetronome(edited: MetronomeConfig): void {
    const playing = playbackStore.getState().config;
    if (playing?.mode === edited.mode) {
      const config = isPlayable(edited)
        ? { ...edited, name: playing.name }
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
    if (!hasJustEnded || !canContinueRampFrom(config, position.rate)) return;
    reachedPresetId = config.presetId;
    playbackStore.setState({ rampReachedBpm: position.rate });
  });

  return {
    startMetronome: config => start(config, UNCONTROLLED_RAMP),
    continueRamp,
    updateMetronome,
    holdRamp: isHeld => controlRamp({ isHeld }),
    stepRampBack,
  };
}
