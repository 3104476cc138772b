import { createMoodRecord } from '../../../test/mood-record';
import { countFeelings } from './feeling-statistics';

test('counts each feeling word with its mean score, most frequent first', () => {
  const entries = [
    createMoodRecord('2027-01-04T09:00', { score: 2, feelings: ['Tired', 'Anxious'] }),
    createMoodRecord('2027-01-05T09:00', { score: 3, feelings: ['Tired'] }),
  ];

  expect(countFeelings(entries)).toEqual([
    { feeling: 'Tired', entryCount: 2, meanScore: 2.5 },
    { feeling: 'Anxious', entryCount: 1, meanScore: 2 },
  ]);
});
