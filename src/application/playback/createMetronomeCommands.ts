import { buildMetronomeProgram } from '@/domain/metronome/buildMetronomeProgram';
import type { MetronomeOptions } from '@/domain/metronome/buildMetronomeTimeline';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';

import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import type { SessionMachine } from './SessionMachine';

type MetronomeCommands = Pick<
  PlaybackController,
  'startMetronome' | 'updateMetronome'
>;

function isPlayable(config: MetronomeConfig): boolean {
  return validateMetronomeConfig(config).length === 0;
}

export function createMetronomeCommands(
  { playbackStore, getSettings }: PlaybackDependencies,
  machine: SessionMachine,
): MetronomeCommands {
  let options: MetronomeOptions = { countInMeasures: 0 };

  function startMetronome(config: MetronomeConfig): void {
    if (!isPlayable(config)) return;
    options = { countInMeasures: getSettings().countInMeasures };
    machine.start(buildMetronomeProgram(config, options), {
      config,
      plan: null,
    });
  }

  function updateMetronome(edited: MetronomeConfig): void {
    const playing = playbackStore.getState().config;
    if (!playing) return;
    if (edited.mode !== playing.mode) return machine.stop();

    const config = isPlayable(edited)
      ? { ...edited, name: playing.name }
      : { ...playing, volume: edited.volume };
    machine.replaceProgram(buildMetronomeProgram(config, options), { config });
  }

  return { startMetronome, updateMetronome };
}
