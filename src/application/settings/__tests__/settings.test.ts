import {
  createStorage,
  launchUserData,
  readStoredJson,
} from '@test/launchUserData';

import { DEFAULT_APP_SETTINGS } from '@/domain/settings/appSettings';

it('restores changed settings after a restart', () => {
  const app = launchUserData();

  app.settings.updateSettings({ flash: true });
  app.settings.updateSettings({ audioDelayMs: 200 });

  expect(launchUserData(app.storage.clone()).settings.store.getState()).toEqual(
    {
      ...DEFAULT_APP_SETTINGS,
      flash: true,
      audioDelayMs: 200,
    },
  );
});

it('keeps the tap times until the next launch', () => {
  const app = launchUserData();

  app.settings.updateSettings({ lastTapTimes: [100, 600] });

  expect(app.settings.store.getState().lastTapTimes).toEqual([100, 600]);
  expect(
    launchUserData(app.storage.clone()).settings.store.getState().lastTapTimes,
  ).toEqual([]);
});

it('gives the default sound to both tools, and to no preset', () => {
  const app = launchUserData();
  app.metronomeConfigs.saveAsNew('Scales');

  app.settings.updateSettings({ defaultSoundId: 'cowbell' });

  const { configs, plans } = launchUserData(
    app.storage.clone(),
  ).getVisibleState();
  expect([configs.current.soundId, plans.current.soundId]).toEqual([
    'cowbell',
    'cowbell',
  ]);
  expect(configs.presets[0]?.soundId).toBe('woodblock');
});

it('leaves the current sound alone when another setting changes', () => {
  const app = launchUserData();
  app.metronomeConfigs.updateCurrent({ soundId: 'clave' });

  app.settings.updateSettings({ vibrate: true });

  expect(app.metronomeConfigs.store.getState().current.soundId).toBe('clave');
});

it('changes nothing and reports it when the write fails', () => {
  const app = launchUserData();
  const stateBefore = app.getVisibleState();
  app.storage.shouldFailWrite = key => key === 'settings';

  expect(app.settings.updateSettings({ defaultSoundId: 'bell' })).toBe(false);
  expect(app.getVisibleState()).toEqual(stateBefore);
  expect(app.getNotices()).toEqual([{ type: 'writeFailed' }]);
});

it('keeps an unknown setting', () => {
  const app = launchUserData(createStorage({ settings: { theme: 'sepia' } }));

  app.settings.updateSettings({ flash: true });

  expect(readStoredJson(app.storage, 'settings')).toMatchObject({
    theme: 'sepia',
    flash: true,
  });
});

it('keeps the tap times in memory when the write fails, so that Tap Tempo still works', () => {
  const app = launchUserData();
  app.storage.shouldFailWrite = () => true;

  app.settings.updateSettings({ lastTapTimes: [0, 500] });

  expect(app.settings.store.getState().lastTapTimes).toEqual([0, 500]);
});
