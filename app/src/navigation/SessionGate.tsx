import { useThemePreference } from '@/components/theme/useThemePreference';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { RestoringScreen } from '@/screens/onboarding/Restoring.screen';
import { useSignInLink } from '@/screens/sign-in/hooks/useSignInLink';
import { SignInScreen } from '@/screens/sign-in/SignIn.screen';
import { StoreUnavailableScreen } from '@/screens/sign-in/StoreUnavailable.screen';
import { useOptionalProfile } from '@/stores/profile';
import { useAccount, useSession } from '@/stores/session';
import { useSyncStatus } from '@/stores/sync';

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
      return <SignInScreen link={link} reason={session.reason} previousEmail={session.email} />;
    case 'signed-in':
      return <ProfileGate key={session.account.id} />;
  }
}

function ProfileGate() {
  const account = useAccount();
  const profile = useOptionalProfile();
  const { hasCompletedFirstSync } = useSyncStatus();
  useThemePreference(profile?.theme ?? 'system');

  // Onboarding before the first pull would overwrite the profile that the server holds.
  if (account.has_profile && !hasCompletedFirstSync) return <RestoringScreen />;
  return profile ? <SignedInStack /> : <OnboardingScreen />;
}
