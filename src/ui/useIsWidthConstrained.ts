import { useHasLargeText } from './useHasLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** True when a row has less room than usual for its text: on the smallest phones, or at a large text size. */
export function useIsWidthConstrained(): boolean {
  const isNarrow = useIsNarrowWindow();
  return useHasLargeText() || isNarrow;
}
