import { mean, median } from 'jstat';

import { groupBy } from '../lists/group-by';
import type { MoodDay } from '../mood/entry';
import { averageMoodDays } from '../mood/statistics';
import { getWeekStart } from '../time/calendar';
import { averageClockTimes, toClockTime } from '../time/clock-minutes';
import { getBedTime, getDurationMinutes, getWakeDate, getWakeTime, type SleepEntry } from './entry';

/** The sleep that ended on one date. */
export interface SleepDay {
  date: string;
  /** The total of the date's entries, naps included. */
  minutes: number;
  /** The longest entry, which gives the day its bedtime, wake time and quality. */
  mainEntry: SleepEntry;
}

export interface SleepSummary {
  dayCount: number;
  meanMinutes: number;
  /** HH:mm. */
  meanBedTime: string;
  meanWakeTime: string;
}

/** Groups `entries` by wake date, oldest date first. */
export function groupSleepDays(entries: readonly SleepEntry[]): SleepDay[] {
  const daysByDate = new Map<string, SleepDay>();
  for (const entry of entries) {
    const date = getWakeDate(entry);
    const day = daysByDate.get(date) ?? { date, minutes: 0, mainEntry: entry };
    day.minutes += getDurationMinutes(entry);
    if (getDurationMinutes(entry) > getDurationMinutes(day.mainEntry)) day.mainEntry = entry;
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Groups `records` by the Monday of their wake date's week, and keeps their order. */
export function groupByWakeWeek<Item extends { data: SleepEntry }>(
  records: readonly Item[],
): Map<string, Item[]> {
  return groupBy(records, ({ data }) => getWeekStart(getWakeDate(data)));
}

/** Returns null for no days. A date without an entry is unknown, and never counts as zero. */
export function summarizeSleepDays(days: readonly SleepDay[]): SleepSummary | null {
  if (days.length === 0) return null;
  const entries = days.map((day) => day.mainEntry);
  return {
    dayCount: days.length,
    meanMinutes: mean(days.map((day) => day.minutes)),
    meanBedTime: toClockTime(averageClockTimes(entries.map(getBedTime))),
    meanWakeTime: toClockTime(averageClockTimes(entries.map(getWakeTime))),
  };
}

/** Averages the mood of the wake dates of `sleepDays`. Returns null if none has a check-in. */
export function averageMoodAfterSleep(
  sleepDays: readonly SleepDay[],
  moodDays: readonly MoodDay[],
): number | null {
  const wakeDates = new Set(sleepDays.map((day) => day.date));
  return averageMoodDays(moodDays.filter((day) => wakeDates.has(day.date))).mean;
}

/** Maps each wake date to whether its sleep was longer than the median of `days`. */
export function compareWithUsualSleep(days: readonly SleepDay[]): Map<string, boolean> {
  if (days.length === 0) return new Map();
  const usualMinutes = median(days.map((day) => day.minutes));
  return new Map(days.map((day) => [day.date, day.minutes > usualMinutes]));
}
