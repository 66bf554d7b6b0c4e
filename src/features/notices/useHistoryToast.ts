import { useEffect, useRef } from 'react';

import { useApplication } from '@/hooks/useApplication';
import type { Unsubscribe } from '@/services/Unsubscribe';
import type { HistoryState } from '@/stores/historyStore';
import { useToast, type Toast } from '@/ui/toast/toastContext';

type ShowHistoryToast = (
  toast: Toast,
  isCurrent: (state: HistoryState) => boolean,
) => void;

/**
 * Returns a function that shows a toast for as long as `isCurrent` holds. Each call replaces the
 * previous condition. The history is not loaded before the first call.
 */
export function useHistoryToast(): ShowHistoryToast {
  const { history } = useApplication();
  const { showToast, hideToast } = useToast();
  const unsubscribeRef = useRef<Unsubscribe>(null);
  useEffect(() => () => unsubscribeRef.current?.(), []);

  return (toast, isCurrent) => {
    const store = history.getStore();
    if (!isCurrent(store.getState())) return;
    showToast(toast);
    unsubscribeRef.current?.();
    unsubscribeRef.current = store.subscribe(state => {
      if (isCurrent(state)) return;
      unsubscribeRef.current?.();
      hideToast(toast.id);
    });
  };
}
