import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { CADENCE_MODES } from '@/domain/cadence/cadencePlan';
import { METRONOME_MODES } from '@/domain/metronome/metronomeConfig';

import { openFirstSession } from './historyActions';
import { importFile, openPreview, pressControls } from './previewActions';

/** Matches a time of 0:05 or later, from which a session is saved. */
const SAVABLE_TIME = /^(0:0[5-9]|0:[1-5]\d|[1-9]:\d\d)$/;

async function playEveryMode(page: Page) {
  await pressControls(
    page,
    'metronome-beat-2-button',
    'metronome-tap-button',
    'metronome-sound-button',
    'sound-option-bell',
    'sheet-close-button',
  );
  await pressControls(page, 'metronome-presets-button', 'presets-save-button');
  await page.getByTestId('presets-name-input').fill('Etude');
  await pressControls(page, 'dialog-confirm-button', 'sheet-close-button');
  for (const mode of METRONOME_MODES) {
    await pressControls(
      page,
      `metronome-mode-${mode}`,
      'metronome-start-button',
    );
    await expect(page.getByTestId('metronome-time-value')).toHaveText(
      SAVABLE_TIME,
    );
    await pressControls(page, 'metronome-stop-button');
    // The toast of the saved session covers the controls at the bottom until it is opened.
    await page.getByText('Session saved').click();
    await pressControls(page, 'summary-done-button');
  }
}

async function runEveryMode(page: Page) {
  await pressControls(page, 'tab-cadence');
  for (const mode of CADENCE_MODES) {
    await pressControls(page, `cadence-mode-${mode}`, 'cadence-start-button');
    await expect(page.getByTestId('run-elapsed-value')).toHaveText(
      SAVABLE_TIME,
    );
    await pressControls(
      page,
      'run-pause-button',
      'run-resume-button',
      'run-stop-button',
      'dialog-confirm-button',
      'summary-done-button',
    );
  }
}

async function reviewHistory(page: Page) {
  await pressControls(
    page,
    'tab-history',
    'history-view-progress',
    'history-view-bests',
    'history-view-badges',
    'history-view-sessions',
  );
  await openFirstSession(page);
  await pressControls(
    page,
    'detail-reflection-button',
    'reflection-mood-4',
    'reflection-save-button',
    'detail-back-button',
  );
}

async function exportDeleteAndImport(page: Page) {
  const download = page.waitForEvent('download');
  await pressControls(
    page,
    'tab-settings',
    'settings-flash-switch',
    'settings-export-button',
  );
  const exportText = readFileSync(await (await download).path(), 'utf8');
  await pressControls(page, 'settings-delete-button');
  await page.getByTestId('settings-delete-input').fill('delete');
  await pressControls(page, 'dialog-confirm-button');
  await importFile(page, exportText);
  await pressControls(page, 'dialog-confirm-button');
}

test('check 12: every feature works offline, with no request and no error', async ({
  page,
  context,
}) => {
  test.slow();
  const requestUrls: string[] = [];
  const errors: string[] = [];
  context.on('request', request => requestUrls.push(request.url()));
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  await openPreview(page);
  const launchUrls = requestUrls.splice(0);
  await context.setOffline(true);

  await playEveryMode(page);
  await runEveryMode(page);
  await reviewHistory(page);
  await exportDeleteAndImport(page);
  await pressControls(page, 'tab-history');

  await expect(page.getByTestId('history-session-row')).toHaveCount(
    METRONOME_MODES.length + CADENCE_MODES.length,
  );
  const appOrigin = new URL(page.url()).origin;
  expect(launchUrls.filter(url => !url.startsWith(appOrigin))).toEqual([]);
  expect(requestUrls).toEqual([]);
  expect(errors).toEqual([]);
});
