import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControls,
  renderApp,
  typeNumber,
} from '@test/renderApp';

async function submitName(name: string) {
  fireEvent.changeText(screen.getByTestId('presets-name-input'), name);
  await pressControls('dialog-confirm-button');
}

async function savePreset(name: string) {
  await pressControls('presets-save-button');
  await submitName(name);
}

async function renderSheet(...presetNames: string[]) {
  const app = await renderApp();
  await pressControls('metronome-presets-button');
  for (const name of presetNames) await savePreset(name);
  const getPresets = () =>
    app.application.metronomeConfigs.store.getState().presets;
  return {
    ...app,
    getPresets,
    getPresetNames: () => getPresets().map(({ name }) => name),
  };
}

test('the sheet has an empty state', async () => {
  await renderSheet();

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});

test('a saved preset is listed after a restart', async () => {
  const { storage } = await renderSheet('  Etude  ');
  screen.unmount();

  await renderApp({ storage: storage.clone() });
  await pressControls('metronome-presets-button');

  expect(screen.getByRole('button', { name: /^Etude, 120/ })).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('the name %j gets an inline error', async (name, expectedError) => {
  await renderSheet(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  const { storage } = await renderSheet();
  storage.shouldFailWrite = () => true;

  await savePreset('Etude');

  expect(screen.getByTestId('presets-name-input')).toHaveDisplayValue('Etude');
});

test('loading a preset restores its tempo', async () => {
  await renderSheet('Etude');
  await pressControls('sheet-close-button');
  typeNumber('metronome-bpm-input', '90');

  await pressControls('metronome-presets-button');
  await pressButton(/^Etude, 120/);

  expect(screen.getByTestId('metronome-bpm-input')).toHaveDisplayValue('120');
});

test("loading a preset during playback saves the session under the playing preset's name and stops", async () => {
  const app = await renderSheet('Scales', 'Etude');
  await pressControls('sheet-close-button', 'metronome-start-button');
  await app.advanceClock(6);

  await pressControls('metronome-presets-button');
  await pressButton(/^Scales, 120/);

  const { sessions } = app.application.history.getStore().getState();
  expect(sessions).toMatchObject([
    { activeSec: 6, configSnapshot: expect.stringContaining('"name":"Etude"') },
  ]);
  expect(app.clickEngine.isRunning).toBe(false);
});

test('a preset can be renamed', async () => {
  const { getPresetNames } = await renderSheet('Etude');

  await pressButton('Actions for Etude');
  await pressButton('Rename');
  await submitName('Cadenza');

  expect(getPresetNames()).toEqual(['Cadenza']);
});

test('a preset can be overwritten with the current values', async () => {
  const { getPresets } = await renderSheet('Etude');
  await pressControls('sheet-close-button');
  typeNumber('metronome-bpm-input', '90');

  await pressControls('metronome-presets-button');
  await pressButton('Actions for Etude');
  await pressButton('Overwrite');
  await pressControls('dialog-confirm-button');

  expect(getPresets()).toMatchObject([{ name: 'Etude', bpm: 90 }]);
});

test('a preset can be moved up the setlist', async () => {
  const { getPresetNames } = await renderSheet('Scales', 'Etude');

  await pressButton('Actions for Etude');
  await pressButton('Move up');

  expect(getPresetNames()).toEqual(['Etude', 'Scales']);
});

test.each([
  ['dialog-confirm-button', []],
  ['dialog-cancel-button', ['Etude']],
])('Delete, then %s leaves %j', async (buttonId, expectedNames) => {
  const { getPresetNames } = await renderSheet('Etude');

  await pressButton('Actions for Etude');
  await pressButton('Delete');
  await pressControls(buttonId);

  expect(getPresetNames()).toEqual(expectedNames);
});
