import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { View } from 'react-native';

import { StatusPage } from '@/components/account/StatusPage';
import { AppMark } from '@/components/brand/AppMark';
import { StateCard } from '@/components/feedback/StateCard';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';

import type { SignInLinkState } from '../hooks/useSignInLink';

interface LinkStepProps {
  link: SignInLinkState;
  onRestart: () => void;
}

/** A mailed link that is being verified, or that failed. */
export function LinkStep(props: LinkStepProps) {
  return (
    <StatusPage>
      <LinkStatus {...props} />
    </StatusPage>
  );
}

function LinkStatus({ link, onRestart }: LinkStepProps) {
  if (link.isVerifying) {
    return (
      <View role="status" className="items-center gap-4">
        <AppMark size={88} />
        <Text variant="heading">Signing you in…</Text>
      </View>
    );
  }
  if (hasErrorCode(link.error, 'link_invalid')) {
    return (
      <StateCard
        icon={TimerOff}
        color="mood"
        title="That link has expired"
        message="Each link works once, for 15 minutes. We can send you a new one."
        action={{ label: 'Get a new link', onPress: onRestart }}
      />
    );
  }
  return (
    <StateCard
      icon={CloudOff}
      color="muted"
      title="We couldn't sign you in"
      message={getErrorMessage(link.error)}
      action={{ label: 'Try again', onPress: link.retry }}
      secondaryAction={{ label: 'Back to sign-in', onPress: onRestart }}
    />
  );
}
