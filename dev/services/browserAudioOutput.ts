import type { AudioOutput, AudioQueue } from '@/services/AudioOutput';
import type { InterruptionCause } from '@/services/ClickEngine';
import { createEmitter } from '@/services/createEmitter';

const SAMPLE_RATE_HZ = 48_000;

type BrowserAudioOutput = AudioOutput & {
  emitInterruption: (cause: InterruptionCause) => void;
};

/** Browsers have no queue source, so each chunk is a buffer source that starts where the last ends. */
function createBrowserQueue(
  destination: AudioNode,
  onChunkEnded: () => void,
): AudioQueue {
  const { context } = destination;
  const chunks: { source: AudioBufferSourceNode; frameCount: number }[] = [];
  /** The output frame of the next chunk; `null` before `start`. */
  let endFrame: number | null = null;

  function startChunks(startFrame: number, startedChunks: typeof chunks): void {
    endFrame = startFrame;
    for (const { source, frameCount } of startedChunks) {
      source.start(endFrame / context.sampleRate);
      endFrame += frameCount;
    }
  }

  function dequeueLast(): void {
    const chunk = chunks.pop();
    if (!chunk) return;
    chunk.source.onended = null;
    chunk.source.disconnect();
    if (endFrame === null) return;
    chunk.source.stop();
    endFrame -= chunk.frameCount;
  }

  return {
    enqueue: samples => {
      const frameCount = samples.length;
      const buffer = context.createBuffer(1, frameCount, context.sampleRate);
      buffer.getChannelData(0).set(samples);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(destination);
      source.onended = () => {
        chunks.shift();
        onChunkEnded();
      };
      chunks.push({ source, frameCount });
      if (endFrame !== null) startChunks(endFrame, chunks.slice(-1));
    },
    dequeueLast,
    start: outputFrame => startChunks(outputFrame, chunks),
    stop: () => {
      while (chunks.length > 0) dequeueLast();
    },
  };
}

export function createBrowserAudioOutput(): BrowserAudioOutput {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const volumeNode = context.createGain();
  volumeNode.connect(context.destination);
  const interrupted = createEmitter<[InterruptionCause]>();
  const suspend = (): void => void context.suspend();
  // A browser that allows autoplay starts a new context by itself.
  suspend();

  return {
    getSampleRateHz: () => context.sampleRate,
    getCurrentFrame: () => Math.round(context.currentTime * context.sampleRate),
    resume: () => context.resume(),
    suspend,
    release: suspend,
    createQueue: onChunkEnded => createBrowserQueue(volumeNode, onChunkEnded),
    setVolume: volume => {
      volumeNode.gain.value = volume;
    },
    isClockAdvancing: () => Promise.resolve(context.state === 'running'),
    onInterrupted: interrupted.subscribe,
    // Browsers move a context to another device without disturbing it.
    onRouteChanged: createEmitter().subscribe,
    emitInterruption: interrupted.emit,
  };
}
