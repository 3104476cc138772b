import type { Speech } from '@/device/speech';

export const speech: Speech = {
  speak: (text) => console.info(`A phone says: ${text}`),
};
