import { act } from '@testing-library/react-native';

import { shiftMonth } from '@/lib/time/calendar';
import { useRecordStore } from '@/stores/records';

import { createMoodEntry } from '../../../../test/mood-entry';
import { renderAccountHook } from '../../../../test/render-account-hook';
import { useMoodSearch } from './useMoodSearch';

const MONTHS = Array.from({ length: 12 }, (_, index) => shiftMonth('2026-01', index));

/** Each month of 2026 has one entry, whose id is the month and whose journal is "Walk <month>". */
function renderSearch(query: string) {
  const search = { query };
  const entries = MONTHS.map((month) => ({
    id: month,
    data: createMoodEntry({ at: `${month}-10T09:00:00.000Z`, journal: `Walk ${month}` }),
  }));
  return renderAccountHook(
    () => {
      const { entries, isComplete } = useMoodSearch(search);
      return { ids: entries.map(({ id }) => id), isComplete, store: useRecordStore() };
    },
    (records) => records.saveMany('mood_entry', entries),
  );
}

const advanceFrames = (frameCount: number) => act(() => jest.advanceTimersByTime(16 * frameCount));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the matches of the newest months in the first render', async () => {
  const result = await renderSearch('walk');

  expect(result.current.ids).toEqual(['2026-10', '2026-11', '2026-12']);
});

it('ends with every match, oldest first', async () => {
  const result = await renderSearch('walk');

  advanceFrames(4);

  expect(result.current).toMatchObject({ ids: MONTHS, isComplete: true });
});

it('is not complete while the only match is in an unread month', async () => {
  const result = await renderSearch('2026-01');

  advanceFrames(3);

  expect(result.current).toMatchObject({ ids: [], isComplete: false });
});

it('returns a match before the scan ends', async () => {
  const result = await renderSearch('2026-08');

  advanceFrames(2);

  expect(result.current).toMatchObject({ ids: ['2026-08'], isComplete: false });
});

it('keeps earlier matches while it repeats the scan after a write', async () => {
  const result = await renderSearch('walk');
  advanceFrames(4);

  act(() => result.current.store.remove('mood_entry', '2026-12'));
  advanceFrames(1);

  expect(result.current.ids).toContain('2026-01');
});

it('drops an entry that no longer matches after an edit', async () => {
  const result = await renderSearch('walk');
  advanceFrames(4);
  const editedEntry = createMoodEntry({ at: '2026-01-10T09:00:00.000Z', journal: 'Swim' });

  act(() => result.current.store.save('mood_entry', '2026-01', editedEntry));
  advanceFrames(4);

  expect(result.current.ids).toEqual(MONTHS.slice(1));
});
