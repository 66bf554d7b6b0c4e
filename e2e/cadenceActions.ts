import { expect, type Page } from '@playwright/test';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';

import { pressControls, relaunchWithStore } from './previewActions';

const TAP_COUNT = 8;

/** Launches the open preview again with `plan` as the current plan, and opens the Cadence tab. */
export async function openPlan(page: Page, plan: CadencePlan) {
  await relaunchWithStore(page, { plans: JSON.stringify([plan]) });
  await pressControls(page, 'tab-cadence');
}

/** Moves the audio clock of a playing run forward, which the engine handles as a stall. */
export async function advanceAudioClock(page: Page, offsetSec: number) {
  if (offsetSec === 0) return;
  const elapsedValue = page.getByTestId('run-elapsed-value');
  await expect(elapsedValue).not.toHaveText('0:00');
  await page.evaluate(offsetSec => {
    const contextPrototype = BaseAudioContext.prototype;
    const readClock = Object.getOwnPropertyDescriptor(
      contextPrototype,
      'currentTime',
    )!.get!;
    Object.defineProperty(contextPrototype, 'currentTime', {
      get(this: BaseAudioContext) {
        return Number(readClock.call(this)) + offsetSec;
      },
    });
    const startSource = AudioBufferSourceNode.prototype.start;
    AudioBufferSourceNode.prototype.start = function (timeSec = 0) {
      startSource.call(this, Math.max(0, timeSec - offsetSec));
    };
  }, offsetSec);
  await expect(elapsedValue).not.toHaveText(/^0:/);
}

/** Taps in "Find my cadence" on a stopped clock, so that the rate is `spm` on any machine. */
export async function tapCadence(page: Page, spm: number) {
  await page.getByTestId('cadence-finder-tap-button').evaluate(
    (pad: HTMLElement, { intervalMs, tapCount }) => {
      const readClock = performance.now.bind(performance);
      const startMs = readClock();
      for (let index = 0; index < tapCount; index++) {
        performance.now = () => startMs + index * intervalMs;
        pad.click();
      }
      performance.now = readClock;
    },
    { intervalMs: 60_000 / spm, tapCount: TAP_COUNT },
  );
}
