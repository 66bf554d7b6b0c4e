import type { FileTransfer, PickedFile } from '@/services/FileTransfer';
import type {
  LocalNotificationContent,
  LocalNotifications,
  NotificationPermission,
} from '@/services/LocalNotifications';
import type {
  PlaybackCommand,
  PlaybackNotification,
  PlaybackNotificationContent,
} from '@/services/PlaybackNotification';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  KeepAwake,
} from '@/services/Services';
import { createEmitter } from '@/services/createEmitter';

export class FakeClock implements Clock {
  private monotonicMs = 0;

  constructor(private date = new Date(2027, 0, 13, 9, 0)) {}

  getDate = () => this.date;
  getMonotonicMs = () => this.monotonicMs;

  setDate(date: Date) {
    this.date = date;
  }

  advanceMs(durationMs: number) {
    this.monotonicMs += durationMs;
    this.date = new Date(this.date.getTime() + durationMs);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly activeChange = createEmitter<[boolean]>();

  isActive = () => this.isForeground;
  onActiveChange = this.activeChange.subscribe;

  setActive(isActive: boolean) {
    this.isForeground = isActive;
    this.activeChange.emit(isActive);
  }
}

export class FakePlaybackNotification implements PlaybackNotification {
  /** `null` while hidden. */
  content: PlaybackNotificationContent | null = null;
  private readonly command = createEmitter<[PlaybackCommand]>();

  show = (content: PlaybackNotificationContent) => {
    this.content = content;
  };
  hide = () => {
    this.content = null;
  };
  onCommand = this.command.subscribe;
  emitCommand = this.command.emit;
}

export class FakeLocalNotifications implements LocalNotifications {
  permission: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  /** `null` while none is shown. */
  content: LocalNotificationContent | null = null;

  requestPermission = () => {
    this.permissionRequestCount += 1;
    return Promise.resolve(this.permission);
  };
  show = (content: LocalNotificationContent) => {
    this.content = content;
  };
  dismiss = () => {
    this.content = null;
  };
}

export class FakeFileTransfer implements FileTransfer {
  cachedFiles: { fileName: string; text: string }[] = [];
  /** What the picker returns; `null` is a cancelled picker. */
  pickedFile: PickedFile | null = null;

  shareJsonFile = (fileName: string, text: string) => {
    this.cachedFiles.push({ fileName, text });
    return Promise.resolve();
  };
  pickFile = () => Promise.resolve(this.pickedFile);
  deleteCachedFiles = () => {
    this.cachedFiles = [];
  };

  setPickedText(text: string, sizeBytes = Buffer.byteLength(text)) {
    this.pickedFile = {
      name: 'export.json',
      sizeBytes,
      readText: () => Promise.resolve(text),
    };
  }
}

export class FakeHaptics implements Haptics {
  readonly beats: { isAccented: boolean }[] = [];
  selectionCount = 0;

  playBeat = (isAccented: boolean) => {
    this.beats.push({ isAccented });
  };
  playSelection = () => {
    this.selectionCount += 1;
  };
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled = (isEnabled: boolean) => {
    this.isEnabled = isEnabled;
  };
}
