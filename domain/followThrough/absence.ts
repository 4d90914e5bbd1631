import { resolveInstant, toLocalDate, type Instant } from '../dates/instant';
import {
  addDays,
  countDaysBetween,
  getLatestDate,
  isInRange,
  MIN_DATE,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import type { Goal, Row, TableName, Todo } from '../records/types';
import { getPeriodCount } from '../routines/dueRule';
import { getExpectation } from '../routines/expectation';
import { isLoggedDay } from '../routines/routineDays';
import { isCheckedOn, isEndedByGoal, type RoutineLog } from '../routines/routineLog';

const MIN_ABSENCE_DAY_COUNT = 4;

/** An absence is reported on the day of the return and the two days after it. */
export const RETURN_DAY_COUNT = 3;

type DateGetters = {
  [Table in TableName]: (rows: readonly Row<Table>[], today: LocalDate) => (LocalDate | null)[];
};

/** Converts one instant for each returned date, because `toLocalDate` is slow for a whole table. */
function listLatestLocalDates(instants: (Instant | null)[], today: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  let bound = resolveInstant(today, '00:00');
  for (const instant of instants.sort().reverse()) {
    if (instant === null || instant >= bound) continue;
    const date = toLocalDate(instant);
    dates.push(date);
    if (dates.length === RETURN_DAY_COUNT) break;
    bound = resolveInstant(date, '00:00');
  }
  return dates;
}

function listCreationDates(rows: readonly { created_at: Instant }[], today: LocalDate) {
  const instants = rows.map(({ created_at }) => created_at);
  return listLatestLocalDates(instants, today);
}

/** For rows that the user adds to after their creation. */
function listWriteDates(rows: readonly Row[], today: LocalDate) {
  const instants = rows.flatMap(({ created_at, updated_at }) => [created_at, updated_at]);
  return listLatestLocalDates(instants, today);
}

function listDoneDates(todos: readonly Todo[], today: LocalDate) {
  const instants = todos.map(({ done_at }) => done_at);
  return listLatestLocalDates(instants, today);
}

/**
 * The dates on which the user recorded something, or at least the latest ones. A row's own `date`
 * does not count, because a row for a day of an absence can be written after the return.
 */
const ACTIVITY_DATE_GETTERS: DateGetters = {
  users: (users) => users.map((user) => user.absence_dismissed_on),
  visions: listCreationDates,
  vision_reviews: listCreationDates,
  goals: listWriteDates,
  goal_entries: listCreationDates,
  routines: listCreationDates,
  routine_checks: listCreationDates,
  routine_days: (days, today) => listWriteDates(days.filter(isLoggedDay), today),
  breaks: listCreationDates,
  events: listCreationDates,
  todo_lists: listCreationDates,
  todos: (todos, today) => [...listCreationDates(todos, today), ...listDoneDates(todos, today)],
  diary_entries: listWriteDates,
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
  return listLatestDates(ACTIVITY_DATE_GETTERS[table](rows, today), today);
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

/** Whether `findInactiveRange` is null for `activityDates` together with any further dates. */
export function excludesInactiveRange(
  activityDates: readonly LocalDate[],
  today: LocalDate,
): boolean {
  return findInactiveRange([MIN_DATE, ...activityDates], today) === null;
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
  if (isEndedByGoal(log)) return false;
  const start = getLatestDate(range.start, log.activeRange.start);
  for (let date = start; date <= range.end; date = addDays(date, 1)) {
    if (isMissedOn(log, date, today, weekStart)) return true;
  }
  return false;
}

/**
 * Whether `date` was missed without any check. On the day before an inactive range, that happens if
 * the user only recorded something else, such as a check for the previous day.
 */
export function isWhollyMissed(
  logs: readonly RoutineLog[],
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): boolean {
  return (
    !logs.some((log) => isCheckedOn(log, date)) &&
    logs.some((log) => hasMissedDay(log, { start: date, end: date }, today, weekStart))
  );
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
