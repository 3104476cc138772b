import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { ColorName } from '@/components/theme/colors';
import { formatCount } from '@/lib/numbers/format';
import type { SyncStatus } from '@/stores/sync';

interface SyncDescription {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
}

export function describeSyncStatus(status: SyncStatus): SyncDescription {
  const { phase, queuedCount, rejectedCount } = status;
  const queueMessage =
    queuedCount > 0
      ? `${formatCount(queuedCount, 'change is', 'changes are')} saved on this phone, waiting to sync.`
      : 'Anything you log is saved on this phone first.';
  if (phase === 'offline') {
    return { icon: CloudOff, color: 'muted', title: 'Offline', message: queueMessage };
  }
  if (phase === 'failed') {
    const message = `${queueMessage} Dayleaf keeps trying.`;
    return { icon: CloudAlert, color: 'mood', title: "Can't sync right now", message };
  }
  if (phase === 'syncing' || queuedCount > 0) {
    return { icon: CloudUpload, color: 'accent', title: 'Syncing', message: queueMessage };
  }
  if (rejectedCount > 0) {
    const message = 'The entries below are only on this phone. Everything else is synced.';
    return { icon: CloudAlert, color: 'danger', title: 'Needs a look', message };
  }
  const message = 'Everything you logged is safe in your account.';
  return { icon: CloudCheck, color: 'accent', title: 'Up to date', message };
}
