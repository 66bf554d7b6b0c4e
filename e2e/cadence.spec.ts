import { expect, test, type Page } from '@playwright/test';

import { buildCustomPlan } from '@test/playbackFixtures';

import { openPlan } from './cadenceActions';
import { openPreview, pressControls } from './previewActions';

/** The pan gesture starts to measure only after it has moved further than its threshold. */
const ACTIVATION_DISTANCE = 20;

/** Waits for the list to react after each part of the drag, so that no step depends on the machine's speed. */
async function dragSetDown(page: Page, fromNumber: number, toNumber: number) {
  const getHandle = (number: number) =>
    page.getByTestId(`cadence-set-${number}-handle`);
  const getTop = async (number: number) =>
    (await getHandle(number).boundingBox())!.y;
  const box = (await getHandle(fromNumber).boundingBox())!;
  const targetTop = await getTop(toNumber);
  const x = box.x + box.width / 2;

  await page.mouse.move(x, box.y + box.height / 2);
  await page.mouse.down();
  await expect(getHandle(fromNumber)).toHaveAttribute('aria-busy', 'true');
  await page.mouse.move(x, box.y + box.height / 2 + ACTIVATION_DISTANCE);
  await expect(async () => {
    await page.mouse.move(x, targetTop + box.height / 2);
    await page.mouse.move(x, targetTop + box.height, { steps: 5 });
    expect(await getTop(toNumber)).toBeLessThan(targetTop - box.height);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
}

async function expectSetSpms(page: Page, expectedSpms: number[]) {
  for (const [index, spm] of expectedSpms.entries())
    await expect(
      page.getByTestId(`cadence-set-${index + 1}-spm-input`),
    ).toHaveValue(String(spm));
}

test('dragging a set by its handle changes the stored order', async ({
  page,
}) => {
  await openPreview(page);
  await openPlan(
    page,
    buildCustomPlan(
      [150, 160, 170, 180].map(spm => ({ spm, durationSec: 60 })),
    ),
  );

  await dragSetDown(page, 1, 3);

  await expectSetSpms(page, [160, 170, 150, 180]);
  await page.reload();
  await pressControls(page, 'tab-cadence');
  await expectSetSpms(page, [160, 170, 150, 180]);
});
