import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { FieldError } from '@/components/forms/FieldError';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  areWeekdaysEqual,
  EVERY_WEEKDAY,
  getWeekdayName,
  WEEKDAY_PRESETS,
} from '@/lib/habits/schedule';

interface WeekdayFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
  hint?: string;
}

export function WeekdayField({ value, onChange, error, hint }: WeekdayFieldProps) {
  function toggleWeekday(toggled: number) {
    onChange(EVERY_WEEKDAY.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <View className="gap-2">
      <Text variant="caption" className="px-1 font-medium">
        Days
      </Text>
      <View role="group" aria-label="Days" className="flex-row gap-1">
        {EVERY_WEEKDAY.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={getWeekdayName(weekday)}
              onPress={() => toggleWeekday(weekday)}
              className={cn(
                'h-12 flex-1 items-center justify-center rounded-2xl',
                isSelected ? 'bg-accent' : 'bg-inset',
              )}
            >
              <Text
                maxFontSizeMultiplier={1.3}
                className={cn(
                  'font-semibold',
                  isSelected ? 'text-accent-foreground' : 'text-muted',
                )}
              >
                {getWeekdayName(weekday).slice(0, 2)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
      <View className="flex-row flex-wrap gap-2">
        {WEEKDAY_PRESETS.map(({ label, weekdays }) => (
          <Chip
            key={label}
            label={label}
            icon={areWeekdaysEqual(weekdays, value) ? Check : undefined}
            onPress={() => onChange(weekdays)}
          />
        ))}
      </View>
      {hint ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
