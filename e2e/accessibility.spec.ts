import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScene } from './previewActions';
import { allScenes } from './scenes/allScenes';

for (const scene of allScenes) {
  test(`${scene.name} has no serious or critical axe finding in either theme`, async ({
    page,
  }) => {
    await openScene(page, scene);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveClass(colorScheme);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => ({
            id,
            html,
            failureSummary,
          })),
        );
      expect(findings, colorScheme).toEqual([]);
    }
  });
}
