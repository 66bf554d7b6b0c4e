import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { importFile, pressControls } from '../previewActions';
import type { Scene } from './Scene';

const exportText = readFileSync('test/fixtures/export-v1.json', 'utf8');

const openSettings = (page: Page, ...testIds: string[]) =>
  pressControls(page, 'tab-settings', ...testIds);

async function openImport(page: Page, text: string) {
  await openSettings(page);
  await importFile(page, text);
}

export const settingsScenes: Scene[] = [
  { name: 'settings', isMain: true, arrange: openSettings },
  {
    name: 'settings-sound',
    arrange: page => openSettings(page, 'settings-sound-button'),
  },
  {
    name: 'settings-audio-delay',
    arrange: page =>
      openSettings(
        page,
        'settings-audio-delay-button',
        'settings-test-beat-button',
      ),
  },
  {
    name: 'settings-delete',
    arrange: page => openSettings(page, 'settings-delete-button'),
  },
  {
    name: 'settings-import',
    arrange: page =>
      openImport(page, exportText.replace(/"sessions":\s*\[/, '$&null,')),
  },
  {
    name: 'settings-import-refused',
    arrange: page => openImport(page, exportText.slice(0, 500)),
  },
  {
    name: 'error',
    arrange: async page => {
      await page.evaluate(() => {
        Storage.prototype.getItem = key => {
          throw new Error(`Simulated read failure for key "${key}"`);
        };
      });
      await pressControls(page, 'tab-history');
    },
  },
];
