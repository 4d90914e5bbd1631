import fc from 'fast-check';

import { parseSchedule } from './parseSchedule';
import { addDays, getDayOfMonth, getWeekday, listDates } from '../dates/localDate';
import { removeSpans } from '../text/spans';

/** Thursday 7 January 2027 at 10:20. */
const CONTEXT = { today: '2027-01-07', currentTime: '10:20', weekStart: 'mon', isDayFirst: true };

const TITLES = [
  'Call Sam',
  'Buy sun cream',
  'Ask May about the flat',
  'Fix 2nd floor tap',
  'Read 1984',
  'Order 3/4 inch hose',
  'Plan Mum’s 30th',
  'Write weekly report',
  '洗濯する',
];

const DAYS = [
  ['tomorrow', '2027-01-08'],
  ['on Saturday', '2027-01-09'],
  ['next week Tuesday', '2027-01-12'],
  ['next Friday', '2027-01-15'],
  ['a week from today', '2027-01-14'],
  ['in a fortnight', '2027-01-21'],
  ['on Monday 1 February', '2027-02-01'],
  ['Friday Jan 22nd', '2027-01-22'],
  ['on 27/1', '2027-01-27'],
  ['on the 21st of March', '2027-03-21'],
  ['2027-06-04', '2027-06-04'],
].map(([text, date]) => ({ text, date }));

const TIMES = [
  ['at 10am', '10:00'],
  ['3 p.m.', '15:00'],
  ['at 18:45', '18:45'],
  ['at 8.30', '08:30'],
  ['at noon', '12:00'],
  ['at 6:45 in the morning', '06:45'],
  ['at 9 in the evening', '21:00'],
  ['2-3pm', '14:00', 60],
  ['from 2pm to 4pm', '14:00', 120],
  ['at 10 for 90 min', '10:00', 90],
].map(([text, time, durationMinutes = null]) => ({ text, time, durationMinutes }));

const isOnWeekdays =
  (...weekdays) =>
  (date) =>
    weekdays.includes(getWeekday(date));

const REPEATS = [
  ['every day', 'DAILY', () => true],
  ['every five days', 'DAILY;INTERVAL=5', () => true],
  ['each Monday', 'WEEKLY;BYDAY=MO', isOnWeekdays(1)],
  ['on Tuesdays and Fridays', 'WEEKLY;BYDAY=TU,FR', isOnWeekdays(2, 5)],
  ['every Monday to Wednesday', 'WEEKLY;BYDAY=MO,TU,WE', isOnWeekdays(1, 2, 3)],
  ['every other Sunday', 'WEEKLY;INTERVAL=2;BYDAY=SU', isOnWeekdays(0)],
  ['every day except weekends', 'WEEKLY;BYDAY=MO,TU,WE,TH,FR', isOnWeekdays(1, 2, 3, 4, 5)],
  ['on the 1st of every month', 'MONTHLY;BYMONTHDAY=1', (date) => getDayOfMonth(date) === 1],
].map(([text, rule, includesDate]) => ({ text, rrule: `FREQ=${rule}`, includesDate }));

const pickOptional = (values) => fc.option(fc.constantFrom(...values), { freq: 3 });

const entries = fc
  .record({
    title: fc.constantFrom(...TITLES),
    day: pickOptional(DAYS),
    time: pickOptional(TIMES),
    repeat: pickOptional(REPEATS),
    order: fc.shuffledSubarray(['title', 'day', 'time', 'repeat'], { minLength: 4 }),
  })
  .filter(({ day, time, repeat }) => Boolean(day ?? time ?? repeat));

function formatEntry({ title, day, time, repeat, order }) {
  const dayText = day && repeat ? `starting ${day.text}` : day?.text;
  const texts = { title, day: dayText, time: time?.text, repeat: repeat?.text };
  return order.flatMap((name) => texts[name] ?? []).join(' ');
}

function getExpectedSchedule({ day, time, repeat }) {
  const hasPassed = time !== null && time.time < CONTEXT.currentTime;
  const start = day?.date ?? addDays(CONTEXT.today, hasPassed ? 1 : 0);
  return {
    date: repeat ? listDates({ start, end: addDays(start, 31) }).find(repeat.includesDate) : start,
    endDate: null,
    time: time?.time ?? null,
    durationMinutes: time?.durationMinutes ?? null,
    rrule: repeat?.rrule ?? null,
    isFromCompletion: false,
  };
}

test('a title, a day, a time and a repeat are read in any order', () => {
  fc.assert(
    fc.property(entries, (entry) => {
      const text = formatEntry(entry);
      const parsed = parseSchedule(text, CONTEXT);
      expect({
        text,
        schedule: parsed?.schedule,
        title: removeSpans(text, parsed?.spans ?? []),
      }).toEqual({
        text,
        schedule: getExpectedSchedule(entry),
        title: entry.title,
      });
    }),
    { seed: 1, numRuns: 3000 },
  );
});
