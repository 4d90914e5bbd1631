import { RETURN_DAY_COUNT } from './absence';
import { toLocalDate } from '../dates/instant';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Id } from '../records/ids';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal, User, Vision } from '../records/types';
import { compareStrings } from '../text/text';

/** The cards that compete for the one place on Today, in order of priority. */
const PROMPT_KINDS = ['absence', 'weekReview', 'reminders', 'slip', 'deadline', 'email'] as const;

export type PromptKind = (typeof PROMPT_KINDS)[number];

/** Enough for every kind to have had a turn, with the most preemptions between the turns. */
const MAX_HISTORY_LENGTH = 30;

const MAX_CONSECUTIVE_PREEMPTIONS = 3;

/** `isPreempting` is true if it was another prompt's turn. */
export type ShownPrompt = { kind: PromptKind; date: LocalDate; isPreempting: boolean };

type DuePrompts = Record<Exclude<PromptKind, 'absence'>, boolean> & {
  absence: DateRange | null;
};

/** True on the first day of an account. A restored backup brings older visions. */
export function isNewAccount(user: User, visions: readonly Vision[], today: LocalDate): boolean {
  return [user, ...visions].every(({ created_at }) => toLocalDate(created_at) >= today);
}

/**
 * Prompts take turns by day, least recently shown first. An absence on the day of a return, the
 * first prompt about reminders and the week review preempt the turn, but at most three times in a
 * row, so that no prompt starves.
 */
export function choosePrompt(
  due: DuePrompts,
  history: readonly ShownPrompt[],
  today: LocalDate,
): ShownPrompt | undefined {
  const earlier = history.filter(({ date }) => date < today);
  const lastDates = new Map(earlier.map(({ kind, date }) => [kind, date]));
  const getLastDate = (kind: PromptKind) => lastDates.get(kind) ?? '';
  const queue = PROMPT_KINDS.filter((kind) => due[kind]).sort((left, right) =>
    compareStrings(getLastDate(left), getLastDate(right)),
  );
  const nextKind = queue.find((kind) => wasShownOn(history, kind, today)) ?? queue[0];
  if (!nextKind) return undefined;

  const isNewAbsence =
    due.absence !== null &&
    getLastDate('absence') <= getEarliestDate(due.absence.end, addDays(today, -RETURN_DAY_COUNT));
  const isFirstReminderPrompt = due.reminders && !lastDates.has('reminders');
  const urgentKind =
    (isNewAbsence && 'absence') ||
    (isFirstReminderPrompt && 'reminders') ||
    (due.weekReview && 'weekReview');
  const preemptions = earlier
    .slice(-MAX_CONSECUTIVE_PREEMPTIONS)
    .filter((shown) => shown.isPreempting);
  const kind =
    urgentKind && preemptions.length < MAX_CONSECUTIVE_PREEMPTIONS ? urgentKind : nextKind;
  return { kind, date: today, isPreempting: kind !== nextKind };
}

function wasShownOn(history: readonly ShownPrompt[], kind: PromptKind, date: LocalDate): boolean {
  return history.some((shown) => shown.kind === kind && shown.date === date);
}

/** Returns `history` itself if it already has that kind on that date. */
export function recordPrompt(
  history: readonly ShownPrompt[],
  prompt: ShownPrompt,
): readonly ShownPrompt[] {
  if (wasShownOn(history, prompt.kind, prompt.date)) return history;
  return [...history, prompt].slice(-MAX_HISTORY_LENGTH);
}

function isWithinDays(date: LocalDate | null, dayCount: number, today: LocalDate): boolean {
  return date !== null && today < addDays(date, dayCount);
}

/** True for a week after an answer about a slip, and during the first days after an absence. */
export function isSlipSnoozed(user: User, today: LocalDate): boolean {
  return (
    isWithinDays(user.slip_dismissed_on, DAYS_PER_WEEK, today) ||
    isWithinDays(user.absence_dismissed_on, RETURN_DAY_COUNT, today)
  );
}

function isDueWithinWeek({ deadline }: Goal, date: LocalDate | null): boolean {
  return date !== null && deadline <= addDays(date, DAYS_PER_WEEK);
}

/**
 * The goals that are overdue or due within a week. A dismissal hides those it saw for a week. Empty
 * on the day of an answer about an absence, whose sheet offers to move the same deadlines.
 */
export function listDueGoals(activeGoals: readonly Goal[], user: User, today: LocalDate): Goal[] {
  if (user.absence_dismissed_on === today) return [];
  const { deadline_dismissed_on: dismissedOn } = user;
  const isSnoozed = isWithinDays(dismissedOn, DAYS_PER_WEEK, today);
  return activeGoals.filter(
    (goal) => isDueWithinWeek(goal, today) && !(isSnoozed && isDueWithinWeek(goal, dismissedOn)),
  );
}

export function dismissDeadlines(userId: Id, today: LocalDate): Mutation {
  return updateRow('users', userId, { deadline_dismissed_on: today });
}
