import type {
  ClickPitch,
  PlayableSoundId,
  SoundId,
} from '@/domain/sound/soundId';

import type { Unsubscribe } from './Unsubscribe';

/** A click fades the previous sound of its own layer and overlaps the other layers. */
export type ClickLayer = 'a' | 'b' | 'cue';

export type ClickOptions = {
  pitch: ClickPitch;
  layer: ClickLayer;
  /** Reported through `onBeat`; `null` for a click that is not a beat. */
  beatIndex: number | null;
};

export type InterruptionCause =
  'focusLoss' | 'headphonesDisconnected' | 'outputFailure';

export type StartOutputOptions = {
  /** The session time of the first frame. */
  fromSec: number;
  mixWithOtherAudio: boolean;
};

/**
 * Plays clicks on the audio clock. Every time is session time in seconds.
 *
 * The caller schedules clicks in ascending time and then calls `commitClicks`:
 * once before `startOutput`, after each `onChunkEnded`, and after `cancelClicksFrom`.
 */
export type ClickEngine = {
  /** Synthesizes and caches the sounds, so that no later call has to. */
  prepareSounds: (soundIds: readonly PlayableSoundId[]) => void;
  schedule: (
    timeSec: number,
    soundId: PlayableSoundId,
    gain: number,
    options: ClickOptions,
  ) => void;
  /** Declares that every click before `untilSec` is scheduled, and queues the audio up to there. */
  commitClicks: (untilSec: number) => void;
  /** The first chunk boundary past the rewrite margin. */
  getEarliestEditSec: () => number;
  /** Requires `timeSec >= getEarliestEditSec()`. The next `commitClicks` rewrites the queue. */
  cancelClicksFrom: (timeSec: number) => void;
  /** Requests audio focus and starts or resumes the output. Rejects if the output cannot start. */
  startOutput: (options: StartOutputOptions) => Promise<void>;
  /** The played position. It is less than `fromSec` during the start delay, and frozen while paused. */
  now: () => number;
  /** Silences the output at once and discards all scheduled clicks. */
  pause: () => void;
  /** Like `pause`, and also suspends the output and releases audio focus. */
  stop: () => void;
  /** `volume` is in [0, 1]. */
  setVolume: (volume: number) => void;
  /** Plays one click without a session or a focus request. Does nothing during playback. */
  previewSound: (soundId: SoundId, volume: number) => void;
  /** Calls the `onBeat` listeners for the latest unreported beat at or before `now() - delaySec`. */
  emitDueBeat: (delaySec: number) => void;
  /** Emits `onInterrupted` if the audio clock has stopped. Call it when the app returns to the foreground. */
  verifyOutput: () => void;
  onBeat: (
    listener: (beatIndex: number, timeSec: number) => void,
  ) => Unsubscribe;
  /** Fires about every 100 ms of output, through silence and with the screen locked. */
  onChunkEnded: (listener: () => void) => Unsubscribe;
  /** The engine has already paused itself when this fires. */
  onInterrupted: (listener: (cause: InterruptionCause) => void) => Unsubscribe;
};
