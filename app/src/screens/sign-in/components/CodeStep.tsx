import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { MAIL_CODE_LENGTH, MailCodeField } from '@/components/forms/MailCodeField';
import { useHardwareBack } from '@/components/hooks/useHardwareBack';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { getErrorMessage } from '@/services/api/error-messages';
import { useSessionService } from '@/stores/session';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const sessionService = useSessionService();
  const { showMessage, showError } = useToasts();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: () => sessionService.signInWithCode(email, code),
  });
  const resend = useMutation({
    mutationFn: () => sessionService.requestLink(email),
    onSuccess: () => showMessage('A new e-mail is on its way'),
    onError: showError,
  });
  useHardwareBack(onBack);

  return (
    <PageLayout
      header={
        <View className="px-4 pt-2 pb-3">
          <IconButton icon={ChevronLeft} label="Use a different address" onPress={onBack} />
        </View>
      }
      footer={
        <>
          <Button
            label="Sign in"
            isDisabled={code.length < MAIL_CODE_LENGTH}
            isBusy={verification.isPending}
            onPress={verification.mutate}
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
      <StateCard
        icon={MailCheck}
        title="Check your e-mail"
        message={`We sent a link to ${email}. Open it on this phone within 15 minutes.`}
      />
      <Card>
        <Text variant="label">Reading it somewhere else?</Text>
        <MailCodeField
          value={code}
          error={verification.error && getErrorMessage(verification.error)}
          onChange={setCode}
        />
      </Card>
    </PageLayout>
  );
}
