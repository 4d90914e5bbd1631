import { countExtraDays } from './occurrences';
import {
  listFollowingExceptions,
  listScopes,
  setStartDate,
  toException,
  toSingleEvent,
  type EditScope,
  type EventTarget,
} from './target';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import { listChangedFields, pickFields } from '../records/tables';
import type { CalendarEvent } from '../records/types';
import { findNearestPatternDate } from '../recurrence/anchor';
import { moveRule } from '../recurrence/choices';
import { continueRule, endRuleBefore, isOccurrenceDate } from '../recurrence/expand';
import { formatRule, parseRule } from '../recurrence/rule';

const DETAIL_FIELDS = ['title', 'note', 'location', 'remind_min'] as const;

function hasSameTiming(left: CalendarEvent, right: CalendarEvent): boolean {
  return (
    left.start_time === right.start_time &&
    left.end_time === right.end_time &&
    countExtraDays(left) === countExtraDays(right)
  );
}

/** Copies onto `row` what changed from `before` to `after`, except the start date and the rule. */
function applyChanges(row: CalendarEvent, before: CalendarEvent, after: CalendarEvent) {
  const fields: string[] = DETAIL_FIELDS.filter((field) => before[field] !== after[field]);
  if (!hasSameTiming(before, after)) fields.push('all_day', 'start_time', 'end_time', 'end_date');
  return { ...row, ...pickFields(setStartDate(after, row.date), fields) };
}

function changesRule({ draft }: EventTarget, edited: CalendarEvent): boolean {
  const movedRule = draft.rrule && moveRule(draft.rrule, draft.date, edited.date);
  return edited.rrule !== draft.rrule && edited.rrule !== movedRule;
}

function removeRuleEnd(rrule: string | null): string | null {
  const rule = rrule === null ? null : parseRule(rrule);
  return rule && formatRule({ ...rule, until: null, count: null });
}

/** Whether the edit moves no occurrence. It may still lengthen or shorten the series. */
function keepsDates({ draft }: EventTarget, edited: CalendarEvent): boolean {
  return edited.date === draft.date && removeRuleEnd(edited.rrule) === removeRuleEnd(draft.rrule);
}

/** The date on which the edited series generates the edited occurrence. */
function getAnchorDate(target: EventTarget, edited: CalendarEvent): LocalDate {
  return keepsDates(target, edited) ? target.originalDate : edited.date;
}

/** One occurrence has no rule of its own, and a whole series cannot move to a day its rule skips. */
export function listEditScopes(target: EventTarget, edited: CalendarEvent): EditScope[] {
  const scopes = listScopes(target);
  const { rrule, date } = edited;
  const leavesPattern =
    scopes.includes('following') &&
    rrule !== null &&
    date !== target.draft.date &&
    findNearestPatternDate(rrule, date, date) !== date;
  return scopes.filter(
    (scope) =>
      !(scope === 'this' && changesRule(target, edited)) && !(scope === 'all' && leavesPattern),
  );
}

/**
 * Attaches `exceptions` to the edited `series`. Each keeps what it had overridden and inherits the
 * rest. One whose date the series no longer generates moves with the series, or else is deleted.
 */
function transferExceptions(
  exceptions: readonly CalendarEvent[],
  series: CalendarEvent,
  target: EventTarget,
  edited: CalendarEvent,
): Mutation[] {
  const dayShift = countDaysBetween(target.originalDate, getAnchorDate(target, edited));
  const isInSeries = (date: LocalDate) =>
    series.rrule !== null && isOccurrenceDate(series.rrule, series.date, date);

  const transferred = exceptions.flatMap((exception) => {
    const previousDate = exception.original_date ?? exception.date;
    const shiftedDate = addDays(previousDate, dayShift);
    if (previousDate === target.originalDate) {
      return isInSeries(shiftedDate) ? toException(edited, series.id, shiftedDate) : [];
    }
    const originalDate = [previousDate, shiftedDate].find(isInSeries);
    if (!originalDate) return [];

    const date = exception.date === exception.original_date ? originalDate : exception.date;
    const event = applyChanges(setStartDate(series, date), target.root, exception);
    return toException({ ...event, cancelled: exception.cancelled }, series.id, originalDate);
  });

  const keptIds = new Set(transferred.map(({ id }) => id));
  return [
    ...exceptions.filter(({ id }) => !keptIds.has(id)).map(({ id }) => deleteRow('events', id)),
    ...transferred.map((exception) => putRow('events', exception)),
  ];
}

/** The start of the whole series once the edited occurrence has its new date or rule. */
function getEditedStart(target: EventTarget, edited: CalendarEvent, rrule: string): LocalDate {
  const { root, originalDate } = target;
  if (keepsDates(target, edited)) return root.date;
  if (originalDate === root.date) return edited.date;

  const shiftedStart = addDays(root.date, countDaysBetween(originalDate, edited.date));
  return findNearestPatternDate(rrule, edited.date, shiftedStart) ?? edited.date;
}

function editAll(target: EventTarget, edited: CalendarEvent): Mutation[] {
  const { root, exceptions, draft } = target;
  const { rrule } = edited;
  const series = rrule
    ? setStartDate(
        { ...applyChanges(root, draft, edited), rrule },
        getEditedStart(target, edited, rrule),
      )
    : toSingleEvent(edited, root.id);
  return [putRow('events', series), ...transferExceptions(exceptions, series, target, edited)];
}

/** An unedited COUNT covers the whole series, so the second half keeps only what remains of it. */
function getFollowingRule(target: EventTarget, rootRule: string, editedRule: string): string {
  const rule = parseRule(editedRule);
  if (!rule?.count || rule.count !== parseRule(rootRule)?.count) return editedRule;
  const remainder = parseRule(continueRule(rootRule, target.root.date, target.originalDate));
  return formatRule({ ...rule, count: remainder?.count ?? null });
}

function editFollowing(target: EventTarget, edited: CalendarEvent, newId: Id): Mutation[] {
  const { root, originalDate, draft } = target;
  if (root.rrule === null || originalDate <= root.date) return editAll(target, edited);

  const series = edited.rrule
    ? {
        ...setStartDate(applyChanges(root, draft, edited), getAnchorDate(target, edited)),
        id: newId,
        rrule: getFollowingRule(target, root.rrule, edited.rrule),
      }
    : toSingleEvent(edited, newId);
  return [
    updateRow('events', root.id, { rrule: endRuleBefore(root.rrule, originalDate) }),
    putRow('events', series),
    ...transferExceptions(listFollowingExceptions(target), series, target, edited),
  ];
}

function editOne({ root, originalDate }: EventTarget, edited: CalendarEvent): Mutation[] {
  if (root.rrule !== null) return [putRow('events', toException(edited, root.id, originalDate))];
  const patch = pickFields(edited, listChangedFields('events', root, edited));
  return [updateRow('events', root.id, patch)];
}

/** Saves `edited`, a valid edit of `target.draft`. `newId` names the second half of a split. */
export function editEvent(
  target: EventTarget,
  edited: CalendarEvent,
  scope: EditScope,
  newId: Id,
): Mutation[] {
  if (scope === 'this' || target.root.rrule === null) return editOne(target, edited);
  return scope === 'all' ? editAll(target, edited) : editFollowing(target, edited, newId);
}

/** Moves one occurrence to `date`, and leaves the rest of its series unchanged. */
export function moveEvent(target: EventTarget, date: LocalDate): Mutation[] {
  return date === target.draft.date ? [] : editOne(target, setStartDate(target.draft, date));
}
