import { useEffect, useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { NumberRange } from '@/ui/numberFormats';

import { calculateValueDelta, convertPointToDegrees } from './dialGeometry';

/** The width of the band, inside the dial's edge, in which a touch turns the dial. */
const GRIP_WIDTH = 48;
/** Near the center a small movement is a large angle. */
const MIN_DRAG_RADIUS = 24;

type DialGestureOptions = {
  size: number;
  value: number;
  range: NumberRange;
  isEnabled: boolean;
  onChange: (value: number) => void;
  testID: string;
};

/** A turn relative to where the drag starts. A touch off the ring is left to the scroll view. */
export function useDialGesture({
  size,
  value,
  range,
  isEnabled,
  onChange,
  testID,
}: DialGestureOptions): GestureType {
  const currentValue = useSharedValue(value);
  const dragValue = useSharedValue(value);
  const dragDegrees = useSharedValue(0);
  useEffect(() => currentValue.set(value), [currentValue, value]);

  return useMemo(() => {
    const radius = size / 2;
    return Gesture.Pan()
      .withTestId(testID)
      .enabled(isEnabled)
      .manualActivation(true)
      .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
        const distance = touch
          ? Math.hypot(touch.x - radius, touch.y - radius)
          : 0;
        if (distance >= radius - GRIP_WIDTH && distance <= radius)
          stateManager.activate();
        else stateManager.fail();
      })
      .onStart(({ x, y }) => {
        dragValue.set(currentValue.get());
        dragDegrees.set(
          convertPointToDegrees({ x: x - radius, y: y - radius }),
        );
      })
      .onUpdate(({ x, y, velocityX, velocityY }) => {
        const point = { x: x - radius, y: y - radius };
        const previousDegrees = dragDegrees.get();
        dragDegrees.set(convertPointToDegrees(point));
        if (Math.hypot(point.x, point.y) < MIN_DRAG_RADIUS) return;

        const previousValue = dragValue.get();
        const delta = calculateValueDelta(
          previousDegrees,
          dragDegrees.get(),
          Math.hypot(velocityX, velocityY),
          range,
        );
        const nextValue = Math.min(
          range.max,
          Math.max(range.min, previousValue + delta),
        );
        dragValue.set(nextValue);
        if (Math.round(nextValue) !== Math.round(previousValue))
          scheduleOnRN(onChange, Math.round(nextValue));
      });
  }, [
    size,
    range,
    isEnabled,
    onChange,
    testID,
    currentValue,
    dragValue,
    dragDegrees,
  ]);
}
