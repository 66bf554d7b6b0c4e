import { expect, test } from '@playwright/test';

import {
  expectClicksOnGrid,
  startProbedMetronome,
  waitForClicks,
} from './audioProbe';
import { openPreview, pressControls } from './previewActions';

const BPM = 173;
/** More than the 2 s of audio that are queued ahead, so that a loss would have been heard. */
const CLICKS_PAST_QUEUE = 8;

test('opening History with 10,000 sessions during playback loses no click', async ({
  page,
}) => {
  await startProbedMetronome(page, BPM, 'large');
  await waitForClicks(page, 2);

  await pressControls(page, 'tab-history');
  await expect(page.getByTestId('history-session-row').first()).toBeVisible();
  await waitForClicks(page, CLICKS_PAST_QUEUE);

  await expectClicksOnGrid(page, BPM);
});

for (const { description, deltaX, deltaY, title } of [
  {
    description: 'sideways drag selects a day',
    deltaX: 60,
    deltaY: 0,
    title: /^\w+, \w+ \d+$/,
  },
  {
    description: 'vertical drag is left to the list',
    deltaX: 0,
    deltaY: 40,
    title: 'Last 26 weeks',
  },
]) {
  test(`on the heatmap, a ${description}`, async ({ page }) => {
    await openPreview(page, { scenario: 'sample' });
    await pressControls(page, 'tab-history');
    const { x, y } = (await page.getByTestId('history-heatmap').boundingBox())!;

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20 + deltaX, y + 20 + deltaY, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByTestId('history-heatmap-title')).toHaveText(title);
  });
}
