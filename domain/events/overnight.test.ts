import { randomUUID } from 'node:crypto';

import { copyEventToDates } from './copyEvent';
import { createEventFields } from './eventFields';
import {
  addContinuation,
  endsPastMidnight,
  getNextDayRule,
  setStartTime,
  splitAtMidnight,
} from './overnight';
import { buildEvent } from '../../test/support/rows';
import { listNextOccurrenceDates } from '../recurrence/expand';

const FRIDAY = '2027-01-29';

function buildDraft(start_time, end_time) {
  const fields = createEventFields(FRIDAY, FRIDAY, '08:00');
  return { ...fields, start_time, end_time, continuation_end_time: null };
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
    ['00:00', null],
  ])('with an end at %s continues until %s', (endTime, continuation_end_time) => {
    const draft = splitAtMidnight(buildDraft('22:00', endTime));
    expect(draft).toMatchObject({ end_time: '23:59', continuation_end_time });
  });
});

describe('getNextDayRule', () => {
  test.each([
    ['FREQ=DAILY;COUNT=4', 'FREQ=DAILY;COUNT=4'],
    ['FREQ=WEEKLY;UNTIL=20270212', 'FREQ=WEEKLY;UNTIL=20270213'],
    ['FREQ=WEEKLY;BYDAY=MO,FR', 'FREQ=WEEKLY;BYDAY=TU,SA'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,FR', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SA;WKST=TU'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1', null],
    ['FREQ=MONTHLY;BYMONTHDAY=29,31;COUNT=1', null],
  ])('of %s is %s', (rrule, expected) => {
    expect(getNextDayRule(rrule, FRIDAY)).toBe(expected);
  });

  test.each([
    ['BYMONTHDAY=15', '2027-01-15', ['2027-01-16', '2027-02-16', '2027-03-16']],
    ['BYMONTHDAY=-1', '2027-01-31', ['2027-02-01', '2027-03-01', '2027-04-01']],
    ['BYDAY=1FR', '2027-03-05', ['2027-03-06', '2027-04-03', '2027-05-08']],
    ['BYDAY=-1FR', '2027-03-26', ['2027-03-27', '2027-05-01', '2027-05-29']],
  ])('of a monthly rule with %s from %s gives the following days', (days, start, dates) => {
    const rrule = getNextDayRule(`FREQ=MONTHLY;${days}`, start);
    expect(listNextOccurrenceDates(rrule, start, 3)).toEqual(dates);
  });
});

describe('addContinuation', () => {
  const times = { date: FRIDAY, start_time: '22:00', end_time: '23:59' };

  test('copies the details to the next day, without reminders', () => {
    const event = buildEvent({ ...times, location: 'Ward 4', remind_min: 60 });
    const [{ row }] = addContinuation(event, '06:00', randomUUID);
    expect(row).toMatchObject({
      date: '2027-01-30',
      start_time: '00:00',
      end_time: '06:00',
      location: 'Ward 4',
      remind_min: null,
    });
  });

  test('adds nothing to an event that became all-day', () => {
    expect(addContinuation(buildEvent({ all_day: true }), '06:00', randomUUID)).toEqual([]);
  });
});

test('a copy of a split event has both parts', () => {
  const event = buildEvent({ start_time: '22:00', end_time: '23:59' });
  const mutations = copyEventToDates(event, '06:00', [FRIDAY], event.updated_at, randomUUID);
  expect(mutations.map(({ row }) => [row.date, row.end_time])).toEqual([
    [FRIDAY, '23:59'],
    ['2027-01-30', '06:00'],
  ]);
});
