import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import { ClockTimeField } from '@/components/forms/ClockTimeField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ReminderWarning } from '@/components/reminders/ReminderWarning';

const DEFAULT_TIME = '08:00';

interface HabitTimeFieldProps {
  /** HH:mm, or null for no reminder. */
  value: string | null;
  onChange: (time: string | null) => void;
}

export function HabitTimeField({ value, onChange }: HabitTimeFieldProps) {
  return (
    <View className="gap-1">
      <SwitchRow
        icon={Bell}
        title="Remind me"
        subtitle="Only on days when it is still to do"
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_TIME : null)}
      />
      {value !== null && (
        <>
          <ClockTimeField label="Time" value={value} onChange={onChange} />
          <ReminderWarning kind="habit" times={[value]} />
        </>
      )}
    </View>
  );
}
