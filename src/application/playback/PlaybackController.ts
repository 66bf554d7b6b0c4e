import type { TFunction } from 'i18next';

import type { SessionRecorder } from '@/application/SessionRecorder';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type {
  AccentLevel,
  MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import type { AppSettings } from '@/domain/settings/appSettings';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/Unsubscribe';
import type { NoticeStore } from '@/stores/noticeStore';
import type { PlaybackStore } from '@/stores/playbackStore';

export type PlaybackDependencies = {
  services: Services;
  playbackStore: PlaybackStore;
  noticeStore: NoticeStore;
  sessionRecorder: SessionRecorder;
  getSettings: () => AppSettings;
  t: TFunction;
};

/** Something to light up now. A gap trainer's muted measures and a muted poly layer emit none. */
export type BeatEvent = {
  /** `beat` is the beat row, in every mode. `a` and `b` are the clicks of the two poly layers. */
  lane: 'beat' | 'a' | 'b';
  /** Zero-based, within the measure. Always 0 in a run. */
  index: number;
  /** The time until the lane's next event, within which the light decays. */
  intervalSec: number;
  level: AccentLevel;
  isCountIn: boolean;
  /** Respects the flash setting, muted beats and the limit of 3 flashes a second. */
  shouldFlash: boolean;
};

/** No command throws, and a command that does not apply to the current state does nothing. */
export type PlaybackController = {
  /**
   * Saves and stops any other session first. Ignores an invalid `config`, and a second Start of the playing tool.
   * `config.name` is the loaded preset's name or `null`, and goes into the session's `configSnapshot`.
   */
  startMetronome: (config: MetronomeConfig) => void;
  /** Like `startMetronome`, with the ramp starting at the store's `rampReachedBpm`. */
  continueRamp: (config: MetronomeConfig) => void;
  /** Like `startMetronome`, for a run. */
  startCadence: (plan: CadencePlan) => void;
  /**
   * Takes every change of the current configuration, in any status. A change of mode saves and stops;
   * an invalid `config` changes only the volume. Call `stop` before loading a preset.
   */
  updateMetronome: (config: MetronomeConfig) => void;
  /** Takes every change of the current plan. Only the sound and the volume apply to a started run. */
  updateCadence: (plan: CadencePlan) => void;
  /** Call it after every change of the settings: keep-awake and "Play over other audio" apply at once. */
  applySettings: () => void;
  pause: () => void;
  resume: () => void;
  /** Saves the session and sets the store's `lastEndedSession`. */
  stop: () => void;
  /** For a deletion: writes nothing and forgets the last session. */
  stopWithoutSaving: () => void;
  /** Ends the current set or rest, if the position's `canSkip` is true. */
  skipPhase: () => void;
  /** Changes the rate of all remaining work, within 100-230 SPM. */
  adjustCadence: (deltaSpm: 1 | -1) => void;
  /** Keeps a tempo ramp at its tempo, or releases it, from the next measure. */
  holdRamp: (isHeld: boolean) => void;
  /** Returns a tempo ramp to its previous step, from the next measure. */
  stepRampBack: () => void;
  /** Pauses with the cause `appClosed` and saves. The controller stays usable if React mounts again. */
  handleRootUnmount: () => void;
  /** Plays a beat that is not a session, unless a session is playing. It stops in the background. */
  startCalibration: () => void;
  stopCalibration: () => void;
  /**
   * Call it on each animation frame while `status` is `playing` or `isCalibrating` is true.
   * Publishes the position at the audio clock minus the audio delay, and emits the beats that are due.
   */
  updatePosition: () => void;
  onBeat: (listener: (event: BeatEvent) => void) => Unsubscribe;
};
