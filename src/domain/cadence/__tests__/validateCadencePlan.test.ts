import {
  buildCustomPlan,
  buildPlan,
  CADENCE_RAMP_PLAN,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';

import { CADENCE_MODES } from '../cadencePlan';
import { validateCadencePlan } from '../validateCadencePlan';

it.each(CADENCE_MODES)('accepts the default values in mode %s', mode => {
  expect(validateCadencePlan(buildPlan({ mode }))).toEqual([]);
});

it.each([
  [158, 170],
  [170, 158],
])(
  'names the minimum of 360 s for a ramp from %d to %d SPM in 300 s',
  (rampStartSpm, rampEndSpm) => {
    const plan = { ...CADENCE_RAMP_PLAN, rampStartSpm, rampEndSpm };
    expect(validateCadencePlan({ ...plan, durationSec: 300 })).toEqual([
      { code: 'rampTooSteep', field: 'durationSec', minDurationSec: 360 },
    ]);
    expect(validateCadencePlan({ ...plan, durationSec: 360 })).toEqual([]);
  },
);

it('rejects a ramp that ends at its start', () => {
  expect(
    validateCadencePlan({ ...CADENCE_RAMP_PLAN, rampEndSpm: 158 }),
  ).toMatchObject([{ code: 'rampEndEqualsStart' }]);
});

it.each(['timed', 'ramp'] as const)('requires a duration in mode %s', mode => {
  expect(
    validateCadencePlan(buildPlan({ mode, durationSec: null })),
  ).toMatchObject([{ code: 'durationMissing' }]);
});

it('requires a rest cue below the target', () => {
  expect(validateCadencePlan({ ...SIX_SET_PLAN, restCueSpm: 163 })).toEqual([]);
  expect(validateCadencePlan({ ...SIX_SET_PLAN, restCueSpm: 164 })).toEqual([
    { code: 'restCueTooFast', field: 'restCueSpm', maxRestCueSpm: 163 },
  ]);
});

it('requires at least one custom set', () => {
  expect(validateCadencePlan(buildCustomPlan([]))).toMatchObject([
    { code: 'setsMissing' },
  ]);
});

it("ignores the other modes' fields", () => {
  expect(
    validateCadencePlan(
      buildPlan({ sets: [], durationSec: null, restCueSpm: 229 }),
    ),
  ).toEqual([]);
});
