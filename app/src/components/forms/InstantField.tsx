import { millisecondsInMinute } from 'date-fns/constants';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { type LocalInstant, toLocalInstant, toWallClockDate } from '@/lib/time/local-time';
import { useCurrentMinute } from '@/stores/clock';

import { DateTimeField } from './DateTimeField';

interface InstantFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LocalInstant>;
  label?: string;
}

/** The date and time of an entry, bound to a LocalInstant field of a form. */
export function InstantField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'When',
}: InstantFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const endOfCurrentMinute = useCurrentMinute() + millisecondsInMinute - 1;
  return (
    <DateTimeField
      label={label}
      mode="datetime"
      value={toWallClockDate(field.value)}
      maximumDate={new Date(endOfCurrentMinute)}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toLocalInstant(date))}
    />
  );
}
