import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { listOccurrences } from '../../events/occurrences';

/** A Monday. */
const TABLETS = ['SUMMARY:Tablets', 'DTSTART:20270301T080000', 'DURATION:PT15M'];
const TWICE_A_DAY = 'RRULE:FREQ=DAILY;BYHOUR=8,20;COUNT=4';
const MOVED_EVENING = [
  'RECURRENCE-ID:20270301T200000',
  'DTSTART:20270301T210000',
  'DURATION:PT15M',
];

const buildFile = (...events) => buildCalendarText(...events.map((lines) => buildVevent(...lines)));

/** The occurrences up to 10 March, each as its day and time. */
function listStarts({ events }) {
  return listOccurrences(events, { start: '2027-01-01', end: '2027-03-10' })
    .map(({ date, event }) => `${Number(date.slice(8))} ${event.start_time}`)
    .join(', ');
}

test.each([
  [[TWICE_A_DAY], '1 08:00, 1 20:00, 2 08:00, 2 20:00'],
  [['RRULE:FREQ=WEEKLY;BYHOUR=6,8'], '1 08:00, 8 06:00, 8 08:00'],
  [['RRULE:FREQ=HOURLY;INTERVAL=8;COUNT=4'], '1 08:00, 1 16:00, 2 00:00, 2 08:00'],
  [['RRULE:FREQ=HOURLY;INTERVAL=60'], '1 08:00, 3 20:00, 6 08:00, 8 20:00'],
  [['RRULE:FREQ=HOURLY;BYHOUR=8,9;BYDAY=MO'], '1 08:00, 1 09:00, 8 08:00, 8 09:00'],
  [['RRULE:FREQ=MINUTELY;INTERVAL=90;UNTIL=20270301T110000'], '1 08:00, 1 09:30, 1 11:00'],
  [[TWICE_A_DAY, 'EXDATE:20270301T200000'], '1 08:00, 2 08:00, 2 20:00'],
  [[TWICE_A_DAY, 'EXDATE;VALUE=DATE:20270302'], '1 08:00, 1 20:00'],
  [['RRULE:FREQ=WEEKLY', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=3,8'], '1 08:00, 3 08:00, 8 08:00'],
  [['RRULE:FREQ=DAILY;COUNT=4', 'EXRULE:FREQ=WEEKLY;BYDAY=TU,WE'], '1 08:00, 4 08:00'],
])('%j has every occurrence once', (lines, expectedStarts) => {
  const result = new ImportAccount().importFile(buildFile([...TABLETS, ...lines]));
  expect(listStarts(result)).toBe(expectedStarts);
});

describe('an event that repeats twice a day', () => {
  const SERIES = [...TABLETS, TWICE_A_DAY];

  test.each([
    ['with its series', [SERIES, MOVED_EVENING]],
    ['alone', [MOVED_EVENING]],
  ])('moves only the occurrence of an override that arrives %s', (_, events) => {
    const account = new ImportAccount();
    account.importFile(buildFile(SERIES));
    expect(listStarts(account.importFile(buildFile(...events)))).toBe(
      '1 08:00, 1 21:00, 2 08:00, 2 20:00',
    );
  });

  test('is unchanged by a second import', () => {
    const account = new ImportAccount();
    account.importFile(buildFile(SERIES));
    expect(account.planFile(buildFile(SERIES)).items).toMatchObject([{ outcome: 'unchanged' }]);
  });
});
