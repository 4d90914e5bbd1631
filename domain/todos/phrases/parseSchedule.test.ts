import fc from 'fast-check';

import { parseSchedule } from './parseSchedule';
import { buildTodo } from '../../../test/support/rows';
import { removeSpans } from '../quickAdd';

/** Wednesday 3 February 2027 at 10:00. */
const CONTEXT = { today: '2027-02-03', currentTime: '10:00', weekStart: 'mon', isDayFirst: true };

function parseText(text, overrides = {}) {
  const parsed = parseSchedule(text, { ...CONTEXT, ...overrides });
  return parsed && { ...parsed.schedule, title: removeSpans(text, parsed.spans) };
}

describe('dates', () => {
  test.each([
    ['today', '2027-02-03'],
    ['tonight', '2027-02-03'],
    ['Tomorrow', '2027-02-04'],
    ['the day after tomorrow', '2027-02-05'],
    ['Friday', '2027-02-05'],
    ['by fri', '2027-02-05'],
    ['on sun', '2027-02-07'],
    ['Monday', '2027-02-08'],
    ['next Friday', '2027-02-12'],
    ['Tuesday next week', '2027-02-09'],
    ['this weekend', '2027-02-06'],
    ['next week', '2027-02-08'],
    ['in 3 days', '2027-02-06'],
    ['in two weeks', '2027-02-17'],
    ['3 February', '2027-02-03'],
    ['21 March', '2027-03-21'],
    ['March 21', '2027-03-21'],
    ['on the 21st of March', '2027-03-21'],
    ['before 20 March', '2027-03-20'],
    ['on the 15th', '2027-02-15'],
    ['by the 31st', '2027-03-31'],
    ['by the end of the month', '2027-02-28'],
    ['2 May', '2027-05-02'],
    ['5 Jan', '2028-01-05'],
    ['Mar 21st, 2029', '2029-03-21'],
    ['2027-03-21', '2027-03-21'],
    ['21.3.2027', '2027-03-21'],
    ['on 3/4', '2027-04-03'],
  ])('reads "%s"', (phrase, expectedDate) => {
    const expected = { title: 'Call Sam', due_date: expectedDate, due_time: null, rrule: null };
    expect(parseText(`Call Sam ${phrase}`)).toMatchObject(expected);
  });

  test('reads a numeric date month first where the locale does', () => {
    expect(parseText('Call Sam on 3/4', { isDayFirst: false }).due_date).toBe('2027-03-04');
  });

  test('"next week" follows the week start', () => {
    expect(parseText('Call Sam next week', { weekStart: 'sun' }).due_date).toBe('2027-02-07');
  });
});

describe('times', () => {
  test.each([
    ['tomorrow 3pm', '2027-02-04', '15:00'],
    ['3.30 pm tomorrow', '2027-02-04', '15:30'],
    ['Friday at 3', '2027-02-05', '15:00'],
    ['at 9 on Friday', '2027-02-05', '09:00'],
    ['sat 9am', '2027-02-06', '09:00'],
    ['March 21 at 06:15', '2027-03-21', '06:15'],
    ['tomorrow morning', '2027-02-04', '09:00'],
    ['tomorrow morning at 7', '2027-02-04', '07:00'],
    ['Friday evening at 8', '2027-02-05', '20:00'],
    ['tonight at 9', '2027-02-03', '21:00'],
    ['this evening', '2027-02-03', '18:00'],
    ['in half an hour', '2027-02-03', '10:30'],
    ['in 20 hours', '2027-02-04', '06:00'],
    ['at noon', '2027-02-03', '12:00'],
    ['18:00', '2027-02-03', '18:00'],
    ['9am', '2027-02-04', '09:00'],
  ])('reads "%s"', (phrase, expectedDate, expectedTime) => {
    const expected = { title: 'Call Sam', due_date: expectedDate, due_time: expectedTime };
    expect(parseText(`Call Sam ${phrase}`)).toMatchObject({ ...expected, remind_min: 0 });
  });

  test('a time alone takes the default date', () => {
    expect(parseText('Call Sam 9am', { defaultDate: '2027-03-01' }).due_date).toBe('2027-03-01');
  });
});

