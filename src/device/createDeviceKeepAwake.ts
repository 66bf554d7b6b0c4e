import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/Services';

import { createLatestValueQueue } from './createLatestValueQueue';

const KEEP_AWAKE_TAG = 'session';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    setEnabled: createLatestValueQueue(async (isEnabled: boolean) => {
      // Android rejects both calls while there is no activity. A tag that is left over from
      // that would keep activate() from setting the flag on the next activity's window.
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
      if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    }),
  };
}
