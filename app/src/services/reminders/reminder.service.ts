import { v5 as createNamedUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { NotificationPermission, NotificationRequest } from '@/device/notifications';
import type { DeviceServices } from '@/device/services';
import { planNotifications } from '@/lib/reminders/plan-notifications';
import type { PlannedNotification, Visit } from '@/lib/reminders/types';

import type { SessionService } from '../session/session.service';
import { readReminderSources, REMINDER_ENTITIES, UPCOMING_VISITS } from './reminder-sources';

const RECONCILE_DELAY_MS = 400;
const ID_NAMESPACE = '0f6f3a52-6f1e-4b0c-8d35-1c9b7e2a4d68';

export type ReminderDevice = Pick<DeviceServices, 'appState' | 'crashReporter' | 'notifications'>;

export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The visits for which this phone holds a notification. Null until the first reconciliation. */
  scheduledVisits: Visit[] | null;
}

/** Keeps the system's pending notifications equal to the plan. */
export class ReminderService {
  readonly state = createStore<ReminderState>(() => ({ permission: null, scheduledVisits: null }));
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastReconciliation: Promise<void> = Promise.resolve();
  // Force-stopping an Android app cancels its alarms but leaves them listed, so a new process
  // schedules everything again.
  private readonly scheduledIds = new Set<string>();
  // Hashing a whole plan takes about 15 ms without a JIT, and most of it is unchanged.
  private idsByIdentity = new Map<string, string>();
  private hasAskedForPermission = false;

  constructor(
    private readonly device: ReminderDevice,
    private readonly session: Pick<SessionService, 'state'>,
  ) {}

  /** Returns the function that stops the service. */
  start(): () => void {
    let unsubscribeFromAccount = this.followAccount();
    const subscriptions = [
      this.device.appState.subscribe(() => void this.reconcile()),
      this.session.state.subscribe((state, previousState) => {
        if (state.accountServices === previousState.accountServices) return;
        unsubscribeFromAccount();
        unsubscribeFromAccount = this.followAccount();
      }),
    ];
    return () => {
      [...subscriptions, unsubscribeFromAccount].forEach((unsubscribe) => unsubscribe());
      clearTimeout(this.timer);
    };
  }

  async requestPermission(): Promise<void> {
    await this.askForPermission();
    await this.reconcile();
  }

  /** Never rejects. A failed reconciliation is repeated by the next one. */
  reconcile(): Promise<void> {
    clearTimeout(this.timer);
    this.lastReconciliation = this.lastReconciliation
      .then(() => this.applyPlan())
      .catch((error) => this.device.crashReporter.reportError(error));
    return this.lastReconciliation;
  }

  private followAccount(): () => void {
    const { records, values } = this.session.state.getState().accountServices;
    const reconcileSoon = () => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.reconcile(), RECONCILE_DELAY_MS);
    };
    let visits = values.get(UPCOMING_VISITS);
    const subscriptions = [
      records.subscribe((entity) => REMINDER_ENTITIES.includes(entity) && reconcileSoon()),
      values.subscribe(() => {
        if (values.get(UPCOMING_VISITS) === visits) return;
        visits = values.get(UPCOMING_VISITS);
        reconcileSoon();
      }),
    ];
    reconcileSoon();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async askForPermission(): Promise<void> {
    this.hasAskedForPermission = true;
    await this.device.notifications.requestPermission();
  }

  private async applyPlan(): Promise<void> {
    const { notifications, appState } = this.device;
    const { session, accountServices } = this.session.state.getState();
    if (session.status !== 'signed-in') {
      // An expired session keeps its records, so it keeps its reminders too.
      if (session.status !== 'signed-out' || session.reason === 'expired') return;
      this.state.setState({ scheduledVisits: null });
      await this.replaceScheduled([]);
      return notifications.dismissAll();
    }

    const sources = readReminderSources(accountServices, Date.now());
    const plan = planNotifications(sources);
    const mayAsk =
      plan.length > 0 && !this.hasAskedForPermission && appState.getState() === 'active';
    if (mayAsk && (await notifications.getPermission()) === 'undetermined')
      await this.askForPermission();

    const permission = await notifications.getPermission();
    this.state.setState({ permission });
    const allowedPlan = permission === 'granted' ? plan : [];
    await this.replaceScheduled(this.createRequests(allowedPlan));
    const targetIds = new Set(allowedPlan.flatMap(({ targets }) => targets.map(({ id }) => id)));
    this.state.setState({
      scheduledVisits: sources.visits.filter(({ bookingId }) => targetIds.has(bookingId)),
    });
  }

  private createRequests(plan: PlannedNotification[]): NotificationRequest[] {
    const previousIds = this.idsByIdentity;
    this.idsByIdentity = new Map();
    return plan.map(({ targets, ...notification }) => {
      const content = { ...notification, data: { targets } };
      // Android keeps a daily alarm in the old time zone, so the offset is part of the identity.
      const identity = JSON.stringify([content, new Date().getTimezoneOffset()]);
      const id = previousIds.get(identity) ?? createNamedUuid(identity, ID_NAMESPACE);
      this.idsByIdentity.set(identity, id);
      return { ...content, id };
    });
  }

  private async replaceScheduled(requests: NotificationRequest[]): Promise<void> {
    const { notifications } = this.device;
    const pendingIds = await notifications.listScheduledIds();
    const plannedIds = new Set(requests.map(({ id }) => id));
    for (const id of pendingIds) {
      if (!plannedIds.has(id)) await notifications.cancel(id);
    }
    for (const request of requests) {
      const isPending = this.scheduledIds.has(request.id) && pendingIds.includes(request.id);
      const hasPassed = request.trigger.type === 'date' && request.trigger.fireAt <= Date.now();
      if (isPending || hasPassed) continue;
      await notifications.schedule(request);
      this.scheduledIds.add(request.id);
    }
  }
}
