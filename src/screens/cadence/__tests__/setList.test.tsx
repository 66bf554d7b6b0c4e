import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { renderCadence } from '@test/cadenceScreens';
import { buildCustomPlan, TWO_SET_PLAN } from '@test/playbackFixtures';
import { expectTexts, pressButton, pressControls } from '@test/renderApp';

const listShownSpms = () =>
  screen
    .getAllByLabelText(/^Set \d+ SPM$/)
    .map(input => Number(input.props.value));

afterEach(() => jest.restoreAllMocks());

it('adds a copy of the last set, including a number that is still being typed', async () => {
  await renderCadence(TWO_SET_PLAN);

  fireEvent.changeText(screen.getByLabelText('Set 2 SPM'), '180');
  await pressButton('Add set');

  expect(listShownSpms()).toEqual([160, 180, 180]);
});

it('deletes a set', async () => {
  await renderCadence(TWO_SET_PLAN);

  await pressButton('Delete set 1');

  expect(listShownSpms()).toEqual([175]);
});

it('shows the empty state and disables Start without sets', async () => {
  await renderCadence(buildCustomPlan([{ spm: 160, durationSec: 30 }]));

  await pressButton('Delete set 1');

  expect(screen.getByText('No sets yet')).toBeOnTheScreen();
  expect(screen.getByTestId('cadence-start-button')).toBeDisabled();
});

it('replaces "Add set" with the limit at 50 sets', async () => {
  await renderCadence(
    buildCustomPlan(
      Array.from({ length: 49 }, () => ({ spm: 161, durationSec: 30 })),
    ),
  );

  await pressButton('Add set');

  expectTexts({
    'cadence-steps-value': '4,025',
    'cadence-set-limit-hint': 'A plan holds at most 50 sets.',
  });
  expect(screen.queryByTestId('cadence-add-set-button')).toBeNull();
});

it('plays the order that a screen reader action has set', async () => {
  await renderCadence(TWO_SET_PLAN);

  fireEvent(screen.getByTestId('cadence-set-2-handle'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressControls('cadence-start-button');

  expectTexts({ 'run-spm-value': '175' });
});

it('offers no move past either end of the list', async () => {
  await renderCadence(TWO_SET_PLAN);

  expect(
    screen
      .getAllByLabelText(/^Reorder set/)
      .map(handle => handle.props.accessibilityActions as unknown),
  ).toEqual([
    [{ name: 'moveDown', label: 'Move down' }],
    [{ name: 'moveUp', label: 'Move up' }],
  ]);
});

it('scrolls to the focused set when the keyboard shrinks the list', async () => {
  const scrollToIndex = jest
    .spyOn(FlatList.prototype, 'scrollToIndex')
    .mockImplementation();
  await renderCadence(TWO_SET_PLAN);

  fireEvent(screen.getByLabelText('Set 2 duration'), 'focus');
  fireEvent(screen.getByTestId('cadence-set-list'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } },
  });

  expect(scrollToIndex).toHaveBeenCalledWith({ index: 1, viewPosition: 0.5 });
});
