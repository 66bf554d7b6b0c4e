import { screen } from '@testing-library/react-native';

import {
  openFirstSession,
  playMetronome,
  querySessionRows,
  typeNote,
} from '@test/historyScreens';
import { pressButton, pressControls, renderApp } from '@test/renderApp';

test('check 9: a metronome session of 3 s does not appear in History', async () => {
  const app = await renderApp();

  await playMetronome(app, 3);
  await pressControls('tab-history');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.queryByText('Session saved')).not.toBeOnTheScreen();
});

test('check 10: a minute on three consecutive days is a streak of 3, without Month Streak', async () => {
  const app = await renderApp();

  for (const day of [13, 14, 15]) {
    app.clock.setDate(new Date(2027, 0, day, 9, 0));
    // A Start in the same instant as the previous Stop would be a double tap.
    await app.advanceClock(1);
    await playMetronome(app, 60);
  }
  await pressControls('tab-history');

  expect(screen.getByTestId('history-current-streak-value')).toHaveTextContent(
    '3',
  );
  await pressControls('history-view-badges');
  expect(
    screen.getByLabelText(/^Month Streak, locked: 3 of 30 days/),
  ).toBeOnTheScreen();
});

test('check 11: Session Detail shows a reflection, which is deleted with its session', async () => {
  const app = await renderApp();
  await playMetronome(app, 10);

  await pressButton('Add reflection');
  await pressControls('reflection-mood-4');
  typeNote('Steady at last');
  await pressControls('reflection-save-button');
  await openFirstSession();

  expect(screen.getByText('Mood 4 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Steady at last')).toBeOnTheScreen();

  await pressControls('detail-delete-button', 'dialog-confirm-button');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(querySessionRows()).toHaveLength(0);
  expect(app.storage.getString('reflections')).toBe('[]');
});
