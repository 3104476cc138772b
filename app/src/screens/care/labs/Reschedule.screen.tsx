import { useState } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import { SlotPicker } from '@/components/labs/SlotPicker';
import { useSlotFormat } from '@/components/labs/useSlotTimeFormat';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatTestNames } from '@/lib/labs/labels';
import type { BookedSlot } from '@/lib/labs/types';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getBookingParameters, useBooking, useBookingMutation } from '@/stores/bookings';
import { useLabOverview } from '@/stores/lab';

import { BookingSummaryCard } from './components/BookingSummaryCard';
import { LoadingLayout } from './components/LoadingLayout';
import { SlotFooter } from './components/SlotFooter';

const TITLE = 'Reschedule';

export function RescheduleScreen() {
  const navigation = useAppNavigation();
  const { bookingId } = useRouteParameters<'Reschedule'>();
  const { showMessage } = useToasts();
  const formatSlot = useSlotFormat();
  const { data: booking, error, refetch } = useBooking(bookingId);
  const terms = useLabOverview().data?.terms;
  const [slot, setSlot] = useState<BookedSlot | null>(null);
  const rescheduling = useBookingMutation((api, { slot_start }: BookedSlot) =>
    api.POST('/bookings/{booking_id}/reschedule', {
      params: getBookingParameters(bookingId),
      body: { slot_start },
    }),
  );

  function moveBooking(newSlot: BookedSlot) {
    rescheduling.mutate(newSlot, {
      onSuccess() {
        navigation.goBack();
        showMessage(`Moved to ${formatSlot(newSlot)}`);
      },
    });
  }

  if (!booking) return <LoadingLayout title={TITLE} error={error} onRetry={refetch} />;
  const limitNote =
    terms &&
    `You have ${formatCount(terms.max_reschedule_count - booking.reschedule_count, 'change')} left`;
  return (
    <StackLayout
      title={TITLE}
      footer={
        <SlotFooter
          slot={slot}
          label="Move booking"
          error={rescheduling.error}
          isBusy={rescheduling.isPending}
          onConfirm={moveBooking}
        />
      }
    >
      <BookingSummaryCard title={formatTestNames(booking.tests)} slot={booking} note={limitNote} />
      <SlotPicker
        value={slot}
        currentSlot={booking}
        onChange={(newSlot) => {
          if (rescheduling.isError) rescheduling.reset();
          setSlot(newSlot);
        }}
      />
    </StackLayout>
  );
}
