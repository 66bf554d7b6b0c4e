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
    const result = schema.safeParse(value);
    if (result.success) {
      const key = getKey(result.data);
      (keys.has(key) ? duplicates : records).push(result.data);
      keys.add(key);
    } else {
      invalidValues.push(value);
    }
  }
  return { records: sort?.(records) ?? records, invalidValues, duplicates };
}
