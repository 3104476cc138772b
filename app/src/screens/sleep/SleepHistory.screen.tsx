import MoonStar from 'lucide-react-native/icons/moon-star';

import { StateCard } from '@/components/feedback/StateCard';
import { HistoryList } from '@/components/HistoryList';
import { StackLayout } from '@/layouts/Stack.layout';
import { getWakeDate } from '@/lib/sleep/entry';
import { usePagedRecords } from '@/stores/paged-records';

import { SleepRow } from './components/SleepRow';

export function SleepHistoryScreen() {
  const { records, loadMore } = usePagedRecords('sleep_entry');
  return (
    <StackLayout title="Your nights" isScrollable={false}>
      <HistoryList
        items={records}
        getDate={({ data }) => getWakeDate(data)}
        renderRow={(record) => <SleepRow record={record} />}
        onEndReached={loadMore}
        emptyState={
          <StateCard
            icon={MoonStar}
            color="sleep"
            title="No nights yet"
            message="Go back and log your sleep. It will be listed here."
          />
        }
      />
    </StackLayout>
  );
}
