import { parseSchedule } from './parseSchedule';
import { removeSpans } from '../text/spans';

/** Thursday 7 January 2027 at 10:20. */
const CONTEXT = { today: '2027-01-07', currentTime: '10:20', weekStart: 'mon', isDayFirst: true };

test.each([
  'Dentist 14h tomorrow',
  'Dentist tomorrow 14h with Dr Shah',
  'Dentist 9h30 with Dr Shah tomorrow',
  'Dentist 1430 tomorrow',
  'Dentist 3 tomorrow',
  'Dentist tomorrow 9h30',
  'Dentist 3/4pm tomorrow',
  'Dentist tomorrow mid-morning',
  'Train 7:52 tomorrow',
  'Play tennis 7 tomorrow',
  'Dentist 3p tomorrow',
  'Dentist tomorrow at six thirty',
  'Dentist at 930 with Dr Shah tomorrow',
  'Dentist tomorrow at 10 to 6',
  'Dentist 10 to 6 tomorrow',
  'Lunch at 1 Pizza Express tomorrow',
  'Move meeting to 3pm tomorrow',
])('an unread time cancels the date in "%s"', (text) => {
  expect(parseSchedule(text, CONTEXT)).toBeNull();
});

test.each([
  'Dentist wensday at 3pm',
  'Dentist tomorro at 3pm',
  'Dentist 15.1. at 3pm',
  'Dentist nxt Friday at 3pm',
  'Carols Christmas Eve at 6pm',
  'Team Fri drinks at 6pm',
])('an unread date cancels the time in "%s"', (text) => {
  expect(parseSchedule(text, CONTEXT)).toBeNull();
});

test.each([
  'Gym Monday 6am every wk',
  'Gym MWF 6am',
  'Check oven hourly tomorrow',
  'Bins every 2 wks on Friday',
])('an unread repeat cancels the schedule in "%s"', (text) => {
  expect(parseSchedule(text, CONTEXT)).toBeNull();
});

test.each([
  'Call Sam 3pm todya',
  'Call Sam tomrorow 3pm',
  'Call Sam Mondya at 3pm',
  'Call Sam 3pm Fruday',
  'Call Sam 3pm nxet Friday',
  'Call Sam nest week Friday',
  'Call Sam 3pm 12 Febuary',
  'Call Sam 12 Mrach at 3pm',
  'Call Sam tonigth at 8',
  'Call Sam tomorrow mornign at 7',
  'Call Sam in 2 weks at 3pm',
  'Call Sam tomorrow 3pn',
  'Call Sam 12 Fbe 3pm',
  'Gym evrey Monday 6pm',
  'Gym dialy at 6pm',
])('a typing error cancels the schedule in "%s"', (text) => {
  expect(parseSchedule(text, CONTEXT)).toBeNull();
});

test.each([
  'Buy dairy',
  'Call Frida',
  'Order moth traps',
  'Watch match',
  'Buy 2 lemons',
  'Call room 14',
  'Call room 4',
  'Call 111',
  'Mark year 7',
  'Watch Dune 2',
  'Book a table for 4',
  'Read pages 10 to 12',
  'Buy 5 to 10 lemons',
  'Catch the 7:45',
  'Study 2h',
  'Look at 3 flats',
  'Plan Mum’s 30th',
  'Check every window',
  'Parents evening',
  'Electrician coming',
])('the title "%s" does not cancel a date', (title) => {
  const text = `${title} tomorrow`;
  expect(removeSpans(text, parseSchedule(text, CONTEXT).spans)).toBe(title);
});

test.each(['Sports day', 'Plan week', 'Call May', 'Plan Mum’s 30th', 'Buy sun cream'])(
  'the title "%s" does not cancel a time',
  (title) => {
    const text = `${title} at 3pm`;
    expect(removeSpans(text, parseSchedule(text, CONTEXT).spans)).toBe(title);
  },
);
