import { FlashList } from '@shopify/flash-list';
import FileDown from 'lucide-react-native/icons/file-down';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { StateCard } from '@/components/feedback/StateCard';
import { IconButton } from '@/components/IconButton';
import { ListGroupItem } from '@/components/ListGroupItem';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatTotalDistance } from '@/lib/movement/format';
import type { WorkoutMonth } from '@/lib/movement/history';
import type { WorkoutRecord } from '@/lib/movement/workout';
import { formatCount } from '@/lib/numbers/format';
import { formatDate, formatMinutes } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';

import { WorkoutRow } from './components/WorkoutRow';
import { useLatestMonths, useRecordRuns } from './hooks/useWorkouts';

const PAGE_SIZE = 40;

type HistoryItem =
  | ({ kind: 'month'; key: string } & WorkoutMonth)
  | { kind: 'workout'; key: string; workout: WorkoutRecord; isFirst: boolean; isLast: boolean };

function listItems(months: ReturnType<typeof useLatestMonths>): HistoryItem[] {
  return months.flatMap(({ month, summary, workouts }): HistoryItem[] => [
    { kind: 'month', key: month, month, summary },
    ...workouts.map((workout, index) => ({
      kind: 'workout' as const,
      key: workout.id,
      workout,
      isFirst: index === 0,
      isLast: index === workouts.length - 1,
    })),
  ]);
}

export function WorkoutHistoryScreen() {
  const navigation = useAppNavigation();
  const recordRuns = useRecordRuns();
  const [workoutCount, setWorkoutCount] = useState(PAGE_SIZE);
  const months = useLatestMonths(workoutCount);
  const items = useMemo(() => listItems(months), [months]);
  return (
    <StackLayout
      title="All workouts"
      isScrollable={false}
      action={
        <IconButton
          icon={FileDown}
          label="Import a GPX file"
          onPress={() => navigation.navigate('ImportRun')}
        />
      }
    >
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<View className="pb-safe-offset-4" />}
        onEndReached={() => setWorkoutCount(items.length - months.length + PAGE_SIZE)}
        ListEmptyComponent={
          <View className="px-4">
            <StateCard
              icon={RouteIcon}
              color="movement"
              title="No workouts yet"
              message="Your runs and workouts will be listed here, month by month."
              action={{ label: 'Add workout', onPress: () => navigation.navigate('Workout', {}) }}
            />
          </View>
        }
        renderItem={({ item }) =>
          item.kind === 'month' ? (
            <MonthHeader month={item.month} summary={item.summary} />
          ) : (
            <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              <WorkoutRow workout={item.workout} recordRuns={recordRuns} isMonthShown={false} />
            </ListGroupItem>
          )
        }
      />
    </StackLayout>
  );
}

function MonthHeader({ month, summary }: WorkoutMonth) {
  const { units } = useProfile();
  const totals = [formatCount(summary.workoutCount, 'workout'), formatMinutes(summary.minutes)];
  if (summary.runMeters > 0) totals.push(`${formatTotalDistance(summary.runMeters, units)} run`);
  return (
    <View className="px-5 pt-4 pb-2.5">
      <Text variant="section" role="heading">
        {formatDate(month, 'MMMM yyyy')}
      </Text>
      <Text variant="caption">{totals.join(' · ')}</Text>
    </View>
  );
}
