import { createCheckedDates } from '../../../test/habit-factory';
import { listDates } from '../time/calendar';

const DATES = ['2023-12-31', '2024-02-01', '2024-02-29', '2024-03-01', '2024-06-15'];

test('holds exactly the checked dates, across months without a check', () => {
  const checkedDates = createCheckedDates(DATES);

  const foundDates = listDates('2023-11-01', '2024-08-01').filter((date) => checkedDates.has(date));

  expect(foundDates).toEqual(DATES);
});

test('counts the checked dates', () => {
  expect(createCheckedDates(DATES).size).toBe(5);
});

test.each([
  [DATES, '2023-12-31'],
  [[], undefined],
])('the first of %j is %s', (dates, expectedDate) => {
  expect(createCheckedDates(dates).firstDate).toBe(expectedDate);
});
