import type { TrainLayer } from '@test/ClickTrain';

import type { PlayableSoundId } from '@/domain/sound/soundId';
import { synthesizeSound } from '@/domain/sound/synthesizeSound';
import type { ClickEngine, ClickLayer } from '@/services/ClickEngine';

import { START_DELAY_SEC } from '../audioTiming';
import { limitPeaks } from '../limitPeaks';
import { createEngine, startEngine } from './engineSetup';

type Click = [
  timeSec: number,
  soundId: PlayableSoundId,
  gain: number,
  layer: ClickLayer,
];

const SAMPLE_RATE_HZ = 48_000;
const bell = synthesizeSound('bell', 'normal', SAMPLE_RATE_HZ);

/** At 0.1 s only the bell sounds, and the limiter is still releasing. */
const CLICKS_RELEASING_AT_BOUNDARY: Click[] = [
  [0.06, 'bell', 1, 'a'],
  [0.06, 'click', 1, 'b'],
  [0.06, 'click', 1, 'cue'],
];

const getPeak = (pcm: Float32Array) =>
  pcm.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

const getMaxDifference = (actual: Float32Array, expected: Float32Array) =>
  getPeak(expected.map((sample, index) => sample - actual[index]!));

/** The first two seconds of a session that has only `clicks`. */
async function renderClicks(
  clicks: Click[],
  editAfterStart?: (engine: ClickEngine) => void,
) {
  const { output, engine } = createEngine({ layers: [] });
  for (const [timeSec, soundId, gain, layer] of clicks) {
    const options = { pitch: 'normal', layer, beatIndex: null } as const;
    engine.schedule(timeSec, soundId, gain, options);
  }
  engine.commitClicks(2);
  await engine.startOutput({ fromSec: 0, mixWithOtherAudio: false });
  editAfterStart?.(engine);
  output.advanceSec(START_DELAY_SEC + 2);
  return output.getPcm().subarray(output.lastStartFrame);
}

const getPolyLayers = (cycleSec: number): TrainLayer[] => [
  { intervalSec: cycleSec / 16, soundId: 'bell', layer: 'a' },
  { intervalSec: cycleSec / 15, soundId: 'triangle', layer: 'b' },
];

test('a single click plays its sound unchanged across chunks', async () => {
  const pcm = await renderClicks([[0, 'bell', 1, 'a']]);

  expect(getMaxDifference(pcm, bell)).toBe(0);
});

test('clicks of different layers are summed with their gains', async () => {
  const pcm = await renderClicks([
    [0, 'bell', 0.5, 'a'],
    [0, 'bell', 0.25, 'b'],
  ]);

  const expected = bell.map(sample => sample * 0.75);
  expect(getMaxDifference(pcm, expected)).toBeLessThan(1e-6);
});

test('a click ends the previous sound of its layer', async () => {
  const pcm = await renderClicks([
    [0, 'bell', 1, 'a'],
    [0.098, 'click', 1, 'a'],
  ]);

  expect(getPeak(pcm.subarray(0.15 * SAMPLE_RATE_HZ))).toBe(0);
});

test('the previous sound fades and is not cut', async () => {
  const pcm = await renderClicks([
    [0, 'bell', 1, 'a'],
    [0.1, 'click', 0.000001, 'a'],
  ]);

  const getRetainedShare = (start: number, end: number) =>
    getPeak(pcm.subarray(start, end)) / getPeak(bell.subarray(start, end));
  expect(getRetainedShare(4800, 4824)).toBeGreaterThan(0.7);
  expect(getRetainedShare(4872, 4896)).toBeLessThan(0.3);
});

test('a muted beat lets the previous sound decay', async () => {
  const pcm = await renderClicks([
    [0, 'bell', 1, 'a'],
    [0.1, 'bell', 0, 'a'],
  ]);

  expect(getMaxDifference(pcm, bell)).toBe(0);
});

test('three coinciding layers at gain 1 stay within ±1', async () => {
  const pcm = await renderClicks([
    [0.099, 'bell', 1, 'a'],
    [0.099, 'bell', 1, 'b'],
    [0.099, 'bell', 1, 'cue'],
  ]);

  expect(getPeak(pcm)).toBeLessThanOrEqual(1);
  expect(getPeak(pcm)).toBeGreaterThan(0.9);
});

test.each([60 / 420, 2])(
  '16 against 15 in a cycle of %f s does not clip',
  async cycleSec => {
    const { output } = await startEngine({ layers: getPolyLayers(cycleSec) });

    output.advanceSec(5);

    expect(getPeak(output.getPcm())).toBeLessThan(0.99);
  },
);

test('the limiter scales a loud tone and does not flatten it', () => {
  const tone = Float32Array.from({ length: 4800 }, (_, frame) =>
    Math.sin((2 * Math.PI * 880 * frame) / SAMPLE_RATE_HZ),
  );
  const limited = tone.map(sample => sample * 2.7);

  limitPeaks(limited, 1);

  const expected = tone.map(sample => sample * 0.98);
  expect(getMaxDifference(limited, expected)).toBeLessThan(0.015);
});

test('the limiter gain does not jump at a chunk boundary', async () => {
  const pcm = await renderClicks(CLICKS_RELEASING_AT_BOUNDARY);

  const getGain = (frame: number) => pcm[frame]! / bell[frame - 2880]!;
  expect(getGain(4799)).toBeLessThan(0.9);
  expect(getGain(4800)).toBeCloseTo(getGain(4799), 2);
});

test('a rewrite keeps the tail of a sound that started before it', async () => {
  const layers: TrainLayer[] = [
    { intervalSec: 1.5, soundId: 'bell', layer: 'a' },
  ];
  const { output, train, originFrame } = await startEngine({ layers });
  output.advanceSec(0.3);

  train.setLayers([{ intervalSec: 0.5, soundId: 'clave', layer: 'a' }]);
  output.advanceSec(2);

  const pcm = output.getPcm().subarray(originFrame);
  expect(getMaxDifference(pcm, bell)).toBe(0);
});

test('a rewrite continues the limiter gain of the chunk before it', async () => {
  const clicks = CLICKS_RELEASING_AT_BOUNDARY;

  const rewritten = await renderClicks(clicks, engine => {
    engine.cancelClicksFrom(engine.getEarliestEditSec());
    engine.commitClicks(2);
  });

  expect(getMaxDifference(rewritten, await renderClicks(clicks))).toBe(0);
});
