import {
  createPartials,
  createStrike,
  delayComponents,
  type SoundComponent,
  type SoundParameters,
} from '@/domain/sound/soundParameters';

/** Two modes a flat fifth apart, each with odd overtones. */
export const COWBELL: SoundParameters = {
  durationSec: 0.3,
  components: [
    ...createPartials(560, [
      [1, 0.6, 0.36],
      [3, 0.4, 0.22],
      [5, 0.2, 0.1],
    ]),
    ...createPartials(835, [
      [1, 1, 0.4],
      [3, 0.45, 0.2],
      [5, 0.15, 0.08],
    ]),
    createStrike(3000, 0.3),
  ],
};

/** The modes of a small bell; the first two beat against each other. */
export const BELL: SoundParameters = {
  durationSec: 0.6,
  components: [
    ...createPartials(1175, [
      [1, 1, 1.1],
      [1.004, 0.3, 0.9],
      [2.32, 0.55, 0.6],
      [4.25, 0.3, 0.3],
      [6.63, 0.15, 0.12],
    ]),
    createStrike(4500, 0.15),
  ],
};

export const TRIANGLE: SoundParameters = {
  durationSec: 0.6,
  components: [
    ...createPartials(1620, [
      [1, 0.3, 1.4],
      [2.47, 1, 2],
      [3.11, 0.7, 1.8],
      [4.36, 0.6, 1.4],
      [5.83, 0.4, 0.5],
    ]),
    createStrike(7000, 0.3),
  ],
};

export const HIHAT: SoundParameters = {
  durationSec: 0.1,
  components: [
    {
      type: 'noise',
      frequencyHz: 7500,
      qualityFactor: 1.1,
      gain: 1,
      decaySec: 0.13,
    },
    ...createPartials(3450, [
      [1, 0.2, 0.07],
      [1.34, 0.25, 0.09],
      [1.73, 0.3, 0.1],
      [2.41, 0.25, 0.1],
    ]),
  ],
};

const JINGLES: SoundComponent[] = [
  ...createPartials(2450, [
    [1, 0.25, 0.2],
    [1.43, 0.35, 0.26],
    [1.97, 0.5, 0.28],
    [2.04, 0.4, 0.24],
    [2.93, 0.4, 0.2],
  ]),
  {
    type: 'noise',
    frequencyHz: 7000,
    qualityFactor: 1.6,
    gain: 0.9,
    decaySec: 0.2,
  },
];

/** The jingles collide a second time as they fall back. */
export const TAMBOURINE: SoundParameters = {
  durationSec: 0.24,
  components: [
    ...JINGLES,
    ...delayComponents(
      0.045,
      JINGLES.map(jingle => ({ ...jingle, gain: jingle.gain / 2 })),
    ),
    createStrike(1100, 0.7),
  ],
};
