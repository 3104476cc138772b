import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '@/device/services';
import type { Socket } from '@/device/sockets';
import { parseJson } from '@/lib/json/parse-json';
import { getBackoffDelayMs } from '../api/backoff';
import type { Schemas } from '../api/types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAXIMUM_RETRY_DELAY_MS = 30_000;
// Shorter than the usual idle timeout of a proxy or a carrier's NAT.
const PING_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * `stopped`: signed out, or in the background. `connecting`: until the server's `ready` frame.
 * `waiting`: the socket dropped, and the next attempt, `reconnecting`, is scheduled.
 */
export type ConnectionStatus =
  'stopped' | 'offline' | 'connecting' | 'connected' | 'waiting' | 'reconnecting';

export type ConnectionDevice = Pick<DeviceServices, 'appState' | 'network' | 'sockets'>;

interface ConnectionOptions {
  device: ConnectionDevice;
  url: string;
  getToken: () => string | null;
  onFrame: (frame: Schemas['ServerFrame']) => void;
  onUnauthorized: () => void;
}

/** Keeps one socket open while the app is in the foreground and has a network. */
export class ChatConnection {
  readonly status = createStore<ConnectionStatus>(() => 'stopped');
  private readonly options: ConnectionOptions;
  private socket: Socket | null = null;
  private subscriptions: (() => void)[] = [];
  /** Undefined until the device has reported its network state. */
  private hasNetwork: boolean | undefined;
  private failureCount = 0;
  /** Each status has at most one pending step: a retry, a ping or a timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectionOptions) {
    this.options = options;
  }

  start(): void {
    const { appState, network } = this.options.device;
    this.hasNetwork = undefined;
    this.subscriptions = [
      appState.subscribe(() => this.applyDeviceState()),
      network.subscribe((isConnected) => {
        this.hasNetwork = isConnected;
        this.applyDeviceState();
      }),
    ];
    void network.isConnected().then((isConnected) => {
      this.hasNetwork ??= isConnected;
      this.applyDeviceState();
    });
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.disconnect('stopped');
  }

  /** Does nothing unless the status is `connected`. */
  send(frame: Schemas['ClientFrame']): void {
    if (this.status.getState() === 'connected') this.socket?.send(JSON.stringify(frame));
  }

  /** Skips the rest of the backoff delay. */
  retryNow(): void {
    if (this.status.getState() === 'waiting') this.connect();
  }

  private applyDeviceState(): void {
    const isInBackground = this.options.device.appState.getState() === 'background';
    if (this.subscriptions.length === 0 || isInBackground) this.disconnect('stopped');
    else if (this.hasNetwork === false) this.disconnect('offline');
    else if (!this.socket) {
      this.failureCount = 0;
      this.connect();
    }
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private connect(): void {
    const { device, url, getToken } = this.options;
    const token = getToken();
    if (token === null) return this.disconnect('stopped');
    this.scheduleStep(() => this.handleFailure(), REPLY_TIMEOUT_MS);
    this.socket = device.sockets.open(url, token, {
      onMessage: (text) => this.handleText(text),
      onClose: (code) => {
        this.handleFailure();
        if (code === UNAUTHORIZED_CLOSE_CODE) this.options.onUnauthorized();
      },
    });
    this.status.setState(this.failureCount === 0 ? 'connecting' : 'reconnecting');
  }

  private disconnect(status: 'stopped' | 'offline' | 'waiting'): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.status.setState(status);
  }

  private handleFailure(): void {
    this.failureCount += 1;
    this.disconnect('waiting');
    const delayMs = getBackoffDelayMs(
      this.failureCount,
      FIRST_RETRY_DELAY_MS,
      MAXIMUM_RETRY_DELAY_MS,
    );
    this.scheduleStep(() => this.connect(), delayMs);
  }

  private handleText(text: string): void {
    const frame = parseJson(text) as Schemas['ServerFrame'] | undefined;
    if (!frame) return;
    if (frame.type === 'ready') {
      this.failureCount = 0;
      this.status.setState('connected');
    }
    if (this.status.getState() === 'connected') {
      this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    }
    this.options.onFrame(frame);
  }

  private sendPing(): void {
    this.send({ type: 'ping' });
    this.scheduleStep(() => this.handleFailure(), REPLY_TIMEOUT_MS);
  }
}
