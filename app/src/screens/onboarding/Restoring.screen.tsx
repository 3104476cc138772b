import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, View } from 'react-native';

import { StatusPage } from '@/components/account/StatusPage';
import { AppMark } from '@/components/brand/AppMark';
import { Button } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { Glow } from '@/components/Glow';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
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
        <RestoreProgress />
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

function RestoreProgress() {
  const spinnerColor = useColor('accent');
  return (
    <View className="flex-1 items-center justify-center gap-1.5">
      <View className="size-56 items-center justify-center">
        <Glow color="accent" origin="center" />
        <AppMark size={88} />
      </View>
      <Text variant="figure" role="heading" className="-mt-10 text-center">
        Welcome back
      </Text>
      <Text className="text-center text-muted">Bringing your records to this phone.</Text>
      <View className="mt-5">
        <ActivityIndicator aria-label="Loading" color={spinnerColor} />
      </View>
    </View>
  );
}
