// Writes screenshots/<variant>/<scene>.png. Filter with: npm run screenshots -- --grep "phone-dark metronome"
import { test } from '@playwright/test';

import { openScene } from './previewActions';
import { allScenes } from './scenes/allScenes';

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const ANDROID_PHONE = {
  viewport: { width: 360, height: 780 },
  insets: { top: 24, bottom: 24 },
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  insets: { top: 24, bottom: 20 },
};

type Variant = typeof PHONE & {
  name: string;
  colorScheme?: 'dark';
  locale?: string;
  fontScale?: string;
  isMainOnly?: boolean;
};

const VARIANTS: Variant[] = [
  { name: 'phone-light', ...PHONE },
  { name: 'phone-dark', ...PHONE, colorScheme: 'dark' },
  { name: 'small-light', ...SMALL_PHONE },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark' },
  { name: 'phone-german', ...PHONE, locale: 'de-DE' },
  { name: 'phone-large-text', ...PHONE, fontScale: '2' },
  { name: 'android-light', ...ANDROID_PHONE, isMainOnly: true },
  { name: 'tablet-light', ...TABLET, isMainOnly: true },
  { name: 'tablet-dark', ...TABLET, colorScheme: 'dark', isMainOnly: true },
];

for (const {
  name,
  viewport,
  insets,
  colorScheme,
  locale = 'en-US',
  fontScale,
  isMainOnly,
} of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme, locale });

    for (const scene of allScenes.filter(
      ({ isMain }) => isMain || !isMainOnly,
    )) {
      test(scene.name, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScene(page, scene, fontScale);
        await page.screenshot({
          path: `screenshots/${name}/${scene.name}.png`,
        });
      });
    }
  });
}
