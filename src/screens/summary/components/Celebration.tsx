import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColor, type ColorToken } from '@/ui/theme/useThemeColor';

const DURATION_MS = 900;
const SPARK_COUNT = 10;
const SPARK_RADIUS = 46;
/** Dashes of nearly no length, with round caps, make a ring of dots from one circle. */
const SPARK_DASHES = [0.1, (2 * Math.PI * SPARK_RADIUS) / SPARK_COUNT - 0.1];

type CelebrationProps = {
  delayMs: number;
  sparkColor: ColorToken;
  children: ReactNode;
};

/** Scales `children` in once, inside a ring of sparks that spreads and fades. */
export function Celebration({
  delayMs,
  sparkColor,
  children,
}: CelebrationProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: DURATION_MS, easing })),
    );
  }, [progress, delayMs]);

  const sparkStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.5, 1.4]) },
      { rotate: `${progress.get() * 30}deg` },
    ],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1.12, 1]) },
    ],
  }));

  return (
    <View aria-hidden className="size-14.5 items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, sparkStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle
            cx={50}
            cy={50}
            r={SPARK_RADIUS}
            fill="none"
            stroke={useThemeColor(sparkColor)}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray={SPARK_DASHES}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}
