import { randomUUID } from 'node:crypto';

import { deleteEvent } from './deleteEvent';
import { editEvent, listEditScopes, moveEvent } from './editEvent';
import { listOccurrences } from './occurrences';
import { resolveTarget } from './target';
import { buildEvent } from '../../test/support/rows';
import { parseRow } from '../records/validation';
import { moveRule } from '../recurrence/choices';

const YEAR = { start: '2027-01-01', end: '2027-12-31' };

/** Four Mondays by default. Dates are written without their year. */
function createCalendar(fields = {}) {
  const root = buildEvent({
    title: 'Choir',
    date: '2027-02-01',
    rrule: 'FREQ=WEEKLY;COUNT=4',
    ...fields,
  });
  const rows = new Map([[root.id, root]]);
  const listExceptions = () => [...rows.values()].filter((row) => row.series_id === root.id);
  const getTarget = (date) => resolveTarget(rows.get(root.id), listExceptions(), `2027-${date}`);

  function applyMutations(mutations) {
    for (const { kind, id, row, patch } of mutations) {
      if (kind !== 'delete') rows.set(id, { ...rows.get(id), ...row, ...patch });
      else if (id === root.id)
        [root, ...listExceptions()].forEach((event) => rows.delete(event.id));
      else rows.delete(id);
    }
    rows.forEach((row) => expect(parseRow('events', row)).toEqual({ ok: true, value: row }));
  }

  function buildEdit({ draft }, changes) {
    const rrule = draft.rrule && moveRule(draft.rrule, draft.date, changes.date ?? draft.date);
    return { ...draft, rrule, ...changes };
  }

  const listAll = () => listOccurrences([...rows.values()], YEAR);
  return {
    rows,
    edit(date, scope, changes) {
      const target = getTarget(date);
      applyMutations(editEvent(target, buildEdit(target, changes), scope, randomUUID()));
    },
    delete: (date, scope) => applyMutations(deleteEvent(getTarget(date), scope)),
    move: (date, nextDate) => applyMutations(moveEvent(getTarget(date), `2027-${nextDate}`)),
    listScopes: (date, changes) =>
      listEditScopes(getTarget(date), buildEdit(getTarget(date), changes)),
    listDates: () => listAll().map(({ date }) => date.slice(5)),
    listValues: (field) => listAll().map(({ event }) => event[field]),
  };
}

describe('editing this occurrence', () => {
  test('changes no other', () => {
    const calendar = createCalendar();
    calendar.edit('02-08', 'this', { title: 'Concert' });
    expect(calendar.listValues('title')).toEqual(['Choir', 'Concert', 'Choir', 'Choir']);
  });

  test('twice keeps one exception row', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-09');
    calendar.move('02-08', '02-10');
    expect(calendar.listDates()).toEqual(['02-01', '02-10', '02-15', '02-22']);
    expect(calendar.rows.size).toBe(2);
  });

  test('keeps the length of a moved span', () => {
    const calendar = createCalendar({ rrule: null, all_day: true, end_date: '2027-02-03' });
    calendar.move('02-01', '02-27');
    expect(calendar.listValues('end_date')).toEqual(['2027-03-01']);
  });
});

describe('editing this and following', () => {
  test('keeps earlier occurrences and the total count', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band' });
    expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
  });

  test('moves later cancellations with the series', () => {
    const calendar = createCalendar();
    calendar.delete('02-15', 'this');
    calendar.edit('02-08', 'following', { date: '2027-02-09' });
    expect(calendar.listDates()).toEqual(['02-01', '02-09', '02-23']);
  });

  test('keeps a cancellation whose date the series still generates', () => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;BYDAY=MO,TH;COUNT=4' });
    calendar.delete('02-08', 'this');
    calendar.edit('02-04', 'following', { date: '2027-02-05' });
    expect(calendar.listDates()).toEqual(['02-01', '02-05', '02-11']);
  });

  test('to no repeat makes this occurrence the last', () => {
    const calendar = createCalendar();
    calendar.edit('02-08', 'following', { rrule: null });
    expect(calendar.listDates()).toEqual(['02-01', '02-08']);
  });
});

describe('editing all', () => {
  test('from a later occurrence keeps the start', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'all', { start_time: '09:00' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-15', '02-22']);
    expect(new Set(calendar.listValues('start_time'))).toEqual(new Set(['09:00']));
  });

  test('renames a moved occurrence but not one with its own title', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-09');
    calendar.edit('02-15', 'this', { title: 'Concert' });
    calendar.edit('02-22', 'all', { title: 'Band' });
    expect(calendar.listValues('title')).toEqual(['Band', 'Band', 'Concert', 'Band']);
  });

  test('from a moved occurrence moves no date', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-10');
    calendar.edit('02-08', 'all', { title: 'Band' });
    expect(calendar.listDates()).toEqual(['02-01', '02-10', '02-15', '02-22']);
  });

  test('to another weekday moves every occurrence', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'all', { date: '2027-02-17' });
    expect(calendar.listDates()).toEqual(['02-03', '02-10', '02-17', '02-24']);
  });

  test('from the last Friday to the last Monday moves the start within its month', () => {
    const calendar = createCalendar({
      date: '2027-02-26',
      rrule: 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=3',
    });
    calendar.edit('03-26', 'all', { date: '2027-03-29' });
    expect(calendar.listDates()).toEqual(['02-22', '03-29', '04-26']);
  });

  test('to a shorter series deletes the exceptions beyond its end', () => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-23');
    calendar.edit('02-08', 'all', { rrule: 'FREQ=WEEKLY;COUNT=2' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08']);
  });

  test('to a longer series, from a moved occurrence, keeps every exception', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-10');
    calendar.delete('02-15', 'this');
    calendar.edit('02-08', 'all', { rrule: 'FREQ=WEEKLY;BYDAY=MO;COUNT=5' });
    expect(calendar.listDates()).toEqual(['02-01', '02-10', '02-22', '03-01']);
  });

  test('to no repeat leaves only this occurrence', () => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-23');
    calendar.edit('02-15', 'all', { rrule: null });
    expect(calendar.listDates()).toEqual(['02-15']);
  });
});

describe('deleting', () => {
  test.each([
    ['this', ['02-01', '02-08', '02-23']],
    ['following', ['02-01', '02-08']],
    ['all', []],
  ])('with the scope "%s" leaves %j', (scope, expected) => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-23');
    calendar.delete('02-15', scope);
    expect(calendar.listDates()).toEqual(expected);
  });

  test.each(['this', 'following'])('the last occurrence with "%s" deletes the series', (scope) => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;COUNT=2' });
    calendar.delete('02-01', 'this');
    calendar.delete('02-08', scope);
    expect(calendar.rows.size).toBe(0);
  });
});

describe('listEditScopes', () => {
  test('omits "following" for the first occurrence', () => {
    expect(createCalendar().listScopes('02-01', { title: 'Band' })).toEqual(['this', 'all']);
  });

  test('omits "this" when the rule changed', () => {
    expect(createCalendar().listScopes('02-08', { rrule: 'FREQ=DAILY' })).toEqual([
      'following',
      'all',
    ]);
  });

  test('omits "all" when the new date is outside the pattern', () => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;BYDAY=MO,TH' });
    expect(calendar.listScopes('02-08', { date: '2027-02-09' })).toEqual(['this', 'following']);
  });
});
