import type { SecureStore } from '@/device/secure-store';

const PREFIX = 'secure-store/';

export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
};
