import { useMutation } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { UnsavedWorkNotice } from '@/components/account/UnsavedWorkNotice';
import { useUnsavedWork } from '@/components/account/useUnsavedWork';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { RequestError } from '@/components/feedback/RequestError';
import { IntroCard } from '@/components/IntroCard';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount, useSessionService } from '@/stores/session';

import { BookingCancellations, describeCancellations } from './components/BookingCancellations';
import { StepTimeline } from './components/StepTimeline';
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
      <SectionHeader isSmall title="What happens" />
      <StepTimeline
        steps={[
          {
            icon: LogOut,
            color: 'mood',
            title: 'Today',
            detail:
              'Every phone is signed out, and your records are removed from this one. Any upcoming lab visit is cancelled.',
          },
          {
            icon: Undo,
            color: 'accent',
            title: 'If you change your mind',
            detail: undoByProtection[protection],
          },
          {
            icon: CalendarX,
            color: 'danger',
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
  const unsavedWork = useUnsavedWork();
  const preview = useDeletionPreview();
  const deletion = useMutation({
    async mutationFn() {
      if (preview.isError) {
        // Bookings that have not been shown are never cancelled: the member confirms again.
        const { data } = await preview.refetch({ throwOnError: true });
        if (data?.cancellations.length) return;
      }
      await sessionService.deleteAccount();
    },
  });
  return (
    <ConfirmDialog
      isOpen
      title="Delete your account?"
      message={`You'll be signed out now, and your records will be removed in 14 days.${describeCancellations(preview.data)}`}
      action={{
        label: 'Delete account',
        isBusy: deletion.isPending || preview.isFetching || unsavedWork.isSyncing,
        onPress: deletion.mutate,
      }}
      cancelLabel="Keep my account"
      // A request that was sent cannot be cancelled.
      onCancel={() => !deletion.isPending && onClose()}
    >
      <UnsavedWorkNotice {...unsavedWork} />
      <RequestError error={deletion.error} />
    </ConfirmDialog>
  );
}
