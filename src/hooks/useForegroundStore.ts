import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Unsubscribe } from '@/services/Unsubscribe';

type ReadonlyStore<State> = {
  getState: () => State;
  subscribe: (onChange: () => void) => Unsubscribe;
};

/**
 * zustand's `useStore`, except that a change in the background renders only when the app returns.
 * On a locked Android phone, the native updates of each render would queue without bound.
 */
export function useForegroundStore<State, Slice>(
  store: ReadonlyStore<State>,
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
