import {
  createPartials,
  createStrike,
  type SoundParameters,
} from '@/domain/sound/soundParameters';

export const BEEP: SoundParameters = {
  durationSec: 0.07,
  components: createPartials(1000, [
    [1, 1, 5],
    [3, 0.12, 5],
  ]),
};

export const CLICK: SoundParameters = {
  durationSec: 0.035,
  components: [
    ...createPartials(1500, [
      [1, 0.8, 0.04],
      [2.1, 1, 0.032],
    ]),
    createStrike(4000, 0.4),
  ],
};
