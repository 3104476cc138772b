import { useMutation } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { RequestError } from '@/components/feedback/RequestError';
import { IntroCard } from '@/components/IntroCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount, useSessionService } from '@/stores/session';
import { useSyncService, useSyncStatus } from '@/stores/sync';

import { BookingCancellations, describeCancellations } from './components/BookingCancellations';
import { StatementList } from './components/StatementList';
import { useDeletionPreview } from './hooks/useDeletionPreview';

export function DeleteAccountScreen() {
  const navigation = useAppNavigation();
  const { email, protection } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const undoByProtection = {
    off: `Sign in as ${email} to get your records back.`,
    on: `Sign in as ${email} to get your records back. You'll need your recovery code.`,
    choice_required: `Sign in as ${email} within the first week. Without a recovery code, signing in takes 7 days.`,
  };
  return (
    <StackLayout title="Delete account">
      <IntroCard
        icon={Trash}
        color="danger"
        title="Leave Dayleaf"
        message="This removes your account and everything you have logged."
      />
      <BookingCancellations />
      <StatementList
        title="What happens"
        color="muted"
        statements={[
          {
            icon: LogOut,
            title: 'Today',
            detail:
              'Every phone is signed out, and your records are removed from this one. Any upcoming lab visit is cancelled.',
          },
          { icon: Undo, title: 'If you change your mind', detail: undoByProtection[protection] },
          {
            icon: CalendarX,
            title: 'After 14 days',
            detail:
              "Everything is removed for good, except any payment's reference, amount and date. Copies in our backups go as those expire.",
          },
        ]}
      />
      <Button variant="danger" label="Delete my account" onPress={() => setIsConfirming(true)} />
      <Button
        variant="plain"
        label="Export a copy first"
        onPress={() => navigation.navigate('Export')}
      />
      {isConfirming && <DeleteDialog onClose={() => setIsConfirming(false)} />}
    </StackLayout>
  );
}

function DeleteDialog({ onClose }: { onClose: () => void }) {
  const sessionService = useSessionService();
  const syncService = useSyncService();
  const { phase, queuedCount, rejectedCount } = useSyncStatus();
  const lostCount = rejectedCount + (phase === 'idle' ? 0 : queuedCount);
  const preview = useDeletionPreview();
  const deletion = useMutation({
    async mutationFn() {
      if (preview.isError) {
        // Bookings that have not been shown are never cancelled: the member confirms again.
        const { data } = await preview.refetch({ throwOnError: true });
        if (data?.cancellations.length) return;
      }
      // Queued rows are pushed first, so that undoing the deletion restores them too.
      await syncService.syncNow();
      await sessionService.deleteAccount();
    },
  });
  const lossNote =
    lostCount > 0 ? ` ${formatCount(lostCount, 'change')} that can't sync will be lost now.` : '';
  return (
    <ConfirmDialog
      isOpen
      title="Delete your account?"
      message={`You'll be signed out now, and your records will be removed in 14 days.${describeCancellations(preview.data)}${lossNote}`}
      action={{
        label: 'Delete account',
        isBusy: deletion.isPending || preview.isFetching,
        onPress: deletion.mutate,
      }}
      cancelLabel="Keep my account"
      // A request that was sent cannot be cancelled.
      onCancel={() => !deletion.isPending && onClose()}
    >
      <RequestError error={deletion.error} />
    </ConfirmDialog>
  );
}
