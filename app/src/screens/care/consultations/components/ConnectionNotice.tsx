import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Notice } from '@/components/feedback/Notice';
import { useConnectionStatus } from '@/stores/chat';

/** Says when the messages shown may be out of date. */
export function ConnectionNotice() {
  const status = useConnectionStatus();
  if (status === 'offline') {
    return <Notice icon={CloudOff} message="You're offline. Messages need a connection." />;
  }
  const isReconnecting = status === 'waiting' || status === 'reconnecting';
  return isReconnecting && <Notice icon={RefreshCw} message="Reconnecting…" />;
}
