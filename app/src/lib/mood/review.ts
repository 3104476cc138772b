import { getWeekStart, shiftDate } from '../time/calendar';
import { type MoodDay, type MoodRecord, selectMoodDays } from './entry';
import { averageMoodDays, type MoodSummary, summarizeMoodDays } from './statistics';

export interface WeeklyReview extends MoodSummary {
  fromDate: string;
  toDate: string;
  entries: MoodRecord[];
  /** This week's mean minus the previous week's; null when either week is empty. */
  meanChange: number | null;
  journalCount: number;
}

/** Reviews the week, Monday to Sunday, that contains `date`. `days` includes the week before. */
export function buildWeeklyReview(days: readonly MoodDay[], date: string): WeeklyReview {
  const fromDate = getWeekStart(date);
  const toDate = shiftDate(fromDate, 6);
  const weekDays = selectMoodDays(days, fromDate, toDate);
  const entries = weekDays.flatMap((day) => day.entries);
  const summary = summarizeMoodDays(weekDays);
  const previous = averageMoodDays(
    selectMoodDays(days, shiftDate(fromDate, -7), shiftDate(fromDate, -1)),
  );
  return {
    ...summary,
    fromDate,
    toDate,
    entries,
    meanChange:
      summary.mean === null || previous.mean === null ? null : summary.mean - previous.mean,
    journalCount: entries.filter((entry) => entry.journal?.trim()).length,
  };
}

/**
 * Returns the days of earlier years that have the month and day of `today`, latest first.
 * In a year without 29 February, that day appears on the 28th.
 */
export function findOnThisDay<Day extends { date: string }>(
  days: readonly Day[],
  today: string,
): (Day & { yearsAgo: number })[] {
  const monthDays = [today.slice(5)];
  if (today.endsWith('02-28') && shiftDate(today, 1).endsWith('03-01')) monthDays.push('02-29');
  const getYear = (date: string) => Number(date.slice(0, 4));
  return days
    .filter((day) => day.date < today && monthDays.includes(day.date.slice(5)))
    .map((day) => ({ ...day, yearsAgo: getYear(today) - getYear(day.date) }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}
