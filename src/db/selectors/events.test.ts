import { groupBy } from '@domain/collections';
import { toException } from '@domain/events/target';

import { buildEvent } from '../../../test/support/rows';
import { EMPTY_RECORDS, getBucketKey } from '../buckets';
import {
  selectDayOccurrences,
  selectEventCount,
  selectEventList,
  selectEventTarget,
} from './events';

const single = buildEvent({ date: '2027-01-12', start_time: '08:00' });
const series = buildEvent({ title: 'Choir', date: '2027-01-04', rrule: 'FREQ=WEEKLY' });
const exception = toException({ ...series, date: '2027-01-12' }, series.id, '2027-01-11');

function buildState(events) {
  const buckets = [...groupBy(events, (event) => getBucketKey('events', event))].map(
    ([key, rows]) => [key, Object.fromEntries(rows.map((row) => [row.id, row]))],
  );
  return { records: { ...EMPTY_RECORDS, events: Object.fromEntries(buckets) } };
}

const state = buildState([series, exception, single]);

test('a day merges single events and series by time', () => {
  const events = selectDayOccurrences(state, '2027-01-12').map(({ event }) => event);
  expect(events).toEqual([single, exception]);
});

test('a series with an exception is listed and counted once', () => {
  expect(selectEventList(state, '2027-01-07')).toHaveLength(2);
  expect(selectEventCount(state)).toBe(2);
});

test('the id of an exception resolves to its occurrence of the series', () => {
  expect(selectEventTarget(state, exception.id, exception.date)).toMatchObject({
    root: series,
    originalDate: '2027-01-11',
    draft: { date: '2027-01-12' },
  });
});

test('a date on which the series does not occur resolves to its next occurrence', () => {
  expect(selectEventTarget(state, series.id, '2027-01-20').originalDate).toBe('2027-01-25');
});
