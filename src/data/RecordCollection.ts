import type { Storage } from '@/services/Storage';

import { parseRecords, type ParsedRecords } from './parseRecords';
import type { RecordType } from './recordTypes';
import { StoredValue } from './StoredValue';

/** A JSON array of records. Invalid and duplicate entries are hidden, and kept by every write. */
export class RecordCollection<T> {
  private readonly stored: StoredValue<ParsedRecords<T>>;

  constructor(
    storage: Storage,
    key: string,
    private readonly type: RecordType<T>,
  ) {
    this.stored = new StoredValue<ParsedRecords<T>>(storage, key, {
      defaultValue: { records: [], invalidValues: [], duplicates: [] },
      decode: json =>
        Array.isArray(json) ? parseRecords(json, type) : undefined,
      encode: ({ records, invalidValues, duplicates }) => [
        ...records,
        ...duplicates,
        ...invalidValues,
      ],
    });
  }

  /** Returns the same array until the next write. */
  read(): T[] {
    return this.stored.read().records;
  }

  find(key: string): T | undefined {
    return this.read().find(record => this.type.getKey(record) === key);
  }

  /** False for a record that the next launch would hide. */
  isValid(record: T): boolean {
    return this.type.schema.safeParse(record).success;
  }

  /** Replaces all records. Like every write, it throws on failure and then changes nothing. */
  write(records: T[]): void {
    const { getKey } = this.type;
    const { invalidValues, duplicates } = this.stored.read();
    this.stored.write({
      records,
      invalidValues,
      // A duplicate is removed with its record, which it would otherwise bring back.
      duplicates: duplicates.filter(duplicate =>
        records.some(record => getKey(record) === getKey(duplicate)),
      ),
    });
  }

  /** Replaces the record that has the same key, or adds `record` at the start. */
  upsert(record: T): void {
    this.write([record, ...this.readExcept(this.type.getKey(record))]);
  }

  /** Writes nothing when no record has `key`. */
  remove(key: string): void {
    if (this.find(key)) this.write(this.readExcept(key));
  }

  clearCache(): void {
    this.stored.clearCache();
  }

  private readExcept(key: string): T[] {
    return this.read().filter(record => this.type.getKey(record) !== key);
  }
}
