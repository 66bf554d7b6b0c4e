import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useServices } from '@/services/ServicesContext';

/**
 * zustand's `useStore`, except that a change in the background renders only when the app returns.
 * On a locked Android phone, the native updates of each render would queue without bound.
 */
export function useForegroundStore<State, Slice>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selector: (state: State) => Slice,
): Slice {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyIfActive = (): void => {
        if (appLifecycle.isActive()) onChange();
      };
      const unsubscribeStore = store.subscribe(notifyIfActive);
      const unsubscribeLifecycle = appLifecycle.onActiveChange(notifyIfActive);
      return () => {
        unsubscribeStore();
        unsubscribeLifecycle();
      };
    },
    [store, appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
