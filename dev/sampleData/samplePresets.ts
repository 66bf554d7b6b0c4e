import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';

export const SAMPLE_CONFIGS = {
  scales: {
    ...DEFAULT_METRONOME_CONFIG,
    id: 'preset-scales',
    name: 'Warm-up scales',
    bpm: 96,
    subdivision: 'sixteenth',
  },
  etude: {
    ...DEFAULT_METRONOME_CONFIG,
    id: 'preset-etude',
    name: 'Etude, bars 17–32',
    mode: 'practiceRamp',
    rampStartBpm: 60,
    rampEndBpm: 132,
    rampStepBpm: 6,
    rampEveryMeasures: 6,
  },
  poly: {
    ...DEFAULT_METRONOME_CONFIG,
    id: 'preset-poly',
    name: 'Four against three',
    mode: 'poly',
    bpm: 72,
    polyA: 4,
    polyB: 3,
    soundIdB: 'cowbell',
  },
  cadenza: {
    ...DEFAULT_METRONOME_CONFIG,
    id: 'preset-cadenza',
    name: 'Cadenza',
    mode: 'loopFermata',
    bpm: 84,
    beatsPerMeasure: 3,
    accents: ['accent', 'normal', 'normal'],
    soundId: 'clave',
    loopMeasures: 8,
    fermataSec: 4,
    loopRepeats: 12,
  },
} satisfies Record<string, MetronomeConfig>;

export const SAMPLE_PLANS = {
  easyRun: {
    ...DEFAULT_CADENCE_PLAN,
    id: 'plan-easy-run',
    name: 'Easy 30',
    mode: 'timed',
    targetSpm: 162,
    durationSec: 30 * 60,
    sets: [],
  },
  track: {
    ...DEFAULT_CADENCE_PLAN,
    id: 'plan-track',
    name: 'Track 6 × 3',
    mode: 'fixedInterval',
    targetSpm: 164,
    sets: [],
  },
  pyramid: {
    ...DEFAULT_CADENCE_PLAN,
    id: 'plan-pyramid',
    name: 'Pyramid',
    mode: 'customInterval',
    sets: [
      { spm: 158, durationSec: 300 },
      { spm: 164, durationSec: 240 },
      { spm: 170, durationSec: 120 },
      { spm: 164, durationSec: 240 },
      { spm: 158, durationSec: 300 },
    ].map((set, order) => ({
      ...set,
      id: `pyramid-${order}`,
      planId: 'plan-pyramid',
      order,
    })),
  },
} satisfies Record<string, CadencePlan>;
