import {
  buildCustomPlan,
  buildPlan,
  CADENCE_RAMP_PLAN,
  SIX_SET_PLAN,
  TWO_SET_PLAN,
} from '@test/playbackFixtures';

import { summarizePlan } from '../planSummary';

it('has no rest after the last set', () => {
  expect(summarizePlan({ ...SIX_SET_PLAN, setCount: 2 })).toMatchObject({
    totalSec: 450,
    stepCount: 984,
    profile: [
      { phaseType: 'work', rate: 164, durationSec: 180 },
      { phaseType: 'rest', rate: 0, durationSec: 90 },
      { phaseType: 'work', rate: 164, durationSec: 180 },
    ],
  });
});

it('lists custom sets by their order field', () => {
  const { profile } = summarizePlan({
    ...TWO_SET_PLAN,
    sets: [...TWO_SET_PLAN.sets].reverse(),
  });
  expect(profile.map(phase => phase.rate)).toEqual([160, 175]);
});

it('gives a descending ramp a half step at each end', () => {
  const { profile } = summarizePlan({ ...CADENCE_RAMP_PLAN, rampEndSpm: 156 });
  expect(profile.map(({ rate, durationSec }) => [rate, durationSec])).toEqual([
    [158, 90],
    [157, 180],
    [156, 90],
  ]);
});

it('has no totals for a run without an end', () => {
  expect(summarizePlan(buildPlan())).toEqual({
    totalSec: null,
    stepCount: null,
    profile: [],
  });
});

it('previews invalid plans', () => {
  expect(summarizePlan(buildCustomPlan([])).totalSec).toBe(0);
  expect(
    summarizePlan({ ...CADENCE_RAMP_PLAN, rampEndSpm: 158 }).stepCount,
  ).toBe(948);
});
