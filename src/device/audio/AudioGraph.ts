import { AudioContext } from 'react-native-audio-api';

import { getChunkFrameCount } from '@/audio/audioTiming';
import type { AudioQueue } from '@/services/AudioOutput';

/**
 * Native on nearly every phone, and both platforms resample it for the others. The device's
 * preferred rate follows the current route and is 16 kHz or less during a Bluetooth call.
 */
export const SAMPLE_RATE_HZ = 48_000;

/** One context: queue source → gain → destination. */
export class AudioGraph {
  readonly context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  private readonly volumeNode = this.context.createGain();
  /** Reused, because `enqueueBuffer` copies. */
  private readonly buffer = this.context.createBuffer(
    1,
    getChunkFrameCount(SAMPLE_RATE_HZ),
    SAMPLE_RATE_HZ,
  );
  private readonly bufferSamples = this.buffer.getChannelData(0);
  private liveQueueCount = 0;

  constructor(private volume: number) {
    this.volumeNode.connect(this.context.destination);
  }

  /** A gain node without a live source processes no changes, and drops all but the first 64. */
  setVolume(volume: number): void {
    this.volume = volume;
    if (this.liveQueueCount > 0) this.volumeNode.gain.value = volume;
  }

  /** The returned object keeps the native node, and so its callback, from being collected. */
  createQueue(onChunkEnded: () => void): AudioQueue {
    const source = this.context.createBufferQueueSource();
    const bufferIds: string[] = [];
    let isStopped = false;

    source.onBufferEnded = () => {
      if (isStopped) return;
      bufferIds.shift();
      onChunkEnded();
    };
    source.connect(this.volumeNode);
    this.liveQueueCount += 1;
    this.setVolume(this.volume);

    return {
      enqueue: samples => {
        this.bufferSamples.set(samples);
        bufferIds.push(source.enqueueBuffer(this.buffer));
      },
      dequeueLast: () => {
        const bufferId = bufferIds.pop();
        if (bufferId !== undefined) source.dequeueBuffer(bufferId);
      },
      // The time is truncated to a frame, and the default offset throws.
      start: outputFrame =>
        source.start((outputFrame + 0.25) / SAMPLE_RATE_HZ, 0),
      stop: () => {
        if (isStopped) return;
        isStopped = true;
        this.liveQueueCount -= 1;
        source.onBufferEnded = null;
        // A node is freed only after it has processed its stop, which it does
        // only while it is connected and has a buffer. That buffer never plays.
        source.stop(0);
        source.enqueueBuffer(this.buffer);
      },
    };
  }
}
