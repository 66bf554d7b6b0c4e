import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControls,
  renderApp,
  typeNumber,
} from '@test/renderApp';

async function renderSettings() {
  const app = await renderApp();
  await pressControls('tab-settings');
  return app;
}

const startMetronome = () =>
  pressControls('tab-metronome', 'metronome-start-button');

test('the default sound becomes the sound that the metronome plays', async () => {
  const app = await renderSettings();

  await pressControls(
    'settings-sound-button',
    'sound-option-cowbell',
    'sheet-close-button',
  );
  await startMetronome();
  await app.advanceClock(0.4);

  expect(app.clickEngine.playedClicks).toMatchObject([{ soundId: 'cowbell' }]);
});

test('selecting a sound plays its preview', async () => {
  const app = await renderSettings();

  await pressControls('settings-sound-button', 'sound-option-cowbell');

  expect(app.clickEngine.previewedSoundIds).toEqual(['cowbell']);
});

test('a count-in of 2 measures precedes the first beat', async () => {
  const app = await renderSettings();

  await pressControls('settings-count-in-2');
  await startMetronome();
  await app.advanceClock(4.1);

  expect(app.clickEngine.playedClicks.map(({ soundId }) => soundId)).toEqual([
    ...Array<string>(8).fill('countIn'),
    'woodblock',
  ]);
});

test.each([
  [[], false],
  [['settings-flash-switch'], true],
])(
  'after pressing %j, a beat flashes the screen: %s',
  async (controlIds, expectedIsLit) => {
    const app = await renderSettings();

    await pressControls(...controlIds);
    await startMetronome();
    await app.advanceClock(0.5);
    await advanceTimers(34);

    const { opacity } =
      screen.getByTestId('beat-flash').props.jestAnimatedStyle.value;
    expect(opacity > 0).toBe(expectedIsLit);
  },
);

test('a beat vibrates when vibration is on', async () => {
  const app = await renderSettings();

  await pressControls('settings-vibrate-switch');
  await startMetronome();
  await app.advanceClock(0.01);

  expect(app.haptics.beats).toEqual([{ isAccented: true }]);
});

test('turning keep-awake off releases the screen during a session', async () => {
  const app = await renderSettings();
  await startMetronome();
  expect(app.keepAwake.isEnabled).toBe(true);

  await pressControls('tab-settings', 'settings-keep-awake-switch');

  expect(app.keepAwake.isEnabled).toBe(false);
});

test('"Play over other audio" reaches the audio output', async () => {
  const app = await renderSettings();

  await pressControls('settings-mix-audio-switch');
  await startMetronome();

  expect(app.clickEngine.lastStartOptions?.mixWithOtherAudio).toBe(true);
});

test('a switch stays off when its write fails', async () => {
  const app = await renderSettings();
  app.storage.shouldFailWrite = () => true;

  await pressControls('settings-flash-switch');

  expect(screen.getByTestId('settings-flash-switch')).not.toBeChecked();
});

test('a typed audio delay is clamped to 400 ms', async () => {
  await renderSettings();

  await pressControls('settings-audio-delay-button');
  typeNumber('settings-audio-delay-input', '900');
  await pressControls('sheet-close-button');

  expect(screen.getByTestId('settings-audio-delay-button')).toHaveTextContent(
    /400 ms/,
  );
});

test('closing the audio delay sheet stops the test beat', async () => {
  const app = await renderSettings();
  await pressControls(
    'settings-audio-delay-button',
    'settings-test-beat-button',
  );
  expect(app.clickEngine.isRunning).toBe(true);

  await pressControls('sheet-close-button');

  expect(app.clickEngine.isRunning).toBe(false);
});
