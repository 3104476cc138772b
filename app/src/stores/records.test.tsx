import { act, renderHook } from '@testing-library/react-native';
import { createTestDevice } from '../../test/device';
import { createMoodEntry } from '../../test/mood-entry';
import { API_URL, createAccount } from '../../test/scripted-api';
import { storeSession } from '../../test/stored-session';
import { usePagedRecords } from './paged-records';
import { usePreloadRecords, useRecordStore } from './records';
import { ServicesProvider } from './ServicesProvider';

const MONTHS = ['2026-01', '2026-02', '2026-03'];
const MONTH_ENTRY_COUNT = 40;

async function renderWithEntries(useHook) {
  const device = createTestDevice();
  device.network.setConnected(false);
  const entries = MONTHS.flatMap((month) =>
    Array.from({ length: MONTH_ENTRY_COUNT }, (_, index) => ({
      id: `${month}-${index}`,
      data: createMoodEntry({ at: `${month}-10T09:00:00.000Z` }),
    })),
  );
  await storeSession(device, createAccount(), ({ records }) =>
    records.saveMany('mood_entry', entries),
  );
  const wrapper = ({ children }) => (
    <ServicesProvider device={device} config={{ apiUrl: API_URL }}>
      {children}
    </ServicesProvider>
  );
  const { result } = renderHook(useHook, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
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

it('preloads one month per frame, newest first', async () => {
  const result = await renderWithEntries(() => {
    usePreloadRecords('mood_entry');
    return useRecordStore();
  });
  const listRange = jest.spyOn(result.current, 'listRange');

  jest.advanceTimersByTime(32);

  expect(listRange.mock.calls).toEqual([
    ['mood_entry', '2026-03-01', '2026-03-31'],
    ['mood_entry', '2026-02-01', '2026-02-28'],
  ]);
});
