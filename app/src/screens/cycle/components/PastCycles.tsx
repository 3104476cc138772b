import { useState } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Cycle } from '@/lib/cycle/periods';
import { countDaysBetween } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

const COLLAPSED_ROW_COUNT = 4;

export function PastCycles({ cycles }: { cycles: Cycle[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (cycles.length === 0) return null;
  const shownCycles = cycles.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  const maximumLength = Math.max(...shownCycles.map(({ length }) => length));
  const hasMore = shownCycles.length < cycles.length;
  return (
    <>
      <SectionHeader
        title="Past cycles"
        action={hasMore ? { label: 'Show more', onPress: () => setIsExpanded(true) } : undefined}
      />
      <ListGroup>
        {shownCycles.map(({ start, end, length }) => {
          const periodLength = countDaysBetween(start, end) + 1;
          return (
            <View key={start} accessible className="gap-2 py-3">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="label">{length} days</Text>
                <Text variant="caption">
                  {formatDate(start, 'd MMM yyyy')} · {periodLength}-day period
                </Text>
              </View>
              <View
                className="h-2.5 rounded-full bg-inset"
                style={{ width: `${(length / maximumLength) * 100}%` }}
              >
                <View
                  className="h-2.5 rounded-full bg-cycle"
                  style={{ width: `${(periodLength / length) * 100}%` }}
                />
              </View>
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}
