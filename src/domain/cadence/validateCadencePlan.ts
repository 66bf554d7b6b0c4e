import type { CadencePlan } from './cadencePlan';

/** A cadence ramp changes by at most 1 SPM in this time. */
const MIN_RAMP_STEP_SEC = 30;

export type CadencePlanError =
  | { code: 'durationMissing'; field: 'durationSec' }
  | { code: 'rampTooSteep'; field: 'durationSec'; minDurationSec: number }
  | { code: 'rampEndEqualsStart'; field: 'rampEndSpm'; rampStartSpm: number }
  | { code: 'restCueTooFast'; field: 'restCueSpm'; maxRestCueSpm: number }
  | { code: 'setsMissing'; field: 'sets' };

/** Checks the rules between the active mode's fields; the schema checks their ranges. No error means playable. */
export function validateCadencePlan(plan: CadencePlan): CadencePlanError[] {
  switch (plan.mode) {
    case 'regular':
      return [];
    case 'timed':
      return plan.durationSec === null
        ? [{ code: 'durationMissing', field: 'durationSec' }]
        : [];
    case 'fixedInterval':
      return validateRestCue(plan);
    case 'customInterval':
      return plan.sets.length === 0
        ? [{ code: 'setsMissing', field: 'sets' }]
        : [];
    case 'ramp':
      return validateRamp(plan);
  }
}

function validateRestCue(plan: CadencePlan): CadencePlanError[] {
  const { restSec, restCueSpm, targetSpm } = plan;
  const maxRestCueSpm = targetSpm - 1;
  return restSec > 0 && restCueSpm !== null && restCueSpm > maxRestCueSpm
    ? [{ code: 'restCueTooFast', field: 'restCueSpm', maxRestCueSpm }]
    : [];
}

function validateRamp(plan: CadencePlan): CadencePlanError[] {
  const { rampStartSpm, rampEndSpm, durationSec } = plan;
  if (rampEndSpm === rampStartSpm) {
    return [{ code: 'rampEndEqualsStart', field: 'rampEndSpm', rampStartSpm }];
  }
  if (durationSec === null) {
    return [{ code: 'durationMissing', field: 'durationSec' }];
  }
  const minDurationSec =
    MIN_RAMP_STEP_SEC * Math.abs(rampEndSpm - rampStartSpm);
  return durationSec < minDurationSec
    ? [{ code: 'rampTooSteep', field: 'durationSec', minDurationSec }]
    : [];
}
