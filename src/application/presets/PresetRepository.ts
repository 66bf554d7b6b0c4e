import { createStore } from 'zustand/vanilla';

import type { RecordCollection } from '@/data/RecordCollection';
import type { Preset } from '@/domain/preset';
import type {
  NamedPreset,
  PresetState,
  PresetStore,
} from '@/stores/presetStore';

export function isNamedPreset<T extends Preset>(
  record: T,
): record is NamedPreset<T> {
  return record.name !== null;
}

/** One tool's current record and presets: the store, and the collection that persists it. */
export class PresetRepository<T extends Preset> {
  readonly store: PresetStore<T>;

  constructor(
    private readonly collection: RecordCollection<T>,
    private readonly defaultRecord: T,
  ) {
    this.store = createStore(() => this.readState());
  }

  /** False until the user edits the current record. */
  hasEditedCurrent(): boolean {
    return this.store.getState().current !== this.defaultRecord;
  }

  /** The records as they are stored and exported. An unedited current record is left out. */
  listRecords({ current, presets } = this.store.getState()): T[] {
    return current === this.defaultRecord ? presets : [current, ...presets];
  }

  isValid(record: T): boolean {
    return this.collection.isValid(record);
  }

  /** Throws on failure, and then leaves the store unchanged. */
  write(changes: Partial<PresetState<T>>): void {
    const state = { ...this.store.getState(), ...changes };
    this.collection.write(this.listRecords(state));
    this.store.setState(state);
  }

  /** Discards edits that exist only in memory. */
  reload(): void {
    this.store.setState(this.readState());
  }

  private readState(): PresetState<T> {
    const records = this.collection.read();
    return {
      current: records.find(({ name }) => name === null) ?? this.defaultRecord,
      presets: records.filter(isNamedPreset),
    };
  }
}
