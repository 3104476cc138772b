import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { formatCount } from '@/lib/numbers/format';

import { useDueRefunds } from '../hooks/useConsoleQueries';
import { useConsoleRefresh } from '../hooks/useConsoleRefresh';
import { ConsoleList } from './ConsoleList';
import { getRecipientName, RefundRow } from './RefundRow';

interface RefundListProps {
  header: ReactNode;
  /** The polled count. It exceeds the list after a new refund, or above the route's limit of 200. */
  dueCount: number;
  countedAtMs: number;
}

export function RefundList({ header, dueCount, countedAtMs }: RefundListProps) {
  const query = useDueRefunds();
  const { refreshConsole } = useConsoleRefresh();
  const isCountCurrent = query.isSuccess && !query.isFetching && countedAtMs > query.dataUpdatedAt;
  const unlistedCount = isCountCurrent ? dueCount - query.data.length : 0;
  return (
    <ConsoleList
      query={query}
      header={header}
      title="Refunds due, oldest first"
      getKey={(refund) => refund.payment_id}
      renderCard={(refund) => (
        <ListGroup>
          <RefundRow refund={refund} title={getRecipientName(refund)} />
        </ListGroup>
      )}
      footer={
        unlistedCount > 0 && (
          <Notice
            icon={Info}
            message={`${formatCount(unlistedCount, 'more refund')} due. Tap to refresh.`}
            onPress={refreshConsole}
          />
        )
      }
      emptyState={
        <StateCard
          icon={BadgeCheck}
          title="No refunds due"
          message="When a paid booking is cancelled, its refund is listed here until you record it."
        />
      }
    />
  );
}
