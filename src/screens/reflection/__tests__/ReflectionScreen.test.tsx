import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Reflection } from '@/domain/history/reflection';
import { buildReflection, buildSession } from '@test/buildSession';
import {
  openFirstSession,
  readHistory,
  relaunchApp,
  renderSessionDetail,
  typeNote,
} from '@test/historyScreens';
import { pressBackButton } from '@test/pressBackButton';
import { pressControls, pressTwiceBeforeRender } from '@test/renderApp';

const session = buildSession();

async function renderReflection(reflections: Reflection[] = []) {
  const app = await renderSessionDetail(session, { reflections });
  await pressControls('detail-reflection-button');
  return app;
}

async function typeTag(text: string) {
  await pressControls('reflection-add-tag-button');
  fireEvent.changeText(screen.getByTestId('reflection-tag-input'), text);
}

const getNoteInput = () => screen.getByTestId('reflection-note-input');

test('Save without a mood shows an inline error and stores nothing', async () => {
  const app = await renderReflection();
  typeNote('Steady');

  await pressControls('reflection-save-button');

  expect(screen.getByText('Choose how it felt.')).toBeOnTheScreen();
  expect(readHistory(app).reflections).toEqual([]);
});

test('a double tap on Save closes only the form', async () => {
  await renderReflection();
  await pressControls('reflection-mood-4');

  await pressTwiceBeforeRender('reflection-save-button');

  expect(screen.getByTestId('detail-screen')).toBeOnTheScreen();
});

test('a note of emoji that fills the field survives a restart', async () => {
  const note = '🎻'.repeat(1000);
  const app = await renderReflection();
  typeNote(note);
  expect(screen.getByTestId('reflection-note-counter')).toHaveTextContent(
    '2,000 / 2,000',
  );
  await pressControls('reflection-mood-5', 'reflection-save-button');

  await relaunchApp(app);
  await openFirstSession();

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('a pasted note that is too long is kept whole, and refused with the excess', async () => {
  const note = 'a'.repeat(2012);
  await renderReflection();

  typeNote(note);
  await pressControls('reflection-mood-3', 'reflection-save-button');

  expect(getNoteInput()).toHaveDisplayValue(note);
  expect(
    screen.getByText('Your note is 12 characters too long.'),
  ).toBeOnTheScreen();
});

test('a tag that is typed but not confirmed is saved with the chosen ones', async () => {
  const app = await renderReflection();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Focused' }));
  await typeTag(' Left hand ');

  await pressControls('reflection-mood-4', 'reflection-save-button');

  expect(readHistory(app).reflections[0]?.tags).toEqual([
    'Focused',
    'Left hand',
  ]);
});

test('a confirmed tag that differs from a suggestion only in case selects that suggestion', async () => {
  await renderReflection();
  await typeTag('tired');

  fireEvent(screen.getByTestId('reflection-tag-input'), 'submitEditing');

  expect(screen.getByRole('checkbox', { name: /tired/i })).toBeChecked();
});

test('an edit starts from the stored reflection and replaces it', async () => {
  const app = await renderReflection([
    buildReflection(session, { tags: ['Bow'] }),
  ]);
  expect(getNoteInput()).toHaveDisplayValue('Steady');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bow', checked: true }));

  await pressControls('reflection-mood-2', 'reflection-save-button');

  expect(readHistory(app).reflections).toMatchObject([
    { mood: 2, note: 'Steady', tags: [] },
  ]);
});

test('a failed save shows an error and keeps the text for another Save', async () => {
  const app = await renderReflection();
  typeNote('Worth keeping');
  app.storage.shouldFailWrite = () => true;
  await pressControls('reflection-mood-4', 'reflection-save-button');
  expect(screen.getByText('Couldn’t save that change')).toBeOnTheScreen();
  app.storage.shouldFailWrite = () => false;

  await pressControls('reflection-save-button');

  expect(screen.getByTestId('detail-reflection-card')).toHaveTextContent(
    /Worth keeping/,
  );
  expect(screen.queryByTestId('toast-write-failed')).not.toBeOnTheScreen();
});

describe('Cancel', () => {
  test('closes an unchanged form without asking', async () => {
    await renderReflection([buildReflection(session)]);

    await pressControls('reflection-cancel-button');

    expect(screen.getByTestId('detail-screen')).toBeOnTheScreen();
  });

  test('keeps the text when the user goes on editing', async () => {
    await renderReflection();
    typeNote('Half a thought');

    await pressControls('reflection-cancel-button', 'dialog-cancel-button');

    expect(getNoteInput()).toHaveDisplayValue('Half a thought');
  });

  test('discards the changes after the confirmation', async () => {
    await renderReflection([buildReflection(session)]);
    typeNote('Half a thought');

    await pressControls('reflection-cancel-button', 'dialog-confirm-button');

    expect(screen.getByTestId('detail-reflection-card')).toHaveTextContent(
      /Steady/,
    );
  });
});

if (Platform.OS === 'android') {
  test('the back button asks before it discards changes', async () => {
    await renderReflection();
    typeNote('Half a thought');

    pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
}
