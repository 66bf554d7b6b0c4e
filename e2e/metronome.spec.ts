import { expect, test, type Page } from '@playwright/test';

import {
  expectClicksOnGrid,
  startProbedMetronome,
  waitForClicks,
} from './audioProbe';
import { locateDial } from './locateDial';
import { openPreview } from './previewActions';

const readBpm = async (page: Page) =>
  Number(await page.getByTestId('metronome-bpm-input').inputValue());

/** A slower machine only makes the drag slower, which keeps the dial at its finest resolution. */
async function dragSlowly(page: Page, fromDegrees: number, toDegrees: number) {
  const moveToDegrees = await locateDial(page);
  await moveToDegrees(fromDegrees);
  await page.mouse.down();
  const stepDegrees = Math.sign(toDegrees - fromDegrees);
  for (
    let degrees = fromDegrees;
    degrees !== toDegrees;
    degrees += stepDegrees
  ) {
    await page.waitForTimeout(60);
    await moveToDegrees(degrees + stepDegrees);
  }
  await page.mouse.up();
}

test('the audio output has a click every 60/173 s at 173 BPM', async ({
  page,
}) => {
  await startProbedMetronome(page, 173);

  await waitForClicks(page, 12);

  await expectClicksOnGrid(page, 173);
});

test('a drag that starts far from the knob changes the tempo by 1 BPM in either direction', async ({
  page,
}) => {
  await openPreview(page);
  const input = page.getByTestId('metronome-bpm-input');

  await dragSlowly(page, 90, 94);
  await expect(input).toHaveValue('121');

  await dragSlowly(page, 0, -4);
  await expect(input).toHaveValue('120');
});

test('holding the plus button repeats until it is released', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByTestId('metronome-bpm-increment-button').hover();

  await page.mouse.down();
  await expect
    .poll(() => readBpm(page), { intervals: [50] })
    .toBeGreaterThan(125);
  await page.mouse.up();

  await page.waitForTimeout(300);
  const releasedBpm = await readBpm(page);
  await page.waitForTimeout(500);
  expect(await readBpm(page)).toBe(releasedBpm);
});
