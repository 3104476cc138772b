import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Booking } from '@/lib/labs/types';
import { useAppNavigation } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { ApiError } from '@/services/api/errors';

/** The props of a row that explains a refusal, or undefined for an action that is allowed. */
function describeRefusal({ reason }: Booking['actions']['cancel']) {
  if (!reason) return undefined;
  return { color: 'muted', subtitle: getErrorMessage(new ApiError(reason)) } as const;
}

export function BookingActions({
  booking: { id: bookingId, status, actions },
}: {
  booking: Booking;
}) {
  const navigation = useAppNavigation();
  const rescheduleProps = describeRefusal(actions.reschedule) ?? {
    color: 'calm' as const,
    subtitle: 'Keeps your tests and payment',
    onPress: () => navigation.navigate('Reschedule', { bookingId }),
  };
  const cancelProps = describeRefusal(actions.cancel) ?? {
    color: 'danger' as const,
    subtitle: status === 'confirmed' ? "You'll see your refund first" : 'Releases your time',
    onPress: () => navigation.navigate('CancelBooking', { bookingId }),
  };
  const hasSameRefusal =
    !actions.cancel.is_allowed && actions.cancel.reason === actions.reschedule.reason;
  return (
    <ListGroup>
      {actions.cancel.reason === 'sample_collected' && (
        <ListRow icon={FileText} title="Report" {...describeRefusal(actions.view_report)} />
      )}
      <ListRow
        icon={CalendarClock}
        title={hasSameRefusal ? 'Reschedule or cancel' : 'Reschedule'}
        {...rescheduleProps}
      />
      {!hasSameRefusal && <ListRow icon={CalendarX} title="Cancel booking" {...cancelProps} />}
    </ListGroup>
  );
}
