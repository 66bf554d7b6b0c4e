import { CHUNK_SEC, REWRITE_MARGIN_SEC } from '@/audio/audioTiming';
import type { PlayableSoundId, SoundId } from '@/domain/sound/soundId';
import type {
  ClickEngine,
  ClickOptions,
  InterruptionCause,
  StartOutputOptions,
} from '@/services/ClickEngine';
import { createEmitter } from '@/services/createEmitter';

export type RecordedClick = ClickOptions & {
  timeSec: number;
  soundId: PlayableSoundId;
  gain: number;
};

const CHUNKS_PER_SEC = Math.round(1 / CHUNK_SEC);
/** Times that differ by less are equal. */
const EPSILON_SEC = 1e-9;

const roundToNanosecond = (timeSec: number) => Math.round(timeSec * 1e9) / 1e9;

const getNextBoundarySec = (timeSec: number) =>
  (Math.floor((timeSec + EPSILON_SEC) * CHUNKS_PER_SEC) + 1) / CHUNKS_PER_SEC;

function assertNotBefore(
  name: string,
  timeSec: number,
  limitName: string,
  limitSec: number,
) {
  if (timeSec >= limitSec - EPSILON_SEC) return;
  throw new Error(
    `${name} must not be before ${limitName} (${limitSec}), received ${timeSec}`,
  );
}

/** A ClickEngine with a manual clock and no start delay. It throws when the caller breaks the contract. */
export class FakeClickEngine implements ClickEngine {
  isRunning = false;
  /** True from `startOutput` until `stop`. */
  hasAudioFocus = false;
  volume = 1;
  lastStartOptions: StartOutputOptions | null = null;
  readonly previewedSoundIds: SoundId[] = [];
  readonly preparedSoundIds = new Set<PlayableSoundId>();

  private positionSec = 0;
  private committedUntilSec = -Infinity;
  private played: RecordedClick[] = [];
  private pending: RecordedClick[] = [];
  private unreportedBeats: { beatIndex: number; timeSec: number }[] = [];
  private nextStartError: Error | null = null;
  private readonly beat = createEmitter<[number, number]>();
  private readonly chunkEnded = createEmitter();
  private readonly interrupted = createEmitter<[InterruptionCause]>();

  onBeat = this.beat.subscribe;
  onChunkEnded = this.chunkEnded.subscribe;
  onInterrupted = this.interrupted.subscribe;

  /** The clicks in `[0, now())` of the current or last session, across pauses. */
  get playedClicks(): RecordedClick[] {
    return [...this.played];
  }

  prepareSounds = (soundIds: readonly PlayableSoundId[]) => {
    soundIds.forEach(soundId => this.preparedSoundIds.add(soundId));
  };

  schedule = (
    timeSec: number,
    soundId: PlayableSoundId,
    gain: number,
    options: ClickOptions,
  ) => {
    const previousSec = this.pending.at(-1)?.timeSec ?? -Infinity;
    assertNotBefore('timeSec', timeSec, 'the previous click', previousSec);
    assertNotBefore(
      'timeSec',
      timeSec,
      'the committed time',
      this.committedUntilSec,
    );
    this.pending.push({ timeSec, soundId, gain, ...options });
    const { beatIndex } = options;
    if (beatIndex !== null) this.unreportedBeats.push({ beatIndex, timeSec });
  };

  commitClicks = (untilSec: number) => {
    this.committedUntilSec = Math.max(this.committedUntilSec, untilSec);
  };

  getEarliestEditSec = () =>
    getNextBoundarySec(this.positionSec + REWRITE_MARGIN_SEC);

  cancelClicksFrom = (timeSec: number) => {
    assertNotBefore(
      'timeSec',
      timeSec,
      'getEarliestEditSec()',
      this.getEarliestEditSec(),
    );
    const isKept = (click: { timeSec: number }) => click.timeSec < timeSec;
    this.pending = this.pending.filter(isKept);
    this.unreportedBeats = this.unreportedBeats.filter(isKept);
    this.committedUntilSec = Math.min(this.committedUntilSec, timeSec);
  };

  startOutput = (options: StartOutputOptions) => {
    const { fromSec } = options;
    const startError = this.nextStartError;
    this.nextStartError = null;
    this.lastStartOptions = options;
    this.positionSec = fromSec;
    this.played = this.played.filter(
      click => click.timeSec < fromSec - EPSILON_SEC,
    );
    if (startError) {
      this.stop();
      return Promise.reject(startError);
    }
    // The real engine skips the clicks before the first frame.
    this.takeClicksBefore(fromSec);
    this.isRunning = true;
    this.hasAudioFocus = true;
    return Promise.resolve();
  };

  now = () => this.positionSec;

  pause = () => {
    this.isRunning = false;
    this.pending = [];
    this.unreportedBeats = [];
    this.committedUntilSec = -Infinity;
  };

  stop = () => {
    this.pause();
    this.hasAudioFocus = false;
  };

  setVolume = (volume: number) => {
    this.volume = volume;
  };

  previewSound = (soundId: SoundId) => {
    if (!this.isRunning) this.previewedSoundIds.push(soundId);
  };

  emitDueBeat = (delaySec: number) => {
    if (!this.isRunning) return;
    const dueSec = this.positionSec - delaySec + EPSILON_SEC;
    const dueCount = this.unreportedBeats.filter(
      beat => beat.timeSec <= dueSec,
    ).length;
    const beat = this.unreportedBeats.splice(0, dueCount).at(-1);
    if (beat) this.beat.emit(beat.beatIndex, beat.timeSec);
  };

  /** The manual clock never stops by itself; use `emitInterruption('outputFailure')`. */
  verifyOutput = () => {};

  /** Moves the clock while running, and fires `onChunkEnded` at each chunk boundary. */
  advanceSec(durationSec: number) {
    const targetSec = roundToNanosecond(this.positionSec + durationSec);
    while (this.isRunning && this.positionSec < targetSec) {
      const boundarySec = getNextBoundarySec(this.positionSec);
      const nextSec = Math.min(boundarySec, targetSec);
      assertNotBefore(
        'The committed time',
        this.committedUntilSec,
        'the played position',
        nextSec,
      );
      this.positionSec = nextSec;
      this.played.push(...this.takeClicksBefore(nextSec));
      if (nextSec === boundarySec) this.chunkEnded.emit();
    }
  }

  /** Like the real engine, reports an interruption only while running. */
  emitInterruption(cause: InterruptionCause) {
    if (!this.isRunning) return;
    this.pause();
    this.interrupted.emit(cause);
  }

  failNextStart(error = new Error('The audio output failed to start')) {
    this.nextStartError = error;
  }

  private takeClicksBefore(timeSec: number) {
    const count = this.pending.filter(
      click => click.timeSec < timeSec - EPSILON_SEC,
    ).length;
    return this.pending.splice(0, count);
  }
}
