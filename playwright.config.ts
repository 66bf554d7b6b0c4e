import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';

const PORT = 8090;

/** Set PREVIEW_URL to test a preview that is already running. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  maxFailures: 10,
  // These tests run on real audio clocks and animations, which a loaded CI machine can delay.
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
    },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `node scripts/runExpo.mjs serve dev/dist --port ${PORT}`,
        port: PORT,
      },
});
