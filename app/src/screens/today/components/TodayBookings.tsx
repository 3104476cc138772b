import { useIsFocused } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TestTubes from 'lucide-react-native/icons/test-tubes';

import { Notice } from '@/components/feedback/Notice';
import { STATUS_COLORS } from '@/components/labs/StatusLabel';
import { useSlotTimeFormat } from '@/components/labs/useSlotTimeFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { describeChange, getPhase, listFutureFirst, PHASE_LABELS } from '@/lib/labs/booking-state';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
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
              <UpcomingBookingRow key={booking.id} booking={booking} />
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

/** Shows the time of a confirmed visit, and the state of any other booking. */
function UpcomingBookingRow({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const formatSlotTime = useSlotTimeFormat();
  const phase = getPhase(booking);
  if (phase === 'confirmed') {
    return (
      <VisitRow bookingId={booking.id} date={getSlotDate(booking)} time={formatSlotTime(booking)} />
    );
  }
  return (
    <ListRow
      icon={FlaskConical}
      color={STATUS_COLORS[booking.status]}
      title={PHASE_LABELS[phase]}
      subtitle={formatTestNames(booking.tests)}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );
}

/** The next visit as this phone last knew it, for a start without a connection. */
function StoredVisit() {
  const today = useToday();
  const getDate = (slotStart: string) => toCalendarDate(new Date(slotStart));
  const visit = useAccountValue(UPCOMING_VISITS)?.find(
    ({ slotStart }) => getDate(slotStart) >= today,
  );
  if (!visit) return null;
  return (
    <ListGroup>
      <VisitRow
        bookingId={visit.bookingId}
        date={getDate(visit.slotStart)}
        time={visit.slotLabel}
      />
    </ListGroup>
  );
}

function VisitRow({ bookingId, date, time }: { bookingId: string; date: string; time: string }) {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ListRow
      icon={TestTubes}
      color="calm"
      title="Sample collection"
      subtitle={`${formatRelativeDate(date, today)} · ${time}`}
      onPress={() => navigation.navigate('Booking', { bookingId })}
    />
  );
}
