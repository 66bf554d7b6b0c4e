import { fireEvent, screen } from '@testing-library/react-native';

import {
  BPM_INPUT,
  isLit,
  listLayerTimesSec,
  pressInSheet,
  START,
  STOP,
} from '@test/metronomeScreens';
import {
  advanceTimers,
  pressControls,
  readStoredSessions,
  renderApp,
  touchDisabledControl,
  typeNumber,
} from '@test/renderApp';

import { METRONOME_MODES } from '@/domain/metronome/metronomeConfig';

const CAPTION = 'metronome-bpm-caption';

it('can start every mode with its default values', async () => {
  await renderApp();
  for (const mode of METRONOME_MODES) {
    await pressControls(`metronome-mode-${mode}`);
    expect(screen.getByTestId(START)).toBeEnabled();
  }
});

it('saves the session and stops when the mode changes', async () => {
  const app = await renderApp();
  await pressControls(START);
  await app.advanceClock(6);
  await pressControls('metronome-mode-poly');
  expect(screen.getByTestId(START)).toBeOnTheScreen();
  expect(readStoredSessions(app)).toMatchObject([
    { mode: 'regular', activeSec: 6 },
  ]);
});

describe('a ramp from 100 to 140 BPM by 5 every 4 measures', () => {
  async function renderRamp() {
    const app = await renderApp();
    await pressControls('metronome-mode-practiceRamp');
    return app;
  }

  /** The second step, at 105 BPM, lasts from 9.6 s to 18.7 s. */
  async function playIntoSecondStep() {
    const app = await renderRamp();
    await pressControls(START);
    await app.advanceClock(10);
    return app;
  }

  it('shows how long it takes before it starts', async () => {
    await renderRamp();
    expect(
      screen.getByTestId('metronome-ramp-duration-value'),
    ).toHaveTextContent('1:06');
  });

  it('names the field to fix on the dial when the start passes the end', async () => {
    await renderRamp();
    typeNumber(BPM_INPUT, '150');
    expect(screen.getByTestId(CAPTION)).toHaveTextContent('Fix end BPM');
  });

  it('commits a typed correction when the disabled Start is touched', async () => {
    await renderRamp();
    typeNumber(BPM_INPUT, '150');
    fireEvent.changeText(screen.getByTestId('metronome-ramp-end-input'), '160');
    touchDisabledControl(START);
    expect(screen.getByTestId(START)).toBeEnabled();
  });

  it('shows the current and the next tempo while it plays', async () => {
    await playIntoSecondStep();
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('105');
    expect(screen.getByTestId(CAPTION)).toHaveTextContent('Next: 110');
  });

  it('disables every tempo control while it plays', async () => {
    await playIntoSecondStep();
    for (const name of [
      'bpm-dial',
      'bpm-increment-button',
      'ramp-start-increment-button',
      'tap-button',
    ])
      expect(screen.getByTestId(`metronome-${name}`)).toBeDisabled();
  });

  it('can be stopped after an edit has made it invalid', async () => {
    const app = await playIntoSecondStep();
    typeNumber('metronome-ramp-end-input', '90');
    await pressControls(STOP);
    expect(app.clickEngine.isRunning).toBe(false);
  });

  it('stays at its tempo after Hold', async () => {
    const app = await playIntoSecondStep();
    await pressControls('metronome-hold-button');
    await app.advanceClock(30);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('105');
    expect(screen.getByRole('switch', { name: 'Hold' })).toBeChecked();
  });

  it('returns to the previous tempo in the measure after Step back', async () => {
    const app = await playIntoSecondStep();
    await pressControls('metronome-step-back-button');
    expect(screen.getByTestId(CAPTION)).toHaveTextContent('Next: 100');
    await app.advanceClock(2);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('100');
  });

  it('continues from the tempo reached after Stop', async () => {
    await playIntoSecondStep();
    await pressControls(STOP);
    expect(screen.getByTestId('metronome-continue-button')).toHaveTextContent(
      'Continue from 105',
    );
    await pressControls('metronome-continue-button');
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('105');
  });
});

describe('Poly Rhythm', () => {
  it('plays layer B with its own sound', async () => {
    const app = await renderApp();
    await pressControls('metronome-mode-poly');
    await pressInSheet('metronome-poly-b-sound-button', 'sound-option-clap');
    await pressControls(START);
    await app.advanceClock(0.1);
    expect(app.clickEngine.playedClicks).toMatchObject([
      { layer: 'a', soundId: 'woodblock' },
      { layer: 'b', soundId: 'clap' },
    ]);
  });

  it('silences only the muted layer', async () => {
    const app = await renderApp();
    await pressControls(
      'metronome-mode-poly',
      'metronome-poly-a-mute-button',
      START,
    );
    await app.advanceClock(2);
    expect(listLayerTimesSec(app, 'a')).toEqual([]);
    expect(listLayerTimesSec(app, 'b')).toEqual([0, 1]);
  });

  it('lights the click that is heard in its own lane', async () => {
    const app = await renderApp();
    await pressControls('metronome-mode-poly', START);
    await advanceTimers(1000);
    await app.advanceClock(0.7);
    await advanceTimers(50);
    expect(['a-1', 'a-2', 'a-3', 'b-1', 'b-2'].filter(isLit)).toEqual(['a-2']);
  });
});

describe('a loop of 2 measures with a 3 s fermata and 3 repeats', () => {
  async function renderLoop() {
    const app = await renderApp();
    await pressControls('metronome-mode-loopFermata');
    typeNumber('metronome-loop-measures-input', '2');
    typeNumber('metronome-fermata-input', '3');
    typeNumber('metronome-loop-repeats-input', '3');
    return app;
  }

  it('counts down the fermata', async () => {
    const app = await renderLoop();
    await pressControls(START);
    await app.advanceClock(5.5);
    expect(screen.getByTestId('metronome-countdown')).toHaveTextContent(
      /^Fermata/,
    );
    expect(screen.getByTestId('metronome-countdown-value')).toHaveTextContent(
      '2',
    );
  });

  it('shows which repeat is playing', async () => {
    const app = await renderLoop();
    await pressControls(START);
    await app.advanceClock(8);
    expect(screen.getByTestId(CAPTION)).toHaveTextContent('Repeat 2 of 3');
  });

  it('ends by itself after the last repeat', async () => {
    const app = await renderLoop();
    await pressControls(START);
    await app.advanceClock(20);
    expect(screen.getByTestId(START)).toBeOnTheScreen();
    expect(readStoredSessions(app)).toMatchObject([
      { activeSec: 18, beats: 24 },
    ]);
  });

  it('plays past the repeat count when it is endless', async () => {
    const app = await renderLoop();
    await pressControls('metronome-endless-button', START);
    await app.advanceClock(22);
    expect(screen.getByTestId(CAPTION)).toHaveTextContent('Repeat 4');
  });

  it('returns to its repeat count when Endless is switched off', async () => {
    await renderLoop();
    await pressControls('metronome-endless-button', 'metronome-endless-button');
    expect(
      screen.getByTestId('metronome-loop-repeats-input'),
    ).toHaveDisplayValue('3');
  });
});
