import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface BackHeaderProps {
  title: string;
  action?: ReactNode;
  onBack: () => void;
}

export function BackHeader({ title, action, onBack }: BackHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-2 pb-3">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}
