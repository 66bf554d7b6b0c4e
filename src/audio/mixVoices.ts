/** One sounding click. Offsets are frames from the start of the chunk and can be negative. */
export type Voice = {
  samples: Float32Array;
  gain: number;
  offset: number;
  /** Where the next click of the same layer starts to fade this one. */
  fadeOffset: number;
};

/** Adds the frames `[start, end)` of `chunk`. */
function addVoice(
  chunk: Float32Array,
  { samples, gain, offset, fadeOffset }: Voice,
  start: number,
  end: number,
  fadeFrameCount: number,
): void {
  const sustainEnd = Math.min(end, fadeOffset);
  let index = start;
  for (; index < sustainEnd; index++) {
    chunk[index] = (chunk[index] ?? 0) + (samples[index - offset] ?? 0) * gain;
  }
  for (; index < end; index++) {
    const fadedGain = gain * (1 - (index - fadeOffset) / fadeFrameCount);
    chunk[index] =
      (chunk[index] ?? 0) + (samples[index - offset] ?? 0) * fadedGain;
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
  let mixedEnd = 0;

  for (const voice of voices) {
    const start = Math.max(0, voice.offset);
    const end = Math.min(
      chunk.length,
      voice.offset + voice.samples.length,
      voice.fadeOffset + fadeFrameCount,
    );
    if (end <= start) continue;
    addVoice(chunk, voice, start, end, fadeFrameCount);
    hasOverlap ||= start < mixedEnd;
    mixedEnd = Math.max(mixedEnd, end);
  }
  return hasOverlap;
}
