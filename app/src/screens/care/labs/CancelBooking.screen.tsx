import { zodResolver } from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardGuard, useCloseForm } from '@/components/feedback/DiscardGuard';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { RequestError } from '@/components/feedback/RequestError';
import { StateCard } from '@/components/feedback/StateCard';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { CANCEL_REASONS, cancelFormSchema } from '@/lib/labs/forms';
import { CANCEL_REASON_LABELS, formatTestNames } from '@/lib/labs/labels';
import { useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import {
  getBookingParameters,
  useBooking,
  useBookingMutation,
  useRefundQuote,
} from '@/stores/bookings';

import { BookingSummaryCard } from './components/BookingSummaryCard';
import { RadioRow } from './components/RadioRow';
import { RefundQuoteCard } from './components/RefundQuoteCard';

const TITLE = 'Cancel booking';
const QUESTION = 'Why are you cancelling?';

export function CancelBookingScreen() {
  const { bookingId } = useRouteParameters<'CancelBooking'>();
  const closeForm = useCloseForm();
  const { data: booking } = useBooking(bookingId);
  const { data: quote, error, refetch } = useRefundQuote(bookingId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancelFormSchema),
    defaultValues: { note: '' },
  });
  const { field: reason, fieldState: reasonState } = useController({ control, name: 'reason' });
  const note = useWatch({ control, name: 'note' });
  const cancellation = useBookingMutation((api, body: Schemas['CancelRequest']) =>
    api.POST('/bookings/{booking_id}/cancel', { params: getBookingParameters(bookingId), body }),
  );

  if (hasErrorCode(error, 'slot_started', 'sample_collected', 'booking_cancelled')) {
    return (
      <StackLayout title={TITLE}>
        <StateCard
          icon={CalendarX}
          color="muted"
          title={error.code === 'booking_cancelled' ? 'Already cancelled' : 'Too late to cancel'}
          message={getErrorMessage(error)}
          action={{ label: 'Back to booking', onPress: closeForm }}
        />
      </StackLayout>
    );
  }

  const currentQuote = error ? undefined : quote;
  return (
    <StackLayout
      title={TITLE}
      footer={
        currentQuote && (
          <View className="gap-2">
            {/* Beside the button, because the reasons can be scrolled out of view. */}
            <FieldError message={reasonState.error?.message} />
            <RequestError error={cancellation.error} />
            <Button
              variant="danger"
              label="Cancel this booking"
              isBusy={cancellation.isPending}
              onPress={handleSubmit((values) =>
                cancellation.mutate(
                  { ...values, expected_refund_minor: currentQuote.refund_minor },
                  { onSuccess: closeForm },
                ),
              )}
            />
            <Button isCompact variant="plain" label="Keep booking" onPress={closeForm} />
          </View>
        )
      }
    >
      {error ? <ErrorCard error={error} onRetry={refetch} /> : !quote && <ListSkeleton />}
      {currentQuote && (
        <>
          {booking && <BookingSummaryCard title={formatTestNames(booking.tests)} slot={booking} />}
          <RefundQuoteCard quote={currentQuote} />
          <Card className={reason.value === 'other' ? '' : 'pb-1'}>
            <Text variant="heading" role="heading">
              {QUESTION}
            </Text>
            <View role="radiogroup" aria-label={QUESTION}>
              {CANCEL_REASONS.map((value) => (
                <RadioRow
                  key={value}
                  label={CANCEL_REASON_LABELS[value]}
                  isSelected={reason.value === value}
                  onPress={() => reason.onChange(value)}
                />
              ))}
            </View>
            {reason.value === 'other' && (
              <FormTextField
                autoFocus
                multiline
                control={control}
                name="note"
                label="Your reason"
                hint="The lab doesn't see what you write here."
              />
            )}
          </Card>
        </>
      )}
      <DiscardGuard hasUnsavedChanges={note.trim() !== ''} />
    </StackLayout>
  );
}
