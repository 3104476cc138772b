import type { PulledChange } from '@/services/api/types';
import type { Archiver } from '@/services/records/archiver';
import type { MemoryStorage } from './memory-storage';
import { createMoodEntry } from './mood-entry';
import { createPulledMood, createSyncFixture } from './sync-fixture';
import { createRun } from './workout';

export const STAMP = '2026-08-01T00:00:00.000Z';
export const WINTER_ENTRY = createMoodEntry({ at: '2026-02-10T09:00:00.000Z', journal: 'WINTER' });
export const SUMMER_ENTRY = createMoodEntry({ at: '2026-07-10T09:00:00.000Z', journal: 'SUMMER' });
export const RUN = createRun({ startedAt: '2026-02-10T08:00:00.000Z' });

export const PULLED_CHANGES: PulledChange[] = [
  createPulledMood('mood-1', STAMP, WINTER_ENTRY),
  createPulledMood('mood-2', STAMP, SUMMER_ENTRY),
  { entity: 'workout', id: 'run-1', updated_at: STAMP, device_id: 'device-a', data: RUN },
];

export function archiveAllRows(archiver: Archiver): void {
  while (archiver.runStep());
}

/** A phone that has pulled PULLED_CHANGES up to cursor 7, archived them, and restarted. */
export async function createArchivedFixture() {
  const fixture = createSyncFixture();
  fixture.queueReplies(() => ({ changes: PULLED_CHANGES, cursor: 7 }));
  await fixture.sync.syncNow();
  archiveAllRows(fixture.archiver);
  return { ...fixture, ...fixture.restart() };
}

/** Returns the ids of the instances in which a key or a value contains `text`. */
export function findInstanceIds(storage: MemoryStorage, text: string): string[] {
  return [...storage.instances]
    .filter(([, { entries }]) => [...entries].flat().some((item) => item.includes(text)))
    .map(([id]) => id);
}

/** Returns a function that undoes each later write to the instances that hold `text` now. */
export function captureInstances(storage: MemoryStorage, text: string): () => void {
  const copies = findInstanceIds(storage, text).map((id) => {
    const instance = storage.instances.get(id)!;
    return [id, { ...instance, entries: new Map(instance.entries) }] as const;
  });
  return () => copies.forEach(([id, instance]) => storage.instances.set(id, instance));
}
