import type { Location, LocationAccess } from '@/device/location';
import { createEmitter } from '@/lib/events/emitter';
import type { Fix } from '@/lib/run/fix';

/** Stands for the location provider as one app process sees it. */
export function createMemoryLocation() {
  const positions = createEmitter<Fix>();
  let receiveFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
  const location = {
    access: 'granted' as LocationAccess,
    isUpdating: false,
    getAccess: async (): Promise<LocationAccess> => location.access,
    requestAccess: async (): Promise<LocationAccess> => location.access,
    openServicesSettings: async () => undefined,
    watchPosition: positions.subscribe,
    defineTask(receiver: (fixes: Fix[]) => Promise<void>) {
      receiveFixes = receiver;
    },
    async startUpdates() {
      if (location.access !== 'granted') throw new Error(`Location access is ${location.access}`);
      location.isUpdating = true;
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
    /** Runs the task with `fixes`, if updates are running. */
    async deliverFixes(fixes: Fix[]) {
      if (location.isUpdating) await receiveFixes?.(fixes);
    },
  };
  return location satisfies Location;
}

export function createMemorySpeech() {
  const spokenTexts: string[] = [];
  return { spokenTexts, speak: (text: string) => void spokenTexts.push(text) };
}
