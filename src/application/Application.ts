import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Preset } from '@/domain/preset';
import type { Services } from '@/services/Services';
import { selectSession } from '@/stores/historyStore';
import { createNoticeStore, type NoticeStore } from '@/stores/noticeStore';
import {
  createPlaybackStore,
  type PlaybackStore,
} from '@/stores/playbackStore';
import { selectLoadedPreset, type PresetState } from '@/stores/presetStore';

import { createUserData, type UserData } from './createUserData';
import { createPlaybackController } from './playback/createPlaybackController';
import type { PlaybackController } from './playback/PlaybackController';

/** The stores that screens read and the workflows that they call. */
export type Application = UserData & {
  i18n: I18n;
  noticeStore: NoticeStore;
  playbackStore: PlaybackStore;
  playback: PlaybackController;
  /** These three read the current record at the call, so they include a number committed by the same press. */
  startMetronome: () => void;
  continueRamp: () => void;
  startCadence: () => void;
};

/** The current record under the name of its preset, which History shows. */
function selectNamedCurrent<T extends Preset>(state: PresetState<T>): T {
  return { ...state.current, name: selectLoadedPreset(state)?.name ?? null };
}

function createApplication(services: Services): Application {
  const i18n = createI18n(services.getLocale().languageTags);
  const noticeStore = createNoticeStore();
  const playbackStore = createPlaybackStore();
  const userData = createUserData({ services, noticeStore });
  const {
    settings,
    metronomeConfigs,
    cadencePlans,
    history,
    sessionRecorder,
    backup,
  } = userData;
  const playback = createPlaybackController({
    services,
    playbackStore,
    noticeStore,
    sessionRecorder,
    getSettings: settings.store.getState,
    t: i18n.t,
  });

  settings.store.subscribe(playback.applySettings);
  metronomeConfigs.store.subscribe(state =>
    playback.updateMetronome(selectNamedCurrent(state)),
  );
  cadencePlans.store.subscribe(state =>
    playback.updateCadence(selectNamedCurrent(state)),
  );

  const stopMetronome = (): void => {
    if (playbackStore.getState().tool === 'metronome') playback.stop();
  };

  /** True while the session is paused and has not played past its record in History. */
  const isPausedAtRecord = (sessionId: string): boolean => {
    const { status, position, sessionId: activeId } = playbackStore.getState();
    if (status !== 'paused' || activeId !== sessionId) return false;
    const record = selectSession(history.getStore().getState(), sessionId);
    return record !== undefined && record.activeSec >= position.elapsedSec;
  };

  return {
    ...userData,
    i18n,
    noticeStore,
    playbackStore,
    playback,
    startMetronome: () =>
      playback.startMetronome(
        selectNamedCurrent(metronomeConfigs.store.getState()),
      ),
    continueRamp: () =>
      playback.continueRamp(
        selectNamedCurrent(metronomeConfigs.store.getState()),
      ),
    startCadence: () =>
      playback.startCadence(selectNamedCurrent(cadencePlans.store.getState())),
    metronomeConfigs: {
      ...metronomeConfigs,
      loadPreset: presetId => {
        stopMetronome();
        return metronomeConfigs.loadPreset(presetId);
      },
      loadSnapshot: snapshot => {
        stopMetronome();
        return metronomeConfigs.loadSnapshot(snapshot);
      },
    },
    history: {
      ...history,
      // Stop and Resume would save the deleted record again.
      deleteSession: sessionId => {
        const shouldEndPlayback = isPausedAtRecord(sessionId);
        const isDeleted = history.deleteSession(sessionId);
        if (isDeleted && shouldEndPlayback) playback.stopWithoutSaving();
        return isDeleted;
      },
    },
    backup: {
      ...backup,
      deleteAllData: () => {
        playback.stopWithoutSaving();
        return backup.deleteAllData();
      },
    },
  };
}

const applications = new WeakMap<Services, Application>();

/** One application per process: Android can unmount the root and mount it again around a paused session. */
export function getApplication(services: Services): Application {
  const application = applications.get(services) ?? createApplication(services);
  applications.set(services, application);
  return application;
}
