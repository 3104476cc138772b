import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { StepLayout } from '@/layouts/Step.layout';
import { getErrorMessage } from '@/services/api/error-messages';

import { Button } from '../Button';
import { useToasts } from '../feedback/useToasts';
import { IntroCard } from '../IntroCard';
import { Text } from '../Text';
import { SHORT_CODE_LENGTH, ShortCodeField } from './ShortCodeField';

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

  function changeCode(newCode: string) {
    setCode(newCode);
    if (submission.isError) submission.reset();
  }

  return (
    <StepLayout
      title={title}
      onBack={onBack}
      footer={
        <>
          <Button
            label={submitLabel}
            isDisabled={code.length < SHORT_CODE_LENGTH}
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
      <IntroCard icon={MailCheck} title="Check your e-mail" message={message}>
        {prompt ? (
          <Text variant="label" className="border-t border-separator pt-3">
            {prompt}
          </Text>
        ) : null}
        <ShortCodeField
          label="Code from the e-mail"
          value={code}
          error={submission.error && getErrorMessage(submission.error)}
          onChange={changeCode}
        />
      </IntroCard>
    </StepLayout>
  );
}
