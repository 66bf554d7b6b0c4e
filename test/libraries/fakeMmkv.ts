import type { Configuration } from 'react-native-mmkv';

export const mmkvState = {
  values: new Map<string, string>(),
  /** Every value written since the file was truncated, removed ones included. */
  fileContents: [] as string[],
  hasChecksumError: false,
  isDiskFull: false,
};

/** react-native-mmkv's createMMKV. On a write failure set() throws, and remove() only returns false. */
export function createMMKV({ recoveryStrategy }: Configuration) {
  const { values } = mmkvState;
  if (mmkvState.hasChecksumError && recoveryStrategy !== 'recover-on-error')
    values.clear();
  return {
    getString: (key: string) => values.get(key),
    contains: (key: string) => values.has(key),
    getAllKeys: () => [...values.keys()],
    remove: (key: string) => !mmkvState.isDiskFull && values.delete(key),
    set: (key: string, value: string) => {
      if (mmkvState.isDiskFull)
        throw new Error(`Failed to set value for key "${key}"!`);
      values.set(key, value);
      mmkvState.fileContents.push(value);
    },
    clearAll: () => {
      values.clear();
      mmkvState.fileContents = [];
    },
    get length() {
      return values.size;
    },
  };
}
