import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, min } from 'date-fns';
import { Platform, Pressable, Text, View } from 'react-native';
import { useCSSVariable } from 'uniwind';

import { formatClockTime } from '@/lib/time/format';

import type { DateTimePickerProps } from '../date-time-picker';
import { locale } from './locale';

export function DateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'ios') return <CompactPicker {...props} />;
  // Android has dialogs only, and none for a date and a time together.
  const { mode } = props;
  return (
    <View className="flex-row gap-2">
      {mode !== 'time' && <DialogButton {...props} mode="date" />}
      {mode !== 'date' && <DialogButton {...props} mode="time" />}
    </View>
  );
}

function CompactPicker({ label, minimumDate, onChange, ...pickerProps }: DateTimePickerProps) {
  const accentColor = String(useCSSVariable('--color-accent'));
  const { maximumDate } = pickerProps;
  return (
    <InlinePicker
      {...pickerProps}
      // The library throws when `minimumDate` is after `maximumDate`.
      minimumDate={minimumDate && maximumDate ? min([minimumDate, maximumDate]) : minimumDate}
      accessibilityLabel={label}
      accentColor={accentColor}
      display="compact"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function DialogButton({
  label,
  onChange,
  ...dialogProps
}: DateTimePickerProps & { mode: 'date' | 'time' }) {
  const is24Hour = locale.uses24HourClock();
  const { mode, value } = dialogProps;
  const text =
    mode === 'date'
      ? format(value, 'd MMM yyyy')
      : formatClockTime(format(value, 'HH:mm'), is24Hour);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      hitSlop={4}
      className="min-h-9 justify-center rounded-full bg-separator px-3 active:opacity-60"
      onPress={() =>
        DateTimePickerAndroid.open({
          ...dialogProps,
          is24Hour,
          onValueChange: (_event, date) => onChange(date),
        })
      }
    >
      <Text className="font-normal text-base text-foreground">{text}</Text>
    </Pressable>
  );
}
