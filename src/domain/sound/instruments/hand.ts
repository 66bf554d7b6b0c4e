import {
  createPartials,
  createStrike,
  delayComponents,
  type SoundComponent,
  type SoundParameters,
} from '@/domain/sound/soundParameters';

/** The first grains mark the beat, and the rest follow as a swell. */
export const SHAKER: SoundParameters = {
  durationSec: 0.13,
  components: [
    {
      type: 'noise',
      frequencyHz: 5000,
      qualityFactor: 1,
      gain: 0.75,
      decaySec: 0.04,
    },
    {
      type: 'noise',
      frequencyHz: 4600,
      qualityFactor: 1.4,
      gain: 2,
      decaySec: 0.15,
      attackSec: 0.014,
    },
  ],
};

const CLAP_BURST: SoundComponent[] = [
  {
    type: 'noise',
    frequencyHz: 1300,
    qualityFactor: 0.9,
    gain: 1,
    decaySec: 0.028,
  },
];

/** Three hands that miss each other slightly, then the room. */
export const CLAP: SoundParameters = {
  durationSec: 0.18,
  components: [
    ...CLAP_BURST,
    ...delayComponents(0.009, CLAP_BURST),
    ...delayComponents(0.019, CLAP_BURST),
    {
      type: 'noise',
      frequencyHz: 1500,
      qualityFactor: 0.9,
      gain: 0.8,
      decaySec: 0.19,
      startSec: 0.028,
    },
  ],
};

export const SNAP: SoundParameters = {
  durationSec: 0.08,
  components: [
    {
      type: 'noise',
      frequencyHz: 2300,
      qualityFactor: 3,
      gain: 1,
      decaySec: 0.085,
    },
    ...createPartials(1900, [[1, 0.5, 0.04]]),
    createStrike(4500, 0.6),
  ],
};
