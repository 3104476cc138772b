import Building from 'lucide-react-native/icons/building-2';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../forms/FormTextField';

export function EmployerCodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextField
      label="Employer code"
      hint="We tell your employer nothing about you."
      icon={Building}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={64}
      {...props}
    />
  );
}
