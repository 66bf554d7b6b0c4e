import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { usePlayback } from '@/hooks/usePlayback';
import { getRingProgress } from '@/screens/run/getRingProgress';
import { useThemeColor, type ColorToken } from '@/ui/theme/useThemeColor';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH_RATIO = 0.046;
/** The position has whole seconds, so the ring moves toward the next one on the UI thread. */
const ONE_SECOND = { duration: 1000, easing: Easing.linear };
/** A larger difference is a new phase, a skip or a return from the background. */
const MAX_DRIFT_SEC = 1.5;

type ProgressRingProps = { plan: CadencePlan; size: number; color: ColorToken };

export function ProgressRing({
  plan,
  size,
  color,
}: ProgressRingProps): ReactElement {
  const isPlaying = usePlayback(state => state.status === 'playing');
  const { playedSec, durationSec } = usePlayback(
    useShallow(state => getRingProgress(plan, state.position)),
  );
  const ratio = useSharedValue(playedSec / durationSec);

  useEffect(() => {
    const driftSec = Math.abs(ratio.get() * durationSec - playedSec);
    if (driftSec > MAX_DRIFT_SEC) ratio.set(playedSec / durationSec);
    if (isPlaying)
      ratio.set(withTiming((playedSec + 1) / durationSec, ONE_SECOND));
    return () => cancelAnimation(ratio);
  }, [ratio, playedSec, durationSec, isPlaying]);

  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - ratio.get()),
  }));
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={useThemeColor('surface')} />
        <AnimatedCircle
          {...circleProps}
          stroke={useThemeColor(isPlaying ? color : 'muted')}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}
