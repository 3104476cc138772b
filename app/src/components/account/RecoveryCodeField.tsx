import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldValues, useForm } from 'react-hook-form';
import { z } from 'zod';

import { recoveryCodeSchema } from '@/lib/account/recovery-code';

import { FormTextField, type FormTextFieldProps } from '../forms/FormTextField';

const formSchema = z.object({ recoveryCode: recoveryCodeSchema });

/** A form whose only field is `recoveryCode`. It submits the normalised code. */
export function useRecoveryCodeForm() {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { recoveryCode: '' } });
}

export function RecoveryCodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextField
      label="Recovery code"
      placeholder="20 letters and digits"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={64}
      {...props}
    />
  );
}
