import { getRandomValues, randomUUID } from 'expo-crypto';
import type { Random } from '../random';

export const random: Random = {
  createUuid: () => randomUUID(),
  // getRandomBytes can fall back to Math.random in a development build; getRandomValues cannot.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
