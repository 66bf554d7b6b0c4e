import { flushPromises } from '@test/flushPromises';
import { launchPlaybackOnOutput } from '@test/launchPlayback';
import { OnsetDetector } from '@test/OnsetDetector';
import { buildConfig, ONE_MINUTE_PLAN } from '@test/playbackFixtures';
import { RecordingAudioOutput } from '@test/RecordingAudioOutput';

import { START_DELAY_SEC } from '@/audio/audioTiming';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

/** The onset detector recognizes the sound "click" at its normal pitch. */
const clickConfig = buildConfig({ soundId: 'click', accents: [], bpm: 173 });

async function startMetronome(
  fields: Partial<MetronomeConfig> = {},
  sampleRateHz = 48_000,
) {
  const output = new RecordingAudioOutput({ sampleRateHz });
  const app = launchPlaybackOnOutput(output);
  app.startMetronome({ ...clickConfig, ...fields });
  await flushPromises();
  const originFrame = output.lastStartFrame;
  output.advanceSec(START_DELAY_SEC);

  function getHeardFrames() {
    const detector = new OnsetDetector(sampleRateHz);
    detector.addBlock(output.getPcm(), 0);
    return detector.onsetFrames.map(frame => frame - originFrame);
  }
  return { app, output, getHeardFrames };
}

function listGridFrames(
  clickCount: number,
  clicksPerMinute: number,
  sampleRateHz = 48_000,
) {
  return Array.from(
    { length: clickCount },
    (_, index) => (index * 60 * sampleRateHz) / clicksPerMinute,
  );
}

function expectWithinOneFrame(heardFrames: number[], expectedFrames: number[]) {
  expect(heardFrames).toHaveLength(expectedFrames.length);
  const errors = heardFrames.map((frame, index) =>
    Math.abs(frame - expectedFrames[index]!),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}

describe.each([44_100, 48_000])('at %d Hz', sampleRateHz => {
  it.each([
    [173, 'quarter', 173],
    [417, 'sixteenth', 1668],
  ] as const)(
    'every click at %d BPM in %s notes is within one frame',
    async (bpm, subdivision, clickCount) => {
      const { output, getHeardFrames } = await startMetronome(
        { bpm, subdivision },
        sampleRateHz,
      );
      output.advanceSec(60);
      expectWithinOneFrame(
        getHeardFrames(),
        listGridFrames(clickCount, clickCount, sampleRateHz),
      );
    },
  );
});

it('loses no click in five stalls of 1.5 s', async () => {
  const { output, getHeardFrames } = await startMetronome();
  for (let count = 0; count < 5; count++) {
    output.advanceSec(2.5);
    output.stallSec(1.5);
  }
  expectWithinOneFrame(getHeardFrames(), listGridFrames(58, 173));
});

it('resumes on the original grid after a stall of 3 s', async () => {
  const { output, getHeardFrames } = await startMetronome({ bpm: 120 });
  output.advanceSec(4);
  output.stallSec(3);
  output.advanceSec(2);
  // The queue lasts until 6 s, and the click at 7 s falls into the restart.
  const expectedTimesSec = [
    0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 7.5, 8, 8.5,
  ];
  expectWithinOneFrame(
    getHeardFrames(),
    expectedTimesSec.map(timeSec => timeSec * 48_000),
  );
});

it('plays a live edit from the next beat', async () => {
  const { app, output, getHeardFrames } = await startMetronome({ bpm: 60 });
  output.advanceSec(1.3);
  for (let bpm = 61; bpm <= 120; bpm++)
    app.updateMetronome({ ...clickConfig, bpm });
  output.advanceSec(1.8);
  expect(getHeardFrames().map(frame => frame / 48_000)).toEqual([
    0, 1, 2, 2.5, 3,
  ]);
});

it('plays each click once across a pause', async () => {
  const { app, output, getHeardFrames } = await startMetronome();
  output.advanceSec(1.2);
  app.pause();
  app.resume();
  await flushPromises();
  output.advanceSec(2);
  expect(getHeardFrames()).toHaveLength(app.getPosition().beatCount);
});

it('does not clip where two long poly layers coincide', async () => {
  const { output } = await startMetronome({
    mode: 'poly',
    bpm: 420,
    polyA: 16,
    polyB: 16,
    soundId: 'bell',
    soundIdB: 'bell',
  });
  output.advanceSec(2);
  const peak = output
    .getPcm()
    .reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  expect(peak).toBeGreaterThan(0.5);
  expect(peak).toBeLessThanOrEqual(1);
});

it.each([1.5, 10])(
  "saves the exact totals after a stall of %d s across a plan's end",
  async stallSec => {
    const output = new RecordingAudioOutput({ onRender: () => {} });
    const app = launchPlaybackOnOutput(output);
    app.startCadence(ONE_MINUTE_PLAN);
    await flushPromises();
    output.advanceSec(59.5);
    output.stallSec(stallSec);
    output.advanceSec(2);
    expect(app.getSessions()).toMatchObject([
      { activeSec: 60, steps: 170, completed: true },
    ]);
    expect(output.hasAudioFocus).toBe(false);
  },
);
