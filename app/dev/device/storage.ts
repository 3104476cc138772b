import type { DeviceStorage } from '@/device/storage';

const getMarkerKey = (instanceId: string) => `storage/${instanceId}`;
const getPrefix = (instanceId: string) => `storage/${instanceId}/`;

function listKeys(instanceId: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(getPrefix(instanceId)));
}

/** Unencrypted, and limited to the browser's localStorage quota of about 5 MB. */
export const storage: DeviceStorage = {
  open(instanceId) {
    const prefix = getPrefix(instanceId);
    localStorage.setItem(getMarkerKey(instanceId), '');
    return {
      getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
      set: (key, value) => localStorage.setItem(prefix + key, value),
      remove: (key) => localStorage.removeItem(prefix + key),
      getAllKeys: () => listKeys(instanceId).map((key) => key.slice(prefix.length)),
    };
  },
  exists: (instanceId) => localStorage.getItem(getMarkerKey(instanceId)) !== null,
  getByteSize: (instanceId) =>
    listKeys(instanceId).reduce((size, key) => size + (localStorage.getItem(key)?.length ?? 0), 0),
  // localStorage frees a value when it is removed.
  compact: () => {},
  delete(instanceId) {
    listKeys(instanceId).forEach((key) => localStorage.removeItem(key));
    localStorage.removeItem(getMarkerKey(instanceId));
  },
};
