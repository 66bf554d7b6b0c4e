import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';
import type { HistoryState } from '@/stores/historyStore';

/** The history, whose changes render only while the screen is focused. A tab stays mounted when it is left. */
export function useFocusedHistory(): HistoryState {
  const navigation = useNavigation();
  const store = useApplication().history.getStore();
  const focusedStore = useMemo(
    () => ({
      getState: store.getState,
      subscribe: (onChange: () => void) => {
        const unsubscribeFocus = navigation.addListener('focus', onChange);
        const unsubscribeStore = store.subscribe(() => {
          if (navigation.isFocused()) onChange();
        });
        return () => {
          unsubscribeFocus();
          unsubscribeStore();
        };
      },
    }),
    [store, navigation],
  );
  return useForegroundStore(focusedStore, state => state);
}
