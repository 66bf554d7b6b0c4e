import { getApplication } from '@/application/Application';
import { parseJson } from '@/domain/parseJson';

import { createTestServices } from './createTestServices';
import { InMemoryStorage } from './InMemoryStorage';

/** Launches everything but the screens, on the fake engine. Pass `storage.clone()` to restart it. */
export function launchApplication(storage = new InMemoryStorage()) {
  const services = createTestServices({ storage });
  const application = getApplication(services);
  const getSessions = () => application.history.getStore().getState().sessions;

  return {
    ...application,
    ...services,
    getSessions,
    getPlayback: application.playbackStore.getState,
    getLatestSnapshot: () => parseJson(getSessions()[0]!.configSnapshot),
    advanceSec: (durationSec: number) => {
      services.clock.advanceMs(durationSec * 1000);
      services.clickEngine.advanceSec(durationSec);
    },
  };
}

export type LaunchedApplication = ReturnType<typeof launchApplication>;
