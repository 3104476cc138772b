import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useToasts } from '@/components/feedback/useToasts';
import { formatCount } from '@/lib/numbers/format';
import { useSessionService } from '@/stores/session';
import { useSyncStatus } from '@/stores/sync';

export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const sessionService = useSessionService();
  const { showError } = useToasts();
  const { queuedCount, rejectedCount } = useSyncStatus();
  const unsyncedCount = queuedCount + rejectedCount;
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out of this phone?"
        message={
          unsyncedCount > 0
            ? `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced yet and will be lost. Reconnect first to keep everything.`
            : 'Your records stay in your account, and are removed from this phone.'
        }
        action={{
          label: unsyncedCount > 0 ? 'Sign out and lose changes' : 'Sign out',
          variant: unsyncedCount > 0 ? 'danger' : 'primary',
          onPress: () => void sessionService.signOut().catch(showError),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
