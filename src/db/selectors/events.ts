import { weakMapMemoize } from '@reduxjs/toolkit';

import { sumBy } from '@domain/collections';
import {
  getMonth,
  getMonthRange,
  listMonths,
  type DateRange,
  type LocalDate,
  type Month,
} from '@domain/dates/localDate';
import { getLatestReminder } from '@domain/events/eventFields';
import {
  compareOccurrences,
  groupOccurrencesByDate,
  listEntryRows,
  listGoalOccurrences,
  listOccurrences,
  listRepresentativeOccurrences,
  type Occurrence,
} from '@domain/events/occurrences';
import { isOverride } from '@domain/events/overrides';
import type { Series } from '@domain/events/series';
import { findEventTarget, getOccurrenceRowId, type EventTarget } from '@domain/events/target';
import { buildEventTemplates, type EventTemplates } from '@domain/events/templates';
import { trackTarget } from '@domain/events/trackTarget';
import type { Id } from '@domain/records/ids';
import { MULTI_DATE_EVENTS_BUCKET } from '@domain/records/registry';
import type { CalendarEvent } from '@domain/records/types';

import type { TableBuckets } from '../buckets';
import type { RootState } from '../store';
import { selectActiveGoals } from './goals';
import { selectBucketRows, selectRow, selectRows } from './rows';

type Events = readonly CalendarEvent[];

const NO_OCCURRENCES: readonly Occurrence[] = [];

function selectMultiDateEvents(state: RootState): Events {
  return selectBucketRows(state, 'events', MULTI_DATE_EVENTS_BUCKET);
}

const expandMonth = weakMapMemoize((events: Events, month: Month) =>
  listOccurrences(events, getMonthRange(`${month}-01`)),
);

const groupMonth = weakMapMemoize((multiDateEvents: Events, monthEvents: Events, month: Month) => {
  const occurrences = [...expandMonth(multiDateEvents, month), ...expandMonth(monthEvents, month)];
  return groupOccurrencesByDate(occurrences.sort(compareOccurrences), getMonthRange(`${month}-01`));
});

/** All-day events first, then by time. Expands only the month of `date`, once. */
export function selectDayOccurrences(state: RootState, date: LocalDate): readonly Occurrence[] {
  const month = getMonth(date);
  const monthEvents = selectBucketRows(state, 'events', month);
  return groupMonth(selectMultiDateEvents(state), monthEvents, month).get(date) ?? NO_OCCURRENCES;
}

const expandRange = weakMapMemoize(
  (buckets: TableBuckets<'events'>, start: LocalDate, end: LocalDate) => {
    const bucketKeys = [MULTI_DATE_EVENTS_BUCKET, ...listMonths({ start, end })];
    const events = bucketKeys.flatMap((key) => Object.values(buckets[key] ?? {}));
    return listOccurrences(events, { start, end });
  },
);

/** The sorted occurrences that touch `range`. The array is stable until an event changes. */
export function selectOccurrences(state: RootState, range: DateRange): readonly Occurrence[] {
  return expandRange(state.records.events, range.start, range.end);
}

const listRepresentatives = weakMapMemoize(listRepresentativeOccurrences);

/** Every event and series once: what is coming, soonest first, then the past, latest first. */
export function selectEventList(state: RootState, today: LocalDate): readonly Occurrence[] {
  return listRepresentatives(selectRows(state, 'events'), today, 'event');
}

/** As `selectEventList`, but a series appears once for each distinct text of its occurrences. */
export function selectSearchableOccurrences(
  state: RootState,
  today: LocalDate,
): readonly Occurrence[] {
  return listRepresentatives(selectRows(state, 'events'), today, 'text');
}

const getGoalOccurrences = weakMapMemoize(listGoalOccurrences);

export function selectGoalOccurrences(
  state: RootState,
  goalId: Id,
  today: LocalDate,
): readonly Occurrence[] {
  return getGoalOccurrences(selectRows(state, 'events'), goalId, today);
}

const getTemplates = weakMapMemoize(buildEventTemplates);

export function selectEventTemplates(state: RootState): EventTemplates {
  return getTemplates(selectRows(state, 'events'), selectActiveGoals(state));
}

const findLatestReminder = weakMapMemoize(getLatestReminder);

export function selectLatestReminder(state: RootState): number | null {
  return findLatestReminder(selectRows(state, 'events'));
}

const countListed = weakMapMemoize((events: Events) => listEntryRows(events, 'event').length);

/** The length of `selectEventList`, without sorting. */
export function selectEventCount(state: RootState): number {
  return sumBy(Object.keys(state.records.events), (bucketKey) =>
    countListed(selectBucketRows(state, 'events', bucketKey)),
  );
}

const findTarget = weakMapMemoize(
  (event: CalendarEvent, multiDateEvents: Events, date: LocalDate) => {
    const events = multiDateEvents.includes(event) ? multiDateEvents : [event, ...multiDateEvents];
    return findEventTarget(events, event.id, date);
  },
);

/** The occurrence of the row `id` on `date`, or else the one that lists show. */
export function selectEventTarget(
  state: RootState,
  id: Id,
  date: LocalDate,
): EventTarget | undefined {
  const event = selectRow(state, 'events', id);
  return event && findTarget(event, selectMultiDateEvents(state), date);
}

/** The series of `target` as it is now, or null if it was deleted or no longer repeats. */
export function selectCurrentSeries(state: RootState, { draft }: EventTarget): Series | null {
  return selectEventTarget(state, draft.id, draft.date)?.series ?? null;
}

/** The occurrence that `trackTarget` finds for `target`, or else the one that lists show. */
export function selectCurrentTarget(
  state: RootState,
  target: EventTarget,
  formerTarget?: EventTarget,
): EventTarget | undefined {
  const series = selectCurrentSeries(state, target);
  // An override that showed as a single event keeps its id when its series repeats again.
  if (!series || isOverride(target.draft)) {
    return selectEventTarget(state, target.draft.id, target.draft.date);
  }
  const current = trackTarget(series, target, formerTarget);
  return selectEventTarget(state, getOccurrenceRowId(current), current.draft.date);
}

export function selectHasEvents(state: RootState): boolean {
  return Object.keys(state.records.events).some(
    (bucketKey) => countListed(selectBucketRows(state, 'events', bucketKey)) > 0,
  );
}
