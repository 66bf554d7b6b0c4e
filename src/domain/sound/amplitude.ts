/** The share of a sound's duration, at its end, over which it fades linearly to zero. */
export const FADE_OUT_RATIO = 0.25;

/** The factor by which an amplitude falls in `elapsedSec` if it falls by 60 dB in `decaySec`. */
export function calculateDecayFactor(
  elapsedSec: number,
  decaySec: number,
): number {
  return 0.001 ** (elapsedSec / decaySec);
}
