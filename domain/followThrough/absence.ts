import { toLocalDate, type Instant } from '../dates/instant';
import {
  addDays,
  countDaysBetween,
  getLatestDate,
  isInRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import type { Goal, Row, TableName, Todo } from '../records/types';
import { getPeriodCount } from '../routines/dueRule';
import { getExpectation } from '../routines/expectation';
import { isLoggedDay } from '../routines/routineDays';
import { isCheckedOn, type RoutineLog } from '../routines/routineLog';

const MIN_ABSENCE_DAY_COUNT = 4;

/** An absence is reported on the day of the return and the two days after it. */
export const RETURN_DAY_COUNT = 3;

type DateGetters = { [Table in TableName]: (row: Row<Table>) => (LocalDate | null)[] };

const getOwnDate = ({ date }: { date: LocalDate }) => [date];
const getCreationDate = ({ created_at }: { created_at: Instant }) => [toLocalDate(created_at)];

/** The dates for which a row shows that the user recorded something. */
const ACTIVITY_DATE_GETTERS: DateGetters = {
  users: (user) => [user.absence_dismissed_on],
  visions: getCreationDate,
  vision_reviews: getOwnDate,
  goals: (goal) => [...getCreationDate(goal), goal.completed_on],
  goal_entries: getOwnDate,
  routines: getCreationDate,
  routine_checks: getOwnDate,
  routine_days: (day) => (isLoggedDay(day) ? [day.date] : []),
  breaks: getCreationDate,
  events: getCreationDate,
  todo_lists: getCreationDate,
  todos: (todo) => [...getCreationDate(todo), todo.done_at && toLocalDate(todo.done_at)],
  diary_entries: getOwnDate,
  import_sources: () => [],
  import_logs: () => [],
};

function listLatestDates(dates: readonly (LocalDate | null)[], today: LocalDate): LocalDate[] {
  const pastDates = dates.filter((date): date is LocalDate => date !== null && date < today);
  return [...new Set(pastDates)].sort().reverse().slice(0, RETURN_DAY_COUNT);
}

/** The latest dates before `today` with activity in `rows`: as many as `findInactiveRange` reads. */
export function listActivityDates<Table extends TableName>(
  table: Table,
  rows: readonly Row<Table>[],
  today: LocalDate,
): LocalDate[] {
  return listLatestDates(rows.flatMap(ACTIVITY_DATE_GETTERS[table]), today);
}

/**
 * The four or more days without activity that precede a recent return, or null. Activity since the
 * return does not hide them, so the user can check a routine before answering.
 */
export function findInactiveRange(
  activityDates: readonly LocalDate[],
  today: LocalDate,
): DateRange | null {
  let returnDate = today;
  for (const date of listLatestDates(activityDates, today)) {
    if (countDaysBetween(returnDate, today) >= RETURN_DAY_COUNT) break;
    if (countDaysBetween(date, returnDate) > MIN_ABSENCE_DAY_COUNT) {
      return { start: addDays(date, 1), end: addDays(returnDate, -1) };
    }
    returnDate = date;
  }
  return null;
}

/** A quota's day is missed if the days that remain of its whole period cannot meet the target. */
function isMissedOn(log: RoutineLog, date: LocalDate, today: LocalDate, weekStart: WeekStart) {
  const expectation = getExpectation(log, date);
  if (expectation !== 'quota') return expectation === 'check' && !isCheckedOn(log, date);
  const { period, checkCount, target } = getPeriodCount(log, date, weekStart);
  const remainingDayCount = Math.max(countDaysBetween(today, period.end) + 1, 0);
  return period.start >= log.activeRange.start && checkCount + remainingDayCount < target;
}

export function hasMissedDay(
  log: RoutineLog,
  range: DateRange,
  today: LocalDate,
  weekStart: WeekStart,
): boolean {
  if (log.goal.status !== 'active') return false;
  const start = getLatestDate(range.start, log.activeRange.start);
  for (let date = start; date <= range.end; date = addDays(date, 1)) {
    if (isMissedOn(log, date, today, weekStart)) return true;
  }
  return false;
}

/** Whether an open to-do or an active goal fell due in `range`. */
export function hasMissedDueDate(
  openTodos: readonly Todo[],
  activeGoals: readonly Goal[],
  range: DateRange,
): boolean {
  return (
    openTodos.some(({ due_date }) => due_date !== null && isInRange(due_date, range)) ||
    activeGoals.some(({ deadline }) => isInRange(deadline, range))
  );
}
