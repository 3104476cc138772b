import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keep-awake';

let lockCount = 0;

export const keepAwake: KeepAwake = {
  acquireLock() {
    lockCount += 1;
    const tag = `dayleaf-${lockCount}`;
    // On Android, both calls reject while the app has no current activity.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
