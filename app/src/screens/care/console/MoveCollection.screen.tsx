import { useState } from 'react';

import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useToasts } from '@/components/feedback/useToasts';
import { SlotPicker } from '@/components/labs/SlotPicker';
import { useSlotFormat } from '@/components/labs/useSlotTimeFormat';
import { StackLayout } from '@/layouts/Stack.layout';
import type { BookedSlot } from '@/lib/labs/types';
import { useRouteParameters } from '@/navigation/hooks';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { useSlotCalendar } from '@/stores/lab';
import { useApi } from '@/stores/session';

import { BookingSummaryCard } from '../labs/components/BookingSummaryCard';
import { SlotFooter } from '../labs/components/SlotFooter';
import { useConsoleBookingMutation } from './hooks/useConsoleMutations';

export function MoveCollectionScreen() {
  const { booking } = useRouteParameters<'MoveCollection'>();
  const api = useApi();
  const calendar = useSlotCalendar();
  const closeForm = useCloseForm();
  const { showMessage } = useToasts();
  const formatSlot = useSlotFormat();
  const [selectedSlot, setSelectedSlot] = useState<BookedSlot | null>(null);
  const mutation = useConsoleBookingMutation(booking.id, ({ slot_start }: BookedSlot) =>
    getData(
      api.POST('/lab-console/bookings/{booking_id}/move', {
        params: { path: { booking_id: booking.id } },
        body: { slot_start },
      }),
    ),
  );

  function moveCollection(slot: BookedSlot) {
    mutation.mutate(slot, {
      onSuccess(movedBooking) {
        showMessage(`Moved to ${formatSlot(movedBooking)}`);
        closeForm();
      },
      onError(error) {
        if (!hasErrorCode(error, 'slot_unavailable')) return;
        setSelectedSlot(null);
        void calendar.refetch();
      },
    });
  }

  return (
    <StackLayout
      title="Move collection"
      footer={
        <SlotFooter
          slot={selectedSlot}
          label="Move to this time"
          error={mutation.error}
          isBusy={mutation.isPending}
          onConfirm={moveCollection}
        />
      }
    >
      <BookingSummaryCard
        title={booking.contact.name}
        slot={booking}
        note="The member is told of the new time. It uses none of their own reschedules."
      />
      <SlotPicker
        value={selectedSlot}
        currentSlot={booking}
        onChange={(slot) => {
          setSelectedSlot(slot);
          if (mutation.isError) mutation.reset();
        }}
      />
    </StackLayout>
  );
}
