import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { EmailField } from '@/components/account/EmailField';
import { EmployerCodeField } from '@/components/account/EmployerCodeField';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PageLayout } from '@/layouts/Page.layout';
import { emailSchema } from '@/lib/profile/email';
import { getErrorMessage } from '@/services/api/error-messages';
import { savePendingEmployerCode } from '@/services/session/pending-employer-code';
import { useDevice } from '@/stores/device';
import { useSessionService } from '@/stores/session';

import { SignInIllustration } from './SignInIllustration';

const addressSchema = z.object({ email: emailSchema, employerCode: z.string().trim() });

type AddressValues = z.infer<typeof addressSchema>;

const REASON_MESSAGES = {
  expired:
    'Sign in again to keep syncing. Your entries are still on this phone. If you changed your address, use the new one.',
  revoked: 'This phone was signed out, and your records were removed from it.',
};

interface AddressStepProps {
  defaultValues: AddressValues;
  reason: keyof typeof REASON_MESSAGES | null;
  onSent: (values: AddressValues) => void;
  onLostMailbox: (typedEmail: string) => void;
}

export function AddressStep({ defaultValues, reason, onSent, onLostMailbox }: AddressStepProps) {
  const { secureStore } = useDevice();
  const sessionService = useSessionService();
  const isLargeText = useIsLargeText();
  const [hasEmployerCode, setHasEmployerCode] = useState(defaultValues.employerCode !== '');
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues,
  });
  const request = useMutation({
    mutationFn: async ({ email, employerCode }: AddressValues) => {
      await savePendingEmployerCode(secureStore, email, employerCode);
      await sessionService.requestLink(email);
    },
    onSuccess: (_result, values) => onSent(values),
  });
  const requestLink = handleSubmit((values) => request.mutate(values));
  // With large text these scroll, because in the footer they would leave no room for the field.
  const secondaryActions = (
    <>
      {!hasEmployerCode && (
        <Button
          isCompact
          variant="plain"
          label="I have an employer code"
          onPress={() => setHasEmployerCode(true)}
        />
      )}
      <Touchable
        className="-mb-2 min-h-11 justify-center"
        onPress={() => onLostMailbox(getValues('email'))}
      >
        <Text variant="caption" className="text-center underline">
          {"I can't get into my mailbox"}
        </Text>
      </Touchable>
    </>
  );

  return (
    <PageLayout
      footer={
        <>
          <Button label="Send me a sign-in link" isBusy={request.isPending} onPress={requestLink} />
          {!isLargeText && secondaryActions}
        </>
      }
    >
      <SignInIllustration />
      <View className="items-center gap-1 pb-4">
        <Text variant="display" role="heading">
          Dayleaf
        </Text>
        <Text className="max-w-72 text-center text-lg text-muted">
          One private place for how you feel, move and rest.
        </Text>
      </View>
      {reason && <Notice icon={Info} message={REASON_MESSAGES[reason]} />}
      <EmailField
        control={control}
        name="email"
        isLabelHidden
        label="E-mail address"
        placeholder="E-mail address"
        enterKeyHint="send"
        onSubmitEditing={requestLink}
      />
      {hasEmployerCode && (
        <EmployerCodeField
          control={control}
          name="employerCode"
          isLabelHidden
          placeholder="Employer code"
          enterKeyHint="send"
          onSubmitEditing={requestLink}
        />
      )}
      <FieldError message={request.error && getErrorMessage(request.error)} />
      {isLargeText && secondaryActions}
    </PageLayout>
  );
}
