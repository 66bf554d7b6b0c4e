import { screen } from '@testing-library/react-native';
import { InMemoryStorage } from '@test/InMemoryStorage';
import { pressButton, pressControls, renderApp } from '@test/renderApp';

async function renderPlayingApp() {
  const app = await renderApp();
  await pressControls('metronome-start-button');
  await app.advanceClock(6);
  return app;
}

describe('the playback bar', () => {
  it('shows the tempo on another tab, where the metronome keeps playing', async () => {
    const app = await renderPlayingApp();

    await pressControls('tab-settings');

    expect(screen.getByTestId('playback-bar-bpm-value')).toHaveTextContent(
      '120 BPM',
    );
    expect(app.clickEngine.isRunning).toBe(true);
  });

  it('is absent on the Metronome tab', async () => {
    await renderPlayingApp();

    expect(screen.queryByTestId('playback-bar')).toBeNull();
  });

  it('stops the metronome', async () => {
    const app = await renderPlayingApp();

    await pressControls('tab-settings', 'playback-bar-stop-button');

    expect(app.clickEngine.isRunning).toBe(false);
  });
});

describe('the language', () => {
  const germanLocale = {
    languageTags: ['de-DE'],
    firstWeekday: 1 as const,
    uses24HourClock: true,
  };

  it('is German on a German device', async () => {
    await renderApp({ locale: germanLocale });

    expect(screen.getByTestId('tab-history')).toHaveTextContent('Verlauf');
  });

  it('follows a change made while the app is in the background', async () => {
    const locale = { ...germanLocale };
    const app = await renderApp({ locale });

    await app.setAppActive(false);
    locale.languageTags = ['en-GB'];
    await app.setAppActive(true);

    expect(screen.getByTestId('tab-history')).toHaveTextContent('History');
  });
});

describe('a render error', () => {
  class FailingStorage extends InMemoryStorage {
    isFailing = true;
    getString = (key: string) => {
      if (this.isFailing && key === 'sessions')
        throw new Error('Injected read failure');
      return this.values.get(key);
    };
  }

  async function renderFailedHistory() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const storage = new FailingStorage();
    const app = await renderApp({ storage });
    await pressControls('metronome-start-button');
    await app.advanceClock(2);
    await pressControls('tab-history');
    return { app, storage };
  }

  it('shows the error screen with the cause', async () => {
    await renderFailedHistory();

    expect(screen.getByTestId('error-screen')).toHaveTextContent(
      /Injected read failure/,
    );
  });

  it('silences playback, since the error screen has no Stop', async () => {
    const { app } = await renderFailedHistory();

    expect(app.clickEngine.isRunning).toBe(false);
  });

  it('returns to the app on Try again', async () => {
    const { storage } = await renderFailedHistory();
    storage.isFailing = false;

    await pressButton('Try again');

    expect(screen.getByTestId('metronome-screen')).toBeOnTheScreen();
  });
});
