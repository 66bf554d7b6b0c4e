import type { RenderListener } from '@test/SimulatedQueue';

function createDeviceState() {
  return {
    OS: 'ios',
    /** Android audio focus. */
    hasAudioFocus: false,
    /** The iOS session. */
    isSessionActive: false,
    audioMode: null as Record<string, unknown> | null,
    isSessionManagedByLibrary: true,
    areInterruptionsObserved: false,
    /** Set by expo-audio's mode call on Android. */
    isSpeakerphoneOn: false,
    /** iOS refuses to activate a session during a call. */
    isCallActive: false,
    /** How many of the next contexts reject every resume. */
    brokenContextCount: 0,
    onRender: (() => {}) as RenderListener,
  };
}

/** The operating system's state that the fakes of both audio libraries share. */
export const fakeAudioDevice = createDeviceState();

export function resetFakeAudioDevice(OS: 'ios' | 'android') {
  Object.assign(fakeAudioDevice, createDeviceState(), { OS });
}
