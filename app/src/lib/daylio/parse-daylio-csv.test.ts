import fc from 'fast-check';

import { MAX_DAYLIO_FILE_SIZE, parseDaylioCsv } from './parse-daylio-csv';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const ROW = '2024-03-25,25 March,Monday,20:15,good,"walk | café ","","Calm, at last"';
const ENTRY = {
  date: '2024-03-25',
  time: '20:15',
  moodLabel: 'good',
  tags: ['walk', 'café'],
  journal: 'Calm, at last',
};

const parseRows = (...rows) => parseDaylioCsv([HEADER, ...rows].join('\n'));
const createFileError = (code) => expect.objectContaining({ name: 'DaylioFileError', code });

test.each([
  ['the current layout', `${HEADER}\n${ROW}`],
  [
    'the year layout',
    'year,date,weekday,time,mood,activities,note\n2024,25 March,Monday,8:15 pm,good ,walk | café,"Calm, at last"',
  ],
  ['a BOM and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  [
    'semicolons',
    `${HEADER.replaceAll(',', ';')}\n25.03.2024;25. Mär;Montag;20:15:00;good;walk | café;;Calm, at last`,
  ],
  [
    'tabs and reordered columns',
    'note\tmood\ttime\tactivities\tfull_date\nCalm, at last\tgood\t20:15\twalk | café\t2024-03-25',
  ],
  ['a title and empty rows', `My moods,,\n\n${HEADER}\n,,,,,,,\n${ROW}\n\n`],
  [
    'a quoted header in another case',
    `"Full Date","DATE","Weekday","Time","Mood","Activities","Note Title","Note"\n${ROW}`,
  ],
  ['empty trailing columns', `${HEADER},,\n${ROW},,`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
])('reads a file with %s', (_, text) => {
  expect(parseDaylioCsv(text)).toMatchObject({ entries: [ENTRY], rejectedRows: [] });
});

test('the title is the first paragraph of the journal', () => {
  const { entries } = parseRows('2024-03-25,,,20:15,good,,Spring,<b>Sun</b><br>all day');

  expect(entries[0].journal).toBe('Spring\n\nSun\nall day');
});

test('reads scales', () => {
  const text = 'full_date,time,mood,scales\n2024-03-25,20:15,good,Energy:\u00a07/10 | Pain: 1/10';

  expect(parseDaylioCsv(text).entries[0].scales).toEqual(['Energy: 7/10', 'Pain: 1/10']);
});

test('an export without rows has no entries', () => {
  expect(parseRows()).toEqual({ entries: [], rejectedRows: [] });
});

describe('rejected rows', () => {
  test.each([
    ['invalid_date', '2024-02-30,,,20:15,good,,,'],
    ['invalid_time', '2024-03-25,,,late,good,,,'],
    ['missing_mood', '2024-03-25,,,20:15,,,,'],
    ['extra_fields', '2024-03-25,,,20:15,good,,,One, two'],
    ['broken_quotes', '2024-03-25,,,20:15,good,,,"Never closed'],
  ])('%s affects only its own row', (code, row) => {
    expect(parseRows(ROW, row, ROW)).toMatchObject({
      entries: [ENTRY, ENTRY],
      rejectedRows: [{ line: 3, code }],
    });
  });

  test('line numbers count empty lines and the lines within a note', () => {
    const { rejectedRows } = parseRows('2024-03-25,,,20:15,good,,,"One\nTwo"', '', 'nonsense');

    expect(rejectedRows).toMatchObject([{ line: 5 }]);
  });

  test('an unescaped quote within a note is text', () => {
    const { entries } = parseRows('2024-03-25,,,20:15,good,,,"She said "hi" today"', ROW);

    expect(entries.map((entry) => entry.journal)).toEqual(['She said "hi" today', 'Calm, at last']);
  });

  test('a valid row survives any one line before it', () => {
    const lineArbitrary = fc.string({ unit: fc.constantFrom('"', ',', 'a', ' ', ';') });

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        expect(parseRows(line, ROW).entries).toMatchObject([ENTRY]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('unusable files', () => {
  test.each([
    ['an empty file', ''],
    ['another CSV', 'date,time,amount\n2024-03-25,20:15,4'],
    ['JSON', '{"full_date": "2024-03-25", "time": "20:15", "mood": "good"}'],
    ['a ZIP archive', 'PK\u0003\u0004\0\ufffd'],
  ])('%s is not a Daylio export', (_, text) => {
    expect(() => parseDaylioCsv(text)).toThrow(createFileError('not_daylio'));
  });

  test('a file over the size limit is refused', () => {
    expect(() => parseDaylioCsv(HEADER.padEnd(MAX_DAYLIO_FILE_SIZE + 1))).toThrow(
      createFileError('too_large'),
    );
  });

  test('a file that was saved in another encoding is refused', () => {
    expect(() => parseRows(ROW.replace('é', '\ufffd'))).toThrow(createFileError('not_utf8'));
  });
});
