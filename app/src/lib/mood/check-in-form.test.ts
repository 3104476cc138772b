import { createMoodRecord } from '../../../test/mood-record';
import { createCheckInSchema, toCheckInValues, toMoodRecord } from './check-in-form';

const NOW = { at: '2027-03-12T10:00:00.000Z', utc_offset_minutes: 60 };
const VALUES = { score: 4, feelings: [], tags: [], journal: '', instant: null };

test('a new entry takes the time of its save', () => {
  expect(toMoodRecord(VALUES, undefined, NOW)).toMatchObject(NOW);
});

test('a blank journal is stored as null', () => {
  expect(toMoodRecord({ ...VALUES, journal: ' \n' }, undefined, NOW).journal).toBeNull();
});

test('an edit leaves untouched fields exactly as they were', () => {
  const saved = createMoodRecord('2027-03-11T07:30', {
    utc_offset_minutes: -480,
    journal: ' Late\n',
  });

  const edited = toMoodRecord({ ...toCheckInValues(saved), score: 5 }, saved, NOW);

  expect(edited).toEqual({ ...saved, score: 5 });
});

test('a time in the future is refused', () => {
  const instant = { ...NOW, at: '2027-03-12T10:01:00.000Z' };

  const { error } = createCheckInSchema(() => Date.parse(NOW.at)).safeParse({ ...VALUES, instant });

  expect(error.issues[0].message).toBe('Pick a time that has already passed.');
});
