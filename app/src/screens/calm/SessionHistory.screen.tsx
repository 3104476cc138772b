import { StateCard } from '@/components/feedback/StateCard';
import { HistoryList } from '@/components/HistoryList';
import { StackLayout } from '@/layouts/Stack.layout';
import { getSessionDate } from '@/lib/calm/sessions';
import { usePagedRecords } from '@/stores/paged-records';

import { SessionRow } from './components/SessionRow';
import { SESSION_ICONS } from './session-icons';

export function SessionHistoryScreen() {
  const { records, loadMore } = usePagedRecords('session');
  return (
    <StackLayout title="Your sessions" isScrollable={false}>
      <HistoryList
        items={records}
        getDate={getSessionDate}
        renderRow={(session) => <SessionRow session={session} showsDate={false} />}
        onEndReached={loadMore}
        emptyState={
          <StateCard
            icon={SESSION_ICONS.breath}
            color="calm"
            title="No sessions yet"
            message="Go back and take one calm minute. It will be listed here."
          />
        }
      />
    </StackLayout>
  );
}
