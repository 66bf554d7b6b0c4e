import { createMMKV } from 'react-native-mmkv';

import type { Storage } from '@/services/Storage';

/** Opens the store in the file named `id`. */
export function createMmkvStorage(id: string): Storage {
  // The default strategy discards the whole store after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => {
      // remove() returns false both for a missing key and for a failed write.
      if (mmkv.contains(key) && !mmkv.remove(key)) {
        throw new Error(`Failed to remove key "${key}" from store "${id}"`);
      }
      // MMKV appends, so removed values stay in the file until it is compacted or truncated.
      if (mmkv.length === 0) mmkv.clearAll();
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
