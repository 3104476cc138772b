import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getTrimester, TRIMESTERS } from '@/lib/cycle/pregnancy';

/** The three trimesters, each filled as far as `weekCount` completed weeks reach. */
export function TrimesterBar({ weekCount }: { weekCount: number }) {
  const currentTrimester = getTrimester(weekCount);
  return (
    <View accessible className="gap-2 self-stretch rounded-2xl bg-inset p-3">
      <Text variant="label">{currentTrimester.name} trimester</Text>
      <View aria-hidden className="flex-row gap-1.5">
        {TRIMESTERS.map(({ name, startWeek, endWeek }) => {
          const progress = (weekCount - startWeek) / (endWeek - startWeek);
          return (
            <View key={name} className="flex-1 gap-1">
              <View className="h-2 overflow-hidden rounded-full bg-surface">
                <View
                  className="h-2 rounded-full bg-cycle"
                  style={{ width: `${100 * Math.min(1, Math.max(0, progress))}%` }}
                />
              </View>
              <Text
                maxFontSizeMultiplier={1.2}
                className={cn('text-xs', name !== currentTrimester.name && 'text-muted')}
              >
                {startWeek}–{endWeek} wk
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
