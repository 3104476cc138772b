import { randomUUID } from 'node:crypto';
import { createApiClient, getData } from '@/services/api/client';
import type { ErasableModuleId, PushedChange, Schemas, SyncResponse } from '@/services/api/types';
import type { AccountServices } from '@/services/session/account-services';
import { ignoreWriteError } from '@/services/storage/errors';
import { archiveAllRows } from '../../app/test/archive-fixture';
import { createMemoryDevice } from '../../app/test/memory-device';
import { openAccountServices } from '../../app/test/stored-session';
import { requestSignInMail } from './api';
import { API_URL } from './environment';

export interface DeviceLogin {
  deviceId: string;
  token: string;
}

export interface SyncFaults {
  /** The zero-based request of this sync at which the connection drops. */
  dropAtRequest?: number;
  /** Whether the server receives that request. */
  isReplyDropped?: boolean;
  /** Runs after the server handled the first request and before the device reads the reply. */
  duringRequest?: () => void;
}

export async function signInDevice(email: string): Promise<DeviceLogin> {
  const { network } = createMemoryDevice();
  const api = createApiClient({ baseUrl: API_URL, network, getToken: () => null });
  const { code } = await requestSignInMail(email);
  const device = { id: randomUUID(), name: 'Pixel 9', platform: 'android' as const };
  const reply = await getData(api.POST('/auth/verify', { body: { email, code, device } }));
  return { deviceId: device.id, token: reply.session_token };
}

/** The app's own store and sync service, in Node, on a connection and a clock that can fail. */
export class SimulatedDevice {
  /** Every change that the server applied, whether or not its reply arrived. */
  readonly appliedChanges: PushedChange[] = [];
  services: AccountServices;
  clockSkewMs = 0;
  private readonly device = createMemoryDevice();
  private faults: SyncFaults = {};
  private requestCount = 0;

  constructor(readonly login: DeviceLogin) {
    this.services = this.openServices();
  }

  async sync(faults: SyncFaults = {}): Promise<void> {
    this.faults = faults;
    this.requestCount = 0;
    await this.services.sync.syncNow();
  }

  /** Stops the process after `writeCount` storage writes of a sync, and starts it again. */
  async crashDuringSync(writeCount: number): Promise<void> {
    this.device.storage.failWritesAfter(writeCount);
    await this.sync();
    this.device.storage.failWritesAfter(Infinity);
    this.restart();
  }

  /** Archives the synced rows, and stops the process after `writeCount` storage writes. */
  crashDuringArchiving(writeCount: number): void {
    this.device.storage.failWritesAfter(writeCount);
    ignoreWriteError(() => archiveAllRows(this.services.archiver));
    this.device.storage.failWritesAfter(Infinity);
    this.restart();
  }

  /** Erases the module on the server, without a sync. */
  async eraseOnServer(module: ErasableModuleId): Promise<void> {
    const { network } = this.device;
    const api = createApiClient({ baseUrl: API_URL, network, getToken: () => this.login.token });
    await api.POST('/account/erase', { body: { module } });
  }

  restart(): void {
    this.services.close();
    this.services = this.openServices();
  }

  private openServices(): AccountServices {
    return openAccountServices(this.device, {
      ...this.login,
      baseUrl: API_URL,
      fetch: (request) => this.sendRequest(request),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
  }

  private async sendRequest(request: Request): Promise<Response> {
    const requestIndex = this.requestCount++;
    const isDropped = requestIndex === this.faults.dropAtRequest;
    if (isDropped && !this.faults.isReplyDropped) throw new TypeError('The request was dropped');

    const { changes } = (await request.clone().json()) as Schemas['SyncRequest'];
    const response = await fetch(request);
    const { results } = (await response.clone().json()) as SyncResponse;
    this.appliedChanges.push(...changes.filter((_, index) => results[index]?.status === 'applied'));

    if (requestIndex === 0) this.faults.duringRequest?.();
    if (isDropped) throw new TypeError('The reply was dropped');
    return response;
  }
}
