import { addHours, format } from 'date-fns';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldError } from '@/components/forms/FieldError';
import { IconButton } from '@/components/IconButton';
import { MEDICATION_LIMITS } from '@/lib/medications/medication-form';
import { toPickerDate } from '@/lib/time/local-time';

const SUGGESTED_INTERVAL_HOURS = 6;

interface DoseTimesFieldProps {
  times: string[];
  error?: string;
  onChange: (times: string[]) => void;
}

export function DoseTimesField({ times, error, onChange }: DoseTimesFieldProps) {
  const nextTime = format(
    addHours(toPickerDate(times.at(-1) ?? '02:00'), SUGGESTED_INTERVAL_HOURS),
    'HH:mm',
  );
  return (
    <View className="gap-2">
      {times.map((time, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-1">
            <DateTimeField
              label={times.length > 1 ? `Dose ${index + 1}` : 'Every day at'}
              mode="time"
              value={toPickerDate(time)}
              onChange={(date) =>
                onChange(
                  times.map((other, otherIndex) =>
                    otherIndex === index ? format(date, 'HH:mm') : other,
                  ),
                )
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
      {times.length < MEDICATION_LIMITS.timeCount && (
        <Button
          isCompact
          variant="plain"
          icon={Plus}
          label="Add a time"
          className="self-start"
          onPress={() => onChange([...times, nextTime])}
        />
      )}
    </View>
  );
}
