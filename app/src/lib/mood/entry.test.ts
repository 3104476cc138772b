import openApi from '../../../../server/openapi.json';
import { createMoodRecord } from '../../../test/mood-record';
import { groupMoodDays, MOOD_ENTRY_LIMITS, selectMoodDays } from './entry';

test('a day has the mean score and the distinct tags of its entries', () => {
  const days = groupMoodDays([
    createMoodRecord('2027-01-04T08:00', { score: 2, tags: ['work'] }),
    createMoodRecord('2027-01-04T20:00', { score: 5, tags: ['work', 'run'] }),
  ]);

  expect(days).toMatchObject([{ date: '2027-01-04', mood: 3.5, tags: ['work', 'run'] }]);
});

test('a mood logged at 23:30 in Los Angeles stays on its date', () => {
  const days = groupMoodDays([createMoodRecord('2027-03-11T07:30', { utc_offset_minutes: -480 })]);

  expect(days[0].date).toBe('2027-03-10');
});

test('days are sorted oldest first', () => {
  const days = groupMoodDays([createMoodRecord('2027-01-05'), createMoodRecord('2027-01-04')]);

  expect(days.map((day) => day.date)).toEqual(['2027-01-04', '2027-01-05']);
});

test('a range includes both of its ends', () => {
  const days = ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06'].map((date) => ({ date }));

  expect(selectMoodDays(days, '2027-01-04', '2027-01-05')).toEqual([
    { date: '2027-01-04' },
    { date: '2027-01-05' },
  ]);
});

test("the limits equal the server's", () => {
  const { tags, feelings, journal } = openApi.components.schemas.MoodEntryData.properties;

  expect(MOOD_ENTRY_LIMITS).toEqual({
    tagCount: tags.maxItems,
    tagLength: tags.items.maxLength,
    feelingCount: feelings.maxItems,
    feelingLength: feelings.items.maxLength,
    journalLength: journal.anyOf[0].maxLength,
  });
});
