import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { StackLayout } from '@/layouts/Stack.layout';
import type { GpxWorkout } from '@/lib/movement/gpx-workout';
import { replaceRoute } from '@/lib/movement/workout';
import { getWorkoutNoun, getWorkoutTitle, ROUTE_WORKOUT_TYPES } from '@/lib/movement/workout-types';
import { useAppNavigation } from '@/navigation/hooks';

import { WorkoutTypePicker } from '../components/WorkoutTypePicker';
import { RouteCard } from '../summary/components/RouteCard';

/** Shows an imported workout before it is saved. */
export function ImportReview({ imported }: { imported: GpxWorkout }) {
  const navigation = useAppNavigation();
  const { saveRecord } = useRecordActions();
  const { id, data, route, summary } = imported;
  const [type, setType] = useState(data.type);
  const workout = { ...data, type };
  const noun = getWorkoutNoun(type);

  function saveWorkout() {
    const typedWorkout = type === data.type ? data : replaceRoute(workout, route);
    if (saveRecord('workout', id, typedWorkout, `Your ${noun} was imported`)) {
      navigation.replace('RunSummary', { workoutId: id });
    }
  }

  return (
    <StackLayout
      title={getWorkoutTitle(workout)}
      footer={<Button label={`Save ${noun}`} onPress={saveWorkout} />}
    >
      <RouteCard workout={workout} route={route} summary={summary} />
      <Card>
        <CardHeader title="What was it?" subtitle="Only runs count towards your records." />
        <WorkoutTypePicker types={ROUTE_WORKOUT_TYPES} value={type} onChange={setType} />
      </Card>
    </StackLayout>
  );
}
