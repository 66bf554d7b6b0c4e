import { FakeAudioContext } from '@test/libraries/FakeAudioContext';
import { fakeAudioDevice as device } from '@test/libraries/fakeAudioDevice';
import { beginCall, endCall } from '@test/libraries/fakeAudioManager';

import {
  createEngine,
  flushPromises,
  getContext,
  getLayers,
  isAudioClaimed,
  startEngine,
} from './deviceEngineSetup';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test('nothing is opened or claimed before the first start', () => {
    createEngine(platform).engine.prepareSounds(['click']);

    expect(FakeAudioContext.instances).toEqual([]);
    expect(isAudioClaimed()).toBe(false);
  });

  test('every click plays on its frame, across a tempo change', async () => {
    const { train, getHeardFrames, getExpectedFrames } =
      await startEngine(platform);

    train.setLayers(getLayers(60 / 417));
    getContext().advanceSec(10);

    expect(getHeardFrames()).toEqual(getExpectedFrames());
  });

  test('a queue starts on a frame whose time truncates to the frame before', async () => {
    const { output } = createEngine(platform);
    const startFrame = 27;
    expect(Math.trunc((startFrame / 48_000) * 48_000)).toBe(startFrame - 1);
    const onRender = jest.spyOn(device, 'onRender');
    await output.resume({ mixWithOtherAudio: false });

    const queue = output.createQueue(() => {});
    queue.enqueue(new Float32Array(4800));
    queue.start(startFrame);
    getContext().advanceSec(0.001);

    expect(onRender).toHaveBeenCalledWith(expect.anything(), startFrame);
  });

  test('playback uses one source node and one buffer', async () => {
    await startEngine(platform);

    getContext().advanceSec(10);

    expect(getContext().sources).toHaveLength(1);
    expect(getContext().bufferCount).toBe(1);
  });

  test('a source that ran empty is finished, so that it can be freed', async () => {
    await startEngine(platform);

    getContext().advanceSec(3, { isJsStalled: true });
    getContext().advanceSec(1);

    const finishedStates = getContext().sources.map(node => node.isFinished);
    expect(finishedStates).toEqual([true, false]);
  });

  test('events of a stopped source are ignored', async () => {
    const { engine, train } = await startEngine(platform);
    getContext().advanceSec(1, { isJsStalled: true });
    engine.pause();
    await train.start(engine.now());
    const onChunkEnded = jest.fn();
    engine.onChunkEnded(onChunkEnded);

    getContext().advanceSec(0.1);

    expect(onChunkEnded).not.toHaveBeenCalled();
  });

  test('the last of many volume changes between sessions is applied', async () => {
    const { engine, train } = await startEngine(platform);
    engine.stop();

    for (let percent = 100; percent >= 10; percent--) {
      engine.setVolume(percent / 100);
    }
    await train.start();
    getContext().advanceSec(0.1);

    expect(getContext().gainNode.renderedGain).toBe(0.1);
  });

  test('a volume change applies during playback', async () => {
    const { engine } = await startEngine(platform);

    engine.setVolume(0.3);
    getContext().advanceSec(0.01);

    expect(getContext().gainNode.renderedGain).toBe(0.3);
  });

  test.each([
    { command: 'pause', expectedClaim: true },
    { command: 'stop', expectedClaim: false },
  ] as const)(
    '$command suspends the context (audio claimed: $expectedClaim)',
    async ({ command, expectedClaim }) => {
      const { engine } = await startEngine(platform);

      engine[command]();
      await flushPromises();

      expect(getContext().isRunning).toBe(false);
      expect(isAudioClaimed()).toBe(expectedClaim);
    },
  );

  test.each([0, 1, 2, 3, 4, 6, 8])(
    'start, stop, start with %i microtasks between them ends playing',
    async microtaskCount => {
      const { engine, train } = createEngine(platform);
      const runMicrotasks = async () => {
        for (let i = 0; i < microtaskCount; i++) await Promise.resolve();
      };

      const firstStart = train.start();
      await runMicrotasks();
      engine.stop();
      await runMicrotasks();
      await Promise.all([firstStart, train.start()]);
      await flushPromises();

      expect(FakeAudioContext.instances).toMatchObject([{ isRunning: true }]);
      expect(isAudioClaimed()).toBe(true);
    },
  );

  test('a context that rejects resume is closed and replaced', async () => {
    const { train } = createEngine(platform);
    device.brokenContextCount = 1;

    await train.start();

    expect(FakeAudioContext.instances).toMatchObject([
      { isClosed: true },
      { isRunning: true },
    ]);
  });

  test('the start rejects and releases audio when the replacement fails too', async () => {
    const { train } = createEngine(platform);
    device.brokenContextCount = 2;

    await expect(train.start()).rejects.toThrow('Failed to resume');
    await flushPromises();

    expect(isAudioClaimed()).toBe(false);
  });

  test('a call interrupts playback', async () => {
    const { onInterrupted } = await startEngine(platform);

    beginCall();
    await flushPromises();

    expect(onInterrupted.mock.calls).toEqual([['focusLoss']]);
    expect(getContext().isRunning).toBe(false);
  });

  test('the end of a call resumes nothing and leaves audio to other apps', async () => {
    await startEngine(platform);
    beginCall();

    endCall();
    await flushPromises();

    expect(getContext().isRunning).toBe(false);
    expect(isAudioClaimed()).toBe(false);
  });

  test('a resume after a call claims audio again', async () => {
    const { engine, train } = await startEngine(platform);
    beginCall();
    endCall();
    await flushPromises();

    await train.start(engine.now());

    expect(isAudioClaimed()).toBe(true);
  });

  test('a dead stream is an output failure', async () => {
    const { engine, onInterrupted } = await startEngine(platform);
    getContext().isStreamDead = true;

    engine.verifyOutput();
    await jest.runAllTimersAsync();

    expect(onInterrupted.mock.calls).toEqual([['outputFailure']]);
  });

  test('a resume replaces the context of a dead stream', async () => {
    const { engine, train } = await startEngine(platform);
    getContext().isStreamDead = true;
    engine.verifyOutput();
    await jest.runAllTimersAsync();

    await train.start(engine.now());

    expect(getContext()).toMatchObject({
      isStreamDead: false,
      isRunning: true,
    });
  });

  test('a live stream passes the verification', async () => {
    const { engine, onInterrupted } = await startEngine(platform);

    engine.verifyOutput();
    getContext().advanceSec(0.1);
    await jest.runAllTimersAsync();

    expect(onInterrupted).not.toHaveBeenCalled();
  });
});
