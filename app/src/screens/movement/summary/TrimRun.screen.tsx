import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { DiscardGuard, useCloseForm } from '@/components/feedback/DiscardGuard';
import { Figure } from '@/components/Figure';
import { FieldError } from '@/components/forms/FieldError';
import { Stepper } from '@/components/forms/Stepper';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { trimToOffsets } from '@/lib/movement/route-profiles';
import { replaceRoute, type Workout } from '@/lib/movement/workout';
import { getWorkoutNoun } from '@/lib/movement/workout-types';
import { formatDistance, formatDistanceValue, getDistanceUnitLabel } from '@/lib/run/format';
import { getRouteTotals, type Route } from '@/lib/run/route';
import { formatTimerDuration } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';

import { RouteMap } from '../components/RouteMap';
import { useFullWorkout } from '../hooks/useWorkouts';
import { MissingRouteScreen } from './components/MissingRouteScreen';
import { type TrimRange, TrimSlider } from './components/TrimSlider';

const STEP_SECONDS = 10;

export function TrimRunScreen() {
  const workout = useFullWorkout(useRouteParameters<'TrimRun'>().workoutId);
  if (!workout?.route) return <MissingRouteScreen />;
  return <TrimForm workout={workout} route={workout.route} />;
}

function TrimForm({ workout, route }: { workout: Workout; route: Route }) {
  const { workoutId } = useRouteParameters<'TrimRun'>();
  const { units } = useProfile();
  const { saveRecordWithUndo } = useRecordActions();
  const closeForm = useCloseForm();
  const totalSeconds = Math.max(1, Math.ceil(workout.route_summary?.elapsed_seconds ?? 0));
  // Trimming a long route is too slow for every frame of a drag, so the map follows `range` only.
  const [range, setRange] = useState<TrimRange>([0, totalSeconds]);
  const [draggedRange, setDraggedRange] = useState<TrimRange | null>(null);
  const [start, end] = draggedRange ?? range;
  const keptRoute = useMemo(() => trimToOffsets(route, ...range), [route, range]);
  const keptMeters = useMemo(() => getRouteTotals(keptRoute).distanceMeters, [keptRoute]);
  const isTrimmed = range[0] > 0 || range[1] < totalSeconds;
  const isEmpty = keptRoute.length < 2;
  const noun = getWorkoutNoun(workout.type);

  function commitRange(nextRange: TrimRange) {
    setRange(nextRange);
    setDraggedRange(null);
  }

  function saveTrim() {
    const trimmed = replaceRoute(workout, keptRoute);
    if (saveRecordWithUndo('workout', workoutId, trimmed, `Your ${noun} was trimmed`)) closeForm();
  }

  return (
    <StackLayout
      title={`Trim ${noun}`}
      footer={<Button label="Save trim" isDisabled={!isTrimmed || isEmpty} onPress={saveTrim} />}
    >
      <Card className="gap-0 p-0">
        <RouteMap route={isEmpty ? route : keptRoute} className="h-72" />
        <View className="flex-row gap-3 p-4 pt-3">
          <Figure
            className="flex-1"
            value={formatDistanceValue(keptMeters, units)}
            unit={getDistanceUnitLabel(units)}
            caption={`of ${formatDistance(workout.distance_m ?? 0, units)}`}
          />
          <Figure
            className="flex-1"
            value={formatTimerDuration(end - start)}
            caption={`of ${formatTimerDuration(totalSeconds)} elapsed`}
          />
        </View>
      </Card>
      <Card>
        <CardHeader
          title="Choose the part to keep"
          subtitle="The bars show your speed over time."
        />
        <TrimSlider
          route={route}
          totalSeconds={totalSeconds}
          range={[start, end]}
          onChange={setDraggedRange}
          onChangeEnd={commitRange}
        />
        <View className="flex-row flex-wrap justify-between gap-x-6 gap-y-3">
          <OffsetStepper
            label="Start"
            value={start}
            limits={[0, end]}
            onChange={(seconds) => commitRange([seconds, end])}
          />
          <OffsetStepper
            label="End"
            value={end}
            limits={[start, totalSeconds]}
            onChange={(seconds) => commitRange([start, seconds])}
          />
        </View>
        <FieldError message={isEmpty ? 'Nothing was recorded in that part. Keep more.' : null} />
      </Card>
      <DiscardGuard hasUnsavedChanges={isTrimmed} />
    </StackLayout>
  );
}

interface OffsetStepperProps {
  label: string;
  value: number;
  limits: TrimRange;
  onChange: (seconds: number) => void;
}

function OffsetStepper({ label, value, limits: [minimum, maximum], onChange }: OffsetStepperProps) {
  return (
    <View className="grow">
      <Stepper
        label={`${label.toLowerCase()} time`}
        value={value}
        minimum={minimum}
        maximum={maximum}
        step={STEP_SECONDS}
        onChange={onChange}
      >
        <Text variant="label" className="tabular-nums">
          {formatTimerDuration(value)}
        </Text>
        <Text variant="caption">{label}</Text>
      </Stepper>
    </View>
  );
}
