import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { getPaceFormat } from '@/lib/movement/format';
import type { FullWorkout, Workout } from '@/lib/movement/workout';
import { getWorkoutNoun, getWorkoutTitle } from '@/lib/movement/workout-types';
import type { Route } from '@/lib/run/route';
import { summarizeRoute } from '@/lib/run/summary';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';

import { useFullWorkout, useRecordRuns } from '../hooks/useWorkouts';
import { BestEffortsCard, RecordBanner } from './components/BestEfforts';
import { CheckInPrompt } from './components/CheckInPrompt';
import { MissingRouteScreen } from './components/MissingRouteScreen';
import { ElevationCard, PaceCard } from './components/ProfileCards';
import { RouteCard } from './components/RouteCard';
import { RunActions } from './components/RunActions';
import { SplitsCard } from './components/SplitsCard';

export function RunSummaryScreen() {
  const navigation = useAppNavigation();
  const { workoutId } = useRouteParameters<'RunSummary'>();
  const { removeRecord } = useRecordActions();
  // Stays on screen during the transition that follows the deletion.
  const [deletedWorkout, setDeletedWorkout] = useState<FullWorkout | null>(null);
  const workout = useFullWorkout(workoutId) ?? deletedWorkout;
  if (!workout?.route) return <MissingRouteScreen />;

  const deleteWorkout = () => {
    const message = `Your ${getWorkoutNoun(workout.type)} was deleted`;
    if (!removeRecord('workout', workoutId, message)) return;
    setDeletedWorkout(workout);
    navigation.goBack();
  };
  return <RunSummary workout={workout} route={workout.route} onDelete={deleteWorkout} />;
}

interface RunSummaryProps {
  workout: Workout;
  route: Route;
  onDelete: () => void;
}

function RunSummary({ workout, route, onDelete }: RunSummaryProps) {
  const navigation = useAppNavigation();
  const { workoutId, isNew = false } = useRouteParameters<'RunSummary'>();
  const { units } = useProfile();
  const summary = useMemo(() => summarizeRoute(route, units), [route, units]);
  const recordRun = useRecordRuns().find((run) => run.workoutId === workoutId);
  const paceFormat = getPaceFormat(workout.type, units);
  return (
    <StackLayout
      title={getWorkoutTitle(workout)}
      action={
        <IconButton
          icon={Share}
          label="Export as GPX"
          onPress={() => navigation.navigate('ExportRun', { workoutId })}
        />
      }
    >
      <RouteCard workout={workout} route={route} summary={summary} />
      {recordRun && <RecordBanner recordRun={recordRun} />}
      <CheckInPrompt workout={workout} isNew={isNew} />
      {workout.route_summary?.has_estimated_times ? (
        <Notice
          icon={Timer}
          message="This file had no reliable times, so there are no splits or records."
        />
      ) : (
        <>
          <SplitsCard splits={summary.splits} paceFormat={paceFormat} />
          <PaceCard summary={summary} paceFormat={paceFormat} />
        </>
      )}
      <ElevationCard route={route} summary={summary} />
      <BestEffortsCard efforts={workout.route_summary?.best_efforts ?? {}} recordRun={recordRun} />
      <RunActions workoutId={workoutId} type={workout.type} onDelete={onDelete} />
    </StackLayout>
  );
}
