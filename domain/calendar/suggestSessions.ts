import { isEventItem, isFreeEvent, isItemDone, type CalendarItem } from './items';
import { hasSessionOn, listOpenQuotas, moveSession, type WeekContext } from './sessions';
import { countBookedMinutes } from './timeline';
import { sumBy } from '../collections';
import type { Instant } from '../dates/instant';
import { addDays, listDates, type LocalDate } from '../dates/localDate';
import type { Mutation } from '../records/mutations';
import type { RoutineLog } from '../routines/routineLog';

const ASSUMED_SESSION_MINUTES = 60;
const ASSUMED_TODO_MINUTES = 15;

/** For each day of an event that spans days, such as a trip. A single all-day event takes none. */
const ASSUMED_SPAN_MINUTES = 240;

/** Two sessions of a routine that are `dayCount` days apart cost as much as `minutes` of load. */
const PROXIMITY_COSTS = [
  { dayCount: 1, minutes: 360 },
  { dayCount: 2, minutes: 20 },
];

/** The minutes that the events, open to-dos and open sessions among `items` take on `date`. */
export function estimateLoad(items: readonly CalendarItem[], date: LocalDate): number {
  const assumedMinutes = sumBy(items, (item) => {
    if (isItemDone(item) || isFreeEvent(item)) return 0;
    if ('todo' in item) return item.todo.duration_min ?? ASSUMED_TODO_MINUTES;
    if (item.kind === 'session') return ASSUMED_SESSION_MINUTES;
    const isSpan = isEventItem(item) && item.occurrence.lastDate > item.occurrence.date;
    return isSpan ? ASSUMED_SPAN_MINUTES : 0;
  });
  return countBookedMinutes(items.filter(isEventItem), date) + assumedMinutes;
}

/** In lexicographic order. */
function listCombinations(dates: readonly LocalDate[], size: number): LocalDate[][] {
  if (size === 0) return [[]];
  return dates.flatMap((date, index) =>
    listCombinations(dates.slice(index + 1), size - 1).map((rest) => [date, ...rest]),
  );
}

function sumProximityCosts(dates: readonly LocalDate[]): number {
  return sumBy(
    PROXIMITY_COSTS,
    ({ dayCount, minutes }) =>
      minutes * dates.filter((date) => dates.includes(addDays(date, dayCount))).length,
  );
}

/**
 * Plans every open session of the week, with one mutation each. Routine by routine, it takes the
 * dates with the lowest sum of load and proximity costs, and the earliest of equal choices.
 */
export function suggestSessions(
  logs: readonly RoutineLog[],
  initialLoads: ReadonlyMap<LocalDate, number>,
  context: WeekContext,
  now: Instant,
): Mutation[] {
  const loads = new Map(initialLoads);
  const getLoad = (date: LocalDate) => loads.get(date) ?? 0;
  const nearbyDates = listDates({
    start: addDays(context.week.start, -PROXIMITY_COSTS.length),
    end: addDays(context.week.end, PROXIMITY_COSTS.length),
  });
  const mutations: Mutation[] = [];

  for (const log of logs) {
    const sessionDates = nearbyDates.filter((date) => hasSessionOn(log, date));
    const getCost = (dates: LocalDate[]) =>
      sumBy(dates, getLoad) + sumProximityCosts([...sessionDates, ...dates]);

    for (const quota of listOpenQuotas(log, context)) {
      const bestDates = listCombinations(quota.dates, quota.count).reduce((best, dates) =>
        getCost(dates) < getCost(best) ? dates : best,
      );
      for (const date of bestDates) {
        sessionDates.push(date);
        loads.set(date, getLoad(date) + ASSUMED_SESSION_MINUTES);
        mutations.push(...moveSession(log, null, date, now));
      }
    }
  }
  return mutations;
}
