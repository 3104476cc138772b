import { format, isValid, parse } from 'date-fns';

import { REGULAR_FONT_FAMILY } from '@/components/theme/fonts';
import type { DateTimePickerProps } from '@/device/date-time-picker';

const INPUTS = {
  date: { type: 'date', valuePattern: 'yyyy-MM-dd', displayPattern: 'd MMM yyyy' },
  time: { type: 'time', valuePattern: 'HH:mm', displayPattern: 'H:mm' },
  datetime: {
    type: 'datetime-local',
    valuePattern: "yyyy-MM-dd'T'HH:mm",
    displayPattern: 'd MMM yyyy, H:mm',
  },
};

/** Looks like the compact iOS picker, and opens the browser's own. */
export function DateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const { type, valuePattern, displayPattern } = INPUTS[mode];
  return (
    <span
      style={{
        position: 'relative',
        padding: '8px 12px',
        borderRadius: 18,
        background: 'var(--separator)',
        color: 'var(--foreground)',
        font: `15px ${REGULAR_FONT_FAMILY}`,
      }}
    >
      {format(value, displayPattern)}
      <input
        aria-label={label}
        type={type}
        value={format(value, valuePattern)}
        min={minimumDate && format(minimumDate, valuePattern)}
        max={maximumDate && format(maximumDate, valuePattern)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => {
          const date = parse(event.target.value, valuePattern, value);
          if (isValid(date)) onChange(date);
        }}
      />
    </span>
  );
}
