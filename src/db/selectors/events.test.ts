import { groupBy } from '@domain/collections';
import { updateRow } from '@domain/records/mutations';

import { buildEvent } from '../../../test/support/rows';
import { buildException, SeriesCalendar } from '../../../test/support/SeriesCalendar';
import { EMPTY_RECORDS, getBucketKey } from '../buckets';
import { selectAgendaMatches } from './agenda';
import {
  selectCurrentTarget,
  selectDayOccurrences,
  selectEventCount,
  selectEventList,
  selectEventTarget,
  selectHasEvents,
} from './events';
import { searchRecords } from './search';

const single = buildEvent({ date: '2027-01-12', start_time: '08:00' });
const series = buildEvent({ title: 'Choir', date: '2027-01-04', rrule: 'FREQ=WEEKLY' });
const exception = buildException(series, '2027-01-11', { date: '2027-01-12' });

function buildState(events) {
  const buckets = [...groupBy(events, (event) => getBucketKey('events', event))].map(
    ([key, rows]) => [key, Object.fromEntries(rows.map((row) => [row.id, row]))],
  );
  return { records: { ...EMPTY_RECORDS, events: Object.fromEntries(buckets) } };
}

const state = buildState([series, exception, single]);

test('a day merges single events and series by time', () => {
  const ids = selectDayOccurrences(state, '2027-01-12').map(({ event }) => event.id);
  expect(ids).toEqual([single.id, exception.id]);
});

test('a series with an exception is listed and counted once', () => {
  expect(selectEventList(state, '2027-01-07')).toHaveLength(2);
  expect(selectEventCount(state)).toBe(2);
});

test('the id of an exception resolves to its occurrence of the series', () => {
  expect(selectEventTarget(state, exception.id, exception.date)).toMatchObject({
    series: { root: series },
    exception: { row: exception },
    draft: { date: '2027-01-12' },
  });
});

test('a date on which the series does not occur resolves to its next occurrence', () => {
  expect(selectEventTarget(state, series.id, '2027-01-20').draft.date).toBe('2027-01-25');
});

test('a target follows its occurrence to an earlier date with a new repeat', () => {
  const calendar = SeriesCalendar.create();
  const target = calendar.getTarget('02-15');
  calendar.edit('02-15', 'all', { date: '2027-02-12', rrule: 'FREQ=WEEKLY;INTERVAL=2' });
  expect(selectCurrentTarget(calendar.store.getState(), target).draft.date).toBe('2027-02-12');
});

describe('a changed occurrence whose series lost its repeat on another device', () => {
  function createCalendar() {
    const calendar = SeriesCalendar.create();
    const rootId = calendar.rows[0].id;
    calendar.edit('02-15', 'this', { title: 'Concert' });
    calendar.commit([updateRow('events', rootId, { rrule: null })]);
    return calendar;
  }

  test('is in the list of its day', () => {
    const occurrences = selectDayOccurrences(createCalendar().store.getState(), '2027-02-15');
    expect(occurrences).toMatchObject([{ event: { title: 'Concert' } }]);
  });

  test('is counted as an event of its own', () => {
    expect(selectEventCount(createCalendar().store.getState())).toBe(2);
  });

  test('stays when the former series is deleted', () => {
    const calendar = createCalendar();
    calendar.delete('02-01', 'this');
    expect(calendar.listValues('title')).toEqual(['Concert']);
  });

  test('leaves no event once it and the former series are deleted', () => {
    const calendar = createCalendar();
    calendar.delete('02-01', 'this');
    calendar.delete('02-15', 'this');
    expect(selectHasEvents(calendar.store.getState())).toBe(false);
  });

  test('leaves no target for the deleted former series', () => {
    const calendar = createCalendar();
    const { id, date } = calendar.getTarget('02-01').draft;
    calendar.delete('02-01', 'this');
    expect(selectEventTarget(calendar.store.getState(), id, date)).toBeUndefined();
  });
});

describe('lists agree with the calendar', () => {
  const TODAY = '2027-01-09';
  const createMonthlyCalendar = () =>
    SeriesCalendar.create({ title: 'Rent', date: '2027-01-15', rrule: 'FREQ=MONTHLY;COUNT=3' });
  const listEventDates = ({ store }) =>
    selectEventList(store.getState(), TODAY).map(({ date }) => date);
  const searchAgenda = ({ store }, query) =>
    selectAgendaMatches(store.getState(), TODAY, query).days.map(({ date }) => date);
  const searchTitles = ({ store }, term) =>
    searchRecords(store.getState().records, [term]).flatMap(({ results }) =>
      results.map(({ row }) => row.title),
    );

  test('on a next occurrence that was moved', () => {
    const calendar = createMonthlyCalendar();
    calendar.move('01-15', '01-14');
    expect(listEventDates(calendar)).toEqual(['2027-01-14']);
    expect(searchAgenda(calendar, 'rent')).toEqual(['2027-01-14']);
    expect(searchTitles(calendar, 'rent')).toEqual(['Rent']);
  });

  test('on a renamed occurrence', () => {
    const calendar = createMonthlyCalendar();
    calendar.edit('02-15', 'this', { title: 'Deposit' });
    expect(searchAgenda(calendar, 'deposit')).toEqual(['2027-02-15']);
    expect(searchTitles(calendar, 'deposit')).toEqual(['Deposit']);
  });

  test('on a title whose every occurrence was deleted', () => {
    const calendar = createMonthlyCalendar();
    calendar.edit('02-15', 'following', { title: 'Deposit' });
    calendar.delete('01-15', 'this');
    expect(listEventDates(calendar)).toEqual(['2027-02-15']);
    expect(searchAgenda(calendar, 'rent')).toEqual([]);
    expect(searchTitles(calendar, 'rent')).toEqual([]);
  });

  test('on a series whose every occurrence is cancelled', () => {
    const once = { ...series, rrule: 'FREQ=WEEKLY;COUNT=1' };
    const emptyState = buildState([once, buildException(once, once.date, { cancelled: true })]);
    expect(selectEventList(emptyState, TODAY)).toEqual([]);
    expect(selectEventCount(emptyState)).toBe(0);
  });
});
