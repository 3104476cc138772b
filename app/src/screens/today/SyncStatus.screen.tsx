import { StateCard } from '@/components/feedback/StateCard';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { useRejectedRecords, useSyncService, useSyncStatus } from '@/stores/sync';

import { RejectedRecordCard } from './components/RejectedRecordCard';
import { describeSyncStatus } from './describe-sync-status';

export function SyncStatusScreen() {
  const status = useSyncStatus();
  const syncService = useSyncService();
  const rejectedRecords = useRejectedRecords();
  const formatTimestamp = useTimestampFormat();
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
      {syncedAt && (
        <Text variant="caption" className="text-center">
          Last synced: {formatTimestamp(syncedAt.toISOString())}
        </Text>
      )}
      {rejectedRecords.map((record) => (
        <RejectedRecordCard key={`${record.entity}/${record.id}`} record={record} />
      ))}
    </StackLayout>
  );
}
