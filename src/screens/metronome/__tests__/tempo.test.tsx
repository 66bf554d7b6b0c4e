import { fireEvent, screen } from '@testing-library/react-native';

import {
  BPM_INPUT,
  listLayerTimesSec,
  START,
  touchTapButton,
} from '@test/metronomeScreens';
import {
  advanceTimers,
  pressControls,
  renderApp,
  typeNumber,
} from '@test/renderApp';

const TAP = 'metronome-tap-button';

describe('a typed tempo', () => {
  it.each([
    ['120.6', '121'],
    ['90,6', '91'],
  ])('of %s is rounded to %s', async (text, expectedBpm) => {
    await renderApp();
    typeNumber(BPM_INPUT, text);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue(expectedBpm);
  });

  it.each(['', 'abc'])('of "%s" is ignored', async text => {
    await renderApp();
    typeNumber(BPM_INPUT, '91');
    typeNumber(BPM_INPUT, text);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('91');
  });

  it('is clamped on blur and not per keystroke', async () => {
    await renderApp();
    fireEvent.changeText(screen.getByTestId(BPM_INPUT), '1');
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('1');
    fireEvent(screen.getByTestId(BPM_INPUT), 'blur');
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('40');
  });

  it('is committed by Start', async () => {
    const app = await renderApp();
    fireEvent.changeText(screen.getByTestId(BPM_INPUT), '60');
    await pressControls(START);
    await app.advanceClock(3);
    expect(listLayerTimesSec(app)).toEqual([0, 1, 2]);
  });

  it('applies from the next beat while playing', async () => {
    const app = await renderApp();
    typeNumber(BPM_INPUT, '60');
    await pressControls(START);
    await app.advanceClock(1.3);
    typeNumber(BPM_INPUT, '120');
    await app.advanceClock(2);
    expect(listLayerTimesSec(app)).toEqual([0, 1, 2, 2.5, 3]);
  });
});

describe('the dial', () => {
  it('shows the marking of its tempo', async () => {
    await renderApp();
    await pressControls('metronome-bpm-decrement-button');
    expect(screen.getByTestId('metronome-bpm-caption')).toHaveTextContent(
      'Moderato',
    );
  });

  it('sets the start BPM in a ramp mode', async () => {
    await renderApp();
    await pressControls(
      'metronome-mode-practiceRamp',
      'metronome-bpm-increment-button',
    );
    expect(screen.getByTestId('metronome-ramp-start-input')).toHaveDisplayValue(
      '101',
    );
  });
});

describe('Tap Tempo', () => {
  it('measures between press-ins, however long each press lasts', async () => {
    const app = await renderApp();
    fireEvent(screen.getByTestId(TAP), 'pressIn');
    app.clock.advanceMs(400);
    fireEvent.press(screen.getByTestId(TAP));
    app.clock.advanceMs(600);
    touchTapButton();
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('60');
  });

  it("counts a screen reader's activations, which have no press-in", async () => {
    const app = await renderApp();
    await pressControls(TAP);
    app.clock.advanceMs(750);
    await pressControls(TAP);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('80');
  });

  it('sets the start BPM in a ramp mode', async () => {
    const app = await renderApp();
    await pressControls('metronome-mode-practiceRamp', TAP);
    app.clock.advanceMs(750);
    await pressControls(TAP);
    expect(screen.getByTestId('metronome-ramp-start-input')).toHaveDisplayValue(
      '80',
    );
  });

  it('hides the tap count 2 s after the last tap', async () => {
    await renderApp();
    touchTapButton();
    await advanceTimers(1999);
    expect(screen.getByTestId('metronome-tap-count-value')).toHaveTextContent(
      '1',
    );
    await advanceTimers(1);
    expect(screen.queryByTestId('metronome-tap-count-value')).toBeNull();
  });

  it('keeps the taps in the settings', async () => {
    const app = await renderApp();
    touchTapButton();
    app.clock.advanceMs(500);
    touchTapButton();
    expect(app.application.settings.store.getState().lastTapTimes).toEqual([
      0, 500,
    ]);
  });
});
