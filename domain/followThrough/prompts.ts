import { RETURN_DAY_COUNT } from './absence';
import { toLocalDate } from '../dates/instant';
import { addDays, DAYS_PER_WEEK, type DateRange, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal, User, Vision } from '../records/types';
import { compareStrings } from '../text/text';

/** The cards that compete for the one place on Today, in order of priority. */
const PROMPT_KINDS = ['absence', 'weekReview', 'reminders', 'slip', 'deadline', 'email'] as const;

export type PromptKind = (typeof PROMPT_KINDS)[number];

/** The last date on which a device showed each prompt. */
export type PromptDates = Partial<Record<PromptKind, LocalDate>>;

type DuePrompts = Record<Exclude<PromptKind, 'absence'>, boolean> & {
  absence: DateRange | null;
};

/** True on the first day of an account. A restored backup brings older visions. */
export function isNewAccount(user: User, visions: readonly Vision[], today: LocalDate): boolean {
  return [user, ...visions].every(({ created_at }) => toLocalDate(created_at) >= today);
}

/**
 * An absence comes first on the day that it is first shown, and then the week review on its two
 * days. Otherwise the least recently shown prompt gets the day, so that none starves another.
 */
export function choosePrompt(
  due: DuePrompts,
  shownDates: PromptDates,
  today: LocalDate,
): PromptKind | undefined {
  const getShownDate = (kind: PromptKind) => shownDates[kind] ?? '';
  const isShownToday = (kind: PromptKind) => getShownDate(kind) === today;
  if (due.absence && (getShownDate('absence') < due.absence.start || isShownToday('absence'))) {
    return 'absence';
  }
  if (due.weekReview) return 'weekReview';

  const kinds = PROMPT_KINDS.filter((kind) => due[kind]).sort((left, right) =>
    compareStrings(getShownDate(left), getShownDate(right)),
  );
  return kinds.find(isShownToday) ?? kinds[0];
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

/** The goals that are overdue or due within a week. A dismissal hides those it saw for a week. */
export function listDueGoals(activeGoals: readonly Goal[], user: User, today: LocalDate): Goal[] {
  const { deadline_dismissed_on: dismissedOn } = user;
  const isSnoozed = isWithinDays(dismissedOn, DAYS_PER_WEEK, today);
  return activeGoals.filter(
    (goal) => isDueWithinWeek(goal, today) && !(isSnoozed && isDueWithinWeek(goal, dismissedOn)),
  );
}

export function dismissDeadlines(userId: Id, today: LocalDate): Mutation {
  return updateRow('users', userId, { deadline_dismissed_on: today });
}
