import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';

export const HOLD_DELAY_MS = 350;
const FIRST_INTERVAL_MS = 160;
const MIN_INTERVAL_MS = 30;
const INTERVAL_FACTOR = 0.9;
/** A finger drifts during a long hold. */
const MAX_DRIFT = 24;

type HoldToRepeat = { gesture: GestureType; isHolding: boolean };

/** Calls `onRepeat` at a rising rate while the returned gesture is held. */
export function useHoldToRepeat(
  onRepeat: () => void,
  isEnabled: boolean,
  testID: string,
): HoldToRepeat {
  const [isHolding, setIsHolding] = useState(false);
  const emitRepeat = useEffectEvent(onRepeat);

  useEffect(() => {
    if (!isHolding || !isEnabled) return;
    let timeout: ReturnType<typeof setTimeout>;
    const runRepeat = (intervalMs: number): void => {
      emitRepeat();
      const nextIntervalMs = Math.max(
        MIN_INTERVAL_MS,
        intervalMs * INTERVAL_FACTOR,
      );
      timeout = setTimeout(() => runRepeat(nextIntervalMs), intervalMs);
    };
    runRepeat(FIRST_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isHolding, isEnabled]);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(testID)
        .runOnJS(true)
        .minDuration(HOLD_DELAY_MS)
        .maxDistance(MAX_DRIFT)
        .onStart(() => setIsHolding(true))
        .onFinalize(() => setIsHolding(false)),
    [testID],
  );

  return { gesture, isHolding };
}
