import { View } from 'react-native';

import { Card } from '@/components/Card';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { DateTile } from '@/components/labs/DateTile';
import { useSlotTimeFormat } from '@/components/labs/useSlotTimeFormat';
import { Text } from '@/components/Text';
import { formatSlotDate, getSlotDate } from '@/lib/labs/slots';
import type { BookedSlot } from '@/lib/labs/types';

interface BookingSummaryCardProps {
  title: string;
  slot: BookedSlot;
  note?: string;
}

/** Identifies the booking that a screen changes. */
export function BookingSummaryCard({ title, slot, note }: BookingSummaryCardProps) {
  const formatSlotTime = useSlotTimeFormat();
  const isLargeText = useIsLargeText();
  return (
    <Card className="flex-row items-center py-3">
      {!isLargeText && <DateTile date={getSlotDate(slot)} />}
      <View accessible className="flex-1">
        <Text variant="label">{title}</Text>
        <View className="flex-row flex-wrap gap-x-1">
          <Text variant="caption">{formatSlotDate(slot)},</Text>
          <Text variant="caption">{formatSlotTime(slot)}</Text>
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
    </Card>
  );
}
