import {
  CHUNK_SEC,
  getChunkFrameCount,
  LOOKAHEAD_SEC,
  START_DELAY_SEC,
} from './audioTiming';
import type { ClickMixer } from './ClickMixer';
import { limitPeaks } from './limitPeaks';

/** The most chunks that are mixed ahead of the played position, however far the caller commits. */
export const MAX_QUEUED_CHUNK_COUNT = Math.ceil(
  (LOOKAHEAD_SEC + START_DELAY_SEC) / CHUNK_SEC,
);

type Slot = { chunkIndex: number; samples: Float32Array; limiterGain: number };

/** One more than the queue holds, for the limiter gain of the chunk before it. */
const SLOT_COUNT = MAX_QUEUED_CHUNK_COUNT + 1;

/** Cuts the session into chunks, the first at `originFrame`, and renders them into reused buffers. */
export class ChunkRenderer {
  private readonly chunkFrameCount: number;
  private readonly slots: Slot[] = [];

  constructor(
    private readonly mixer: ClickMixer,
    private readonly originFrame: number,
    private readonly sampleRateHz: number,
  ) {
    this.chunkFrameCount = getChunkFrameCount(sampleRateHz);
  }

  getStartFrame(chunkIndex: number): number {
    return this.originFrame + chunkIndex * this.chunkFrameCount;
  }

  getChunkIndex(frame: number): number {
    return Math.floor((frame - this.originFrame) / this.chunkFrameCount);
  }

  /** The result is valid until another `SLOT_COUNT` consecutive chunks are rendered. */
  renderChunk(chunkIndex: number): Float32Array {
    const samples =
      this.slots[chunkIndex % SLOT_COUNT]?.samples ??
      new Float32Array(this.chunkFrameCount);
    const hasOverlap = this.mixer.mixChunk(
      samples,
      this.getStartFrame(chunkIndex),
      this.sampleRateHz,
    );
    const previousGain = this.getLimiterGain(chunkIndex - 1);
    const limiterGain =
      hasOverlap || previousGain < 1 ? limitPeaks(samples, previousGain) : 1;
    this.slots[chunkIndex % SLOT_COUNT] = { chunkIndex, samples, limiterGain };
    return samples;
  }

  private getLimiterGain(chunkIndex: number): number {
    const slot = this.slots[chunkIndex % SLOT_COUNT];
    return slot?.chunkIndex === chunkIndex ? slot.limiterGain : 1;
  }
}
