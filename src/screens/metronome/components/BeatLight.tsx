import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { BeatEvent } from '@/application/playback/PlaybackController';
import { useBeatListener } from '@/hooks/useBeatListener';
import { usePulse } from '@/hooks/usePulse';

/** The share of the interval to the next beat in which the light decays. */
const DECAY_RATIO = 0.95;
const MAX_DECAY_SEC = 1;

type BeatLightProps = Pick<BeatEvent, 'lane' | 'index'> & {
  children: ReactNode;
};

/** Covers its parent with `children` when its beat is heard, and fades on the UI thread without rendering. */
export function BeatLight({
  lane,
  index,
  children,
}: BeatLightProps): ReactElement {
  const { intensity, startPulse } = usePulse();
  useBeatListener(event => {
    if (event.lane === lane && event.index === index)
      startPulse(Math.min(MAX_DECAY_SEC, event.intervalSec * DECAY_RATIO));
  });
  const pulseStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      testID={`metronome-${lane}-${index + 1}-light`}
      style={[StyleSheet.absoluteFill, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
