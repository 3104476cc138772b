import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { Icon } from '@/components/Icon';
import { DetailRow } from '@/components/labs/DetailRow';
import { Text } from '@/components/Text';
import { formatMoney } from '@/lib/labs/money';
import type { RefundQuote } from '@/lib/labs/types';

export function RefundQuoteCard({ quote }: { quote: RefundQuote }) {
  const formatTimestamp = useTimestampFormat();
  const { paid_minor, refund_minor, refund_percent, currency } = quote;
  if (paid_minor === 0) {
    return (
      <Card className="gap-1">
        <Text variant="section">Nothing to refund</Text>
        <Text className="text-muted">
          This booking isn&apos;t paid. Any payment that still arrives is refunded in full.
        </Text>
      </Card>
    );
  }
  const isFullRefund = refund_minor === paid_minor;
  const color = isFullRefund ? 'accent' : 'mood';
  return (
    <Card glow={{ color }} className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="label" role="heading">
            You get {refund_percent}% back
          </Text>
          <Text variant="display" className="tabular-nums">
            {formatMoney(refund_minor, currency)}
          </Text>
        </View>
        <ProgressRing progress={refund_minor / paid_minor} color={color} size={56} strokeWidth={6}>
          <Icon icon={Undo} color={color} />
        </ProgressRing>
      </View>
      <DetailRow label="You paid" value={formatMoney(paid_minor, currency)} />
      <DetailRow
        label={isFullRefund ? 'Full refund until' : 'Full refund ended'}
        value={formatTimestamp(quote.full_refund_until)}
      />
    </Card>
  );
}
