import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import type { BookingFilter, ConsoleBooking } from '@/lib/labs/console';

import { useConsoleBookings } from '../hooks/useConsoleQueries';
import { BookingCard } from './BookingCard';
import { ConsoleList, type ConsoleListProps } from './ConsoleList';

interface BookingListProps extends Pick<
  ConsoleListProps<ConsoleBooking>,
  'header' | 'title' | 'emptyState'
> {
  filter: BookingFilter;
  /** The polled number of bookings that match `filter`, and when it was read. */
  serverCount?: { bookingCount: number; updatedAtMs: number };
}

export function BookingList({ filter, serverCount, header, ...listProps }: BookingListProps) {
  const query = useConsoleBookings(filter);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  const isComplete = query.isSuccess && !query.isFetching && !query.hasNextPage;
  const isOutdated =
    isComplete &&
    serverCount !== undefined &&
    serverCount.updatedAtMs > query.dataUpdatedAt &&
    serverCount.bookingCount !== query.data.length;
  return (
    <ConsoleList
      {...listProps}
      query={query}
      getKey={({ id }) => id}
      renderCard={(booking) => <BookingCard booking={booking} isDateShown={!filter.date} />}
      onEndReached={() => query.hasNextPage && loadNextPage()}
      header={
        <>
          {header}
          {isOutdated && (
            <Notice
              icon={RefreshCw}
              color="accent"
              message="These bookings have changed. Tap to refresh."
              onPress={query.refetch}
            />
          )}
        </>
      }
      footer={
        <>
          {query.isFetchingNextPage && <ListSkeleton rowCount={2} />}
          {query.isFetchNextPageError && <ErrorCard error={query.error} onRetry={loadNextPage} />}
        </>
      }
    />
  );
}
