import { dequal } from 'dequal/lite';

import { moveSeries } from './reviseSeries';
import { findFollowingSlot, getDraftRule, type SeriesTarget } from './target';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { getPatternKey } from '../recurrence/anchor';
import type { SeriesMove } from '../recurrence/move';
import { getRuleEnd } from '../recurrence/rule';

/** The move of the series that takes the target to `date`. */
export function getSeriesMove({ exception, draft }: SeriesTarget, date: LocalDate): SeriesMove {
  return { from: exception.base.date, dayCount: countDaysBetween(draft.date, date) };
}

/** The rule that the editor shows once the target's date, and nothing else, is changed to `date`. */
export function getMovedRule(target: SeriesTarget, date: LocalDate): string | null {
  const { series, exception, draft } = target;
  if (date === draft.date) return draft.rrule;

  const from = findFollowingSlot(target);
  const moved = from && moveSeries(series, from, getSeriesMove(target, date));
  return moved
    ? getDraftRule(moved, from.originalDate, date)
    : getDraftRule(series, exception.row.original_date, date);
}

/** What the user changed in the repeat, beyond what follows from moving the target to `date`. */
export function getRuleChanges(target: SeriesTarget, rrule: string, date: LocalDate) {
  const movedRule = getMovedRule(target, date) ?? rrule;
  return {
    changesPattern: getPatternKey(rrule, date) !== getPatternKey(movedRule, date),
    changesEnd: !dequal(getRuleEnd(rrule), getRuleEnd(movedRule)),
  };
}
