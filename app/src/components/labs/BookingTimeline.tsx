import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { STATUS_LABELS } from '@/lib/labs/labels';
import type { Booking } from '@/lib/labs/types';

import { Card } from '../Card';
import { useTimestampFormat } from '../hooks/useTimestampFormat';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TrailingRow } from '../TrailingRow';

/** The five stages, each with the time at which it was reached. */
export function BookingTimeline({ timeline }: { timeline: Booking['timeline'] }) {
  const formatTimestamp = useTimestampFormat();
  return (
    <Card className="py-2">
      <View role="list" aria-label="Progress">
        {timeline.map(({ status, reached_at }, index) => {
          const nextStage = timeline[index + 1];
          const time = reached_at && formatTimestamp(reached_at);
          return (
            <View
              key={status}
              accessible
              role="listitem"
              aria-label={`${STATUS_LABELS[status]}: ${time ?? 'not yet'}`}
              className="min-h-11 flex-row gap-3"
            >
              <View className="w-6 items-center">
                <Connector isVisible={index > 0} isReached={reached_at !== null} />
                <StageMarker
                  isReached={reached_at !== null}
                  isCurrent={reached_at !== null && nextStage?.reached_at === null}
                />
                <Connector isVisible={!!nextStage} isReached={!!nextStage?.reached_at} />
              </View>
              <View className="flex-1 flex-row items-center py-1">
                <TrailingRow trailing={time ? <Text variant="caption">{time}</Text> : null}>
                  <Text variant="label" className={cn(!time && 'font-medium text-muted')}>
                    {STATUS_LABELS[status]}
                  </Text>
                </TrailingRow>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

function Connector({ isVisible, isReached }: { isVisible: boolean; isReached: boolean }) {
  return (
    <View className={cn('w-0.5 flex-1', isVisible && (isReached ? 'bg-accent' : 'bg-inset'))} />
  );
}

function StageMarker({ isReached, isCurrent }: { isReached: boolean; isCurrent: boolean }) {
  return (
    <View
      className={cn(
        'size-6 items-center justify-center rounded-full',
        isReached ? 'bg-accent' : 'bg-inset',
      )}
    >
      {isCurrent && <View className="absolute size-8.5 rounded-full bg-accent opacity-20" />}
      {isReached && !isCurrent && <Icon icon={Check} color="accent-foreground" size={15} />}
    </View>
  );
}
