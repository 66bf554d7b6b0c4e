import { fireEvent, screen } from '@testing-library/react-native';
import { buildDailySessions } from '@test/buildSession';
import { InMemoryStorage } from '@test/InMemoryStorage';
import { pressControls, renderApp, type RenderedApp } from '@test/renderApp';

const sessions = buildDailySessions('2027-01-01', 12);

async function renderSettings(storedSessions = sessions) {
  const app = await renderApp({
    storage: new InMemoryStorage({ sessions: JSON.stringify(storedSessions) }),
  });
  await pressControls('tab-settings');
  return app;
}

const countSessions = (app: RenderedApp) =>
  app.application.history.getStore().getState().sessions.length;

async function exportText(app: RenderedApp) {
  await pressControls('settings-export-button');
  return app.fileTransfer.cachedFiles[0]!.text;
}

async function pickFile(app: RenderedApp, text: string, sizeBytes?: number) {
  app.fileTransfer.setPickedText(text, sizeBytes);
  await pressControls('settings-import-button');
}

async function deleteAllData(typedText = 'DELETE') {
  await pressControls('settings-delete-button');
  fireEvent.changeText(screen.getByTestId('settings-delete-input'), typedText);
  await pressControls('dialog-confirm-button');
}

describe('export', () => {
  it('shows an error when the file cannot be written', async () => {
    const app = await renderSettings();
    app.fileTransfer.shareJsonFile = () =>
      Promise.reject(new Error('Injected failure'));

    await pressControls('settings-export-button');

    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('restores the sessions after Delete all data', async () => {
    const app = await renderSettings();
    const text = await exportText(app);
    await deleteAllData();

    await pickFile(app, text);
    await pressControls('dialog-confirm-button');

    expect(countSessions(app)).toBe(12);
  });

  it('shows what it will add before it changes anything', async () => {
    const app = await renderSettings();
    const text = await exportText(app);
    await deleteAllData();

    await pickFile(app, text);

    expect(screen.getByText('12')).toBeOnTheScreen();
    expect(countSessions(app)).toBe(0);
  });

  it('says when the file has nothing new', async () => {
    const app = await renderSettings();

    await pickFile(app, await exportText(app));

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  });

  it('reports the number of invalid records', async () => {
    const app = await renderSettings();
    const text = await exportText(app);

    await pickFile(
      app,
      text.replace('"sessions":[', '"sessions":[{"id":1},null,'),
    );

    expect(
      screen.getByText(/^2 entries in the file are damaged/),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      '{"app":"Corrente","schemaVersion":1,"sess',
      undefined,
      /incomplete or damaged/,
    ],
    ['{"workouts":[]}', undefined, /isn’t a Corrente export/],
    ['{"app":"Corrente","schemaVersion":2}', undefined, /newer version/],
    ['{}', 200_000_001, /larger than 200 MB/],
  ])('refuses %s with its cause', async (text, sizeBytes, expectedMessage) => {
    const app = await renderSettings();

    await pickFile(app, text, sizeBytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows an error and keeps the dialog when a write fails', async () => {
    const app = await renderSettings();
    const text = await exportText(app);
    await deleteAllData();
    await pickFile(app, text);
    app.storage.shouldFailWrite = () => true;

    await pressControls('dialog-confirm-button');

    expect(screen.getByTestId(/^toast-write/)).toBeOnTheScreen();
    expect(screen.getByText('Import this file?')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it.each([
    ['', 12],
    ['DELET', 12],
    ['DELETE', 0],
    ['delete ', 0],
  ])(
    'with the confirmation %j leaves %d sessions',
    async (typedText, expectedCount) => {
      const app = await renderSettings();

      await deleteAllData(typedText);

      expect(countSessions(app)).toBe(expectedCount);
    },
  );

  it('leaves nothing when it is used during a 20 s session', async () => {
    const app = await renderSettings();
    await pressControls(
      'tab-metronome',
      'metronome-start-button',
      'tab-settings',
    );
    await app.advanceClock(20);

    await deleteAllData();
    await app.advanceClock(10);

    expect(app.storage.getAllKeys()).toEqual([]);
  });

  it('shows an error when a write fails', async () => {
    const app = await renderSettings();
    app.storage.shouldFailWrite = () => true;

    await deleteAllData();

    expect(screen.getByTestId(/^toast-write/)).toBeOnTheScreen();
  });
});
