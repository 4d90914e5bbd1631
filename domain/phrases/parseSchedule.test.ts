import fc from 'fast-check';

import { parseSchedule } from './parseSchedule';
import { buildTodo } from '../../test/support/rows';
import { describeRule } from '../recurrence/describe';
import { removeSpans } from '../text/spans';
import { toTodoFields } from '../todos/quickAdd';

/** Wednesday 3 February 2027 at 10:00. */
const CONTEXT = { today: '2027-02-03', currentTime: '10:00', weekStart: 'mon', isDayFirst: true };

function parseText(text, overrides = {}) {
  const parsed = parseSchedule(text, { ...CONTEXT, ...overrides });
  return parsed && { ...toTodoFields(parsed.schedule), title: removeSpans(text, parsed.spans) };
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
    ['in A Week', '2027-02-10'],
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

describe('on Thursday 7 January at 10:20', () => {
  const parseOnThursday = (text) => parseText(text, { today: '2027-01-07', currentTime: '10:20' });

  test.each([
    ['on Monday 1 February', '2027-02-01'],
    ['by Friday Jan 22', '2027-01-22'],
    ['Friday the 15th', '2027-01-15'],
    ['next week Tuesday', '2027-01-12'],
    ['a week from today', '2027-01-14'],
    ['a week on Friday', '2027-01-15'],
    ['2 days before 20 March', '2027-03-18'],
    ['by end of today', '2027-01-07'],
    ['by EOD Monday', '2027-01-11'],
    ['next Tuesday all day', '2027-01-12'],
    ['no later than Monday', '2027-01-11'],
    ['end of week', '2027-01-08'],
    ['by the end of next week', '2027-01-15'],
    ['in a fortnight', '2027-01-21'],
    ['in a week’s time', '2027-01-14'],
    ['5th of next month', '2027-02-05'],
    ['wed', '2027-01-13'],
    ['sat', '2027-01-09'],
    ['27/1', '2027-01-27'],
    ['3/4/27', '2027-04-03'],
    ['Sept. 5', '2027-09-05'],
    ['(tomorrow)', '2027-01-08'],
  ])('reads the date "%s"', (phrase, date) => {
    const expected = { title: 'Call Sam', due_date: date, due_time: null, rrule: null };
    expect(parseOnThursday(`Call Sam ${phrase}`)).toMatchObject(expected);
  });

  test.each([
    ['Friday 22 January at 10am', '2027-01-22', '10:00'],
    ['at 8 tonight', '2027-01-07', '20:00'],
    ['tonight 8:30', '2027-01-07', '20:30'],
    ['tonight at 1', '2027-01-08', '01:00'],
    ['tomorrow morning 6:30', '2027-01-08', '06:30'],
    ['at 6:30 a.m.', '2027-01-08', '06:30'],
    ['6:45 in the morning', '2027-01-08', '06:45'],
    ['3 p.m.', '2027-01-07', '15:00'],
    ['at 8.30', '2027-01-08', '08:30'],
    ['at half past 3', '2027-01-07', '15:30'],
    ['tomorrow around 11ish', '2027-01-08', '11:00'],
    ['tomorrow 14.30', '2027-01-08', '14:30'],
    ['by 5 tomorrow', '2027-01-08', '17:00'],
    ['before 5 on Friday', '2027-01-08', '17:00'],
    ['at 0700 tomorrow', '2027-01-08', '07:00'],
    ['tomorrow at 1430', '2027-01-08', '14:30'],
    ['tomorrow 14h30', '2027-01-08', '14:30'],
    ['14h30 tomorrow', '2027-01-08', '14:30'],
    ['at 14h tomorrow', '2027-01-08', '14:00'],
    ['0815 tomorrow', '2027-01-08', '08:15'],
    ['half 7 tonight', '2027-01-07', '19:30'],
    ['12th at 2pm', '2027-01-12', '14:00'],
    ['5ish today', '2027-01-07', '17:00'],
    ['at 10 past 6 tomorrow', '2027-01-08', '18:10'],
    ['at twenty five to 6 tomorrow', '2027-01-08', '17:35'],
    ['at midnight', '2027-01-08', '00:00'],
    ['by midnight Friday', '2027-01-08', '23:59'],
    ['Thursday 9am', '2027-01-14', '09:00'],
  ])('reads the time "%s"', (phrase, date, time) => {
    const expected = { title: 'Call Sam', due_date: date, due_time: time, duration_min: null };
    expect(parseOnThursday(`Call Sam ${phrase}`)).toMatchObject(expected);
  });

  test.each([
    ['2-3pm', '14:00', 60],
    ['Friday 1–2pm', '13:00', 60],
    ['11-1pm', '11:00', 120],
    ['10pm-1am', '22:00', 180],
    ['from 2pm to 4pm', '14:00', 120],
    ['22 Jan 10-11am', '10:00', 60],
    ['10am until noon', '10:00', 120],
    ['tomorrow between 9 and 10', '09:00', 60],
    ['between 8 and 12 on Monday', '08:00', 240],
    ['Monday 0700-1500', '07:00', 480],
    ['2200-0600 Monday', '22:00', 480],
    ['tomorrow from 10 to 6', '10:00', 480],
    ['tomorrow between 2-4pm', '14:00', 120],
    ['9-11 tomorrow', '09:00', 120],
    ['at 10 for 90 min', '10:00', 90],
    ['at 3pm for an hour and a half', '15:00', 90],
    ['tomorrow for 45 minutes', null, 45],
  ])('reads the length "%s"', (phrase, time, minutes) => {
    const expected = { title: 'Call Sam', due_time: time, duration_min: minutes };
    expect(parseOnThursday(`Call Sam ${phrase}`)).toMatchObject(expected);
  });

  test.each([
    ['every morning at 7', '2027-01-08', '07:00', 'DAILY'],
    ['every night at 10', '2027-01-07', '22:00', 'DAILY'],
    ['everyday', '2027-01-07', null, 'DAILY'],
    ['each Monday', '2027-01-11', null, 'WEEKLY;BYDAY=MO'],
    ['on Mondays', '2027-01-11', null, 'WEEKLY;BYDAY=MO'],
    ['every Monday to Friday', '2027-01-07', null, 'WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['every five days', '2027-01-07', null, 'DAILY;INTERVAL=5'],
    ['quarterly', '2027-01-07', null, 'MONTHLY;INTERVAL=3'],
    ['on the 1st of every month', '2027-02-01', null, 'MONTHLY;BYMONTHDAY=1'],
    ['first Thursday of the month', '2027-01-07', null, 'MONTHLY;BYDAY=1TH'],
    ['Mon, Wed, Fri every week', '2027-01-08', null, 'WEEKLY;BYDAY=MO,WE,FR'],
    ['Mon, Wed, Fri at 6am every week', '2027-01-08', '06:00', 'WEEKLY;BYDAY=MO,WE,FR'],
    ['every week at 6am on Tue and Thu', '2027-01-12', '06:00', 'WEEKLY;BYDAY=TU,TH'],
    ['Mon-Wed at 9 every week', '2027-01-11', '09:00', 'WEEKLY;BYDAY=MO,TU,WE'],
    ['every 1st and 15th', '2027-01-15', null, 'MONTHLY;BYMONTHDAY=1,15'],
    ['every 15th and 31st', '2027-01-15', null, 'MONTHLY;BYMONTHDAY=15,-1'],
    ['every 15th and 30th', '2027-01-15', null, 'MONTHLY;BYMONTHDAY=15,28,29,30;BYSETPOS=1,-1'],
    ['at the start of every month', '2027-02-01', null, 'MONTHLY;BYMONTHDAY=1'],
    ['every day except Sunday', '2027-01-07', null, 'WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA'],
    ['every weekday at 9 except Friday', '2027-01-11', '09:00', 'WEEKLY;BYDAY=MO,TU,WE,TH'],
    ['every day until 20 Jan', '2027-01-07', null, 'DAILY;UNTIL=20270120'],
    ['every day for 3 weeks', '2027-01-07', null, 'DAILY;UNTIL=20270127'],
    ['every day from 10 May until 20 May', '2027-05-10', null, 'DAILY;UNTIL=20270520'],
    ['every day next week', '2027-01-11', null, 'DAILY;UNTIL=20270117'],
    ['every Friday 5 times', '2027-01-08', null, 'WEEKLY;BYDAY=FR;COUNT=5'],
  ])('reads the repeat "%s"', (phrase, date, time, rule) => {
    const expected = { title: 'Call Sam', due_date: date, due_time: time, rrule: `FREQ=${rule}` };
    expect(parseOnThursday(`Call Sam ${phrase}`)).toMatchObject(expected);
  });

  test.each([
    'Monday 2 February',
    'Monday or Tuesday',
    'Monday and Wednesday at 3pm',
    '31 February at 3pm',
    'tomorrow morning at 8pm',
    'tomorrow at 25:00',
    'tomorrow at 3 or 4',
    'at 3 or 4 tomorrow',
    'at 25:00 tomorrow',
    'at 930 tomorrow',
    'on 12, 13 and 14 Jan',
    '12th or 13th Jan',
    'late next week',
    'no earlier than Monday',
    'w/c 18 Jan',
    'Friday or later',
    'yesterday at 3pm',
    '5pm EST',
    '10 min before 3pm',
    'Friday after next',
    'every morning and evening',
    'Mon and Wed at 6am every month',
    'Friday with Jo on 16 Jan',
    'every 3 workdays',
    'every 3 workdays at 9am',
    'twice daily at 9am',
    'every day at 9am and 9pm',
    'every day except holidays',
    'every year end',
    'every month at the start',
    'every month on payday',
    'mid every month',
    '3 days before the end of every month',
    'about monthly month-end reports',
    'at the end of every quarter',
    'in the first week of each month',
    'every day until Mum is back',
  ])('reads no part of "%s"', (phrase) => {
    expect(parseOnThursday(`Call Sam ${phrase}`)).toBeNull();
  });

  test('the title decides the half of the day', () => {
    expect(parseOnThursday('Dinner at 8').due_time).toBe('20:00');
  });

  test.each([
    ['Shift Monday 6-2', '06:00', 480],
    ['Shift Monday 7:30-3:30', '07:30', 480],
    ['Long day Sat 7-7', '07:00', 720],
    ['Early shift Monday 6-10', '06:00', 240],
    ['Shift Monday 2-10', '14:00', 480],
    ['Late shift Monday 5-1', '17:00', 480],
    ['Nights Sat 10-6', '22:00', 480],
    ['Quiz Saturday 7-9', '19:00', 120],
  ])('the range in "%s" starts at %s', (text, due_time, duration_min) => {
    expect(parseOnThursday(text)).toMatchObject({ due_time, duration_min });
  });

  test('a leading weekday applies to a later time', () => {
    const expected = { title: 'drinks', due_date: '2027-01-08', due_time: '18:00' };
    expect(parseOnThursday('Friday drinks at 6pm')).toMatchObject(expected);
  });
});

test('a range of days has an end date', () => {
  const expected = { date: '2027-05-10', endDate: '2027-05-20', rrule: null };
  expect(parseSchedule('Away from 10 May until 20 May', CONTEXT).schedule).toMatchObject(expected);
});

test('on the 24-hour clock, 6:30 is in the morning', () => {
  expect(parseText('Run every weekday at 6:30', { is24HourClock: true }).due_time).toBe('06:30');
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
    'Read John 3:15 tomorrow',
    'Memorise Romans 8:30 by Friday',
    'Print plan at 1:50 scale tomorrow',
    'Cancel 3pm meeting',
    'Cancel tomorrow’s 3pm meeting',
    'Cancel 12 March booking',
    'Book tomorrow 3pm haircut',
    'Pay 12.50',
    'Write weekly report',
    'Check every 3rd row',
    'Meet on the 2nd floor',
    'Write end of month report',
    'Do it now',
    'Type up notes from Monday',
    'File invoice from 3 January',
    'Cut recipe by 1/2',
    'Pay Jan 50',
    'Call Tom',
    'Cancel USA Today subscription',
    'Plan Mum’s 30th',
    'Move meeting to Friday',
    'Set alarm for 7am',
    'Count working days',
    'Print in 3D',
    'Watch High Noon',
    'Pick a Monday',
    'Pick A Monday',
    'Watch A Sunday in the Country',
    'Go and buy A Sunday roast',
    'Write A Plan For A Friday',
    'Move It to A Monday',
    'Good Friday service at 10am',
    'Read “Tomorrow”',
    'Open https://example.com/today',
    'Call Sam 31 February',
  ])('"%s" has no date', (text) => {
    expect(parseText(text)).toBeNull();
  });

  test.each([
    ['Buy sun cream tomorrow', 'Buy sun cream'],
    ['Get some sun tomorrow', 'Get some sun'],
    ['Do questions 1-5 tomorrow', 'Do questions 1-5'],
    ['Pay 12.50 tomorrow', 'Pay 12.50'],
    ['Pay Sam 12.50 tomorrow', 'Pay Sam 12.50'],
    ['Pay invoice 1430 tomorrow', 'Pay invoice 1430'],
    ['Sell shares at 1500 tomorrow', 'Sell shares at 1500'],
    ['Archive 2010-2015 tomorrow', 'Archive 2010-2015'],
    ['Read pages 12 and 13 tomorrow', 'Read pages 12 and 13'],
    ['Cancel 3pm meeting tomorrow', 'Cancel 3pm meeting'],
    ['Confirm 12 March booking tomorrow', 'Confirm 12 March booking'],
    ['Bill Acme for 3 hours tomorrow', 'Bill Acme for 3 hours'],
    ['Review draft 2 tomorrow', 'Review draft 2'],
    ['Acme page A 4 Feb', 'Acme page A'],
    ['Take vitamin A tomorrow', 'Take vitamin A'],
    ['Essay Part A Thursday', 'Essay Part A'],
    ['Book hepatitis A tomorrow', 'Book hepatitis A'],
    ['Meet at gate A Thursday', 'Meet at gate A'],
    ['Finish exercise A 4 Feb', 'Finish exercise A'],
    ['Host Q&A Thursday', 'Host Q&A'],
    ['Work late tomorrow', 'Work late'],
    ['Log on tomorrow', 'Log on'],
    ['Type up notes from Monday tomorrow', 'Type up notes from Monday'],
    ['Cut recipe by 1/2 tomorrow', 'Cut recipe by 1/2'],
    ['Meet tomorrow at 10 Downing Street', 'Meet at 10 Downing Street'],
    ['Ask tomorrow about the party on Friday', 'Ask about the party on Friday'],
    ['Date night tomorrow', 'Date night'],
    ['Tomorrow: ask May', 'ask May'],
    ['Call Sam tomorrow about the flat', 'Call Sam about the flat'],
    ['Read 1984, tomorrow.', 'Read 1984'],
  ])('"%s" loses only its date', (text, expectedTitle) => {
    expect(parseText(text)).toMatchObject({ title: expectedTitle, due_date: '2027-02-04' });
  });

  test.each([
    ['Call John 3:15 tomorrow', 'Call John'],
    ['Oil change Monday 3:15pm Mill Lane', 'Oil change Mill Lane'],
    ['Read with Sam 3:15 tomorrow', 'Read with Sam'],
    ['Dentist 3:15pm Harley Street tomorrow', 'Dentist Harley Street'],
    ['Cancel 5pm meeting tomorrow at 3:15pm', 'Cancel 5pm meeting'],
  ])('"%s" has a time', (text, expectedTitle) => {
    expect(parseText(text)).toMatchObject({ title: expectedTitle, due_time: '15:15' });
  });
});

