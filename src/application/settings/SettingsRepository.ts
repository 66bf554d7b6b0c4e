import { createStore } from 'zustand/vanilla';

import type { StoredValue } from '@/data/StoredValue';
import type { AppSettings } from '@/domain/settings/appSettings';
import type { SettingsStore } from '@/stores/settingsStore';

/** The settings store, and the key that persists it. */
export class SettingsRepository {
  readonly store: SettingsStore;

  constructor(private readonly storedSettings: StoredValue<AppSettings>) {
    this.store = createStore(() => storedSettings.read());
  }

  /** Throws on failure, and then leaves the store unchanged. */
  write(patch: Partial<AppSettings>): void {
    this.storedSettings.write({ ...this.store.getState(), ...patch });
    this.reload();
  }

  reload(): void {
    this.store.setState(this.storedSettings.read(), true);
  }
}
