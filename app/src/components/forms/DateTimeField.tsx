import { cn } from 'heroui-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/device/date-time-picker';
import { useDevice } from '@/stores/device';

import { Text } from '../Text';
import { useControlBackground } from '../theme/surface';
import { FieldError } from './FieldError';

/** A labelled row that holds the platform's date or time picker. */
export function DateTimeField({ error, ...props }: DateTimePickerProps & { error?: string }) {
  const { DateTimePicker } = useDevice();
  const background = useControlBackground();
  return (
    <View className="gap-1.5">
      <View
        className={cn(
          'min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-2xl px-4 py-1',
          background,
        )}
      >
        <Text className="font-medium">{props.label}</Text>
        <DateTimePicker {...props} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
