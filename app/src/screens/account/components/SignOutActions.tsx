import { Button, type ButtonProps } from '@/components/Button';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import type { SignOutCheck } from '../hooks/useSignOutCheck';

interface SignOutActionsProps {
  check: SignOutCheck;
  signOutButton: ButtonProps;
}

export function SignOutActions({ check, signOutButton }: SignOutActionsProps) {
  const navigation = useAppNavigation();
  const { protection } = useAccount();

  if (check.status === 'needs-choice') {
    return (
      <Button
        label="Choose how to get back in"
        onPress={() => navigation.replace('AccountProtection')}
      />
    );
  }
  if (check.status === 'unreachable') {
    return (
      <>
        <Button label="Try again" isBusy={check.isRetrying} onPress={check.retry} />
        {check.fallback !== 'none' && (
          <Button {...signOutButton} isCompact variant="danger-plain" />
        )}
      </>
    );
  }
  const reliesOnApprover = check.status === 'safe' && check.approverName !== undefined;
  return (
    <>
      <Button {...signOutButton} />
      {protection === 'on' && (check.status === 'needs-code' || reliesOnApprover) && (
        <Button
          isCompact
          variant="plain"
          label="Lost the code? Get a new one"
          onPress={() => navigation.replace('RecoveryCode', { isSigningOut: true })}
        />
      )}
    </>
  );
}
