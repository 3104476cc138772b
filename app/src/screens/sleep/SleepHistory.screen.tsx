import { FlashList } from '@shopify/flash-list';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useMemo } from 'react';
import { View } from 'react-native';

import { StateCard } from '@/components/feedback/StateCard';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { groupByWakeWeek, groupSleepDays, summarizeSleepDays } from '@/lib/sleep/statistics';
import { getWeekStart, shiftDate } from '@/lib/time/calendar';
import { formatDate, formatMinutes } from '@/lib/time/format';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { usePagedRecords } from '@/stores/paged-records';

import { NightList } from './components/NightList';

function formatWeek(weekStart: string, today: string): string {
  if (weekStart === getWeekStart(today)) return 'This week';
  if (weekStart === getWeekStart(shiftDate(today, -7))) return 'Last week';
  return `Week of ${formatDate(weekStart, 'd MMM yyyy')}`;
}

export function SleepHistoryScreen() {
  const { records, loadMore } = usePagedRecords('sleep_entry');
  const weeks = useMemo(() => [...groupByWakeWeek(records)].reverse(), [records]);
  return (
    <StackLayout title="Your nights" isScrollable={false}>
      <FlashList
        data={weeks}
        keyExtractor={([weekStart]) => weekStart}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        renderItem={({ item: [weekStart, weekRecords] }) => (
          <SleepWeek weekStart={weekStart} records={weekRecords} />
        )}
        ListEmptyComponent={
          <View className="px-4">
            <StateCard
              icon={MoonStar}
              color="sleep"
              title="No nights yet"
              message="Go back and log your sleep. It will be listed here."
            />
          </View>
        }
        ListFooterComponent={<View className="pb-safe-offset-2" />}
      />
    </StackLayout>
  );
}

interface SleepWeekProps {
  weekStart: string;
  records: readonly LocalRecord<'sleep_entry'>[];
}

function SleepWeek({ weekStart, records }: SleepWeekProps) {
  const today = useToday();
  const summary = summarizeSleepDays(groupSleepDays(records.map(({ data }) => data)));
  return (
    <View className="gap-2 px-4 pb-3">
      <View className="mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <Text variant="heading" role="heading" className="shrink">
          {formatWeek(weekStart, today)}
        </Text>
        {summary && <Text variant="caption">{formatMinutes(summary.meanMinutes)} a night</Text>}
      </View>
      <NightList records={records} />
    </View>
  );
}
