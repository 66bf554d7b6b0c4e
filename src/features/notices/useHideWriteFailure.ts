import { useToast } from '@/ui/toast/toastContext';

export const WRITE_FAILED_TOAST_ID = 'write-failed';

/** Returns the function to call before a write is tried again, so that a success does not leave the error showing. */
export function useHideWriteFailure(): () => void {
  const { hideToast } = useToast();
  return () => hideToast(WRITE_FAILED_TOAST_ID);
}
