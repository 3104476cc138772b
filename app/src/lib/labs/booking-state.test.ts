import { describeChange, getPhase, listFutureFirst, mergeUpcoming } from './booking-state';

function createBooking({ payRefusal = null, hasReport = false, ...fields } = {}) {
  return {
    id: 'a',
    status: 'confirmed',
    slot_start: '2027-03-23T09:00:00Z',
    refunds: [],
    actions: { pay: { reason: payRefusal }, view_report: { is_allowed: hasReport } },
    ...fields,
  };
}

it.each([
  ['payment_failed', { status: 'pending_payment', payment: { status: 'failed' } }],
  ['payment_processing', { status: 'pending_payment', payRefusal: 'payment_processing' }],
  ['hold_expired', { status: 'pending_payment', payRefusal: 'hold_expired' }],
  ['hold_expired', { status: 'cancelled', cancel_reason: 'hold_expired' }],
  ['cancelled', { status: 'cancelled', cancel_reason: 'travel', payment: { status: 'failed' } }],
  ['report_pending', { status: 'report_ready' }],
  ['report_ready', { status: 'report_ready', hasReport: true }],
])('is in phase %s with %j', (expected, fields) => {
  expect(getPhase(createBooking(fields))).toBe(expected);
});

it('reorders the upcoming bookings when one moves', () => {
  const other = createBooking({ id: 'b', slot_start: '2027-03-24T09:00:00Z' });
  const moved = createBooking({ slot_start: '2027-03-25T10:00:00Z' });

  expect(mergeUpcoming([createBooking(), other], moved)).toEqual([other, moved]);
});

it('lists the next visit before a sample that is at the lab', () => {
  const collected = createBooking({ status: 'at_lab', slot_end: '2027-03-20T09:30:00Z' });
  const next = createBooking({ id: 'b', slot_end: '2027-03-23T09:30:00Z' });

  expect(listFutureFirst([collected, next], Date.parse('2027-03-22'))).toEqual([next, collected]);
});

it('drops a cancelled booking from the upcoming bookings', () => {
  expect(mergeUpcoming([createBooking()], createBooking({ status: 'cancelled' }))).toEqual([]);
});

it.each([
  ['The lab moved your visit.', { moved_by_lab_at: '2027-03-22T09:00:00Z' }],
  ['Your refund has been paid.', { status: 'cancelled', refunds: [{ status: 'refunded' }] }],
  [
    'A payment is being refunded.',
    { status: 'cancelled', cancel_reason: 'hold_expired', refunds: [{ status: 'pending' }] },
  ],
])('words a change as %p', (expected, fields) => {
  expect(describeChange(createBooking(fields))).toBe(expected);
});
