import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Headline } from '@/components/Headline';
import { BookingTimeline } from '@/components/labs/BookingTimeline';
import { VisitCard } from '@/components/labs/VisitCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { type BookingPhase, getPhase } from '@/lib/labs/booking-state';
import { formatTestNames } from '@/lib/labs/labels';
import type { Booking } from '@/lib/labs/types';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useBooking } from '@/stores/bookings';

import { BookingActions } from './components/BookingActions';
import { BookingFooter, hasMainAction } from './components/BookingFooter';
import { CancellationCard, RefundCard } from './components/CancellationCards';
import { LoadingLayout } from './components/LoadingLayout';
import { PaymentCard } from './components/PaymentCard';
import { PhaseCard } from './components/PhaseCard';
import { PreparationCard } from './components/PreparationCard';
import { ReloadNotice } from './components/ReloadNotice';
import { useCheckout } from './hooks/useCheckout';
import { useNoticeDismissal } from './hooks/useNoticeDismissal';

const TITLES: Record<BookingPhase, string> = {
  pending_payment: 'Waiting for payment',
  payment_failed: 'Payment failed',
  payment_processing: 'Almost there',
  hold_expired: 'Booking expired',
  confirmed: "You're booked",
  sample_collected: 'Sample collected',
  in_transit: 'On its way to the lab',
  at_lab: 'Being tested',
  report_pending: 'Report on its way',
  report_ready: 'Your report is ready',
  cancelled: 'Booking cancelled',
};

/** The lab can mark the report ready before it uploads it. That stage stays open until then. */
function getShownTimeline(booking: Booking): Booking['timeline'] {
  if (getPhase(booking) !== 'report_pending') return booking.timeline;
  return booking.timeline.map((stage) =>
    stage.status === 'report_ready' ? { ...stage, reached_at: null } : stage,
  );
}

export function BookingScreen() {
  const navigation = useAppNavigation();
  const { bookingId, opensCheckout } = useRouteParameters<'Booking'>();
  const { data: booking, error, refetch } = useBooking(bookingId, { isPolling: useIsFocused() });
  const checkout = useCheckout(bookingId, refetch);
  const { mutate: openCheckout } = checkout;
  useNoticeDismissal(bookingId, booking !== undefined && !error);
  useEffect(() => {
    if (!opensCheckout) return;
    navigation.setParams({ opensCheckout: false });
    openCheckout();
  }, [opensCheckout, navigation, openCheckout]);

  if (!booking) return <LoadingLayout title="Booking" error={error} onRetry={refetch} />;
  const phase = getPhase(booking);
  const hasEnded = phase === 'cancelled' || phase === 'hold_expired';
  const isBeforeVisit = !hasEnded && ['pending_payment', 'confirmed'].includes(booking.status);
  return (
    <StackLayout
      // A cancellation scrolls back to the top, where its outcome and refund are.
      key={hasEnded ? 'ended' : 'active'}
      title="Booking"
      footer={hasMainAction(phase) && <BookingFooter booking={booking} checkout={checkout} />}
    >
      <Headline title={TITLES[phase]} subtitle={formatTestNames(booking.tests)} />
      <ReloadNotice error={error} onReload={refetch} />
      <PhaseCard booking={booking} />
      {booking.refunds.map((refund) => (
        <RefundCard key={refund.payment_id} refund={refund} booking={booking} />
      ))}
      <CancellationCard booking={booking} />
      {isBeforeVisit ? (
        <>
          <VisitCard isExpected slot={booking} contact={booking.contact} />
          <PreparationCard tests={booking.tests} />
          <BookingActions booking={booking} />
          {phase === 'confirmed' && <BookingTimeline timeline={booking.timeline} />}
          <PaymentCard booking={booking} />
        </>
      ) : (
        <>
          {!hasEnded && <BookingTimeline timeline={getShownTimeline(booking)} />}
          <VisitCard isExpected={false} slot={booking} contact={booking.contact} />
          <PaymentCard booking={booking} />
          {!hasEnded && phase !== 'report_ready' && <BookingActions booking={booking} />}
        </>
      )}
    </StackLayout>
  );
}
