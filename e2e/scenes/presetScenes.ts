import { pressControls } from '../previewActions';
import type { Scene } from './Scene';

export const presetScenes: Scene[] = [
  {
    name: 'presets-empty',
    arrange: page => pressControls(page, 'metronome-presets-button'),
  },
  {
    name: 'presets-list',
    scenario: 'sample',
    arrange: page => pressControls(page, 'metronome-presets-button'),
  },
  {
    name: 'presets-actions',
    scenario: 'sample',
    arrange: async page => {
      await pressControls(page, 'metronome-presets-button');
      await page.getByTestId('presets-actions-button').first().click();
    },
  },
  {
    name: 'presets-name-error',
    arrange: page =>
      pressControls(
        page,
        'metronome-presets-button',
        'presets-save-button',
        'dialog-confirm-button',
      ),
  },
];
