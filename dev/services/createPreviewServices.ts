import { createSampleData } from '@dev/sampleData/createSampleData';

import { createClickEngine } from '@/audio/createClickEngine';
import type { InterruptionCause } from '@/services/ClickEngine';
import type { Services } from '@/services/Services';
import type { Storage } from '@/services/Storage';

import { createBrowserAudioOutput } from './browserAudioOutput';
import { browserFileTransfer } from './browserFileTransfer';
import { browserAppLifecycle, getBrowserLocale } from './browserPlatform';
import { createMemoryStorage, localStorageAdapter } from './browserStorage';

export type PreviewFaults = {
  emitInterruption: (cause: InterruptionCause) => void;
  setWriteFailure: (isEnabled: boolean) => void;
  setPermissionDenied: (isDenied: boolean) => void;
};

function createScenarioStorage(scenario: string | null): Storage {
  if (scenario === null) return localStorageAdapter;
  if (scenario !== 'sample' && scenario !== 'large') {
    throw new Error(
      `scenario must be "sample" or "large", received "${scenario}"`,
    );
  }
  const start = performance.now();
  const values = createSampleData(scenario, new Date());
  // The launch benchmark subtracts this time.
  performance.measure('createSampleData', { start });
  return createMemoryStorage(values);
}

/** The real click engine on the browser's audio clock, and stand-ins for the other device services. */
export function createPreviewServices(scenario: string | null): {
  services: Services;
  faults: PreviewFaults;
} {
  const storage = createScenarioStorage(scenario);
  const audioOutput = createBrowserAudioOutput();
  let hasWriteFailure = false;
  let isPermissionDenied = false;

  const checkWritable = (key: string): void => {
    if (hasWriteFailure)
      throw new Error(`Simulated write failure for key "${key}"`);
  };

  const services: Services = {
    storage: {
      ...storage,
      setString: (key, value) => {
        checkWritable(key);
        storage.setString(key, value);
      },
      removeKey: key => {
        checkWritable(key);
        storage.removeKey(key);
      },
    },
    clickEngine: createClickEngine(audioOutput),
    fileTransfer: browserFileTransfer,
    appLifecycle: browserAppLifecycle,
    getLocale: getBrowserLocale,
    clock: {
      getDate: () => new Date(),
      getMonotonicMs: () => performance.now(),
    },
    generateId: () => crypto.randomUUID(),
    localNotifications: {
      requestPermission: () =>
        Promise.resolve(isPermissionDenied ? 'denied' : 'granted'),
      show: () => {},
      dismiss: () => {},
    },
    // The preview has no lock screen and no vibration motor.
    playbackNotification: {
      show: () => {},
      hide: () => {},
      onCommand: () => () => {},
    },
    haptics: { playBeat: () => {}, playSelection: () => {} },
    keepAwake: { setEnabled: () => {} },
  };

  const faults: PreviewFaults = {
    emitInterruption: audioOutput.emitInterruption,
    setWriteFailure: isEnabled => {
      hasWriteFailure = isEnabled;
    },
    setPermissionDenied: isDenied => {
      isPermissionDenied = isDenied;
    },
  };

  return { services, faults };
}
