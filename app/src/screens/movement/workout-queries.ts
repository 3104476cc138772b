import { listLatestMonths } from '@/lib/movement/history';
import { getMonthRange } from '@/lib/time/calendar';
import type { RecordStore } from '@/services/records/record-store';

/** Returns whole months that hold at least `workoutCount` workouts, all of it newest first. */
export function readLatestMonths(store: RecordStore, workoutCount: number) {
  return listLatestMonths(store.listMonthSummaries('workout'), workoutCount).map(
    ({ month, summary }) => {
      const { fromDate, toDate } = getMonthRange(month);
      const workouts = [...store.listRange('workout', fromDate, toDate)].reverse();
      return { month, summary, workouts };
    },
  );
}
