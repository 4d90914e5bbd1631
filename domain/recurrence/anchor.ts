import { addImpliedParts, getPeriodIndex, listPeriodDays } from './periods';
import { formatRule, NO_END, parseRule } from './rule';
import { fromEpochDay, toEpochDay, type LocalDate } from '../dates/localDate';

/** The same series, written so that its days no longer depend on `start`. */
export function makeRuleExplicit(rrule: string, start: LocalDate): string {
  const rule = parseRule(rrule);
  return rule ? formatRule(addImpliedParts(rule, toEpochDay(start))) : rrule;
}

/** Equal for two rules that select the same days, however they are written and whenever they end. */
export function getPatternKey(rrule: string, start: LocalDate): string {
  const parsedRule = parseRule(rrule);
  if (!parsedRule) return rrule;
  const rule = addImpliedParts(parsedRule, toEpochDay(start));
  const byDay = [...rule.byDay].sort((left, right) => left.weekday - right.weekday);
  return formatRule({ ...rule, ...NO_END, byDay, firstWeekday: 0 });
}

/**
 * Extends the pattern of the series that starts on `anchor` in both directions, and returns its
 * ascending dates in the period nearest to `target` and in the period on either side.
 */
export function listPatternDatesNear(
  rrule: string,
  anchor: LocalDate,
  target: LocalDate,
): LocalDate[] {
  const parsedRule = parseRule(rrule);
  if (!parsedRule) return [];

  const rule = addImpliedParts(parsedRule, toEpochDay(anchor));
  const anchorIndex = getPeriodIndex(rule, toEpochDay(anchor));
  const targetIndex = getPeriodIndex(rule, toEpochDay(target));
  const stepCount = Math.round((targetIndex - anchorIndex) / rule.interval);
  return [stepCount - 1, stepCount, stepCount + 1]
    .flatMap((steps) => listPeriodDays(rule, anchorIndex + steps * rule.interval))
    .map(fromEpochDay);
}

/** Whether the pattern of the series that starts on `anchor` selects `date`, whatever its end. */
export function isPatternDate(rrule: string, anchor: LocalDate, date: LocalDate): boolean {
  return listPatternDatesNear(rrule, anchor, date).includes(date);
}
