import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';

import { formatSlotDate } from '@/lib/labs/slots';
import type { BookedSlot, Contact } from '@/lib/labs/types';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { useSlotTimeFormat } from './useSlotTimeFormat';

/** When and where the sample is collected, and from whom. */
export function VisitCard({ slot, contact }: { slot: BookedSlot; contact: Contact }) {
  const formatSlotTime = useSlotTimeFormat();
  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        color="calm"
        title={formatSlotDate(slot)}
        subtitle={formatSlotTime(slot)}
      />
      <ListRow
        icon={MapPin}
        color="calm"
        title={contact.address}
        subtitle={contact.address_details}
      />
      <ListRow icon={Phone} color="calm" title={contact.name} subtitle={contact.phone} />
    </ListGroup>
  );
}
