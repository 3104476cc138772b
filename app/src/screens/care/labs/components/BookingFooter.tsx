import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RequestError } from '@/components/feedback/RequestError';
import { type BookingPhase, getPhase } from '@/lib/labs/booking-state';
import { formatMoney } from '@/lib/labs/money';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
import { useAppNavigation } from '@/navigation/hooks';

import { useBookingDraft } from '../hooks/useBookingDraft';
import type { useCheckout } from '../hooks/useCheckout';

const PHASES_WITH_ACTION: BookingPhase[] = [
  'pending_payment',
  'payment_failed',
  'hold_expired',
  'cancelled',
  'report_ready',
];

export function hasMainAction(phase: BookingPhase): boolean {
  return PHASES_WITH_ACTION.includes(phase);
}

interface BookingFooterProps {
  booking: Booking;
  checkout: ReturnType<typeof useCheckout>;
}

export function BookingFooter({ booking, checkout }: BookingFooterProps) {
  const navigation = useAppNavigation();
  const { updateDraft } = useBookingDraft();
  const { id: bookingId, actions, contact, tests } = booking;
  const phase = getPhase(booking);

  if (actions.view_report.is_allowed) {
    const date = getSlotDate(booking);
    return (
      <Button
        icon={FileText}
        label="View report"
        onPress={() => navigation.navigate('BookingDocument', { bookingId, kind: 'report', date })}
      />
    );
  }
  if (actions.pay.is_allowed) {
    const amount = formatMoney(booking.amount_minor, booking.currency);
    return (
      <View className="gap-2">
        <RequestError error={checkout.error} />
        <Button
          icon={Lock}
          label={phase === 'payment_failed' ? `Try again · ${amount}` : `Pay ${amount}`}
          isBusy={checkout.isPending}
          onPress={checkout.mutate}
        />
      </View>
    );
  }
  return (
    <Button
      variant={phase === 'hold_expired' ? 'primary' : 'secondary'}
      label="Book again"
      onPress={() => {
        updateDraft({ testIds: tests.map(({ id }) => id), contact, slot: null, attempt: null });
        navigation.navigate('Catalogue');
      }}
    />
  );
}
