import { createUserData } from '@/application/createUserData';
import { createPlaybackController } from '@/application/playback/createPlaybackController';
import type { BeatEvent } from '@/application/playback/PlaybackController';
import { createClickEngine } from '@/audio/createClickEngine';
import type { AppSettings } from '@/domain/settings/appSettings';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/Services';
import { createNoticeStore } from '@/stores/noticeStore';
import { createPlaybackStore } from '@/stores/playbackStore';

import { createTestServices } from './createTestServices';
import { InMemoryStorage } from './InMemoryStorage';
import type { RecordingAudioOutput } from './RecordingAudioOutput';

const FRAME_SEC = 0.02;

const { t } = createI18n(['en-US']);

type LaunchOptions = {
  settings?: Partial<AppSettings>;
  storage?: InMemoryStorage;
};

function launchController<LaunchServices extends Services>(
  services: LaunchServices,
  initialSettings: Partial<AppSettings> = {},
) {
  const noticeStore = createNoticeStore();
  const playbackStore = createPlaybackStore();
  const userData = createUserData({ services, noticeStore });
  let settings = { ...userData.settings.store.getState(), ...initialSettings };
  const controller = createPlaybackController({
    services,
    playbackStore,
    noticeStore,
    sessionRecorder: userData.sessionRecorder,
    getSettings: () => settings,
    t,
  });

  return {
    ...controller,
    ...services,
    playbackStore,
    getState: playbackStore.getState,
    getPosition: () => {
      controller.updatePosition();
      return playbackStore.getState().position;
    },
    getSessions: () => userData.history.getStore().getState().sessions,
    getNotices: () => noticeStore.getState().pendingNotices,
    updateSettings: (patch: Partial<AppSettings>) => {
      settings = { ...settings, ...patch };
      controller.applySettings();
    },
  };
}

/** The controller and the real data layer, on the fake engine. */
export function launchPlayback({
  settings,
  storage = new InMemoryStorage(),
}: LaunchOptions = {}) {
  const app = launchController(createTestServices({ storage }), settings);
  const beatEvents: (BeatEvent & { clockSec: number })[] = [];
  app.onBeat(event =>
    beatEvents.push({ ...event, clockSec: app.clickEngine.now() }),
  );

  function advanceSec(durationSec: number) {
    app.clock.advanceMs(durationSec * 1000);
    app.clickEngine.advanceSec(durationSec);
  }

  return {
    ...app,
    beatEvents,
    advanceSec,
    /** Like `advanceSec`, with `updatePosition` on each frame as in the foreground. */
    advanceFramesSec: (durationSec: number) => {
      app.updatePosition();
      for (
        let count = Math.round(durationSec / FRAME_SEC);
        count > 0;
        count--
      ) {
        advanceSec(FRAME_SEC);
        app.updatePosition();
      }
    },
    /** The played clicks of one sound, or of all, rounded to the millisecond. */
    getClickTimes: (soundId?: string) =>
      app.clickEngine.playedClicks
        .filter(click => soundId === undefined || click.soundId === soundId)
        .map(click => Math.round(click.timeSec * 1000) / 1000),
    /** The next launch after the process is killed now. */
    relaunch: () =>
      launchController(createTestServices({ storage: storage.clone() })),
  };
}

export type LaunchedPlayback = ReturnType<typeof launchPlayback>;

/** The controller and the real data layer, on the real engine. */
export function launchPlaybackOnOutput(output: RecordingAudioOutput) {
  return launchController({
    ...createTestServices(),
    clickEngine: createClickEngine(output),
  });
}
