import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import Leaf from 'lucide-react-native/icons/leaf';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { StatusPage } from '@/components/account/StatusPage';
import { RequestError } from '@/components/feedback/RequestError';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { useAccount, useSessionService } from '@/stores/session';

const formatRemovalDate = (removalAt: string) => format(new Date(removalAt), 'd MMMM yyyy');

/** Confirms a deletion request once, in place of `children`. */
export function DeletionConfirmationGate({
  removalAt,
  children,
}: {
  removalAt?: string;
  children: ReactNode;
}) {
  const [isDismissed, setIsDismissed] = useState(false);
  if (!removalAt || isDismissed) return children;
  return (
    <StatusPage>
      <StateCard
        icon={Leaf}
        title="Take care"
        message={`You're signed out, and your records are off this phone. Your account will be removed on ${formatRemovalDate(removalAt)}. Until then, you can sign in to keep it.`}
        action={{ label: 'Done', variant: 'secondary', onPress: () => setIsDismissed(true) }}
      />
    </StatusPage>
  );
}

/** Offers to undo a deletion request, in place of `children`, so nothing new is logged and lost. */
export function PendingDeletionGate({ children }: { children: ReactNode }) {
  const { removal_at: removalAt } = useAccount();
  const sessionService = useSessionService();
  const { showMessage } = useToasts();
  const choice = useMutation({
    async mutationFn(action: 'keep' | 'delete') {
      if (action === 'delete') return sessionService.deleteAccount();
      await sessionService.cancelAccountDeletion();
      showMessage('Welcome back. Your account is staying.');
    },
  });
  if (!removalAt) return children;

  const getButtonProps = (action: 'keep' | 'delete') => ({
    isBusy: choice.isPending && choice.variables === action,
    isDisabled: choice.isPending,
    onPress: () => choice.mutate(action),
  });
  return (
    <StatusPage>
      <StateCard
        icon={Undo}
        title="Keep your account?"
        message={`It is due to be removed on ${formatRemovalDate(removalAt)}. Your records are all still here.`}
        action={{ label: 'Keep my account', ...getButtonProps('keep') }}
        secondaryAction={{
          label: 'Continue with deletion',
          variant: 'danger-plain',
          ...getButtonProps('delete'),
        }}
      />
      <RequestError error={choice.error} />
    </StatusPage>
  );
}
