/** The duration of one PCM buffer in the output queue. */
export const CHUNK_SEC = 0.1;

/** How far past the played position the caller commits clicks. A shorter JS stall is inaudible. */
export const LOOKAHEAD_SEC = 2;

/** The time between the start call and the first frame, so that the first click is not cut. */
export const START_DELAY_SEC = 0.15;

/** Audio this close to the played position is never rewritten. */
export const REWRITE_MARGIN_SEC = 0.15;

export function getChunkFrameCount(sampleRateHz: number): number {
  return Math.round(CHUNK_SEC * sampleRateHz);
}
