import { countBookings, filterBookings, getWarningLabel } from './console';

const SLOT_END_MS = Date.parse('2027-01-13T13:00:00Z');

const createBooking = (overrides = {}) => ({
  id: 'a',
  status: 'confirmed',
  slot_start: '2027-01-13T12:30:00Z',
  slot_end: '2027-01-13T13:00:00Z',
  slot_utc_offset_minutes: -300,
  report_uploaded_at: null,
  refunds: [],
  ...overrides,
});

describe('filterBookings', () => {
  it("matches the date in the lab's time zone", () => {
    const booking = createBooking({ slot_start: '2027-01-14T02:00:00Z' });

    expect(filterBookings([booking], { date: '2027-01-13' })).toEqual([booking]);
  });

  it.each([
    [{ date: '2027-01-14' }],
    [{ status: ['in_transit', 'at_lab'] }],
    [{ has_report: true }],
  ])('omits a booking that does not match %j', (filter) => {
    expect(filterBookings([createBooking()], filter)).toEqual([]);
  });

  it('sorts by slot', () => {
    const bookings = [
      createBooking({ id: 'b', slot_start: '2027-01-13T15:00:00Z' }),
      createBooking(),
    ];

    expect(filterBookings(bookings, {}).map(({ id }) => id)).toEqual(['a', 'b']);
  });
});

describe('countBookings', () => {
  const day = {
    date: '2027-01-13',
    status_counts: [
      { status: 'confirmed', booking_count: 3 },
      { status: 'cancelled', booking_count: 1 },
    ],
  };

  it('counts every status by default', () => {
    expect(countBookings(day)).toBe(4);
  });

  it('counts only the given statuses', () => {
    expect(countBookings(day, ['confirmed', 'at_lab'])).toBe(3);
  });
});

describe('getWarningLabel', () => {
  it('has no label during the slot', () => {
    expect(getWarningLabel(createBooking(), SLOT_END_MS - 1)).toBeNull();
  });

  it.each([
    ['Overdue', {}],
    [null, { status: 'in_transit' }],
    ['PDF missing', { status: 'report_ready' }],
    [null, { status: 'report_ready', report_uploaded_at: '2027-01-13T13:00:00Z' }],
    ['Not marked ready', { status: 'at_lab', report_uploaded_at: '2027-01-13T13:00:00Z' }],
    ['Refund due', { status: 'cancelled', refunds: [{ status: 'failed' }] }],
    [null, { status: 'cancelled', refunds: [{ status: 'refunded' }] }],
  ])('is %s at the end of the slot for %j', (expectedLabel, overrides) => {
    expect(getWarningLabel(createBooking(overrides), SLOT_END_MS)).toBe(expectedLabel);
  });
});
