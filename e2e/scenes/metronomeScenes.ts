import type { Page } from '@playwright/test';

import {
  denyNotifications,
  emitInterruption,
  pressControls,
  relaunchWithStore,
  typeNumber,
} from '../previewActions';
import type { Scene } from './Scene';

const START = 'metronome-start-button';
const CLOSE_SHEET = 'sheet-close-button';
const ALL_OPTION_SWITCHES = [
  'metronome-measure-limit-switch',
  'metronome-gap-trainer-switch',
  'metronome-swing-switch',
];

async function playUntilBeats(page: Page, beatCountPattern = /[2-9]/) {
  await pressControls(page, START);
  await page
    .getByTestId('metronome-beats-value')
    .filter({ hasText: beatCountPattern })
    .waitFor();
}

async function selectBeatCount(
  page: Page,
  beatCount: number,
  ...otherTestIds: string[]
) {
  await pressControls(
    page,
    'metronome-beats-button',
    `metronome-beat-count-${beatCount}`,
    ...otherTestIds,
    CLOSE_SHEET,
  );
}

/** Pressing a control outside the viewport scrolls the screen. */
async function scrollToTop(page: Page) {
  await page
    .getByTestId('metronome-mode-regular')
    .evaluate(element => element.scrollIntoView({ block: 'end' }));
}

const MODE_NAMES = {
  regular: 'regular',
  practiceRamp: 'practice-ramp',
  countdownRamp: 'countdown-ramp',
  poly: 'poly',
  loopFermata: 'loop',
};

const modeScenes = Object.entries(MODE_NAMES).flatMap(
  ([mode, name]): Scene[] => [
    {
      name: `metronome-${name}-idle`,
      isMain: true,
      arrange: page => pressControls(page, `metronome-mode-${mode}`),
    },
    {
      name: `metronome-${name}-playing`,
      arrange: async page => {
        await pressControls(page, `metronome-mode-${mode}`);
        await playUntilBeats(page);
      },
    },
  ],
);

const rampScenes: Scene[] = [
  {
    name: 'metronome-practice-ramp-invalid',
    arrange: async page => {
      await pressControls(page, 'metronome-mode-practiceRamp');
      await typeNumber(page, 'metronome-ramp-end-input', '90');
    },
  },
  {
    name: 'metronome-countdown-ramp-invalid',
    arrange: async page => {
      await pressControls(page, 'metronome-mode-countdownRamp');
      await typeNumber(page, 'metronome-ramp-start-input', '80');
    },
  },
  {
    name: 'metronome-ramp-held',
    arrange: page =>
      pressControls(
        page,
        'metronome-mode-practiceRamp',
        START,
        'metronome-hold-button',
      ),
  },
  {
    name: 'metronome-ramp-continue',
    arrange: async page => {
      await pressControls(page, 'metronome-mode-practiceRamp');
      await typeNumber(page, 'metronome-ramp-measures-input', '1');
      await playUntilBeats(page, /[5-9]|\d\d/);
      await pressControls(page, 'metronome-stop-button');
    },
  },
];

const beatScenes: Scene[] = [
  { name: 'metronome-1-beat', arrange: page => selectBeatCount(page, 1) },
  {
    name: 'metronome-7-beats',
    arrange: async page => {
      await selectBeatCount(page, 7, 'metronome-grouping-2-2-3');
      await pressControls(page, 'metronome-beat-7-button');
      await typeNumber(page, 'metronome-bpm-input', '173');
      await playUntilBeats(page);
    },
  },
  {
    name: 'metronome-16-beats',
    arrange: async page => {
      await selectBeatCount(page, 16);
      await pressControls(page, 'metronome-beat-12-button');
      await typeNumber(page, 'metronome-bpm-input', '420');
      await scrollToTop(page);
    },
  },
  {
    name: 'metronome-poly-16-against-15',
    arrange: async page => {
      await pressControls(
        page,
        'metronome-mode-poly',
        'metronome-poly-b-mute-button',
      );
      await typeNumber(page, 'metronome-poly-a-input', '16');
      await typeNumber(page, 'metronome-poly-b-input', '15');
      await scrollToTop(page);
    },
  },
];

const sheetScenes: Scene[] = Object.entries({
  'metronome-sheet-beats': ['metronome-beats-button'],
  'metronome-sheet-groupings': [
    'metronome-beats-button',
    'metronome-beat-count-12',
    'metronome-grouping-4-4-4',
  ],
  'metronome-sheet-subdivision': [
    'metronome-subdivision-button',
    'metronome-subdivision-triplet',
  ],
  'metronome-sheet-sound': ['metronome-sound-button'],
  'metronome-sheet-options': ['metronome-options-button'],
  'metronome-sheet-options-active': [
    'metronome-options-button',
    ...ALL_OPTION_SWITCHES,
  ],
}).map(([name, testIds]) => ({
  name,
  arrange: page => pressControls(page, ...testIds),
}));

const stateScenes: Scene[] = [
  {
    name: 'metronome-active-options',
    arrange: async page => {
      await pressControls(
        page,
        'metronome-subdivision-button',
        'metronome-subdivision-sixteenth',
        CLOSE_SHEET,
      );
      await page
        .getByTestId('metronome-subdivision-sheet')
        .waitFor({ state: 'detached' });
      await pressControls(
        page,
        'metronome-options-button',
        ...ALL_OPTION_SWITCHES,
        CLOSE_SHEET,
      );
      await scrollToTop(page);
    },
  },
  {
    name: 'metronome-tapping',
    arrange: page =>
      page
        .getByTestId('metronome-tap-button')
        .click({ clickCount: 3, delay: 200 }),
  },
  {
    name: 'metronome-count-in',
    arrange: async page => {
      await relaunchWithStore(page, {
        settings: JSON.stringify({ countInMeasures: 2 }),
      });
      await typeNumber(page, 'metronome-bpm-input', '40');
      await pressControls(page, START);
    },
  },
  {
    name: 'metronome-fermata',
    arrange: async page => {
      await pressControls(
        page,
        'metronome-mode-loopFermata',
        'metronome-endless-button',
      );
      await typeNumber(page, 'metronome-loop-measures-input', '1');
      await typeNumber(page, 'metronome-fermata-input', '30');
      await scrollToTop(page);
      await pressControls(page, START);
      await page.getByTestId('metronome-countdown').waitFor();
    },
  },
  {
    name: 'metronome-interrupted',
    arrange: async page => {
      await playUntilBeats(page);
      await emitInterruption(page, 'focusLoss');
    },
  },
  {
    name: 'metronome-notification-hint',
    arrange: async page => {
      await denyNotifications(page);
      await pressControls(page, START);
    },
  },
  {
    name: 'metronome-setlist',
    scenario: 'sample',
    arrange: async page => {
      await pressControls(page, 'metronome-presets-button');
      await page
        .getByTestId('presets-sheet')
        .getByText('Warm-up scales')
        .click();
    },
  },
  {
    name: 'metronome-playback-bar',
    arrange: page => pressControls(page, START, 'tab-settings'),
  },
];

export const metronomeScenes: Scene[] = [
  ...modeScenes,
  ...rampScenes,
  ...beatScenes,
  ...sheetScenes,
  ...stateScenes,
];
