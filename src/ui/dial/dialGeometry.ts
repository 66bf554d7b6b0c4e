import type { NumberRange } from '@/ui/numberFormats';

/** Angles are in degrees, clockwise from 12 o'clock. The arc is open at the bottom. */
export const START_DEGREES = -135;
export const SWEEP_DEGREES = 270;

/** At or below this finger speed in pt/s, one step takes FINE_DEGREES_PER_STEP. */
const FINE_SPEED = 120;
/** At or above this speed the knob turns as far as the finger. */
const DIRECT_SPEED = 500;
const FINE_DEGREES_PER_STEP = 4;

export type Point = { x: number; y: number };

export function convertValueToDegrees(
  value: number,
  range: NumberRange,
): number {
  return (
    START_DEGREES +
    (SWEEP_DEGREES * (value - range.min)) / (range.max - range.min)
  );
}

/** The point relative to the center. */
export function convertPolarToPoint(degrees: number, radius: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function convertPointToDegrees({ x, y }: Point): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

export function buildArcPath(
  fromDegrees: number,
  toDegrees: number,
  radius: number,
): string {
  const from = convertPolarToPoint(fromDegrees, radius);
  const to = convertPolarToPoint(toDegrees, radius);
  const largeArcFlag = toDegrees - fromDegrees > 180 ? 1 : 0;
  return `M${from.x} ${from.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${to.x} ${to.y}`;
}

/** The fractional change of value for a finger that moved from `fromDegrees` to `toDegrees` at `speed`. */
export function calculateValueDelta(
  fromDegrees: number,
  toDegrees: number,
  speed: number,
  range: NumberRange,
): number {
  'worklet';
  // The shorter way round, so that crossing 6 o'clock is a small turn.
  const deltaDegrees = ((toDegrees - fromDegrees + 540) % 360) - 180;
  const fineGain = 1 / FINE_DEGREES_PER_STEP;
  const directGain = (range.max - range.min) / SWEEP_DEGREES;
  const blend = Math.min(
    1,
    Math.max(0, (speed - FINE_SPEED) / (DIRECT_SPEED - FINE_SPEED)),
  );
  return deltaDegrees * (fineGain + blend * (directGain - fineGain));
}
