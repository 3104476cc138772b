import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TestTubes from 'lucide-react-native/icons/test-tubes';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatRefundQuote, formatTestNames } from '@/lib/labs/labels';
import { formatSlotDate } from '@/lib/labs/slots';
import { formatCount } from '@/lib/numbers/format';
import type { Schemas } from '@/services/api/types';

import { useDeletionPreview } from '../hooks/useDeletionPreview';

/** Returns a sentence with a leading space, or an empty string when nothing would be cancelled. */
export function describeCancellations(preview: Schemas['DeletionPreview'] | undefined): string {
  const quotes = preview?.cancellations.map(({ quote }) => formatRefundQuote(quote)) ?? [];
  if (quotes.length === 0) return '';
  return ` ${formatCount(quotes.length, 'lab visit')} will be cancelled for good. ${quotes.join('. ')}.`;
}

export function BookingCancellations() {
  const { data, isLoading, isError, refetch } = useDeletionPreview();
  if (isLoading) return <ListSkeleton rowCount={1} />;
  if (isError) {
    return (
      <Notice
        icon={CloudOff}
        message="We couldn't check your lab bookings. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  if (!data) return null;
  return (
    <>
      {data.cancellations.length > 0 && (
        <>
          <SectionHeader isSmall title="Lab visits that will be cancelled" />
          <ListGroup>
            {data.cancellations.map(({ booking, quote }) => (
              <ListRow
                key={booking.id}
                icon={TestTubes}
                color="calm"
                title={formatTestNames(booking.tests)}
                subtitle={`${formatSlotDate(booking)}\n${formatRefundQuote(quote)}`}
              />
            ))}
          </ListGroup>
        </>
      )}
      {data.in_progress_count > 0 && (
        <Notice
          icon={FlaskConical}
          color="mood"
          message={`${formatCount(data.in_progress_count, 'booking')} can no longer be cancelled. Wait for the report if you want to keep it.`}
        />
      )}
    </>
  );
}
