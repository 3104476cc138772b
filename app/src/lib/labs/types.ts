import type { components } from '@/services/api/schema';

type Schemas = components['schemas'];

export type Booking = Schemas['MemberBooking'];
export type BookingStatus = Schemas['BookingStatus'];
export type BookingTerms = Schemas['BookingTerms'];
export type CatalogueTest = Schemas['CatalogueTest'];
export type Contact = Schemas['Contact'];
export type RefundQuote = Schemas['RefundQuote'];
export type Slot = Schemas['SlotAvailability'];
export type SlotCalendar = Schemas['SlotCalendar'];

/** The slot fields of a member's or an operator's booking. */
export type BookedSlot = Pick<
  Booking,
  'slot_start' | 'slot_end' | 'slot_utc_offset_minutes' | 'lab_time_zone'
>;
