import type { LocalDate } from '../dates/localDate';
import type { Goal } from '../records/types';
import type { FieldErrors } from '../records/validation';

/** The rules for an entry of `goal` that its schema cannot check. The messages are for users. */
export function validateEntry(
  goal: Goal,
  { date, amount }: { date: LocalDate; amount: number | null },
  today: LocalDate,
): FieldErrors {
  return {
    ...(date > today && { date: 'Choose today or an earlier day.' }),
    ...(goal.measure === 'total' && amount === 0 && { amount: 'Enter a number other than zero.' }),
  };
}
