import { format } from 'date-fns';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { toPickerDate } from '@/lib/time/local-time';

const DEFAULT_TIME = '08:00';

interface HabitTimeFieldProps {
  /** HH:mm, or null for any time of day. */
  value: string | null;
  onChange: (time: string | null) => void;
}

export function HabitTimeField({ value, onChange }: HabitTimeFieldProps) {
  return (
    <View className="gap-1">
      <SwitchRow
        icon={Clock}
        title="At a set time"
        subtitle="Puts your day's list in order"
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_TIME : null)}
      />
      {value !== null && (
        <DateTimeField
          label="Time"
          mode="time"
          value={toPickerDate(value)}
          onChange={(date) => onChange(format(date, 'HH:mm'))}
        />
      )}
    </View>
  );
}
