import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function AvailabilityLabel({ isAvailable }: { isAvailable: boolean }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('size-2 rounded-full', isAvailable ? 'bg-accent' : 'bg-muted')} />
      <Text variant="caption" className={cn('shrink font-medium', isAvailable && 'text-accent')}>
        {isAvailable ? 'Available' : 'Not taking new conversations'}
      </Text>
    </View>
  );
}
