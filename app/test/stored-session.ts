import { createApiClient, type Fetch } from '@/services/api/client';
import type { Account } from '@/services/api/types';
import { createAccountServices, type AccountServices } from '@/services/session/account-services';
import { openAccountStorage } from '@/services/session/account-storage';
import { LocalSession } from '@/services/session/local-session';
import type { MemoryDevice } from './memory-device';
import { API_URL, createAccount } from './scripted-api';

export const TEST_STORE_KEY = 'k'.repeat(32);

/** Leaves `device` as a sign-in would, with whatever `seed` saves, so the app starts signed in. */
export async function storeSession(
  device: MemoryDevice,
  account: Account = createAccount(),
  seed?: (services: AccountServices) => void,
): Promise<void> {
  const syncApi = createApiClient({
    baseUrl: API_URL,
    network: { isConnected: async () => false },
    getToken: () => null,
  });
  const session = new LocalSession({ device, syncApi, getDeviceTime: () => Date.now() });
  await session.restore();
  await session.begin(account, 'stored-token');
  seed?.(session.state.getState().accountServices);
  session.close('loading');
}

interface OpenOptions {
  baseUrl?: string;
  fetch?: Fetch;
  token?: string;
  deviceId?: string;
  getDeviceTime?: () => number;
}

/** Opens the store and sync service without a session. Sync runs only when it is called. */
export function openAccountServices(device: MemoryDevice, options: OpenOptions = {}) {
  const { baseUrl = API_URL, fetch, token = 'token', deviceId = 'device-b' } = options;
  return createAccountServices({
    storage: openAccountStorage(device.storage, TEST_STORE_KEY),
    api: createApiClient({ baseUrl, fetch, network: device.network, getToken: () => token }),
    device,
    deviceId,
    getDeviceTime: options.getDeviceTime ?? (() => Date.now()),
  });
}
