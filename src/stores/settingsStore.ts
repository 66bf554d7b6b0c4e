import type { StoreApi } from 'zustand/vanilla';

import type { AppSettings } from '@/domain/settings/appSettings';

export type SettingsStore = StoreApi<AppSettings>;
