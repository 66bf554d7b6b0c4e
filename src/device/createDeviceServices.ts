import { createClickEngine } from '@/audio/createClickEngine';
import type { Services } from '@/services/Services';

import { createDeviceAudioOutput } from './audio/createDeviceAudioOutput';
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';
import { createDeviceFileTransfer } from './createDeviceFileTransfer';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceLocalNotifications } from './createDeviceLocalNotifications';
import { createDevicePlaybackNotification } from './createDevicePlaybackNotification';
import { createMmkvStorage } from './createMmkvStorage';
import { generateId } from './generateId';
import { getDeviceLocale } from './getDeviceLocale';

// These are file names on users' phones. A changed id opens an empty store.
const USER_DATA_STORE_ID = 'corrente';
const DEVICE_STATE_STORE_ID = 'device';

export function createDeviceServices(): Services {
  return {
    storage: createMmkvStorage(USER_DATA_STORE_ID),
    clickEngine: createClickEngine(createDeviceAudioOutput()),
    playbackNotification: createDevicePlaybackNotification(),
    localNotifications: createDeviceLocalNotifications(
      createMmkvStorage(DEVICE_STATE_STORE_ID),
    ),
    fileTransfer: createDeviceFileTransfer(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    clock: {
      getDate: () => new Date(),
      getMonotonicMs: () => performance.now(),
    },
    appLifecycle: createDeviceAppLifecycle(),
    getLocale: getDeviceLocale,
    generateId,
  };
}
