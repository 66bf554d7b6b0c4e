import {
  buildCustomPlan,
  buildPlan,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { summarizePlan } from '@/domain/cadence/planSummary';

import { getProgressX, layoutProfileBars } from '../planProfileLayout';

const CHART_WIDTH = 250;

const layoutPlan = (plan: CadencePlan) =>
  layoutProfileBars(summarizePlan(plan).profile, CHART_WIDTH);

const UNEQUAL_PLAN = buildCustomPlan([
  { spm: 160, durationSec: 3600 },
  { spm: 180, durationSec: 5 },
]);

it.each([
  ['1 phase', ONE_MINUTE_PLAN],
  ['99 phases', { ...SIX_SET_PLAN, setCount: 50 }],
  [
    'the longest ramp',
    buildPlan({
      mode: 'ramp',
      rampStartSpm: 100,
      rampEndSpm: 230,
      durationSec: 18_000,
    }),
  ],
  ['very unequal durations', UNEQUAL_PLAN],
])('fills the chart width with %s', (_title, plan) => {
  const lastBar = layoutPlan(plan).at(-1)!;

  expect(lastBar.x + lastBar.width).toBeCloseTo(CHART_WIDTH);
});

it('keeps a 5 s set visible beside a 1 h set', () => {
  expect(layoutPlan(UNEQUAL_PLAN)[1]!.width).toBeGreaterThanOrEqual(5);
});

it('draws the faster set taller', () => {
  expect(layoutPlan(UNEQUAL_PLAN).map(bar => bar.heightRatio)).toEqual([
    0.5, 1,
  ]);
});

it('puts the middle of a phase at the middle of its bar', () => {
  const bars = layoutPlan(SIX_SET_PLAN);
  const restBar = bars[1]!;

  expect(getProgressX(bars, 180 + 45)).toBeCloseTo(
    restBar.x + restBar.width / 2,
  );
});

it('ends the progress at the chart width', () => {
  expect(getProgressX(layoutPlan(SIX_SET_PLAN), 9999)).toBeCloseTo(CHART_WIDTH);
});
