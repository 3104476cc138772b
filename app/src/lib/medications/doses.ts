import { millisecondsInHour } from 'date-fns/constants';

import { listDates, shiftDate, toCalendarDate } from '../time/calendar';
import { getWallClockInstant } from '../time/local-time';
import { getSchedule, type Medication } from './schedule';

const MISSED_AFTER_MS = 2 * millisecondsInHour;

export type LoggedStatus = 'taken' | 'skipped' | 'missed';
export type DoseStatus = LoggedStatus | 'due' | 'upcoming';

export interface DoseLog {
  medication_id: string;
  date: string;
  time: string;
  scheduled_at: string;
  status: LoggedStatus;
}

export interface Dose {
  /** The id of the dose's log row. */
  id: string;
  medicationId: string;
  name: string;
  dose: string;
  date: string;
  time: string;
  /** Epoch milliseconds. */
  scheduledAt: number;
  status: DoseStatus;
  isLogged: boolean;
}

export function getDoseId(medicationId: string, date: string, time: string): string {
  return `${medicationId}:${date}:${time}`;
}

/** Whether a dose at `scheduledAt` would be due at `now`, if it had no mark. */
export function isInDuePeriod(scheduledAt: number, now: number): boolean {
  return now >= scheduledAt && now < scheduledAt + MISSED_AFTER_MS;
}

function getUnloggedStatus(scheduledAt: number, now: number): DoseStatus {
  if (isInDuePeriod(scheduledAt, now)) return 'due';
  return now < scheduledAt ? 'upcoming' : 'missed';
}

interface DoseQuery {
  medications: readonly { id: string; data: Medication }[];
  /** The logs from `fromDate` to `toDate`. */
  logs: readonly { id: string; data: DoseLog }[];
  fromDate: string;
  toDate: string;
  now: number;
}

/**
 * Lists the scheduled and the logged doses, earliest first. "Missed" is derived here and never
 * written automatically, so it cannot overwrite a dose that another phone logged.
 */
export function listDoses({ medications, logs, fromDate, toDate, now }: DoseQuery): Dose[] {
  const statusesById = new Map(logs.map(({ id, data }) => [id, data.status]));
  const dates = listDates(fromDate, toDate);
  const doses = medications.flatMap(({ id: medicationId, data: medication }) => {
    const scheduledSlots = dates
      .flatMap((date) => getSchedule(medication, date).times.map((time) => ({ date, time })))
      // A dose that was over before the medication was added is not a missed one.
      .filter(
        ({ date, time }) =>
          getWallClockInstant(date, time) + MISSED_AFTER_MS > Date.parse(medication.created_at),
      );
    const loggedSlots = logs
      .map(({ data }) => data)
      .filter((log) => log.medication_id === medicationId);
    const slotsById = new Map(
      [...scheduledSlots, ...loggedSlots].map((slot) => [
        getDoseId(medicationId, slot.date, slot.time),
        slot,
      ]),
    );
    return [...slotsById].map(([id, { date, time }]): Dose => {
      const scheduledAt = getWallClockInstant(date, time);
      const loggedStatus = statusesById.get(id);
      return {
        id,
        medicationId,
        name: medication.name,
        dose: getSchedule(medication, date).dose,
        date,
        time,
        scheduledAt,
        status: loggedStatus ?? getUnloggedStatus(scheduledAt, now),
        isLogged: loggedStatus !== undefined,
      };
    });
  });
  return doses.sort(
    (first, second) =>
      first.scheduledAt - second.scheduledAt || (first.name < second.name ? -1 : 1),
  );
}

/** `doses` is earliest first. */
export function findNextDose(doses: readonly Dose[]): Dose | undefined {
  return doses.find(({ status }) => status === 'due' || status === 'upcoming');
}

/**
 * Returns the date from which new `times` apply. It is tomorrow when starting today could ask for a
 * second dose, or would replace one of today's doses with one that is already missed.
 */
export function getEditEffectiveDate(
  todayDoses: readonly Dose[],
  times: readonly string[],
  now: number,
): string {
  const today = toCalendarDate(new Date(now));
  const addsMissedDose = times.some(
    (time) =>
      !todayDoses.some((dose) => dose.time === time) &&
      getUnloggedStatus(getWallClockInstant(today, time), now) === 'missed',
  );
  const keepsToday = todayDoses.some((dose) => dose.isLogged || addsMissedDose);
  return keepsToday ? shiftDate(today, 1) : today;
}

export function toDoseLog(
  dose: Pick<Dose, 'medicationId' | 'date' | 'time'>,
  status: LoggedStatus,
): DoseLog {
  const { medicationId, date, time } = dose;
  const scheduledAt = new Date(getWallClockInstant(date, time)).toISOString();
  return { medication_id: medicationId, date, time, scheduled_at: scheduledAt, status };
}

export interface Adherence extends Record<LoggedStatus, number> {
  /** The share taken, rounded down; null while every dose is still due or upcoming. */
  percent: number | null;
}

export function computeAdherence(doses: readonly Dose[]): Adherence {
  const countDoses = (status: LoggedStatus) =>
    doses.filter((dose) => dose.status === status).length;
  const counts = {
    taken: countDoses('taken'),
    skipped: countDoses('skipped'),
    missed: countDoses('missed'),
  };
  const totalCount = counts.taken + counts.skipped + counts.missed;
  return {
    ...counts,
    percent: totalCount > 0 ? Math.floor((100 * counts.taken) / totalCount) : null,
  };
}
