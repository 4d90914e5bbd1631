import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';

export type ReminderKind = 'event' | 'todo' | 'routine' | 'review';

/** The record and date that a reminder is about. For the daily review, `id` is the user's id. */
export type ReminderTarget = {
  kind: ReminderKind;
  id: Id;
  date: LocalDate;
  /** The `series_date` of a to-do's round that was moved to `date`. Later moves do not change it. */
  seriesDate?: LocalDate;
};

export type Reminder = {
  /** Derived from `target`, so that rescheduling replaces a notification in place. */
  id: string;
  target: ReminderTarget;
  fireAt: Instant;
  title: string;
  body: string;
  isSnoozed: boolean;
};
