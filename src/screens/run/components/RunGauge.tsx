import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { usePlayback } from '@/hooks/usePlayback';

import { CadenceAdjustButton } from './CadenceAdjustButton';
import { ProgressRing } from './ProgressRing';
import { RingReadout } from './RingReadout';

const MIN_HEIGHT = 196;
const MAX_RING_SIZE = 440;
const BUTTON_RADIUS = 28;
const BUTTON_CLEARANCE = 16;
/** Leaves a margin that grows with the ring. */
const RING_FILL_RATIO = 0.94;

/** The largest centered ring that stays clear of the buttons in the bottom corners. */
function getRingSize({ width, height }: LayoutRectangle): number {
  const buttonDistance = Math.hypot(
    width / 2 - BUTTON_RADIUS,
    height / 2 - BUTTON_RADIUS,
  );
  const clearSize = 2 * (buttonDistance - BUTTON_RADIUS - BUTTON_CLEARANCE);
  const fittingSize = RING_FILL_RATIO * Math.min(width, height);
  return Math.floor(Math.min(fittingSize, clearSize, MAX_RING_SIZE));
}

type RunGaugeProps = { plan: CadencePlan; isLocked: boolean };

/** Takes the height that the rest of the screen leaves. */
export function RunGauge({ plan, isLocked }: RunGaugeProps): ReactElement {
  const [ringSize, setRingSize] = useState(MIN_HEIGHT);
  const isRest = usePlayback(state => state.position.segmentType === 'rest');
  return (
    <View
      className="grow items-center justify-center"
      style={{ minHeight: MIN_HEIGHT }}
      onLayout={event => setRingSize(getRingSize(event.nativeEvent.layout))}
    >
      <View className="absolute">
        <ProgressRing
          plan={plan}
          size={ringSize}
          color={isRest ? 'secondary' : 'accent'}
        />
      </View>
      <View className="absolute">
        <RingReadout ringSize={ringSize} />
      </View>
      {!isRest && !isLocked && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 bottom-0 flex-row justify-between"
        >
          <CadenceAdjustButton deltaSpm={-1} />
          <CadenceAdjustButton deltaSpm={1} />
        </View>
      )}
    </View>
  );
}
