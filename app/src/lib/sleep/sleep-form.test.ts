import { createSleepEntry } from '../../../test/sleep-entry';
import { toLocalInstant } from '../time/local-time';
import type { SleepEntry } from './entry';
import {
  createSleepFormSchema,
  prefillSleepForm,
  type SleepFormValues,
  toSleepEntry,
  toSleepFormValues,
} from './sleep-form';

const NOW = new Date(2027, 0, 12, 18, 0);
const NIGHT = { wakeDate: '2027-01-12', bedTime: '23:00', wakeTime: '07:00', quality: 4 };

function validateForm(
  changes: Partial<SleepFormValues>,
  { savedEntry = null as SleepEntry | null, otherEntries = [] as SleepEntry[] } = {},
) {
  const schema = createSleepFormSchema({
    savedEntry,
    getCurrentTime: () => NOW.getTime(),
    listOtherEntries: () => otherEntries,
  });
  const { data, error } = schema.safeParse({ ...NIGHT, ...changes });
  return { entry: data, message: error?.issues[0]?.message };
}

describe('validation', () => {
  test('a bedtime later than the wake time is on the day before', () => {
    expect(validateForm({}).entry?.bed_at).toBe(toLocalInstant(new Date(2027, 0, 11, 23)).at);
  });

  test('a bedtime after midnight is on the wake date', () => {
    expect(validateForm({ bedTime: '00:30' }).entry?.bed_at).toBe(
      toLocalInstant(new Date(2027, 0, 12, 0, 30)).at,
    );
  });

  test.each([
    [{ bedTime: '15:01' }, undefined],
    [{ bedTime: '15:00' }, 'Sleep has to be shorter than 16 hours.'],
    [{ bedTime: '07:00' }, 'Your wake time has to be after your bedtime.'],
    [{ bedTime: '14:00', wakeTime: '18:01' }, "That wake time hasn't happened yet."],
  ])('%j gives the error %s', (changes, expectedMessage) => {
    expect(validateForm(changes).message).toBe(expectedMessage);
  });

  test('refuses an overlap with another entry', () => {
    const otherEntries = [toSleepEntry(NIGHT, null)];

    const { message } = validateForm({ bedTime: '06:59', wakeTime: '09:00' }, { otherEntries });

    expect(message).toBe("You've already logged sleep then. Change the day or the times.");
  });

  test('accepts an entry that starts as another ends', () => {
    const otherEntries = [toSleepEntry(NIGHT, null)];

    const { message } = validateForm({ bedTime: '07:00', wakeTime: '09:00' }, { otherEntries });

    expect(message).toBeUndefined();
  });

  test('the quality of an entry that already overlaps another can be changed', () => {
    const savedEntry = toSleepEntry(NIGHT, null);

    const { entry } = validateForm({ quality: 2 }, { savedEntry, otherEntries: [savedEntry] });

    expect(entry?.quality).toBe(2);
  });
});

describe('editing an entry from another time zone', () => {
  const kathmanduNight = createSleepEntry('2027-01-09T17:15:20', '2027-01-10T01:15:40', {
    bed_utc_offset_minutes: 345,
    utc_offset_minutes: 345,
  });
  const values = toSleepFormValues(kathmanduNight);

  test('keeps untouched times exactly', () => {
    expect(toSleepEntry(values, kathmanduNight)).toEqual(kathmanduNight);
  });

  test('reads a changed time in that zone', () => {
    expect(toSleepEntry({ ...values, bedTime: '22:00' }, kathmanduNight)).toEqual({
      ...kathmanduNight,
      bed_at: '2027-01-09T16:15:00.000Z',
    });
  });
});

describe('prefilling', () => {
  const previousEntry = createSleepEntry('2027-01-08T22:40', '2027-01-09T06:20', { quality: 5 });

  test('repeats the previous night for today', () => {
    expect(prefillSleepForm(previousEntry, NOW)).toEqual({
      wakeDate: '2027-01-12',
      bedTime: '22:40',
      wakeTime: '06:20',
      quality: 5,
    });
  });

  test('ends now when the member is up earlier than before', () => {
    expect(prefillSleepForm(previousEntry, new Date(2027, 0, 12, 5, 45))).toMatchObject({
      wakeDate: '2027-01-12',
      wakeTime: '05:45',
    });
  });

  test('does not end before the bedtime of a short entry', () => {
    const nap = createSleepEntry('2027-01-09T14:00', '2027-01-09T15:00');

    expect(prefillSleepForm(nap, new Date(2027, 0, 12, 12, 30))).toMatchObject({
      wakeDate: '2027-01-11',
      wakeTime: '15:00',
    });
  });

  test('offers yesterday just after midnight', () => {
    expect(prefillSleepForm(previousEntry, new Date(2027, 0, 12, 0, 15))).toMatchObject({
      wakeDate: '2027-01-11',
      wakeTime: '06:20',
    });
  });
});
