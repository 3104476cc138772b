import { FlashList } from '@shopify/flash-list';
import { cn } from 'heroui-native';
import FileDown from 'lucide-react-native/icons/file-down';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateCard } from '@/components/feedback/StateCard';
import { IconButton } from '@/components/IconButton';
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
const SCREEN_PADDING = 16;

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
  const insets = useSafeAreaInsets();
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
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + insets.bottom,
        }}
        onEndReached={() => setWorkoutCount(items.length - months.length + PAGE_SIZE)}
        ListEmptyComponent={
          <StateCard
            icon={RouteIcon}
            color="movement"
            title="No workouts yet"
            message="Your runs and workouts will be listed here, month by month."
            action={{ label: 'Add workout', onPress: () => navigation.navigate('Workout', {}) }}
          />
        }
        renderItem={({ item }) =>
          item.kind === 'month' ? (
            <MonthHeader month={item.month} summary={item.summary} />
          ) : (
            <View
              className={cn(
                'bg-surface px-4',
                item.isFirst && 'rounded-t-3xl pt-1',
                item.isLast && 'mb-3 rounded-b-3xl pb-1',
              )}
            >
              {!item.isFirst && <View className="h-px bg-separator" />}
              <WorkoutRow workout={item.workout} recordRuns={recordRuns} isMonthShown={false} />
            </View>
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
    <View className="px-1 pt-2 pb-2.5">
      <Text variant="section" role="heading">
        {formatDate(month, 'MMMM yyyy')}
      </Text>
      <Text variant="caption">{totals.join(' · ')}</Text>
    </View>
  );
}
