import type { AudioOutput, AudioQueue } from '@/services/AudioOutput';

import { REWRITE_MARGIN_SEC, START_DELAY_SEC } from './audioTiming';
import { ChunkRenderer, MAX_QUEUED_CHUNK_COUNT } from './ChunkRenderer';
import type { ClickMixer } from './ClickMixer';

/** The audio thread sees a queue change at its next render quantum of 128 frames. */
const DEADLINE_FRAME_COUNT = 256;
/** The time allowed for dequeuing chunks and enqueuing their mixed replacements. */
const SWAP_MARGIN_SEC = 0.03;

/**
 * The audio from one start to the next pause. It keeps an output queue filled and
 * aligned with session time. Frames are session frames unless named output frames.
 */
export class ChunkStream {
  private readonly sampleRateHz: number;
  private readonly renderer: ChunkRenderer;
  private queue: AudioQueue;
  /** Output frame minus session frame. It is fixed at the start and never changes. */
  private outputFrameOffset = 0;
  /** The current queue has received the chunks `[firstChunkIndex, endChunkIndex)`. */
  private firstChunkIndex = 0;
  private endChunkIndex = 0;
  /** The first chunk that holds cancelled clicks. */
  private staleChunkIndex = Infinity;

  constructor(
    private readonly output: AudioOutput,
    private readonly mixer: ClickMixer,
    fromSec: number,
    private readonly onChunkEnded: () => void,
  ) {
    this.sampleRateHz = output.getSampleRateHz();
    const originFrame = this.toFrame(fromSec);
    this.renderer = new ChunkRenderer(mixer, originFrame, this.sampleRateHz);
    this.queue = output.createQueue(onChunkEnded);
  }

  /** Enqueues first and then reads the clock, so that slow mixing cannot delay the first click. */
  start(committedSec: number): void {
    const originFrame = this.renderer.getStartFrame(0);
    this.mixer.removePastClicks(originFrame, originFrame, this.sampleRateHz);
    const chunkCount = Math.max(1, this.getFillEndIndex(0, committedSec));
    this.enqueueChunks(this.renderChunks(0, chunkCount));

    const outputFrame =
      this.output.getCurrentFrame() + this.toFrame(START_DELAY_SEC);
    this.outputFrameOffset = outputFrame - originFrame;
    this.queue.start(outputFrame);
    if (this.isPastDeadline(0)) this.replaceQueue();
  }

  stop(): void {
    this.queue.stop();
  }

  getPositionSec(): number {
    return this.getPlayedFrame() / this.sampleRateHz;
  }

  getEarliestEditSec(): number {
    const chunkIndex = this.getChunkIndexAfter(REWRITE_MARGIN_SEC);
    return this.renderer.getStartFrame(chunkIndex) / this.sampleRateHz;
  }

  invalidateFrom(timeSec: number): void {
    const chunkIndex = this.renderer.getChunkIndex(this.toFrame(timeSec));
    this.staleChunkIndex = Math.min(this.staleChunkIndex, chunkIndex);
  }

  /** Rewrites the stale chunks and appends those that end by `committedSec`. */
  fillQueue(committedSec: number): void {
    if (this.isPastDeadline(this.endChunkIndex)) this.replaceQueue();
    this.removePastClicks();
    const fillEndIndex = this.getFillEndIndex(
      this.getChunkIndexAfter(0),
      committedSec,
    );
    this.rewriteStaleChunks(fillEndIndex);

    while (this.endChunkIndex < fillEndIndex) {
      const chunkIndex = this.endChunkIndex;
      this.enqueueChunks(this.renderChunks(chunkIndex, chunkIndex + 1));
      if (this.isPastDeadline(chunkIndex)) this.replaceQueue();
    }
  }

  /** Continues on a new queue at the original offset, and skips the clicks in between. */
  replaceQueue(): void {
    do {
      this.queue.stop();
      this.queue = this.output.createQueue(this.onChunkEnded);
      const chunkIndex = this.getChunkIndexAfter(START_DELAY_SEC);
      this.firstChunkIndex = chunkIndex;
      this.endChunkIndex = chunkIndex;
      this.removePastClicks();
      // The chunk may be uncommitted, but an empty queue would never fire another event.
      this.enqueueChunks(this.renderChunks(chunkIndex, chunkIndex + 1));
      this.queue.start(
        this.renderer.getStartFrame(chunkIndex) + this.outputFrameOffset,
      );
    } while (this.isPastDeadline(this.firstChunkIndex));
  }

  /** Mixes before it dequeues, so the queue stays full while the replacements are mixed. */
  private rewriteStaleChunks(fillEndIndex: number): void {
    const staleIndex = Math.max(this.staleChunkIndex, this.getSwapIndex());
    this.staleChunkIndex = Infinity;
    if (staleIndex >= this.endChunkIndex) return;

    const chunks = this.renderChunks(
      staleIndex,
      Math.min(fillEndIndex, this.endChunkIndex),
    );
    const swapIndex = Math.max(staleIndex, this.getSwapIndex());
    if (swapIndex >= this.endChunkIndex) return;

    for (; this.endChunkIndex > swapIndex; this.endChunkIndex--) {
      this.queue.dequeueLast();
    }
    this.enqueueChunks(chunks.slice(swapIndex - staleIndex));
    if (this.isPastDeadline(swapIndex)) this.replaceQueue();
  }

  private renderChunks(startIndex: number, endIndex: number): Float32Array[] {
    return Array.from({ length: Math.max(0, endIndex - startIndex) }, (_, i) =>
      this.renderer.renderChunk(startIndex + i),
    );
  }

  private enqueueChunks(chunks: readonly Float32Array[]): void {
    chunks.forEach(samples => this.queue.enqueue(samples));
    this.endChunkIndex += chunks.length;
  }

  private removePastClicks(): void {
    this.mixer.removePastClicks(
      this.renderer.getStartFrame(this.firstChunkIndex),
      this.getPlayedFrame(),
      this.sampleRateHz,
    );
  }

  private getFillEndIndex(nextIndex: number, committedSec: number): number {
    return Math.min(
      this.renderer.getChunkIndex(this.toFrame(committedSec)),
      nextIndex + MAX_QUEUED_CHUNK_COUNT,
    );
  }

  /** The first chunk that can still be dequeued and replaced in time. */
  private getSwapIndex(): number {
    return Math.max(
      this.firstChunkIndex,
      this.getChunkIndexAfter(SWAP_MARGIN_SEC),
    );
  }

  /** The first chunk that starts more than `marginSec` after the played position. */
  private getChunkIndexAfter(marginSec: number): number {
    const frame = this.getPlayedFrame() + this.toFrame(marginSec);
    return this.renderer.getChunkIndex(frame) + 1;
  }

  /** Whether a chunk that is enqueued now can start late and so shift all later audio. */
  private isPastDeadline(chunkIndex: number): boolean {
    const startFrame = this.renderer.getStartFrame(chunkIndex);
    return this.getPlayedFrame() + DEADLINE_FRAME_COUNT > startFrame;
  }

  private getPlayedFrame(): number {
    return this.output.getCurrentFrame() - this.outputFrameOffset;
  }

  private toFrame(timeSec: number): number {
    return Math.round(timeSec * this.sampleRateHz);
  }
}
