import { listDeviceOccurrences, replaceOccurrencesInRange } from './deviceEvents';
import { setTimeZone } from '../../test/support/timeZone';

const CALENDARS = [{ id: 'work', title: 'Work', accountName: 'Office' }];
const YEAR = { start: '2027-01-01', end: '2027-12-31' };

function buildDeviceEvent(start, end, fields = {}) {
  const details = { id: 'review', calendarId: 'work', title: 'Review', location: null };
  return { ...details, isAllDay: false, start, end, ...fields };
}

function listIntervals(events, range = YEAR) {
  return listDeviceOccurrences(events, CALENDARS, range).map(
    ({ date, event }) => `${date.slice(5)} ${event.start_time}-${event.end_time}`,
  );
}

const january = buildDeviceEvent('2027-01-07T09:00Z', '2027-01-07T10:00Z');
const february = buildDeviceEvent('2027-02-04T09:00Z', '2027-02-04T10:00Z');

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('listDeviceOccurrences', () => {
  test('splits a timed event at local midnight', () => {
    const event = buildDeviceEvent('2027-01-07T21:00Z', '2027-01-08T05:00Z');
    expect(listIntervals([event])).toEqual(['01-07 22:00-23:59', '01-08 00:00-06:00']);
  });

  test('keeps an event that ends at midnight on its own day', () => {
    const event = buildDeviceEvent('2027-01-07T21:00Z', '2027-01-07T23:00Z');
    expect(listDeviceOccurrences([event], CALENDARS, YEAR)).toMatchObject([
      { date: '2027-01-07', event: { end_time: '23:59', continuation_end_time: '00:00' } },
    ]);
  });

  test('clips a long event to the range', () => {
    const event = buildDeviceEvent('2020-01-01T00:00Z', '2030-01-01T00:00Z');
    const range = { start: '2027-01-07', end: '2027-01-07' };
    expect(listIntervals([event], range)).toEqual(['01-07 00:00-23:59']);
  });

  test('never ends before the start when daylight saving ends', () => {
    const event = buildDeviceEvent('2027-10-31T00:45Z', '2027-10-31T01:15Z');
    expect(listIntervals([event])).toEqual(['10-31 02:45-02:45']);
  });

  test('lists each instance of a series once', () => {
    expect(listIntervals([january, february, february])).toHaveLength(2);
  });

  test('omits the events of other calendars', () => {
    expect(listIntervals([{ ...january, calendarId: 'home' }])).toEqual([]);
  });

  test('names an untitled event', () => {
    const [{ event }] = listDeviceOccurrences([{ ...january, title: null }], CALENDARS, YEAR);
    expect(event.title).toBe('Busy');
  });
});

test('replaceOccurrencesInRange keeps the occurrences outside the range', () => {
  const occurrences = listDeviceOccurrences([january, february], CALENDARS, YEAR);
  const range = { start: '2027-01-01', end: '2027-01-31' };
  expect(replaceOccurrencesInRange(occurrences, range, [])).toEqual([occurrences[1]]);
});
