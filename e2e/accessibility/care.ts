import { signIn, signInAsNewMember, signInWithSampleData } from '../support';
import { arrangeBooking, fillContact, getDayAt, pickSlot } from '../support/bookings';
import {
  arrangeConsoleBooking,
  chooseReport,
  openAsOperator,
  signInAsOperator,
} from '../support/console';
import { arrangeThread, createProfessional, openConversation } from '../support/consultations';
import { checkScreen, type Step } from './scenario';

export const CARE_SCENARIOS: Record<string, Step[]> = {
  'a new booking': [
    (page) => signInAsNewMember(page),
    checkScreen('Care', 'Care'),
    checkScreen('Professionals', 'Find a professional'),
    checkScreen('Professional', /^Counsellor/),
    'Close',
    'Back',
    checkScreen('Catalogue', 'Book a test'),
    checkScreen('LabTest', /^Heart health/),
    'Close',
    (page) => page.getByRole('checkbox', { name: 'Full blood count' }).click(),
    checkScreen('BookingContact', 'Continue'),
    fillContact,
    checkScreen('BookingSlot', 'Choose a time'),
    (page) => pickSlot(page, getDayAt(3, '07:30')),
    checkScreen('BookingReview', 'Review booking'),
  ],
  'a confirmed booking': [
    (_page, { email }) => arrangeBooking(email),
    (page, { email }) => signInAsNewMember(page, { email }),
    'Care',
    checkScreen('Bookings', 'All bookings'),
    checkScreen('Booking', /^Full blood count/),
    checkScreen('BookingDocument', 'View receipt'),
    'Back',
    checkScreen('Reschedule', /^Reschedule/),
    'Back',
    checkScreen('CancelBooking', /^Cancel booking/),
  ],
  consultations: [
    signInWithSampleData,
    'Care',
    checkScreen('Conversations', (page) =>
      page
        .getByRole('heading', { name: 'Conversations' })
        .locator('..')
        .getByRole('button')
        .click(),
    ),
    checkScreen('Chat', (page) => openConversation(page, 'Sleep coach')),
    checkScreen('ShareSummary', 'Share a summary'),
  ],
  inbox: [
    checkScreen('Inbox', async (page, { email }) => {
      const professional = await createProfessional();
      await arrangeThread(email, professional, { messages: [{ sender: 'member', content: 'Hi' }] });
      await signIn(page, professional.email);
    }),
  ],
  console: [checkScreen('Console', (page) => signInAsOperator(page))],
  'a missed collection': [
    checkScreen('ConsoleBooking', async (page) =>
      openAsOperator(page, await arrangeConsoleBooking('confirmed')),
    ),
    checkScreen('MoveCollection', 'Move collection'),
  ],
  'a refund': [
    async (page) => openAsOperator(page, await arrangeConsoleBooking('refund_pending')),
    checkScreen('RecordRefund', /^Refund/),
  ],
  'a report': [
    async (page) => openAsOperator(page, await arrangeConsoleBooking('at_lab')),
    checkScreen('UploadReport', 'Add report'),
    (page) => chooseReport(page),
    checkScreen('ReportPreview', 'View'),
  ],
  'an uploaded report': [
    async (page) =>
      openAsOperator(page, await arrangeConsoleBooking('report_ready', { has_report: true })),
    checkScreen('UploadedReport', /^View report/),
  ],
};
