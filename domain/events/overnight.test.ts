import { randomUUID } from 'node:crypto';

import { copyEventToDates } from './copyEvent';
import { createEventFields } from './eventFields';
import { getFirstPart } from './occurrences';
import { endsPastMidnight, setEndTime, setStartTime, splitAtMidnight } from './overnight';
import { buildEvent } from '../../test/support/rows';
import { SeriesCalendar } from '../../test/support/SeriesCalendar';

const FRIDAY = '2027-01-29';
const NIGHT = { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' };

function buildDraft(start_time, end_time) {
  return { ...createEventFields(FRIDAY, FRIDAY, '08:00'), start_time, end_time };
}

describe('setStartTime', () => {
  test.each(['23:00', '23:30'])('keeps one hour after a move to %s and back', (lateTime) => {
    const draft = buildDraft('10:00', '11:00');
    expect(setStartTime(setStartTime(draft, lateTime), '10:00')).toEqual(draft);
  });

  test('moves the end past midnight without splitting', () => {
    expect(endsPastMidnight(setStartTime(buildDraft('10:00', '11:00'), '23:30'))).toBe(true);
  });

  test('moves the end of an accepted continuation', () => {
    const draft = setStartTime(splitAtMidnight(buildDraft('22:00', '06:00')), '21:00');
    expect(draft).toMatchObject({ end_time: '23:59', continuation_end_time: '05:00' });
  });

  test('drops the continuation once the event fits its day', () => {
    const draft = setStartTime(splitAtMidnight(buildDraft('22:00', '06:00')), '08:00');
    expect(draft).toEqual(buildDraft('08:00', '16:00'));
  });
});

describe('splitAtMidnight', () => {
  test.each([
    ['06:00', '06:00'],
    ['00:00', '00:00'],
  ])('with an end at %s continues until %s', (endTime, continuation_end_time) => {
    const draft = splitAtMidnight(buildDraft('22:00', endTime));
    expect(draft).toMatchObject({ end_time: '23:59', continuation_end_time });
  });
});

describe('setEndTime', () => {
  test('keeps an accepted split', () => {
    const draft = setEndTime(splitAtMidnight(buildDraft('22:00', '06:00')), '07:00');
    expect(draft).toMatchObject({ end_time: '23:59', continuation_end_time: '07:00' });
  });

  test('drops the continuation for an end before midnight', () => {
    const draft = setEndTime(splitAtMidnight(buildDraft('22:00', '06:00')), '23:00');
    expect(draft).toEqual(buildDraft('22:00', '23:00'));
  });

  test('accepts midnight unasked', () => {
    const draft = setEndTime(buildDraft('16:00', '23:00'), '00:00');
    expect(draft).toMatchObject({ end_time: '23:59', continuation_end_time: '00:00' });
  });

  test('does not take an end at midnight for an accepted split', () => {
    const draft = setEndTime(buildDraft('16:00', '23:00'), '00:00');
    expect(endsPastMidnight(setEndTime(draft, '01:00'))).toBe(true);
  });

  test('does not split unasked', () => {
    expect(endsPastMidnight(setEndTime(buildDraft('22:00', '23:00'), '06:00'))).toBe(true);
  });
});

test.each([{ all_day: true }, { end_time: '23:00' }])(
  'the schema drops the continuation with %j',
  (fields) => {
    expect(buildEvent({ ...NIGHT, ...fields }).continuation_end_time).toBeNull();
  },
);

test('a copy keeps the continuation', () => {
  const event = buildEvent(NIGHT);
  const mutations = copyEventToDates(event, [FRIDAY], event.updated_at, randomUUID);
  expect(mutations).toMatchObject([{ row: { ...NIGHT, date: FRIDAY } }]);
});

describe('a continuation', () => {
  test('has the details of its event, without reminders', () => {
    const calendar = SeriesCalendar.create({ ...NIGHT, location: 'Ward 4', remind_min: 60 });
    expect(calendar.listOccurrences()[1]).toMatchObject({
      date: '2027-02-02',
      event: { start_time: '00:00', end_time: '06:00', location: 'Ward 4', remind_min: null },
    });
  });

  test.each([null, 'FREQ=YEARLY'])('with the rule %s reaches the next month', (rrule) => {
    const calendar = SeriesCalendar.create({ ...NIGHT, date: '2027-01-31', rrule });
    const february = { start: '2027-02-01', end: '2027-02-28' };
    expect(calendar.listOccurrences(february)).toMatchObject([{ date: '2027-02-01' }]);
  });

  test('in a daily series belongs to the night before', () => {
    const calendar = SeriesCalendar.create({ ...NIGHT, rrule: 'FREQ=DAILY;COUNT=2' });
    expect(getFirstPart(calendar.listOccurrences()[1]).date).toBe('2027-02-01');
  });
});

describe('a series of three nights', () => {
  const rrule = 'FREQ=WEEKLY;COUNT=3';

  test.each([
    ['this', ['02-01', '02-02', '02-10', '02-11', '02-15', '02-16']],
    ['following', ['02-01', '02-02', '02-10', '02-11', '02-17', '02-18']],
    ['all', ['02-03', '02-04', '02-10', '02-11', '02-17', '02-18']],
  ])('moves both parts with the scope "%s"', (scope, dates) => {
    const calendar = SeriesCalendar.create({ ...NIGHT, rrule });
    calendar.move('02-08', '02-10', scope);
    expect(calendar.listDates()).toEqual(dates);
  });

  test.each([
    ['this', ['06:00', '07:00', '06:00']],
    ['following', ['06:00', '07:00', '07:00']],
    ['all', ['07:00', '07:00', '07:00']],
  ])('takes a new end with the scope "%s"', (scope, endTimes) => {
    const calendar = SeriesCalendar.create({ ...NIGHT, rrule });
    calendar.edit('02-08', scope, { continuation_end_time: '07:00' });
    expect(calendar.listValues('end_time')).toEqual(endTimes.flatMap((time) => ['23:59', time]));
  });

  test('renames both parts of one night', () => {
    const calendar = SeriesCalendar.create({ ...NIGHT, rrule });
    calendar.edit('02-08', 'this', { title: 'Cover' });
    expect(calendar.listValues('title').slice(1, 5)).toEqual(['Choir', 'Cover', 'Cover', 'Choir']);
  });

  test('deletes both parts of one night', () => {
    const calendar = SeriesCalendar.create({ ...NIGHT, rrule });
    calendar.delete('02-08', 'this');
    expect(calendar.listDates()).toEqual(['02-01', '02-02', '02-15', '02-16']);
  });

  test.each([
    ['this', ['02-01', '02-08', '02-09', '02-15']],
    ['following', ['02-01', '02-08', '02-09', '02-15', '02-16']],
    ['all', ['02-01', '02-02', '02-08', '02-09', '02-15', '02-16']],
  ])('results from a stored day series with the scope "%s"', (scope, dates) => {
    const calendar = SeriesCalendar.create({ rrule });
    calendar.edit('02-08', scope, NIGHT);
    expect(calendar.listDates()).toEqual(dates);
  });
});
