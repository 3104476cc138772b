import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useToasts } from '@/components/feedback/useToasts';
import { useAccount, useSessionService } from '@/stores/session';

const WARNINGS = {
  on: "Your e-mail alone won't get you back in. Sign out only if you have your recovery code, or another phone that is signed in.",
  choice_required:
    "Your e-mail alone won't get you back in. With no other phone signed in, getting back in takes 7 days.",
};

/** Signs out before the app has opened. A protected account confirms first, in `dialog`. */
export function useEarlySignOut(): { requestSignOut: () => void; dialog: ReactNode } {
  const { protection } = useAccount();
  const sessionService = useSessionService();
  const { showError } = useToasts();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = () => void sessionService.signOut().catch(showError);
  if (protection === 'off') return { requestSignOut: signOut, dialog: null };
  return {
    requestSignOut: () => setIsConfirming(true),
    dialog: (
      <ConfirmDialog
        isOpen={isConfirming}
        title="Can you get back in?"
        message={WARNINGS[protection]}
        action={{ label: 'Sign out anyway', onPress: signOut }}
        cancelLabel="Stay signed in"
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
