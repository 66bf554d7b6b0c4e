import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';

import { COLUMN_CLASS } from '@/ui/theme/layout';

import { ToastCard } from './ToastCard';
import { useToast, VisibleToastsContext } from './toastContext';

const TOP_MARGIN = 4;
/** The tab bar and a screen's pinned action, which a toast never covers. */
const BOTTOM_MARGIN = 134;

type ToastStackProps = { toastType: 'error' | 'result' };

/** Draws the errors at the top of the window, or the other toasts at its bottom. */
export function ToastStack({ toastType }: ToastStackProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  const isErrorStack = toastType === 'error';
  const toasts = useContext(VisibleToastsContext).filter(
    ({ isError = false }) => isError === isErrorStack,
  );
  return (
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
        className={twJoin(
          COLUMN_CLASS,
          'flex-1 gap-1',
          !isErrorStack && 'justify-end',
        )}
      >
        {toasts.map(toast => (
          <ToastCard key={toast.id} toast={toast} onHide={hideToast} />
        ))}
      </View>
    </View>
  );
}
