import { cn } from 'heroui-native';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/numbers/format';

/** Decorative: put the streak in the label of the control around it. */
export function StreakBadge({ dayCount }: { dayCount: number }) {
  const isLargeText = useIsLargeText();
  if (dayCount === 0) return null;
  return (
    <View className={cn('flex-row items-center gap-1', isLargeText && 'w-full')}>
      <InlineIcon icon={Flame} color="accent" size={16} />
      <Text variant="label" className="tabular-nums">
        {formatInteger(dayCount)}
      </Text>
    </View>
  );
}
