import { v5 as createNamedUuid } from 'uuid';

import type { MoodRecord } from './entry';

const DEFAULT_TAG_ID_NAMESPACE = '5d1c7b0e-8a43-4f6d-b2c9-3e7a90f41c58';
const RECENT_TAG_COUNT = 5;

export const FALLBACK_TAG_ICON = 'tag';

const DEFAULT_ICON_BY_KEY = new Map([
  ['Outdoors', 'trees'],
  ['Work', 'briefcase'],
  ['Friends', 'people'],
  ['Exercise', 'dumbbell'],
  ['Reading', 'book'],
  ['Coffee', 'cup'],
  ['Family', 'house'],
  ['Good food', 'cutlery'],
  ['Music', 'music'],
  ['Rest', 'bed'],
  ['Study', 'graduation'],
  ['Travel', 'plane'],
]);

/** The fields of a mood_tag row. */
export interface MoodTagData {
  /** What entries hold in `tags`: the tag's first name. It never changes. */
  key: string;
  name: string;
  icon: string;
  position: number;
  is_archived: boolean;
}

export interface MoodTag extends MoodTagData {
  /** Null for a tag that has no row yet. */
  id: string | null;
}

export function createUnsavedTag(key: string, position: number): MoodTag {
  const icon = DEFAULT_ICON_BY_KEY.get(key) ?? FALLBACK_TAG_ICON;
  return { id: null, key, name: key, icon, position, is_archived: false };
}

export function isDefaultTag(key: string): boolean {
  return DEFAULT_ICON_BY_KEY.has(key);
}

/**
 * Returns the id of the tag's row. Every phone derives the same one for a default tag, so its last
 * edit wins. Ids are not encrypted, so one is never derived from a name that the member typed.
 */
export function getTagRowId(
  { id, key }: Pick<MoodTag, 'id' | 'key'>,
  createRandomId: () => string,
): string {
  if (id !== null) return id;
  return isDefaultTag(key) ? createNamedUuid(key, DEFAULT_TAG_ID_NAMESPACE) : createRandomId();
}

/**
 * Lists the default tags and `rows`, in the member's order. Two offline phones can each create a
 * row for one new tag; the greater id then wins, as it does in the export.
 */
export function listMoodTags(rows: readonly { id: string; data: MoodTagData }[]): MoodTag[] {
  const tagByKey = new Map(
    [...DEFAULT_ICON_BY_KEY.keys()].map((key, index) => [key, createUnsavedTag(key, index)]),
  );
  for (const { id, data } of rows) {
    if (id > (tagByKey.get(data.key)?.id ?? '')) tagByKey.set(data.key, { ...data, id });
  }
  return [...tagByKey.values()].sort(
    (first, second) => first.position - second.position || (first.key < second.key ? -1 : 1),
  );
}

/** Moves the last-used tags to the front. `recentEntries` is ordered oldest first. */
export function orderRecentTagsFirst(
  tags: readonly MoodTag[],
  recentEntries: readonly MoodRecord[],
): MoodTag[] {
  const recentKeys = new Set([...recentEntries].reverse().flatMap((entry) => entry.tags));
  const recentTags = [...recentKeys]
    .flatMap((key) => tags.find((tag) => tag.key === key) ?? [])
    .slice(0, RECENT_TAG_COUNT);
  return [...recentTags, ...tags.filter((tag) => !recentTags.includes(tag))];
}

/** Ignores case. */
export function findTagByName(tags: readonly MoodTag[], name: string): MoodTag | undefined {
  return tags.find((tag) => tag.name.toLowerCase() === name.toLowerCase());
}

/** Returns a tag that follows `tags`. Its key is `name`, unless a renamed tag holds that key. */
export function createTag(tags: readonly MoodTag[], name: string, icon: string): MoodTag {
  const keys = new Set(tags.map((tag) => tag.key));
  let key = name;
  for (let suffix = 2; keys.has(key); suffix += 1) {
    // The prefix leaves room for the suffix within the length limit of a key.
    key = `${[...name].slice(0, 50).join('')} (${suffix})`;
  }
  const position = tags.reduce((next, tag) => Math.max(next, tag.position + 1), 0);
  return { id: null, key, name, icon, position, is_archived: false };
}

/** Returns only the tags whose position changes, since each write can replace another phone's. */
export function swapTags(tags: readonly MoodTag[], first: MoodTag, second: MoodTag): MoodTag[] {
  return tags
    .map((tag) => {
      if (tag.key === first.key) return second;
      return tag.key === second.key ? first : tag;
    })
    .flatMap((tag, position) => (tag.position === position ? [] : { ...tag, position }));
}

/** Replaces the tag names of imported `records` with keys, and lists the tags to create. */
export function resolveImportedTags(
  records: readonly { id: string; data: MoodRecord }[],
  tags: readonly MoodTag[],
): { records: { id: string; data: MoodRecord }[]; newTags: MoodTag[] } {
  const allTags = [...tags];
  const keyByName = new Map([
    ...tags.map((tag) => [tag.key.toLowerCase(), tag.key] as const),
    ...tags.map((tag) => [tag.name.toLowerCase(), tag.key] as const),
  ]);
  function resolveKey(name: string): string {
    const existingKey = keyByName.get(name.toLowerCase());
    if (existingKey !== undefined) return existingKey;
    const tag = createTag(allTags, name, FALLBACK_TAG_ICON);
    allTags.push(tag);
    keyByName.set(name.toLowerCase(), tag.key);
    return tag.key;
  }
  const resolvedRecords = records.map(({ id, data }) => ({
    id,
    data: { ...data, tags: [...new Set(data.tags.map(resolveKey))] },
  }));
  return { records: resolvedRecords, newTags: allTags.slice(tags.length) };
}
