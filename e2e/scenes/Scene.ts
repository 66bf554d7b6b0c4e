import type { Page } from '@playwright/test';

/** One screen in one state. Each scene is photographed and checked for accessibility. */
export type Scene = {
  name: string;
  /** Without it the app starts as a fresh install. */
  scenario?: 'sample' | 'large';
  /** A main screen is also photographed on a tablet and a 360 pt phone. */
  isMain?: boolean;
  /** Drives the app from launch to the state. It finds controls by test id, so it works in every language. */
  arrange: (page: Page) => Promise<void>;
};
