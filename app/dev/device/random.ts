import type { Random } from '@/device/random';

export const random: Random = {
  createUuid: () => crypto.randomUUID(),
  createBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
