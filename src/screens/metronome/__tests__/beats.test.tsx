import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  isLit,
  listLayerTimesSec,
  pressInSheet,
  START,
} from '@test/metronomeScreens';
import { advanceTimers, pressControls, renderApp } from '@test/renderApp';

/** The beat row as screen readers read it, with each level's initial: "anmn". */
function readBeatLevels() {
  return within(screen.getByTestId('metronome-beat-row'))
    .getAllByRole('button')
    .map(beat => /, (\w)/.exec(String(beat.props.accessibilityLabel))?.[1])
    .join('');
}

it('cycles a pressed beat through accented, normal and muted', async () => {
  await renderApp();
  for (const expectedLevels of ['nnnn', 'mnnn', 'annn']) {
    await pressControls('metronome-beat-1-button');
    expect(readBeatLevels()).toBe(expectedLevels);
  }
});

it('silences a muted beat and its subdivision, and still counts it', async () => {
  const app = await renderApp();
  await pressInSheet(
    'metronome-subdivision-button',
    'metronome-subdivision-eighth',
  );
  await pressControls('metronome-beat-2-button', START);
  await app.advanceClock(2);
  expect(listLayerTimesSec(app)).toEqual([0, 0.25, 1, 1.25, 1.5, 1.75]);
  expect(screen.getByTestId('metronome-beats-value')).toHaveTextContent('4');
});

it('keeps the accents and pads with normal when the beat count grows', async () => {
  await renderApp();
  await pressControls('metronome-beat-3-button');
  await pressInSheet('metronome-beats-button', 'metronome-beat-count-6');
  expect(readBeatLevels()).toBe('anmnnn');
});

it('accents beats 1, 3 and 5 for the grouping 2+2+3', async () => {
  await renderApp();
  await pressInSheet(
    'metronome-beats-button',
    'metronome-beat-count-7',
    'metronome-grouping-2-2-3',
  );
  expect(readBeatLevels()).toBe('ananann');
});

it('spreads the beats evenly over more rows when they would be under 36 pt wide', async () => {
  await renderApp();
  await pressInSheet('metronome-beats-button', 'metronome-beat-count-10');
  const row = screen.getByTestId('metronome-beat-row');
  const getCellWidth = () =>
    (row.children[0] as typeof row).props.style.width as string;

  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 400 } } });
  expect(getCellWidth()).toBe('10%');
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 399 } } });
  expect(getCellWidth()).toBe('20%');
});

it('lights only the current beat', async () => {
  const app = await renderApp();
  await pressControls(START);
  await advanceTimers(500);
  await app.advanceClock(0.5);
  await advanceTimers(50);
  expect(['beat-1', 'beat-2', 'beat-3', 'beat-4'].filter(isLit)).toEqual([
    'beat-2',
  ]);
});

it('re-renders only the counters on a beat', async () => {
  const app = await renderApp();
  await pressControls(START);
  await app.advanceClock(0.25);
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  // A component that renders gives each of its children a new props object.
  const propsBefore = new Set(listNodes().map(node => node.props));

  await app.advanceClock(2);

  const renderedNodes = listNodes().filter(
    node => !propsBefore.has(node.props),
  );
  const counterNodes = screen
    .UNSAFE_getByProps({ testID: 'metronome-counters' })
    .findAll(() => true);
  expect(screen.getByTestId('metronome-beats-value')).toHaveTextContent('5');
  expect(renderedNodes.length).toBeGreaterThan(0);
  expect(
    renderedNodes.filter(node => !counterNodes.includes(node)).length,
  ).toBe(0);
});
