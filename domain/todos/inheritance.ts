import { resetChecklist } from './actions';
import { EMPTY_SCHEDULE, findNextRound, getSeriesDate } from './schedule';
import type { Instant } from '../dates/instant';
import { addDays, type LocalDate } from '../dates/localDate';
import { pickFields } from '../records/tables';
import type { Todo } from '../records/types';

const UNINHERITED_FIELDS = ['id', 'done', 'done_at', 'generated_hash', 'created_at', 'updated_at'];

/** The server knows no time zone, so it takes the date near `doneAt` that explains `nextDate`. */
function inferCompletionDate(round: Todo, doneAt: Instant, nextDate: LocalDate): LocalDate {
  const utcDate = doneAt.slice(0, 'YYYY-MM-DD'.length);
  const dates = [0, -1, 1].map((dayCount) => addDays(utcDate, dayCount));
  return dates.find((date) => findNextRound(round, date)?.due_date === nextDate) ?? utcDate;
}

/**
 * What `successor` inherits from the done round `after` (`values`), and from its earlier version
 * `before` (`base`). `generatedDate` is the due date with which `successor` was generated.
 */
export function getInheritedValues(
  before: Todo,
  after: Todo,
  successor: Todo,
  generatedDate: LocalDate | undefined,
): { base: Partial<Todo>; values: Partial<Todo> } {
  function getDates(round: Todo): Partial<Todo> {
    if (!generatedDate || !round.due_date) return EMPTY_SCHEDULE;
    // A round that was skipped to its successor's date, or past it, has the dates of the next round.
    const isSkipped = (getSeriesDate(round) ?? '') >= generatedDate;
    if (isSkipped) return {};
    // `after.done_at` can be from another device's later completion of the same round.
    const completedOn = inferCompletionDate(before, successor.created_at, generatedDate);
    const lastRound = { due_date: generatedDate, rrule: null, series_date: null };
    return findNextRound(round, completedOn) ?? lastRound;
  }

  function getValues(round: Todo): Partial<Todo> {
    const fields = Object.keys(round).filter((field) => !UNINHERITED_FIELDS.includes(field));
    return { ...pickFields(round, fields), ...getDates(round), checklist: resetChecklist(round) };
  }

  return { base: getValues(before), values: getValues(after) };
}
