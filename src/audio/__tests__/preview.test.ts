import { flushPromises } from '@test/flushPromises';

import { synthesizeSound } from '@/domain/sound/synthesizeSound';

import { createEngine, findOnsetFrames, startEngine } from './engineSetup';

afterEach(() => jest.restoreAllMocks());

async function startPreview() {
  const setup = createEngine();
  setup.engine.previewSound('bell', 1);
  await flushPromises();
  return setup;
}

test('a preview plays the whole sound', async () => {
  const { output } = await startPreview();

  output.advanceSec(3);

  const bell = synthesizeSound('bell', 'normal', output.sampleRateHz);
  const pcm = output.getPcm().subarray(output.lastStartFrame);
  expect(bell.every((sample, frame) => sample === pcm[frame])).toBe(true);
});

test('a preview takes no audio focus', async () => {
  const { output } = await startPreview();

  expect(output).toMatchObject({ isRunning: true, hasAudioFocus: false });
});

test('the output is suspended after a preview', async () => {
  const { output } = await startPreview();

  output.advanceSec(3);

  expect(output).toMatchObject({ isRunning: false, liveQueueCount: 0 });
});

test('only the last of several quick previews plays', async () => {
  const { output, engine } = await startPreview();

  engine.previewSound('triangle', 1);
  engine.previewSound('click', 1);
  await flushPromises();
  output.advanceSec(3);

  expect(findOnsetFrames(output)).toHaveLength(1);
});

test('a start replaces a pending preview', async () => {
  const { output, engine, train } = createEngine();
  engine.previewSound('bell', 1);

  await train.start();

  expect(output).toMatchObject({ createdQueueCount: 1, hasAudioFocus: true });
});

test('a start replaces a playing preview', async () => {
  const { output, train } = await startPreview();

  await train.start();
  output.advanceSec(3);

  expect(output).toMatchObject({ isRunning: true, liveQueueCount: 1 });
});

test('a preview does nothing during playback', async () => {
  const { output, engine } = await startEngine();

  engine.previewSound('bell', 1);
  await flushPromises();

  expect(output).toMatchObject({ createdQueueCount: 1, hasAudioFocus: true });
});

test('an interruption ends a preview and is not reported', async () => {
  const { output, onInterrupted } = await startPreview();

  output.emitInterruption('focusLoss');

  expect(output).toMatchObject({ isRunning: false, liveQueueCount: 0 });
  expect(onInterrupted).not.toHaveBeenCalled();
});

test('a failed preview releases the output', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { output, engine } = createEngine();
  output.onResume = () => {
    throw new Error('No audio device');
  };

  engine.previewSound('bell', 1);
  await flushPromises();

  expect(output.isRunning).toBe(false);
});

test('a preview plays at its own volume after a muted session', () => {
  const { engine, output } = createEngine();
  engine.setVolume(0);

  engine.previewSound('bell', 0.8);

  expect(output.volume).toBe(0.8);
});
