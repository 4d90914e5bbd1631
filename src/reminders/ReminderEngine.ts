import { addListener } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import { changesCommitted } from '@/db/replica/actions';
import type { RowChange } from '@/db/resolveMutations';
import { selectReminderSources } from '@/db/selectors/reminders';
import { selectUser } from '@/db/selectors/rows';
import { settingsChanged } from '@/db/settingsSlice';
import type {
  NotificationPermission,
  Notifier,
  ReminderResponse,
} from '@/services/notifier/Notifier';
import { formatTime } from '@/shared/format';
import type { Runtime } from '@/sync/createRuntime';
import { toInstant, type Instant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { hasReminder } from '@domain/reminders/hasReminder';
import {
  getPlanningRange,
  listDisplacedReminders,
  listLateReminders,
  planReminders,
  snoozeReminder,
} from '@domain/reminders/planReminders';
import type { Reminder, ReminderTarget } from '@domain/reminders/types';

import { completeTarget, resolveTarget } from './targets';

/** Keeps planning off the frames that follow a tap, and merges bursts of changes. */
const RECONCILE_DELAY_MS = 600;

export type ReminderState = {
  /** Undefined until it has been read from the system. */
  permission?: NotificationPermission;
  /** Whether any reminder is planned, whatever the permission. */
  hasReminders?: boolean;
  /** The target of a tapped notification, until a screen opens it. */
  tappedTarget?: ReminderTarget;
};

/** Keeps the system's pending notifications equal to the plan, and handles responses to them. */
export class ReminderEngine {
  private readonly runtime: Runtime;
  private readonly notifier: Notifier;
  private readonly listeners = new Set<() => void>();
  private state: ReminderState = {};
  private lastTask: Promise<unknown> = Promise.resolve();
  /** The permission under which the pending notifications were scheduled by this process. */
  private armedPermission: NotificationPermission | undefined;
  /** The user for whom this process last applied a plan. */
  private plannedUserId: Id | undefined;

  constructor(runtime: Runtime, notifier: Notifier) {
    this.runtime = runtime;
    this.notifier = notifier;
  }

  start(): void {
    const { dispatch } = this.runtime.store;
    this.notifier.setResponseHandler((response) => this.handleResponse(response));
    dispatch(
      addListener({
        actionCreator: changesCommitted,
        effect: ({ payload }) => this.requestPermissionOnce(payload),
      }),
    );

    let lastState = this.runtime.store.getState();
    const startTimer = () => setTimeout(() => void this.reconcile(), RECONCILE_DELAY_MS);
    let timer = startTimer();
    this.runtime.store.subscribe(() => {
      const state = this.runtime.store.getState();
      const isSameAccount = state.sync.account === lastState.sync.account;
      if (isSameAccount && state.records === lastState.records) return;
      lastState = state;
      clearTimeout(timer);
      timer = startTimer();
    });
  }

  getState = (): ReminderState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  clearTappedTarget(): void {
    this.setState({ tappedTarget: undefined });
  }

  async requestPermission(): Promise<void> {
    this.runtime.store.dispatch(settingsChanged({ hasRequestedNotificationPermission: true }));
    await this.notifier.requestPermission();
    await this.reconcile();
  }

  /** Leaves the pending notifications alone if the store cannot be read. */
  reconcile(): Promise<void> {
    return this.runExclusive(async () => {
      if (await this.runtime.loadHistory()) await this.applyPlan();
    });
  }

  private async applyPlan(): Promise<void> {
    const permission = await this.notifier.getPermission();
    const pending = await this.notifier.listPending();
    const now = this.getNow();
    const plan = this.buildPlan(pending, now);
    this.setState({ permission, hasReminders: plan.length > 0 });
    const planned = permission.status === 'granted' ? plan : [];

    // A listed trigger may not be armed after a reboot or a permission change.
    const armed = dequal(permission, this.armedPermission) ? pending : [];
    const obsolete = pending.filter(({ id }) => !planned.some((reminder) => reminder.id === id));
    const missing = planned.filter(
      (reminder) => reminder.fireAt > now && !armed.some((other) => dequal(other, reminder)),
    );
    await this.notifier.cancel(obsolete.map(({ id }) => id));
    await this.notifier.schedule(missing);
    this.armedPermission = permission;

    // Delivered notifications show titles, which must leave the device with their account.
    const userId = selectUser(this.runtime.store.getState())?.id;
    const hasUserChanged = this.plannedUserId !== undefined && this.plannedUserId !== userId;
    if (!userId || hasUserChanged) await this.notifier.dismissDelivered?.();
    this.plannedUserId = userId;
  }

  private buildPlan(pending: readonly Reminder[], now: Instant): Reminder[] {
    const state = this.runtime.store.getState();
    const sources = selectReminderSources(state, getPlanningRange(now, pending));
    // Resolving an occurrence expands its series, and the plan keeps only late reminders.
    const retargeted = listLateReminders(pending, now).map((reminder) => ({
      ...reminder,
      target: resolveTarget(state, reminder.target),
    }));
    return sources ? planReminders({ ...sources, formatTime }, retargeted, now) : [];
  }

  private async handleResponse({ action, reminder }: ReminderResponse): Promise<void> {
    const { store } = this.runtime;
    switch (action) {
      case 'open':
        await this.runtime.openStorage();
        this.setState({ tappedTarget: resolveTarget(store.getState(), reminder.target) });
        break;
      case 'snooze':
        await this.runExclusive(() => this.scheduleSnooze(reminder));
        await this.reconcile();
        break;
      case 'done':
        if (await this.runtime.openStorage()) await this.completeAndSync(reminder.target);
    }
  }

  /**
   * A closed app may not have pulled the round of a to-do that `target` is about. If the sync brings
   * a later round, the completion is applied to that as well, which is idempotent.
   */
  private async completeAndSync(target: ReminderTarget): Promise<void> {
    const { store } = this.runtime;
    const getCurrentId = () => resolveTarget(store.getState(), target).id;
    const completedId = getCurrentId();
    await this.commitCompletion(target);
    if (getCurrentId() !== completedId) await this.commitCompletion(target);
  }

  private async commitCompletion(target: ReminderTarget): Promise<void> {
    this.runtime.store.dispatch(completeTarget(target, this.getNow()));
    await this.runtime.flushStorage();
    await Promise.all([this.reconcile(), this.runtime.syncNow()]);
  }

  /** Does not wait for the store. The next plan decides which reminders keep their slots. */
  private async scheduleSnooze(reminder: Reminder): Promise<void> {
    const displaced = listDisplacedReminders(await this.notifier.listPending());
    await this.notifier.cancel(displaced.map(({ id }) => id));
    await this.notifier.schedule([snoozeReminder(reminder, this.getNow())]);
  }

  private async requestPermissionOnce(changes: readonly RowChange[]): Promise<void> {
    const state = this.runtime.store.getState();
    if (state.settings.hasRequestedNotificationPermission || !selectUser(state)?.notify) return;
    if (changes.some(({ after }) => after && hasReminder(after))) await this.requestPermission();
  }

  /** Interleaved cancel and schedule calls could leave either result. */
  private runExclusive(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  private setState(patch: ReminderState): void {
    const state = { ...this.state, ...patch };
    if (dequal(state, this.state)) return;
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  private getNow(): Instant {
    return toInstant(this.runtime.services.clock.getEpochMs());
  }
}
