import { ListRow } from '@/components/ListRow';
import { listWorkoutFigures } from '@/lib/movement/format';
import type { RecordRun } from '@/lib/movement/personal-records';
import { getWorkoutDate, type WorkoutRecord } from '@/lib/movement/workout';
import { getWorkoutTitle } from '@/lib/movement/workout-types';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { useOpenWorkout } from '../hooks/useOpenWorkout';
import { RecordMark } from './RecordMark';
import { WorkoutThumbnail } from './WorkoutThumbnail';

const NO_BREAK_SPACE = '\u00A0';

interface WorkoutRowProps {
  workout: WorkoutRecord;
  recordRuns?: readonly RecordRun[];
  /** Under a month's heading, the row shows only the day. */
  isMonthShown?: boolean;
}

export function WorkoutRow({ workout, recordRuns = [], isMonthShown = true }: WorkoutRowProps) {
  const { units } = useProfile();
  const today = useToday();
  const openWorkout = useOpenWorkout();
  const date = getWorkoutDate(workout.data);
  const details = [
    isMonthShown ? formatRelativeDate(date, today) : formatDate(date, 'EEE d'),
    ...listWorkoutFigures(workout.data, units),
  ];
  return (
    <ListRow
      title={getWorkoutTitle(workout.data)}
      subtitle={details
        .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
        .join(`${NO_BREAK_SPACE}· `)}
      leading={<WorkoutThumbnail workout={workout.data} />}
      trailing={recordRuns.some(({ workoutId }) => workoutId === workout.id) && <RecordMark />}
      onPress={() => openWorkout(workout)}
    />
  );
}
