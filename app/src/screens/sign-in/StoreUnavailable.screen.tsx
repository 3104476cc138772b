import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { StatusPage } from '@/components/account/StatusPage';
import { StateCard } from '@/components/feedback/StateCard';
import { useSessionService } from '@/stores/session';

export function StoreUnavailableScreen() {
  const sessionService = useSessionService();
  return (
    <StatusPage>
      <StateCard
        icon={LockKeyhole}
        title="Your records are locked"
        message="Dayleaf couldn't get their key from this phone. Nothing is lost. Unlock or restart the phone, then try again."
        action={{ label: 'Try again', onPress: () => void sessionService.restore() }}
      />
    </StatusPage>
  );
}
