import { CHUNK_SEC, LOOKAHEAD_SEC } from '@/audio/audioTiming';
import { SETTINGS_RANGES } from '@/domain/settings/appSettings';
import {
  createSegmentWindow,
  type SegmentWindow,
} from '@/domain/timeline/createSegmentWindow';
import type { Program } from '@/domain/timeline/program';
import { TOLERANCE } from '@/domain/timeline/rounding';
import { getNextBeatSec, type Segment } from '@/domain/timeline/segment';
import type { ClickEngine } from '@/services/ClickEngine';

import type { PlaybackDependencies } from './PlaybackController';

/** Played segments are kept this long, because the screen lags by the audio delay. */
const RETENTION_SEC = (2 * SETTINGS_RANGES.audioDelayMs.max) / 1000;

/** The scheduler: it feeds one program's clicks to the engine and knows the played position. */
export class Player {
  readonly segments: SegmentWindow;
  /** Where the output last started, or where it is paused. */
  fromSec = 0;
  private readonly engine: ClickEngine;
  private readonly getSettings: PlaybackDependencies['getSettings'];
  private isPlaying = false;
  private isMixing = false;
  private scheduledUntilSec = 0;
  /** True from a rewrite until a chunk ends without a pending edit. */
  private isCoalescing = false;
  /** The beat from which the pending edit is to apply. */
  private pendingBeatSec: number | null = null;

  /** `onFailure` is called, with the player paused, when the output cannot start or be rewritten. */
  constructor(
    { services, getSettings }: PlaybackDependencies,
    public program: Program,
    private readonly onFailure: () => void,
  ) {
    this.engine = services.clickEngine;
    this.getSettings = getSettings;
    this.segments = createSegmentWindow(program.timeline);
  }

  /** The played position minus `delaySec`. It does not move back at a start, a pause or a resume. */
  getPositionSec(delaySec = 0): number {
    if (!this.isPlaying) return this.fromSec;
    return Math.max(this.fromSec, this.engine.now() - delaySec);
  }

  /** The earliest time that an edit can affect, and the segment there. */
  getEditPoint(): { segment: Segment; timeSec: number } {
    const timeSec = this.getEditSec();
    return { segment: this.segments.getSegmentAt(timeSec), timeSec };
  }

  play(): void {
    this.startOutput().catch(() => this.handleFailure());
  }

  /** Restarts the output if it plays with another "Play over other audio" setting. */
  applyMixSetting(): void {
    if (!this.isPlaying) return;
    if (this.isMixing === this.getSettings().mixWithOtherAudio) return;
    this.pause();
    this.play();
  }

  pause(): void {
    if (!this.isPlaying) return;
    this.engine.pause();
    this.fromSec = this.getPositionSec();
    this.isPlaying = false;
    this.flushEdit();
  }

  /**
   * Plays `program` from the next beat. The first edit rewrites the queue at once. The rest of a
   * series, such as a dial drag, share one rewrite per beat, in the last chunk that can change it.
   */
  replaceProgram(program: Program): void {
    if (
      this.isPlaying &&
      program.source.volume !== this.program.source.volume
    ) {
      this.engine.setVolume(program.source.volume);
    }
    this.program = program;
    if (this.isPlaying && this.isCoalescing) {
      const { segment, timeSec } = this.getEditPoint();
      this.pendingBeatSec ??= getNextBeatSec(segment, timeSec);
    } else {
      this.applyEdit();
    }
  }

  flushEdit(): void {
    if (this.pendingBeatSec !== null) this.applyEdit();
  }

  handleChunkEnded(): void {
    if (!this.isPlaying) return;
    const { pendingBeatSec } = this;
    this.isCoalescing = pendingBeatSec !== null;
    const isEditDue =
      pendingBeatSec !== null &&
      pendingBeatSec < this.getEditSec() + CHUNK_SEC + TOLERANCE;
    if (isEditDue) this.applyEdit();
    else this.scheduleFrom(this.getPositionSec());
    this.segments.discardBefore(this.getPositionSec() - RETENTION_SEC);
  }

  private getEditSec(): number {
    if (!this.isPlaying) return this.fromSec;
    return Math.max(this.fromSec, this.engine.getEarliestEditSec());
  }

  private async startOutput(): Promise<void> {
    const { engine, program, fromSec } = this;
    engine.prepareSounds(program.soundIds);
    engine.setVolume(program.source.volume);
    // Includes a click on `fromSec` whose time was rounded down.
    this.scheduledUntilSec = fromSec - TOLERANCE;
    this.scheduleFrom(fromSec);
    this.isPlaying = true;
    this.isCoalescing = false;
    this.isMixing = this.getSettings().mixWithOtherAudio;
    await engine.startOutput({ fromSec, mixWithOtherAudio: this.isMixing });
  }

  private applyEdit(): void {
    const { engine, program, segments } = this;
    this.pendingBeatSec = null;
    if (!this.isPlaying) {
      segments.replaceTimeline(program.timeline, this.fromSec);
      return;
    }
    this.isCoalescing = true;
    try {
      // Synthesis takes time, so it precedes reading the clock.
      engine.prepareSounds(program.soundIds);
      const beatSec = segments.replaceTimeline(
        program.timeline,
        this.getEditSec(),
      );
      if (beatSec < this.scheduledUntilSec) {
        engine.cancelClicksFrom(beatSec);
        this.scheduledUntilSec = beatSec;
      }
      this.scheduleFrom(this.getPositionSec());
    } catch (error) {
      console.error('Rewriting the queued audio failed', error);
      this.handleFailure();
    }
  }

  /** Fills the lookahead. The clicks that a stall has left behind `positionSec` are skipped. */
  private scheduleFrom(positionSec: number): void {
    const fromSec = Math.max(this.scheduledUntilSec, positionSec - TOLERANCE);
    const untilSec = positionSec + LOOKAHEAD_SEC;
    for (const click of this.segments.listClicks(fromSec, untilSec)) {
      const { timeSec, soundId, gain, pitch, layer, beatIndex } = click;
      this.engine.schedule(timeSec, soundId, gain, { pitch, layer, beatIndex });
    }
    this.scheduledUntilSec = untilSec;
    this.engine.commitClicks(untilSec);
  }

  private handleFailure(): void {
    this.pause();
    this.onFailure();
  }
}
