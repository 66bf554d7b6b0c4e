import type { DeviceLocale, Services } from '@/services/Services';

import { FakeClickEngine } from './FakeClickEngine';
import {
  FakeAppLifecycle,
  FakeClock,
  FakeFileTransfer,
  FakeHaptics,
  FakeKeepAwake,
  FakeLocalNotifications,
  FakePlaybackNotification,
} from './fakeServices';
import { InMemoryStorage } from './InMemoryStorage';

const DEFAULT_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  firstWeekday: 1,
  uses24HourClock: true,
};

let generatedIdCount = 0;

export function createTestServices({
  storage = new InMemoryStorage(),
  clock = new FakeClock(),
  locale = DEFAULT_LOCALE,
} = {}) {
  return {
    storage,
    clock,
    clickEngine: new FakeClickEngine(),
    playbackNotification: new FakePlaybackNotification(),
    localNotifications: new FakeLocalNotifications(),
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    appLifecycle: new FakeAppLifecycle(),
    getLocale: () => locale,
    generateId: () => `id-${++generatedIdCount}`,
  } satisfies Services;
}
