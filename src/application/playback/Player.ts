import { LOOKAHEAD_SEC } from '@/audio/audioTiming';
import { SETTINGS_RANGES } from '@/domain/settings/appSettings';
import {
  createSegmentWindow,
  type SegmentWindow,
} from '@/domain/timeline/createSegmentWindow';
import type { Program } from '@/domain/timeline/program';
import { TOLERANCE } from '@/domain/timeline/rounding';
import type { ClickEngine } from '@/services/ClickEngine';

/** Played segments are kept this long, because the screen lags by the audio delay. */
const RETENTION_SEC = (2 * SETTINGS_RANGES.audioDelayMs.max) / 1000;

/** The scheduler: it feeds one program's clicks to the engine and knows the played position. */
export class Player {
  readonly segments: SegmentWindow;
  /** Where the output last started, or where it is paused. */
  fromSec = 0;
  private isPlaying = false;
  private scheduledUntilSec = 0;
  private hasPendingEdit = false;
  private hasRewrittenInChunk = false;

  /** `onFailure` is called, with the player paused, when the output cannot start or be rewritten. */
  constructor(
    private readonly engine: ClickEngine,
    public program: Program,
    private readonly onFailure: () => void,
  ) {
    this.segments = createSegmentWindow(program.timeline);
  }

  /** The played position minus `delaySec`. It does not move back at a start, a pause or a resume. */
  getPositionSec(delaySec = 0): number {
    if (!this.isPlaying) return this.fromSec;
    return Math.max(this.fromSec, this.engine.now() - delaySec);
  }

  /** The earliest time that an edit can affect. */
  getEditSec(): number {
    if (!this.isPlaying) return this.fromSec;
    return Math.max(this.fromSec, this.engine.getEarliestEditSec());
  }

  play(mixWithOtherAudio: boolean): void {
    this.startOutput(mixWithOtherAudio).catch(() => this.fail());
  }

  pause(): void {
    if (!this.isPlaying) return;
    this.engine.pause();
    this.fromSec = this.getPositionSec();
    this.isPlaying = false;
    if (this.hasPendingEdit) this.applyEdit();
  }

  /** Plays `program` from the next beat. Further calls within one chunk share a rewrite at its end. */
  replaceProgram(program: Program): void {
    if (
      this.isPlaying &&
      program.source.volume !== this.program.source.volume
    ) {
      this.engine.setVolume(program.source.volume);
    }
    this.program = program;
    this.hasPendingEdit = true;
    if (!this.isPlaying || !this.hasRewrittenInChunk) this.applyEdit();
  }

  handleChunkEnded(): void {
    if (!this.isPlaying) return;
    this.hasRewrittenInChunk = false;
    if (this.hasPendingEdit) this.applyEdit();
    else this.scheduleFrom(this.getPositionSec());
    this.segments.discardBefore(this.getPositionSec() - RETENTION_SEC);
  }

  private async startOutput(mixWithOtherAudio: boolean): Promise<void> {
    const { engine, program, fromSec } = this;
    engine.prepareSounds(program.soundIds);
    engine.setVolume(program.source.volume);
    // Includes a click on `fromSec` whose time was rounded down.
    this.scheduledUntilSec = fromSec - TOLERANCE;
    this.scheduleFrom(fromSec);
    this.isPlaying = true;
    this.hasRewrittenInChunk = false;
    await engine.startOutput({ fromSec, mixWithOtherAudio });
  }

  private applyEdit(): void {
    const { engine, program, segments } = this;
    this.hasPendingEdit = false;
    if (!this.isPlaying) {
      segments.replaceTimeline(program.timeline, this.fromSec);
      return;
    }
    this.hasRewrittenInChunk = true;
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
      this.fail();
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

  private fail(): void {
    this.pause();
    this.onFailure();
  }
}
