import { millisecondsInHour } from 'date-fns/constants';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Undo from 'lucide-react-native/icons/undo-2';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { BookedSlot, BookingTerms } from '@/lib/labs/types';
import { useCurrentMinute } from '@/stores/clock';

export function TermsCard({ terms, slot }: { terms: BookingTerms; slot: BookedSlot }) {
  const { full_refund_notice_hours: noticeHours, late_refund_percent: latePercent } = terms;
  const hoursAhead = (Date.parse(slot.slot_start) - useCurrentMinute()) / millisecondsInHour;
  const refundTerms =
    hoursAhead > noticeHours
      ? {
          title: `Full refund until ${noticeHours} hours before`,
          subtitle: `After that, cancelling refunds ${latePercent}%. You can't cancel once the slot starts.`,
        }
      : {
          title: `Cancelling refunds ${latePercent}%`,
          subtitle: `This visit is less than ${noticeHours} hours away. You can't cancel once the slot starts.`,
        };
  return (
    <ListGroup>
      <ListRow icon={Undo} color="muted" {...refundTerms} />
      <ListRow
        icon={CalendarClock}
        color="muted"
        title="Free to reschedule"
        subtitle={`Up to ${terms.max_reschedule_count} times, until ${terms.reschedule_notice_hours} hours before.`}
      />
    </ListGroup>
  );
}
