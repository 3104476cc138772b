import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { type LocalInstant, toLocalInstant, toWallClockDate } from '@/lib/time/local-time';

import { DateTimeField } from './DateTimeField';

interface InstantFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LocalInstant>;
}

/** The date and time of an entry, bound to a LocalInstant field of a form. */
export function InstantField<Values extends FieldValues, Output>(
  props: InstantFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  return (
    <DateTimeField
      label="When"
      mode="datetime"
      value={toWallClockDate(field.value)}
      maximumDate={new Date()}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toLocalInstant(date))}
    />
  );
}
