import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { EndReason, Tool } from '@/domain/history/session';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import {
  IDLE_POSITION,
  type PlaybackPosition,
} from '@/domain/timeline/playbackPosition';

export type PlaybackStatus = 'idle' | 'playing' | 'paused';

/** Every cause but `user` is an interruption, which has saved the session as incomplete. */
export type PauseCause =
  | 'user'
  | 'focusLoss'
  | 'headphonesDisconnected'
  | 'outputFailure'
  | 'appClosed';

export type EndedSession = {
  sessionId: string;
  tool: Tool;
  endReason: EndReason;
  saveResult: 'saved' | 'tooShort' | 'failed';
};

/** The fields that return to these values when a session ends. */
type SessionState = {
  status: PlaybackStatus;
  tool: Tool | null;
  sessionId: string | null;
  pauseCause: PauseCause | null;
  /** What is playing or paused; at most one of the two is set. */
  config: MetronomeConfig | null;
  plan: CadencePlan | null;
  isRampHeld: boolean;
  /** The sum of the run's -/+ 1 SPM adjustments. */
  spmOffset: number;
  /** Replaced when one of its fields changes, so select single fields. Not updated in the background. */
  position: PlaybackPosition;
};

/** Only the playback controller writes this state. */
export type PlaybackState = SessionState & {
  /** The tempo that `continueRamp` starts from; `null` if there is nothing to continue. */
  rampReachedBpm: number | null;
  /** The beat for adjusting the audio delay is playing. It does not affect `status`. */
  isCalibrating: boolean;
  isNotificationDenied: boolean;
  /** Set in the same update that makes `status` idle, and cleared by the next start. */
  lastEndedSession: EndedSession | null;
};

export type PlaybackStore = StoreApi<PlaybackState>;

export const IDLE_SESSION_STATE: SessionState = {
  status: 'idle',
  tool: null,
  sessionId: null,
  pauseCause: null,
  config: null,
  plan: null,
  isRampHeld: false,
  spmOffset: 0,
  position: IDLE_POSITION,
};

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    ...IDLE_SESSION_STATE,
    rampReachedBpm: null,
    isCalibrating: false,
    isNotificationDenied: false,
    lastEndedSession: null,
  }));
}
