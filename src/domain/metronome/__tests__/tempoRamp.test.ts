import { buildConfig, SHORT_RAMP_CONFIG } from '@test/playbackFixtures';

import { calculateRampDurationSec } from '../tempoRamp';
import { validateMetronomeConfig } from '../validateMetronomeConfig';

it('takes 9.371 s from 100 to 110 BPM in steps of 5 every 2 measures', () => {
  expect(calculateRampDurationSec(SHORT_RAMP_CONFIG)).toBeCloseTo(9.371, 3);
});

it.each([
  ['practiceRamp', 81, []],
  ['practiceRamp', 80, ['rampEndNotHigher']],
  ['countdownRamp', 79, []],
  ['countdownRamp', 80, ['rampEndNotLower']],
  ['countdownRamp', 100, ['rampEndNotLower']],
  ['regular', 80, []],
] as const)(
  'in %s from 80 to %d BPM reports %j',
  (mode, rampEndBpm, expectedCodes) => {
    const errors = validateMetronomeConfig(
      buildConfig({ mode, rampStartBpm: 80, rampEndBpm }),
    );
    expect(errors.map(error => error.code)).toEqual(expectedCodes);
  },
);
