import {
  createPartials,
  createStrike,
  type SoundParameters,
} from '@/domain/sound/soundParameters';

export const RIMSHOT: SoundParameters = {
  durationSec: 0.07,
  components: [
    ...createPartials(470, [
      [1, 0.7, 0.08],
      [3.55, 1, 0.06],
      [5.1, 0.45, 0.04],
    ]),
    {
      type: 'noise',
      frequencyHz: 3600,
      qualityFactor: 0.8,
      gain: 0.6,
      decaySec: 0.04,
    },
  ],
};

/** The overtones are the modes of a circular membrane. */
export const BONGO: SoundParameters = {
  durationSec: 0.15,
  components: [
    {
      type: 'sweep',
      frequencyHz: 470,
      startFrequencyHz: 580,
      glideSec: 0.01,
      gain: 1,
      decaySec: 0.19,
    },
    ...createPartials(470, [
      [1.59, 0.45, 0.1],
      [2.14, 0.35, 0.07],
      [2.92, 0.2, 0.05],
    ]),
    createStrike(2400, 0.3),
  ],
};

export const CONGA: SoundParameters = {
  durationSec: 0.26,
  components: [
    {
      type: 'sweep',
      frequencyHz: 290,
      startFrequencyHz: 345,
      glideSec: 0.018,
      gain: 1,
      decaySec: 0.34,
    },
    ...createPartials(290, [
      [1.59, 0.6, 0.22],
      [2.14, 0.55, 0.16],
      [2.92, 0.4, 0.1],
      [3.6, 0.25, 0.06],
    ]),
    createStrike(1700, 0.35),
  ],
};

/** The upper sweep and the beater are what a phone speaker reproduces. */
export const KICK: SoundParameters = {
  durationSec: 0.22,
  components: [
    {
      type: 'sweep',
      frequencyHz: 62,
      startFrequencyHz: 260,
      glideSec: 0.02,
      gain: 0.8,
      decaySec: 0.32,
    },
    {
      type: 'sweep',
      frequencyHz: 250,
      startFrequencyHz: 950,
      glideSec: 0.018,
      gain: 0.7,
      decaySec: 0.13,
    },
    ...createPartials(620, [
      [1, 0.45, 0.09],
      [1.9, 0.3, 0.05],
    ]),
    createStrike(2600, 0.45),
  ],
};

export const SNARE: SoundParameters = {
  durationSec: 0.19,
  components: [
    {
      type: 'sweep',
      frequencyHz: 200,
      startFrequencyHz: 280,
      glideSec: 0.012,
      gain: 0.8,
      decaySec: 0.13,
    },
    ...createPartials(200, [
      [1.65, 0.5, 0.1],
      [2.6, 0.35, 0.08],
    ]),
    {
      type: 'noise',
      frequencyHz: 3000,
      qualityFactor: 0.4,
      gain: 0.9,
      decaySec: 0.25,
    },
  ],
};
