import { screen } from '@testing-library/react-native';

import {
  BPM_INPUT,
  listLayerTimesSec,
  pressInSheet,
  START,
  touchTapButton,
} from '@test/metronomeScreens';
import {
  advanceTimers,
  pressControls,
  renderApp,
  typeNumber,
} from '@test/renderApp';

it('check 1: clamps a typed 500 to 420 BPM and a typed 20 to 40 BPM', async () => {
  await renderApp();

  typeNumber(BPM_INPUT, '500');
  expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('420');

  typeNumber(BPM_INPUT, '20');
  expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('40');
});

it('check 2: sets 120 BPM from 8 taps 0.5 s apart, and counts from 1 again after 3 s', async () => {
  const app = await renderApp();
  typeNumber(BPM_INPUT, '90');

  touchTapButton();
  for (let tapCount = 1; tapCount < 8; tapCount++) {
    await app.advanceClock(0.5);
    touchTapButton();
  }
  expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('120');
  expect(screen.getByTestId('metronome-tap-count-value')).toHaveTextContent(
    '8',
  );

  await app.advanceClock(3);
  await advanceTimers(3000);
  touchTapButton();
  expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('120');
  expect(screen.getByTestId('metronome-tap-count-value')).toHaveTextContent(
    '1',
  );
});

it('check 3: plays 30 clicks and counts 10 beats in 10 s of triplets at 60 BPM', async () => {
  const app = await renderApp();
  typeNumber(BPM_INPUT, '60');
  await pressInSheet(
    'metronome-subdivision-button',
    'metronome-subdivision-triplet',
  );

  await pressControls(START);
  await app.advanceClock(10);

  expect(app.clickEngine.playedClicks).toHaveLength(30);
  expect(screen.getByTestId('metronome-beats-value')).toHaveTextContent('10');
});

it('check 4: reads 100, 105 and 110 BPM in a practice ramp, and then holds', async () => {
  const app = await renderApp();
  await pressControls('metronome-mode-practiceRamp');
  typeNumber('metronome-ramp-start-input', '100');
  typeNumber('metronome-ramp-end-input', '110');
  typeNumber('metronome-ramp-step-input', '5');
  typeNumber('metronome-ramp-measures-input', '2');
  await pressControls(START);

  // The tempo changes at 4.8 s and 9.371 s.
  for (const [timeSec, expectedBpm] of [
    [4.79, '100'],
    [4.81, '105'],
    [9.36, '105'],
    [9.38, '110'],
    [30, '110'],
  ] as const) {
    await app.advanceClock(timeSec - app.clickEngine.now());
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue(expectedBpm);
  }
});

it('check 5: disables Start and shows an error for a countdown ramp from 80 to 100', async () => {
  await renderApp();
  await pressControls('metronome-mode-countdownRamp');

  typeNumber('metronome-ramp-start-input', '80');
  typeNumber('metronome-ramp-end-input', '100');

  expect(screen.getByTestId(START)).toBeDisabled();
  expect(screen.getByText('End BPM must be lower than 80.')).toBeOnTheScreen();
  expect(screen.getByTestId('metronome-ramp-start-input')).toHaveDisplayValue(
    '80',
  );
  expect(screen.getByTestId('metronome-ramp-end-input')).toHaveDisplayValue(
    '100',
  );
});

it('check 6: plays 3 against 2 in each 2 s cycle, with both layers at its start', async () => {
  const app = await renderApp();
  await pressControls('metronome-mode-poly');
  typeNumber(BPM_INPUT, '60');
  typeNumber('metronome-poly-a-input', '3');
  typeNumber('metronome-poly-b-input', '2');
  await pressInSheet('metronome-beats-button', 'metronome-beat-count-2');

  await pressControls(START);
  await app.advanceClock(4);

  expect(listLayerTimesSec(app, 'a')).toEqual([
    0, 0.667, 1.333, 2, 2.667, 3.333,
  ]);
  expect(listLayerTimesSec(app, 'b')).toEqual([0, 1, 2, 3]);
});
