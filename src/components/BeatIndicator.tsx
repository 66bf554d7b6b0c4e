import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBeatListener } from '@/hooks/useBeatListener';
import { usePulse } from '@/hooks/usePulse';
import { useThemeColor, type ColorToken } from '@/ui/theme/useThemeColor';

const IDLE_OPACITY = 0.25;
const MAX_PULSE_SEC = 0.25;

type BeatIndicatorProps = { size: number; color: ColorToken; testID?: string };

/** A dot that lights on each audible beat. */
export function BeatIndicator({
  size,
  color,
  testID,
}: BeatIndicatorProps): ReactElement {
  const { intensity, startPulse } = usePulse();
  useBeatListener(({ lane, level, intervalSec }) => {
    if (lane === 'beat' && level !== 'mute')
      startPulse(Math.min(MAX_PULSE_SEC, intervalSec * 0.8));
  });
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: IDLE_OPACITY + (1 - IDLE_OPACITY) * intensity.get(),
  }));
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useThemeColor(color),
  };
  return <Animated.View testID={testID} style={[dotStyle, pulseStyle]} />;
}
