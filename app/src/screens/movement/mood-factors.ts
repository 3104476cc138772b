import Footprints from 'lucide-react-native/icons/footprints';

import {
  compareWithUsualSteps,
  getDailyStepCounts,
  listCompleteDays,
} from '@/lib/movement/step-counts';
import { getWorkoutDate } from '@/lib/movement/workout';
import { getMonth, getMonthRange, listDates, toCalendarDate } from '@/lib/time/calendar';
import type { MoodFactor } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';

import { WORKOUT_ICONS } from './workout-icons';

/** Returns the date of the first workout, or `fromDate` if that workout is in an earlier month. */
function findFirstTrackedDate(store: RecordStore, fromDate: string): string | null {
  const [firstMonth] = store.listMonths('workout');
  if (!firstMonth) return null;
  if (firstMonth < getMonth(fromDate)) return fromDate;
  const monthRange = getMonthRange(firstMonth);
  const [first] = store.listRange('workout', monthRange.fromDate, monthRange.toDate);
  return first ? getWorkoutDate(first.data) : null;
}

/** A day before the first workout is untracked, rather than a day without one. */
function getWorkoutPresence(store: RecordStore, fromDate: string, toDate: string) {
  const firstDate = findFirstTrackedDate(store, fromDate);
  const workoutDates = new Set(
    store.listRange('workout', fromDate, toDate).map(({ data }) => getWorkoutDate(data)),
  );
  const trackedDates = listDates(fromDate, toDate).filter((date) => firstDate && date >= firstDate);
  return new Map(trackedDates.map((date) => [date, workoutDates.has(date)]));
}

function getStepPresence(store: RecordStore, fromDate: string, toDate: string) {
  const counts = store.listRange('step_day', fromDate, toDate).map(({ data }) => data);
  const today = toCalendarDate(new Date());
  return compareWithUsualSteps(listCompleteDays(getDailyStepCounts(counts), today));
}

export function listMovementFactors(
  store: RecordStore,
  fromDate: string,
  toDate: string,
): MoodFactor[] {
  const factors: MoodFactor[] = [
    {
      id: 'movement/workout',
      phrase: 'with a run or workout',
      icon: WORKOUT_ICONS.run,
      color: 'movement',
      presenceByDate: getWorkoutPresence(store, fromDate, toDate),
    },
    {
      id: 'movement/steps',
      phrase: 'with more steps than usual',
      icon: Footprints,
      color: 'movement',
      presenceByDate: getStepPresence(store, fromDate, toDate),
    },
  ];
  return factors.filter(({ presenceByDate }) => presenceByDate.size > 0);
}
