import { z } from 'zod';

import type { RecordingEvent } from '@/lib/run/recording';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

/** An append rewrites one chunk, so this bounds its cost, and the loss from an unreadable chunk. */
const CHUNK_EVENT_COUNT = 10;

type AccountValues = ValueStore<'account'>;

const headerSchema = z.object({
  /** Chosen at the start, so that saving twice writes one workout. */
  workoutId: z.string(),
  startTime: z.number(),
  utcOffsetMinutes: z.number(),
  lastChunkIndex: z.number(),
  /** Set before the chunks are removed, so that a half-removed log is never recovered. */
  isEnded: z.boolean(),
});

const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  accuracy: z.number().nullable(),
  alt: z.number().nullish(),
});

const chunkSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('fixes'), t: z.number(), fixes: z.array(fixSchema) }),
    z.object({ type: z.enum(['resume', 'pause', 'interrupt']), t: z.number() }),
  ]),
);

const HEADER = defineAccountValue('movement/run/header', headerSchema);
const getChunkKey = (index: number) =>
  defineAccountValue<RecordingEvent[]>(`movement/run/chunk/${index}`, chunkSchema);

export type RunStart = Omit<z.infer<typeof headerSchema>, 'lastChunkIndex' | 'isEnded'>;

function listChunkKeys(values: AccountValues) {
  const chunkCount = (values.get(HEADER)?.lastChunkIndex ?? -1) + 1;
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(index));
}

/** Returns null when no run is in progress. */
export function readRunStart(values: AccountValues): RunStart | null {
  const header = values.get(HEADER);
  return header && !header.isEnded ? header : null;
}

export function readRunEvents(values: AccountValues): RecordingEvent[] {
  return listChunkKeys(values).flatMap((key) => values.get(key) ?? []);
}

export function removeRunLog(values: AccountValues): void {
  const header = values.get(HEADER);
  if (!header) return;
  values.set(HEADER, { ...header, isEnded: true });
  listChunkKeys(values).forEach((key) => values.remove(key));
  values.remove(HEADER);
}

export function createRunLog(values: AccountValues, start: RunStart): void {
  removeRunLog(values);
  // An unreadable header leaves its chunks behind, which must not join this run.
  for (let index = 0; values.get(getChunkKey(index)); index += 1) values.remove(getChunkKey(index));
  values.set(HEADER, { ...start, lastChunkIndex: 0, isEnded: false });
}

/** Moves events from the front of `queue` to the log. After a failed write, the rest remain queued. */
export function flushRunEvents(values: AccountValues, queue: RecordingEvent[]): void {
  while (queue.length > 0) {
    const header = values.get(HEADER);
    if (!header) throw new Error('The run log has no header');
    const chunkKey = getChunkKey(header.lastChunkIndex);
    const chunk = values.get(chunkKey) ?? [];
    const freeCount = CHUNK_EVENT_COUNT - chunk.length;
    if (freeCount > 0) {
      values.set(chunkKey, [...chunk, ...queue.slice(0, freeCount)]);
      queue.splice(0, freeCount);
    } else {
      values.set(HEADER, { ...header, lastChunkIndex: header.lastChunkIndex + 1 });
    }
  }
}
