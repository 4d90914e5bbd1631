import { getRandomBytes } from 'expo-crypto';
import uuid from 'react-native-uuid';

import type { Id } from '@domain/records/ids';

const UUID_BYTE_COUNT = 16;

/** A random UUID v4. The bytes are supplied because the library defaults to `Math.random`. */
export function createId(): Id {
  return uuid.v4({ random: Array.from(getRandomBytes(UUID_BYTE_COUNT)) });
}
