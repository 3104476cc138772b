import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';

import { RecoveryCodeField, useRecoveryCodeForm } from '@/components/account/RecoveryCodeField';
import { StatusPage } from '@/components/account/StatusPage';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { StateCard } from '@/components/feedback/StateCard';
import { FieldError } from '@/components/forms/FieldError';
import { IntroCard } from '@/components/IntroCard';
import { StepLayout } from '@/layouts/Step.layout';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import type { PendingApproval } from '@/services/session/pending-approval';
import type { SignInProof } from '@/services/session/session.service';
import { useSessionService } from '@/stores/session';

interface SecondFactorStepProps {
  proof: SignInProof;
  onApprovalRequested: (approval: PendingApproval) => void;
  onRestart: () => void;
}

const isProofExpired = (error: unknown) => hasErrorCode(error, 'link_invalid', 'code_invalid');

/** What a protected account asks of a new device, after the mailbox is proved. */
export function SecondFactorStep({ proof, onApprovalRequested, onRestart }: SecondFactorStepProps) {
  const sessionService = useSessionService();
  const form = useRecoveryCodeForm();
  const verification = useMutation({
    mutationFn: (recoveryCode: string) =>
      sessionService.signInWithRecoveryCode(proof, recoveryCode),
    onError: (error) => form.setError('recoveryCode', { message: getErrorMessage(error) }),
  });
  const approvalRequest = useMutation({
    mutationFn: () => sessionService.requestApproval(proof),
    onSuccess: onApprovalRequested,
  });
  const submitCode = form.handleSubmit(({ recoveryCode }) => verification.mutate(recoveryCode));

  if (isProofExpired(verification.error) || isProofExpired(approvalRequest.error)) {
    return (
      <StatusPage>
        <StateCard
          icon={TimerOff}
          color="mood"
          title="That e-mail has expired"
          message="Each one works for 15 minutes. Get a new one when you have your recovery code or your other phone at hand."
          action={{ label: 'Get a new link', onPress: onRestart }}
        />
      </StatusPage>
    );
  }
  return (
    <StepLayout title="Sign in" onBack={onRestart}>
      <IntroCard
        icon={ShieldCheck}
        title="One more step"
        message="This account is protected, so the e-mail alone isn't enough on a new phone."
      >
        <RecoveryCodeField
          control={form.control}
          name="recoveryCode"
          onSubmitEditing={submitCode}
        />
        <Button
          label="Sign in with the code"
          isBusy={verification.isPending}
          onPress={submitCode}
        />
      </IntroCard>
      <Card>
        <CardHeader
          icon={Smartphone}
          color="sleep"
          title="No code at hand?"
          subtitle="A signed-in phone can approve this one. If you never saved a code, start here too."
        />
        <Button
          variant="secondary"
          label="Ask for approval"
          isBusy={approvalRequest.isPending}
          onPress={approvalRequest.mutate}
        />
        <FieldError message={approvalRequest.error && getErrorMessage(approvalRequest.error)} />
      </Card>
    </StepLayout>
  );
}
