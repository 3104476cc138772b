import type { MoodDay } from './entry';
import type { PatternDay } from './patterns';
import { isDefaultTag, type MoodTag } from './tags';

export interface TrackedFactor {
  id: string;
  /** A date that is absent was not tracked. */
  presenceByDate: ReadonlyMap<string, boolean>;
}

/**
 * Returns the days on which `tag` could be picked. An added tag starts at its first use in `days`,
 * and an archived one ends at its last.
 */
export function selectTrackedDays<Day extends MoodDay>(days: readonly Day[], tag: MoodTag): Day[] {
  const hasTag = (day: Day) => day.tags.includes(tag.key);
  const firstIndex = days.findIndex(hasTag);
  if (firstIndex < 0) return [];
  return days.slice(
    isDefaultTag(tag.key) ? 0 : firstIndex,
    tag.is_archived ? days.findLastIndex(hasTag) + 1 : days.length,
  );
}

export function getTagPresence(days: readonly MoodDay[], tag: MoodTag): Map<string, boolean> {
  return new Map(selectTrackedDays(days, tag).map((day) => [day.date, day.tags.includes(tag.key)]));
}

export function buildPatternDays(
  days: readonly MoodDay[],
  trackedFactors: readonly TrackedFactor[],
): PatternDay[] {
  return days.map(({ date, mood }) => {
    const factors: string[] = [];
    const unknownFactors: string[] = [];
    for (const { id, presenceByDate } of trackedFactors) {
      const isPresent = presenceByDate.get(date);
      if (isPresent) factors.push(id);
      else if (isPresent === undefined) unknownFactors.push(id);
    }
    return { date, mood, factors, unknownFactors };
  });
}
