import type { Storage } from '@/services/Storage';

export const localStorageAdapter: Storage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  removeKey: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** Holds sample data, which must not replace what localStorage has and can exceed its quota. */
export function createMemoryStorage(
  initialValues: Record<string, string>,
): Storage {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
