import { useIsFocused } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Search from 'lucide-react-native/icons/search';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';
import { usePastBookings, useUpcomingBookings } from '@/stores/bookings';
import { useLabOverview } from '@/stores/lab';

import { useBookingDraft } from '../hooks/useBookingDraft';
import { BookingRow } from './BookingRow';
import { BookingSteps } from './BookingSteps';
import { ReloadNotice } from './ReloadNotice';

const MAX_BOOKING_COUNT = 3;

/** The lab's part of the Care tab. */
export function LabSection() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isUnavailable = useLabOverview().data?.is_booking_available === false;
  const hasDraft = useBookingDraft().draft.testIds.length > 0;
  const upcoming = useUpcomingBookings(isFocused);
  const past = usePastBookings(isFocused);
  const pastBookings = past.data ?? [];
  // The two lists load separately, so a booking that has just ended can be in both.
  const upcomingBookings = (upcoming.data ?? []).filter(
    ({ id }) => !pastBookings.some((booking) => booking.id === id),
  );
  const bookings = [...upcomingBookings, ...pastBookings].slice(0, MAX_BOOKING_COUNT);
  const scope = upcomingBookings.length > 0 ? 'upcoming' : 'past';
  return (
    <>
      <Card glow={{ color: 'calm' }}>
        <View className="flex-row items-center gap-3">
          <IconBadge isSolid icon={TestTubes} color="calm" size={44} />
          <View className="flex-1">
            <Text variant="section" role="heading">
              Lab tests at home
            </Text>
            {bookings.length > 0 && (
              <Text variant="caption">The lab comes to you for the sample</Text>
            )}
          </View>
        </View>
        {bookings.length === 0 && <BookingSteps />}
        {isUnavailable ? (
          <Notice icon={CalendarOff} message="Lab test booking isn't available right now." />
        ) : (
          <Button
            icon={hasDraft ? undefined : Search}
            label={hasDraft ? 'Continue your booking' : 'Book a test'}
            onPress={() => navigation.navigate('Catalogue')}
          />
        )}
      </Card>
      <ReloadNotice
        error={upcoming.error ?? past.error}
        onReload={() => Promise.all([upcoming.refetch(), past.refetch()])}
      />
      {upcoming.isLoading && <ListSkeleton rowCount={1} />}
      {bookings.length > 0 && (
        <>
          <SectionHeader
            title="Your bookings"
            action={{
              label: 'All bookings',
              onPress: () => navigation.navigate('Bookings', { scope }),
            }}
          />
          <ListGroup>
            {bookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
