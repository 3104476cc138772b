import { millisecondsInMinute } from 'date-fns/constants';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { type LocalInstant, toLocalInstant, toWallClockDate } from '@/lib/time/local-time';
import { useCurrentMinute } from '@/stores/clock';

interface StartFieldProps {
  value: LocalInstant;
  error?: string;
  onChange: (start: LocalInstant) => void;
}

export function StartField({ value, error, onChange }: StartFieldProps) {
  const endOfCurrentMinute = useCurrentMinute() + millisecondsInMinute - 1;
  return (
    <DateTimeField
      label="Started"
      mode="datetime"
      value={toWallClockDate(value)}
      maximumDate={new Date(endOfCurrentMinute)}
      error={error}
      onChange={(date) => onChange(toLocalInstant(date))}
    />
  );
}
