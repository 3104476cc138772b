import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import MailX from 'lucide-react-native/icons/mail-x';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmailField } from '@/components/account/EmailField';
import { MailCodeStep } from '@/components/account/MailCodeStep';
import { RecoveryCodeField } from '@/components/account/RecoveryCodeField';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { IntroCard } from '@/components/IntroCard';
import { StepLayout } from '@/layouts/Step.layout';
import { recoveryCodeSchema } from '@/lib/account/recovery-code';
import { emailSchema } from '@/lib/profile/email';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import { useSessionService } from '@/stores/session';

const TITLE = 'Lost mailbox';

const formSchema = z.object({
  email: emailSchema,
  recovery_code: recoveryCodeSchema,
  new_email: emailSchema,
});

type FormValues = z.infer<typeof formSchema>;

function describeRecoveryError(error: Error): string {
  // The server does not reveal which of the two is wrong.
  if (hasErrorCode(error, 'recovery_code_invalid')) {
    return "That old address and recovery code don't match. Check both.";
  }
  return getErrorMessage(error);
}

/** Moves an account to a new address with its recovery code, and signs in. */
export function LostMailboxStep({ oldEmail, onBack }: { oldEmail: string; onBack: () => void }) {
  const sessionService = useSessionService();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: oldEmail, recovery_code: '', new_email: '' },
  });
  // The recovery code stays in force, so is_personal has no effect and is not asked.
  const sendCode = (values: FormValues) =>
    sessionService.api.POST('/auth/recovery', { body: { ...values, is_personal: false } });
  const request = useMutation({ mutationFn: sendCode, gcTime: 0 });
  const submitForm = handleSubmit((values) => request.mutate(values));

  if (request.isSuccess) {
    const { email, recovery_code, new_email } = request.variables;
    return (
      <MailCodeStep
        title={TITLE}
        message={`We sent a code to ${new_email}. Enter it within 15 minutes.`}
        submitLabel="Move my account and sign in"
        submitCode={(code) => sessionService.confirmRecovery({ email, recovery_code, code })}
        resendMail={() => sendCode(request.variables)}
        onBack={request.reset}
      />
    );
  }
  return (
    <StepLayout
      title={TITLE}
      onBack={onBack}
      footer={
        <>
          <FieldError message={request.error && describeRecoveryError(request.error)} />
          <Button label="Send me a code" isBusy={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <IntroCard
        icon={MailX}
        color="nutrition"
        title="Move to a new address"
        message="Your recovery code moves your account, with all its records. The old mailbox isn't told."
      />
      <EmailField control={control} name="email" label="Old address" />
      <RecoveryCodeField control={control} name="recovery_code" />
      <EmailField
        control={control}
        name="new_email"
        label="New address"
        onSubmitEditing={submitForm}
      />
      <Notice
        icon={Info}
        message="No recovery code? On a phone that is still signed in, open You, then E-mail address."
      />
    </StepLayout>
  );
}
