import Receipt from 'lucide-react-native/icons/receipt-text';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/labs/DetailRow';
import { formatMoney } from '@/lib/labs/money';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
import { useAppNavigation } from '@/navigation/hooks';

import { TestPrices } from './TestPrices';

export function PaymentCard({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const { id: bookingId, payment, currency } = booking;
  const date = getSlotDate(booking);
  return (
    <Card>
      <TestPrices tests={booking.tests} currency={currency} />
      <DetailRow
        isLarge
        label={payment?.status === 'succeeded' ? 'Paid' : 'Total'}
        value={formatMoney(booking.amount_minor, currency)}
      />
      {payment && <DetailRow label="Reference" value={payment.reference} />}
      {booking.actions.view_receipt.is_allowed && (
        <Button
          isCompact
          variant="secondary"
          icon={Receipt}
          label="View receipt"
          onPress={() =>
            navigation.navigate('BookingDocument', { bookingId, kind: 'receipt', date })
          }
        />
      )}
    </Card>
  );
}
