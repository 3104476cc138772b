import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatusLabel } from '@/components/labs/StatusLabel';
import { useSlotTimeFormat } from '@/components/labs/useSlotTimeFormat';
import { ListRowContent } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type ConsoleBooking, getWarningLabel } from '@/lib/labs/console';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate } from '@/lib/labs/slots';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useCurrentMinute } from '@/stores/clock';

interface BookingCardProps {
  booking: ConsoleBooking;
  isDateShown: boolean;
}

export function BookingCard({ booking, isDateShown }: BookingCardProps) {
  const navigation = useAppNavigation();
  const formatSlotTime = useSlotTimeFormat();
  const warningLabel = getWarningLabel(booking, useCurrentMinute());
  return (
    <Card
      className="gap-1 py-3.5"
      onPress={() => navigation.navigate('ConsoleBooking', { bookingId: booking.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink tabular-nums">
          {isDateShown ? formatDate(getSlotDate(booking), 'EEE d MMM') : formatSlotTime(booking)}
        </Text>
        <StatusLabel status={booking.status} />
      </View>
      <View className="flex-row items-center gap-3">
        <ListRowContent
          title={booking.contact.name}
          subtitle={formatTestNames(booking.tests)}
          subtitleLineCount={2}
          trailing={
            warningLabel && (
              <View className="rounded-full bg-inset px-2.5 py-1">
                <Text maxFontSizeMultiplier={1.3} className="font-semibold text-danger text-xs">
                  {warningLabel}
                </Text>
              </View>
            )
          }
        />
      </View>
    </Card>
  );
}
