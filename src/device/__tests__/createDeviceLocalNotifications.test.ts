import { flushPromises } from '@test/flushPromises';
import { InMemoryStorage } from '@test/InMemoryStorage';
import {
  createNotificationsState,
  notificationsState,
} from '@test/libraries/fakeExpoNotifications';

import { createDeviceLocalNotifications } from '../createDeviceLocalNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () =>
  jest.requireActual<object>('@test/libraries/fakeExpoNotifications'),
);

const PAUSED = {
  title: 'Paused by another app',
  body: 'Open Corrente to resume.',
};
const COMPLETE = { title: 'Run complete', body: '25:30' };

let deviceStorage: InMemoryStorage;
const createAdapter = () => createDeviceLocalNotifications(deviceStorage);
const getNotifications = () => [...notificationsState.notifications.values()];

beforeEach(() => {
  deviceStorage = new InMemoryStorage();
  Object.assign(notificationsState, createNotificationsState());
});
afterEach(() => jest.restoreAllMocks());

test('prompts at the first request, although Android already reports "denied"', async () => {
  expect(await createAdapter().requestPermission()).toBe('granted');
});

test('does not prompt again after a refusal and a restart', async () => {
  notificationsState.willUserGrant = false;
  await createAdapter().requestPermission();
  expect(await createAdapter().requestPermission()).toBe('denied');
  expect(notificationsState.promptCount).toBe(1);
});

test('reports a permission that was later granted in the system settings', async () => {
  notificationsState.willUserGrant = false;
  await createAdapter().requestPermission();
  notificationsState.isGranted = true;
  expect(await createAdapter().requestPermission()).toBe('granted');
});

test('reports a failed request as denied', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  notificationsState.error = new Error('React context lost');
  expect(await createAdapter().requestPermission()).toBe('denied');
});

test('posts silently on a channel of its own', async () => {
  createAdapter().show(PAUSED);
  await flushPromises();
  expect(getNotifications()).toEqual([
    { ...PAUSED, hasSound: false, channelId: 'session-status' },
  ]);
});

test('a notification replaces the previous one', async () => {
  const adapter = createAdapter();
  adapter.show(PAUSED);
  await flushPromises();
  adapter.show(COMPLETE);
  await flushPromises();
  expect(getNotifications()).toMatchObject([COMPLETE]);
});

test('a dismiss() during a show() leaves no notification', async () => {
  const adapter = createAdapter();
  adapter.show(PAUSED);
  await Promise.resolve();
  adapter.dismiss();
  await flushPromises();
  expect(getNotifications()).toEqual([]);
});

test('logs a failed show()', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  notificationsState.error = new Error('React context lost');
  createAdapter().show(PAUSED);
  await flushPromises();
  expect(logError).toHaveBeenCalledWith(notificationsState.error);
});
