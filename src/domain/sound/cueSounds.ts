import type { CueSoundId } from './soundId';
import {
  createPartials,
  delayComponents,
  type SoundComponent,
  type SoundParameters,
} from './soundParameters';

const C6_HZ = 1046.5;
const E6_HZ = 1318.5;
const G6_HZ = 1568;
const C7_HZ = 2093;

function createChimeNote(
  startSec: number,
  frequencyHz: number,
  decaySec: number,
): SoundComponent[] {
  return delayComponents(
    startSec,
    createPartials(frequencyHz, [
      [1, 1, decaySec],
      [2, 0.3, decaySec / 3],
    ]),
  );
}

export const CUE_SOUNDS: Readonly<Record<CueSoundId, SoundParameters>> = {
  // A rising chirp, which no instrument has.
  countIn: {
    durationSec: 0.09,
    components: [
      {
        type: 'sweep',
        frequencyHz: 1560,
        startFrequencyHz: 1040,
        glideSec: 0.02,
        gain: 1,
        decaySec: 0.3,
      },
    ],
  },
  // One short partial with no strike, which is quieter than the instruments at the same peak.
  restEndTick: {
    durationSec: 0.05,
    components: createPartials(660, [[1, 1, 0.05]]),
  },
  workChime: {
    durationSec: 0.65,
    components: [
      ...createChimeNote(0, C6_HZ, 0.5),
      ...createChimeNote(0.16, G6_HZ, 0.8),
    ],
  },
  restChime: {
    durationSec: 0.65,
    components: [
      ...createChimeNote(0, G6_HZ, 0.5),
      ...createChimeNote(0.16, C6_HZ, 0.8),
    ],
  },
  finishChime: {
    durationSec: 1.2,
    components: [
      ...createChimeNote(0, C6_HZ, 0.45),
      ...createChimeNote(0.14, E6_HZ, 0.45),
      ...createChimeNote(0.28, G6_HZ, 0.45),
      ...createChimeNote(0.42, C7_HZ, 1.2),
    ],
  },
};
