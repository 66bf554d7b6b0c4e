import type { InterruptionCause, StartOutputOptions } from './ClickEngine';
import type { Unsubscribe } from './Unsubscribe';

/**
 * Plays mono PCM chunks back to back. If it runs empty, later chunks play late.
 * Every chunk has `getChunkFrameCount(sampleRateHz)` frames.
 */
export type AudioQueue = {
  /** Copies `samples`. */
  enqueue: (samples: Float32Array) => void;
  /** Removes the newest chunk, which must not have started to play. */
  dequeueLast: () => void;
  /** Plays the first chunk at `outputFrame` of the output's clock. */
  start: (outputFrame: number) => void;
  /** Silences the queue at once. It cannot be started again and reports no further chunk. */
  stop: () => void;
};

export type ResumeOptions = Pick<StartOutputOptions, 'mixWithOtherAudio'>;

/** The platform's audio clock and PCM output. The last of `resume`, `suspend` and `release` wins. */
export type AudioOutput = {
  /** Can change during `resume`. */
  getSampleRateHz: () => number;
  /** The render position. It can restart from 0 during `resume`. */
  getCurrentFrame: () => number;
  /** Starts the clock and, unless mixing, takes audio focus. Rejects if the output cannot start. */
  resume: (options: ResumeOptions) => Promise<void>;
  /** Stops the clock after the current JS task, and keeps audio focus. */
  suspend: () => void;
  /** Like `suspend`, and also releases audio focus. */
  release: () => void;
  /** Call it only after `resume` has resolved. */
  createQueue: (onChunkEnded: () => void) => AudioQueue;
  setVolume: (volume: number) => void;
  /** Call it only in the foreground. */
  isClockAdvancing: () => Promise<boolean>;
  onInterrupted: (listener: (cause: InterruptionCause) => void) => Unsubscribe;
  /** Fires when a change of the output device has made the current queue unreliable. */
  onRouteChanged: (listener: () => void) => Unsubscribe;
};
