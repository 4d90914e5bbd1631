import type { Reminder } from '@domain/reminders/types';

export type NotificationPermission = {
  /** Android reports `denied` before the first request as well. */
  status: 'granted' | 'denied' | 'undetermined';
  allowsExactAlarms: boolean;
};

export type ReminderResponse = { action: 'open' | 'done' | 'snooze'; reminder: Reminder };

/** Local notifications. */
export type Notifier = {
  /** False where notifications fire only while the app is open. */
  deliversWhenClosed: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
  listPending(): Promise<Reminder[]>;
  /** Replaces pending reminders that have the same ids. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  cancel(reminderIds: readonly string[]): Promise<void>;
  /** Empties the app's part of the notification list. Absent where the app cannot. */
  dismissDelivered?(): Promise<void>;
  /** Sets the only handler. The system keeps a closed app running until the handler resolves. */
  setResponseHandler(handler: (response: ReminderResponse) => Promise<void>): void;
};
