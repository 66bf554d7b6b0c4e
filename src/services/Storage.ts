/** A synchronous key-value store. Every write is atomic and throws on failure. */
export type Storage = {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  getAllKeys: () => string[];
};
