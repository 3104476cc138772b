import { getLocalDate, getLocalTime } from '../time/local-time';
import { buildImportedEntries, planDaylioImport, rejectFutureEntries } from './import-plan';
import { parseDaylioCsv } from './parse-daylio-csv';

const MORNING = '2024-03-25,08:00,good,walk,Morning';
const SAME_MINUTE = '2024-03-25,08:00,bad,work,Same minute';

function planRows(rows, storedEntries = new Map()) {
  const file = parseDaylioCsv(['full_date,time,mood,activities,note,scales', ...rows].join('\n'));
  return planDaylioImport(file, storedEntries);
}

function importRows(rows, scoreByLabel = new Map()) {
  const entries = buildImportedEntries(planRows(rows), scoreByLabel);
  return new Map(entries.map(({ id, data }) => [id, data]));
}

const importRow = (row, scoreByLabel) => [...importRows([row], scoreByLabel).values()][0];
const listNewJournals = (plan) => plan.newEntries.map((entry) => entry.content.journal);

describe('moods', () => {
  test.each([
    ['rad', 5],
    ['Good', 4],
    ['meh', 3],
    ['bad', 2],
    ['AWFUL', 1],
  ])('%s has the score %d', (label, expected) => {
    expect(importRow(`2024-03-25,08:00,${label}`).score).toBe(expected);
  });

  test('unknown labels are counted without regard to case', () => {
    const rows = ['Tired', 'calm', 'good', 'tired'].map((label) => `2024-03-25,08:00,${label}`);

    expect(planRows(rows).unknownLabels).toEqual([
      { label: 'tired', entryCount: 2 },
      { label: 'calm', entryCount: 1 },
    ]);
  });

  test('a custom mood takes the chosen score and stays as a feeling word', () => {
    expect(importRow('2024-03-25,08:00,Tired', new Map([['tired', 2]]))).toMatchObject({
      score: 2,
      feelings: ['Tired'],
    });
  });

  test('a custom mood without a score is an error', () => {
    expect(() => importRow('2024-03-25,08:00,Tired')).toThrow(RangeError);
  });
});

describe('identity', () => {
  test('the id of a row is the same on every phone', () => {
    expect(planRows([MORNING]).newEntries[0].id).toBe('0b15c4b6-1004-5b14-8b69-6e308c719562');
  });

  test('two identical rows in one minute are two entries', () => {
    expect(importRows([MORNING, MORNING]).size).toBe(2);
  });

  test('a second import adds nothing', () => {
    const rows = [SAME_MINUTE, MORNING];

    expect(planRows(rows, importRows(rows))).toMatchObject({
      newEntries: [],
      alreadyImportedCount: 2,
    });
  });

  test('a re-saved and re-sorted file adds nothing', () => {
    const resavedRows = [
      '3/25/2024,8:00 AM,good,walk,Morning',
      '3/25/2024,8:00 AM,bad,work,Same minute',
    ];

    expect(planRows(resavedRows, importRows([SAME_MINUTE, MORNING])).newEntries).toEqual([]);
  });

  test('renaming an activity in Daylio adds nothing', () => {
    expect(planRows([MORNING.replace('walk', 'hike')], importRows([MORNING])).newEntries).toEqual(
      [],
    );
  });

  test('entries that were imported in another time zone are not added again', () => {
    const [[id, data]] = importRows([MORNING]);
    const storedInTokyo = { ...data, at: '2024-03-24T23:00:00.000Z', utc_offset_minutes: 540 };

    expect(planRows([MORNING], new Map([[id, storedInTokyo]])).newEntries).toEqual([]);
  });

  test('a later export adds only its new rows', () => {
    const plan = planRows(['2024-03-26,09:00,rad,,Next day', MORNING], importRows([MORNING]));

    expect(listNewJournals(plan)).toEqual(['Next day']);
  });

  test.each([
    ['before', [SAME_MINUTE, MORNING]],
    ['after', [MORNING, SAME_MINUTE]],
  ])('a new row %s an imported one of the same minute is added', (_, rows) => {
    expect(listNewJournals(planRows(rows, importRows([MORNING])))).toEqual(['Same minute']);
  });
});

describe('content', () => {
  test.each(['2027-03-14', '2027-03-28'])('keeps 02:30 on %s, when DST can start', (date) => {
    const { at, utc_offset_minutes } = importRow(`${date},02:30,good`);

    expect([getLocalDate(at, utc_offset_minutes), getLocalTime(at, utc_offset_minutes)]).toEqual([
      date,
      '02:30',
    ]);
  });

  test('an empty note is no journal', () => {
    expect(importRow('2024-03-25,08:00,good').journal).toBeNull();
  });

  test('scales follow the note', () => {
    expect(importRow(`${MORNING},Energy: 7/10`).journal).toBe('Morning\n\nEnergy: 7/10');
  });

  test('a long activity is shortened as a tag and kept whole in the journal', () => {
    const activity = 'a'.repeat(61);

    expect(importRow(`2024-03-25,08:00,good,${activity}`)).toMatchObject({
      tags: [`${'a'.repeat(59)}…`],
      journal: `Activities: ${activity}`,
    });
  });

  test('activities beyond the fiftieth go to the journal', () => {
    const activities = Array.from({ length: 52 }, (_, index) => `tag ${index + 1}`);

    expect(importRow(`2024-03-25,08:00,good,${activities.join(' | ')}`)).toMatchObject({
      tags: activities.slice(0, 50),
      journal: 'Activities: tag 51, tag 52',
    });
  });

  test('a mood that is too long for a feeling word goes to the journal', () => {
    const label = 'a'.repeat(41);

    expect(importRow(`2024-03-25,08:00,${label}`, new Map([[label, 3]]))).toMatchObject({
      feelings: [],
      journal: `Mood: ${label}`,
    });
  });

  test('a note over the journal limit is rejected, not cut', () => {
    expect(planRows([`2024-03-25,08:00,good,,${'a'.repeat(50_001)}`])).toMatchObject({
      newEntries: [],
      alreadyImportedCount: 0,
      rejectedRows: [{ line: 2, code: 'journal_too_long' }],
    });
  });
});

test('a row dated after today is rejected', () => {
  const file = parseDaylioCsv(
    'full_date,time,mood,activities,note\n2024-03-26,08:00,good\n2024-03-25,08:00,good',
  );

  expect(rejectFutureEntries(file, '2024-03-25')).toMatchObject({
    entries: [{ line: 3 }],
    rejectedRows: [{ line: 2, code: 'future_date' }],
  });
});
