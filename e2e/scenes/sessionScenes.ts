import { expect, type Page } from '@playwright/test';

import { SCHEMA_VERSION } from '@/data/schemaVersion';
import type { Session } from '@/domain/history/session';
import { createSampleData } from '@dev/sampleData/createSampleData';

import {
  openFirstSession,
  pressToast,
  relaunchWithUnsavedSession,
  scrollToEnd,
} from '../historyActions';
import {
  emitInterruption,
  pressControls,
  relaunchWithStore,
  setWriteFailure,
} from '../previewActions';
import { SESSIONS } from './sampleSessions';
import type { Scene } from './Scene';

const createTypicalStore = () => createSampleData('sample', new Date());

/** A successful retry shows the snackbar of any session, without playing it in real time. */
async function showSnackbar(
  page: Page,
  session: Session,
  values?: Record<string, string>,
) {
  await relaunchWithUnsavedSession(page, session, values);
  await setWriteFailure(page, false);
  await pressToast(page, 'save-failed', 1);
}

async function openSummary(
  page: Page,
  session: Session,
  values?: Record<string, string>,
) {
  await showSnackbar(page, session, values);
  await pressToast(page, 'session-saved', 0);
  // The last achievement has entered and its sparks have faded.
  await page.waitForTimeout(1000);
}

async function openDetail(page: Page, session: Session) {
  await relaunchWithStore(page, { sessions: JSON.stringify([session]) });
  await openFirstSession(page);
}

async function openEmptyReflection(page: Page) {
  await openDetail(page, SESSIONS.intervals);
  await pressControls(page, 'detail-reflection-button');
}

const summaryScenes: Scene[] = [
  {
    name: 'summary-run-complete',
    isMain: true,
    arrange: page =>
      openSummary(page, SESSIONS.intervals, createTypicalStore()),
  },
  ...Object.entries({
    'run-interrupted': SESSIONS.interruptedRun,
    'run-ended-early': SESSIONS.timedRun,
    'run-open-ended': SESSIONS.regularRun,
    'metronome-ramp': SESSIONS.practiceRamp,
  }).map(([name, session]) => ({
    name: `summary-${name}`,
    arrange: (page: Page) => openSummary(page, session, createTypicalStore()),
  })),
  {
    name: 'summary-first-metronome-session',
    arrange: page => openSummary(page, SESSIONS.regular),
  },
  {
    name: 'summary-many-achievements',
    arrange: page => openSummary(page, SESSIONS.longRamp),
  },
  {
    name: 'summary-not-saved',
    arrange: async page => {
      await pressControls(page, 'tab-cadence', 'cadence-start-button');
      await expect(page.getByTestId('run-elapsed-value')).not.toHaveText(
        /^0:0[0-5]$/,
      );
      await setWriteFailure(page, true);
      await pressControls(page, 'run-stop-button', 'dialog-confirm-button');
      await pressToast(page, 'save-failed', 2);
    },
  },
];

const detailScenes: Scene[] = [
  {
    name: 'detail-with-reflection',
    scenario: 'sample',
    isMain: true,
    arrange: openFirstSession,
  },
  {
    name: 'detail-interrupted',
    arrange: page => openDetail(page, SESSIONS.interruptedRun),
  },
  ...Object.entries({
    regular: SESSIONS.regular,
    'practice-ramp': SESSIONS.practiceRamp,
    poly: SESSIONS.poly,
    loop: SESSIONS.loop,
    intervals: SESSIONS.intervals,
    'custom-intervals': SESSIONS.pyramid,
    'cadence-ramp': SESSIONS.longRamp,
  }).map(([name, session]) => ({
    name: `detail-settings-${name}`,
    arrange: async (page: Page) => {
      await openDetail(page, session);
      await scrollToEnd(page, 'detail-value-row');
    },
  })),
  {
    name: 'detail-unreadable-settings',
    arrange: page =>
      openDetail(page, {
        ...SESSIONS.poly,
        mode: 'unknown',
        configSnapshot: '{',
      }),
  },
  ...['delete', 'delete-reflection'].map(action => ({
    name: `detail-${action}-dialog`,
    scenario: 'sample' as const,
    arrange: async (page: Page) => {
      await openFirstSession(page);
      await pressControls(page, `detail-${action}-button`);
    },
  })),
];

const reflectionScenes: Scene[] = [
  { name: 'reflection-empty', arrange: openEmptyReflection },
  {
    name: 'reflection-filled',
    scenario: 'sample',
    isMain: true,
    arrange: async page => {
      await openFirstSession(page);
      await pressControls(page, 'detail-reflection-button');
    },
  },
  {
    name: 'reflection-errors',
    arrange: async page => {
      await openEmptyReflection(page);
      await page
        .getByTestId('reflection-note-input')
        .fill('Light steps all the way up the hill. '.repeat(56));
      await pressControls(page, 'reflection-save-button');
    },
  },
  {
    name: 'reflection-new-tag',
    arrange: async page => {
      await openEmptyReflection(page);
      await pressControls(
        page,
        'reflection-mood-4',
        'reflection-add-tag-button',
      );
      await page.getByTestId('reflection-tag-input').fill('New shoes');
    },
  },
  {
    name: 'reflection-discard-dialog',
    arrange: async page => {
      await openEmptyReflection(page);
      await pressControls(
        page,
        'reflection-mood-2',
        'reflection-cancel-button',
      );
    },
  },
];

const toastScenes: Scene[] = [
  {
    name: 'toast-session-saved',
    arrange: page => showSnackbar(page, SESSIONS.regular, createTypicalStore()),
  },
  {
    name: 'toast-session-saved-with-badge',
    arrange: page => showSnackbar(page, SESSIONS.regular),
  },
  {
    name: 'toast-save-failed',
    arrange: page => relaunchWithUnsavedSession(page, SESSIONS.regular),
  },
  {
    name: 'toast-save-failed-again',
    arrange: async page => {
      await relaunchWithUnsavedSession(page, SESSIONS.regular);
      await pressToast(page, 'save-failed', 1);
    },
  },
  {
    name: 'toast-session-recovered',
    arrange: page =>
      relaunchWithStore(page, {
        sessionCheckpoints: JSON.stringify([SESSIONS.interruptedRun]),
      }),
  },
  {
    name: 'toast-write-failed',
    arrange: async page => {
      await openEmptyReflection(page);
      await setWriteFailure(page, true);
      await pressControls(page, 'reflection-mood-4', 'reflection-save-button');
    },
  },
  {
    name: 'toast-audio-failed',
    arrange: async page => {
      await pressControls(page, 'metronome-start-button');
      await emitInterruption(page, 'outputFailure');
    },
  },
  {
    name: 'toast-read-only',
    arrange: page =>
      relaunchWithStore(page, { schemaVersion: String(SCHEMA_VERSION + 1) }),
  },
];

export const sessionScenes: Scene[] = [
  ...summaryScenes,
  ...detailScenes,
  ...reflectionScenes,
  ...toastScenes,
];
