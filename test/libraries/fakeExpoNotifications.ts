// expo-notifications as it behaves on Android 13 and later.

type NotificationRequest = {
  identifier?: string;
  content: { title: string; body: string; sound?: boolean };
  trigger: { channelId: string };
};

export const AndroidImportance = { DEFAULT: 5 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied' };

export function createNotificationsState() {
  return {
    isGranted: false,
    willUserGrant: true,
    promptCount: 0,
    error: null as Error | null,
    channelIds: new Set<string>(),
    notifications: new Map<
      string,
      { title: string; body: string; hasSound: boolean; channelId: string }
    >(),
  };
}

export const notificationsState = createNotificationsState();

async function callNative() {
  await Promise.resolve();
  if (notificationsState.error) throw notificationsState.error;
}

/** The status is 'denied', not 'undetermined', before the first prompt. The system prompts at most twice. */
export async function getPermissionsAsync() {
  await callNative();
  return {
    status: notificationsState.isGranted ? 'granted' : 'denied',
    canAskAgain: notificationsState.promptCount < 2,
  };
}

export async function requestPermissionsAsync() {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'denied' && canAskAgain) {
    notificationsState.promptCount++;
    notificationsState.isGranted = notificationsState.willUserGrant;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId: string) {
  await callNative();
  notificationsState.channelIds.add(channelId);
}

export async function scheduleNotificationAsync({
  identifier,
  content,
  trigger,
}: NotificationRequest) {
  await callNative();
  const { channelIds, notifications } = notificationsState;
  notifications.set(identifier ?? `generated-${notifications.size}`, {
    title: content.title,
    body: content.body,
    hasSound: content.sound !== false,
    channelId: channelIds.has(trigger.channelId)
      ? trigger.channelId
      : 'fallback',
  });
}

export async function dismissNotificationAsync(identifier: string) {
  await callNative();
  notificationsState.notifications.delete(identifier);
}
