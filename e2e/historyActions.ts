import type { Page } from '@playwright/test';

import type { Session } from '@/domain/history/session';

import { pressControls, relaunchWithStore } from './previewActions';

/** Launches with `session` left by a killed process, and with a write failure from the start. */
export async function relaunchWithUnsavedSession(
  page: Page,
  session: Session,
  values: Record<string, string> = {},
) {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewFaults', {
      configurable: true,
      set(faults: Window['previewFaults']) {
        Object.defineProperty(window, 'previewFaults', { value: faults });
        faults.setWriteFailure(true);
      },
    });
  });
  await relaunchWithStore(page, {
    ...values,
    sessionCheckpoints: JSON.stringify([session]),
  });
}

/** Presses a toast's text (0), its action (1) or its close button (2). */
export async function pressToast(
  page: Page,
  toastId: string,
  buttonIndex: number,
) {
  await page
    .getByTestId(`toast-${toastId}`)
    .getByRole('button')
    .nth(buttonIndex)
    .click();
}

export async function openFirstSession(page: Page) {
  await pressControls(page, 'tab-history');
  await page.getByTestId('history-session-row').first().click();
}

export async function scrollToEnd(page: Page, testId: string) {
  await page
    .getByTestId(testId)
    .last()
    .evaluate(element => element.scrollIntoView());
}
