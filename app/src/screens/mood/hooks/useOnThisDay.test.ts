import { createMoodEntry } from '../../../../test/mood-entry';
import { renderAccountHook } from '../../../../test/render-account-hook';
import { useOnThisDay } from './useOnThisDay';

const DATES = ['2022-03-10', '2023-03-10', '2024-03-12', '2025-03-10', '2026-03-10'];

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  [2, [1, 3]],
  [Infinity, [1, 3, 4]],
])('returns the latest years that have the day, for a minimum of %d', async (count, expected) => {
  const entries = DATES.map((id) => ({ id, data: createMoodEntry({ at: `${id}T09:00:00.000Z` }) }));

  const result = await renderAccountHook(
    () => useOnThisDay(count),
    (records) => records.saveMany('mood_entry', entries),
  );

  expect(result.current.map(({ yearsAgo }) => yearsAgo)).toEqual(expected);
});
