import { getMonthRange, getWeekStart, getWeekday, listDates, shiftMonth } from './calendar';

test('lists each date once across a DST change', () => {
  expect(listDates('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('numbers Sunday as 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

test('starts the week on Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
});
