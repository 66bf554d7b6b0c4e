import { flushPromises } from '@test/flushPromises';
import { impactAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from '../createDeviceHaptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium', Heavy: 'heavy' },
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 'heavy'],
  [false, 'medium'],
])('a beat with isAccented %s is a %s impact', (isAccented, expectedStyle) => {
  jest.mocked(impactAsync).mockResolvedValue();
  createDeviceHaptics().playBeat(isAccented);
  expect(impactAsync).toHaveBeenLastCalledWith(expectedStyle);
});

test('logs a rejected vibration', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('React context lost');
  jest.mocked(selectionAsync).mockRejectedValue(error);
  createDeviceHaptics().playSelection();
  await flushPromises();
  expect(logError).toHaveBeenCalledWith(error);
});
