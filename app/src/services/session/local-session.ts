import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '@/device/services';
import type { ApiClient } from '../api/client';
import type { Account } from '../api/types';
import { ignoreWriteError } from '../storage/errors';
import { createValueStore, defineAccountValue } from '../storage/value-store';
import type { SyncDevice } from '../sync/sync.service';
import { createAccountServices, type AccountServices } from './account-services';
import {
  createClosedAccountStorage,
  deleteAccountStorage,
  hasAccountStorage,
  openAccountStorage,
  type AccountStorage,
} from './account-storage';
import {
  createStoreKey,
  loadCredentials,
  loadDeviceId,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { queueRevocation } from './revocation-queue';
import { readUnsavedWork, type UnsavedWork } from './unsaved-work';

const accountShape = z.object({ id: z.string(), email: z.string() });
const CACHED_ACCOUNT = defineAccountValue(
  'session/account',
  z.custom<Account>((value) => accountShape.safeParse(value).success),
);

/** A sign-in to `newEmail` that would destroy the `unsavedWork` of an expired session. */
export interface AccountSwitch {
  newEmail: string;
  unsavedWork: UnsavedWork;
}

export type Session =
  | { status: 'loading' }
  /** The keychain or the store cannot be read. Nothing was changed, so `restore` can be retried. */
  | { status: 'unavailable' }
  | {
      status: 'signed-out';
      reason: null | 'expired' | 'revoked';
      email: string | null;
      /** Set after this device requested the account's deletion: when the server removes it. */
      removalAt?: string;
    }
  /** Nothing stored changes until `confirmSwitch`. */
  | ({ status: 'switching' } & AccountSwitch)
  | { status: 'signed-in'; account: Account };

export interface SessionState {
  session: Session;
  /** While signed out, these read as empty and refuse writes. */
  accountServices: AccountServices;
}

export type SessionDevice = SyncDevice &
  Pick<DeviceServices, 'files' | 'identity' | 'random' | 'secureStore' | 'storage'>;

interface LocalSessionOptions {
  device: SessionDevice;
  syncApi: ApiClient;
  getDeviceTime: () => number;
}

/** The session as this device stores it. It sends no request, and calls must not overlap. */
export class LocalSession {
  readonly state;
  credentials: Credentials | null = null;
  deviceId = '';
  private heldSignIn: { account: Account; token: string } | null = null;

  constructor(private readonly options: LocalSessionOptions) {
    this.state = createStore<SessionState>(() => ({
      session: { status: 'loading' },
      accountServices: this.createServices(null),
    }));
  }

  async restore(): Promise<void> {
    const { secureStore, storage, random } = this.options.device;
    this.removeTemporaryFiles();
    this.credentials = await loadCredentials(secureStore);
    this.deviceId = await loadDeviceId(secureStore, random);
    // A store without its key came from a backup. A key without its store outlived an uninstall.
    if (!this.credentials || !hasAccountStorage(storage)) return this.wipe(null);

    const handle = openAccountStorage(storage, this.credentials.storeKey);
    const account = createValueStore<'account'>(handle).get(CACHED_ACCOUNT);
    if (account && this.credentials.token !== null) {
      this.publish({ status: 'signed-in', account }, handle);
    } else {
      this.publish({ status: 'signed-out', reason: 'expired', email: account?.email ?? null });
    }
  }

  /** Signs in, or holds the sign-in while another account has unsaved work on this device. */
  async begin(account: Account, token: string): Promise<void> {
    const unsavedWork = this.readOtherAccountWork(account);
    if (!unsavedWork) return this.openAccount(account, token);
    this.heldSignIn = { account, token };
    this.publish({ status: 'switching', newEmail: account.email, unsavedWork });
  }

  async confirmSwitch(): Promise<void> {
    if (!this.heldSignIn) return;
    await this.openAccount(this.heldSignIn.account, this.heldSignIn.token);
    this.heldSignIn = null;
  }

  /** Returns to the stored session, and queues the held one for revocation. */
  async cancelSwitch(): Promise<void> {
    if (!this.heldSignIn) return;
    await queueRevocation(this.options.device.secureStore, this.heldSignIn.token);
    this.heldSignIn = null;
    await this.restore();
  }

  private readOtherAccountWork(account: Account): UnsavedWork | null {
    const { credentials, deviceId } = this;
    if (!credentials || credentials.accountId === account.id) return null;
    const { device, syncApi: api, getDeviceTime } = this.options;
    const storage = openAccountStorage(device.storage, credentials.storeKey);
    const services = createAccountServices({ storage, api, device, deviceId, getDeviceTime });
    try {
      return readUnsavedWork(services);
    } finally {
      services.close();
    }
  }

  /** Keeps the stored records only if they belong to `account`. */
  private async openAccount(account: Account, token: string): Promise<void> {
    const { secureStore, storage, random } = this.options.device;
    const keptKey = this.credentials?.accountId === account.id ? this.credentials.storeKey : null;
    if (keptKey === null) {
      deleteAccountStorage(storage);
      // The previous account would otherwise still list this device as one that can approve.
      const expiredToken = this.credentials?.expiredToken;
      if (expiredToken) await queueRevocation(secureStore, expiredToken);
    }
    const storeKey = keptKey ?? createStoreKey(random);
    const tokenIssuedAt = this.options.getDeviceTime();
    await this.replaceCredentials({ accountId: account.id, storeKey, token, tokenIssuedAt });

    const handle = openAccountStorage(storage, storeKey);
    createValueStore<'account'>(handle).set(CACHED_ACCOUNT, account);
    this.publish({ status: 'signed-in', account }, handle);
  }

  async replaceToken(token: string): Promise<void> {
    if (!this.credentials) return;
    const tokenIssuedAt = this.options.getDeviceTime();
    await this.replaceCredentials({ ...this.credentials, token, tokenIssuedAt });
  }

  /** Ignores an account other than the signed-in one, as from a reply that outlived sign-out. */
  updateAccount(account: Account): void {
    const { session, accountServices } = this.state.getState();
    if (session.status !== 'signed-in' || session.account.id !== account.id) return;
    if (JSON.stringify(account) === JSON.stringify(session.account)) return;
    this.state.setState({ session: { status: 'signed-in', account } });
    ignoreWriteError(() => accountServices.values.set(CACHED_ACCOUNT, account));
  }

  /** Signs out, but keeps the records and the queue for the same account's next sign-in. */
  async expire(): Promise<void> {
    if (!this.credentials?.token) return;
    this.credentials = { ...this.credentials, token: null, expiredToken: this.credentials.token };
    this.publish({ status: 'signed-out', reason: 'expired', email: this.getEmail() });
    await saveCredentials(this.options.device.secureStore, this.credentials);
  }

  /** Deletes the store first: if the keychain then fails, the next launch completes the wipe. */
  async wipe(reason: 'revoked' | null, removalAt?: string): Promise<void> {
    const { secureStore, storage } = this.options.device;
    const { credentials } = this;
    this.credentials = null;
    this.publish({ status: 'signed-out', reason, email: reason && this.getEmail(), removalAt });
    deleteAccountStorage(storage);
    this.removeTemporaryFiles();
    if (credentials?.token && reason === null)
      await queueRevocation(secureStore, credentials.token);
    if (credentials) await removeCredentials(secureStore);
  }

  /** Stops syncing and closes the store, changing nothing that is stored. */
  close(status: 'loading' | 'unavailable'): void {
    this.credentials = null;
    this.publish({ status });
  }

  /** A failure must not block a launch or a wipe. The next launch retries. */
  private removeTemporaryFiles(): void {
    const { files, crashReporter } = this.options.device;
    try {
      files.removeTemporaryFiles();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  private getEmail(): string | null {
    const { session } = this.state.getState();
    return session.status === 'signed-in' ? session.account.email : null;
  }

  private async replaceCredentials(credentials: Credentials): Promise<void> {
    await saveCredentials(this.options.device.secureStore, credentials);
    this.credentials = credentials;
  }

  private publish(session: Session, handle: AccountStorage | null = null): void {
    this.state.getState().accountServices.close();
    this.state.setState({ session, accountServices: this.createServices(handle) });
  }

  private createServices(handle: AccountStorage | null): AccountServices {
    const { device, syncApi: api, getDeviceTime } = this.options;
    const { deviceId } = this;
    const storage = handle ?? createClosedAccountStorage();
    const services = createAccountServices({ storage, api, device, deviceId, getDeviceTime });
    if (handle) {
      services.sync.start();
      services.archiver.start();
    } else {
      services.sync.stop();
    }
    return services;
  }
}
