import PencilLine from 'lucide-react-native/icons/pencil-line';

import { RecoveryCodeField, useRecoveryCodeForm } from '@/components/account/RecoveryCodeField';
import { Button } from '@/components/Button';
import { IntroCard } from '@/components/IntroCard';
import { StepLayout } from '@/layouts/Step.layout';
import { normalizeRecoveryCode } from '@/lib/account/recovery-code';
import { getErrorMessage } from '@/services/api/error-messages';
import { confirmRecoveryCode } from '@/services/session/known-recovery-code';
import { useAccountValueStore } from '@/stores/values';

import { useAccountMutation } from '../hooks/useAccountMutation';

interface ConfirmCodeStepProps {
  issuedCode: string;
  onBack: () => void;
  onConfirmed: () => void;
}

export function ConfirmCodeStep({ issuedCode, onBack, onConfirmed }: ConfirmCodeStepProps) {
  const values = useAccountValueStore();
  const form = useRecoveryCodeForm();
  const confirmation = useAccountMutation((api) => confirmRecoveryCode(api, values, issuedCode));
  const showFieldError = (message: string) => form.setError('recoveryCode', { message });
  const confirmCode = form.handleSubmit(({ recoveryCode }) => {
    // Compared here, so that a mistyped copy is reported without a request.
    if (recoveryCode !== normalizeRecoveryCode(issuedCode)) {
      return showFieldError("That isn't the code we just showed you. Check your copy of it.");
    }
    confirmation.mutate(undefined, {
      onSuccess: onConfirmed,
      onError: (error) => showFieldError(getErrorMessage(error)),
    });
  });
  return (
    <StepLayout
      title="Your recovery code"
      onBack={onBack}
      footer={
        <>
          <Button label="Confirm code" isBusy={confirmation.isPending} onPress={confirmCode} />
          <Button isCompact variant="plain" label="Show the code again" onPress={onBack} />
        </>
      }
    >
      <IntroCard
        icon={PencilLine}
        title="Type it back"
        message="Enter the code from where you saved it, so you know that your copy works."
      />
      <RecoveryCodeField control={form.control} name="recoveryCode" onSubmitEditing={confirmCode} />
    </StepLayout>
  );
}
