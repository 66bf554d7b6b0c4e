import { createContext, useContext } from 'react';

export type Toast = {
  /** A toast replaces the one that has the same id. */
  id: string;
  title: string;
  message?: string;
  /** An error appears at the top, clear of sheets and the keyboard. With an action it stays until dismissed. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Called when the text is pressed. */
  onPress?: () => void;
};

export type ToastControls = {
  showToast: (toast: Toast) => void;
  hideToast: (id: string) => void;
  hideAllToasts: () => void;
};

export const ToastContext = createContext<ToastControls | null>(null);

export const VisibleToastsContext = createContext<Toast[]>([]);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
