import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_CLASS } from '@/ui/theme/layout';

import { ToastCard } from './ToastCard';
import { ToastContext, type Toast, type ToastControls } from './toastContext';

const TOP_MARGIN = 8;
/** The tab bar and a screen's pinned action, which a toast never covers. */
const BOTTOM_MARGIN = 138;

type ToastProviderProps = { children: ReactNode };

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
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
  const renderToast = (toast: Toast): ReactElement => (
    <ToastCard key={toast.id} toast={toast} onHide={controls.hideToast} />
  );

  return (
    <ToastContext value={controls}>
      {children}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={{
          top: insets.top + TOP_MARGIN,
          bottom: insets.bottom + BOTTOM_MARGIN,
        }}
      >
        <View
          pointerEvents="box-none"
          className={`${COLUMN_CLASS} flex-1 gap-2`}
        >
          {toasts.filter(toast => toast.isError).map(renderToast)}
          <View pointerEvents="none" className="flex-1" />
          {toasts.filter(toast => !toast.isError).map(renderToast)}
        </View>
      </View>
    </ToastContext>
  );
}
