import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ClockTimeField } from '@/components/forms/ClockTimeField';
import { FieldError } from '@/components/forms/FieldError';
import { IconButton } from '@/components/IconButton';
import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { suggestNextTime } from '@/lib/medications/dose-times';
import { MEDICATION_LIMITS } from '@/lib/medications/medication-form';

interface DoseTimesFieldProps {
  times: string[];
  error?: string;
  onChange: (times: string[]) => void;
}

export function DoseTimesField({ times, error, onChange }: DoseTimesFieldProps) {
  return (
    <View className="gap-2">
      {times.map((time, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-1">
            <ClockTimeField
              label={times.length > 1 ? `Dose ${index + 1}` : 'Every day at'}
              value={time}
              onChange={(newTime) =>
                onChange(times.map((other, otherIndex) => (otherIndex === index ? newTime : other)))
              }
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon={Minus}
              label={`Remove dose ${index + 1}`}
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </View>
      ))}
      <FieldError message={error} />
      <ReminderWarning kind="medication" times={times} />
      {times.length < MEDICATION_LIMITS.timeCount && (
        <Button
          isCompact
          variant="plain"
          icon={Plus}
          label="Add a time"
          className="self-start"
          onPress={() => onChange([...times, suggestNextTime(times)])}
        />
      )}
    </View>
  );
}
