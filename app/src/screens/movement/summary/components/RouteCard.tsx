import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getPaceFormat } from '@/lib/movement/format';
import { getWorkoutDate, type Workout } from '@/lib/movement/workout';
import { formatInteger } from '@/lib/numbers/format';
import { formatDistanceValue, formatElevation, getDistanceUnitLabel } from '@/lib/run/format';
import type { Route } from '@/lib/run/route';
import type { RunSummary } from '@/lib/run/summary';
import type { Units } from '@/lib/run/units';
import { formatRelativeDate, formatTimerDuration } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { RouteMap } from '../../components/RouteMap';

// The columns are equal, until a long figure or large text makes them wrap.
const COLUMN_CLASS_NAME = 'min-w-[30%] grow';

interface RouteCardProps {
  workout: Workout;
  route: Route;
  summary: RunSummary;
}

/** Leaves out what is unknown, and an elapsed time that repeats the moving time. */
function listDetails({ kcal }: Workout, summary: RunSummary, units: Units) {
  const details: { icon: LucideIcon; text: string }[] = [];
  const elapsedTime = formatTimerDuration(summary.elapsedSeconds);
  if (elapsedTime !== formatTimerDuration(summary.movingSeconds)) {
    details.push({ icon: Clock, text: `${elapsedTime} elapsed` });
  }
  if (summary.elevationGainMeters !== null) {
    const gain = formatElevation(summary.elevationGainMeters, units);
    details.push({ icon: TrendingUp, text: `${gain} climbed` });
  }
  if (kcal !== null) details.push({ icon: Flame, text: `${formatInteger(kcal)} kcal` });
  return details;
}

/** The map and the figures of a workout. */
export function RouteCard({ workout, route, summary }: RouteCardProps) {
  const { units } = useProfile();
  const today = useToday();
  const formatTime = useTimeFormat();
  const paceFormat = getPaceFormat(workout.type, units);
  const { averagePace } = summary;
  const date = formatRelativeDate(getWorkoutDate(workout), today);
  const time = formatTime(getLocalTime(workout.started_at, workout.utc_offset_minutes));
  const details = listDetails(workout, summary, units);
  return (
    <Card className="gap-0 p-0">
      <RouteMap route={route} className="h-64" />
      <View className="gap-2.5 p-4 pt-3">
        <Text variant="caption">{`${date} at ${time}`}</Text>
        <View className="flex-row flex-wrap gap-2">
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
        {details.length > 0 && (
          <View className="flex-row flex-wrap gap-2 pt-0.5">
            {details.map(({ icon, text }) => (
              <View
                key={text}
                className="shrink flex-row items-center gap-1.5 rounded-2xl bg-inset px-3 py-1.5"
              >
                <InlineIcon icon={icon} color="movement" size={15} />
                <Text className="shrink font-medium text-sm tabular-nums">{text}</Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
