import FileCheck from 'lucide-react-native/icons/file-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { AccountNotices } from '@/components/account/AccountNotices';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconButton } from '@/components/IconButton';
import { TabHeader, TabLayout } from '@/layouts/Tab.layout';
import { COLLECTED_STATUSES } from '@/lib/labs/console';
import { hasErrorCode } from '@/services/api/errors';

import { BookingList } from './components/BookingList';
import { DayBookings } from './components/DayBookings';
import { RefundList } from './components/RefundList';
import { useConsoleSummary } from './hooks/useConsoleQueries';
import { useConsoleRefresh } from './hooks/useConsoleRefresh';

const TITLE = 'Console';

export function ConsoleScreen() {
  const { data: summary, error, dataUpdatedAt } = useConsoleSummary();
  const { refreshConsole, isRefreshing } = useConsoleRefresh();
  const [view, setView] = useState<'bookings' | 'reports' | 'refunds'>('bookings');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  if (!summary) {
    return (
      <TabLayout overline="Lab" title={TITLE}>
        {error ? (
          <SummaryError error={error} onRetry={refreshConsole} />
        ) : (
          <ListSkeleton rowCount={6} />
        )}
      </TabLayout>
    );
  }

  const { today, refunds_due_count: refundCount } = summary;
  const header = (
    <>
      <TabHeader
        overline={summary.lab_name}
        title={TITLE}
        action={
          <IconButton
            icon={RefreshCw}
            label="Refresh"
            isDisabled={isRefreshing}
            onPress={refreshConsole}
          />
        }
      />
      <AccountNotices />
      <SegmentedControl
        label="List"
        value={view}
        onChange={setView}
        options={[
          { value: 'bookings', label: 'Bookings' },
          { value: 'reports', label: 'Reports' },
          { value: 'refunds', label: refundCount > 0 ? `Refunds · ${refundCount}` : 'Refunds' },
        ]}
      />
    </>
  );

  if (view === 'refunds') {
    return <RefundList header={header} dueCount={refundCount} countedAtMs={dataUpdatedAt} />;
  }
  if (view === 'reports') {
    return (
      <BookingList
        header={header}
        title="Waiting for a report"
        filter={{ status: COLLECTED_STATUSES, has_report: false }}
        emptyState={
          <StateCard
            icon={FileCheck}
            title="No reports due"
            message="A booking is listed here from its collection until its report is uploaded."
          />
        }
      />
    );
  }
  return (
    <DayBookings
      header={header}
      today={today}
      date={selectedDate ?? today}
      onDateChange={(date) => setSelectedDate(date === today ? null : date)}
    />
  );
}

function SummaryError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  if (!hasErrorCode(error, 'booking_unavailable'))
    return <ErrorCard error={error} onRetry={onRetry} />;
  return (
    <StateCard
      icon={FlaskConical}
      color="calm"
      title="The lab isn't set up yet"
      message="Ask your Dayleaf administrator to add the lab's tests and opening hours."
      action={{ label: 'Check again', onPress: onRetry }}
    />
  );
}
