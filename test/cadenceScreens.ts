import { screen } from '@testing-library/react-native';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { Session } from '@/domain/history/session';

import { InMemoryStorage } from './InMemoryStorage';
import { pressControls, renderApp, type RenderedApp } from './renderApp';

/** Renders the app on the Cadence tab, with `plan` as the current plan. */
export async function renderCadence(plan?: CadencePlan) {
  const storage = new InMemoryStorage(
    plan && { plans: JSON.stringify([plan]) },
  );
  const app = await renderApp({ storage });
  await pressControls('tab-cadence');
  return app;
}

export async function renderRun(plan: CadencePlan) {
  const app = await renderCadence(plan);
  await pressControls('cadence-start-button');
  return app;
}

/** Checks the whole text of each element, by test id. */
export function expectTexts(expectedTexts: Record<string, string | RegExp>) {
  for (const [testId, text] of Object.entries(expectedTexts))
    expect(screen.getByTestId(testId)).toHaveTextContent(text);
}

export function readStoredSessions({ storage }: RenderedApp) {
  return JSON.parse(storage.values.get('sessions') ?? '[]') as Session[];
}

export function listClickTimesSec(
  { clickEngine }: RenderedApp,
  soundId: string,
) {
  return clickEngine.playedClicks
    .filter(click => click.soundId === soundId)
    .map(click => click.timeSec);
}
