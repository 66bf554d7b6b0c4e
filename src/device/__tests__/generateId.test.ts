import { generateId } from '../generateId';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab),
}));

test("builds a version 4 UUID from expo-crypto's bytes", () => {
  expect(generateId()).toBe('abababab-abab-4bab-abab-abababababab');
});
