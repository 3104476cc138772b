import { shiftDate } from '../time/calendar';

export interface Schedule {
  dose: string;
  /** HH:mm, ascending. */
  times: string[];
}

export interface Medication extends Schedule {
  name: string;
  start: string;
  end: string | null;
  created_at: string;
  /** Ascending; each applied before its `until` date. */
  past_schedules: (Schedule & { until: string })[];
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

/** Applies `edit` from `effectiveDate`, and keeps the doses of every earlier day as they were. */
export function editMedication(
  saved: Medication,
  edit: MedicationEdit,
  effectiveDate: string,
): Medication {
  const pastSchedules = [...saved.past_schedules];
  function keepSchedule({ dose, times }: Schedule, until: string) {
    if (until > (pastSchedules.at(-1)?.until ?? edit.start))
      pastSchedules.push({ dose, times, until });
  }

  const continues = edit.end === null || edit.end >= effectiveDate;
  if (saved.end !== null && saved.end < effectiveDate && continues) {
    keepSchedule(saved, shiftDate(saved.end, 1));
    keepSchedule(NO_DOSES, effectiveDate);
  } else if (hasScheduleChanged(saved, edit)) {
    keepSchedule(saved, effectiveDate);
  }
  return { ...edit, created_at: saved.created_at, past_schedules: pastSchedules };
}
