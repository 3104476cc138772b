import Undo from 'lucide-react-native/icons/undo-2';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { DetailRow } from '@/components/labs/DetailRow';
import { Text } from '@/components/Text';
import { CANCEL_REASON_LABELS, REFUND_STATUS_LABELS } from '@/lib/labs/labels';
import { formatMoney } from '@/lib/labs/money';
import type { Booking } from '@/lib/labs/types';

const REFUND_DESCRIPTIONS = {
  none: { color: 'muted', message: '' },
  pending: {
    color: 'mood',
    message: "It goes back the way you paid. We'll tell you when it's sent.",
  },
  refunded: { color: 'accent', message: 'It was sent back the way you paid.' },
  failed: {
    color: 'danger',
    message: "It didn't go through, and is still owed to you. The lab can send it again.",
  },
} as const;

interface RefundCardProps {
  refund: Booking['refunds'][number];
  booking: Booking;
}

export function RefundCard({ refund, booking }: RefundCardProps) {
  const formatTimestamp = useTimestampFormat();
  const { color, message } = REFUND_DESCRIPTIONS[refund.status];
  const isBookingPayment =
    booking.payment?.status === 'succeeded' &&
    booking.payment.reference === refund.payment_reference;
  const percent = Math.round((100 * refund.amount_minor) / booking.amount_minor);
  return (
    <Card glow={{ color }}>
      <CardHeader
        icon={Undo}
        color={color}
        title={
          refund.status === 'refunded'
            ? REFUND_STATUS_LABELS.refunded
            : `Refund ${REFUND_STATUS_LABELS[refund.status].toLowerCase()}`
        }
        subtitle={refund.updated_at ? formatTimestamp(refund.updated_at) : undefined}
      />
      <Figure
        value={formatMoney(refund.amount_minor, refund.currency)}
        unit={isBookingPayment ? `${percent}% of your payment` : undefined}
        caption={
          isBookingPayment
            ? message
            : `Payment ${refund.payment_reference} couldn't be used for this booking. ${message}`
        }
      />
    </Card>
  );
}

export function CancellationCard({ booking }: { booking: Booking }) {
  const formatTimestamp = useTimestampFormat();
  const { cancelled_at, cancel_reason, cancel_note } = booking;
  const confirmedAt = booking.timeline[0]?.reached_at;
  if (!cancelled_at || !cancel_reason) return null;
  return (
    <Card>
      {confirmedAt ? <DetailRow label="Confirmed" value={formatTimestamp(confirmedAt)} /> : null}
      <DetailRow label="Cancelled" value={formatTimestamp(cancelled_at)} />
      <DetailRow label="Reason" value={CANCEL_REASON_LABELS[cancel_reason]} />
      {cancel_note ? <Text>{cancel_note}</Text> : null}
    </Card>
  );
}
