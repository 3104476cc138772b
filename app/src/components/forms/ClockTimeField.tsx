import { format, parse } from 'date-fns';

import { DateTimeField } from './DateTimeField';

// On this date no time zone changes its offset, so every clock time exists.
const REFERENCE_DATE = new Date(2001, 0, 10);

interface ClockTimeFieldProps {
  label: string;
  /** HH:mm. */
  value: string;
  error?: string;
  onChange: (time: string) => void;
}

export function ClockTimeField({ value, onChange, ...props }: ClockTimeFieldProps) {
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={parse(value, 'HH:mm', REFERENCE_DATE)}
      onChange={(date) => onChange(format(date, 'HH:mm'))}
    />
  );
}
