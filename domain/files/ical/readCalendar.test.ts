import ICAL from 'ical.js';

import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildEvent } from '../../../test/support/rows';
import { listOccurrences } from '../../events/occurrences';

const MORNING = ['SUMMARY:Pottery', 'DTSTART:20270301T100000', 'DTEND:20270301T110000'];

function importCalendar(components, timeZone) {
  return new ImportAccount({ timeZone }).importFile(buildCalendarText(...components));
}

function importEvent(...lines) {
  return importCalendar([buildVevent(...lines)]);
}

function importTodo(...lines) {
  return importCalendar([['BEGIN:VTODO', 'SUMMARY:Glaze', ...lines, 'END:VTODO']]).todos[0];
}

function listSchedule({ events }, start = '1990-01-01', end = '2027-12-31') {
  return listOccurrences(events, { start, end }).map(
    ({ date, event }) => `${date} ${event.start_time}-${event.end_time}`,
  );
}

describe('descriptions', () => {
  test('HTML becomes text', () => {
    const { events } = importEvent(
      ...MORNING,
      'DESCRIPTION:Bring <b>ID</b> &amp\\; forms<br>Room 4',
    );
    expect(events[0].note).toBe('Bring ID & forms\nRoom 4');
  });

  test('a link in a to-do keeps its address', () => {
    const todo = importTodo('DESCRIPTION:<a href="https://example.com/kiln">Booking</a>');
    expect(todo.note).toBe('Booking (https://example.com/kiln)');
  });

  test('markup that the user typed survives an export and an import', () => {
    const source = new ImportAccount().addRows({ events: [buildEvent({ note: 'Use <b>x</b>' })] });
    const { events } = new ImportAccount().importFile(source.exportFile('events'));
    expect(events[0].note).toBe('Use <b>x</b>');
  });

  test('a note of 10,000 characters is kept whole', () => {
    const note = 'a'.repeat(10_000);
    expect(importEvent(...MORNING, `DESCRIPTION:${note}`).events[0].note).toBe(note);
  });

  test.each(['VEVENT', 'VTODO'])('a %s with a longer note is skipped with its reason', (name) => {
    const lines = [`BEGIN:${name}`, ...MORNING, `DESCRIPTION:${'a'.repeat(10_001)}`, `END:${name}`];
    expect(importCalendar([lines]).items).toMatchObject([
      { outcome: 'skipped', reason: expect.stringContaining('10,000 characters') },
    ]);
  });
});

describe('a VTODO', () => {
  test.each(['EXDATE', 'RDATE'])('reports that its %s is in the note', (name) => {
    const lines = ['DUE:20270301T100000', 'RRULE:FREQ=DAILY', `${name}:20270303T100000`];
    const { items } = importCalendar([['BEGIN:VTODO', 'SUMMARY:Glaze', ...lines, 'END:VTODO']]);
    expect(items[0].adaptations).toEqual([expect.stringContaining('in the note')]);
  });

  test('keeps its place and URL in the note', () => {
    const todo = importTodo('DESCRIPTION:Blue', 'LOCATION:Shed', 'URL:https://example.com/glaze');
    expect(todo.note).toBe('Blue\n\nPlace: Shed\n\nhttps://example.com/glaze');
  });

  test.each([
    [['DUE:20270301T100000'], 'TRIGGER;RELATED=END:-PT30M', ['2027-03-01', '10:00', 30]],
    [['DUE:20270301T100000'], 'TRIGGER:-PT5M', ['2027-03-01', '10:00', 5]],
    [
      ['DTSTART:20270301T080000', 'DUE:20270301T100000'],
      'TRIGGER:-PT5M',
      ['2027-03-01', '10:00', 125],
    ],
    [['DUE;VALUE=DATE:20270301'], 'TRIGGER;RELATED=END:PT14H', ['2027-03-01', '14:00', 0]],
    [['DUE;VALUE=DATE:20270301'], 'TRIGGER;RELATED=END:-PT6H', ['2027-03-01', '09:00', 900]],
    [[], 'TRIGGER;VALUE=DATE-TIME:20270301T170030Z', ['2027-03-01', '18:00', 0]],
  ])('with %j keeps the alarm %s', (lines, trigger, expected) => {
    const todo = importTodo(...lines, 'BEGIN:VALARM', 'ACTION:DISPLAY', trigger, 'END:VALARM');
    expect([todo.due_date, todo.due_time, todo.remind_min]).toEqual(expected);
  });

  test('without DUE repeats from its DTSTART', () => {
    expect(importTodo('DTSTART:20270301T100000', 'RRULE:FREQ=WEEKLY')).toMatchObject({
      due_date: '2027-03-01',
      due_time: '10:00',
      rrule: 'FREQ=WEEKLY',
    });
  });

  test('without DUE is due at the end of its DURATION', () => {
    expect(importTodo('DTSTART;VALUE=DATE:20270301', 'DURATION:P2D').due_date).toBe('2027-03-03');
  });

  test('that starts before it is due repeats on the due weekday', () => {
    const dates = ['DTSTART;VALUE=DATE:20270301', 'DUE;VALUE=DATE:20270303'];
    expect(importTodo(...dates, 'RRULE:FREQ=WEEKLY;BYDAY=MO').rrule).toBe('FREQ=WEEKLY;BYDAY=WE');
  });
});

