import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

/** True from the system text size at which a full row of text no longer fits a phone. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
