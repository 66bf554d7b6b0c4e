import { shallow } from 'zustand/vanilla/shallow';

import type { EndReason, Session } from '@/domain/history/session';
import { getSoundDurationSec } from '@/domain/sound/synthesizeSound';
import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import { getPositionAt, type Program } from '@/domain/timeline/program';
import { floorWithTolerance } from '@/domain/timeline/rounding';
import type { Segment } from '@/domain/timeline/segment';
import {
  IDLE_SESSION_STATE,
  type PauseCause,
  type PlaybackState,
} from '@/stores/playbackStore';

import {
  buildSessionRecord,
  createSessionIdentity,
  type SessionIdentity,
} from './buildSessionRecord';
import {
  createSessionNotifier,
  type SessionNotifier,
} from './createSessionNotifier';
import type { PlaybackDependencies } from './PlaybackController';
import { Player } from './Player';

const CHECKPOINT_INTERVAL_SEC = 5;

type ActiveSession = {
  identity: SessionIdentity;
  player: Player;
  /** `null` while playing. */
  pause: { cause: PauseCause; date: Date } | null;
  checkpointCount: number;
  /** The segment that the media notification describes. */
  notifiedSegment: Segment | null;
};

/**
 * One session at a time, for both tools: idle -> playing <-> paused -> idle.
 * Only commands and engine events drive it, so it runs with the screen locked.
 */
export class SessionMachine {
  private session: ActiveSession | null = null;
  /** The last sound of a finished session, which plays out while the status is already idle. */
  private tail: { player: Player; endSec: number } | null = null;
  private readonly notifier: SessionNotifier;

  constructor(private readonly dependencies: PlaybackDependencies) {
    this.notifier = createSessionNotifier(dependencies);
  }

  /** The session's player; `null` while idle. */
  getPlayer(): Player | null {
    return this.session?.player ?? null;
  }

  start(program: Program, state: Pick<PlaybackState, 'config' | 'plan'>): void {
    const { services } = this.dependencies;
    const isRepeatedStart =
      this.session?.player.program.tool === program.tool && !this.session.pause;
    if (isRepeatedStart) return;
    this.stop();
    const player: Player = new Player(services.clickEngine, program, () => {
      if (player === this.getPlayer()) this.interrupt('outputFailure');
    });
    const identity = createSessionIdentity(
      services.generateId(),
      services.clock.getDate(),
    );
    this.play(
      {
        identity,
        player,
        pause: null,
        checkpointCount: 0,
        notifiedSegment: null,
      },
      { ...state, tool: program.tool, sessionId: identity.id },
    );
    this.notifier.requestPermission();
  }

  pause(): void {
    const { session } = this;
    if (!session || session.pause || !this.enterPause(session, 'user')) return;
    this.writeCheckpoint(session);
  }

  resume(): void {
    if (this.session?.pause) this.play(this.session);
  }

  /** Pauses and saves the session as incomplete. A paused session keeps its cause. */
  interrupt(cause: Exclude<PauseCause, 'user'>): void {
    const { session } = this;
    if (!session) return this.releaseTail();
    const wasPlaying = !session.pause;
    if (wasPlaying && !this.enterPause(session, cause)) return;

    const { sessionRecorder, noticeStore } = this.dependencies;
    sessionRecorder.saveSession(this.buildRecord(session, 'interrupted'));
    if (!wasPlaying || cause === 'appClosed') return;
    this.notifier.announceInterruption(cause);
    if (cause === 'outputFailure') {
      noticeStore.getState().publishNotice({ type: 'audioFailed' });
    }
  }

  stop(): void {
    const { session } = this;
    if (!session) return this.releaseTail();
    session.player.pause();
    const isInterrupted = session.pause && session.pause.cause !== 'user';
    if (this.hasReachedEnd(session)) this.end(session, 'finished');
    else this.end(session, isInterrupted ? 'interrupted' : 'stopped');
    this.releaseOutput();
  }

  stopWithoutSaving(): void {
    if (this.session || this.tail) this.releaseOutput();
    this.session = null;
    this.dependencies.playbackStore.setState({
      ...IDLE_SESSION_STATE,
      lastEndedSession: null,
    });
  }

  /** Restarts the output at the boundary, because a live edit would count the rewrite margin as run. */
  skipPhase(): void {
    const { session } = this;
    if (!session) return;
    const { player } = session;
    if (!this.getPosition(player, 0).canSkip) return;
    player.pause();
    // The phase can have ended by itself since the check.
    if (this.getPosition(player, 0).canSkip) {
      player.segments.endPhaseAt(player.fromSec);
    }
    if (session.pause) this.publishState(session);
    else this.play(session);
  }

  replaceProgram(program: Program, state: Partial<PlaybackState>): void {
    const { session } = this;
    if (!session) return;
    session.player.replaceProgram(program);
    this.publishState(session, state);
  }

