/** Above the peak of a single sound, so only overlapping sounds are attenuated. */
const CEILING = 0.98;
/** The attack time: about 1.3 ms. */
const BLOCK_FRAME_COUNT = 64;
/** The gain recovers from 0.5 to 1 in about 70 ms. */
const RELEASE_PER_BLOCK = 0.01;

/** The highest gain, up to 1, that keeps the block at `start` within the ceiling. */
function getMaxGain(chunk: Float32Array, start: number): number {
  const end = Math.min(chunk.length, start + BLOCK_FRAME_COUNT);
  let peak = CEILING;
  for (let index = start; index < end; index++) {
    const sample = chunk[index] ?? 0;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return CEILING / peak;
}

function applyGainRamp(
  chunk: Float32Array,
  start: number,
  startGain: number,
  endGain: number,
): void {
  const end = Math.min(chunk.length, start + BLOCK_FRAME_COUNT);
  const gainStep = (endGain - startGain) / (end - start);
  for (let index = start, gain = startGain; index < end; index++) {
    chunk[index] = (chunk[index] ?? 0) * gain;
    gain += gainStep;
  }
}

/**
 * A lookahead limiter: it lowers the gain ahead of a peak and does not clip the waveform.
 * `previousGain` is its result for the previous chunk, or 1.
 */
export function limitPeaks(chunk: Float32Array, previousGain: number): number {
  let maxGain = getMaxGain(chunk, 0);
  let gain = Math.min(previousGain, maxGain);

  for (let start = 0; start < chunk.length; start += BLOCK_FRAME_COUNT) {
    const nextMaxGain = getMaxGain(chunk, start + BLOCK_FRAME_COUNT);
    const nextGain = Math.min(maxGain, nextMaxGain, gain + RELEASE_PER_BLOCK);
    if (gain < 1 || nextGain < 1) applyGainRamp(chunk, start, gain, nextGain);
    gain = nextGain;
    maxGain = nextMaxGain;
  }
  return gain;
}
