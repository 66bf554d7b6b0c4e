import type { RecordType } from './recordTypes';

export type ParsedRecords<T> = {
  records: T[];
  /** The values that fail the schema, unchanged. */
  invalidValues: unknown[];
  /** The records whose key an earlier record already has. */
  duplicates: T[];
};

export function parseRecords<T>(
  values: unknown[],
  { schema, getKey, sort }: RecordType<T>,
): ParsedRecords<T> {
  const records: T[] = [];
  const invalidValues: unknown[] = [];
  const duplicates: T[] = [];
  const keys = new Set<string>();
  for (const value of values) {
    const record = schema.safeParse(value).data;
    if (record === undefined) {
      invalidValues.push(value);
      continue;
    }
    const key = getKey(record);
    (keys.has(key) ? duplicates : records).push(record);
    keys.add(key);
  }
  return { records: sort?.(records) ?? records, invalidValues, duplicates };
}
