import { listHighlights, listMilestoneNotes, listMilestones } from './milestones';
import { buildGoalHistory } from '../../test/support/goalHistory';
import { buildMonthly, buildWeekly } from '../../test/support/routineLogs';
import { buildEvent, buildGoalEntry, buildTodo } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { listDates } from '../dates/localDate';
import { listOccurrences } from '../events/occurrences';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

const listAll = (fields) => listMilestones(buildGoalHistory(fields), [], 'mon');
const listOfKind = (kind, fields) => listAll(fields).filter((item) => item.kind === kind);
const buildDoneTodo = (date) =>
  buildTodo({ title: date, done: true, done_at: resolveInstant(date, '12:00') });

const HISTORY_WITH_BREAK = {
  checks: [
    ...listDates({ start: '2027-01-02', end: '2027-01-06' }),
    ...listDates({ start: '2027-01-12', end: '2027-01-13' }),
  ],
  breaks: [['2027-01-07', '2027-01-10']],
};

describe('listMilestones', () => {
  test('has only the start and the finish when nothing was recorded', () => {
    expect(listAll()).toEqual([
      { kind: 'start', date: '2027-01-01' },
      { kind: 'finish', date: '2027-01-31' },
    ]);
  });

  test('lists the history of a routine in date order', () => {
    expect(listAll(HISTORY_WITH_BREAK)).toMatchObject([
      { kind: 'firstStep', date: '2027-01-02' },
      { kind: 'bestStreak', streak: { length: 5, end: '2027-01-06' } },
      { kind: 'break', date: '2027-01-07', endDate: '2027-01-10' },
      { kind: 'comeback', date: '2027-01-12', gapDayCount: 5 },
      { kind: 'halfTime', date: '2027-01-16', checkCount: 7 },
      { kind: 'finish' },
    ]);
  });

  test('counts an amount below the daily amount as the first step', () => {
    const days = { '2027-01-03': { amount: 2 } };
    expect(
      listOfKind('firstStep', { daily_amount: 5, days, checks: ['2027-01-20'] }),
    ).toMatchObject([{ date: '2027-01-03', quantity: { amount: 2 } }]);
  });

  test('omits a skip of one day', () => {
    expect(listOfKind('break', { breaks: [['2027-01-07', '2027-01-07']] })).toEqual([]);
  });

  test('omits a break whose days were all checked', () => {
    const dates = ['2027-01-07', '2027-01-08'];
    expect(listOfKind('break', { breaks: [dates], checks: dates })).toEqual([]);
  });

  test('ends a break on its last unchecked day', () => {
    const checks = listDates({ start: '2027-01-23', end: JANUARY.end });
    const [{ endDate }] = listOfKind('break', { breaks: [['2027-01-20', null]], checks });
    expect(endDate).toBe('2027-01-22');
  });

  test.each(['2027-01-07', '2027-01-09'])('omits a break from %s within another', (start) => {
    const breaks = [
      ['2027-01-07', '2027-01-14'],
      [start, '2027-01-12'],
    ];
    expect(listOfKind('break', { breaks })).toMatchObject([
      { date: '2027-01-07', endDate: '2027-01-14' },
    ]);
  });

  test('ends an open break on the closing day', () => {
    const [{ endDate }] = listOfKind('break', { breaks: [['2027-01-20', null]] });
    expect(endDate).toBe('2027-01-31');
  });

  test.each([
    ['7 missed days', {}, '2027-01-09', 1],
    ['6 missed days', {}, '2027-01-08', 0],
    ['a gap that the frequency allows', buildMonthly(2), '2027-01-20', 0],
  ])('counts the comebacks after %s', (_name, frequency, date, count) => {
    const checks = ['2027-01-01', date];
    expect(listOfKind('comeback', { ...frequency, checks })).toHaveLength(count);
  });

  test.each([
    ['weeks', buildWeekly(3), ['04', '05', '06', '15', '16', '17']],
    ['days of a month', buildMonthly(6), ['01', '02', '03', '29', '30', '31']],
  ])('has no comeback between the %s whose quota was met', (_name, frequency, days) => {
    const checks = days.map((day) => `2027-01-${day}`);
    expect(listOfKind('comeback', { ...frequency, checks })).toEqual([]);
  });

  test('has a comeback after a week that missed its quota', () => {
    const checks = ['04', '05', '06', '18', '19', '20'].map((day) => `2027-01-${day}`);
    expect(listOfKind('comeback', { ...buildWeekly(3), checks })).toHaveLength(1);
  });

  test('dates a change of frequency by its first day', () => {
    const earlier_frequencies = [{ freq_type: 'daily', end_date: '2027-01-10' }];
    expect(listOfKind('frequencyChange', { ...buildWeekly(3), earlier_frequencies })).toMatchObject(
      [{ date: '2027-01-11', frequency: { freq_count: 3 } }],
    );
  });

  test('finds the midpoint of a falling measurement', () => {
    const goal = { measure: 'latest', start_amount: 82, target_amount: 76 };
    const entries = [
      buildGoalEntry({ date: '2027-01-05', amount: 80 }),
      buildGoalEntry({ date: '2027-01-12', amount: 79 }),
    ];
    expect(listOfKind('halfAmount', { goal, entries })).toMatchObject([{ date: '2027-01-12' }]);
  });

  test.each([
    [12, false],
    [22, true],
  ])('reports whether %i of 24 is past the midpoint', (amount, isPastMidpoint) => {
    const fields = { goal: { target_amount: 24 }, entries: [buildGoalEntry({ amount })] };
    expect(listOfKind('halfAmount', fields)).toMatchObject([{ isPastMidpoint }]);
  });

  test.each([
    [76.2, 79.1],
    [76.4, 79.2],
  ])('finds the exact midpoint from 82 to %d at %d', (target_amount, amount) => {
    const goal = { measure: 'latest', start_amount: 82, target_amount };
    const entries = [buildGoalEntry({ amount })];
    expect(listOfKind('halfAmount', { goal, entries })).toMatchObject([{ isPastMidpoint: false }]);
  });

  test('has no midpoint in time for an abandoned goal', () => {
    const goal = { status: 'abandoned' };
    expect(listOfKind('halfTime', { ...HISTORY_WITH_BREAK, goal })).toEqual([]);
  });

  test('counts only the rounds of a to-do that were done up to the finish', () => {
    const todos = ['2027-01-24', '2027-01-31', '2027-02-07'].map((date) => ({
      ...buildDoneTodo(date),
      title: 'Weigh in',
    }));
    expect(listOfKind('todo', { todos })).toMatchObject([{ repeatCount: 2 }]);
  });

  test('omits a round that was due after the finish and marked done at it', () => {
    const round = { due_date: '2027-02-07', generated_hash: '0123456789ab' };
    const todos = [{ ...buildDoneTodo('2027-01-31'), ...round }];
    expect(listOfKind('todo', { todos })).toEqual([]);
  });

  test('lists a linked series once, and no other event', () => {
    const history = buildGoalHistory();
    const series = buildEvent({
      title: 'Club run',
      goal_id: history.goal.id,
      rrule: 'FREQ=WEEKLY',
    });
    const occurrences = listOccurrences([series, buildEvent()], JANUARY);
    expect(listMilestones(history, occurrences, 'mon').slice(1, -1)).toEqual([
      { kind: 'event', title: 'Club run', date: '2027-01-07', repeatCount: 4 },
    ]);
  });

  test('omits a to-do that was done after the finish', () => {
    expect(listOfKind('todo', { todos: [buildDoneTodo('2027-02-01')] })).toEqual([]);
  });
});