describe('RDATE', () => {
  test.each([
    [['RDATE:20270301T150000'], ['03-01 10:00-11:00', '03-01 15:00-16:00']],
    [['RDATE:20270301T090000Z'], ['03-01 10:00-11:00']],
    [
      ['RDATE:20270302T080000,20270302T150000'],
      ['03-01 10:00-11:00', '03-02 08:00-09:00', '03-02 15:00-16:00'],
    ],
    [
      ['RRULE:FREQ=DAILY;COUNT=2', 'RDATE:20270302T150000'],
      ['03-01 10:00-11:00', '03-02 10:00-11:00', '03-02 15:00-16:00'],
    ],
    [['RDATE:20270301T150000', 'EXDATE:20270301T100000'], ['03-01 15:00-16:00']],
    [['RDATE:20270301T150000', 'EXDATE:20270301T150000'], ['03-01 10:00-11:00']],
    [['RDATE;VALUE=PERIOD:20270302T150000/PT3H'], ['03-01 10:00-11:00', '03-02 15:00-18:00']],
    [
      ['RDATE;VALUE=PERIOD:20270302T140000Z/20270302T142000Z'],
      ['03-01 10:00-11:00', '03-02 15:00-15:20'],
    ],
  ])('%j gives %j', (lines, expected) => {
    expect(listSchedule(importEvent(...MORNING, ...lines))).toEqual(
      expected.map((entry) => `2027-${entry}`),
    );
  });
});

describe('events without a UID', () => {
  const buildAnonymous = (line) => ['BEGIN:VEVENT', ...MORNING, line, 'END:VEVENT'];

  test.each([
    ['LOCATION:Shed', 'LOCATION:Hall', 2],
    ['DESCRIPTION:Bowls', 'DESCRIPTION:Cups', 2],
    ['RRULE:FREQ=WEEKLY', 'RRULE:FREQ=MONTHLY', 2],
    ['LOCATION:Shed', 'LOCATION:Shed', 1],
  ])('with %s and %s count as %d', (firstLine, secondLine, count) => {
    const { events } = importCalendar([buildAnonymous(firstLine), buildAnonymous(secondLine)]);
    expect(events).toHaveLength(count);
  });

  test('are recognized in another order', () => {
    const events = [buildAnonymous('LOCATION:Shed'), buildAnonymous('LOCATION:Hall')];
    const account = new ImportAccount();
    account.importFile(buildCalendarText(...events));
    expect(account.planFile(buildCalendarText(...events.reverse())).items).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'unchanged' },
    ]);
  });
});

test.each([
  [1, []],
  [2, ['2027-03-09 10:00-11:00']],
])('an override at SEQUENCE %d of a date excluded at SEQUENCE 2 gives %j', (sequence, expected) => {
  const result = importCalendar([
    buildVevent(...MORNING, 'SEQUENCE:2', 'RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:20270308T100000'),
    buildVevent(
      `SEQUENCE:${sequence}`,
      'RECURRENCE-ID:20270308T100000',
      'DTSTART:20270309T100000',
      'DURATION:PT1H',
    ),
  ]);
  expect(listSchedule(result, '2027-03-02')).toEqual(expected);
});

test.each([
  ['Eastern Standard Time', '15:00'],
  ['India Standard Time', '05:30'],
  ['GMT Standard Time', '10:00'],
])('09:00 in the undefined zone %s is %s in Berlin', (tzid, expected) => {
  const { events } = importEvent(`DTSTART;TZID=${tzid}:20270701T090000`, 'DURATION:PT1H');
  expect(events[0].start_time).toBe(expected);
});

test.each(['America/New_York', 'Australia/Sydney', 'Europe/Istanbul', 'Asia/Jerusalem'])(
  'a series from %s has its right time from its start to ten years ahead',
  (timeZone) => {
    const start = `DTSTART;TZID=${timeZone}:20120107T150000`;
    const result = importCalendar(
      [buildVevent(start, 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY')],
      'UTC',
    );
    const format = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    const sourceTimes = listSchedule(result, '2012-01-01', '2037-12-31').map((entry) =>
      format.format(new Date(`${entry.slice(0, 16)}Z`)),
    );
    expect(new Set(sourceTimes)).toEqual(new Set(['15:00']));
  },
);

describe('a zone that the file defines', () => {
  const buildObservance = (name, from, to, ...lines) => [
    `BEGIN:${name}`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    ...lines,
    `END:${name}`,
  ];
  const ZONE = [
    'BEGIN:VTIMEZONE',
    'TZID:Island',
    ...buildObservance(
      'DAYLIGHT',
      '+0330',
      '+0430',
      'DTSTART:20200301T020000',
      'RDATE:20210301T020000,20220301T020000',
    ),
    ...buildObservance(
      'STANDARD',
      '+0430',
      '+0330',
      'DTSTART:20201001T030000',
      'RRULE:FREQ=YEARLY;UNTIL=20220930T223000Z',
    ),
    'END:VTIMEZONE',
  ];

  test.each([
    ['before its first transition', '20190601', '08:30'],
    ['after the onset in DTSTART', '20200601', '07:30'],
    ['after the second onset of an RDATE list', '20220601', '07:30'],
    ['after an onset at UNTIL', '20230601', '08:30'],
  ])('has the right offset %s', (_, date, expected) => {
    const event = buildVevent(`DTSTART;TZID=Island:${date}T120000`, 'DURATION:PT1H');
    expect(importCalendar([ZONE, event], 'UTC').events[0].start_time).toBe(expected);
  });
});

test('another reader finds three dates in an exported COUNT=3 that starts off its pattern', () => {
  const series = buildEvent({ date: '2027-03-01', rrule: 'FREQ=WEEKLY;BYDAY=WE;COUNT=3' });
  const text = new ImportAccount().addRows({ events: [series] }).exportFile('events');
  const iterator = new ICAL.Event(
    ICAL.Component.fromString(text).getFirstSubcomponent('vevent'),
  ).iterator();

  const dates = new Set();
  for (let time = iterator.next(); time; time = iterator.next())
    dates.add(time.toString().slice(0, 10));
  expect([...dates]).toEqual(['2027-03-01', '2027-03-03', '2027-03-10']);
});
