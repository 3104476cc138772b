import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { ListGroup } from '@/components/ListGroup';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { usePastBookings, useUpcomingBookings } from '@/stores/bookings';

import { BookingRow } from './components/BookingRow';
import { ReloadNotice } from './components/ReloadNotice';

const SCOPES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY_STATES = {
  upcoming: {
    title: 'Nothing coming up',
    message: 'A booking stays here until its report is ready.',
  },
  past: { title: 'No past bookings', message: 'Reports and cancelled bookings are kept here.' },
};

export function BookingsScreen() {
  const navigation = useAppNavigation();
  const [scope, setScope] = useState(useRouteParameters<'Bookings'>().scope);
  const upcoming = useUpcomingBookings();
  const past = usePastBookings();
  const { data: bookings, error, refetch } = scope === 'past' ? past : upcoming;

  function renderEmptyState() {
    if (error) return <ErrorCard error={error} onRetry={refetch} />;
    if (!bookings) return <ListSkeleton />;
    const action = { label: 'Book a test', onPress: () => navigation.navigate('Catalogue') };
    return <StateCard icon={CalendarDays} color="calm" action={action} {...EMPTY_STATES[scope]} />;
  }

  function loadNextPage() {
    if (scope === 'past' && past.hasNextPage) void past.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <StackLayout title="Bookings" isScrollable={false}>
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl label="Bookings" options={SCOPES} value={scope} onChange={setScope} />
        {!!bookings?.length && <ReloadNotice error={error} onReload={refetch} />}
      </View>
      <FlashList
        key={scope}
        data={bookings}
        keyExtractor={({ id }) => id}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListEmptyComponent={<View className="px-4">{renderEmptyState()}</View>}
        ListFooterComponent={
          <View className="px-4 pb-safe-offset-2">
            {past.isFetchingNextPage && <ListSkeleton rowCount={1} />}
          </View>
        }
        renderItem={({ item }) => (
          <ListGroup className="mx-4 mb-3">
            <BookingRow booking={item} />
          </ListGroup>
        )}
      />
    </StackLayout>
  );
}
