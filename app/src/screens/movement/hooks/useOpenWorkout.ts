import type { WorkoutRecord } from '@/lib/movement/workout';
import { useAppNavigation } from '@/navigation/hooks';

/** The returned function opens the summary of a workout with a route, and otherwise its form. */
export function useOpenWorkout(): (workout: WorkoutRecord) => void {
  const navigation = useAppNavigation();
  return ({ id: workoutId, data }) =>
    data.route_summary
      ? navigation.navigate('RunSummary', { workoutId })
      : navigation.navigate('Workout', { workoutId });
}
