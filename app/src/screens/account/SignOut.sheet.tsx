import { useMutation } from '@tanstack/react-query';

import { RecoveryCodeField, useRecoveryCodeForm } from '@/components/account/RecoveryCodeField';
import { UnsavedWorkNotice } from '@/components/account/UnsavedWorkNotice';
import { useUnsavedWork } from '@/components/account/useUnsavedWork';
import type { ButtonProps } from '@/components/Button';
import { useToasts } from '@/components/feedback/useToasts';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { isKnownRecoveryCode } from '@/services/session/known-recovery-code';
import { useSessionService } from '@/stores/session';
import { useAccountValueStore } from '@/stores/values';

import { SignOutActions } from './components/SignOutActions';
import { SignOutCheckNotice } from './components/SignOutCheckNotice';
import { useSignOutCheck } from './hooks/useSignOutCheck';

const UNKNOWN_CODE_MESSAGE = "That isn't the code this phone last used. Check it, or reconnect.";

export function SignOutSheet() {
  const { hasConfirmedCode = false } = useRouteParameters<'SignOut'>();
  const sessionService = useSessionService();
  const values = useAccountValueStore();
  const { showError } = useToasts();
  const check = useSignOutCheck(hasConfirmedCode);
  const unsavedWork = useUnsavedWork();
  const form = useRecoveryCodeForm();

  const signOut = () => void sessionService.signOut().catch(showError);
  const codeCheck = useMutation({
    mutationFn: (recoveryCode: string) =>
      sessionService.api.POST('/account/recovery-code/check', {
        body: { recovery_code: recoveryCode },
      }),
    onError: (error) => form.setError('recoveryCode', { message: getErrorMessage(error) }),
  });
  const isUnreachable = check.status === 'unreachable';
  const asksForCode =
    check.status === 'needs-code' || (isUnreachable && check.fallback === 'known-code');
  const submitCode = form.handleSubmit(({ recoveryCode }) => {
    if (!isUnreachable) codeCheck.mutate(recoveryCode, { onSuccess: signOut });
    else if (isKnownRecoveryCode(values, recoveryCode)) signOut();
    else form.setError('recoveryCode', { message: UNKNOWN_CODE_MESSAGE });
  });

  const losesChanges = unsavedWork.warnings.length > 0;
  const safeLabel = isUnreachable ? 'Sign out anyway' : 'Sign out';
  const signOutButton: ButtonProps = {
    label: losesChanges ? 'Sign out and lose changes' : safeLabel,
    variant: losesChanges ? 'danger' : 'primary',
    isBusy: unsavedWork.isSyncing || check.status === 'checking' || codeCheck.isPending,
    onPress: asksForCode ? submitCode : signOut,
  };

  return (
    <SheetLayout
      title="Sign out of this phone?"
      footer={<SignOutActions check={check} signOutButton={signOutButton} />}
    >
      <Text className="text-muted">
        Your synced records stay in your account, and are removed from this phone.
      </Text>
      <UnsavedWorkNotice {...unsavedWork} />
      <SignOutCheckNotice check={check} />
      {asksForCode && <RecoveryCodeField control={form.control} name="recoveryCode" />}
    </SheetLayout>
  );
}
