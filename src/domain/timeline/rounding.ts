/**
 * Absorbs floating-point error in seconds and in beats, so that 59.9999999999 s counts as 60 s.
 * It is far below one audio frame (2e-5 s) and far above the error after five hours (1e-11 s).
 */
export const TOLERANCE = 1e-7;

export function floorWithTolerance(value: number): number {
  return Math.floor(value + TOLERANCE);
}

export function ceilWithTolerance(value: number): number {
  // Adding 0 turns the -0 that Math.ceil returns for (-1, 0) into 0.
  return Math.ceil(value - TOLERANCE) + 0;
}

export function roundWithTolerance(value: number): number {
  return Math.round(value + TOLERANCE);
}
