import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { listWorkoutFigures } from '@/lib/movement/format';
import type { RecordRun } from '@/lib/movement/personal-records';
import { getWorkoutDate, type WorkoutRecord } from '@/lib/movement/workout';
import { getWorkoutTitle } from '@/lib/movement/workout-types';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { useOpenWorkout } from '../hooks/useOpenWorkout';
import { WorkoutThumbnail } from './WorkoutThumbnail';

const NO_BREAK_SPACE = '\u00A0';

interface WorkoutRowProps {
  workout: WorkoutRecord;
  recordRuns?: readonly RecordRun[];
}

export function WorkoutRow({ workout, recordRuns = [] }: WorkoutRowProps) {
  const { units } = useProfile();
  const today = useToday();
  const openWorkout = useOpenWorkout();
  const details = [
    formatRelativeDate(getWorkoutDate(workout.data), today),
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

export function RecordMark() {
  return (
    <View role="img" aria-label="Personal record">
      <Icon icon={Trophy} color="mood" size={18} />
    </View>
  );
}