describe('listHighlights', () => {
  test('keeps eight milestones, with one of every kind', () => {
    const milestones = listAll({
      ...HISTORY_WITH_BREAK,
      todos: listDates(JANUARY).map(buildDoneTodo),
    });
    const highlights = listHighlights(milestones);
    const getKinds = (items) => new Set(items.map(({ kind }) => kind));
    expect(highlights).toHaveLength(8);
    expect(getKinds(highlights)).toEqual(getKinds(milestones));
  });
});

describe('listMilestoneNotes', () => {
  const date = '2027-01-31';
  const days = { [date]: { note: 'Windy' } };

  test.each([
    ['the closing note', { days, goal: { closing_note: 'Early nights' } }, 'Early nights'],
    ["the day's note", { days }, 'Windy'],
    ["the diary's first line", {}, 'Frost'],
  ])('returns %s if there is nothing more specific', (_name, fields, expected) => {
    const diary = [{ date, body: 'Frost\nThen sun' }];
    const notes = listMilestoneNotes([{ kind: 'finish', date }], buildGoalHistory(fields), diary);
    expect(notes).toEqual([expected]);
  });

  test.each([
    ['once for one day', date, [null, 'Windy']],
    ['for each of two days', '2027-01-30', ['Windy', 'Windy']],
  ])('returns an identical note %s', (_name, startDate, expected) => {
    const history = buildGoalHistory({ days: { ...days, [startDate]: { note: 'Windy' } } });
    const milestones = [
      { kind: 'start', date: startDate },
      { kind: 'finish', date },
    ];
    expect(listMilestoneNotes(milestones, history, [])).toEqual(expected);
  });
});
