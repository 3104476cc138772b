import { act } from '@testing-library/react-native';
import { createMoodEntry } from '../../test/mood-entry';
import { renderAccountHook } from '../../test/render-account-hook';
import { usePagedRecords } from './paged-records';

const MONTHS = ['2026-01', '2026-02', '2026-03'];
const MONTH_ENTRY_COUNT = 40;

function renderWithEntries<Result>(useHook: () => Result) {
  const entries = MONTHS.flatMap((month) =>
    Array.from({ length: MONTH_ENTRY_COUNT }, (_, index) => ({
      id: `${month}-${index}`,
      data: createMoodEntry({ at: `${month}-10T09:00:00.000Z` }),
    })),
  );
  return renderAccountHook(useHook, (records) => records.saveMany('mood_entry', entries));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads the latest whole months that hold a page', async () => {
  const result = await renderWithEntries(() => usePagedRecords('mood_entry'));

  expect(result.current.records).toHaveLength(80);
  expect(result.current.records[0].id).toBe('2026-02-0');
});

it('adds earlier months on loadMore', async () => {
  const result = await renderWithEntries(() => usePagedRecords('mood_entry'));

  act(() => result.current.loadMore());

  expect(result.current.records).toHaveLength(120);
});
