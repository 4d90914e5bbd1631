import { addImpliedParts, getPeriodIndex, listPeriodDays } from './periods';
import { formatRule, parseRule } from './rule';
import { fromEpochDay, toEpochDay, type LocalDate } from '../dates/localDate';

/** The same series, written so that its days no longer depend on `start`. */
export function makeRuleExplicit(rrule: string, start: LocalDate): string {
  const rule = parseRule(rrule);
  return rule ? formatRule(addImpliedParts(rule, toEpochDay(start))) : rrule;
}

/**
 * Extends the pattern of the series that starts on `anchor` in both directions, and returns its
 * date nearest to `target`. Returns null if the pattern selects nothing around `target`.
 */
export function findNearestPatternDate(
  rrule: string,
  anchor: LocalDate,
  target: LocalDate,
): LocalDate | null {
  const parsedRule = parseRule(rrule);
  if (!parsedRule) return null;

  const targetDay = toEpochDay(target);
  const rule = addImpliedParts(parsedRule, toEpochDay(anchor));
  const anchorIndex = getPeriodIndex(rule, toEpochDay(anchor));
  const stepCount = Math.round((getPeriodIndex(rule, targetDay) - anchorIndex) / rule.interval);
  const [nearestDay] = [stepCount + 1, stepCount, stepCount - 1]
    .flatMap((steps) => listPeriodDays(rule, anchorIndex + steps * rule.interval))
    .sort((left, right) => Math.abs(left - targetDay) - Math.abs(right - targetDay));
  return nearestDay === undefined ? null : fromEpochDay(nearestDay);
}
