import {
  AndroidImportance,
  dismissNotificationAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotificationContent,
  LocalNotifications,
} from '@/services/LocalNotifications';
import type { Storage } from '@/services/Storage';

import { createLatestValueQueue } from './createLatestValueQueue';

/** Posting with the same identifier replaces the previous notification. */
const NOTIFICATION_ID = 'session-status';
const CHANNEL_ID = 'session-status';
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

async function postNotification({
  title,
  body,
}: LocalNotificationContent): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      // The system settings show this name, which is the same word in English and German.
      name: 'Status',
      importance: AndroidImportance.DEFAULT,
      sound: null,
      showBadge: false,
    });
  }
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    // A sound would play over the finish chime or the call that paused the session.
    content: { title, body, sound: false },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** `deviceStorage` records the prompt, because Android reports "never asked" and "refused once" alike. */
export function createDeviceLocalNotifications(
  deviceStorage: Storage,
): LocalNotifications {
  async function promptOnce(): Promise<NotificationPermissionsStatus> {
    if (deviceStorage.getString(HAS_PROMPTED_KEY)) return getPermissionsAsync();
    const response = await requestPermissionsAsync({
      ios: { allowAlert: true },
    });
    deviceStorage.setString(HAS_PROMPTED_KEY, 'true');
    return response;
  }

  const setContent = createLatestValueQueue(
    (content: LocalNotificationContent | null) =>
      content
        ? postNotification(content)
        : dismissNotificationAsync(NOTIFICATION_ID),
  );

  return {
    requestPermission: async () => {
      try {
        const { status } = await promptOnce();
        return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
      } catch (error) {
        console.error(error);
        return 'denied';
      }
    },
    show: setContent,
    dismiss: () => setContent(null),
  };
}
