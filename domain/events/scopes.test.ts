import { randomUUID } from 'node:crypto';

import { editEvent, listDroppedOccurrences, listNextDates, rebaseEdit } from './editEvent';
import { buildGoal } from '../../test/support/rows';
import { buildException, SeriesCalendar } from '../../test/support/SeriesCalendar';
import { deleteRow, putRow, updateRow } from '../records/mutations';

const createCalendar = (fields = {}) => SeriesCalendar.create(fields);

const MONDAY_AND_WEDNESDAY = 'FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270224';

describe('editing this occurrence', () => {
  test('changes no other', () => {
    const calendar = createCalendar();
    calendar.edit('02-08', 'this', { title: 'Concert' });
    expect(calendar.listValues('title')).toEqual(['Choir', 'Concert', 'Choir', 'Choir']);
  });

  test('twice keeps one exception row', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-09');
    calendar.move('02-09', '02-10');
    expect(calendar.listDates()).toEqual(['02-01', '02-10', '02-15', '02-22']);
    expect(calendar.rows).toHaveLength(2);
  });

  test('can set the value that the series had when the exception was made', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-09');
    calendar.edit('02-01', 'all', { title: 'Band' });
    calendar.edit('02-09', 'this', { title: 'Choir' });
    expect(calendar.listValues('title')).toEqual(['Band', 'Choir', 'Band', 'Band']);
  });

  test('can clear an inherited value', () => {
    const calendar = createCalendar({ location: 'Hall' });
    calendar.edit('02-08', 'this', { location: null });
    expect(calendar.listValues('location')).toEqual(['Hall', null, 'Hall', 'Hall']);
  });

  test('and undoing it leaves a regular occurrence', () => {
    const calendar = createCalendar();
    calendar.commit(calendar.edit('02-08', 'this', { title: 'Concert' }));
    expect(calendar.listValues('series_id')).toEqual([null, null, null, null]);
  });

  test('back to the values of its series leaves a regular occurrence', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-09');
    calendar.move('02-09', '02-08');
    expect(calendar.listValues('series_id')).toEqual([null, null, null, null]);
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

  test('leaves a cancellation on a weekday that does not move', () => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;BYDAY=MO,TH;COUNT=4' });
    calendar.delete('02-08', 'this');
    calendar.edit('02-04', 'following', { date: '2027-02-05' });
    expect(calendar.listDates()).toEqual(['02-01', '02-05', '02-12']);
  });

  test('moves the end and a renamed last occurrence', () => {
    const calendar = createCalendar({ date: '2027-02-02', rrule: 'FREQ=WEEKLY;UNTIL=20270223' });
    calendar.edit('02-23', 'this', { title: 'Concert' });
    calendar.move('02-09', '02-10', 'following');
    expect(calendar.listDates()).toEqual(['02-02', '02-10', '02-17', '02-24']);
    expect(calendar.listValues('title').at(-1)).toBe('Concert');
  });

  test('moves one of several weekdays', () => {
    const calendar = createCalendar({ rrule: MONDAY_AND_WEDNESDAY });
    calendar.move('02-10', '02-11', 'following');
    expect(calendar.listDates().join(' ')).toBe('02-01 02-03 02-08 02-11 02-15 02-18 02-22 02-25');
  });

  test('moves a weekday of every other week across the start of the week', () => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE;COUNT=6' });
    calendar.move('02-15', '02-14', 'following');
    expect(calendar.listDates().join(' ')).toBe('02-01 02-03 02-14 02-17 02-28 03-03');
  });

  test('leaves out an occurrence that the edited one has moved past', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-18');
    calendar.edit('02-18', 'following', { title: 'Band' });
    expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
  });

  test('to another pattern keeps the count of the whole series', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { rrule: 'FREQ=DAILY;COUNT=4' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-15', '02-16']);
  });

  test('adds one row under the series, however often it is repeated', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band' });
    calendar.move('02-15', '02-16', 'following');
    const [root, ...overrides] = calendar.rows;
    expect(overrides).toMatchObject([{ series_id: root.id, original_date: '2027-02-15' }]);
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
    calendar.edit('02-10', 'all', { title: 'Band' });
    expect(calendar.listDates()).toEqual(['02-01', '02-10', '02-15', '02-22']);
  });

  test('reaches a range that changed the same field', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band', location: 'Hall' });
    calendar.edit('02-01', 'all', { title: 'Orchestra' });
    expect(new Set(calendar.listValues('title'))).toEqual(new Set(['Orchestra']));
    expect(calendar.listValues('location')).toEqual([null, null, 'Hall', 'Hall']);
  });

  test('reaches an occurrence that moved into a range', () => {
    const calendar = createCalendar();
    calendar.move('02-08', '02-18');
    calendar.edit('02-18', 'following', { title: 'Band' });
    calendar.edit('02-01', 'all', { title: 'Orchestra' });
    expect(new Set(calendar.listValues('title'))).toEqual(new Set(['Orchestra']));
  });

  test('reaches an occurrence that an earlier rename left out', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band' });
    calendar.move('02-22', '02-10');
    calendar.edit('02-15', 'following', { title: 'Quartet' });
    calendar.move('02-10', '02-22');
    calendar.edit('02-01', 'all', { title: 'Orchestra' });
    expect(new Set(calendar.listValues('title'))).toEqual(new Set(['Orchestra']));
  });

  test('moves a range that has its own dates', () => {
    const calendar = createCalendar();
    calendar.move('02-15', '02-17', 'following');
    calendar.move('02-24', '02-25', 'all');
    expect(calendar.listDates()).toEqual(['02-02', '02-09', '02-18', '02-25']);
  });

  test('moves a cancellation with the series', () => {
    const calendar = createCalendar({ date: '2027-02-15', rrule: 'FREQ=DAILY;COUNT=5' });
    calendar.delete('02-17', 'this');
    calendar.move('02-15', '02-17', 'all');
    expect(calendar.listDates()).toEqual(['02-17', '02-18', '02-20', '02-21']);
  });

  test('moves a monthly series across the end of a month', () => {
    const calendar = createCalendar({ date: '2027-01-27', rrule: 'FREQ=MONTHLY;UNTIL=20270327' });
    calendar.move('02-27', '03-02', 'all');
    expect(calendar.listDates()).toEqual(['02-02', '03-02', '04-02']);
  });

  test('to another pattern keeps the changes on the dates that remain, after a move', () => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;UNTIL=20270301' });
    calendar.move('02-01', '02-03', 'all');
    calendar.edit('02-17', 'this', { title: 'Concert' });
    calendar.edit('02-03', 'all', { rrule: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270303' });
    expect(calendar.listDates()).toEqual(['02-03', '02-17', '03-03']);
    expect(calendar.listValues('title')).toEqual(['Choir', 'Concert', 'Choir']);
  });

  test('to another pattern from an earlier start keeps the note of the first occurrence', () => {
    const calendar = createCalendar();
    calendar.edit('02-01', 'this', { note: 'Wear black' });
    calendar.edit('02-01', 'all', { date: '2027-01-29', rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=2' });
    expect(calendar.listValues('note')).toEqual(['Wear black', null]);
  });

  test('to another pattern, on the date of a deleted occurrence, keeps this one', () => {
    const calendar = createCalendar();
    calendar.delete('02-15', 'this');
    calendar.edit('02-22', 'all', { date: '2027-02-15', rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=3' });
    expect(calendar.listDates()).toContain('02-15');
  });

  test('to another pattern, before the start of its range, keeps the values of this one', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band' });
    calendar.edit('02-15', 'all', { date: '2027-02-12', rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=3' });
    expect(calendar.getTarget('02-12').draft.title).toBe('Band');
  });

  test('to a sparser pattern adds no date before the start', () => {
    const calendar = createCalendar();
    calendar.edit('02-22', 'all', { rrule: 'FREQ=MONTHLY;COUNT=2' });
    expect(calendar.listDates()).toEqual(['02-22', '03-22']);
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
    calendar.edit('02-10', 'all', { rrule: 'FREQ=WEEKLY;BYDAY=MO;COUNT=5' });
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

  test('a moved occurrence and following goes by its new date', () => {
    const calendar = createCalendar({ date: '2027-02-06', rrule: 'FREQ=WEEKLY' });
    calendar.move('02-13', '02-25');
    calendar.delete('02-25', 'following');
    expect(calendar.listDates()).toEqual(['02-06', '02-20']);
  });

  test('following keeps a later occurrence that was moved before them', () => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-10');
    calendar.delete('02-15', 'following');
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-10']);
  });

  test('all from within a range deletes every row', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'following', { title: 'Band' });
    calendar.delete('02-22', 'all');
    expect(calendar.rows).toEqual([]);
  });

  test.each(['this', 'following'])('the last occurrence with "%s" deletes the series', (scope) => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;COUNT=2' });
    calendar.delete('02-01', 'this');
    calendar.delete('02-08', scope);
    expect(calendar.rows).toHaveLength(0);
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

  test.each([
    ['onto', '2027-02-17'],
    ['past', '2027-02-18'],
  ])('has only "this" when a weekday moves %s another', (_, date) => {
    const calendar = createCalendar({ rrule: MONDAY_AND_WEDNESDAY });
    expect(calendar.listScopes('02-15', { date })).toEqual(['this']);
  });

  test('omits "following" when they would overlap the earlier occurrences', () => {
    expect(createCalendar().listScopes('02-15', { date: '2027-02-08' })).toEqual(['this', 'all']);
  });

  test('omits "following" for a new pattern from a date that an earlier occurrence has left', () => {
    const calendar = createCalendar();
    calendar.move('02-15', '02-02');
    const changes = { date: '2027-02-15', rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=4' };
    expect(calendar.listScopes('02-08', changes)).toEqual(['all']);
  });

  test('omits "following" for a count that ends the series before the occurrence', () => {
    expect(createCalendar().listScopes('02-22', { rrule: 'FREQ=WEEKLY;COUNT=2' })).toEqual(['all']);
  });

  test('omits "following" for a count that drops an occurrence that was moved before it', () => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-03');
    expect(calendar.listScopes('02-08', { rrule: 'FREQ=WEEKLY;COUNT=3' })).toEqual(['all']);
  });

  test('omits "following" for an end that adds an occurrence before the moved last one', () => {
    const calendar = createCalendar();
    calendar.move('02-22', '03-02');
    expect(calendar.listScopes('03-02', { rrule: 'FREQ=WEEKLY;BYDAY=MO' })).toEqual(['all']);
  });
});

describe('the count', () => {
  test.each(['following', 'all'])('set on the last occurrence with "%s" is the total', (scope) => {
    const calendar = createCalendar({ rrule: 'FREQ=WEEKLY;COUNT=3' });
    calendar.edit('02-15', scope, { rrule: 'FREQ=WEEKLY;COUNT=4' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-15', '02-22']);
  });

  test.each([
    [3, []],
    [4, ['2027-02-22']],
  ])('%i, on the third occurrence, previews %j', (count, expected) => {
    const target = createCalendar({ rrule: 'FREQ=WEEKLY;COUNT=3' }).getTarget('02-15');
    expect(listNextDates(target, `FREQ=WEEKLY;COUNT=${count}`, '2027-02-15', 3)).toEqual(expected);
  });

  test('extends a series from before a range that has its own dates', () => {
    const calendar = createCalendar();
    calendar.move('02-15', '02-16', 'following');
    calendar.edit('02-01', 'all', { rrule: 'FREQ=WEEKLY;COUNT=5' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-16', '02-23', '03-02']);
  });

  test('extends a series whose later occurrences were deleted', () => {
    const calendar = createCalendar();
    calendar.delete('02-15', 'following');
    expect(calendar.getTarget('02-01').draft.rrule).toBe('FREQ=WEEKLY;COUNT=2');
    calendar.edit('02-01', 'all', { rrule: 'FREQ=WEEKLY;COUNT=3' });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-15']);
  });
});

describe('listDroppedOccurrences', () => {
  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=4', ['Rehearsal']],
    ['FREQ=WEEKLY;COUNT=2', ['Concert', 'Band']],
    ['FREQ=DAILY', []],
    [null, ['Rehearsal', 'Concert', 'Band']],
  ])('for the rule %s names %j', (rrule, titles) => {
    const calendar = createCalendar();
    calendar.edit('02-08', 'this', { title: 'Rehearsal' });
    calendar.edit('02-15', 'this', { title: 'Concert' });
    calendar.edit('02-22', 'following', { title: 'Band' });
    const target = calendar.getTarget('02-01');
    const dropped = listDroppedOccurrences(target, { ...target.draft, rrule }, 'all');
    expect(dropped.map(({ title }) => title)).toEqual(titles);
  });
});

describe.each([
  ['color', 'rose'],
  ['goal_id', randomUUID()],
  ['second_remind_min', 60],
])('%s', (field, value) => {
  test.each([
    ['this', [null, value, null, null]],
    ['following', [null, value, value, value]],
    ['all', [value, value, value, value]],
  ])('follows the scope "%s", also into a moved occurrence', (scope, expected) => {
    const calendar = createCalendar();
    calendar.move('02-22', '02-23');
    calendar.edit('02-08', scope, { [field]: value });
    expect(calendar.listValues(field)).toEqual(expected);
  });
});

describe('an exception that is a whole row', () => {
  function createCalendarWithWholeRow() {
    const calendar = createCalendar({ location: 'Hall' });
    const row = buildException(calendar.rows[0], '2027-02-08', { location: null });
    calendar.commit([putRow('events', row)]);
    return calendar;
  }

  test('inherits nothing', () => {
    const calendar = createCalendarWithWholeRow();
    expect(calendar.listValues('location')).toEqual(['Hall', null, 'Hall', 'Hall']);
  });

  test('follows an edit of all in the values that it shares with the series', () => {
    const calendar = createCalendarWithWholeRow();
    calendar.edit('02-01', 'all', { title: 'Band', location: 'Church', date: '2027-02-02' });
    expect(calendar.listOccurrences()[1]).toMatchObject({
      date: '2027-02-09',
      event: { title: 'Band', location: null },
    });
  });
});

test('a field that a script writes into an inheriting exception shows', () => {
  const calendar = createCalendar();
  calendar.move('02-08', '02-09');
  calendar.commit([updateRow('events', calendar.rows[1].id, { title: 'Concert' })]);
  expect(calendar.listValues('title')).toEqual(['Choir', 'Concert', 'Choir', 'Choir']);
});

test('an edit that is rebased on a moved and renamed series changes only its own field', () => {
  const calendar = createCalendar();
  const openedTarget = calendar.getTarget('02-08');
  calendar.edit('02-01', 'all', { title: 'Band', date: '2027-02-02' });
  const { target, edited } = rebaseEdit(
    openedTarget,
    { ...openedTarget.draft, note: 'Bring scores' },
    calendar.getTarget('02-02').series,
  );
  calendar.commit(editEvent(target, edited, 'this'));
  expect(calendar.listOccurrences()[1]).toMatchObject({
    date: '2027-02-09',
    event: { title: 'Band', note: 'Bring scores' },
  });
});

test('a rebased edit keeps a line that the note gained meanwhile', () => {
  const calendar = createCalendar({ note: 'Warm up' });
  const openedTarget = calendar.getTarget('02-08');
  calendar.edit('02-08', 'this', { note: 'Park\nWarm up' });
  const { edited } = rebaseEdit(
    openedTarget,
    { ...openedTarget.draft, note: 'Warm up\nSing' },
    calendar.getTarget('02-08').series,
  );
  expect(edited.note).toBe('Park\nWarm up\nSing');
});

test('an undone move leaves no occurrence behind after its goal is deleted', () => {
  const goal = buildGoal({ vision_id: randomUUID() });
  const calendar = SeriesCalendar.create({ goal_id: goal.id });
  calendar.commit(calendar.move('02-22', '02-23'));
  calendar.commit([putRow('goals', goal), deleteRow('goals', goal.id)]);
  const { id } = calendar.getTarget('02-01').draft;
  calendar.commit([updateRow('events', id, { rrule: 'FREQ=WEEKLY;COUNT=2' })]);
  expect(calendar.listDates()).toEqual(['02-01', '02-08']);
});

describe('a series that is linked to another goal', () => {
  const [oldGoal, newGoal] = [1, 2].map(() => buildGoal({ vision_id: randomUUID() }));
  const deleteOldGoal = [putRow('goals', oldGoal), deleteRow('goals', oldGoal.id)];

  test.each(['this', 'following'])(
    'keeps it after a "%s" edit when the old goal is deleted',
    (scope) => {
      const calendar = createCalendar({ goal_id: oldGoal.id });
      calendar.edit('02-15', scope, { title: 'Concert' });
      calendar.edit('02-01', 'all', { goal_id: newGoal.id });
      calendar.commit(deleteOldGoal);
      expect(calendar.listValues('goal_id')).toEqual(Array(4).fill(newGoal.id));
    },
  );

  test('leaves out an occurrence that the user unlinked', () => {
    const calendar = createCalendar({ goal_id: oldGoal.id });
    calendar.edit('02-15', 'this', { goal_id: null });
    calendar.edit('02-01', 'all', { goal_id: newGoal.id });
    calendar.commit(deleteOldGoal);
    expect(calendar.listValues('goal_id')).toEqual([newGoal.id, newGoal.id, null, newGoal.id]);
  });

  test('writes no link to the deleted goal that a range started from', () => {
    const calendar = createCalendar({ goal_id: oldGoal.id });
    calendar.edit('02-15', 'following', { goal_id: newGoal.id });
    calendar.commit(deleteOldGoal);
    calendar.edit('02-15', 'all', { goal_id: null });
    expect(calendar.rows.map(({ goal_id }) => goal_id)).toEqual([null, null]);
  });
});
