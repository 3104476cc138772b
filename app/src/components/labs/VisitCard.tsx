import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { formatSlotCountdown, formatSlotDate, getSlotDate } from '@/lib/labs/slots';
import type { BookedSlot, Contact } from '@/lib/labs/types';
import { useCurrentMinute } from '@/stores/clock';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { DateTile } from './DateTile';
import { useSlotTimeFormat } from './useSlotTimeFormat';

interface VisitCardProps {
  slot: BookedSlot;
  contact: Contact;
  /** False once the sample is collected or the booking is cancelled. */
  isExpected: boolean;
}

/** When and where the sample is collected, and from whom. */
export function VisitCard({ slot, contact, isExpected }: VisitCardProps) {
  const formatSlotTime = useSlotTimeFormat();
  const now = useCurrentMinute();
  const countdown = isExpected ? formatSlotCountdown(slot, now) : null;
  return (
    <ListGroup>
      <View className="flex-row items-center gap-3 py-3">
        <DateTile date={getSlotDate(slot)} isSolid={countdown !== null} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant={countdown ? 'section' : 'heading'} className="shrink tabular-nums">
              {formatSlotTime(slot)}
            </Text>
            {countdown && (
              <Text variant="caption" className="font-semibold text-calm">
                {countdown}
              </Text>
            )}
          </View>
          <Text className="text-muted">{formatSlotDate(slot)}</Text>
        </View>
      </View>
      <ListRow
        icon={MapPin}
        color="calm"
        title={contact.address}
        subtitle={contact.address_details}
      />
      <ListRow icon={UserRound} color="calm" title={contact.name} subtitle={contact.phone} />
    </ListGroup>
  );
}
