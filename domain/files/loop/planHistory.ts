import { dequal } from 'dequal/lite';

import { groupBy } from '../../collections';
import { getMonth, listMonths, type DateRange } from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import { putRow, updateRow, type Mutation } from '../../records/mutations';
import type { RoutineDayRow, TableName } from '../../records/types';
import { deriveSkipId } from '../../routines/breaks';
import { buildAmountFields } from '../../routines/dayAmounts';
import { AccountIndex } from '../AccountIndex';
import { planItem, type SourceItem, type SourceRow } from '../planItem';
import { findRowByKey } from '../rowKeys';
import type { Snapshot } from '../snapshots';
import { mapItems, type Task } from '../task';
import type { PlanContext, PlanItem } from '../types';
import type { HabitDay } from './adaptHabit';

/** One month of a habit. `snapshots` are those that the last import recorded for the same table. */
type MonthSource = { routineId: Id; days: HabitDay[]; snapshots: Record<Id, Snapshot> };

function listCheckRows({ routineId, days }: MonthSource): SourceRow[] {
  return days
    .filter(({ isChecked }) => isChecked)
    .map(({ date }) => ({
      table: 'routine_checks',
      fields: { id: deriveId(routineId, date), routine_id: routineId, date },
    }));
}

function listSkipRows({ routineId, days }: MonthSource): SourceRow[] {
  return days
    .filter(({ isSkipped }) => isSkipped)
    .map(({ date }) => {
      const id = deriveSkipId(routineId, date, []);
      const fields = { id, routine_id: routineId, start_date: date, end_date: date };
      return { table: 'breaks', fields };
    });
}

/** A day that the file no longer has is emptied rather than removed, as `writeRoutineDay` does. */
function listDayRows({ routineId, days, snapshots }: MonthSource): SourceRow[] {
  const loggedDays = days.filter(({ amount, note }) => amount !== null || note !== null);
  const emptiedDays = Object.values(snapshots).flatMap(({ date }) =>
    date && !loggedDays.some((day) => day.date === date) ? { date, amount: null, note: null } : [],
  );
  return [...loggedDays, ...emptiedDays].map(({ date, amount, note }) => ({
    table: 'routine_days',
    fields: { id: deriveId(routineId, date), date, amount, note },
    initialFields: { routine_id: routineId },
  }));
}

/** A check and a logged day share their id, so each table needs a source of its own. */
const ROW_LISTERS: [TableName, (source: MonthSource) => SourceRow[]][] = [
  ['routine_checks', listCheckRows],
  ['routine_days', listDayRows],
  ['breaks', listSkipRows],
];

/** By the routine's id, which outlasts a change of the habit's name. */
function getHistoryKey(routineId: Id, table: TableName, month: string): string {
  return `loop-history:${routineId}:${table}:${month}`;
}

/** Whether an import read the same checks for `routineId` as `days` has in its first checked month. */
export function hasSameFirstChecks(
  routineId: Id,
  days: readonly HabitDay[],
  account: AccountIndex,
): boolean {
  const checkedDates = days.filter(({ isChecked }) => isChecked).map(({ date }) => date);
  if (!checkedDates[0]) return false;

  const month = getMonth(checkedDates[0]);
  const source = account.findSource(getHistoryKey(routineId, 'routine_checks', month));
  const readDates = Object.values(source?.snapshots ?? {}).map(({ date }) => date);
  return dequal(
    readDates.sort(),
    checkedDates.filter((date) => getMonth(date) === month),
  );
}

/** A view of the account in which a day's amount merges as one value, not as a list of steps. */
export function* omitIncrements(context: PlanContext): Task<PlanContext> {
  const days = yield* mapItems(context.rows.routine_days, (day) => ({ ...day, increments: [] }));
  const rows = { ...context.rows, routine_days: days };
  return { ...context, account: new AccountIndex({ ...context, rows }) };
}

/** Completes a mutation that was planned against `omitIncrements`. */
function addIncrements(mutation: Mutation, routineId: Id): Mutation {
  if (mutation.table !== 'routine_days' || mutation.kind === 'delete') return mutation;
  const day = ('row' in mutation ? mutation.row : mutation.patch) as Partial<RoutineDayRow>;
  if (day.amount === undefined) return mutation;

  const fields = { ...day, ...buildAmountFields({ routine: { id: routineId } }, day.amount) };
  return 'row' in mutation
    ? putRow('routine_days', fields as RoutineDayRow)
    : updateRow('routine_days', mutation.id, fields);
}

/**
 * Plans the `days` of the routine in `routineItem`, as one item for each month and table. That keeps
 * each step short and each import source small. `context` must come from `omitIncrements`.
 */
export function* planHistory(
  routineItem: SourceItem,
  { days, range }: { days: readonly HabitDay[]; range: DateRange },
  context: PlanContext,
): Task<PlanItem[]> {
  const { account } = context;
  const routineId = routineItem.id;
  const daysByMonth = groupBy(days, ({ date }) => getMonth(date));
  const parts = listMonths(range).flatMap((month) =>
    ROW_LISTERS.map(([table, listRows]) => ({ month, table, listRows })),
  );

  const items = yield* mapItems(parts, ({ month, table, listRows }) => {
    const key = getHistoryKey(routineId, table, month);
    const snapshots = account.findSource(key)?.snapshots ?? {};
    const rows = listRows({ routineId, days: daysByMonth.get(month) ?? [], snapshots });
    const scopeIds = Object.keys(snapshots).filter((rowKey) => findRowByKey(rowKey, account));
    if (rows.length === 0 && scopeIds.length === 0) return [];

    const item = planItem({ ...routineItem, key, rows, scopeIds, isAdditive: true }, context);
    const mutations = item.mutations.map((mutation) => addIncrements(mutation, routineId));
    return { ...item, mutations };
  });
  return items.flat();
}
