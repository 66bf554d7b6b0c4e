import { clampToRange, type IntegerRange } from './integerRange';

const MAX_TAP_COUNT = 8;

/** A longer gap starts a new series of taps. */
export const MAX_TAP_GAP_MS = 2000;

/** The series of taps that ends with `timeMs`, a time on the monotonic clock. */
export function appendTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): number[] {
  const gapMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (gapMs < 0 || gapMs > MAX_TAP_GAP_MS) return [timeMs];
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Taps per minute at the mean interval, within `range`. It is `null` until two taps have different times. */
export function calculateTapRate(
  tapTimesMs: readonly number[],
  range: IntegerRange,
): number | null {
  const spanMs = (tapTimesMs.at(-1) ?? 0) - (tapTimesMs[0] ?? 0);
  if (spanMs <= 0) return null;
  const meanIntervalMs = spanMs / (tapTimesMs.length - 1);
  return clampToRange(Math.round(60_000 / meanIntervalMs), range);
}
