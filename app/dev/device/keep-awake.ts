import type { KeepAwake } from '@/device/keep-awake';

export const keepAwake: KeepAwake = { acquireLock: () => () => undefined };
