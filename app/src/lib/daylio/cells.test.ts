import { convertHtmlToText, parseClockTime, splitList } from './cells';

test.each([
  ['07:31', '07:31'],
  ['7:31:00', '07:31'],
  ['9:00 PM', '21:00'],
  ['12:51 AM', '00:51'],
  ['12:05 pm', '12:05'],
  ['9:00:00\u202fp. m.', '21:00'],
  ['9 pm', '21:00'],
  ['20.15', '20:15'],
  ['1899-12-30 20:15:00', '20:15'],
  ['24:30', null],
  ['7:60', null],
  ['13:00 AM', null],
  ['7', null],
  ['', null],
])('parses the time "%s" as %s', (cell, expected) => {
  expect(parseClockTime(cell)).toBe(expected);
});

test.each([
  ['One<br><br/>Two', 'One\n\nTwo'],
  ['A <b>good</b> <span style="color:red">day</span>', 'A good day'],
  ['Done:<ul><li>Run</li><li>Read</li></ul>', 'Done:\n• Run\n• Read'],
  ['Tea &amp; cake&nbsp;&lt;b&gt;', 'Tea & cake <b>'],
  ['Love it <3 and 5 > 4', 'Love it <3 and 5 > 4'],
  ['<sigh> <a long day>', '<sigh> <a long day>'],
  ['?a=1&copy=2', '?a=1&copy=2'],
])('converts the note %j to %j', (html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});

test('a list loses stray spaces and repeated values', () => {
  expect(splitList('read  | good\u00a0meal | read | ')).toEqual(['read', 'good meal']);
});
