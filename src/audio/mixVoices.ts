/** One sounding click. Offsets are frames from the start of the chunk and can be negative. */
export type Voice = {
  /** Already scaled by the click's gain. */
  samples: Float32Array;
  offset: number;
  /** Where the next click of the same layer starts to fade this one. */
  fadeOffset: number;
};

function addSamples(target: Float32Array, source: Float32Array): void {
  const { length } = source;
  for (let index = 0; index < length; index++) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0);
  }
}

function addFadingSamples(
  target: Float32Array,
  source: Float32Array,
  startGain: number,
  gainStep: number,
): void {
  const { length } = source;
  for (let index = 0, gain = startGain; index < length; index++) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0) * gain;
    gain -= gainStep;
  }
}

/** Overwrites `chunk` with the sum of `voices`, which ascend by offset. Returns whether any overlap. */
export function mixVoices(
  chunk: Float32Array,
  voices: readonly Voice[],
  fadeFrameCount: number,
): boolean {
  chunk.fill(0);
  let hasOverlap = false;
  /** `chunk` is silent from this offset on. */
  let mixedEnd = 0;

  for (const { samples, offset, fadeOffset } of voices) {
    const start = Math.max(0, offset);
    const end = Math.min(
      chunk.length,
      offset + samples.length,
      fadeOffset + fadeFrameCount,
    );
    if (end <= start) continue;
    const fadeStart = Math.min(end, Math.max(start, fadeOffset));
    const copyStart = Math.min(fadeStart, Math.max(start, mixedEnd));
    const getSamples = (from: number, to: number): Float32Array =>
      samples.subarray(from - offset, to - offset);

    addSamples(chunk.subarray(start), getSamples(start, copyStart));
    // Without a JIT, a native copy onto silence is far cheaper than a loop.
    chunk.set(getSamples(copyStart, fadeStart), copyStart);
    addFadingSamples(
      chunk.subarray(fadeStart),
      getSamples(fadeStart, end),
      1 - (fadeStart - fadeOffset) / fadeFrameCount,
      1 / fadeFrameCount,
    );
    hasOverlap ||= start < mixedEnd;
    mixedEnd = Math.max(mixedEnd, end);
  }
  return hasOverlap;
}
