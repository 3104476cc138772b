import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { StateCard } from '@/components/feedback/StateCard';
import { HistoryList } from '@/components/HistoryList';
import { StackLayout } from '@/layouts/Stack.layout';
import { getReadingDate } from '@/lib/vitals/statistics';
import { useRouteParameters } from '@/navigation/hooks';

import { ReadingRow } from './components/ReadingRow';
import { usePagedReadings } from './hooks/useReadings';
import { TYPE_LABELS } from './vital-labels';

export function VitalHistoryScreen() {
  const { type } = useRouteParameters<'VitalHistory'>();
  const { records, loadMore } = usePagedReadings(type);
  return (
    <StackLayout title={`${type ? TYPE_LABELS[type] : 'Your'} readings`} isScrollable={false}>
      <HistoryList
        items={records}
        getDate={({ data }) => getReadingDate(data)}
        renderRow={(record) => <ReadingRow record={record} />}
        onEndReached={loadMore}
        emptyState={
          <StateCard
            icon={HeartPulse}
            color="vitals"
            title="No readings yet"
            message="Go back and add a reading. It will be listed here."
          />
        }
      />
    </StackLayout>
  );
}
