import type { Page } from '@playwright/test';

import type { InterruptionCause } from '@/services/ClickEngine';

import type { Scene } from './scenes/Scene';

/** Longer than the transition of any sheet, dialog or toast. */
const TRANSITION_MS = 700;

export async function openPreview(
  page: Page,
  query: { scenario?: string; fontScale?: string } = {},
) {
  const entries = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  await page.goto(`/?${new URLSearchParams(entries).toString()}`);
  await page.getByTestId('tab-metronome').waitFor();
}

export async function openScene(page: Page, scene: Scene, fontScale?: string) {
  await openPreview(page, { scenario: scene.scenario, fontScale });
  await scene.arrange(page);
  await page.waitForTimeout(TRANSITION_MS);
}

/** Presses each control in turn. */
export async function pressControls(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

export async function typeNumber(page: Page, testId: string, text: string) {
  await page.getByTestId(testId).fill(text);
  await page.getByTestId(testId).press('Enter');
}

/** Presses Import on the Settings screen and picks a file that holds `text`. */
export async function importFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, 'settings-import-button');
  await (
    await fileChooser
  ).setFiles({
    name: 'corrente-2027-01-13.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Launches the open preview again on `values`, which maps storage keys to JSON text. */
export async function relaunchWithStore(
  page: Page,
  values: Record<string, string>,
) {
  await page.evaluate(values => Object.assign(localStorage, values), values);
  await page.reload();
  await page.getByTestId('tab-metronome').waitFor();
}

export async function setWriteFailure(page: Page, isEnabled: boolean) {
  await page.evaluate(
    isEnabled => window.previewFaults.setWriteFailure(isEnabled),
    isEnabled,
  );
}

export async function emitInterruption(page: Page, cause: InterruptionCause) {
  await page.evaluate(
    cause => window.previewFaults.emitInterruption(cause),
    cause,
  );
}

export async function denyNotifications(page: Page) {
  await page.evaluate(() => window.previewFaults.setPermissionDenied(true));
}
