import { useMutation } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';
import { useEffect } from 'react';

import { RecoveryCodeField, useRecoveryCodeForm } from '@/components/account/RecoveryCodeField';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToasts } from '@/components/feedback/useToasts';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { useHasActiveRun } from '@/stores/run';
import { useAccount, useSessionService } from '@/stores/session';
import { useSyncService, useSyncStatus } from '@/stores/sync';

import { SignOutCheckNotice, UnsyncedNotice } from './components/SignOutNotices';
import { useSignOutCheck } from './hooks/useSignOutCheck';

export function SignOutSheet() {
  const navigation = useAppNavigation();
  const { hasConfirmedCode = false } = useRouteParameters<'SignOut'>();
  const sessionService = useSessionService();
  const { protection } = useAccount();
  const { showError } = useToasts();
  const check = useSignOutCheck(hasConfirmedCode);
  const hasActiveRun = useHasActiveRun();
  const form = useRecoveryCodeForm();

  const syncService = useSyncService();
  const { phase, queuedCount, rejectedCount } = useSyncStatus();
  useEffect(() => void syncService.syncNow(), [syncService]);
  const unsyncedCount = queuedCount + rejectedCount;
  const isSyncing = phase === 'syncing' && queuedCount > 0;

  const signOut = () => void sessionService.signOut().catch(showError);
  const codeCheck = useMutation({
    mutationFn: (recoveryCode: string) =>
      sessionService.api.POST('/account/recovery-code/check', {
        body: { recovery_code: recoveryCode },
      }),
    onError: (error) => form.setError('recoveryCode', { message: getErrorMessage(error) }),
  });
  const isUnreachable = check.status === 'unreachable';
  const asksForCode = check.status === 'needs-code' || (isUnreachable && protection === 'on');
  const submitCode = form.handleSubmit(({ recoveryCode }) => {
    // Without the server only the code's format is checked, which the notice says.
    if (isUnreachable) signOut();
    else codeCheck.mutate(recoveryCode, { onSuccess: signOut });
  });

  const losesChanges = hasActiveRun || (unsyncedCount > 0 && !isSyncing);
  const safeLabel = isUnreachable ? 'Sign out anyway' : 'Sign out';
  const signOutButton: ButtonProps = {
    label: losesChanges ? 'Sign out and lose changes' : safeLabel,
    variant: losesChanges ? 'danger' : 'primary',
    isBusy: isSyncing || check.status === 'checking' || codeCheck.isPending,
    onPress: asksForCode ? submitCode : signOut,
  };

  function renderFooter() {
    switch (check.status) {
      case 'needs-choice':
        return (
          <Button
            label="Choose how to get back in"
            onPress={() => navigation.replace('AccountProtection')}
          />
        );
      case 'needs-code':
        return (
          <>
            <Button {...signOutButton} />
            <Button
              isCompact
              variant="plain"
              label="Lost it? Get a new code"
              onPress={() => navigation.replace('RecoveryCode', { isSigningOut: true })}
            />
          </>
        );
      case 'unreachable':
        return (
          <>
            <Button label="Try again" isBusy={check.isRetrying} onPress={check.retry} />
            <Button {...signOutButton} isCompact variant="danger-plain" />
          </>
        );
      default:
        return <Button {...signOutButton} />;
    }
  }

  return (
    <SheetLayout title="Sign out of this phone?" footer={renderFooter()}>
      <Text className="text-muted">
        Your synced records stay in your account, and are removed from this phone.
      </Text>
      {hasActiveRun && (
        <Notice
          icon={Route}
          color="danger"
          message="Your run in progress will be lost. Finish it first to keep it."
        />
      )}
      <UnsyncedNotice unsyncedCount={unsyncedCount} isSyncing={isSyncing} />
      <SignOutCheckNotice check={check} />
      {asksForCode && <RecoveryCodeField control={form.control} name="recoveryCode" />}
    </SheetLayout>
  );
}
