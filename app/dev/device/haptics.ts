import type { Haptics } from '@/device/haptics';

export const haptics: Haptics = { play: () => undefined };
