import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so uuid gets its random bytes from expo-crypto. */
export function generateId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
