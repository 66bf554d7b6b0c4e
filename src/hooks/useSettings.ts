import type { AppSettings } from '@/domain/settings/appSettings';

import { useApplication } from './useApplication';
import { useForegroundStore } from './useForegroundStore';

export function useSettings<Slice>(
  selector: (settings: AppSettings) => Slice,
): Slice {
  return useForegroundStore(useApplication().settings.store, selector);
}
