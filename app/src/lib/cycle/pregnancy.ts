import { countDaysBetween, shiftDate } from '../time/calendar';

export const PREGNANCY_DAY_COUNT = 280;
const DAYS_FROM_CONCEPTION = 266;

/** In completed weeks. `endWeek` is not included. */
export const TRIMESTERS = [
  { name: 'First', startWeek: 0, endWeek: 14 },
  { name: 'Second', startWeek: 14, endWeek: 28 },
  { name: 'Third', startWeek: 28, endWeek: 40 },
] as const;

export interface Pregnancy {
  due_date: string;
  /** Null while the pregnancy continues. */
  ended_on: string | null;
}

/** Returns the completed weeks and days, counted from 280 days before `dueDate`. */
export function getGestationalAge(
  dueDate: string,
  today: string,
): { weeks: number; days: number; daysToGo: number } {
  const daysToGo = countDaysBetween(today, dueDate);
  const dayCount = Math.max(0, PREGNANCY_DAY_COUNT - daysToGo);
  return { weeks: Math.floor(dayCount / 7), days: dayCount % 7, daysToGo };
}

/** The third trimester continues after the due date. */
export function getTrimester(weekCount: number): (typeof TRIMESTERS)[number] {
  return TRIMESTERS.findLast(({ startWeek }) => startWeek <= weekCount) ?? TRIMESTERS[0];
}

export function overlapsPregnancy(
  fromDate: string,
  toDate: string,
  pregnancies: Pregnancy[],
): boolean {
  return pregnancies.some(
    ({ due_date, ended_on }) =>
      shiftDate(due_date, -DAYS_FROM_CONCEPTION) < toDate &&
      (ended_on === null || ended_on > fromDate),
  );
}
