import type { Page } from '@playwright/test';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { InterruptionCause } from '@/services/ClickEngine';
import {
  buildCustomPlan,
  buildPlan,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';

import { advanceAudioClock, openPlan, tapCadence } from '../cadenceActions';
import {
  denyNotifications,
  emitInterruption,
  pressControls,
} from '../previewActions';
import type { Scene } from './Scene';

const TIMED_PLAN = buildPlan({ mode: 'timed' });
const RAMP_PLAN = buildPlan({ mode: 'ramp' });
const CUED_PLAN = { ...SIX_SET_PLAN, restCueSpm: 120 };
const LONGEST_RAMP_PLAN = buildPlan({
  mode: 'ramp',
  rampStartSpm: 230,
  rampEndSpm: 100,
  durationSec: 300 * 60,
});
const FOUR_SET_PLAN = buildCustomPlan([
  { spm: 160, durationSec: 300 },
  { spm: 172, durationSec: 180 },
  { spm: 180, durationSec: 120 },
  { spm: 162, durationSec: 300 },
]);
const UNEQUAL_SET_PLAN = buildCustomPlan([
  { spm: 230, durationSec: 5 },
  { spm: 100, durationSec: 3600 },
  { spm: 180, durationSec: 10 },
]);
const FIFTY_SET_PLAN = buildCustomPlan(
  Array.from({ length: 50 }, (_, index) => ({
    spm: 160 + 4 * (index % 5),
    durationSec: 60 + 30 * (index % 3),
  })),
);

/** Shows `plan` on the Cadence tab, then presses each control. */
function showPlan(plan: CadencePlan, ...testIds: string[]) {
  return async (page: Page) => {
    await openPlan(page, plan);
    await pressControls(page, ...testIds);
  };
}

/** Runs `plan` up to `positionSec`, then presses each control. */
function runPlan(plan: CadencePlan, positionSec: number, ...testIds: string[]) {
  return async (page: Page) => {
    await showPlan(plan, 'cadence-start-button')(page);
    await advanceAudioClock(page, positionSec);
    await pressControls(page, ...testIds);
  };
}

function interruptRun(cause: InterruptionCause) {
  return async (page: Page) => {
    await runPlan(SIX_SET_PLAN, 600)(page);
    await emitInterruption(page, cause);
  };
}

const planScenes: Scene[] = [
  { name: 'cadence-regular', isMain: true, arrange: showPlan(buildPlan()) },
  { name: 'cadence-timed', arrange: showPlan(TIMED_PLAN) },
  { name: 'cadence-fixed', isMain: true, arrange: showPlan(SIX_SET_PLAN) },
  { name: 'cadence-fixed-cued', arrange: showPlan(CUED_PLAN) },
  {
    name: 'cadence-fixed-invalid',
    arrange: showPlan({ ...SIX_SET_PLAN, restCueSpm: 170 }),
  },
  {
    name: 'cadence-fixed-50-sets',
    arrange: showPlan({ ...SIX_SET_PLAN, setCount: 50 }),
  },
  { name: 'cadence-custom', isMain: true, arrange: showPlan(FOUR_SET_PLAN) },
  { name: 'cadence-custom-empty', arrange: showPlan(buildCustomPlan([])) },
  { name: 'cadence-custom-unequal', arrange: showPlan(UNEQUAL_SET_PLAN) },
  { name: 'cadence-custom-50-sets', arrange: showPlan(FIFTY_SET_PLAN) },
  {
    name: 'cadence-custom-limit',
    arrange: async page => {
      await openPlan(page, FIFTY_SET_PLAN);
      await page.getByTestId('cadence-set-50-handle').waitFor();
      await page.getByTestId('cadence-sound-button').scrollIntoViewIfNeeded();
    },
  },
  { name: 'cadence-ramp', arrange: showPlan(RAMP_PLAN) },
  { name: 'cadence-ramp-longest', arrange: showPlan(LONGEST_RAMP_PLAN) },
  {
    name: 'cadence-ramp-too-steep',
    arrange: showPlan({ ...RAMP_PLAN, rampEndSpm: 175, durationSec: 300 }),
  },
  {
    name: 'cadence-ramp-flat',
    arrange: showPlan({ ...RAMP_PLAN, rampEndSpm: RAMP_PLAN.rampStartSpm }),
  },
];

const sheetScenes: Scene[] = [
  {
    name: 'cadence-plans',
    scenario: 'sample',
    arrange: page =>
      pressControls(page, 'tab-cadence', 'cadence-presets-button'),
  },
  {
    name: 'cadence-plan-loaded',
    scenario: 'sample',
    arrange: async page => {
      await pressControls(page, 'tab-cadence', 'cadence-presets-button');
      await page.getByTestId('presets-sheet').getByText('Pyramid').click();
    },
  },
  {
    name: 'cadence-sounds',
    arrange: showPlan(buildPlan(), 'cadence-sound-button'),
  },
  {
    name: 'cadence-options',
    arrange: showPlan(SIX_SET_PLAN, 'cadence-options-button'),
  },
  {
    name: 'cadence-option-chips',
    arrange: async page => {
      await openPlan(page, { ...SIX_SET_PLAN, startCountdownSec: 10 });
      await pressControls(
        page,
        'cadence-options-button',
        'settings-mix-audio-switch',
        'sheet-close-button',
      );
      await page.getByTestId('cadence-finder-button').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'cadence-finder',
    arrange: showPlan(buildPlan(), 'cadence-finder-button'),
  },
  {
    name: 'cadence-finder-measured',
    arrange: async page => {
      await showPlan(buildPlan(), 'cadence-finder-button')(page);
      await tapCadence(page, 160);
    },
  },
];

const runScenes: Scene[] = [
  {
    name: 'run-countdown',
    arrange: runPlan({ ...SIX_SET_PLAN, startCountdownSec: 10 }, 0),
  },
  { name: 'run-work', isMain: true, arrange: runPlan(SIX_SET_PLAN, 648) },
  { name: 'run-rest', isMain: true, arrange: runPlan(SIX_SET_PLAN, 750) },
  { name: 'run-rest-cued', arrange: runPlan(CUED_PLAN, 200) },
  { name: 'run-last-set', arrange: runPlan(FOUR_SET_PLAN, 700) },
  { name: 'run-regular', arrange: runPlan(buildPlan(), 80) },
  { name: 'run-timed', arrange: runPlan(TIMED_PLAN, 500) },
  { name: 'run-ramp', arrange: runPlan(RAMP_PLAN, 560) },
  { name: 'run-ramp-longest', arrange: runPlan(LONGEST_RAMP_PLAN, 3700) },
  {
    name: 'run-paused',
    arrange: runPlan(SIX_SET_PLAN, 648, 'run-pause-button'),
  },
  { name: 'run-interrupted-call', arrange: interruptRun('focusLoss') },
  {
    name: 'run-interrupted-headphones',
    arrange: interruptRun('headphonesDisconnected'),
  },
  { name: 'run-interrupted-output', arrange: interruptRun('outputFailure') },
  {
    name: 'run-stop-dialog',
    arrange: runPlan(SIX_SET_PLAN, 648, 'run-stop-button'),
  },
  {
    name: 'run-locked',
    arrange: runPlan(SIX_SET_PLAN, 648, 'run-lock-button'),
  },
  {
    name: 'run-notification-hint',
    arrange: async page => {
      await openPlan(page, SIX_SET_PLAN);
      await denyNotifications(page);
      await pressControls(page, 'cadence-start-button');
    },
  },
  {
    name: 'run-too-short',
    // The countdown does not count, so a slow machine cannot reach 5 s.
    arrange: runPlan(
      { ...TIMED_PLAN, startCountdownSec: 10 },
      0,
      'run-stop-button',
      'dialog-confirm-button',
    ),
  },
];

export const cadenceScenes = [...planScenes, ...sheetScenes, ...runScenes];
