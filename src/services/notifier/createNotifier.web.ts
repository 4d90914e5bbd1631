import { toInstant } from '@domain/dates/instant';
import { delayReminder } from '@domain/reminders/candidates';
import type { Reminder } from '@domain/reminders/types';

import type { Notifier, ReminderResponse } from './Notifier';

/** Timers pause while a computer sleeps, so the wall clock is checked at least this often. */
const MAX_TIMER_DELAY_MS = 30_000;

/** Safari on iOS has no Notification API, and its constructor throws in Chrome on Android. */
function canShowNotifications(): boolean {
  if (!('Notification' in globalThis)) return false;
  // With permission, the trial below would be shown to the user.
  if (Notification.permission === 'granted') return true;
  try {
    new Notification('').close();
    return true;
  } catch {
    return false;
  }
}

/** Returns undefined in browsers in which a page cannot show notifications. */
export function createNotifier(): Notifier | undefined {
  if (!canShowNotifications()) return undefined;

  const pending = new Map<string, Reminder>();
  const delivered: Notification[] = [];
  let responseHandler: ((response: ReminderResponse) => Promise<void>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showNotification(reminder: Reminder): void {
    // The tag makes several open tabs show one notification between them.
    const notification = new Notification(reminder.title, {
      // A computer may have slept past the day that the body names.
      body: delayReminder(reminder, toInstant(Date.now())).body,
      tag: reminder.id,
    });
    delivered.push(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      void responseHandler?.({ action: 'open', reminder });
    };
  }

  function showDueReminders(): void {
    const due = [...pending.values()].filter((reminder) => getDelayMs(reminder) <= 0);
    due.forEach(({ id }) => pending.delete(id));

    clearTimeout(timer);
    if (pending.size > 0) {
      const delays = [...pending.values()].map(getDelayMs);
      timer = setTimeout(showDueReminders, Math.min(MAX_TIMER_DELAY_MS, ...delays));
    }
    due.forEach(showNotification);
  }

  return {
    deliversWhenClosed: false,
    async getPermission() {
      const { permission } = Notification;
      const status = permission === 'default' ? 'undetermined' : permission;
      return { status, allowsExactAlarms: true };
    },
    async requestPermission() {
      await Notification.requestPermission();
    },
    async listPending() {
      return [...pending.values()];
    },
    async schedule(reminders) {
      reminders.forEach((reminder) => pending.set(reminder.id, reminder));
      showDueReminders();
    },
    async cancel(reminderIds) {
      reminderIds.forEach((id) => pending.delete(id));
    },
    async dismissDelivered() {
      delivered.splice(0).forEach((notification) => notification.close());
    },
    setResponseHandler(handler) {
      responseHandler = handler;
    },
  };
}

function getDelayMs(reminder: Reminder): number {
  return Date.parse(reminder.fireAt) - Date.now();
}
