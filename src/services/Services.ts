import type { ClickEngine } from './ClickEngine';
import type { FileTransfer } from './FileTransfer';
import type { LocalNotifications } from './LocalNotifications';
import type { PlaybackNotification } from './PlaybackNotification';
import type { Storage } from './Storage';
import type { Unsubscribe } from './Unsubscribe';

export type Haptics = {
  playBeat: (isAccented: boolean) => void;
  playSelection: () => void;
};

export type KeepAwake = { setEnabled: (isEnabled: boolean) => void };

export type Clock = {
  /** The wall clock, which can jump. */
  getDate: () => Date;
  getMonotonicMs: () => number;
};

export type AppLifecycle = {
  /** True while the app is in the foreground and receives input. */
  isActive: () => boolean;
  onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
};

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
};

/** Every device capability that the app uses. Each entry point supplies its own set. */
export type Services = {
  storage: Storage;
  clickEngine: ClickEngine;
  playbackNotification: PlaybackNotification;
  localNotifications: LocalNotifications;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clock: Clock;
  appLifecycle: AppLifecycle;
  getLocale: () => DeviceLocale;
  generateId: () => string;
};
