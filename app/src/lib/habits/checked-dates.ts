import { shiftDate, toEpochDay } from '../time/calendar';

const CHECKED = '1';
const UNCHECKED = '0';

/** By habit id, one character per day from the month's first to the habit's last checked one. */
export type CheckMonthSummary = Partial<Record<string, string>>;

/** `checks` are those of one month, ascending. */
export function summarizeCheckMonth(
  checks: readonly { data: { habit_id: string; date: string } }[],
): CheckMonthSummary {
  const summary: CheckMonthSummary = {};
  for (const { data } of checks) {
    const dayIndex = Number(data.date.slice(-2)) - 1;
    summary[data.habit_id] = (summary[data.habit_id] ?? '').padEnd(dayIndex, UNCHECKED) + CHECKED;
  }
  return summary;
}

/** The dates on which a habit was checked. One string holds years of them, and is cheap to build. */
export class CheckedDates {
  /** One character per day from `startDay`, which is an epoch day. */
  private readonly flags: string = '';
  private readonly startDay: number = 0;

  /** `months` is ascending. */
  constructor(habitId: string, months: readonly { month: string; summary: CheckMonthSummary }[]) {
    for (const { month, summary } of months) {
      const monthFlags = summary[habitId];
      if (!monthFlags) continue;
      const monthStartDay = toEpochDay(month);
      if (this.flags === '') this.startDay = monthStartDay;
      this.flags = this.flags.padEnd(monthStartDay - this.startDay, UNCHECKED) + monthFlags;
    }
  }

  get size(): number {
    return this.flags.replaceAll(UNCHECKED, '').length;
  }

  get firstDate(): string | undefined {
    const index = this.flags.indexOf(CHECKED);
    return index < 0 ? undefined : shiftDate('1970-01-01', this.startDay + index);
  }

  equals(other: CheckedDates): boolean {
    return this.startDay === other.startDay && this.flags === other.flags;
  }

  has(date: string): boolean {
    return this.hasEpochDay(toEpochDay(date));
  }

  hasEpochDay(day: number): boolean {
    return this.flags[day - this.startDay] === CHECKED;
  }
}
