import type { MoodDay, MoodRecord } from './entry';
import {
  averageMoodDays,
  computeScoreDistribution,
  type MoodAverage,
  type ScoreShare,
} from './statistics';

export interface TagCount {
  tag: string;
  entryCount: number;
}

export interface TagSummary<Entry extends MoodRecord> {
  entries: Entry[];
  withTag: MoodAverage;
  withoutTag: MoodAverage;
  distribution: ScoreShare[];
  lastDate: string | null;
}

/** Counts the entries that have each tag: most frequent first, then in alphabetical order. */
export function countTags(entries: readonly MoodRecord[]): TagCount[] {
  const countByTag = new Map<string, number>();
  for (const entry of entries) {
    for (const tag of new Set(entry.tags)) countByTag.set(tag, (countByTag.get(tag) ?? 0) + 1);
  }
  return [...countByTag]
    .map(([tag, entryCount]) => ({ tag, entryCount }))
    .sort(
      (first, second) =>
        second.entryCount - first.entryCount || first.tag.localeCompare(second.tag),
    );
}

/** Describes one tag. The two averages are not tested; only `findMoodPatterns` rules out chance. */
export function summarizeTag<Entry extends MoodRecord>(
  days: readonly MoodDay<Entry>[],
  tag: string,
): TagSummary<Entry> {
  const taggedDays = days.filter((day) => day.tags.includes(tag));
  const entries = taggedDays.flatMap((day) =>
    day.entries.filter((entry) => entry.tags.includes(tag)),
  );
  return {
    entries,
    withTag: averageMoodDays(taggedDays),
    withoutTag: averageMoodDays(days.filter((day) => !day.tags.includes(tag))),
    distribution: computeScoreDistribution(entries),
    lastDate: taggedDays.at(-1)?.date ?? null,
  };
}
