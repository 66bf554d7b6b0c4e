export type NotificationPermission = 'granted' | 'denied';

export type LocalNotificationContent = { title: string; body: string };

export type LocalNotifications = {
  /** Prompts only if the user has never been asked. Never rejects. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Posts at once, replacing the previous notification. Never throws. */
  show: (content: LocalNotificationContent) => void;
  dismiss: () => void;
};
