import type { CadencePlan } from '@/domain/cadence/cadencePlan';

import {
  pressControls,
  renderAppWithRecords,
  type RenderedApp,
} from './renderApp';

/** Renders the app on the Cadence tab, with `plan` as the current plan. */
export async function renderCadence(plan?: CadencePlan) {
  const app = await renderAppWithRecords(plan ? { plans: [plan] } : {});
  await pressControls('tab-cadence');
  return app;
}

export async function renderRun(plan: CadencePlan) {
  const app = await renderCadence(plan);
  await pressControls('cadence-start-button');
  return app;
}

export function listSoundTimesSec(
  { clickEngine }: RenderedApp,
  soundId: string,
) {
  return clickEngine.playedClicks
    .filter(click => click.soundId === soundId)
    .map(click => click.timeSec);
}
