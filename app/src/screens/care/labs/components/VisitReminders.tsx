import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { formatSlotTime } from '@/lib/labs/slots';
import { UPCOMING_VISITS } from '@/services/reminders/reminder-sources';
import { useUpcomingBookings } from '@/stores/bookings';
import { useDevice } from '@/stores/device';
import { useReminderSettings, useReminderState } from '@/stores/reminders';
import { useApi } from '@/stores/session';
import { useAccountValueStore } from '@/stores/values';

/**
 * Keeps the reminders equal to the confirmed bookings, and tells the server which ones this phone
 * holds. Both queries stay active, so they run again on each foreground and reconnection.
 */
export function VisitReminders() {
  useStoredVisits();
  useReminderReport();
  return null;
}

function useStoredVisits(): void {
  const values = useAccountValueStore();
  const { locale, crashReporter } = useDevice();
  const { data: bookings, dataUpdatedAt } = useUpcomingBookings();
  // A label also depends on the phone's zone and clock format, so every fetch rebuilds it.
  useEffect(() => {
    if (!bookings) return;
    const visits = bookings
      .filter(({ status }) => status === 'confirmed')
      .map((booking) => ({
        bookingId: booking.id,
        slotStart: booking.slot_start,
        slotLabel: formatSlotTime(booking, locale.uses24HourClock()),
      }));
    try {
      values.set(UPCOMING_VISITS, visits);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }, [bookings, dataUpdatedAt, values, locale, crashReporter]);
}

function useReminderReport(): void {
  const api = useApi();
  const { locale } = useDevice();
  const { scheduledVisits } = useReminderState();
  const report = {
    is_enabled: useReminderSettings().visit,
    scheduled_visits: (scheduledVisits ?? []).map(({ bookingId, slotStart }) => ({
      booking_id: bookingId,
      slot_start: slotStart,
    })),
  };
  // The request is idempotent, so a query sends it: once per change, and again after a failure.
  useQuery({
    queryKey: ['visit-reminder-report', report],
    async queryFn({ signal }) {
      const body = { ...report, time_zone: locale.getTimeZone() };
      await api.PUT('/account/visit-reminders', { body, signal });
      return null;
    },
    enabled: scheduledVisits !== null,
  });
}
