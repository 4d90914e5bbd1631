import { formatAmount, formatAmountOfTarget, formatShortDate } from '@/shared/format';
import { addMonths, countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import type { AmountProgress, GoalTarget } from '@domain/progress/amountProgress';
import { getRequiredWeeklyAmount } from '@domain/progress/forecast';
import type { Goal } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

/** "999,999,999". A longer number does not fit beside another element on a narrow phone. */
const MAX_INLINE_NUMBER_LENGTH = 11;

export function isLongAmount(amount: number): boolean {
  return formatAmount(amount).length > MAX_INLINE_NUMBER_LENGTH;
}

/** "+ £500" or "− 0.5 kg" */
export function formatAmountChange(change: number, unit: string | null): string {
  if (change === 0) return 'No change';
  return `${change > 0 ? '+' : '−'} ${formatAmount(Math.abs(change), unit)}`;
}

/** "6 of 24 books", or "80.5 kg, aiming for 76 kg" for a reading. */
export function describeAmountProgress(
  { measure, unit }: Goal,
  { amount, targetAmount }: AmountProgress,
): string {
  if (measure === 'total') return formatAmountOfTarget(amount, targetAmount, unit);
  return `${formatAmount(amount, unit)}, aiming for ${formatAmount(targetAmount, unit)}`;
}

/** "At this rate: 7 Jun, 23 days early" */
export function describeForecast(date: LocalDate, deadline: LocalDate, today: LocalDate): string {
  if (date > addMonths(deadline, 12)) return 'At this rate: over a year after the deadline';

  const forecast = `At this rate: ${formatShortDate(date, today)}`;
  const dayCount = countDaysBetween(date, deadline);
  if (dayCount === 0) return `${forecast}, right on time`;
  const days = formatCount(Math.abs(dayCount), 'day');
  return `${forecast}, ${days} ${dayCount > 0 ? 'early' : 'after the deadline'}`;
}

/** "£2,650 to go · £133 a week gets you there" */
export function describeRemainder(goal: Goal, progress: AmountProgress, today: LocalDate): string {
  const remainder = `${formatAmount(progress.remainingAmount, goal.unit)} to go`;
  const weeklyAmount = getRequiredWeeklyAmount(goal, progress, today);
  if (weeklyAmount === null) return remainder;
  return `${remainder} · ${formatAmount(weeklyAmount, goal.unit)} a week gets you there`;
}

/** What an edit from `before` to `after` means for existing entries. Null if it means nothing. */
export function describeTargetChange(before: GoalTarget, after: GoalTarget): string | null {
  if (after.target_amount === null) {
    return 'What you have logged is kept, and returns if you turn this on again.';
  }
  if (after.measure !== before.measure) {
    return after.measure === 'total'
      ? 'Your entries keep their numbers, and are now added up.'
      : 'Your entries keep their numbers, and only the latest one counts.';
  }
  if ((after.unit ?? '') === (before.unit ?? '')) return null;
  return 'Your entries keep their numbers: nothing is converted to the new unit.';
}
