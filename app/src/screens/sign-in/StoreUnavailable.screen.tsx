import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { View } from 'react-native';

import { StateCard } from '@/components/feedback/StateCard';
import { PageLayout } from '@/layouts/Page.layout';
import { useSessionService } from '@/stores/session';

export function StoreUnavailableScreen() {
  const sessionService = useSessionService();
  return (
    <PageLayout>
      <View className="flex-1 justify-center">
        <StateCard
          icon={LockKeyhole}
          title="Your records are locked"
          message="Dayleaf couldn't get their key from this phone. Nothing is lost. Unlock or restart the phone, then try again."
          action={{ label: 'Try again', onPress: () => void sessionService.restore() }}
        />
      </View>
    </PageLayout>
  );
}
