import { millisecondsInDay } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '@/lib/events/serial-queue';
import { createApiClient, getData, type ApiClient, type Fetch } from '../api/client';
import { ApiError } from '../api/errors';
import type { Account, Schemas } from '../api/types';
import type { AppConfig } from '../config';
import { saveKnownRecoveryCode } from './known-recovery-code';
import { LocalSession, type SessionDevice, type SessionState } from './local-session';
import {
  clearPendingApproval,
  savePendingApproval,
  type PendingApproval,
} from './pending-approval';
import { sendRevocations } from './revocation-queue';

const RENEWAL_INTERVAL_MS = millisecondsInDay;
// Allows a row of several megabytes on a slow connection.
const SYNC_TIMEOUT_MS = 120_000;

export type SignInProof = { token: string } | { email: string; code: string };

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
  /** For a `proof` that was answered with `approval_required`. */
  signInWithRecoveryCode(proof: SignInProof, recoveryCode: string): Promise<void>;
  /** Spends `proof`, and stores the request so that it outlives a restart. */
  requestApproval(proof: SignInProof): Promise<PendingApproval>;
  /** Signs in if the request was approved. */
  pollApproval(approvalToken: string): Promise<PendingApproval>;
  /** Completes the address change of a member who lost the mailbox, and signs in. */
  confirmRecovery(confirmation: Omit<Schemas['RecoveryConfirmation'], 'device'>): Promise<void>;
  /** Completes a sign-in in the status `switching`, which destroys the previous account's store. */
  confirmAccountSwitch(): Promise<void>;
  /** Abandons that sign-in, and keeps the store. */
  cancelAccountSwitch(): Promise<void>;
  /** Publishes an account that a route returned. */
  updateAccount(account: Account): void;
  refreshAccount(): Promise<void>;
  /** Wipes this device at once, unsynced records included, and revokes the session when online. */
  signOut(): Promise<void>;
  /** Schedules the account's removal, which signs every device out, and wipes this one. */
  deleteAccount(): Promise<void>;
  /** Undoes `deleteAccount`, after a new sign-in. */
  cancelAccountDeletion(): Promise<void>;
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
  const getExpiredToken = (): string | null => local.credentials?.expiredToken ?? null;
  const getSession = () => local.state.getState().session;
  const getStatus = () => getSession().status;
  const connection = { baseUrl: config.apiUrl, network: device.network, fetch };
  const authorization = { getToken, onUnauthorized: handleUnauthorized };
  const api = createApiClient({ ...connection, ...authorization });
  const syncApi = createApiClient({ ...connection, ...authorization, timeoutMs: SYNC_TIMEOUT_MS });
  const expiredApi = createApiClient({
    ...connection,
    ...authorization,
    getToken: getExpiredToken,
  });
  const local: LocalSession = new LocalSession({ device, syncApi, getDeviceTime });
  let isMaintaining = false;

  /** Runs changes of the stored session one at a time. */
  const runTransition = createSerialQueue();

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
  }

  function handleUnauthorized(error: ApiError, token: string): void {
    runTransition(async () => {
      if (token !== getToken() && token !== getExpiredToken()) return;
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

  function getDeviceIdentity(): Schemas['DeviceIdentity'] {
    const { deviceName: name, platform } = device.identity;
    return { id: local.deviceId, name, platform };
  }

  function signIn(
    requestSignIn: () => Promise<Schemas['SignIn']>,
    recoveryCode?: string,
  ): Promise<void> {
    return runTransition(async () => {
      await restoreIfNeeded();
      if (getStatus() === 'signed-in') return;
      if (getStatus() === 'unavailable') throw new Error('The stored session cannot be read');
      const { account, session_token } = await requestSignIn();
      await local.cancelSwitch();
      await local.begin(account, session_token);
      if (recoveryCode && getStatus() === 'signed-in') {
        saveKnownRecoveryCode(local.state.getState().accountServices.values, recoveryCode);
      }
      await clearPendingApproval(device.secureStore);
      void revokeQueuedTokens();
    });
  }

  /** The expired token exempts a returning device from the second factor. */
  function verifyProof(proof: SignInProof, recoveryCode?: string): Promise<void> {
    return signIn(() => {
      const body = { ...proof, recovery_code: recoveryCode, device: getDeviceIdentity() };
      return getData(expiredApi.POST('/auth/verify', { body }));
    }, recoveryCode);
  }

  async function requestApproval(proof: SignInProof): Promise<PendingApproval> {
    const body = { ...proof, device: getDeviceIdentity() };
    const approval = await getData(api.POST('/auth/approval', { body }));
    await savePendingApproval(device.secureStore, approval);
    return approval;
  }

  async function pollApproval(approvalToken: string): Promise<PendingApproval> {
    const body = { approval_token: approvalToken };
    const { sign_in, ...progress } = await getData(api.POST('/auth/approval/poll', { body }));
    if (sign_in) await signIn(async () => sign_in);
    return { ...body, ...progress };
  }

  async function refreshAccount(): Promise<void> {
    const sessionAtRequest = getSession();
    const account = await getData(api.GET('/account'));
    // An account that was published during the request is newer than this reply.
    if (getSession() === sessionAtRequest) local.updateAccount(account);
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
    } else if (getExpiredToken() !== null) {
      // Answered with session_revoked, which wipes, if the session was revoked after it expired.
      await expiredApi.GET('/account').catch(reportUnexpectedError);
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
    signInWithToken: (token) => verifyProof({ token }),
    signInWithCode: (email, code) => verifyProof({ email, code }),
    signInWithRecoveryCode: verifyProof,
    requestApproval,
    pollApproval,
    confirmRecovery: (confirmation) =>
      signIn(() => {
        const body = { ...confirmation, device: getDeviceIdentity() };
        return getData(api.POST('/auth/recovery/confirm', { body }));
      }, confirmation.recovery_code),
    async confirmAccountSwitch() {
      await runTransition(() => local.confirmSwitch());
      void revokeQueuedTokens();
    },
    async cancelAccountSwitch() {
      await runTransition(() => local.cancelSwitch());
      void revokeQueuedTokens();
    },
    updateAccount: (account) => local.updateAccount(account),
    refreshAccount,
    async signOut() {
      await runTransition(() => local.wipe(null));
      void revokeQueuedTokens();
    },
    async deleteAccount() {
      // One transition, so that a concurrent `session_revoked` reply cannot wipe first.
      await runTransition(async () => {
        const { removal_at } = await getData(api.POST('/account/delete'));
        await local.wipe(null, removal_at);
      });
      void revokeQueuedTokens();
    },
    async cancelAccountDeletion() {
      local.updateAccount(await getData(api.POST('/account/restore')));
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
