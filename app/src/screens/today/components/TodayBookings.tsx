import { useIsFocused } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import TestTubes from 'lucide-react-native/icons/test-tubes';

import { Notice } from '@/components/feedback/Notice';
import { BookingRow } from '@/components/labs/BookingRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { describeChange, listFutureFirst } from '@/lib/labs/booking-state';
import { toCalendarDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Schemas } from '@/services/api/types';
import { UPCOMING_VISITS } from '@/services/reminders/reminder-sources';
import { useDeviceNotices } from '@/stores/account-devices';
import { useBooking, useUpcomingBookings } from '@/stores/bookings';
import { useCurrentMinute, useToday } from '@/stores/clock';
import { useAccountValue } from '@/stores/values';

const MAX_BOOKING_COUNT = 2;
const MAX_NOTICE_COUNT = 3;

/** The newest booking notices, and the next bookings. */
export function TodayBookings() {
  const isFocused = useIsFocused();
  const now = useCurrentMinute();
  const { data: bookings } = useUpcomingBookings(isFocused);
  const notices = useDeviceNotices(isFocused).data?.updates.filter(
    ({ kind }) => kind === 'booking_changed' || kind === 'report_ready',
  );
  return (
    <>
      {notices?.slice(0, MAX_NOTICE_COUNT).map((notice) => (
        <BookingNotice key={notice.id + notice.created_at} notice={notice} />
      ))}
      {!bookings && <StoredVisit />}
      {bookings && bookings.length > 0 && (
        <ListGroup>
          {listFutureFirst(bookings, now)
            .slice(0, MAX_BOOKING_COUNT)
            .map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
        </ListGroup>
      )}
    </>
  );
}

function BookingNotice({ notice }: { notice: Schemas['UpdateNotice'] }) {
  const navigation = useAppNavigation();
  const { data: booking } = useBooking(notice.resource_id);
  if (!booking) return null;
  const isReport = notice.kind === 'report_ready';
  return (
    <Notice
      icon={isReport ? FileText : CalendarClock}
      color={isReport ? 'accent' : 'calm'}
      message={isReport ? 'Your lab report is ready.' : describeChange(booking)}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );
}

/** The next visit as this phone last knew it, for a start without a connection. */
function StoredVisit() {
  const navigation = useAppNavigation();
  const today = useToday();
  const getDate = (slotStart: string) => toCalendarDate(new Date(slotStart));
  const visit = useAccountValue(UPCOMING_VISITS)?.find(
    ({ slotStart }) => getDate(slotStart) >= today,
  );
  if (!visit) return null;
  return (
    <ListGroup>
      <ListRow
        icon={TestTubes}
        color="calm"
        title="Sample collection"
        subtitle={`${formatRelativeDate(getDate(visit.slotStart), today)} · ${visit.slotLabel}`}
        onPress={() => navigation.navigate('Booking', { bookingId: visit.bookingId })}
      />
    </ListGroup>
  );
}
