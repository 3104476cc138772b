import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import type { RecordStore } from '@/services/records/record-store';
import { ServicesProvider } from '@/stores/ServicesProvider';
import { useSession } from '@/stores/session';
import { createTestDevice } from './device';
import { API_URL, createAccount } from './scripted-api';
import { storeSession } from './stored-session';

function SignedIn({ children }: PropsWithChildren) {
  return useSession().status === 'signed-in' ? children : null;
}

/** Renders `useHook` for a signed-in member who is offline. It needs Jest's fake timers. */
export async function renderAccountHook<Result>(
  useHook: () => Result,
  saveRecords: (records: RecordStore) => void,
) {
  const device = createTestDevice();
  device.network.setConnected(false);
  await storeSession(device, createAccount(), ({ records }) => saveRecords(records));
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider device={device} config={{ apiUrl: API_URL }}>
      <SignedIn>{children}</SignedIn>
    </ServicesProvider>
  );
  const { result } = renderHook(useHook, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}
