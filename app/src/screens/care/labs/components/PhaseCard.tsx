import { format } from 'date-fns';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ComponentProps } from 'react';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { IntroCard } from '@/components/IntroCard';
import { getPhase } from '@/lib/labs/booking-state';
import type { Booking } from '@/lib/labs/types';
import { useCurrentMinute } from '@/stores/clock';

type Explanation = ComponentProps<typeof IntroCard>;

function explainPhase(booking: Booking, holdEnd: string, now: number): Explanation | null {
  switch (getPhase(booking)) {
    case 'pending_payment':
      return {
        icon: Timer,
        color: 'mood',
        title: `Held until ${holdEnd}`,
        message: "Pay by then to keep your time. If you've just paid, this updates in a moment.",
      };
    case 'payment_failed':
      return {
        icon: CreditCard,
        color: 'danger',
        title: "You weren't charged",
        message: `Your time is held until ${holdEnd}. Try again, or use another way to pay.`,
      };
    case 'payment_processing':
      return {
        icon: Hourglass,
        color: 'calm',
        title: 'Confirming your payment',
        message: `There's no need to pay again, and you can leave this screen. If it arrives after your hold ends at ${holdEnd}, it's refunded in full.`,
      };
    case 'hold_expired':
      return {
        icon: TimerOff,
        color: 'muted',
        title: 'The time to pay ran out',
        message: 'The slot was released. Book again to pick a new time for the same tests.',
      };
    case 'report_pending':
      return {
        icon: Hourglass,
        color: 'calm',
        title: 'Testing is finished',
        message: "The lab is adding your report. We'll tell you when you can open it.",
      };
    case 'confirmed':
      if (now > Date.parse(booking.slot_end)) {
        return {
          icon: CalendarClock,
          color: 'mood',
          title: 'Waiting for the lab',
          message:
            "The slot has passed. If the visit didn't happen, the lab can give you a new time.",
        };
      }
      if (!booking.moved_by_lab_at) return null;
      return {
        icon: CalendarClock,
        color: 'calm',
        title: 'The lab moved your visit',
        message: "The new time is below. This didn't use any of your reschedules.",
      };
    default:
      return null;
  }
}

/** Explains a booking that is off its usual course, and is otherwise absent. */
export function PhaseCard({ booking }: { booking: Booking }) {
  const formatTime = useTimeFormat();
  const holdEnd = formatTime(format(new Date(booking.hold_expires_at), 'HH:mm'));
  const explanation = explainPhase(booking, holdEnd, useCurrentMinute());
  return explanation && <IntroCard {...explanation} />;
}
