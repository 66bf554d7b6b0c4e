import { FakeAudioContext } from './FakeAudioContext';
import { fakeAudioDevice as device } from './fakeAudioDevice';

/** Holds the latest listener of each event, which is the current test's. */
const listeners = new Map<string, (event: object) => void>();

/** The AudioManager of react-native-audio-api 0.13. */
export const fakeAudioManager = {
  disableSessionManagement: () => {
    device.isSessionManagedByLibrary = false;
  },
  observeAudioInterruptions: (focusType: string | boolean) => {
    const isEnabled = focusType !== false;
    if (device.OS === 'ios') device.areInterruptionsObserved = isEnabled;
    else device.hasAudioFocus = isEnabled;
  },
  addSystemEventListener: (name: string, listener: (event: object) => void) => {
    listeners.set(name, listener);
  },
};

function emitInterruption(type: 'began' | 'ended') {
  listeners.get('interruption')?.({ type, shouldResume: type === 'ended' });
}

/** iOS stops the audio engine. Android only tells the holder of audio focus. */
export function beginCall() {
  device.isCallActive = true;
  if (device.OS === 'ios') {
    device.isSessionActive = false;
    FakeAudioContext.instances.forEach(context => (context.isRunning = false));
  }
  if (device.areInterruptionsObserved || device.hasAudioFocus) {
    device.hasAudioFocus = false;
    emitInterruption('began');
  }
}

/** On iOS expo-audio reactivates the session. On Android the app regains audio focus. */
export function endCall() {
  device.isCallActive = false;
  if (device.OS === 'ios') device.isSessionActive = true;
  else device.hasAudioFocus = true;
  emitInterruption('ended');
}

export function emitIosRouteChange(reason: string) {
  listeners.get('routeChange')?.({ reason });
}
