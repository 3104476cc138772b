import Eye from 'lucide-react-native/icons/eye';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TestTube from 'lucide-react-native/icons/test-tube';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { DetailRow } from '@/components/labs/DetailRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { ConsoleBooking } from '@/lib/labs/console';
import { CANCEL_REASON_LABELS } from '@/lib/labs/labels';
import { formatMoney } from '@/lib/labs/money';
import { useAppNavigation } from '@/navigation/hooks';

import { RefundRow } from './RefundRow';

export function TestsSection({ tests }: Pick<ConsoleBooking, 'tests'>) {
  return (
    <ListGroup>
      {tests.map(({ id, name, contents }) => (
        <ListRow
          key={id}
          icon={TestTube}
          color="calm"
          title={name}
          subtitle={contents.join(', ')}
        />
      ))}
    </ListGroup>
  );
}

function describeReport({ status, report_uploaded_at: uploadedAt }: ConsoleBooking): string {
  if (status === 'report_ready') {
    return uploadedAt
      ? 'The member has been told. They can see each time that the lab opens it.'
      : 'The member is told as soon as you upload it.';
  }
  return uploadedAt
    ? 'The member can open it once you mark the report ready.'
    : 'You can upload it before or after you mark the report ready.';
}

export function ReportSection({ booking }: { booking: ConsoleBooking }) {
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  const uploadedAt = booking.report_uploaded_at;
  const isLastStep = booking.status === 'report_ready' && !uploadedAt;
  return (
    <Card glow={isLastStep ? { color: 'mood' } : undefined}>
      <CardHeader
        icon={uploadedAt ? FileCheck : FileUp}
        color={uploadedAt ? 'accent' : 'mood'}
        title={uploadedAt ? 'Report uploaded' : 'No report yet'}
        subtitle={uploadedAt ? formatTimestamp(uploadedAt) : 'A PDF of up to 20 MB'}
      />
      <Text className="text-muted">{describeReport(booking)}</Text>
      <View className="flex-row flex-wrap gap-2">
        {uploadedAt && (
          <Button
            isCompact
            variant="secondary"
            icon={Eye}
            label="View"
            accessibilityLabel="View report"
            className="grow"
            onPress={() => navigation.navigate('UploadedReport', { booking })}
          />
        )}
        <Button
          isCompact
          variant={isLastStep ? 'primary' : 'secondary'}
          label={uploadedAt ? 'Replace report' : 'Add report'}
          className="grow"
          onPress={() => navigation.navigate('UploadReport', { booking })}
        />
      </View>
    </Card>
  );
}

/** The cancellation, the payment and each refund. */
export function PaymentSection({ booking }: { booking: ConsoleBooking }) {
  const formatTimestamp = useTimestampFormat();
  const { payment, cancelled_at: cancelledAt, cancel_reason: cancelReason } = booking;
  return (
    <>
      <Card className="gap-2">
        <DetailRow
          isLarge
          label={payment?.status === 'succeeded' ? 'Paid' : 'Not paid'}
          value={formatMoney(booking.amount_minor, booking.currency)}
        />
        {payment && <DetailRow label="Reference" value={payment.reference} />}
        {cancelledAt && <DetailRow label="Cancelled" value={formatTimestamp(cancelledAt)} />}
        {cancelReason && <DetailRow label="Reason" value={CANCEL_REASON_LABELS[cancelReason]} />}
      </Card>
      {booking.refunds.length > 0 && (
        <ListGroup>
          {booking.refunds.map((refund) => (
            <RefundRow
              key={refund.payment_id}
              title="Refund"
              refund={{ ...refund, booking_id: booking.id, member_name: booking.contact.name }}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
