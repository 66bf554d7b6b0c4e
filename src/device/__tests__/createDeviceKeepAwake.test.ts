import { flushPromises } from '@test/flushPromises';

import { createDeviceKeepAwake } from '../createDeviceKeepAwake';

// expo-keep-awake on Android: the tags outlive the activity, and the flag belongs to its window.
const mockTags = new Set<string>();
let mockActivity: { isScreenKeptOn: boolean } | null;

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => {
    if (!mockActivity) return Promise.reject(new Error('No current activity'));
    if (mockTags.size === 0) mockActivity.isScreenKeptOn = true;
    mockTags.add(tag);
    return Promise.resolve();
  },
  deactivateKeepAwake: (tag: string) => {
    if (!mockActivity) return Promise.reject(new Error('No current activity'));
    if (mockTags.delete(tag) && mockTags.size === 0)
      mockActivity.isScreenKeptOn = false;
    return Promise.resolve();
  },
}));

const keepAwake = createDeviceKeepAwake();

async function setEnabled(isEnabled: boolean) {
  keepAwake.setEnabled(isEnabled);
  await flushPromises();
}

beforeEach(() => {
  mockTags.clear();
  mockActivity = { isScreenKeptOn: false };
});
afterEach(() => jest.restoreAllMocks());

test('keeps the screen on while enabled', async () => {
  await setEnabled(true);
  expect(mockActivity?.isScreenKeptOn).toBe(true);
});

test('lets the screen turn off once disabled', async () => {
  await setEnabled(true);
  await setEnabled(false);
  expect(mockActivity?.isScreenKeptOn).toBe(false);
});

test('keeps the screen of a new activity on after a session ended without one', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await setEnabled(true);
  mockActivity = null;
  await setEnabled(false);
  mockActivity = { isScreenKeptOn: false };
  await setEnabled(true);
  expect(mockActivity.isScreenKeptOn).toBe(true);
});
