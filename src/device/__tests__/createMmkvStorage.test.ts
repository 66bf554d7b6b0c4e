import { mmkvState } from '@test/libraries/fakeMmkv';

import { createMmkvStorage } from '../createMmkvStorage';

jest.mock('react-native-mmkv', () =>
  jest.requireActual<object>('@test/libraries/fakeMmkv'),
);

beforeEach(() => {
  Object.assign(mmkvState, {
    values: new Map([['settings', '{}']]),
    hasChecksumError: false,
    isDiskFull: false,
  });
});

test('a written value is there when the store is opened again', () => {
  createMmkvStorage('corrente').setString('sessions', '[]');
  expect(createMmkvStorage('corrente').getString('sessions')).toBe('[]');
});

test('a checksum error does not discard the store', () => {
  mmkvState.hasChecksumError = true;
  expect(createMmkvStorage('corrente').getString('settings')).toBe('{}');
});

test('a removed key is no longer listed', () => {
  const storage = createMmkvStorage('corrente');
  storage.removeKey('settings');
  expect(storage.getAllKeys()).toEqual([]);
});

test('removing a key keeps the others', () => {
  const storage = createMmkvStorage('corrente');
  storage.setString('sessions', '[]');
  storage.removeKey('sessions');
  expect(storage.getAllKeys()).toEqual(['settings']);
});

test('removing the last key truncates the file', () => {
  const storage = createMmkvStorage('corrente');
  storage.setString('settings', '{"flash":true}');
  storage.removeKey('settings');
  expect(mmkvState.fileContents).toEqual([]);
});

test('removing a missing key is not an error', () => {
  expect(() =>
    createMmkvStorage('corrente').removeKey('sessions'),
  ).not.toThrow();
});

test('a failed write throws', () => {
  mmkvState.isDiskFull = true;
  expect(() =>
    createMmkvStorage('corrente').setString('sessions', '[]'),
  ).toThrow('sessions');
});

test('a failed removal throws', () => {
  mmkvState.isDiskFull = true;
  expect(() => createMmkvStorage('corrente').removeKey('settings')).toThrow(
    'Failed to remove key "settings"',
  );
});
