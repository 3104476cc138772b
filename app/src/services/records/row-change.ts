import { getMonth } from '@/lib/time/calendar';
import type { EntityDefinition } from './entities';
import { getRejection, UNDATED, type RowData, type RowVersion, type StoredRow } from './stored-row';

export interface RowWrite {
  version: RowVersion;
  /** Omit it to keep the stored data. Null writes a tombstone. */
  data?: RowData | null;
}

export interface RowChange {
  id: string;
  previous: StoredRow | undefined;
  /** Undefined removes the row, leaving no tombstone. */
  next: StoredRow | undefined;
  /** The JSON of a new value of the lazy field, for the key of `next.lazySlot`. */
  lazyText?: string;
}

/** Returns the entry that an index holds for a row, or undefined if it holds none. */
export type IndexEntryGetter = (id: string, row: StoredRow | undefined) => string | undefined;

export function buildNextRow(
  { getDate, lazyField }: EntityDefinition<RowData>,
  previous: StoredRow | undefined,
  { version, data }: RowWrite,
): Pick<RowChange, 'next' | 'lazyText'> {
  if (data === undefined && previous) return { next: { ...previous, version } };
  if (!data) return { next: { version, data: null, date: UNDATED, lazySlot: null } };

  const date = getDate?.(data) ?? UNDATED;
  if (date.length !== UNDATED.length) throw new RangeError('getDate must return yyyy-MM-dd');
  if (lazyField === undefined) return { next: { version, data, date, lazySlot: null } };

  const { [lazyField]: lazyValue, ...eagerData } = data;
  const row = { version, data: eagerData, date };
  const previousSlot = previous?.lazySlot ?? null;
  if (lazyValue === undefined) return { next: { ...row, lazySlot: previousSlot } };
  if (lazyValue === null) return { next: { ...row, lazySlot: null } };
  const lazySlot = previousSlot === 0 ? 1 : 0;
  return { next: { ...row, lazySlot }, lazyText: JSON.stringify(lazyValue) };
}

/** `added` includes unchanged entries, since the main file's index lacks those of archived rows. */
export function diffIndexEntries(changes: readonly RowChange[], getEntry: IndexEntryGetter) {
  const added: string[] = [];
  const removed: string[] = [];
  for (const { id, previous, next } of changes) {
    const previousEntry = getEntry(id, previous);
    const nextEntry = getEntry(id, next);
    if (previousEntry !== undefined && previousEntry !== nextEntry) removed.push(previousEntry);
    if (nextEntry !== undefined) added.push(nextEntry);
  }
  return { added, removed };
}

/** Empty for a change that readers of records cannot see, such as a push's acknowledgement. */
export function listChangedMonths({ previous, next }: RowChange): string[] {
  const isUnchanged =
    previous &&
    next &&
    previous.data === next.data &&
    getRejection(previous)?.code === getRejection(next)?.code;
  return isUnchanged ? [] : [previous, next].flatMap((row) => (row ? getMonth(row.date) : []));
}
