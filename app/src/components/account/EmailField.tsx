import Mail from 'lucide-react-native/icons/mail';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../forms/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon={Mail}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
