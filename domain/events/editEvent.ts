import { dequal } from 'dequal/lite';

import { moveEventFields } from './eventFields';
import { flattenSeries } from './flatten';
import { findFirstOccurrence, getFirstPart, listOccurrences } from './occurrences';
import {
  copyProperties,
  isOverride,
  listChangedProperties,
  setCancelled,
  setStartDate,
} from './overrides';
import { planEdit } from './planEdit';
import { getMovedRule, getRuleChanges } from './ruleChanges';
import { diffSeries, listOverrides, putOverride, type Series } from './series';
import {
  listScopes,
  rebaseTarget,
  type EditScope,
  type EventTarget,
  type SeriesTarget,
  type SingleTarget,
} from './target';
import { addDays, getEarliestDate, MIN_DATE, type LocalDate } from '../dates/localDate';
import { buildEditMutation, type Mutation } from '../records/mutations';
import type { CalendarEvent } from '../records/types';
import { mergeLines } from '../sync/mergeSequences';

// In this module `edited` is a valid edit of `target.draft`, whose date changes only through
// `moveEventFields`.

function listDatesBefore(series: Series, date: LocalDate): LocalDate[] {
  return listOccurrences([series.root, ...listOverrides(series)], { start: MIN_DATE, end: date })
    .map((occurrence) => getFirstPart(occurrence).date)
    .filter((startDate) => startDate < date);
}

/** An end belongs to the whole series, so a new one can add or drop dates before "following". */
function canEditWithScope(target: SeriesTarget, edited: CalendarEvent, scope: EditScope): boolean {
  const plan = planEdit(target, edited, scope);
  if (!plan || scope !== 'following') return plan !== null;
  const firstDate = getEarliestDate(target.draft.date, edited.date);
  return dequal(listDatesBefore(target.series, firstDate), listDatesBefore(plan.series, firstDate));
}

/** The scopes with which `edited` can be saved. */
export function listEditScopes(target: EventTarget, edited: CalendarEvent): EditScope[] {
  return listScopes(target).filter(
    (scope) => !target.series || canEditWithScope(target, edited, scope),
  );
}

/** The changed occurrences that saving `edited` with `scope` would delete, by date. */
export function listDroppedOccurrences(
  target: EventTarget,
  edited: CalendarEvent,
  scope: EditScope,
): CalendarEvent[] {
  return (target.series && planEdit(target, edited, scope)?.dropped) ?? [];
}

/** The overrides of a former series show as single events. A newer edit restores a cancelled one. */
function editSingleEvent(target: SingleTarget, edited: CalendarEvent): Mutation {
  const row = isOverride(edited) ? setCancelled(edited, false) : edited;
  return buildEditMutation('events', target.draft, row);
}

/**
 * An edit of following restores no occurrence that another device has deleted. On the last one it
 * also counts as a direct edit, which does, because no other occurrence could show it.
 */
function markLastOccurrence(target: SeriesTarget): SeriesTarget {
  const { series, exception, draft } = target;
  if (findFirstOccurrence(flattenSeries(series), addDays(draft.end_date ?? draft.date, 1))) {
    return target;
  }
  return rebaseTarget(target, putOverride(series, setCancelled(exception.row, false)));
}

/** `scope` must be one of `listEditScopes`. */
export function editEvent(
  target: EventTarget,
  edited: CalendarEvent,
  scope: EditScope,
): Mutation[] {
  if (!target.series) return [editSingleEvent(target, edited)];
  const plan = planEdit(scope === 'following' ? markLastOccurrence(target) : target, edited, scope);
  if (!plan) throw new RangeError(`The scope "${scope}" is not available for this edit.`);
  return diffSeries(target.series, plan.series);
}

/** The scopes with which the target can move to `date`. A move drops no occurrence. */
export function listMoveScopes(target: EventTarget, date: LocalDate): EditScope[] {
  return listEditScopes(target, moveEventFields(target.draft, date, target));
}

/** `scope` must be one of `listMoveScopes`, which always has "this". */
export function moveEvent(target: EventTarget, date: LocalDate, scope: EditScope): Mutation[] {
  return editEvent(target, moveEventFields(target.draft, date, target), scope);
}

/** The same edit for `series`, a later state of the target's series. Unedited values follow it. */
export function rebaseEdit(target: SeriesTarget, edited: CalendarEvent, series: Series) {
  const current = rebaseTarget(target, series);
  const event = copyProperties(current.draft, edited, listChangedProperties(target.draft, edited));
  const changes = edited.rrule && getRuleChanges(target, edited.rrule, edited.date);
  const keepsRule = changes && !changes.changesPattern && !changes.changesEnd;
  const rrule = keepsRule ? getMovedRule(current, event.date) : edited.rrule;
  const note = mergeLines(target.draft.note ?? '', current.draft.note ?? '', edited.note ?? '');
  return { target: current, edited: { ...event, rrule, note: note || null } };
}

/** Up to `limit` dates that would follow the target once it has `rrule` and `date`. */
export function listNextDates(
  target: SeriesTarget,
  rrule: string,
  date: LocalDate,
  limit: number,
): LocalDate[] {
  const edited = { ...setStartDate(target.draft, date), rrule };
  const plan = planEdit(target, edited, 'following') ?? planEdit(target, edited, 'all');
  const rows = flattenSeries(plan?.series ?? target.series).map((row) => ({
    ...row,
    end_date: null,
  }));
  const dates: LocalDate[] = [];
  while (dates.length < limit) {
    const next = findFirstOccurrence(rows, addDays(dates.at(-1) ?? edited.date, 1));
    if (!next) break;
    dates.push(next.date);
  }
  return dates;
}
