import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { getPaceFormat } from '@/lib/movement/format';
import { getWorkoutDate, type Workout } from '@/lib/movement/workout';
import { formatInteger } from '@/lib/numbers/format';
import { formatDistanceValue, formatElevation, getDistanceUnitLabel } from '@/lib/run/format';
import type { Route } from '@/lib/run/route';
import type { RunSummary } from '@/lib/run/summary';
import { formatRelativeDate, formatTimerDuration } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { RouteMap } from '../../components/RouteMap';

// The columns of both rows align, until a long figure or large text makes them wrap.
const COLUMN_CLASS_NAME = 'min-w-[30%] grow';
const ROW_CLASS_NAME = 'flex-row flex-wrap gap-2';

interface RouteCardProps {
  workout: Workout;
  route: Route;
  summary: RunSummary;
}

/** The map and the figures of a workout. */
export function RouteCard({ workout, route, summary }: RouteCardProps) {
  const { units } = useProfile();
  const today = useToday();
  const formatTime = useTimeFormat();
  const paceFormat = getPaceFormat(workout.type, units);
  const { elevationGainMeters, averagePace } = summary;
  const date = formatRelativeDate(getWorkoutDate(workout), today);
  const time = formatTime(getLocalTime(workout.started_at, workout.utc_offset_minutes));
  const details = {
    'Elapsed time': formatTimerDuration(summary.elapsedSeconds),
    'Elevation gain':
      elevationGainMeters === null ? null : formatElevation(elevationGainMeters, units),
    Energy: workout.kcal === null ? null : `${formatInteger(workout.kcal)} kcal`,
  };
  return (
    <Card className="gap-0 p-0">
      <RouteMap route={route} />
      <View className="gap-2.5 p-4 pt-3">
        <Text variant="caption">{`${date} at ${time}`}</Text>
        <View className={ROW_CLASS_NAME}>
          <Figure
            className={COLUMN_CLASS_NAME}
            value={formatDistanceValue(summary.distanceMeters, units)}
            unit={getDistanceUnitLabel(units)}
            caption="Distance"
          />
          <Figure
            className={COLUMN_CLASS_NAME}
            value={formatTimerDuration(summary.movingSeconds)}
            caption="Moving time"
          />
          {averagePace !== null && (
            <Figure
              className={COLUMN_CLASS_NAME}
              value={paceFormat.formatPace(averagePace)}
              unit={paceFormat.unit}
              caption={paceFormat.label}
            />
          )}
        </View>
        <View className="h-px bg-separator" />
        <View className={ROW_CLASS_NAME}>
          {Object.entries(details).map(
            ([caption, value]) =>
              value && (
                <View key={caption} accessible className="min-w-[31.5%] pr-2">
                  <Text variant="heading" className="tabular-nums">
                    {value}
                  </Text>
                  <Text variant="caption">{caption}</Text>
                </View>
              ),
          )}
        </View>
      </View>
    </Card>
  );
}
