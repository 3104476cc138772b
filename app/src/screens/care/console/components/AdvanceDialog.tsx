import { RequestDialog } from '@/components/feedback/RequestDialog';
import type { ConsoleBooking, TargetStage } from '@/lib/labs/console';
import { STATUS_LABELS } from '@/lib/labs/labels';
import { formatSlotDate } from '@/lib/labs/slots';
import { getData } from '@/services/api/client';
import { useApi } from '@/stores/session';

import { useConsoleBookingMutation } from '../hooks/useConsoleMutations';

export function getAdvanceLabel(stage: TargetStage): string {
  return `Mark ${STATUS_LABELS[stage].toLowerCase()}`;
}

function describeEffect(booking: ConsoleBooking, stage: TargetStage): string {
  if (stage === 'sample_collected') return 'It can then no longer be moved or cancelled.';
  if (stage !== 'report_ready') return 'The member will see the new stage.';
  return booking.report_uploaded_at
    ? 'The member will be told, and can open the report.'
    : 'The member will be told once you upload the report.';
}

interface AdvanceDialogProps {
  booking: ConsoleBooking;
  stage: TargetStage;
  onClose: () => void;
}

/** The request names `stage`, so repeating it never advances further. */
export function AdvanceDialog({ booking, stage, onClose }: AdvanceDialogProps) {
  const api = useApi();
  const request = useConsoleBookingMutation(booking.id, () =>
    getData(
      api.POST('/lab-console/bookings/{booking_id}/advance', {
        params: { path: { booking_id: booking.id } },
        body: { status: stage },
      }),
    ),
  );
  const subject = `${booking.contact.name}, ${formatSlotDate(booking)}`;
  return (
    <RequestDialog
      title={`${getAdvanceLabel(stage)}?`}
      message={`${subject}. ${describeEffect(booking, stage)} This can't be undone.`}
      action={{ label: 'Confirm', variant: 'primary' }}
      request={request}
      successMessage={`Marked ${STATUS_LABELS[stage].toLowerCase()}`}
      onClose={onClose}
    />
  );
}
