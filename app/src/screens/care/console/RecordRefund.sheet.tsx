import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { RequestError } from '@/components/feedback/RequestError';
import { useToasts } from '@/components/feedback/useToasts';
import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { RecordableRefundStatus } from '@/lib/labs/console';
import { REFUND_STATUS_LABELS } from '@/lib/labs/labels';
import { formatMoney } from '@/lib/labs/money';
import { useRouteParameters } from '@/navigation/hooks';
import { hasErrorCode } from '@/services/api/errors';
import { useDevice } from '@/stores/device';

import { RadioRow } from '../labs/components/RadioRow';
import { getRecipientName } from './components/RefundRow';
import { useRefundMutation } from './hooks/useConsoleMutations';

const RESULT_STATUSES = ['refunded', 'failed'] as const;

const SUCCESS_MESSAGES: Record<RecordableRefundStatus, string> = {
  refunded: 'Refund recorded',
  failed: 'Refund marked as failed',
  pending: 'Refund is pending again',
};

export function RecordRefundSheet() {
  const { refund } = useRouteParameters<'RecordRefund'>();
  const mutation = useRefundMutation(refund);
  const { showMessage, showError } = useToasts();
  const closeForm = useCloseForm();
  const hasFailed = refund.status === 'failed';
  const [status, setStatus] = useState<RecordableRefundStatus | null>(hasFailed ? 'pending' : null);

  function saveStatus() {
    if (!status) return;
    mutation.mutate(status, {
      onSuccess() {
        showMessage(SUCCESS_MESSAGES[status]);
        closeForm();
      },
      onError(error) {
        if (!hasErrorCode(error, 'status_changed')) return;
        showError(error);
        closeForm();
      },
    });
  }

  return (
    <SheetLayout
      title={hasFailed ? 'Failed refund' : 'Record a refund'}
      footer={
        <Button
          label={hasFailed ? 'Retry refund' : 'Record result'}
          icon={hasFailed ? RotateCcw : undefined}
          isDisabled={!status}
          isBusy={mutation.isPending}
          onPress={saveStatus}
        />
      }
    >
      <Figure
        isLarge
        value={formatMoney(refund.amount_minor, refund.currency)}
        caption={getRecipientName(refund)}
      />
      <PaymentReference reference={refund.payment_reference} />
      <Text className="text-muted">
        {hasFailed
          ? 'Retrying makes this refund pending again. Then send it with your payment provider and record the result.'
          : "Send this refund with your payment provider, then record the result. “Refunded” can't be undone."}
      </Text>
      {!hasFailed && (
        <View role="radiogroup" aria-label="Result">
          {RESULT_STATUSES.map((resultStatus) => (
            <RadioRow
              key={resultStatus}
              label={REFUND_STATUS_LABELS[resultStatus]}
              isSelected={status === resultStatus}
              onPress={() => setStatus(resultStatus)}
            />
          ))}
        </View>
      )}
      <RequestError error={mutation.error} />
    </SheetLayout>
  );
}

function PaymentReference({ reference }: { reference: string }) {
  const { clipboard } = useDevice();
  const { showMessage, showError } = useToasts();
  const copyReference = () =>
    void clipboard.copyText(reference).then(() => showMessage('Reference copied'), showError);
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-inset py-2 pr-2 pl-4">
      <View className="flex-1">
        <Text variant="caption">Payment reference</Text>
        <Text selectable variant="label">
          {reference}
        </Text>
      </View>
      <IconButton icon={Copy} label="Copy reference" onPress={copyReference} />
    </View>
  );
}
