import { Dimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/ui/theme/typography';

/** Imitates the system's text size setting, which a browser does not report. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const root = document.documentElement;
  for (const [variant, { maxScale }] of Object.entries(TEXT_VARIANTS)) {
    const size = Number.parseFloat(
      getComputedStyle(root).getPropertyValue(`--text-${variant}`),
    );
    root.style.setProperty(
      `--text-${variant}`,
      `${size * Math.min(fontScale, maxScale)}px`,
    );
  }
  Dimensions.get('window').fontScale = fontScale;
}
