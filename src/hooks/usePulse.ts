import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

type Pulse = {
  /** 1 at the start of a pulse, then falling to 0 on the UI thread. */
  intensity: SharedValue<number>;
  startPulse: (durationSec: number) => void;
};

/** Drive only opacity or color with it: a fade is not motion, so it also runs with reduced motion. */
export function usePulse(): Pulse {
  const intensity = useSharedValue(0);
  const reduceMotion = ReduceMotion.Never;
  const startPulse = (durationSec: number): void =>
    intensity.set(
      withSequence(
        reduceMotion,
        withTiming(1, { duration: 0, reduceMotion }),
        withTiming(0, {
          duration: durationSec * 1000,
          easing: Easing.in(Easing.cubic),
          reduceMotion,
        }),
      ),
    );
  return { intensity, startPulse };
}
