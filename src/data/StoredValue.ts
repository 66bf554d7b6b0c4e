import { parseJson } from '@/domain/parseJson';
import type { Storage } from '@/services/Storage';

import { ensureSchemaVersion } from './schemaVersion';

/** The decoded JSON value of one key. Storage is read at the first access, not before. */
export class StoredValue<T> {
  private cache: { value: T; corruptText?: string } | null = null;

  constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly codec: {
      defaultValue: T;
      /** Returns `undefined` when `json` has the wrong shape. */
      decode: (json: unknown) => T | undefined;
      encode: (value: T) => unknown;
    },
  ) {}

  read(): T {
    return this.load().value;
  }

  /** Throws on failure, and `read` then still returns the previous value. */
  write(value: T): void {
    const { corruptText } = this.load();
    ensureSchemaVersion(this.storage);
    if (corruptText !== undefined) this.backUpCorruptText(corruptText);
    this.storage.setString(this.key, JSON.stringify(this.codec.encode(value)));
    this.cache = { value };
  }

  clearCache(): void {
    this.cache = null;
  }

  private load(): { value: T; corruptText?: string } {
    if (this.cache) return this.cache;
    const text = this.storage.getString(this.key);
    const value =
      text === undefined ? undefined : this.codec.decode(parseJson(text));
    this.cache =
      value === undefined
        ? { value: this.codec.defaultValue, corruptText: text }
        : { value };
    return this.cache;
  }

  /** Writes to `<key>.corrupt`, with the suffix repeated while that key holds another backup. */
  private backUpCorruptText(text: string): void {
    let backupKey = `${this.key}.corrupt`;
    while ((this.storage.getString(backupKey) ?? text) !== text) {
      backupKey += '.corrupt';
    }
    this.storage.setString(backupKey, text);
  }
}
