import { formatSlotCountdown, formatSlotDate, formatSlotTime } from './slots';

const SLOT = {
  slot_start: '2027-01-13T12:30:00Z',
  slot_end: '2027-01-13T13:00:00Z',
  slot_utc_offset_minutes: -300,
  lab_time_zone: 'America/New_York',
};

const setPhoneOffset = (minutes) =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-minutes);

afterEach(() => jest.restoreAllMocks());

it("names no zone when the phone's clock equals the lab's", () => {
  setPhoneOffset(-300);

  expect(formatSlotTime(SLOT, true)).toBe('7:30–8:00');
});

it("names the lab's zone when the phone's clock differs", () => {
  setPhoneOffset(60);

  expect(formatSlotTime(SLOT, false)).toBe('7:30–8:00 AM New York time');
});

it('gives both periods of a slot that ends at noon', () => {
  setPhoneOffset(-60);

  expect(formatSlotTime({ ...SLOT, slot_utc_offset_minutes: -60 }, false)).toBe(
    '11:30 AM–12:00 PM',
  );
});

it("dates a slot by the lab's calendar", () => {
  expect(formatSlotDate({ ...SLOT, slot_utc_offset_minutes: 780 })).toBe('Thursday 14 January');
});

it.each([
  ['2027-01-10T15:00:00Z', 'In 3 days'],
  ['2027-01-13T04:59:00Z', 'Tomorrow'],
  ['2027-01-13T05:00:00Z', 'Today'],
  ['2027-01-13T13:00:00Z', null],
])("counts the days from %s by the lab's calendar", (now, expected) => {
  expect(formatSlotCountdown(SLOT, Date.parse(now))).toBe(expected);
});
