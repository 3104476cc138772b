// Imports neither Jest nor React Native, so that benchmarks and end-to-end tests can use it in Node.
import { randomBytes, randomUUID } from 'node:crypto';
import type { AppStateName } from '@/device/app-state';
import { createEmitter } from '@/lib/events/emitter';
import { createMemoryFiles } from './files';
import { createMemoryLocation, createMemorySpeech } from './location';
import { createMemorySecureStore, createMemoryStorage } from './memory-storage';
import { createTestNotifications } from './notifications';
import { createScriptedSockets } from './sockets';

function createMemoryNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: changes.subscribe,
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

function createMemoryAppState() {
  const changes = createEmitter<AppStateName>();
  let state: AppStateName = 'active';
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState(value: AppStateName) {
      state = value;
      changes.emit(value);
    },
  };
}

function createMemoryCrashReporter() {
  const reporter = {
    isConfigured: true,
    isEnabled: false,
    reportedErrors: [] as unknown[],
    setEnabled(isEnabled: boolean) {
      reporter.isEnabled = isEnabled;
    },
    reportError(error: unknown) {
      if (reporter.isEnabled) reporter.reportedErrors.push(error);
    },
  };
  return reporter;
}

/** The capabilities that the store, sync and session services need. */
export function createMemoryDevice() {
  return {
    appState: createMemoryAppState(),
    crashReporter: createMemoryCrashReporter(),
    files: createMemoryFiles(),
    identity: { deviceName: 'Pixel 9', platform: 'android' as const, appVersion: '1.0.0' },
    location: createMemoryLocation(),
    network: createMemoryNetwork(),
    notifications: createTestNotifications(),
    random: {
      createUuid: (): string => randomUUID(),
      createBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    },
    secureStore: createMemorySecureStore(),
    sockets: createScriptedSockets(),
    speech: createMemorySpeech(),
    storage: createMemoryStorage(),
  };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;
