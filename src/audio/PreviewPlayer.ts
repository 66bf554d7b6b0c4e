import type { SoundId } from '@/domain/sound/soundId';
import type { AudioOutput, AudioQueue } from '@/services/AudioOutput';

import { getChunkFrameCount } from './audioTiming';
import type { SoundCache } from './SoundCache';

const PREVIEW_DELAY_SEC = 0.05;
/** Keeps the output running until a Bluetooth device has played the end of the sound. */
const TRAILING_CHUNK_COUNT = 5;

/** Plays one sound over other apps' audio, and then releases the output. */
export class PreviewPlayer {
  /** The object's identity tells a pending preview whether it is still the latest. */
  private preview: { queue?: AudioQueue } | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly sounds: SoundCache,
  ) {}

  async playSound(soundId: SoundId): Promise<void> {
    this.cancel();
    const preview: { queue?: AudioQueue } = {};
    this.preview = preview;
    try {
      await this.output.resume({ mixWithOtherAudio: true });
      if (this.preview === preview) preview.queue = this.startQueue(soundId);
    } catch (error) {
      console.error(`The preview of ${soundId} failed`, error);
      if (this.preview === preview) this.stop();
    }
  }

  /** Silences the preview and leaves the output to the caller. */
  cancel(): void {
    this.preview?.queue?.stop();
    this.preview = null;
  }

  /** Silences the preview, if there is one, and releases the output. */
  stop(): void {
    if (!this.preview) return;
    this.cancel();
    this.output.release();
  }

  private startQueue(soundId: SoundId): AudioQueue {
    const sampleRateHz = this.output.getSampleRateHz();
    const samples = this.sounds.getSamples(soundId, 'normal', sampleRateHz);
    const chunk = new Float32Array(getChunkFrameCount(sampleRateHz));
    const chunkCount =
      Math.ceil(samples.length / chunk.length) + TRAILING_CHUNK_COUNT;

    let endedChunkCount = 0;
    const queue = this.output.createQueue(() => {
      endedChunkCount += 1;
      if (endedChunkCount === chunkCount) this.stop();
    });
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const start = chunkIndex * chunk.length;
      chunk.fill(0).set(samples.subarray(start, start + chunk.length));
      queue.enqueue(chunk);
    }
    const delayFrameCount = Math.round(PREVIEW_DELAY_SEC * sampleRateHz);
    queue.start(this.output.getCurrentFrame() + delayFrameCount);
    return queue;
  }
}
