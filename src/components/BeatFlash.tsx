import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBeatListener } from '@/hooks/useBeatListener';
import { usePulse } from '@/hooks/usePulse';
import { useThemeColor } from '@/ui/theme/useThemeColor';

const FLASH_SEC = 0.12;
const PEAK_OPACITY = 0.35;

/** The visual flash: a tint over the whole screen. */
export function BeatFlash(): ReactElement {
  const { intensity, startPulse } = usePulse();
  useBeatListener(({ shouldFlash }) => {
    if (shouldFlash) startPulse(FLASH_SEC);
  });
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: PEAK_OPACITY * intensity.get(),
  }));
  const backgroundColor = useThemeColor('accent');
  return (
    <Animated.View
      pointerEvents="none"
      testID="beat-flash"
      style={[StyleSheet.absoluteFill, { backgroundColor }, pulseStyle]}
    />
  );
}
