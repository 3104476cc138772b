import { countDaysBetween } from '../time/calendar';
import { formatClockTime, formatDate } from '../time/format';
import { getLocalDate, getLocalTime, getUtcOffsetMinutes } from '../time/local-time';
import type { BookedSlot, Slot, SlotCalendar } from './types';

export function toBookedSlot(slot: Slot, labTimeZone: string): BookedSlot {
  return {
    slot_start: slot.start,
    slot_end: slot.end,
    slot_utc_offset_minutes: slot.utc_offset_minutes,
    lab_time_zone: labTimeZone,
  };
}

/** Returns the slot's yyyy-MM-dd date in the lab's time zone. */
export function getSlotDate(slot: BookedSlot): string {
  return getLocalDate(slot.slot_start, slot.slot_utc_offset_minutes);
}

/** Returns "Wednesday 13 January". */
export function formatSlotDate(slot: BookedSlot): string {
  return formatDate(getSlotDate(slot), 'EEEE d MMMM');
}

/** Returns "Today", "Tomorrow" or "In 3 days" at the lab, or null once the slot has ended. */
export function formatSlotCountdown(slot: BookedSlot, nowMs: number): string | null {
  if (Date.parse(slot.slot_end) <= nowMs) return null;
  const today = getLocalDate(new Date(nowMs).toISOString(), slot.slot_utc_offset_minutes);
  const dayCount = countDaysBetween(today, getSlotDate(slot));
  if (dayCount > 1) return `In ${dayCount} days`;
  return dayCount === 1 ? 'Tomorrow' : 'Today';
}

/** Returns "New York time", or null when the phone's clock equals the lab's at the slot. */
export function getZoneLabel(slot: BookedSlot): string | null {
  if (getUtcOffsetMinutes(new Date(slot.slot_start)) === slot.slot_utc_offset_minutes) return null;
  const city = slot.lab_time_zone.slice(slot.lab_time_zone.lastIndexOf('/') + 1);
  return `${city.replaceAll('_', ' ')} time`;
}

/** Returns "7:30–8:00" or "7:30–8:00 AM" in the lab's time zone, followed by any zone label. */
export function formatSlotTime(slot: BookedSlot, uses24HourClock: boolean): string {
  const formatTime = (at: string) =>
    formatClockTime(getLocalTime(at, slot.slot_utc_offset_minutes), uses24HourClock);
  const start = formatTime(slot.slot_start);
  const end = formatTime(slot.slot_end);
  const hasSamePeriod = !uses24HourClock && start.slice(-2) === end.slice(-2);
  const range = `${hasSamePeriod ? start.slice(0, -3) : start}–${end}`;
  const zoneLabel = getZoneLabel(slot);
  return zoneLabel ? `${range} ${zoneLabel}` : range;
}

export function isSlotAvailable(calendar: SlotCalendar, { slot_start }: BookedSlot): boolean {
  return calendar.days.some(({ slots }) =>
    slots.some((slot) => slot.start === slot_start && slot.is_available),
  );
}
