import { formatCompletionPercent } from './format';

test('one missed day among hundreds is not 100%', () => {
  expect(formatCompletionPercent({ doneCount: 299, scheduledCount: 300 })).toBe('99%');
});
