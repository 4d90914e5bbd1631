import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { listOccurrences } from '../../events/occurrences';
import { updateRow } from '../../records/mutations';

const WINDOWS_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Eastern Standard Time',
  'BEGIN:STANDARD',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0400',
  'TZOFFSETTO:-0500',
  'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0500',
  'TZOFFSETTO:-0400',
  'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
  'END:DAYLIGHT',
  'END:VTIMEZONE',
];
const MORNING = ['SUMMARY:Pottery', 'DTSTART:20270201T100000', 'DTEND:20270201T110000'];

function importCalendar(components, timeZone) {
  return new ImportAccount({ timeZone }).importFile(buildCalendarText(...components));
}

function importEvent(lines, timeZone) {
  return importCalendar([buildVevent(...lines)], timeZone);
}

function listSchedule({ events }, end = '2027-12-31') {
  return listOccurrences(events, { start: '2027-01-01', end }).map(({ date, lastDate, event }) =>
    event.all_day ? `${date}..${lastDate}` : `${date} ${event.start_time}-${event.end_time}`,
  );
}

function buildAlarm(trigger) {
  return ['BEGIN:VALARM', 'ACTION:DISPLAY', trigger, 'END:VALARM'];
}

describe('time zones', () => {
  test.each([
    ['UTC', 'DTSTART:20270701T230000Z', 'America/Vancouver', '2027-07-01 16:00-17:00'],
    [
      'an IANA name',
      'DTSTART;TZID=America/New_York:20270701T200000',
      'Asia/Seoul',
      '2027-07-02 09:00-10:00',
    ],
    [
      'a defined zone in summer',
      'DTSTART;TZID=Eastern Standard Time:20270701T090000',
      'UTC',
      '2027-07-01 13:00-14:00',
    ],
    [
      'a defined zone before a transition',
      'DTSTART;TZID=Eastern Standard Time:20270314T003000',
      'UTC',
      '2027-03-14 05:30-06:30',
    ],
    [
      'a defined zone after a transition',
      'DTSTART;TZID=Eastern Standard Time:20270314T030000',
      'UTC',
      '2027-03-14 07:00-08:00',
    ],
    ['a floating time', 'DTSTART:20270328T023000', 'Europe/Berlin', '2027-03-28 02:30-03:30'],
  ])('converts %s to local time', (_, start, timeZone, expected) => {
    const result = importCalendar([WINDOWS_ZONE, buildVevent(start, 'DURATION:PT1H')], timeZone);
    expect(listSchedule(result)).toEqual([expected]);
  });

  test('reads an end that is in another zone than the start', () => {
    const lines = [
      'DTSTART;TZID=Europe/London:20270201T090000',
      'DTEND;TZID=Europe/Athens:20270201T143000',
    ];
    expect(listSchedule(importEvent(lines))).toEqual(['2027-02-01 10:00-13:30']);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Honolulu'])('keeps all-day dates in %s', (timeZone) => {
    const result = importEvent(
      ['DTSTART;VALUE=DATE:20270210', 'DTEND;VALUE=DATE:20270213'],
      timeZone,
    );
    expect(listSchedule(result)).toEqual(['2027-02-10..2027-02-12']);
  });

  test('keeps the date of an all-day event that Outlook wrote with times', () => {
    const lines = [
      'DTSTART;TZID=Asia/Seoul:20270210T000000',
      'DTEND;TZID=Asia/Seoul:20270211T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ];
    expect(listSchedule(importEvent(lines))).toEqual(['2027-02-10..2027-02-10']);
  });

  test('reports an unknown zone', () => {
    const { items } = importEvent([
      'SUMMARY:Call',
      'DTSTART;TZID=Atlantis:20270201T100000',
      'DURATION:PT1H',
    ]);
    expect(items[0].adaptations).toEqual([expect.stringContaining('Atlantis')]);
  });

  test('ignores a zone definition with a transition every second', () => {
    const zone = WINDOWS_ZONE.map((line) => line.replace(/FREQ=.*/, 'FREQ=SECONDLY'));
    const event = buildVevent(
      'DTSTART;TZID=Eastern Standard Time:20270701T090000',
      'DURATION:PT1H',
    );
    expect(listSchedule(importCalendar([zone, event]))).toEqual(['2027-07-01 15:00-16:00']);
  });
});

describe('adaptations', () => {
  test.each([
    [
      'splits an overnight event',
      'DTEND:20270202T060000',
      ['2027-02-01 22:00-23:59', '2027-02-02 00:00-06:00'],
    ],
    [
      'spans the days within a long event',
      'DTEND:20270204T060000',
      ['2027-02-01 22:00-23:59', '2027-02-02..2027-02-03', '2027-02-04 00:00-06:00'],
    ],
    ['lengthens an event without length', 'DTEND:20270201T220000', ['2027-02-01 22:00-22:15']],
  ])('%s, and reports it', (_, end, expected) => {
    const result = importEvent(['SUMMARY:Night train', 'DTSTART:20270201T220000', end]);
    expect(listSchedule(result)).toEqual(expected);
    expect(result.items[0].adaptations).toHaveLength(1);
  });

  test('puts the whole of a long title in the note', () => {
    const title = '😀'.repeat(81);
    const { events } = importEvent([
      `SUMMARY:${title}`,
      'DESCRIPTION:Bring clay',
      'DTSTART:20270201',
    ]);
    expect(events[0]).toMatchObject({
      title: `${'😀'.repeat(79)}…`,
      note: `${title}\n\nBring clay`,
    });
  });

  test('unescapes notes and places', () => {
    const { events } = importEvent([
      ...MORNING,
      'DESCRIPTION:One\\nTwo\\; th',
      ' ree',
      'LOCATION:Kiln\\, 2nd floor',
    ]);
    expect(events[0]).toMatchObject({ note: 'One\nTwo; three', location: 'Kiln, 2nd floor' });
  });

  test('reads lines that end in spaces', () => {
    const text = buildCalendarText(buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=MO'));
    expect(
      listSchedule(new ImportAccount().importFile(text.replaceAll('\r', '  \r'))),
    ).toHaveLength(2);
  });
});

describe('alarms', () => {
  test.each([
    ['TRIGGER:-PT15M', 15],
    ['TRIGGER;RELATED=END:-PT90M', 30],
    ['TRIGGER;VALUE=DATE-TIME:20270201T080000Z', 60],
    ['TRIGGER:PT5M', 0],
    ['TRIGGER:-P10W', 40_320],
  ])('reads %s as %d minutes', (trigger, expected) => {
    expect(importEvent([...MORNING, ...buildAlarm(trigger)]).events[0].remind_min).toBe(expected);
  });

  test('counts an all-day reminder back from 09:00', () => {
    const { events } = importEvent([
      'DTSTART;VALUE=DATE:20270201',
      ...buildAlarm('TRIGGER:-PT15H'),
    ]);
    expect(events[0].remind_min).toBe(1440);
  });
});

describe('series', () => {
  test('applies excluded, cancelled and moved occurrences', () => {
    const result = importCalendar([
      buildVevent('RECURRENCE-ID:20270222T090000Z', 'DTSTART:20270223T150000', 'DURATION:PT1H'),
      buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270208T100000'),
      buildVevent('RECURRENCE-ID:20270215T100000', 'STATUS:CANCELLED'),
    ]);
    expect(listSchedule(result)).toEqual(['2027-02-01 10:00-11:00', '2027-02-23 15:00-16:00']);
  });

  test('gives an override without a title the title of its series', () => {
    const { events } = importCalendar([
      buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY'),
      buildVevent('RECURRENCE-ID:20270208T100000', 'DTSTART;VALUE=DATE:20270209'),
    ]);
    expect(events.map(({ title }) => title)).toEqual(['Pottery', 'Pottery']);
  });

  test.each([';TZID=Asia/Tokyo:20270209T000000', ':20270208T150000Z'])(
    'finds the all-day occurrence that RECURRENCE-ID%s names',
    (reference) => {
      const series = buildVevent('DTSTART;VALUE=DATE:20270202', 'RRULE:FREQ=WEEKLY;COUNT=2');
      const override = buildVevent(`RECURRENCE-ID${reference}`, 'DTSTART;VALUE=DATE:20270210');
      expect(listSchedule(importCalendar([series, override], 'America/Denver'))).toEqual([
        '2027-02-02..2027-02-02',
        '2027-02-10..2027-02-10',
      ]);
    },
  );

  test.each([
    ['20270202T230000Z', 3],
    ['20270202T235959Z', 2],
    ['20270203T045959Z', 2],
  ])('ends an all-day series with UNTIL=%s after %d days', (until, count) => {
    const result = importEvent(['DTSTART;VALUE=DATE:20270201', `RRULE:FREQ=DAILY;UNTIL=${until}`]);
    expect(listSchedule(result)).toHaveLength(count);
  });

  test('excludes an occurrence that starts after UNTIL on the same date', () => {
    expect(
      listSchedule(importEvent([...MORNING, 'RRULE:FREQ=DAILY;UNTIL=20270203T085959Z'])),
    ).toHaveLength(2);
  });

  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;COUNT=4', ['01-31', '02-06', '02-14', '02-20']],
    ['FREQ=MONTHLY;COUNT=3', ['01-31', '02-28', '03-31']],
    ['FREQ=MONTHLY;BYDAY=1MO;COUNT=3', ['01-31', '02-28', '04-04']],
  ])('moves every date of %s when the local day differs', (rule, dates) => {
    const lines = ['DTSTART;TZID=Asia/Seoul:20270201T070000', 'DURATION:PT1H', `RRULE:${rule}`];
    expect(listSchedule(importEvent(lines, 'UTC'))).toEqual(
      dates.map((date) => `2027-${date} 22:00-23:00`),
    );
  });

  test('cancels both parts of an overnight occurrence', () => {
    const lines = [
      'DTSTART:20270201T220000',
      'DURATION:PT8H',
      'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=2',
      'EXDATE:20270201T220000',
    ];
    expect(listSchedule(importEvent(lines))).toEqual([
      '2027-02-08 22:00-23:59',
      '2027-02-09 00:00-06:00',
    ]);
  });

  test('adds the dates of RDATE', () => {
    expect(listSchedule(importEvent([...MORNING, 'RDATE:20270305T140000']))).toEqual([
      '2027-02-01 10:00-11:00',
      '2027-03-05 14:00-15:00',
    ]);
  });

  test('shows only the start of a rule that can never occur', () => {
    const result = importEvent([
      'DTSTART:20270201T100000Z',
      'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    ]);
    expect(listSchedule(result, '2199-12-31')).toHaveLength(1);
  });

  test('reduces an endless rule of seconds to one a day', () => {
    expect(importEvent([...MORNING, 'RRULE:FREQ=SECONDLY']).events[0].rrule).toBe('FREQ=DAILY');
  });
});

describe('items', () => {
  test.each([
    [[...MORNING, 'STATUS:CANCELLED'], 'cancelled'],
    [['SUMMARY:Pottery', 'DTSTART:20270230T100000'], 'no start date'],
    [[...MORNING, 'a line without a colon'], 'damaged'],
  ])('skips %j with its reason', (lines, reason) => {
    expect(importEvent(lines).items).toMatchObject([
      { title: 'Pottery', outcome: 'skipped', reason: expect.stringContaining(reason) },
    ]);
  });

  test('takes the highest SEQUENCE of a UID', () => {
    const result = importCalendar([
      buildVevent('SEQUENCE:2', 'DTSTART:20270305'),
      buildVevent(...MORNING),
    ]);
    expect(listSchedule(result)).toEqual(['2027-03-05..2027-03-05']);
  });

  test('imports a VTODO as a to-do', () => {
    const { todos } = importCalendar([
      ['BEGIN:VTODO', 'SUMMARY:Glaze', 'DUE:20270201T090000Z', 'PRIORITY:1', 'END:VTODO'],
    ]);
    expect(todos).toMatchObject([
      { title: 'Glaze', due_date: '2027-02-01', due_time: '10:00', priority: 'high' },
    ]);
  });
});

describe('a second import', () => {
  const overnightText = buildCalendarText(
    buildVevent('SUMMARY:Pottery', 'DTSTART:20270201T220000', 'DURATION:PT8H'),
  );

  test('keeps a note that the user added', () => {
    const account = new ImportAccount();
    const { events } = account.importFile(overnightText);
    account.commit([updateRow('events', events[0].id, { note: 'Bring an apron' })]);
    expect(account.planFile(overnightText).items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('replaces the parts of an event whose times changed', () => {
    const account = new ImportAccount();
    account.importFile(overnightText);
    const result = account.importFile(buildCalendarText(buildVevent(...MORNING)));
    expect(result.items).toMatchObject([
      { outcome: 'changed', reason: 'The file has a different time.' },
    ]);
    expect(listSchedule(result)).toEqual(['2027-02-01 10:00-11:00']);
  });
});

describe('an override with RANGE=THISANDFUTURE', () => {
  const SERIES = buildVevent(...MORNING, 'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=4');
  const RANGE = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270215T100000';
  const MOVE = buildVevent(RANGE, 'DTSTART:20270216T140000', 'DTEND:20270216T143000');

  test('moves every later occurrence', () => {
    expect(listSchedule(importCalendar([SERIES, MOVE]))).toEqual([
      '2027-02-01 10:00-11:00',
      '2027-02-08 10:00-11:00',
      '2027-02-16 14:00-14:30',
      '2027-02-23 14:00-14:30',
    ]);
  });

  test('yields to a later override of one date', () => {
    const cancellation = buildVevent('RECURRENCE-ID:20270222T100000', 'STATUS:CANCELLED');
    expect(listSchedule(importCalendar([SERIES, MOVE, cancellation])).at(-1)).toBe(
      '2027-02-16 14:00-14:30',
    );
  });

  test('is reverted by a second import without it', () => {
    const account = new ImportAccount();
    account.importFile(buildCalendarText(SERIES, MOVE));
    const result = account.importFile(buildCalendarText(SERIES));
    expect(listSchedule(result)).toEqual(listSchedule(importCalendar([SERIES])));
  });

  test('ends the series if it is cancelled', () => {
    const result = importCalendar([SERIES, buildVevent(RANGE, 'STATUS:CANCELLED')]);
    expect(listSchedule(result)).toEqual(['2027-02-01 10:00-11:00', '2027-02-08 10:00-11:00']);
  });
});

describe('a series from a zone with other daylight saving dates', () => {
  function buildSeries(time, rrule) {
    const start = `DTSTART;TZID=America/New_York:20270308T${time}00`;
    return buildVevent('SUMMARY:Stand-up', start, 'DURATION:PT20M', `RRULE:${rrule}`);
  }

  test('has the right local time on every date', () => {
    const result = importCalendar([buildSeries('0900', 'FREQ=WEEKLY')], 'Europe/Berlin');
    expect(listSchedule(result, '2027-03-31')).toEqual([
      '2027-03-08 15:00-15:20',
      '2027-03-15 14:00-14:20',
      '2027-03-22 14:00-14:20',
      '2027-03-29 15:00-15:20',
    ]);
  });

  test('changes its local date when the difference crosses midnight', () => {
    const result = importCalendar([buildSeries('1830', 'FREQ=WEEKLY')], 'Europe/Berlin');
    expect(listSchedule(result, '2027-03-20')).toEqual([
      '2027-03-09 00:30-00:50',
      '2027-03-15 23:30-23:50',
    ]);
  });

  test('is unchanged by a second import', () => {
    const account = new ImportAccount();
    const text = buildCalendarText(buildSeries('0900', 'FREQ=WEEKLY'));
    account.importFile(text);
    expect(account.planFile(text).items[0].outcome).toBe('unchanged');
  });

  test('loses its later exceptions when a second import ends it', () => {
    const account = new ImportAccount();
    account.importFile(buildCalendarText(buildSeries('0900', 'FREQ=WEEKLY')));
    const result = account.importFile(
      buildCalendarText(buildSeries('0900', 'FREQ=WEEKLY;COUNT=1')),
    );
    expect(listSchedule(result)).toEqual(['2027-03-08 15:00-15:20']);
  });
});

test('a rule in lowercase and with spaces is read', () => {
  const { events } = importEvent([...MORNING, 'RRULE:freq=weekly; byday=mo, tu']);
  expect(events[0].rrule).toBe('FREQ=WEEKLY;BYDAY=MO,TU');
});

test('an event that exceeds the date range is skipped', () => {
  const { items } = importEvent(['DTSTART:20270201T100000Z', 'DURATION:P999999999D']);
  expect(items[0].outcome).toBe('skipped');
});

test('the weekday of a repeating VTODO follows its local date', () => {
  const lines = [
    'SUMMARY:Bins',
    'DUE;TZID=Asia/Seoul:20270201T070000',
    'RRULE:FREQ=WEEKLY;BYDAY=MO',
  ];
  const { todos } = importCalendar([['BEGIN:VTODO', ...lines, 'END:VTODO']], 'Europe/Berlin');
  expect(todos).toMatchObject([{ due_date: '2027-01-31', rrule: 'FREQ=WEEKLY;BYDAY=SU' }]);
});

test('a series with too many dates for single events keeps its next ones', () => {
  const rule = 'RRULE:FREQ=DAILY;BYMONTH=1,2,3,4,5,6,9,10,11';
  const result = importEvent(['DTSTART;TZID=Asia/Seoul:20270202T070000', rule], 'Europe/Berlin');
  expect(listSchedule(result)[0]).toBe('2027-02-01 23:00-23:15');
});
