import { buildCalendarText, buildVevent } from '../../test/support/calendarFiles';
import { ImportAccount } from '../../test/support/ImportAccount';
import { listOccurrences } from '../events/occurrences';
import { deleteRow, updateRow } from '../records/mutations';

/** A Monday. */
const MORNING = ['SUMMARY:Pottery', 'DTSTART:20270301T100000', 'DURATION:PT1H'];
const WEEKLY = ['SUMMARY:Call', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY'];
const NEW_YORK_FILE = buildCalendarText(
  buildVevent(...WEEKLY, 'DTSTART;TZID=America/New_York:20270301T100000'),
);

const importText = (...lines) => new ImportAccount().importFile(lines.join('\n'));
const importEvent = (...lines) => importText(buildCalendarText(buildVevent(...lines)));
const importTodo = (...lines) =>
  importText(buildCalendarText(['BEGIN:VTODO', 'SUMMARY:Glaze', ...lines, 'END:VTODO']));

function listDates({ events }, start, end) {
  return listOccurrences(events, { start, end }).map(({ date }) => date);
}

describe('a series whose dates need exceptions for ever', () => {
  test.each([
    ['clock changes', NEW_YORK_FILE],
    [
      'an EXRULE',
      buildCalendarText(
        buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY', 'EXRULE:FREQ=MONTHLY;BYDAY=2MO'),
      ),
    ],
  ])('because of %s ends with its last exception’s year', (_, file) => {
    const result = importText(file);
    expect(listDates(result, '2037-12-22', '2099-12-31')).toEqual(['2037-12-28']);
    expect(result.items[0].adaptations).toEqual([expect.stringContaining('the end of 2037')]);
  });

  test('is extended by an import in a later year', () => {
    const account = new ImportAccount();
    account.importFile(NEW_YORK_FILE);
    const result = account.importFile(NEW_YORK_FILE, { today: '2030-06-01' });
    expect(listDates(result, '2040-12-25', '2099-12-31')).toEqual(['2040-12-31']);
  });

  test('gains its end without a conflict if release 1.0.0 imported it', () => {
    const account = new ImportAccount();
    const { events, import_sources } = account.importFile(NEW_YORK_FILE);
    account.commit([
      updateRow('events', events[0].id, { rrule: 'FREQ=WEEKLY' }),
      deleteRow('import_sources', import_sources[0].id),
    ]);
    expect(account.planFile(NEW_YORK_FILE).items).toMatchObject([
      { outcome: 'changed', isConflict: false },
    ]);
  });
});

test('a series in a zone whose clocks change with the device’s has no end', () => {
  const { events } = importEvent(...WEEKLY, 'DTSTART;TZID=Europe/London:20270301T100000');
  expect(events).toMatchObject([{ rrule: 'FREQ=WEEKLY' }]);
});

test('a series that becomes single events states their first and last date', () => {
  const rule = 'RRULE:FREQ=DAILY;BYMONTH=1,2,3,4,5,6';
  const { items } = importEvent('DTSTART;TZID=Asia/Seoul:20200202T050000', rule);
  expect(items[0].adaptations).toContainEqual(expect.stringMatching(/from 2027-01-07 to 2032-/));
});

test('an event that repeats by another calendar keeps only its first date', () => {
  const { events, items } = importEvent(...MORNING, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY');
  expect(events).toMatchObject([{ date: '2027-03-01', rrule: null }]);
  expect(items[0].adaptations).toEqual([expect.stringContaining('only its first date')]);
});

test.each([
  ['FREQ=HOURLY;INTERVAL=8', 'FREQ=DAILY'],
  ['FREQ=WEEKLY;BYHOUR=10,20', 'FREQ=WEEKLY'],
  ['FREQ=DAILY;COUNT=20000', 'FREQ=DAILY;COUNT=9999'],
])('a to-do with the rule %s takes %s, and is reported', (rrule, expectedRule) => {
  const { todos, items } = importTodo('DUE:20270301T100000', `RRULE:${rrule}`);
  expect(todos[0].rrule).toBe(expectedRule);
  expect(items[0].adaptations).toHaveLength(1);
});

test.each(['FREQ=HOURLY;INTERVAL=48', 'FREQ=DAILY;COUNT=4;BYHOUR=10,20'])(
  'a to-do keeps the unsupported rule %s in its note',
  (rrule) => {
    const { todos } = importTodo('DUE:20270301T100000', `RRULE:${rrule}`);
    expect(todos).toMatchObject([{ rrule: null, note: `Repeat: ${rrule}` }]);
  },
);

test.each([
  ['EXDATE:20270303T100000', 'Not on: 2027-03-03'],
  ['RDATE:20270303T100000', 'Also on: 2027-03-03'],
  ['RRULE:FREQ=MONTHLY;UNTIL=20271201T000000Z', 'Repeat: FREQ=MONTHLY;UNTIL=20271201T000000Z'],
])('a weekly to-do keeps its %s in the note', (line, note) => {
  const { todos } = importTodo('DUE:20270301T100000', 'RRULE:FREQ=WEEKLY', line);
  expect(todos).toMatchObject([{ rrule: 'FREQ=WEEKLY', note }]);
});

test.each([
  ['MONTHLY', 'BACKWARD', '20281231', ['2029-02-28', '2029-03-31']],
  ['MONTHLY', 'BACKWARD', '20281230', ['2029-02-28', '2029-03-30']],
  ['MONTHLY', 'FORWARD', '20281215', ['2029-02-15', '2029-03-15']],
  ['YEARLY', 'BACKWARD', '20280229', ['2029-02-28']],
  ['YEARLY', 'FORWARD', '20280229', ['2029-03-01']],
])('a %s event with SKIP=%s from %s falls on %j', (frequency, skip, start, expectedDates) => {
  const rule = `RRULE:RSCALE=GREGORIAN;FREQ=${frequency};SKIP=${skip}`;
  const result = importEvent('SUMMARY:Rent', `DTSTART;VALUE=DATE:${start}`, rule);
  expect(listDates(result, '2029-02-01', '2029-03-31')).toEqual(expectedDates);
});

test('a to-do whose rule has no local form keeps it in the note', () => {
  const { todos } = importTodo('DUE;TZID=America/New_York:20270130T230000', 'RRULE:FREQ=MONTHLY');
  expect(todos).toMatchObject([
    { due_date: '2027-01-31', rrule: null, note: 'Repeat: FREQ=MONTHLY from 2027-01-30' },
  ]);
});

test('a change that cannot be read does not cancel its occurrence', () => {
  const result = importText(
    buildCalendarText(
      buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=2'),
      buildVevent('RECURRENCE-ID:20270308T100000', 'DURATION:P99999999D'),
    ),
  );
  expect(listDates(result, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01', '2027-03-08']);
});

test('a due date that cannot be read is reported', () => {
  expect(importTodo('DUE;VALUE=DATE:20270231').items[0].adaptations).toEqual([
    'One of the dates given for it couldn’t be read.',
  ]);
});

test('the preview names the properties that are not read', () => {
  const lines = ['ATTENDEE:mailto:guest@example.com', 'ATTACH:https://example.com/plan.pdf'];
  expect(importEvent(...MORNING, ...lines).notices).toEqual([
    'The file’s guest lists and attachments are left out.',
  ]);
});

test('the preview names a column that has values but no heading', () => {
  expect(importText('Title,,Done,', 'Pay rent,900,no,').notices).toEqual([
    'Columns left out: column 2.',
  ]);
});

test.each([
  ['Completed at', 'last spring', 'Completed: last spring'],
  ['Reminder (minutes)', '30', 'Reminder: 30'],
  ['Repeat', 'FREQ=DAILY;TT_SKIP=WEEKEND', 'Repeat: FREQ=DAILY;TT_SKIP=WEEKEND'],
])('the %s cell "%s", which cannot be applied, goes into the note', (heading, cell, note) => {
  const { todos } = importText(`Title,Due,${heading}`, `Pay rent,2027-03-01,${cell}`);
  expect(todos).toMatchObject([{ note, rrule: null }]);
});

test('a reminder counts back from a time in the date cell', () => {
  const { todos } = importText('Title,Due,Reminder (minutes)', 'Pay rent,2027-03-01 18:00,30');
  expect(todos[0].remind_min).toBe(30);
});

test('a table’s event with a UTC offset takes the device’s time', () => {
  const { events } = importText('Subject,Start Date', 'Call,2027-03-01T10:00:00Z');
  expect(events[0].start_time).toBe('11:00');
});

describe('a Todoist export', () => {
  const HEADER = 'TYPE,CONTENT,PRIORITY,INDENT,DATE,DURATION,DURATION_UNIT';

  test('keeps the time and priority of a subtask in the note', () => {
    const { todos } = importText(
      HEADER,
      'task,Move,4,1,,,',
      'task,Book van,1,2,2027-03-01 09:30,,',
    );
    expect(todos[0].note).toBe('Book van\nDue 2027-03-01 09:30\nPriority: high');
  });

  test('keeps a length in days in the note', () => {
    expect(importText(HEADER, 'task,Move,4,1,,2,day').todos[0].note).toBe('Length: 2 day');
  });

  test('keeps a comment on the project as a to-do', () => {
    const { items } = importText(HEADER, 'note,Keys are with the agent,,,,,', 'task,Move,4,1,,,');
    expect(items.map(({ title }) => title)).toEqual(['Keys are with the agent', 'Move']);
  });
});
