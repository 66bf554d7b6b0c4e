import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import {
  ToastContext,
  VisibleToastsContext,
  type Toast,
  type ToastControls,
} from './toastContext';

type ToastProviderProps = { children: ReactNode };

/** Holds the visible toasts, which ToastStack draws. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: toast =>
        setToasts(current => [
          ...current.filter(({ id }) => id !== toast.id),
          toast,
        ]),
      hideToast: toastId =>
        setToasts(current => current.filter(({ id }) => id !== toastId)),
      hideAllToasts: () => setToasts([]),
    }),
    [],
  );
  return (
    <ToastContext value={controls}>
      <VisibleToastsContext value={toasts}>{children}</VisibleToastsContext>
    </ToastContext>
  );
}
