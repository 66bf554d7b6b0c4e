import { fakeAudioDevice as device } from './fakeAudioDevice';
import { FakeAudioContext } from './FakeAudioContext';

const DEFAULT_MODE = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};

/** The part of expo-audio 57 that the app uses. */
export const fakeExpoAudio = {
  setAudioModeAsync: async (mode: object) => {
    await Promise.resolve();
    device.audioMode = { ...DEFAULT_MODE, ...mode };
    device.isSpeakerphoneOn = device.OS === 'android';
  },
  setIsAudioActiveAsync: async (isActive: boolean) => {
    await Promise.resolve();
    if (isActive && device.isCallActive) {
      throw new Error('Session activation failed');
    }
    if (!isActive && FakeAudioContext.instances.some(c => c.isRunning)) {
      throw new Error('Deactivating an audio session that has running I/O');
    }
    device.isSessionActive = isActive;
  },
};
