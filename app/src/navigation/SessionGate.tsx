import { AppLockGate } from '@/components/lock/AppLockGate';
import { useThemePreference } from '@/components/theme/useThemePreference';
import { VisitReminders } from '@/screens/care/labs/components/VisitReminders';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { RestoringScreen } from '@/screens/onboarding/Restoring.screen';
import {
  DeletionConfirmationGate,
  PendingDeletionGate,
} from '@/screens/privacy/components/DeletionGates';
import { AccountSwitchScreen } from '@/screens/sign-in/AccountSwitch.screen';
import { useSignInLink } from '@/screens/sign-in/hooks/useSignInLink';
import { SignInScreen } from '@/screens/sign-in/SignIn.screen';
import { StoreUnavailableScreen } from '@/screens/sign-in/StoreUnavailable.screen';
import { useOptionalProfile } from '@/stores/profile';
import { useAccount, useSession } from '@/stores/session';
import { useHasCompletedFirstSync } from '@/stores/sync';

import { ModuleServices } from './ModuleServices';
import { RoleTabs } from './RoleTabs';
import { SignedInStack } from './SignedInStack';

/** Chooses the part of the app that the session allows. */
export function SessionGate() {
  const session = useSession();
  const link = useSignInLink();
  switch (session.status) {
    case 'loading':
      return null;
    case 'unavailable':
      return <StoreUnavailableScreen />;
    case 'signed-out':
      return (
        <DeletionConfirmationGate removalAt={session.removalAt}>
          <SignInScreen link={link} reason={session.reason} previousEmail={session.email} />
        </DeletionConfirmationGate>
      );
    case 'switching':
      return <AccountSwitchScreen {...session} />;
    case 'signed-in':
      return <AccountGate key={session.account.id} />;
  }
}

function AccountGate() {
  useThemePreference(useOptionalProfile()?.theme ?? 'system');
  return (
    <AppLockGate>
      <PendingDeletionGate>
        <ProfileGate />
      </PendingDeletionGate>
    </AppLockGate>
  );
}

function ProfileGate() {
  const account = useAccount();
  const profile = useOptionalProfile();
  const hasCompletedFirstSync = useHasCompletedFirstSync();

  // Onboarding before the first pull would overwrite the profile that the server holds.
  if (account.has_profile && !hasCompletedFirstSync) {
    return <SignedInStack key="restoring" rootScreen={RestoringScreen} />;
  }
  if (!profile) return <SignedInStack key="onboarding" rootScreen={OnboardingScreen} />;
  return (
    <>
      <SignedInStack rootScreen={RoleTabs} />
      <ModuleServices />
      {account.role === 'member' && <VisitReminders />}
    </>
  );
}
