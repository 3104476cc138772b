import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type ConsoleRefund, isRefundDue } from '@/lib/labs/console';
import { REFUND_STATUS_LABELS } from '@/lib/labs/labels';
import { formatMoney } from '@/lib/labs/money';
import { useAppNavigation } from '@/navigation/hooks';

const BADGE_BY_STATUS = {
  none: { icon: Undo2, color: 'muted' },
  pending: { icon: Undo2, color: 'mood' },
  failed: { icon: TriangleAlert, color: 'danger' },
  refunded: { icon: BadgeCheck, color: 'accent' },
} as const;

export function getRecipientName(refund: ConsoleRefund): string {
  return refund.member_name ?? 'Deleted account';
}

/** Opens the refund's sheet while it is due. */
export function RefundRow({ refund, title }: { refund: ConsoleRefund; title: string }) {
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  const time = refund.updated_at && formatTimestamp(refund.updated_at);
  return (
    <ListRow
      leading={<IconBadge {...BADGE_BY_STATUS[refund.status]} />}
      title={title}
      subtitle={[REFUND_STATUS_LABELS[refund.status], time].filter(Boolean).join('\n')}
      trailing={
        <Text variant="label" className="tabular-nums">
          {formatMoney(refund.amount_minor, refund.currency)}
        </Text>
      }
      onPress={
        isRefundDue(refund) ? () => navigation.navigate('RecordRefund', { refund }) : undefined
      }
    />
  );
}