  handleChunkEnded(): void {
    const { session, tail } = this;
    if (tail) {
      tail.player.handleChunkEnded();
      const positionSec = tail.player.getPositionSec(this.getDelaySec());
      if (positionSec >= tail.endSec) this.releaseOutput();
    } else if (session) {
      session.player.handleChunkEnded();
      this.updatePosition();
      if (this.session && !session.pause) this.recordProgress(session);
    }
  }

  /** Ends the session if it has played to its end, and otherwise publishes its position in the foreground. */
  updatePosition(): void {
    const { session } = this;
    if (!session || session.pause) return;
    const { services, playbackStore } = this.dependencies;
    if (this.hasReachedEnd(session)) return this.finish(session);
    if (!services.appLifecycle.isActive()) return;
    const position = this.getPosition(session.player, this.getDelaySec());
    if (!shallow(position, playbackStore.getState().position)) {
      playbackStore.setState({ position });
    }
  }

  private play(session: ActiveSession, state?: Partial<PlaybackState>): void {
    this.session = session;
    session.pause = null;
    session.player.play(this.dependencies.getSettings().mixWithOtherAudio);
    this.publishState(session, { ...state, lastEndedSession: null });
  }

  /** Returns false if the session had already played to its end, which finishes it instead. */
  private enterPause(session: ActiveSession, cause: PauseCause): boolean {
    session.player.pause();
    if (this.hasReachedEnd(session)) {
      this.finish(session);
      this.releaseOutput();
      return false;
    }
    session.pause = { cause, date: this.dependencies.services.clock.getDate() };
    this.publishState(session);
    return true;
  }

  private recordProgress(session: ActiveSession): void {
    const { player } = session;
    const positionSec = player.getPositionSec();
    const { activeSec } = player.segments.getTotalsAt(positionSec);
    const dueCount = floorWithTolerance(activeSec / CHECKPOINT_INTERVAL_SEC);
    if (dueCount > session.checkpointCount) {
      session.checkpointCount = dueCount;
      this.writeCheckpoint(session);
    }
    const segment = player.segments.getSegmentAt(positionSec);
    if (segment !== session.notifiedSegment && segment.segmentType !== 'end') {
      session.notifiedSegment = segment;
      const position = this.getPosition(player, 0);
      this.notifier.showPlayback(player.program, position, true);
    }
  }

  private finish(session: ActiveSession): void {
    const { player } = session;
    const { startSec } = player.segments.getSegmentAt(player.getPositionSec());
    const soundSec = Math.max(
      ...player.program.soundIds.map(getSoundDurationSec),
    );
    this.tail = { player, endSec: startSec + soundSec };
    this.end(session, 'finished');
    if (player.program.tool === 'cadence') this.notifier.announceRunComplete();
  }

  private end(session: ActiveSession, endReason: EndReason): void {
    const { sessionRecorder, playbackStore, noticeStore } = this.dependencies;
    const record = this.buildRecord(session, endReason);
    const { id: sessionId, tool } = record;
    this.session = null;
    const saveResult = sessionRecorder.saveSession(record);
    playbackStore.setState({
      ...IDLE_SESSION_STATE,
      lastEndedSession: { sessionId, tool, endReason, saveResult },
    });
    // A run opens Summary instead.
    if (tool === 'metronome' && saveResult === 'saved') {
      noticeStore.getState().publishNotice({ type: 'sessionSaved', sessionId });
    }
  }

  private releaseTail(): void {
    if (this.tail) this.releaseOutput();
  }

  private releaseOutput(): void {
    this.tail = null;
    this.dependencies.services.clickEngine.stop();
    this.notifier.hidePlayback();
  }

  private publishState(
    { player, pause }: ActiveSession,
    state?: Partial<PlaybackState>,
  ): void {
    const position = this.getPosition(player, this.getDelaySec());
    this.notifier.showPlayback(player.program, position, !pause);
    this.dependencies.playbackStore.setState({
      ...state,
      status: pause ? 'paused' : 'playing',
      pauseCause: pause?.cause ?? null,
      position,
    });
  }

  private writeCheckpoint(session: ActiveSession): void {
    const record = this.buildRecord(session, 'interrupted');
    this.dependencies.sessionRecorder.writeCheckpoint(record);
  }

  private buildRecord(session: ActiveSession, endReason: EndReason): Session {
    const { identity, player, pause } = session;
    const endedAt = pause?.date ?? this.dependencies.services.clock.getDate();
    return buildSessionRecord(identity, player, endReason, endedAt);
  }

  private hasReachedEnd({ player }: ActiveSession): boolean {
    const positionSec = player.getPositionSec(this.getDelaySec());
    return player.segments.getSegmentAt(positionSec).segmentType === 'end';
  }

  private getPosition(player: Player, delaySec: number): PlaybackPosition {
    const positionSec = player.getPositionSec(delaySec);
    return getPositionAt(player.program, player.segments, positionSec);
  }

  private getDelaySec(): number {
    return 0;
  }
}
