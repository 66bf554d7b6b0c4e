import type { Unsubscribe } from './Unsubscribe';

export type PlaybackNotificationContent = {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  canSkip: boolean;
};

export type PlaybackCommand = 'pause' | 'resume' | 'skip';

/** The ongoing media notification. On Android it also runs the foreground service. */
export type PlaybackNotification = {
  /** Shows the notification or updates it. Never throws. */
  show: (content: PlaybackNotificationContent) => void;
  hide: () => void;
  onCommand: (listener: (command: PlaybackCommand) => void) => Unsubscribe;
};
