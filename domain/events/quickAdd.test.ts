import { randomUUID } from 'node:crypto';

import { createEventFields } from './eventFields';
import { splitAtMidnight } from './overnight';
import { addEvent, parseEventText } from './quickAdd';
import { END_TIME_ERROR } from '../records/schemas/event';

const THURSDAY = '2027-01-07';
const SELECTED_DATE = '2027-01-12';
const NOW = '2027-01-07T09:00:00.000Z';
const CONTEXT = { today: THURSDAY, currentTime: '09:00', weekStart: 'mon', isDayFirst: true };

function parseDraft(text, overrides = {}, dismissedTexts = []) {
  const fields = createEventFields(SELECTED_DATE, THURSDAY, '09:00');
  const defaults = { ...fields, all_day: true, continuation_end_time: null, ...overrides };
  return parseEventText(text, defaults, CONTEXT, dismissedTexts).draft;
}

describe('parseEventText', () => {
  test.each([
    ['Lunch with Sam Friday 1–2pm', 'Lunch with Sam', '2027-01-08', '13:00', '14:00'],
    ['Dentist 3pm', 'Dentist', SELECTED_DATE, '15:00', '16:00'],
    ['Call tomorrow at 10am for 20 minutes', 'Call', '2027-01-08', '10:00', '10:20'],
    ['Launch Friday at midnight', 'Launch', '2027-01-09', '00:00', '01:00'],
    ['Launch tonight at midnight for 2 hours', 'Launch', '2027-01-08', '00:00', '02:00'],
    ['Night shift 10pm-6am', 'Night shift', SELECTED_DATE, '22:00', '06:00'],
  ])('reads "%s"', (text, title, date, start_time, end_time) => {
    expect(parseDraft(text)).toMatchObject({ title, date, start_time, end_time, all_day: false });
  });

  test.each(['Early Monday 6am-2pm', 'Early every 3 days 6am-2pm'])(
    'takes the shift name in "%s" as the title',
    (text) => {
      expect(parseDraft(text)).toMatchObject({ title: 'Early', start_time: '06:00' });
    },
  );

  test.each(['Party 8pm to midnight', 'Party 11pm'])('ends "%s" at midnight', (text) => {
    expect(parseDraft(text)).toMatchObject({ end_time: '23:59', continuation_end_time: '00:00' });
  });

  test('makes an all-day event on the selected date from a title alone', () => {
    expect(parseDraft('Bin day')).toMatchObject({ date: SELECTED_DATE, all_day: true });
  });

  test.each([
    'Launch every Friday at midnight',
    'Launch 10–12 May at midnight',
    'Backup every day at midnight from 10 May until 20 May',
    'Backup every day at midnight next week',
  ])('leaves "%s" as a title, because its dates are not the named ones', (text) => {
    expect(parseDraft(text)).toMatchObject({ title: text, rrule: null });
  });

  test('spans a range of days', () => {
    expect(parseDraft('Porto 10–12 May')).toMatchObject({
      date: '2027-05-10',
      end_date: '2027-05-12',
      all_day: true,
    });
  });

  test('repeats a timed event on each day of a range', () => {
    expect(parseDraft('Course 10–12 May at 9am')).toMatchObject({
      end_date: null,
      rrule: 'FREQ=DAILY;UNTIL=20270512',
    });
  });

  test('reads a repeat', () => {
    expect(parseDraft('Stand-up every weekday 9:30am').rrule).toBe(
      'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    );
  });

  test('keeps the default duration when only a start is typed', () => {
    const times = { all_day: false, start_time: '07:30', end_time: '15:30' };
    expect(parseDraft('Day shift 9am', times).end_time).toBe('17:00');
  });

  test('leaves a dismissed phrase in the title', () => {
    expect(parseDraft('Pizza Friday', {}, ['Friday'])).toMatchObject({
      title: 'Pizza Friday',
      date: SELECTED_DATE,
    });
  });
});

describe('addEvent', () => {
  const nightShift = parseDraft('Night shift 10pm-6am');

  test('rejects an end past midnight', () => {
    expect(addEvent(nightShift, NOW, randomUUID).errors).toEqual({ end_time: END_TIME_ERROR });
  });

  test('adds a continuation once the split is accepted', () => {
    expect(addEvent(splitAtMidnight(nightShift), NOW, randomUUID).value).toMatchObject([
      { row: { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' } },
    ]);
  });
});
