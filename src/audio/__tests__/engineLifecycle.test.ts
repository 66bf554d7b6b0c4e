import { flushPromises } from '@test/flushPromises';

import { START_DELAY_SEC } from '../audioTiming';
import {
  createEngine,
  findOnsetFrames,
  getClickLayers,
  startEngine,
} from './engineSetup';

afterEach(() => jest.restoreAllMocks());

describe('pause', () => {
  test('silences the queued clicks', async () => {
    const { output, engine, getHeardFrames } = await startEngine();
    output.advanceSec(0.2);

    engine.pause();
    output.isRunning = true;
    output.advanceSec(2);

    expect(getHeardFrames()).toEqual([0]);
  });

  test('freezes the position', async () => {
    const { output, engine } = await startEngine();
    output.advanceSec(START_DELAY_SEC + 1);

    engine.pause();
    output.isRunning = true;
    output.advanceSec(2);

    expect(engine.now()).toBe(1);
  });

  test('during the start delay keeps the start position', async () => {
    const { engine, train } = createEngine();
    await train.start(7);

    engine.pause();

    expect(engine.now()).toBe(7);
  });

  test('suspends the output and keeps audio focus', async () => {
    const { output, engine } = await startEngine();

    engine.pause();

    expect(output).toMatchObject({ isRunning: false, hasAudioFocus: true });
  });

  test('and resume neither lose nor repeat a click', async () => {
    const { output, engine, train } = await startEngine();

    for (const playedSec of [1.234, 0.777, 2.001]) {
      output.advanceSec(playedSec);
      engine.pause();
      await train.start(engine.now());
    }
    output.advanceSec(3);

    const expectedCount = Math.ceil((engine.now() * 173) / 60);
    expect(findOnsetFrames(output)).toHaveLength(expectedCount);
  });
});

test('stop suspends the output and releases audio focus', async () => {
  const { output, engine } = await startEngine();

  engine.stop();

  expect(output).toMatchObject({ isRunning: false, hasAudioFocus: false });
});

describe('startOutput', () => {
  test.each(['pause', 'stop'] as const)(
    'plays nothing when %s is called while it is pending',
    async command => {
      const { output, engine, train } = createEngine();

      const start = train.start();
      engine[command]();
      await start;

      expect(output).toMatchObject({ isRunning: false, liveQueueCount: 0 });
    },
  );

  test('plays only the last of start, stop, start', async () => {
    const { output, engine, train } = createEngine();

    const firstStart = train.start();
    engine.stop();
    await Promise.all([firstStart, train.start(60)]);
    output.advanceSec(START_DELAY_SEC + 1);

    expect(output.createdQueueCount).toBe(1);
    expect(engine.now()).toBe(61);
  });

  test('reports a position before fromSec while it is pending', () => {
    const { engine, train } = createEngine();

    void train.start(5);

    expect(engine.now()).toBe(5 - START_DELAY_SEC);
  });

  test.each(['onResume', 'onEnqueue'] as const)(
    'rejects and releases the output when %s throws',
    async hook => {
      const { output, engine, train } = createEngine();
      output[hook] = () => {
        throw new Error('No audio device');
      };

      await expect(train.start(5)).rejects.toThrow('No audio device');

      expect(output).toMatchObject({ hasAudioFocus: false, liveQueueCount: 0 });
      expect(engine.now()).toBe(5);
    },
  );

  test('uses the sample rate that the output has after it resumes', async () => {
    const { output, engine, train } = createEngine({
      layers: getClickLayers(60),
    });
    engine.prepareSounds(['click']);
    output.onResume = () => {
      output.sampleRateHz = 44_100;
    };

    await train.start();
    output.advanceSec(2);

    const { lastStartFrame } = output;
    expect(findOnsetFrames(output)).toEqual([
      lastStartFrame,
      lastStartFrame + 44_100,
    ]);
  });

  test('queues a bounded amount of audio however far the caller commits', async () => {
    const { output, engine } = createEngine({ layers: [] });
    output.onEnqueue = jest.fn();

    engine.commitClicks(Infinity);
    await engine.startOutput({ fromSec: 0, mixWithOtherAudio: false });

    expect(output.onEnqueue).toHaveBeenCalledTimes(22);
  });
});

test('chunk events continue through silence', async () => {
  const { output, engine } = await startEngine({ layers: [] });
  const onChunkEnded = jest.fn();
  engine.onChunkEnded(onChunkEnded);

  output.advanceSec(START_DELAY_SEC + 10);

  expect(onChunkEnded).toHaveBeenCalledTimes(100);
});

test('a stop from a chunk listener ends the burst of events', async () => {
  const { output, engine } = await startEngine();
  const onChunkEnded = jest.fn(engine.stop);
  engine.onChunkEnded(onChunkEnded);

  output.stallSec(1.5);
  output.advanceSec(1);

  expect(onChunkEnded).toHaveBeenCalledTimes(1);
});

describe('onInterrupted', () => {
  test('fires after the engine has silenced itself', async () => {
    const { output, onInterrupted } = await startEngine();
    onInterrupted.mockImplementation(() => output.liveQueueCount);

    output.emitInterruption('focusLoss');

    expect(onInterrupted).toHaveBeenCalledWith('focusLoss');
    expect(onInterrupted).toHaveReturnedWith(0);
  });

  test('cancels a pending start', async () => {
    const { output, train, onInterrupted } = createEngine();

    const start = train.start();
    output.emitInterruption('focusLoss');
    await start;

    expect(onInterrupted).toHaveBeenCalledWith('focusLoss');
    expect(output.liveQueueCount).toBe(0);
  });

  test('does not fire while paused', async () => {
    const { output, engine, onInterrupted } = await startEngine();
    engine.pause();

    output.emitInterruption('headphonesDisconnected');

    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test('reports an exception in a chunk listener as an output failure', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { output, engine, onInterrupted } = await startEngine();
    engine.onChunkEnded(() => {
      throw new Error('Listener failure');
    });

    output.advanceSec(1);

    expect(onInterrupted.mock.calls).toEqual([['outputFailure']]);
  });

  test.each([
    { isRunning: false, expectedCalls: [['outputFailure']] },
    { isRunning: true, expectedCalls: [] },
  ])(
    'follows verifyOutput only if the clock has stopped (running: $isRunning)',
    async ({ isRunning, expectedCalls }) => {
      const { output, engine, onInterrupted } = await startEngine();
      output.isRunning = isRunning;

      engine.verifyOutput();
      await flushPromises();

      expect(onInterrupted.mock.calls).toEqual(expectedCalls);
    },
  );
});
