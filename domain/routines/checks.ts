import { buildAmountFields, getAmountStep, getDayAmount, listSteps } from './dayAmounts';
import { updateRoutineDay, writeRoutineDay } from './routineDays';
import { canCheckOn, isCheckedOn, listDayIds, type RoutineLog } from './routineLog';
import { sumAmounts } from '../amounts/amounts';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { MAX_AMOUNT } from '../records/constants';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, type Mutation } from '../records/mutations';
import type { RoutineCheck } from '../records/types';

export function buildRoutineCheck(routineId: Id, date: LocalDate, now: Instant): RoutineCheck {
  const id = deriveId(routineId, date);
  return { id, routine_id: routineId, date, created_at: now, updated_at: now };
}

export function putCheck(log: RoutineLog, date: LocalDate, now: Instant): Mutation {
  return putRow('routine_checks', buildRoutineCheck(log.routine.id, date, now));
}

function deleteChecks(log: RoutineLog, date: LocalDate): Mutation[] {
  return listDayIds(log, date).map((id) => deleteRow('routine_checks', id));
}

/** Writes the check alone, and leaves the day's amount as it is. */
export function writeCheck(
  log: RoutineLog,
  date: LocalDate,
  isChecked: boolean,
  now: Instant,
): Mutation[] {
  if (isChecked === isCheckedOn(log, date)) return [];
  if (!isChecked) return deleteChecks(log, date);
  return [putCheck(log, date, now)];
}

/**
 * Also raises the day's amount to the daily amount. Idempotent: returns no mutation if `date` is
 * already checked or cannot be checked.
 */
export function addCheck(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  if (isCheckedOn(log, date) || !canCheckOn(log, date, today)) return [];
  const checkMutations = writeCheck(log, date, true, now);
  const { daily_amount } = log.routine;
  if (daily_amount === null || getDayAmount(log, date) >= daily_amount) return checkMutations;
  const fields = buildAmountFields(log, daily_amount, listSteps(log, date));
  return [...checkMutations, ...writeRoutineDay(log, date, fields, now)];
}

/** Also clears the day's amount. */
export function removeCheck(log: RoutineLog, date: LocalDate): Mutation[] {
  const deletions = deleteChecks(log, date);
  if (getDayAmount(log, date) === 0) return deletions;
  return [...deletions, ...updateRoutineDay(log, date, buildAmountFields(log, null))];
}

/** Logs one step with the new id `stepId`, and checks the day once it reaches the daily amount. */
export function addAmountStep(
  log: RoutineLog,
  { date, stepId }: { date: LocalDate; stepId: Id },
  today: LocalDate,
  now: Instant,
): Mutation[] {
  const { daily_amount } = log.routine;
  if (daily_amount === null || !canCheckOn(log, date, today)) return [];
  const step = { id: stepId, amount: getAmountStep(daily_amount) };
  const previousAmount = getDayAmount(log, date);
  const amount = sumAmounts([previousAmount, step.amount]);
  if (amount > MAX_AMOUNT) return [];

  const fields = buildAmountFields(log, amount, [...listSteps(log, date), step]);
  // Reaching the amount checks the day anew, so that an older uncheck on another device loses.
  const needsCheck =
    amount >= daily_amount && (previousAmount < daily_amount || !isCheckedOn(log, date));
  const checkMutations = needsCheck ? [putCheck(log, date, now)] : [];
  return [...checkMutations, ...writeRoutineDay(log, date, fields, now)];
}

/** Removes the last step of `date`, and the check if the amount falls below the daily amount. */
export function removeAmountStep(log: RoutineLog, date: LocalDate, now: Instant): Mutation[] {
  const { daily_amount } = log.routine;
  const steps = listSteps(log, date);
  const lastStep = steps.at(-1);
  if (daily_amount === null || !lastStep) return [];

  const previousAmount = getDayAmount(log, date);
  const amount = sumAmounts([previousAmount, -lastStep.amount]);
  const fields = buildAmountFields(log, amount > 0 ? amount : null, steps.slice(0, -1));
  const losesCheck = previousAmount >= daily_amount && amount < daily_amount;
  const checkMutations = losesCheck ? writeCheck(log, date, false, now) : [];
  return [...checkMutations, ...writeRoutineDay(log, date, fields, now)];
}

/** Checks `today` if its amount reaches `dailyAmount`, which is about to replace a higher one. */
export function checkReachedAmount(
  log: RoutineLog,
  dailyAmount: number | null,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  const isLowered = dailyAmount !== null && dailyAmount < (log.routine.daily_amount ?? Infinity);
  const isReached = isLowered && getDayAmount(log, today) >= dailyAmount;
  return isReached && canCheckOn(log, today, today) ? writeCheck(log, today, true, now) : [];
}
