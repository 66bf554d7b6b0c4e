import { launchApplication } from '@test/launchApplication';
import { buildConfig } from '@test/playbackFixtures';

/** Plays the preset "Etude" for 10 s. */
function playPreset() {
  const app = launchApplication();
  const getPresetId = () =>
    app.metronomeConfigs.store.getState().current.presetId!;
  app.metronomeConfigs.saveAsNew('Etude');
  app.startMetronome();
  app.advanceSec(10);
  return { ...app, getPresetId };
}

describe('the snapshot of a playing session', () => {
  it('names the preset that was loaded at the start', () => {
    const app = playPreset();
    app.playback.stop();
    expect(app.getLatestSnapshot()).toMatchObject({
      name: 'Etude',
      presetId: app.getPresetId(),
    });
  });

  it('takes both the name and the id of a preset saved as new', () => {
    const app = playPreset();
    app.metronomeConfigs.saveAsNew('Scales');
    app.playback.stop();
    expect(app.getLatestSnapshot()).toMatchObject({
      name: 'Scales',
      presetId: app.getPresetId(),
    });
  });

  it('takes the new name of its renamed preset', () => {
    const app = playPreset();
    app.metronomeConfigs.renamePreset(app.getPresetId(), 'Etude 2');
    app.playback.stop();
    expect(app.getLatestSnapshot()).toMatchObject({ name: 'Etude 2' });
  });

  it('keeps the name of its deleted preset', () => {
    const app = playPreset();
    app.metronomeConfigs.deletePreset(app.getPresetId());
    app.playback.stop();
    expect(app.getLatestSnapshot()).toMatchObject({
      name: 'Etude',
      presetId: null,
    });
  });
});

test('saving, renaming and deleting a preset lose no click', () => {
  const app = playPreset();
  app.metronomeConfigs.saveAsNew('Scales');
  app.metronomeConfigs.renamePreset(app.getPresetId(), 'Arpeggios');
  app.metronomeConfigs.deletePreset(app.getPresetId());
  app.advanceSec(10);
  expect(app.clickEngine.playedClicks).toHaveLength(40);
});

test('loading a preset saves and stops the metronome', () => {
  const app = playPreset();
  app.metronomeConfigs.loadPreset(app.getPresetId());
  expect(app.getPlayback().status).toBe('idle');
  expect(app.getSessions()).toMatchObject([{ activeSec: 10 }]);
});

test('loading a snapshot saves the metronome with the values that it played', () => {
  const app = playPreset();
  app.metronomeConfigs.loadSnapshot(buildConfig({ bpm: 60 }));
  expect(app.getLatestSnapshot()).toMatchObject({ bpm: 120 });
});

test('loading a metronome preset leaves a run playing', () => {
  const app = playPreset();
  app.startCadence();
  app.metronomeConfigs.loadPreset(app.getPresetId());
  expect(app.getPlayback()).toMatchObject({
    status: 'playing',
    tool: 'cadence',
  });
});
