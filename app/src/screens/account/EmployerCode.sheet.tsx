import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmployerCodeField } from '@/components/account/EmployerCodeField';
import { Button } from '@/components/Button';
import { useToasts } from '@/components/feedback/useToasts';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { type Account, useAccount } from '@/stores/session';

import { useAccountMutation } from './hooks/useAccountMutation';

const formSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/[a-z0-9]/i, 'Enter the code that your employer gave you.'),
});

export function EmployerCodeSheet() {
  const navigation = useAppNavigation();
  const { code: initialCode } = useRouteParameters<'EmployerCode'>();
  const { employer_name: employerName } = useAccount();
  const { showMessage } = useToasts();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: initialCode ?? '' },
  });
  const join = useAccountMutation((api, body: { code: string }) =>
    api.POST('/profile/join', { body }),
  );

  function handleJoined(account: Account) {
    showMessage(`You joined through ${account.employer_name}`);
    if (account.protection === 'choice_required') navigation.replace('AccountProtection');
    else navigation.goBack();
  }

  const submitCode = form.handleSubmit((values) =>
    join.mutate(values, {
      onSuccess: handleJoined,
      onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
    }),
  );

  const submitInitialCode = useEffectEvent(() => void submitCode());
  useEffect(() => {
    if (initialCode) submitInitialCode();
  }, [initialCode]);

  return (
    <SheetLayout
      title={employerName ? 'Change employer' : 'Add your employer'}
      footer={<Button label="Join" isBusy={join.isPending} onPress={submitCode} />}
    >
      <Text className="text-muted">
        {employerName
          ? `The new employer replaces ${employerName} as your sponsor. Your records stay as they are.`
          : 'Dayleaf works the same without a code, and you can add one at any time in Settings.'}
      </Text>
      <EmployerCodeField control={form.control} name="code" onSubmitEditing={submitCode} />
    </SheetLayout>
  );
}
