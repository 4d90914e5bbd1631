import { canMoveTo, getMovableTitle, listFittingTodos, listTrayItems } from './placement';
import { buildOccurrence } from '../../test/support/dayContents';
import { buildLog, buildMonthly, buildWeekly, DAILY } from '../../test/support/routineLogs';
import { buildTodo } from '../../test/support/rows';
import { getWeekRange } from '../dates/localDate';

const TODAY = '2027-01-07';
const NEXT_MONDAY = '2027-01-11';
const PLANNED = { planned: true };

const buildContext = (date) => ({
  week: getWeekRange(date, 'mon'),
  today: TODAY,
  weekStart: 'mon',
});

describe('listTrayItems', () => {
  const achievedGoal = {
    status: 'achieved',
    completed_on: TODAY,
    completed_at: '2027-01-07T08:00:00.000Z',
  };

  test.each([
    ['a whole weekly quota', buildWeekly(3), NEXT_MONDAY, 3],
    ['a check', { ...buildWeekly(3), checks: ['2027-01-04'] }, TODAY, 2],
    ['a planned day', { ...buildWeekly(3), days: { '2027-01-09': PLANNED } }, TODAY, 2],
    [
      'a planned day that is checked',
      { ...buildWeekly(3), checks: [TODAY], days: { [TODAY]: PLANNED } },
      TODAY,
      2,
    ],
    [
      'a planned day that was missed',
      { ...buildWeekly(3), days: { '2027-01-06': PLANNED } },
      TODAY,
      3,
    ],
    ['fewer days than sessions', buildWeekly(6), TODAY, 4],
    ['a break for the whole week', { ...buildWeekly(3), breaks: [[TODAY, null]] }, NEXT_MONDAY, 0],
    ['the share of a monthly quota', buildMonthly(8), '2027-02-01', 2],
    [
      'a monthly share that is planned',
      { ...buildMonthly(4), days: { '2027-02-02': PLANNED } },
      '2027-02-01',
      0,
    ],
    [
      'a monthly quota planned in a later week',
      { ...buildMonthly(1), days: { '2027-02-20': PLANNED } },
      '2027-02-01',
      0,
    ],
    ['a daily routine', DAILY, TODAY, 0],
    ['a completed goal', { ...buildWeekly(3), goal: achievedGoal }, TODAY, 0],
  ])('counts the open sessions for %s', (_name, logFields, weekDate, expectedCount) => {
    const [item] = listTrayItems([buildLog(logFields)], [], buildContext(weekDate));
    expect(item?.count ?? 0).toBe(expectedCount);
  });

  test('lists overdue to-dos before undated ones, and no others', () => {
    const todos = [
      buildTodo({ title: 'Undated' }),
      buildTodo({ title: 'Due', due_date: TODAY }),
      buildTodo({ title: 'Overdue', due_date: '2027-01-06' }),
    ];
    const items = listTrayItems([], todos, buildContext(NEXT_MONDAY));
    expect(items.map(getMovableTitle)).toEqual(['Overdue', 'Undated']);
  });

  test('is empty for a past week', () => {
    expect(listTrayItems([], [buildTodo()], buildContext('2027-01-03'))).toEqual([]);
  });
});

describe('canMoveTo', () => {
  const log = buildLog({
    ...buildWeekly(3),
    breaks: [['2027-01-09', '2027-01-09']],
    days: { '2027-01-10': PLANNED },
  });
  const items = {
    event: { kind: 'event', occurrence: buildOccurrence({}) },
    todo: { kind: 'todo', todo: buildTodo() },
    session: { kind: 'session', routine: log.routine },
  };

  test.each([
    ['event', 'a past day', true, '2027-01-06'],
    ['event', 'its own day', false, '2027-01-08'],
    ['todo', 'today', true, TODAY],
    ['todo', 'a past day', false, '2027-01-06'],
    ['session', 'today', true, TODAY],
    ['session', 'a past day', false, '2027-01-06'],
    ['session', 'a break day', false, '2027-01-09'],
    ['session', 'a planned day', false, '2027-01-10'],
  ])('%s to %s: %s', (kind, _name, expected, date) => {
    const move = { item: items[kind], sourceDate: '2027-01-08' };
    expect(canMoveTo(move, date, TODAY, () => log)).toBe(expected);
  });
});

describe('listFittingTodos', () => {
  const ONE_HOUR_GAP = { start: 600, end: 660 };

  test.each([
    ['as long as the gap', true, { duration_min: 60 }],
    ['longer than the gap', false, { duration_min: 61 }],
    ['overdue', true, { due_date: '2027-01-05', due_time: '09:00' }],
    ['due that day without a time', true, { due_date: NEXT_MONDAY }],
    ['due that day at a time', false, { due_date: NEXT_MONDAY, due_time: '18:00' }],
    ['due on another day', false, { due_date: '2027-01-12' }],
    ['repeating', false, { due_date: NEXT_MONDAY, rrule: 'FREQ=WEEKLY' }],
  ])('a to-do that is %s is offered: %s', (_name, isOffered, fields) => {
    const todos = listFittingTodos([buildTodo(fields)], NEXT_MONDAY, ONE_HOUR_GAP, TODAY);
    expect(todos).toHaveLength(Number(isOffered));
  });

  test('lists to-dos without a duration last', () => {
    const todos = [buildTodo({ due_date: '2027-01-05' }), buildTodo({ duration_min: 30 })];
    expect(listFittingTodos(todos, TODAY, ONE_HOUR_GAP, TODAY)).toEqual([todos[1], todos[0]]);
  });
});
