import { mean } from 'jstat';

import { getWeekday, listDates } from '../time/calendar';
import { getLocalTime } from '../time/local-time';
import { groupMoodDays, MOOD_SCORES, type MoodDay, type MoodRecord } from './entry';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export interface MoodAverage {
  /** The mean of the daily means; null without a logged day. */
  mean: number | null;
  dayCount: number;
}

export interface MoodSummary extends MoodAverage {
  entryCount: number;
  /** Of equal days, the latest. Both are null unless the days differ in mood. */
  highestDay: MoodDay | null;
  lowestDay: MoodDay | null;
}

export interface DailyMean {
  date: string;
  mean: number | null;
}

export interface ScoreShare {
  score: number;
  entryCount: number;
  /** From 0 to 1. */
  share: number;
}

export function averageMoodDays(days: readonly MoodDay[]): MoodAverage {
  const moods = days.map((day) => day.mood);
  return { mean: moods.length > 0 ? mean(moods) : null, dayCount: moods.length };
}

/** Lists every date from `fromDate` to `toDate`, with a null mean where nothing was logged. */
export function listDailyMeans(
  days: readonly MoodDay[],
  fromDate: string,
  toDate: string,
): DailyMean[] {
  const moodByDate = new Map(days.map((day) => [day.date, day.mood]));
  return listDates(fromDate, toDate).map((date) => ({ date, mean: moodByDate.get(date) ?? null }));
}

export function summarizeMoodDays(days: readonly MoodDay[]): MoodSummary {
  let highestDay: MoodDay | null = null;
  let lowestDay: MoodDay | null = null;
  let entryCount = 0;
  for (const day of days) {
    if (!highestDay || day.mood >= highestDay.mood) highestDay = day;
    if (!lowestDay || day.mood <= lowestDay.mood) lowestDay = day;
    entryCount += day.entries.length;
  }
  const extremes =
    highestDay === lowestDay ? { highestDay: null, lowestDay: null } : { highestDay, lowestDay };
  return { ...averageMoodDays(days), entryCount, ...extremes };
}

/**
 * Returns, for each of `dailyMeans`, the mean of the logged days up to `radius` days either side.
 * It is null where none of them was logged, and before the first logged day and after the last.
 */
export function computeMovingAverage(
  dailyMeans: readonly DailyMean[],
  radius: number,
): (number | null)[] {
  const means = dailyMeans.map((day) => day.mean);
  const firstIndex = means.findIndex((value) => value !== null);
  const lastIndex = means.findLastIndex((value) => value !== null);
  return means.map((_, index) => {
    if (index < firstIndex || index > lastIndex) return null;
    const nearbyMeans = means
      .slice(Math.max(0, index - radius), index + radius + 1)
      .filter((value) => value !== null);
    return nearbyMeans.length > 0 ? mean(nearbyMeans) : null;
  });
}

/** Counts the entries of each score, from 1 to 5. */
export function computeScoreDistribution(entries: readonly MoodRecord[]): ScoreShare[] {
  return MOOD_SCORES.map((score) => {
    const entryCount = entries.filter((entry) => entry.score === score).length;
    return { score, entryCount, share: entryCount === 0 ? 0 : entryCount / entries.length };
  });
}

/** Returns seven averages, from Monday (1) to Sunday (7). */
export function computeWeekdayAverages(
  days: readonly MoodDay[],
): (MoodAverage & { weekday: number })[] {
  const dayWeekdays = days.map((day) => getWeekday(day.date));
  return WEEKDAYS.map((weekday) => ({
    weekday,
    ...averageMoodDays(days.filter((_, index) => dayWeekdays[index] === weekday)),
  }));
}

export function getTimeOfDay({ at, utc_offset_minutes }: MoodRecord): TimeOfDay {
  const time = getLocalTime(at, utc_offset_minutes);
  if (time < '05:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** Returns four averages, from morning to night. A date counts once in each. */
export function computeTimeOfDayAverages(
  entries: readonly MoodRecord[],
): (MoodAverage & { timeOfDay: TimeOfDay })[] {
  const entryTimes = entries.map(getTimeOfDay);
  return TIMES_OF_DAY.map((timeOfDay) => {
    const matchingEntries = entries.filter((_, index) => entryTimes[index] === timeOfDay);
    return { timeOfDay, ...averageMoodDays(groupMoodDays(matchingEntries)) };
  });
}
