import { summarizeCheckMonth } from '@/lib/habits/checked-dates';
import { summarizeWorkoutMonth } from '@/lib/movement/totals';
import { getLocalDate, type LocalInstant } from '@/lib/time/local-time';
import type { PushedChange } from '../api/types';
import type { RejectionCode } from './stored-row';

export type EntityName = PushedChange['entity'];

type DataByEntity = { [Change in PushedChange as Change['entity']]: NonNullable<Change['data']> };

/** Every field of an entity, as the server defines it. */
export type EntityData<E extends EntityName> = DataByEntity[E];

export interface EntityDefinition<Data> {
  /** Returns the yyyy-MM-dd date under which a record is listed. Omit it for undated entities. */
  getDate?(data: Data): string;
  /** Orders the records of one date, ascending. The default is the id. */
  getSortKey?(data: Data): string;
  /** The entity that `field` references. The server deletes a child with its parent. */
  parent?: { entity: EntityName; field: keyof Data & string };
  /** A large, nullable field that is stored apart and read only by `getFullData`. */
  lazyField?: keyof Data & string;
  /** For few rows that Today reads far back. Other dated rows are archived once synced. */
  staysInMainFile?: true;
  /** Reduces a month's records, which lack the lazy field, to JSON that MonthSummaries stores. */
  summarizeMonth?(records: readonly { id: string; data: Data }[]): unknown;
}

const TIMED_ENTRY = {
  getDate: (data: LocalInstant) => getLocalDate(data.at, data.utc_offset_minutes),
  getSortKey: (data: LocalInstant) => data.at,
};

const STARTED_ENTRY = {
  getDate: (data: { started_at: string; utc_offset_minutes: number }) =>
    getLocalDate(data.started_at, data.utc_offset_minutes),
  getSortKey: (data: { started_at: string }) => data.started_at,
};

/** Rows are pushed in this order, so a parent entity precedes its children. */
export const ENTITIES = {
  profile: {},
  mood_tag: {},
  mood_entry: TIMED_ENTRY,
  workout: { ...STARTED_ENTRY, lazyField: 'route', summarizeMonth: summarizeWorkoutMonth },
  step_day: { getDate: (data) => data.date },
  movement_settings: {},
  sleep_entry: {
    getDate: (data) => getLocalDate(data.wake_at, data.utc_offset_minutes),
    getSortKey: (data) => data.wake_at,
  },
  vital_reading: TIMED_ENTRY,
  vitals_settings: {},
  session: STARTED_ENTRY,
  meal_entry: TIMED_ENTRY,
  water_entry: TIMED_ENTRY,
  water_goal: { getDate: (data) => data.effective_from, staysInMainFile: true },
  habit: {},
  habit_check: {
    getDate: (data) => data.date,
    parent: { entity: 'habit', field: 'habit_id' },
    summarizeMonth: summarizeCheckMonth,
  },
  cycle_day: { getDate: (data) => data.date, staysInMainFile: true },
  pregnancy: {},
  medication: {},
  dose_log: {
    getDate: (data) => data.date,
    parent: { entity: 'medication', field: 'medication_id' },
  },
  reminder_settings: {},
} as const satisfies { [E in EntityName]: EntityDefinition<EntityData<E>> };

type LazyField<E extends EntityName> = (typeof ENTITIES)[E] extends { lazyField: infer Field }
  ? Field & keyof EntityData<E>
  : never;

export type MonthSummary<E extends EntityName> = (typeof ENTITIES)[E] extends {
  summarizeMonth: (records: never) => infer Summary;
}
  ? { month: string; summary: Summary }
  : never;

/** An entity's data without its lazy field. */
export type RecordData<E extends EntityName> = {
  [Name in EntityName]: Omit<EntityData<Name>, LazyField<Name>>;
}[E];

/** What `save` takes. A lazy field that is omitted keeps its stored value. */
export type RecordInput<E extends EntityName> = RecordData<E> | EntityData<E>;

export interface LocalRecord<E extends EntityName> {
  id: string;
  data: RecordData<E>;
  /** Set when the server refused the latest edit. The record stays on this device. */
  rejection: { code: RejectionCode } | null;
}
