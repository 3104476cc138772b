import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CodeDisplay } from '@/components/account/CodeDisplay';
import { StatusPage } from '@/components/account/StatusPage';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { IntroCard } from '@/components/IntroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { StepLayout } from '@/layouts/Step.layout';
import type { PendingApproval } from '@/services/session/pending-approval';

import { useApprovalProgress } from '../hooks/useApprovalProgress';

const DENIED_STATE = {
  icon: ShieldX,
  color: 'danger',
  title: 'The request was denied',
  message:
    'A signed-in phone turned it down. If that was a mistake, ask again or use your recovery code.',
} as const;

const EXPIRED_STATE = {
  icon: TimerOff,
  color: 'mood',
  title: 'The request has expired',
  message:
    'It was not approved in time. Ask again with your other phone at hand, or use your recovery code.',
} as const;

interface ApprovalStepProps {
  request: PendingApproval;
  onRestart: () => void;
}

export function ApprovalStep({ request, onRestart }: ApprovalStepProps) {
  const { approval, error, isExpired } = useApprovalProgress(request);
  const spinnerColor = useColor('muted');
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  if (isExpired || approval.status === 'denied') {
    return (
      <StatusPage>
        <StateCard
          {...(isExpired ? EXPIRED_STATE : DENIED_STATE)}
          action={{ label: 'Start again', onPress: onRestart }}
        />
      </StatusPage>
    );
  }
  const { confirmation_code: code, automatic_approval_at: automaticApprovalAt } = approval;
  const leaveStep = automaticApprovalAt ? () => setIsConfirmingExit(true) : onRestart;
  return (
    <StepLayout
      title="Sign in"
      onBack={leaveStep}
      footer={<Button isCompact variant="plain" label="Start again" onPress={leaveStep} />}
    >
      <IntroCard
        icon={Smartphone}
        title="Approve on your other phone"
        message="Open Dayleaf there, tap Allow on Today, and enter this code."
      >
        <CodeDisplay label="Approval code" groups={[code.slice(0, 3), code.slice(3)]} />
        {error ? (
          <Notice icon={CloudOff} message="We can't reach Dayleaf, and will keep trying." />
        ) : (
          <View role="status" className="min-h-11 flex-row items-center justify-center gap-2.5">
            <ActivityIndicator aria-hidden color={spinnerColor} />
            <Text className="shrink text-muted">Waiting for approval…</Text>
          </View>
        )}
      </IntroCard>
      <NoOtherPhoneHelp automaticApprovalAt={automaticApprovalAt} />
      <ConfirmDialog
        isOpen={isConfirmingExit}
        title="Give up this request?"
        message="A new request starts the 7-day wait from the beginning."
        action={{ label: 'Give it up', onPress: onRestart }}
        cancelLabel="Keep waiting"
        onCancel={() => setIsConfirmingExit(false)}
      />
    </StepLayout>
  );
}

function NoOtherPhoneHelp({ automaticApprovalAt }: { automaticApprovalAt: string | null }) {
  const formatTimestamp = useTimestampFormat();
  return (
    <ListGroup>
      {automaticApprovalAt ? (
        <ListRow
          icon={CalendarClock}
          color="sleep"
          title="No other phone?"
          subtitle={`If none of your phones is used for 7 days, this one gets in (${formatTimestamp(automaticApprovalAt)}). Open Dayleaf in the week after that.`}
        />
      ) : (
        <ListRow
          icon={KeyRound}
          color="sleep"
          title="No other phone?"
          subtitle="Start again and enter your recovery code. Without one of the two, this account can't be opened."
        />
      )}
    </ListGroup>
  );
}
