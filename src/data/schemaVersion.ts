import type { Storage } from '@/services/Storage';

/**
 * The version of the store and of the export file. docs/data-format.md says when it changes.
 * Each version has a store and an export in test/fixtures/, which every later release must open.
 */
export const SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_KEY = 'schemaVersion';

/** True when a later release wrote the store, in a format that this one could damage. */
export function hasNewerSchemaVersion(storage: Storage): boolean {
  return Number(storage.getString(SCHEMA_VERSION_KEY)) > SCHEMA_VERSION;
}

/** Precedes every write: throws if the store is newer, and otherwise stores SCHEMA_VERSION. */
export function ensureSchemaVersion(storage: Storage): void {
  const storedVersion = storage.getString(SCHEMA_VERSION_KEY);
  if (storedVersion === String(SCHEMA_VERSION)) return;
  if (hasNewerSchemaVersion(storage)) {
    throw new Error(
      `The store is read-only: schemaVersion must be at most ${SCHEMA_VERSION}, received ${storedVersion}`,
    );
  }
  storage.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
}
