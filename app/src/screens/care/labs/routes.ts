import type { RouteDefinition } from '@/navigation/types';

import { BookingScreen } from './Booking.screen';
import { BookingContactScreen } from './BookingContact.screen';
import { BookingDocumentScreen } from './BookingDocument.screen';
import { BookingReviewScreen } from './BookingReview.screen';
import { BookingsScreen } from './Bookings.screen';
import { BookingSlotScreen } from './BookingSlot.screen';
import { CancelBookingScreen } from './CancelBooking.screen';
import { CatalogueScreen } from './Catalogue.screen';
import { LabTestSheet } from './LabTest.sheet';
import { RescheduleScreen } from './Reschedule.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Booking: { bookingId: string; opensCheckout?: boolean };
    BookingContact: undefined;
    BookingDocument: { bookingId: string; kind: 'receipt' | 'report'; date: string };
    BookingReview: undefined;
    Bookings: { scope: 'upcoming' | 'past' };
    BookingSlot: undefined;
    CancelBooking: { bookingId: string };
    Catalogue: undefined;
    LabTest: { testId: string };
    Reschedule: { bookingId: string };
  }
}

export const labRoutes: RouteDefinition[] = [
  { name: 'Booking', component: BookingScreen },
  { name: 'BookingContact', component: BookingContactScreen },
  { name: 'BookingDocument', component: BookingDocumentScreen },
  { name: 'BookingReview', component: BookingReviewScreen },
  { name: 'Bookings', component: BookingsScreen },
  { name: 'BookingSlot', component: BookingSlotScreen },
  { name: 'CancelBooking', component: CancelBookingScreen },
  { name: 'Catalogue', component: CatalogueScreen },
  { name: 'LabTest', component: LabTestSheet, presentation: 'sheet' },
  { name: 'Reschedule', component: RescheduleScreen },
];
