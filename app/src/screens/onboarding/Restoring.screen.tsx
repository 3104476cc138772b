import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { PageLayout } from '@/layouts/Page.layout';
import { useSyncService, useSyncStatus } from '@/stores/sync';

import { useEarlySignOut } from './hooks/useEarlySignOut';

/** Shown on a new device until the first pull has finished. */
export function RestoringScreen() {
  const { phase } = useSyncStatus();
  const syncService = useSyncService();
  const { requestSignOut, dialog } = useEarlySignOut();
  return (
    <PageLayout>
      <View className="flex-1 justify-center gap-3">
        {phase === 'offline' || phase === 'failed' ? (
          <StateCard
            icon={CloudOff}
            color="muted"
            title={phase === 'offline' ? "You're offline" : "We can't reach your records"}
            message="They're safe in your account. This phone needs a connection once to fetch them."
            action={{ label: 'Try again', onPress: () => void syncService.syncNow() }}
            secondaryAction={{ label: 'Sign out', onPress: requestSignOut }}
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
      </View>
      {dialog}
    </PageLayout>
  );
}
