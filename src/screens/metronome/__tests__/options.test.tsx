import { screen } from '@testing-library/react-native';

import {
  isLit,
  listLayerTimesSec,
  pressInSheet,
  START,
} from '@test/metronomeScreens';
import {
  advanceTimers,
  pressControls,
  readStoredSessions,
  renderApp,
  typeNumber,
} from '@test/renderApp';

const OPTIONS = 'metronome-options-button';

it('ends at 16 s with 32 beats when set to stop after 8 measures', async () => {
  const app = await renderApp();
  await pressControls(OPTIONS, 'metronome-measure-limit-switch');
  typeNumber('metronome-measure-limit-input', '8');
  await pressInSheet();
  await pressControls(START);
  await app.advanceClock(20);
  expect(readStoredSessions(app)).toMatchObject([{ activeSec: 16, beats: 32 }]);
});

describe('the gap trainer with 2 measures on and 1 off', () => {
  async function startGapTrainer() {
    const app = await renderApp();
    await pressInSheet(OPTIONS, 'metronome-gap-trainer-switch');
    await pressControls(START);
    return app;
  }

  it('is silent from 4 s to 6 s and keeps counting', async () => {
    const app = await startGapTrainer();
    await app.advanceClock(6);
    expect(listLayerTimesSec(app).at(-1)).toBe(3.5);
    expect(screen.getByTestId('metronome-beats-value')).toHaveTextContent('12');
  });

  it('leaves the beat row dark in the gap', async () => {
    const app = await startGapTrainer();
    await advanceTimers(500);
    await app.advanceClock(4.5);
    await advanceTimers(50);
    expect(['beat-1', 'beat-2', 'beat-3', 'beat-4'].filter(isLit)).toEqual([]);
  });
});

it('puts the offbeat at 0.335 s with 67% swing in eighths', async () => {
  const app = await renderApp();
  await pressInSheet(
    'metronome-subdivision-button',
    'metronome-subdivision-eighth',
  );
  await pressInSheet(OPTIONS, 'metronome-swing-switch');
  await pressControls(START);
  await app.advanceClock(0.6);
  expect(listLayerTimesSec(app)).toEqual([0, 0.335, 0.5]);
});

it('shows a chip for each option that has an effect', async () => {
  await renderApp();
  await pressInSheet(
    OPTIONS,
    'metronome-measure-limit-switch',
    'metronome-gap-trainer-switch',
    'metronome-swing-switch',
  );
  expect(screen.getByText('Stop after 16')).toBeOnTheScreen();
  expect(screen.getByText('2 on, 1 off')).toBeOnTheScreen();
  expect(screen.queryByTestId('metronome-swing-chip')).toBeNull();
});

it('opens the options from a chip', async () => {
  await renderApp();
  await pressInSheet(OPTIONS, 'metronome-gap-trainer-switch');
  await pressControls('metronome-gapTrainer-chip');
  expect(screen.getByTestId('metronome-gap-trainer-switch')).toBeChecked();
});
