import type { Storage } from '@/services/Storage';

export class InMemoryStorage implements Storage {
  readonly values: Map<string, string>;
  /** The key of every read and of every attempted write, in order. */
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  /** A write throws, and changes nothing, when this returns true. */
  shouldFailWrite: (key: string, writeIndex: number) => boolean = () => false;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  getString = (key: string) => {
    this.readKeys.push(key);
    return this.values.get(key);
  };

  setString = (key: string, value: string) => {
    this.recordWrite(key);
    this.values.set(key, value);
  };

  removeKey = (key: string) => {
    this.recordWrite(key);
    this.values.delete(key);
  };

  getAllKeys = () => [...this.values.keys()];

  /** The storage that the next launch finds if the process is killed now. */
  clone() {
    return new InMemoryStorage(Object.fromEntries(this.values));
  }

  private recordWrite(key: string) {
    const writeIndex = this.writtenKeys.push(key) - 1;
    if (this.shouldFailWrite(key, writeIndex)) {
      throw new Error(`Injected failure at write ${writeIndex}, key "${key}"`);
    }
  }
}
