import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../test/device';
import { createMoodEntry } from '../../test/mood-entry';
import { API_URL } from '../../test/scripted-api';
import { storeSession } from '../../test/stored-session';
import { useCrashReportSetting } from './crash-reports';
import { useRecordsInRange, useRecordStore } from './records';
import { ServicesProvider } from './ServicesProvider';
import { useSession, useSessionService } from './session';
import { useSyncStatus } from './sync';

function useBindings() {
  return {
    session: useSession(),
    sessionService: useSessionService(),
    store: useRecordStore(),
    entries: useRecordsInRange('mood_entry', '2026-03-01', '2026-03-31'),
    syncStatus: useSyncStatus(),
    crashReports: useCrashReportSetting(),
    queryClient: useQueryClient(),
  };
}

async function renderOffline() {
  const device = createTestDevice();
  device.network.setConnected(false);
  await storeSession(device);
  const wrapper = ({ children }) => (
    <ServicesProvider device={device} config={{ apiUrl: API_URL }}>
      {children}
    </ServicesProvider>
  );
  const { result } = renderHook(useBindings, { wrapper });
  await waitFor(() => expect(result.current.syncStatus.phase).toBe('offline'));
  return { device, result };
}

it('shows a saved entry at once and counts it as queued', async () => {
  const { result } = await renderOffline();

  act(() => result.current.store.save('mood_entry', 'a', createMoodEntry()));

  expect(result.current.entries).toHaveLength(1);
  expect(result.current.syncStatus.queuedCount).toBe(1);
});

it('drops records and cached queries at sign-out', async () => {
  const { result } = await renderOffline();
  act(() => result.current.store.save('mood_entry', 'a', createMoodEntry()));
  result.current.queryClient.setQueryData(['devices'], ['Pixel 9']);

  await act(() => result.current.sessionService.signOut());

  expect(result.current.entries).toEqual([]);
  expect(result.current.queryClient.getQueryData(['devices'])).toBeUndefined();
});

it('turns the crash reporter off with its setting', async () => {
  const { device, result } = await renderOffline();
  expect(device.crashReporter.isEnabled).toBe(true);

  act(() => result.current.crashReports.setEnabled(false));

  expect(device.crashReporter.isEnabled).toBe(false);
});
