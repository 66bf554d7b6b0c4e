import type { SoundId } from './soundId';
import {
  createPartials,
  createStrike,
  delayComponents,
  type SoundComponent,
  type SoundParameters,
} from './soundParameters';

type Sound<Id extends SoundId> = Readonly<{
  id: Id;
  name: string;
  parameters: SoundParameters;
}>;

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

const CLAP_BURST: SoundComponent[] = [
  {
    type: 'noise',
    frequencyHz: 1300,
    qualityFactor: 0.9,
    gain: 1,
    decaySec: 0.028,
  },
];

/** A phone speaker reproduces little below 400 Hz, so every sound has strong components above that. */
export const SOUND_CATALOGUE: { readonly [Id in SoundId]: Sound<Id> } = {
  woodblock: {
    id: 'woodblock',
    name: 'Woodblock',
    parameters: {
      durationSec: 0.1,
      components: [
        ...createPartials(880, [
          [1, 1, 0.12],
          [1.58, 0.4, 0.06],
          [2.71, 0.25, 0.035],
        ]),
        createStrike(2800, 0.25),
      ],
    },
  },
  clave: {
    id: 'clave',
    name: 'Clave',
    parameters: {
      durationSec: 0.13,
      components: [
        ...createPartials(2200, [
          [1, 1, 0.16],
          [2.76, 0.15, 0.03],
        ]),
        createStrike(3500, 0.1),
      ],
    },
  },
  rimshot: {
    id: 'rimshot',
    name: 'Rimshot',
    parameters: {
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
    },
  },
  cowbell: {
    id: 'cowbell',
    name: 'Cowbell',
    // Two modes a flat fifth apart, each with odd overtones.
    parameters: {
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
    },
  },
  bell: {
    id: 'bell',
    name: 'Bell',
    // The modes of a small bell; the first two beat against each other.
    parameters: {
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
    },
  },
  triangle: {
    id: 'triangle',
    name: 'Triangle',
    parameters: {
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
    },
  },
  hihat: {
    id: 'hihat',
    name: 'Hi-hat',
    parameters: {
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
    },
  },
  tambourine: {
    id: 'tambourine',
    name: 'Tambourine',
    // The jingles collide a second time as they fall back.
    parameters: {
      durationSec: 0.24,
      components: [
        ...JINGLES,
        ...delayComponents(
          0.045,
          JINGLES.map(jingle => ({ ...jingle, gain: jingle.gain / 2 })),
        ),
        createStrike(1100, 0.7),
      ],
    },
  },
  shaker: {
    id: 'shaker',
    name: 'Shaker',
    // The first grains mark the beat, and the rest follow as a swell.
    parameters: {
      durationSec: 0.13,
      components: [
        {
          type: 'noise',
          frequencyHz: 5000,
          qualityFactor: 1,
          gain: 0.5,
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
    },
  },
  bongo: {
    id: 'bongo',
    name: 'Bongo',
    // The overtones are the modes of a circular membrane.
    parameters: {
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
    },
  },
  conga: {
    id: 'conga',
    name: 'Conga',
    parameters: {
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
    },
  },
  kick: {
    id: 'kick',
    name: 'Kick',
    // The upper sweep and the beater are what a phone speaker reproduces.
    parameters: {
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
    },
  },
  snare: {
    id: 'snare',
    name: 'Snare',
    parameters: {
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
    },
  },
  clap: {
    id: 'clap',
    name: 'Clap',
    // Three hands that miss each other slightly, then the room.
    parameters: {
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
    },
  },
  snap: {
    id: 'snap',
    name: 'Snap',
    parameters: {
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
    },
  },
  marimba: {
    id: 'marimba',
    name: 'Marimba',
    // A marimba bar is cut so that its modes are near 1 : 4 : 10.
    parameters: {
      durationSec: 0.4,
      components: [
        ...createPartials(523.25, [
          [1, 1, 0.58],
          [3.98, 0.4, 0.14],
          [9.6, 0.12, 0.04],
        ]),
        createStrike(1400, 0.1),
      ],
    },
  },
  beep: {
    id: 'beep',
    name: 'Beep',
    parameters: {
      durationSec: 0.07,
      components: createPartials(1000, [
        [1, 1, 5],
        [3, 0.12, 5],
      ]),
    },
  },
  click: {
    id: 'click',
    name: 'Click',
    parameters: {
      durationSec: 0.035,
      components: [
        ...createPartials(1500, [
          [1, 0.8, 0.04],
          [2.1, 1, 0.032],
        ]),
        createStrike(4000, 0.4),
      ],
    },
  },
};
