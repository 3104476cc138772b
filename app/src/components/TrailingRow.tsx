import { cn } from 'heroui-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './hooks/useIsLargeText';

interface TrailingRowProps {
  children: ReactNode;
  trailing?: ReactNode;
}

/** Fills a row with texts and a trailing value or control, which moves below large text. */
export function TrailingRow({ children, trailing }: TrailingRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <View className={cn('grow', isLargeText ? 'basis-[72%]' : 'basis-0')}>{children}</View>
      {trailing}
    </View>
  );
}
