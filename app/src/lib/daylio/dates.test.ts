import { parseDaylioCsv } from './parse-daylio-csv';

function parseDates(columns, ...rows) {
  const lines = [`${columns};time;mood`, ...rows.map((row) => `${row};08:00;good`)];
  return parseDaylioCsv(lines.join('\n')).entries.map((entry) => entry.date);
}

test.each([
  '2024-03-25',
  '2024/3/25',
  '20240325',
  '25.03.2024',
  '25/03/24',
  '3/25/2024',
  '25-Mar-24',
  'Monday, March 25, 2024',
  '2024-03-25 00:00:00',
  '45376',
])('reads the full date %s', (cell) => {
  expect(parseDates('full_date', cell)).toEqual(['2024-03-25']);
});

test.each([
  '29 March',
  'March 29',
  '29-Mar',
  '29. März',
  '29 de marzo',
  '29 марта',
  '3月29日',
  '3/29/2027',
])('combines the year column with %s', (cell) => {
  expect(parseDates('year;date', `2018;${cell}`)).toEqual(['2018-03-29']);
});

test.each(['2023-02-29', '2024-13-01', '1800-01-01', 'March 2024', 'soon', ''])(
  'rejects the full date "%s"',
  (cell) => {
    expect(parseDates('full_date', cell)).toEqual([]);
  },
);

describe('a date that could have the day or the month first', () => {
  test('follows the date column', () => {
    expect(parseDates('full_date;date', '03/04/2024;3 avril')).toEqual(['2024-04-03']);
  });

  test('follows the weekday column', () => {
    expect(parseDates('full_date;weekday', '03/04/2024;Monday')).toEqual(['2024-03-04']);
  });

  test('follows the other rows', () => {
    expect(parseDates('full_date', '03/04/2024', '25/03/2024')).toEqual([
      '2024-04-03',
      '2024-03-25',
    ]);
  });

  test('is an error that names the line and the value when nothing settles it', () => {
    expect(() => parseDates('full_date', '04/04/2024', '03/04/2024')).toThrow(
      '“03/04/2024” on line 3',
    );
  });

  test('is an error when the other rows use both orders', () => {
    expect(() => parseDates('full_date', '03/04/2024', '25/03/2024', '03/25/2024')).toThrow(
      expect.objectContaining({ code: 'ambiguous_date' }),
    );
  });
});
