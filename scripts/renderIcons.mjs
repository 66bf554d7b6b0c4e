// Renders the PNG files of assets/ from assets/logo.svg. Run it after changing the logo.
// Usage: node scripts/renderIcons.mjs
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

const LIGHT_ACCENT = '#CE431C';
const DARK_ACCENT = '#FF7A4D';
const DARK_BACKGROUND = '#161513';

/** The logo fills the image at a `logoScale` of 1. */
const ICONS = [
  { name: 'icon', tileColor: LIGHT_ACCENT },
  { name: 'icon-dark', logoColor: DARK_ACCENT },
  // Launchers show the central 72 of 108 dp. This is also the monochrome layer, which uses only alpha.
  { name: 'adaptive-icon', logoScale: 0.62 },
  { name: 'notification-icon', sizePx: 96, logoScale: 1.3 },
  { name: 'splash', sizePx: 512, tileColor: LIGHT_ACCENT, cornerRadius: '24%' },
  {
    name: 'splash-dark',
    sizePx: 512,
    tileColor: DARK_ACCENT,
    logoColor: DARK_BACKGROUND,
    cornerRadius: '24%',
  },
];

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

function buildHtml({
  tileColor = 'transparent',
  cornerRadius = '0',
  logoColor = '#FFFFFF',
  logoScale = 1,
}) {
  return `<style>
    body { margin: 0; overflow: hidden }
    div { height: 100vh; background: ${tileColor}; border-radius: ${cornerRadius} }
    svg { display: block; color: ${logoColor}; scale: ${logoScale} }
  </style><div>${logoSvg}</div>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
for (const { name, sizePx = 1024, ...style } of ICONS) {
  const page = await browser.newPage({
    viewport: { width: sizePx, height: sizePx },
  });
  await page.setContent(buildHtml(style));
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
