import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmailField } from '@/components/account/EmailField';
import { MailCodeStep } from '@/components/account/MailCodeStep';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { DiscardGuard, useCloseForm } from '@/components/feedback/DiscardGuard';
import { useToasts } from '@/components/feedback/useToasts';
import { FieldError } from '@/components/forms/FieldError';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IntroCard } from '@/components/IntroCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { emailSchema } from '@/lib/profile/email';
import { useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { useAccount, useApi } from '@/stores/session';

import { useAccountMutation } from './hooks/useAccountMutation';

const MAILBOX_OPTIONS = [
  { value: 'personal', label: 'Personal' },
  { value: 'work', label: 'Work' },
];

const formSchema = z.object({
  email: emailSchema,
  mailboxKind: z.string().min(1, 'Choose personal or work.'),
});

type FormValues = z.infer<typeof formSchema>;

export function ChangeEmailScreen() {
  const api = useApi();
  const account = useAccount();
  const { isPersonal } = useRouteParameters<'ChangeEmail'>();
  const closeForm = useCloseForm();
  const { showMessage } = useToasts();
  const asksMailboxKind = account.role === 'member' && !isPersonal;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', mailboxKind: asksMailboxKind ? '' : 'personal' },
  });
  const { isDirty } = form.formState;

  const sendCode = ({ email, mailboxKind }: FormValues) =>
    api.POST('/account/email-change', {
      body: { new_email: email, is_personal: mailboxKind === 'personal' },
    });
  const request = useMutation({
    mutationFn: sendCode,
    onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
  });
  const confirmation = useAccountMutation((client, code: string) =>
    client.POST('/account/email-change/confirm', { body: { code } }),
  );
  const submitEmail = form.handleSubmit((values) => request.mutate(values));

  async function confirmChange(code: string) {
    const { email } = await confirmation.mutateAsync(code);
    showMessage(`You now sign in with ${email}`);
    closeForm();
  }

  if (request.isSuccess) {
    return (
      <MailCodeStep
        title="E-mail address"
        message={`We sent a code to ${request.variables.email}. Enter it within 15 minutes.`}
        submitLabel="Change address"
        submitCode={confirmChange}
        resendMail={() => sendCode(request.variables)}
        onBack={request.reset}
      />
    );
  }
  return (
    <StackLayout
      title="E-mail address"
      footer={<Button label="Send me a code" isBusy={request.isPending} onPress={submitEmail} />}
    >
      <IntroCard
        icon={Mail}
        color="nutrition"
        title={isPersonal ? 'Move to a personal address' : 'Change your address'}
        message={`You sign in with ${account.email}. We won't tell that mailbox about the change, and your records stay as they are.`}
      />
      <EmailField
        control={form.control}
        name="email"
        label="New address"
        onSubmitEditing={submitEmail}
      />
      {asksMailboxKind && (
        <Controller
          control={form.control}
          name="mailboxKind"
          render={({ field, fieldState }) => (
            <Card>
              <CardHeader
                title="What kind of address is it?"
                subtitle="A work address needs a recovery code as well."
              />
              <SegmentedControl
                label="Kind of address"
                options={MAILBOX_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
              <FieldError message={fieldState.error?.message} />
            </Card>
          )}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </StackLayout>
  );
}
