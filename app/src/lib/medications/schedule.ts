import { shiftDate } from '../time/calendar';

export interface Schedule {
  dose: string;
  /** HH:mm, ascending. */
  times: string[];
}

type PastSchedule = Schedule & { until: string };

export interface Medication extends Schedule {
  name: string;
  start: string;
  end: string | null;
  created_at: string;
  /** Ascending; each applied before its `until` date. */
  past_schedules: PastSchedule[];
}

export type MedicationEdit = Omit<Medication, 'created_at' | 'past_schedules'>;

const NO_DOSES: Schedule = { dose: '', times: [] };

export function getSchedule(medication: Medication, date: string): Schedule {
  if (date < medication.start || (medication.end !== null && date > medication.end))
    return NO_DOSES;
  return medication.past_schedules.find(({ until }) => date < until) ?? medication;
}

export function hasScheduleChanged(saved: Schedule, edit: Schedule): boolean {
  return saved.dose !== edit.dose || saved.times.join() !== edit.times.join();
}

/** Returns the first day with doses, or the day on which they resume, if that is after `today`. */
export function getUpcomingStart(medication: Medication, today: string): string | null {
  const lastPast = medication.past_schedules.at(-1);
  const start = lastPast?.times.length === 0 ? lastPast.until : medication.start;
  return start > today ? start : null;
}

/** Ends the past schedules on `date` at the latest, which voids an edit that has not begun. */
function truncateSchedules(schedules: PastSchedule[], date: string): PastSchedule[] {
  const index = schedules.findIndex(({ until }) => until >= date);
  return schedules
    .slice(0, index < 0 ? undefined : index + 1)
    .map((schedule) => (schedule.until > date ? { ...schedule, until: date } : schedule));
}

/** Applies `edit` from `effectiveDate`, and keeps the doses of every earlier day as they were. */
export function editMedication(
  saved: Medication,
  edit: MedicationEdit,
  effectiveDate: string,
): Medication {
  const hasChanged = hasScheduleChanged(saved, edit);
  const hasBegun = getUpcomingStart(saved, effectiveDate) === null;
  const pastSchedules =
    hasChanged && hasBegun
      ? truncateSchedules(saved.past_schedules, effectiveDate)
      : [...saved.past_schedules];
  let { start } = edit;
  function keepSchedule({ dose, times }: Schedule, until: string) {
    if (until > (pastSchedules.at(-1)?.until ?? start)) pastSchedules.push({ dose, times, until });
  }

  const continues = edit.end === null || edit.end >= effectiveDate;
  if (saved.end !== null && saved.end < effectiveDate && (continues || edit.start > saved.end)) {
    // A first day after the finished course begins a second course, and keeps the first.
    const isSecondCourse = edit.start > saved.end;
    if (isSecondCourse) start = saved.start;
    keepSchedule(saved, shiftDate(saved.end, 1));
    keepSchedule(NO_DOSES, isSecondCourse ? edit.start : effectiveDate);
  } else if (hasChanged) {
    keepSchedule(saved, effectiveDate);
  }
  return { ...edit, start, created_at: saved.created_at, past_schedules: pastSchedules };
}
