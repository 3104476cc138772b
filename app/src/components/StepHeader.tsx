import { cn } from 'heroui-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  backLabel: string;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, backLabel, onBack }: StepHeaderProps) {
  return (
    <View className="flex-row items-center gap-4 px-4 pt-2 pb-3">
      <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />
      <View aria-hidden className="flex-1 flex-row gap-1.5">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-1.5 flex-1 rounded-full',
              index <= stepIndex ? 'bg-accent' : 'bg-separator',
            )}
          />
        ))}
      </View>
      <Text variant="caption" className="tabular-nums">
        {stepIndex + 1} of {stepCount}
      </Text>
    </View>
  );
}
