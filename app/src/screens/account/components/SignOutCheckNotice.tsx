import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Notice } from '@/components/feedback/Notice';
import { hasErrorCode } from '@/services/api/errors';
import { useAccount } from '@/stores/session';

import type { OfflineFallback, SignOutCheck } from '../hooks/useSignOutCheck';

const FALLBACK_MESSAGES: Record<OfflineFallback, string> = {
  'known-code': "If it can't wait, enter your newest recovery code.",
  wait: 'If you sign out now with no other phone signed in, getting back in takes 7 days.',
  none: 'Signing out has to wait for a connection, or you could lose your account.',
};

export function SignOutCheckNotice({ check }: { check: SignOutCheck }) {
  const hasRecoveryCode = useAccount().protection === 'on';
  switch (check.status) {
    case 'checking':
      return <Notice icon={RefreshCw} message="Checking that you can get back in…" />;
    case 'safe': {
      if (!check.approverName) return null;
      const alternative = hasRecoveryCode ? ', or your recovery code' : '';
      return (
        <Notice
          icon={Smartphone}
          message={`To sign in here again you'll need approval from ${check.approverName}${alternative}.`}
        />
      );
    }
    case 'needs-code':
      return (
        <Notice
          icon={KeyRound}
          color="mood"
          message="This is the only phone you've used lately, so you'll need your recovery code to get back in. Enter it to check that you still have it."
        />
      );
    case 'needs-choice':
      return (
        <Notice
          icon={ShieldAlert}
          color="mood"
          message="This is the only phone you've used lately, and your e-mail alone won't get you back in. Settle that first; it takes a minute."
        />
      );
    case 'unreachable': {
      const cause = hasErrorCode(check.error, 'offline')
        ? "You're offline"
        : "Dayleaf isn't answering";
      return (
        <Notice
          icon={CloudOff}
          color="mood"
          message={`${cause}, so we can't check that you can get back in. ${FALLBACK_MESSAGES[check.fallback]}`}
        />
      );
    }
  }
}
