import { QueryClient } from '@tanstack/react-query';
import { AppLockService, type AppLockDevice } from './app-lock/app-lock.service';
import { ChatService, type ChatDevice } from './chat/chat.service';
import type { AppConfig } from './config';
import { followCrashReportSetting } from './crash-reports';
import { type ReminderDevice, ReminderService } from './reminders/reminder.service';
import { ensureRunRecorder, type RunDevice, type RunRecorder } from './run/run-recorder';
import {
  createSessionService,
  type SessionService,
  type SessionServiceOptions,
} from './session/session.service';
import { openDeviceValues, type ValueStore } from './storage/value-store';

/** The services that live as long as the app. Those of the account are in `session.state`. */
export interface Services {
  appLock: AppLockService;
  chat: ChatService;
  config: AppConfig;
  deviceValues: ValueStore<'device'>;
  queryClient: QueryClient;
  reminders: ReminderService;
  runRecorder: RunRecorder;
  session: SessionService;
  /** Returns the function that stops the services. */
  start(): () => void;
}

export function createServices(
  options: SessionServiceOptions & {
    device: AppLockDevice & ChatDevice & ReminderDevice & RunDevice;
  },
): Services {
  const { device, config } = options;
  const deviceValues = openDeviceValues(device.storage);
  const runRecorder = ensureRunRecorder(device);
  const session = createSessionService(options);
  const appLock = new AppLockService(device, session.state);
  const reminders = new ReminderService(device, session);
  // The API client detects a missing connection and fails at once, so queries never pause or retry.
  const requestDefaults = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestDefaults, mutations: requestDefaults },
  });
  const chat = new ChatService({ device, apiUrl: config.apiUrl, session, queryClient });
  const refetchActiveQueries = () => void queryClient.refetchQueries({ type: 'active' });

  function start() {
    const subscriptions = [
      followCrashReportSetting(device.crashReporter, deviceValues),
      device.network.subscribe((isConnected) => isConnected && refetchActiveQueries()),
      device.appState.subscribe((state) => state === 'active' && refetchActiveQueries()),
      session.state.subscribe((state, previousState) => {
        const wasSignedIn = previousState.session.status === 'signed-in';
        if (wasSignedIn && state.session.status !== 'signed-in') queryClient.clear();
      }),
      appLock.start(),
      chat.start(),
      reminders.start(),
      session.state.subscribe((state) =>
        runRecorder.handleSessionChange(state.session, state.accountServices),
      ),
      session.start(),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      runRecorder.detachAccount();
      queryClient.clear();
    };
  }

  return {
    appLock,
    chat,
    config,
    deviceValues,
    queryClient,
    reminders,
    runRecorder,
    session,
    start,
  };
}