test('a long list of short weekday names is parsed without exponential backtracking', () => {
  expect(parseText(`Gym ${'tues-thurs '.repeat(40)}`)).toBeNull();
});

test('any combination of phrase words gives a valid schedule or none', () => {
  const words =
    'every every! other 0 2 31st 99 99:30 at on in last day months sun may 3pm 1/0 night';
  const phrases = fc.array(fc.constantFrom(...words.split(' ')), { maxLength: 6 });
  fc.assert(
    fc.property(phrases, (phrase) => {
      const schedule = parseSchedule(phrase.join(' '), CONTEXT)?.schedule;
      expect(() => buildTodo({ ...(schedule && toTodoFields(schedule)) })).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});

describe('a time before a named date is not read as a day', () => {
  test.each([
    ['at 9:15', '09:15', null],
    ['at 10.30', '10:30', null],
    ['at 9', '09:00', null],
    ['by 10', '10:00', null],
    ['9-11', '09:00', 120],
  ])('"every day %s until 18 Dec"', (phrase, due_time, duration_min) => {
    expect(
      parseText(`Stand-up every day ${phrase} until 18 Dec`, { currentTime: '07:00' }),
    ).toMatchObject({
      title: 'Stand-up',
      due_date: CONTEXT.today,
      due_time,
      duration_min,
      rrule: 'FREQ=DAILY;UNTIL=20271218',
    });
  });

  test.each(['at 9:15 Dec 18', '9:15 - 18 Dec', 'Dec 18 - 9:15'])('"%s"', (phrase) => {
    const expected = { title: 'Stand-up', due_date: '2027-12-18', due_time: '09:15' };
    expect(parseText(`Stand-up ${phrase}`)).toMatchObject(expected);
  });
});

test.each([
  'at the end of every month',
  'end of each month',
  'every month end',
  'monthly by the end of the month',
  'last day of the month every month',
])('"%s", typed in February, repeats on the last day', (phrase) => {
  expect(parseText(`Invoice ${phrase}`)).toMatchObject({
    title: 'Invoice',
    due_date: '2027-02-28',
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1',
  });
});

test.each([
  ['end of February every year', '2027-02-28', 'YEARLY;BYMONTH=2;BYMONTHDAY=-1'],
  ['end of April every year', '2027-04-30', 'YEARLY'],
  ['quarterly from the end of April', '2027-04-30', 'MONTHLY;INTERVAL=3;BYMONTHDAY=-1'],
  ['every month starting end of Feb', '2027-02-28', 'MONTHLY;BYMONTHDAY=-1'],
  ['every month starting 28 Feb', '2027-02-28', 'MONTHLY'],
  ['every week from the end of April', '2027-04-30', 'WEEKLY'],
  ['every month until the end of April', '2027-02-03', 'MONTHLY;UNTIL=20270430'],
  ['every 15th, 15th and 30th', '2027-02-15', 'MONTHLY;BYMONTHDAY=15,28,29,30;BYSETPOS=1,-1'],
])('"%s" starts on %s with FREQ=%s', (phrase, due_date, rule) => {
  const expected = { title: 'VAT', due_date, rrule: `FREQ=${rule}` };
  expect(parseText(`VAT ${phrase}`)).toMatchObject(expected);
});

test('a title that ends in "the start" keeps its date', () => {
  const expected = { title: 'Call Sam about the start', due_date: '2027-02-04' };
  expect(parseText('Call Sam tomorrow about the start')).toMatchObject(expected);
});

test('a list of days with a clamped one is described as it was typed', () => {
  const { rrule, due_date } = parseText('Invoice every 15th and 30th');
  expect(describeRule(rrule, due_date)).toBe('Every month on the 15th and 30th');
});

describe('a period that is planned or reviewed', () => {
  test.each([
    ['Plan the week', 'before Monday every week', '2027-02-08', 'FREQ=WEEKLY'],
    ['Plan my week', 'before Monday every week', '2027-02-08', 'FREQ=WEEKLY'],
    ['Plan the week', 'before Monday', '2027-02-08', null],
    ['Plan next week', 'on Friday', '2027-02-05', null],
    ['Plan next week', 'every Friday', '2027-02-05', 'FREQ=WEEKLY;BYDAY=FR'],
    ['Review this week', 'every Friday', '2027-02-05', 'FREQ=WEEKLY;BYDAY=FR'],
    ['Prepare next week', 'every Friday', '2027-02-05', 'FREQ=WEEKLY;BYDAY=FR'],
    ['Cook for next week', 'every Sunday', '2027-02-07', 'FREQ=WEEKLY;BYDAY=SU'],
    ['Cook for next week', 'every Sunday evening', '2027-02-07', 'FREQ=WEEKLY;BYDAY=SU'],
    ['Cook for next week', 'on Sundays 4pm', '2027-02-07', 'FREQ=WEEKLY;BYDAY=SU'],
    ['Write up this week', 'every Friday', '2027-02-05', 'FREQ=WEEKLY;BYDAY=FR'],
    ['Budget for next month', 'monthly', '2027-02-03', 'FREQ=MONTHLY'],
    ['Timesheet for this week', 'every Friday at 4', '2027-02-05', 'FREQ=WEEKLY;BYDAY=FR'],
    ['Invoice for this month', 'every month', '2027-02-03', 'FREQ=MONTHLY'],
    ['Plan tomorrow', 'every evening', '2027-02-03', 'FREQ=DAILY'],
  ])('stays in the title of "%s %s"', (title, phrase, due_date, rrule) => {
    expect(parseText(`${title} ${phrase}`)).toMatchObject({ title, due_date, rrule });
  });

  test.each([
    ['Meal plan', 'next week', '2027-02-08'],
    ['Gym', 'for next week every day', '2027-02-08'],
    ['Gym', 'for next week every Tuesday and Friday', '2027-02-09'],
    ['Gym', 'every Friday next week', '2027-02-12'],
    ['Gym', 'from next week every Friday', '2027-02-12'],
    ['Review', 'the day after tomorrow', '2027-02-05'],
    ['Review', 'the week after next', '2027-02-15'],
    ['Review', 'tomorrow at 3pm', '2027-02-04'],
    ['Plan next week’s meals', 'on Friday', '2027-02-05'],
  ])('is not found in "%s %s"', (title, phrase, due_date) => {
    expect(parseText(`${title} ${phrase}`)).toMatchObject({ title, due_date });
  });
});

test.each([
  ['2 days before Thursday every week', '2027-02-09'],
  ['the day before Thursday every week', '2027-02-03'],
  ['a week before 5 February every year', '2028-01-29'],
])('the repeat "%s" starts on no past date', (phrase, expectedDate) => {
  expect(parseText(`Pack ${phrase}`).due_date).toBe(expectedDate);
});
