import {
  createPartials,
  createStrike,
  type SoundParameters,
} from '@/domain/sound/soundParameters';

export const WOODBLOCK: SoundParameters = {
  durationSec: 0.11,
  components: [
    ...createPartials(880, [
      [1, 1, 0.15],
      [1.58, 0.4, 0.06],
      [2.71, 0.25, 0.035],
    ]),
    createStrike(2800, 0.25),
  ],
};

export const CLAVE: SoundParameters = {
  durationSec: 0.13,
  components: [
    ...createPartials(2200, [
      [1, 1, 0.16],
      [2.76, 0.15, 0.03],
    ]),
    createStrike(3500, 0.1),
  ],
};

/** A marimba bar is cut so that its modes are near 1 : 4 : 10. */
export const MARIMBA: SoundParameters = {
  durationSec: 0.4,
  components: [
    ...createPartials(523.25, [
      [1, 1, 0.58],
      [3.98, 0.4, 0.14],
      [9.6, 0.12, 0.04],
    ]),
    createStrike(1400, 0.1),
  ],
};
