import { shallow } from 'zustand/vanilla/shallow';

import type { EndReason } from '@/domain/history/session';
import { getSoundDurationSec } from '@/domain/sound/synthesizeSound';
import type { Program } from '@/domain/timeline/program';
import {
  IDLE_SESSION_STATE,
  type PauseCause,
  type PlaybackState,
} from '@/stores/playbackStore';

import { ActiveSession } from './ActiveSession';
import {
  createSessionNotifier,
  type SessionNotifier,
} from './createSessionNotifier';
import { getAudioDelaySec } from './getAudioDelaySec';
import type { PlaybackDependencies } from './PlaybackController';
import { Player } from './Player';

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

  /** `state` is published in the same update as the status. Returns false for a second Start of the playing tool. */
  start(program: Program, state: Partial<PlaybackState>): boolean {
    const { dependencies } = this;
    const { status, tool } = dependencies.playbackStore.getState();
    if (status === 'playing' && tool === program.tool) return false;

    this.stop();
    const player: Player = new Player(dependencies, program, () => {
      const owner = this.session ?? this.tail;
      if (player === owner?.player) this.interrupt('outputFailure');
    });
    const session = new ActiveSession(dependencies, player);
    this.session = session;
    this.play(session, {
      ...state,
      tool: program.tool,
      sessionId: session.id,
      lastEndedSession: null,
    });
    this.notifier.requestPermission();
    return true;
  }

  pause(): void {
    const { session } = this;
    if (!session || session.pause) return;
    if (this.enterPause(session, 'user')) session.writeCheckpoint();
  }

  resume(): void {
    if (this.session?.pause) this.play(this.session);
  }

  /** Pauses and saves the session as incomplete. A paused session keeps its cause. */
  interrupt(cause: Exclude<PauseCause, 'user'>): void {
    const { session } = this;
    if (!session) return this.stopTail();
    const wasPlaying = !session.pause;
    if (wasPlaying && !this.enterPause(session, cause)) return;

    const { sessionRecorder, noticeStore } = this.dependencies;
    sessionRecorder.saveSession(session.buildRecord('interrupted'));
    // Removal from recents ends Android's foreground service, and only a new notification restarts it.
    if (cause === 'appClosed') return this.notifier.hidePlayback();
    if (!wasPlaying) return;
    this.notifier.announceInterruption(cause);
    if (cause === 'outputFailure') {
      noticeStore.getState().publishNotice({ type: 'audioFailed' });
    }
  }

  stop(): void {
    const { session } = this;
    if (!session) return this.stopTail();
    session.player.pause();
    const isInterrupted = session.pause && session.pause.cause !== 'user';
    if (session.hasReachedEnd()) this.end(session, 'finished');
    else this.end(session, isInterrupted ? 'interrupted' : 'stopped');
    this.releaseOutput();
  }

  stopWithoutSaving(): void {
    if (this.session || this.tail) this.releaseOutput();
    this.session = null;
    this.dependencies.playbackStore.setState({
      ...IDLE_SESSION_STATE,
      rampReachedBpm: null,
      lastEndedSession: null,
    });
  }

  stopTail(): void {
    if (this.tail) this.releaseOutput();
  }

  /** Restarts the output at the new boundary, because a live edit would count the rewrite margin as run. */
  skipPhase(): void {
    const { session } = this;
    if (!session?.getPlayedPosition().canSkip) return;
    const { player } = session;
    const skippedSec = player.getPositionSec();
    const { endSec } = player.segments.getSegmentAt(skippedSec).phase;
    player.pause();
    // The phase can end by itself between the two readings of the clock.
    if (player.fromSec < endSec) player.segments.endPhaseAt(player.fromSec);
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
      const delaySec = getAudioDelaySec(this.dependencies);
      if (tail.player.getPositionSec(delaySec) >= tail.endSec) this.stopTail();
      return;
    }
    session?.player.handleChunkEnded();
    this.updatePosition();
    if (!this.session || this.session.pause) return;
    this.session.writeCheckpointIfDue();
    if (this.session.pollSegmentChange()) this.showNotification(this.session);
  }

  /** Finishes a session that has played to its end, and otherwise publishes its position in the foreground. */
  updatePosition(): void {
    const { session } = this;
    if (!session || session.pause) return;
    if (session.hasReachedEnd()) return this.finish(session);

    const { services, playbackStore } = this.dependencies;
    if (!services.appLifecycle.isActive()) return;
    const position = session.getHeardPosition();
    if (!shallow(position, playbackStore.getState().position)) {
      playbackStore.setState({ position });
    }
  }

  private play(session: ActiveSession, state?: Partial<PlaybackState>): void {
    session.pause = null;
    session.player.play();
    this.publishState(session, state);
  }

  /** Returns false if the session had already played to its end, which finishes it instead. */
  private enterPause(session: ActiveSession, cause: PauseCause): boolean {
    session.player.pause();
    if (session.hasReachedEnd()) {
      this.finish(session);
      this.stopTail();
      return false;
    }
    session.pause = { cause, date: this.dependencies.services.clock.getDate() };
    this.publishState(session);
    return true;
  }

  private finish(session: ActiveSession): void {
    const { player } = session;
    const { soundIds, tool } = player.program;
    const { startSec } = player.segments.getSegmentAt(player.getPositionSec());
    const endSec = startSec + Math.max(...soundIds.map(getSoundDurationSec));
    this.tail = { player, endSec };
    this.end(session, 'finished');
    if (tool === 'cadence') this.notifier.announceRunComplete();
  }

  private end(session: ActiveSession, endReason: EndReason): void {
    const { sessionRecorder, playbackStore, noticeStore } = this.dependencies;
    const record = session.buildRecord(endReason);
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

  private releaseOutput(): void {
    this.tail = null;
    this.dependencies.services.clickEngine.stop();
    this.notifier.hidePlayback();
  }

  private showNotification(session: ActiveSession): void {
    const { player, pause } = session;
    const position = session.getPlayedPosition();
    // With an audio delay, the played position reaches the end before the session finishes.
    if (position.segmentType === 'end') return;
    this.notifier.showPlayback(player.program, position, !pause);
  }

  private publishState(
    session: ActiveSession,
    state?: Partial<PlaybackState>,
  ): void {
    this.showNotification(session);
    this.dependencies.playbackStore.setState({
      ...state,
      status: session.pause ? 'paused' : 'playing',
      pauseCause: session.pause?.cause ?? null,
      position: session.getHeardPosition(),
    });
  }
}
