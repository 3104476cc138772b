import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { StatusPage } from '@/components/account/StatusPage';
import { Button } from '@/components/Button';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { useAppNavigation } from '@/navigation/hooks';
import { useSyncService, useSyncStatus } from '@/stores/sync';

/** Shown on a new device until the first pull has finished. */
export function RestoringScreen() {
  const navigation = useAppNavigation();
  const { phase } = useSyncStatus();
  const syncService = useSyncService();
  return (
    <StatusPage>
      {phase === 'offline' || phase === 'failed' ? (
        <StateCard
          icon={CloudOff}
          color="muted"
          title={phase === 'offline' ? "You're offline" : "We can't reach your records"}
          message="They're safe in your account. This phone needs a connection once to fetch them."
          action={{ label: 'Try again', onPress: () => void syncService.syncNow() }}
        />
      ) : (
        <>
          <StateCard
            icon={CloudDownload}
            title="Welcome back"
            message="Bringing your records to this phone."
          />
          <ListSkeleton />
        </>
      )}
      <Button
        isCompact
        variant="plain"
        label="Sign out"
        onPress={() => navigation.navigate('SignOut', {})}
      />
    </StatusPage>
  );
}
