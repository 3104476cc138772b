import { Card } from '@/components/Card';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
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
  return (
    <Card glow={{ color: isFullRefund ? 'accent' : 'mood' }} className="gap-2">
      <Text variant="label" role="heading">
        You get {refund_percent}% back
      </Text>
      <Text variant="display" className="tabular-nums">
        {formatMoney(refund_minor, currency)}
      </Text>
      <DetailRow label="You paid" value={formatMoney(paid_minor, currency)} />
      <DetailRow
        label={isFullRefund ? 'Full refund until' : 'Full refund ended'}
        value={formatTimestamp(quote.full_refund_until)}
      />
    </Card>
  );
}
