import { format, parseISO } from 'date-fns';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/device/date-time-picker';

/** A text input whose value is the local time as yyyy-MM-ddTHH:mm, in every mode. */
export function TestDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChangeText={(text) => onChange(parseISO(text))}
    />
  );
}
