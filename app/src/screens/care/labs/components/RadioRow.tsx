import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, isSelected, onPress }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 border-separator border-t py-2"
    >
      <Text className={cn('flex-1', isSelected && 'font-semibold')}>{label}</Text>
      <View
        className={cn(
          'size-6 items-center justify-center rounded-full border-2',
          isSelected ? 'border-accent' : 'border-muted',
        )}
      >
        {isSelected && <View className="size-3 rounded-full bg-accent" />}
      </View>
    </Touchable>
  );
}
