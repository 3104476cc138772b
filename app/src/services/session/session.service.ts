import type { StoreApi } from 'zustand/vanilla';
import { createApiClient, getData, type ApiClient, type Fetch } from '../api/client';
import { ApiError } from '../api/errors';
import type { AppConfig } from '../config';
import { LocalSession, type SessionDevice, type SessionState } from './local-session';
import { sendRevocations } from './revocation-queue';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60_000;
// Allows a row of several megabytes on a slow connection.
const SYNC_TIMEOUT_MS = 120_000;

type SignInProof = { token: string } | { email: string; code: string };

/** Methods that call the server reject with an ApiError. */
export interface SessionService {
  state: Pick<StoreApi<SessionState>, 'getState' | 'getInitialState' | 'subscribe'>;
  api: ApiClient;
  /** For downloads and sockets, which do not go through `api`. */
  getToken(): string | null;
  requestLink(email: string): Promise<void>;
  /** Does nothing while signed in, so a stray link cannot replace the account. */
  signInWithToken(token: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  joinEmployer(code: string): Promise<void>;
  refreshAccount(): Promise<void>;
  /** Wipes this device at once, unsynced records included, and revokes the session when online. */
  signOut(): Promise<void>;
  /** Reads the stored session, if the status is `loading` or `unavailable`. Never rejects. */
  restore(): Promise<void>;
  /** Restores the session and keeps it renewed. Returns the function that stops the service. */
  start(): () => void;
}

export interface SessionServiceOptions {
  device: SessionDevice;
  config: AppConfig;
  fetch?: Fetch;
  getDeviceTime?: () => number;
}

export function createSessionService(options: SessionServiceOptions): SessionService {
  const { device, config, fetch, getDeviceTime = () => Date.now() } = options;
  const getToken = (): string | null => local.credentials?.token ?? null;
  const getStatus = () => local.state.getState().session.status;
  const connection = { baseUrl: config.apiUrl, network: device.network, fetch };
  const authorization = { getToken, onUnauthorized: handleUnauthorized };
  const api = createApiClient({ ...connection, ...authorization });
  const syncApi = createApiClient({ ...connection, ...authorization, timeoutMs: SYNC_TIMEOUT_MS });
  const local: LocalSession = new LocalSession({ device, syncApi, getDeviceTime });
  let lastTransition: Promise<unknown> = Promise.resolve();
  let isMaintaining = false;

  /** Runs changes of the stored session one at a time. */
  function runTransition(transition: () => Promise<void> | void): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
  }

  function handleUnauthorized(error: ApiError, token: string): void {
    runTransition(async () => {
      if (token !== getToken()) return;
      if (error.code === 'session_revoked') await local.wipe('revoked');
      else if (error.code === 'session_expired' || error.code === 'unauthenticated') {
        await local.expire();
      }
    }).catch(reportUnexpectedError);
  }

  async function restoreIfNeeded(): Promise<void> {
    if (getStatus() !== 'loading' && getStatus() !== 'unavailable') return;
    try {
      await local.restore();
    } catch (error) {
      reportUnexpectedError(error);
      local.close('unavailable');
    }
  }

  function signIn(proof: SignInProof): Promise<void> {
    return runTransition(async () => {
      await restoreIfNeeded();
      if (getStatus() === 'signed-in') return;
      if (getStatus() === 'unavailable') throw new Error('The stored session cannot be read');
      const { deviceName: name, platform } = device.identity;
      const body = { ...proof, device: { id: local.deviceId, name, platform } };
      const { account, session_token } = await getData(api.POST('/auth/verify', { body }));
      await local.begin(account, session_token);
    });
  }

  async function refreshAccount(): Promise<void> {
    local.updateAccount(await getData(api.GET('/account')));
  }

  async function renewTokenIfDue(): Promise<void> {
    const { credentials } = local;
    // The absolute value covers a device clock that was set back.
    const tokenAgeMs = Math.abs(getDeviceTime() - (credentials?.tokenIssuedAt ?? 0));
    if (!credentials || tokenAgeMs < RENEWAL_INTERVAL_MS) return;
    const { session_token } = await getData(api.POST('/auth/renew'));
    await runTransition(async () => {
      if (getToken() === credentials.token) await local.replaceToken(session_token);
    });
  }

  function revokeQueuedTokens(): Promise<void> {
    const createApi = (token: string) => createApiClient({ ...connection, getToken: () => token });
    return sendRevocations(device.secureStore, createApi).catch(reportUnexpectedError);
  }

  /** A failed step is repeated at the next launch, reconnection or return to the foreground. */
  async function maintainSession(): Promise<void> {
    if (isMaintaining || getStatus() === 'loading' || getStatus() === 'unavailable') return;
    isMaintaining = true;
    await revokeQueuedTokens();
    if (getStatus() === 'signed-in') {
      await renewTokenIfDue().then(refreshAccount).catch(reportUnexpectedError);
    }
    isMaintaining = false;
  }

  async function restore(): Promise<void> {
    await runTransition(restoreIfNeeded);
    void maintainSession();
  }

  return {
    state: local.state,
    api,
    getToken,
    async requestLink(email) {
      await api.POST('/auth/link', { body: { email } });
    },
    signInWithToken: (token) => signIn({ token }),
    signInWithCode: (email, code) => signIn({ email, code }),
    async joinEmployer(code) {
      local.updateAccount(await getData(api.POST('/profile/join', { body: { code } })));
    },
    refreshAccount,
    async signOut() {
      await runTransition(() => local.wipe(null));
      void revokeQueuedTokens();
    },
    restore,
    start() {
      const subscriptions = [
        device.appState.subscribe((state) => state === 'active' && void restore()),
        device.network.subscribe((isConnected) => isConnected && void maintainSession()),
      ];
      void restore();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        void runTransition(() => local.close('loading'));
      };
    },
  };
}
