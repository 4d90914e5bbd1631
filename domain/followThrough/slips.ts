import { addDays, DAYS_PER_WEEK, type LocalDate, type WeekStart } from '../dates/localDate';
import type { Id } from '../records/ids';
import { updateRow, type Mutation } from '../records/mutations';
import type { Routine } from '../records/types';
import { countExpectedChecks } from '../routines/expectation';
import type { Frequency } from '../routines/frequency';
import { findCheckBefore, getLifetimeLog, type RoutineLog } from '../routines/routineLog';
import { isSlipping } from '../routines/slipping';

/** One day off would hardly ease a daily routine. */
const MAX_EASIER_WEEKLY_COUNT = 5;

function countMissesSinceLastCheck(routineLog: RoutineLog, today: LocalDate): number {
  const log = getLifetimeLog(routineLog);
  const lastCheckDate = findCheckBefore(log, today);
  const start = lastCheckDate ? addDays(lastCheckDate, 1) : log.activeRange.start;
  return countExpectedChecks(log, { start, end: addDays(today, -1) });
}

/** The routine that has missed the most since its last check comes first. */
export function listSlippingLogs(
  logs: readonly RoutineLog[],
  today: LocalDate,
  weekStart: WeekStart,
): RoutineLog[] {
  return logs
    .filter((log) => isSlipping(log, today, weekStart))
    .sort(
      (left, right) =>
        countMissesSinceLastCheck(right, today) - countMissesSinceLastCheck(left, today),
    );
}

function buildQuotas(freq_type: 'weekly_n' | 'monthly_n', counts: number[]): Frequency[] {
  return [...new Set(counts)].map((freq_count) => ({ freq_type, freq_count, weekdays: null }));
}

/** Up to three lower frequencies, in descending order. Once a month has none. */
export function listEasierFrequencies({ freq_type, freq_count, weekdays }: Frequency): Frequency[] {
  const count = freq_count ?? weekdays?.length ?? DAYS_PER_WEEK;
  const halfCount = Math.floor(count / 2);
  if (freq_type === 'monthly_n') return count > 1 ? buildQuotas('monthly_n', [halfCount, 1]) : [];
  if (count === 1) return buildQuotas('monthly_n', [2, 1]);
  return buildQuotas('weekly_n', [Math.min(count - 1, MAX_EASIER_WEEKLY_COUNT), halfCount, 1]);
}

/** Half the daily amount, rounded up to a whole number. Null if that is no less. */
export function findEasierAmount({ daily_amount }: Routine): number | null {
  return daily_amount !== null && daily_amount > 1 ? Math.ceil(daily_amount / 2) : null;
}

export function dismissSlip(userId: Id, today: LocalDate): Mutation {
  return updateRow('users', userId, { slip_dismissed_on: today });
}
