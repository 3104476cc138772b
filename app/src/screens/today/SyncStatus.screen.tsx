import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { StateCard } from '@/components/feedback/StateCard';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { useRejectedRecords, useSyncService, useSyncStatus } from '@/stores/sync';

import { RejectedRecordCard } from './components/RejectedRecordCard';
import { describeSyncStatus } from './describe-sync-status';

export function SyncStatusScreen() {
  const status = useSyncStatus();
  const syncService = useSyncService();
  const rejectedRecords = useRejectedRecords();
  const formatTimestamp = useTimestampFormat();
  const waitingCount = status.queuedCount + status.rejectedCount;
  const syncedAt = status.lastSyncedAt === null ? null : new Date(status.lastSyncedAt);
  return (
    <StackLayout title="Sync">
      <StateCard
        {...describeSyncStatus(status)}
        action={{
          label: 'Sync now',
          variant: 'secondary',
          isBusy: status.phase === 'syncing',
          onPress: () => void syncService.syncNow(),
        }}
      />
      {rejectedRecords.map((record) => (
        <RejectedRecordCard key={`${record.entity}/${record.id}`} record={record} />
      ))}
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Last synced"
          subtitle={syncedAt ? formatTimestamp(syncedAt.toISOString()) : 'Not yet'}
        />
        <ListRow
          icon={Smartphone}
          color="calm"
          title="Waiting on this phone"
          subtitle={waitingCount > 0 ? formatCount(waitingCount, 'change', 'changes') : 'Nothing'}
        />
      </ListGroup>
      <Text variant="caption" className="px-4">
        Logging never waits for a connection. If you change the same entry on two phones, the later
        change is kept.
      </Text>
    </StackLayout>
  );
}
