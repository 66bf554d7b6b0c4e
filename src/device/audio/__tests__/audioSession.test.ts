import { fakeAudioDevice as device } from '@test/libraries/fakeAudioDevice';
import {
  beginCall,
  emitIosRouteChange,
  endCall,
} from '@test/libraries/fakeAudioManager';

import {
  createEngine,
  flushPromises,
  getContext,
  startEngine,
} from './deviceEngineSetup';

describe('on iOS, the session', () => {
  test('is not managed by react-native-audio-api', () => {
    createEngine('ios');

    expect(device.isSessionManagedByLibrary).toBe(false);
  });

  test.each([
    { mixWithOtherAudio: false, interruptionMode: 'doNotMix' },
    { mixWithOtherAudio: true, interruptionMode: 'mixWithOthers' },
  ])(
    'plays in silent mode and in the background with $interruptionMode',
    async ({ mixWithOtherAudio, interruptionMode }) => {
      await createEngine('ios').output.resume({ mixWithOtherAudio });

      expect(device.audioMode).toMatchObject({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode,
      });
    },
  );

  test('keeps observing interruptions after a stop', async () => {
    const { engine } = await startEngine('ios');

    engine.stop();
    await flushPromises();

    expect(device.areInterruptionsObserved).toBe(true);
  });

  test('rejects a start during a call', async () => {
    const { train } = createEngine('ios');
    beginCall();

    await expect(train.start()).rejects.toThrow('Session activation failed');
  });

  test('stays active when an interruption ends during playback', async () => {
    await startEngine('ios');

    endCall();
    await flushPromises();

    expect(device.isSessionActive).toBe(true);
  });

  test('pauses when the headphones are disconnected', async () => {
    const { onInterrupted } = await startEngine('ios');

    emitIosRouteChange('OldDeviceUnavailable');

    expect(onInterrupted.mock.calls).toEqual([['headphonesDisconnected']]);
  });

  test.each([
    { reason: 'NewDeviceAvailable', expectedCount: 2 },
    { reason: 'ConfigurationChange', expectedCount: 2 },
    { reason: 'CategoryChange', expectedCount: 1 },
  ])(
    'has created $expectedCount source nodes after the route change $reason',
    async ({ reason, expectedCount }) => {
      await startEngine('ios');

      emitIosRouteChange(reason);

      expect(getContext().sources).toHaveLength(expectedCount);
    },
  );
});

describe('on Android, the output', () => {
  test('leaves the speakerphone off', async () => {
    await startEngine('android');

    expect(device.isSpeakerphoneOn).toBe(false);
  });

  test('gives up audio focus when it resumes mixing with other audio', async () => {
    const { output, engine } = await startEngine('android');
    engine.pause();

    await output.resume({ mixWithOtherAudio: true });

    expect(device.hasAudioFocus).toBe(false);
  });

  test('stays silent when a route change restarts a suspended stream', async () => {
    const { engine, getHeardFrames } = await startEngine('android');
    engine.pause();
    await flushPromises();
    const heardFrames = getHeardFrames();

    getContext().isRunning = true;
    getContext().advanceSec(2);

    expect(getHeardFrames()).toEqual(heardFrames);
  });
});
