import { launchPlayback } from '@test/launchPlayback';
import {
  buildConfig,
  buildPlan,
  SHORT_RAMP_CONFIG,
} from '@test/playbackFixtures';

import { playMetronomeFor } from './playbackSetup';

const slowConfig = buildConfig({ bpm: 60 });

it('applies a tempo from the next beat', () => {
  const app = playMetronomeFor(1.3, slowConfig);
  app.updateMetronome({ ...slowConfig, bpm: 120 });
  app.advanceSec(1.8);
  expect(app.getClickTimes()).toEqual([0, 1, 2, 2.5, 3]);
});

it('leaves a beat inside the rewrite margin unchanged', () => {
  const app = playMetronomeFor(1.9, slowConfig);
  app.updateMetronome({ ...slowConfig, soundId: 'bell' });
  app.advanceSec(1.2);
  expect(app.getClickTimes('bell')).toEqual([3]);
});

it('continues the totals across a tempo change', () => {
  const app = playMetronomeFor(9.5, slowConfig);
  app.updateMetronome({ ...slowConfig, bpm: 120 });
  app.advanceSec(10.5);
  app.stop();
  expect(app.getSessions()).toMatchObject([
    { activeSec: 20, beats: 30, avgRate: 90, peakRate: 120 },
  ]);
});

it('applies a beat count from the next measure', () => {
  const app = playMetronomeFor(1.3, slowConfig);
  app.updateMetronome({ ...slowConfig, beatsPerMeasure: 2 });
  app.advanceSec(7);
  const downbeats = app.clickEngine.playedClicks.filter(
    click => click.pitch === 'downbeat',
  );
  expect(downbeats.map(click => click.timeSec)).toEqual([0, 4, 6, 8]);
});

it('merges a burst of edits into a second rewrite with the last value', () => {
  const app = playMetronomeFor(1.3, slowConfig);
  const cancelClicksFrom = jest.spyOn(app.clickEngine, 'cancelClicksFrom');
  for (let bpm = 61; bpm <= 120; bpm++)
    app.updateMetronome({ ...slowConfig, bpm });
  expect(cancelClicksFrom).toHaveBeenCalledTimes(1);

  app.advanceSec(1.3);
  expect(cancelClicksFrom).toHaveBeenCalledTimes(2);
  expect(app.getClickTimes()).toEqual([0, 1, 2, 2.5]);
});

it('applies the volume at once', () => {
  const app = playMetronomeFor(1, slowConfig);
  app.updateMetronome({ ...slowConfig, volume: 0.3 });
  expect(app.clickEngine.volume).toBe(0.3);
});

it('applies an edit made while paused', () => {
  const app = playMetronomeFor(1.9, slowConfig);
  app.pause();
  app.updateMetronome({ ...slowConfig, bpm: 120, volume: 0.3 });
  app.resume();
  app.advanceSec(1);
  expect(app.getClickTimes()).toEqual([0, 1, 2, 2.5]);
  expect(app.clickEngine.volume).toBe(0.3);
});

it('saves and stops when the mode changes', () => {
  const app = playMetronomeFor(6, slowConfig);
  app.updateMetronome({ ...slowConfig, mode: 'poly' });
  expect(app.getState().status).toBe('idle');
  expect(app.getSessions()).toMatchObject([{ mode: 'regular', activeSec: 6 }]);
});

it('keeps playing the last valid configuration', () => {
  const app = playMetronomeFor(1, SHORT_RAMP_CONFIG);
  app.updateMetronome({ ...SHORT_RAMP_CONFIG, rampEndBpm: 90 });
  app.advanceSec(4);
  expect(app.getPosition().rate).toBe(105);
});

it("keeps a ramp's schedule when its sound changes", () => {
  const app = playMetronomeFor(5.5, SHORT_RAMP_CONFIG);
  app.updateMetronome({ ...SHORT_RAMP_CONFIG, soundId: 'clave' });
  app.advanceSec(5);
  expect(app.getClickTimes()).toEqual(
    playMetronomeFor(10.5, SHORT_RAMP_CONFIG).getClickTimes(),
  );
});

it('finishes the measure when "Stop after" drops below it', () => {
  const app = playMetronomeFor(9.3, slowConfig);
  app.updateMetronome({ ...slowConfig, measureLimit: 1 });
  app.advanceSec(5);
  expect(app.getSessions()).toMatchObject([{ activeSec: 12, beats: 12 }]);
});

it('applies a tempo set during a fermata to the next repeat', () => {
  const loop = buildConfig({
    mode: 'loopFermata',
    loopMeasures: 1,
    fermataSec: 3,
  });
  const app = playMetronomeFor(2.5, loop);
  app.updateMetronome({ ...loop, bpm: 60 });
  app.advanceSec(4);
  expect(app.getClickTimes().slice(4)).toEqual([5, 6]);
});

it("stores the edited configuration under the started preset's name", () => {
  const app = playMetronomeFor(6, { ...slowConfig, name: 'Etude' });
  app.updateMetronome({ ...slowConfig, bpm: 72 });
  app.stop();
  expect(JSON.parse(app.getSessions()[0]!.configSnapshot)).toMatchObject({
    name: 'Etude',
    bpm: 72,
  });
});

it('takes only the sound and the volume of an edited plan', () => {
  const app = launchPlayback();
  app.startCadence(buildPlan({ targetSpm: 120 }));
  app.advanceSec(1.1);
  app.updateCadence(buildPlan({ targetSpm: 200, soundId: 'clap', volume: 1 }));
  app.advanceSec(1);
  expect(app.getClickTimes('clap')).toEqual([1.5, 2]);
  expect(app.clickEngine.volume).toBe(1);
});

it('keeps a count-in out of the totals across a change of tempo and beat count', () => {
  const app = playMetronomeFor(1.3, slowConfig, { countInMeasures: 2 });
  app.updateMetronome({ ...slowConfig, bpm: 120, beatsPerMeasure: 3 });
  app.advanceSec(13.2);
  app.stop();
  expect(app.getClickTimes('countIn')).toEqual([0, 1, 2, 2.5, 3, 3.5, 4]);
  expect(app.getSessions()).toMatchObject([{ activeSec: 10, beats: 20 }]);
});

it('steps down to an end BPM that is set below the playing tempo', () => {
  const app = playMetronomeFor(10, SHORT_RAMP_CONFIG);
  app.updateMetronome({ ...SHORT_RAMP_CONFIG, rampEndBpm: 103 });
  app.advanceSec(20);
  expect(app.getPosition()).toMatchObject({ rate: 103, nextRate: null });
});

it('ends a loop with its phrase when the repeats drop below those played', () => {
  const loop = buildConfig({ mode: 'loopFermata', loopMeasures: 2 });
  const app = playMetronomeFor(8, loop);
  app.updateMetronome({ ...loop, loopRepeats: 1 });
  app.advanceSec(10);
  expect(app.getSessions()).toMatchObject([{ activeSec: 11, beats: 16 }]);
});

it("keeps a poly layer on the measure's grid when its count changes", () => {
  const poly = buildConfig({ mode: 'poly', bpm: 60, polyB: 2 });
  const app = playMetronomeFor(0.5, poly);
  app.updateMetronome({ ...poly, polyB: 5 });
  app.advanceSec(3.6);
  expect(app.getClickTimes('cowbell')).toEqual([0, 1.6, 2.4, 3.2, 4]);
});