describe('repeats', () => {
  test.each([
    ['every day', '2027-02-03', 'FREQ=DAILY'],
    ['daily at 8', '2027-02-04', 'FREQ=DAILY'],
    ['every other day', '2027-02-03', 'FREQ=DAILY;INTERVAL=2'],
    ['every Monday', '2027-02-08', 'FREQ=WEEKLY;BYDAY=MO'],
    ['every Wednesday', '2027-02-03', 'FREQ=WEEKLY;BYDAY=WE'],
    ['every tuesday at 8am', '2027-02-09', 'FREQ=WEEKLY;BYDAY=TU'],
    ['every mon, thu and sat', '2027-02-04', 'FREQ=WEEKLY;BYDAY=MO,TH,SA'],
    ['every weekday', '2027-02-03', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['every other Monday', '2027-02-08', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO'],
    ['every 3 weeks on Friday', '2027-02-05', 'FREQ=WEEKLY;INTERVAL=3;BYDAY=FR'],
    ['every 6 months', '2027-02-03', 'FREQ=MONTHLY;INTERVAL=6'],
    ['every 1st', '2027-03-01', 'FREQ=MONTHLY;BYMONTHDAY=1'],
    ['every month on the 15th at 9am', '2027-02-15', 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['every 31st of the month', '2027-02-28', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['every last day', '2027-02-28', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['every 2nd Tuesday', '2027-02-09', 'FREQ=MONTHLY;BYDAY=2TU'],
    ['every last Friday of the month', '2027-02-26', 'FREQ=MONTHLY;BYDAY=-1FR'],
    ['every month from 31 August', '2027-08-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['every 21 March', '2027-03-21', 'FREQ=YEARLY'],
  ])('reads "%s"', (phrase, expectedDate, expectedRule) => {
    const expected = { title: 'Call Sam', due_date: expectedDate, rrule: expectedRule };
    expect(parseText(`Call Sam ${phrase}`)).toMatchObject({ ...expected, repeat_from: 'due' });
  });

  test('"every!" counts from completion', () => {
    const expected = { rrule: 'FREQ=DAILY;INTERVAL=3', repeat_from: 'completion' };
    expect(parseText('Water the fern every! 3 days')).toMatchObject(expected);
  });
});

describe('ordinary words', () => {
  test.each([
    'Buy sun cream',
    'Ask May about the flat',
    'Fix 2nd floor tap',
    'Read 1984',
    'Order 3/4 inch hose',
    'Put a cap on 3/4 inch hose',
    'Put on sun cream',
    'Get some sun',
    'Revise for SAT',
    'Ask May 3 questions',
    'Version 2 may break the build',
    'Cook Sunday roast',
    'Compare prices for Black Friday',
    'Watch Edge of Tomorrow',
    'Watch Friday Night Lights',
    "Read today's paper",
    'Pack for the weekend',
    'Morning run',
    'Run for 30 minutes',
    'Look at 3 flats',
    'Read John 3:16',
    'Pay 12.50',
    'Write weekly report',
    'Check every 3rd row',
    'Meet on the 2nd floor',
    'Write end of month report',
    'Do it now',
    'Call Sam 31 February',
  ])('"%s" has no date', (text) => {
    expect(parseText(text)).toBeNull();
  });

  test.each([
    ['Buy sun cream tomorrow', 'Buy sun cream'],
    ['Get some sun tomorrow', 'Get some sun'],
    ['Date night tomorrow', 'Date night'],
    ['Tomorrow: ask May', 'ask May'],
    ['Call Sam tomorrow about the flat', 'Call Sam about the flat'],
    ['Read 1984, tomorrow.', 'Read 1984'],
  ])('"%s" loses only its date', (text, expectedTitle) => {
    expect(parseText(text)).toMatchObject({ title: expectedTitle, due_date: '2027-02-04' });
  });
});

test('any combination of phrase words gives a valid schedule or none', () => {
  const words =
    'every every! other 0 2 31st 99 99:30 at on in last day months sun may 3pm 1/0 night';
  const phrases = fc.array(fc.constantFrom(...words.split(' ')), { maxLength: 6 });
  fc.assert(
    fc.property(phrases, (phrase) => {
      const schedule = parseSchedule(phrase.join(' '), CONTEXT)?.schedule;
      expect(() => buildTodo({ ...schedule })).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
