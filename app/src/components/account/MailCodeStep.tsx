import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { StepLayout } from '@/layouts/Step.layout';
import { getErrorMessage } from '@/services/api/error-messages';

import { Button } from '../Button';
import { Card } from '../Card';
import { StateCard } from '../feedback/StateCard';
import { useToasts } from '../feedback/useToasts';
import { MAIL_CODE_LENGTH, MailCodeField } from '../forms/MailCodeField';
import { Text } from '../Text';

interface MailCodeStepProps {
  title: string;
  message: string;
  /** A line above the field. */
  prompt?: string;
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  resendMail: () => Promise<unknown>;
  onBack: () => void;
}

/** Takes the code that was just mailed. A rejection of either request is shown here. */
export function MailCodeStep({
  title,
  message,
  prompt,
  submitLabel,
  submitCode,
  resendMail,
  onBack,
}: MailCodeStepProps) {
  const { showMessage, showError } = useToasts();
  const [code, setCode] = useState('');
  const submission = useMutation({ mutationFn: () => submitCode(code) });
  const resend = useMutation({
    mutationFn: () => resendMail(),
    onSuccess: () => showMessage('A new e-mail is on its way'),
    onError: showError,
  });
  return (
    <StepLayout
      title={title}
      onBack={onBack}
      footer={
        <>
          <Button
            label={submitLabel}
            isDisabled={code.length < MAIL_CODE_LENGTH}
            isBusy={submission.isPending}
            onPress={submission.mutate}
          />
          <Button
            isCompact
            variant="plain"
            label="Send it again"
            isBusy={resend.isPending}
            onPress={resend.mutate}
          />
        </>
      }
    >
      <StateCard icon={MailCheck} title="Check your e-mail" message={message} />
      <Card>
        {prompt ? <Text variant="label">{prompt}</Text> : null}
        <MailCodeField
          value={code}
          error={submission.error && getErrorMessage(submission.error)}
          onChange={setCode}
        />
      </Card>
    </StepLayout>
  );
}
