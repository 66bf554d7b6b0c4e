import { max } from 'date-fns/max';

import { toLocalDate } from '@/domain/history/localDate';
import type { EndReason, Session } from '@/domain/history/session';
import { summarizeSession } from '@/domain/history/summarizeSession';
import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import { getPositionAt } from '@/domain/timeline/program';
import { floorWithTolerance } from '@/domain/timeline/rounding';
import type { Segment } from '@/domain/timeline/segment';
import type { PauseCause } from '@/stores/playbackStore';

import { getAudioDelaySec } from './getAudioDelaySec';
import type { PlaybackDependencies } from './PlaybackController';
import type { Player } from './Player';

const CHECKPOINT_INTERVAL_SEC = 5;

/** A playing or paused session. It derives its position and its record from the player. */
export class ActiveSession {
  readonly id: string;
  /** `null` while playing. */
  pause: { cause: PauseCause; date: Date } | null = null;
  private readonly identity: Pick<Session, 'id' | 'startedAt' | 'localDate'>;
  private checkpointCount = 0;
  private lastSegment: Segment | null = null;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    readonly player: Player,
  ) {
    const { clock, generateId } = dependencies.services;
    const now = clock.getDate();
    this.id = generateId();
    this.identity = {
      id: this.id,
      startedAt: now.toISOString(),
      localDate: toLocalDate(now),
    };
  }

  getPlayedPosition(): PlaybackPosition {
    const { program, segments } = this.player;
    return getPositionAt(program, segments, this.player.getPositionSec());
  }

  /** Lags the played position by the audio delay. */
  getHeardPosition(): PlaybackPosition {
    const { program, segments } = this.player;
    return getPositionAt(program, segments, this.getHeardSec());
  }

  hasReachedEnd(): boolean {
    const segment = this.player.segments.getSegmentAt(this.getHeardSec());
    return segment.segmentType === 'end';
  }

  /** Whether another segment is playing than at the previous call. */
  pollSegmentChange(): boolean {
    const { player, lastSegment } = this;
    const segment = player.segments.getSegmentAt(player.getPositionSec());
    this.lastSegment = segment;
    return segment !== lastSegment;
  }

  writeCheckpoint(): void {
    const record = this.buildRecord('interrupted');
    this.dependencies.sessionRecorder.writeCheckpoint(record);
  }

  writeCheckpointIfDue(): void {
    const { player } = this;
    const { activeSec } = player.segments.getTotalsAt(player.getPositionSec());
    const dueCount = floorWithTolerance(activeSec / CHECKPOINT_INTERVAL_SEC);
    if (dueCount <= this.checkpointCount) return;
    this.checkpointCount = dueCount;
    this.writeCheckpoint();
  }

  /** The session as played so far. */
  buildRecord(endReason: EndReason): Session {
    const { program, segments } = this.player;
    const positionSec = this.player.getPositionSec();
    const result = summarizeSession(program, segments, positionSec, endReason);
    const endedAt = this.getEndDate(result.activeSec).toISOString();
    return { ...this.identity, ...result, endedAt };
  }

  /** At least `activeSec` after the start, because the wall clock can be set back during a session. */
  private getEndDate(activeSec: number): Date {
    const date = this.pause?.date ?? this.dependencies.services.clock.getDate();
    const earliestMs = Date.parse(this.identity.startedAt) + activeSec * 1000;
    return max([date, earliestMs]);
  }

  private getHeardSec(): number {
    return this.player.getPositionSec(getAudioDelaySec(this.dependencies));
  }
}
