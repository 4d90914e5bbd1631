import { randomUUID } from 'node:crypto';

import {
  buildSuccessor,
  completeTodo,
  hasTouchedSuccessor,
  isLastOpenRound,
  regenerateSuccessor,
  reopenTodo,
  rescheduleTodo,
  reviseSuccessor,
  skipTodo,
  toggleChecklistItem,
} from './actions';
import { indexTodos } from './rounds';
import { changeRepeat, moveSeries } from './schedule';
import { buildTodo } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { insertRow, retractRow, updateRow } from '../records/mutations';
import { buildRule, createChoices } from '../recurrence/choices';

const getNoon = (date) => resolveInstant(date, '12:00');
const createIndex = (...todos) => indexTodos(todos.filter(Boolean));
const applyReschedule = (todo, date) => ({ ...todo, ...rescheduleTodo(todo, date).patch });
const findNextDate = (todo, completedOn) => buildSuccessor(todo, getNoon(completedOn)).due_date;

const TODAY = '2027-02-10';
const NOW = getNoon(TODAY);

function buildRepeatingTodo(frequency, dueDate, { choices, ...fields } = {}) {
  const rrule = buildRule(createChoices(frequency, choices), dueDate, 'mon');
  return buildTodo({ due_date: dueDate, rrule, ...fields });
}

/** The due dates of the successors when each to-do is completed on its due date. */
function listSuccessorDates(todo, count) {
  const successor = count > 0 && buildSuccessor(todo, getNoon(todo.due_date));
  return successor ? [successor.due_date, ...listSuccessorDates(successor, count - 1)] : [];
}

describe('completeTodo', () => {
  const repeating = buildRepeatingTodo('DAILY', '2027-02-05');
  const buildCompletion = (todo) => updateRow('todos', todo.id, { done: true, done_at: NOW });

  test('a plain to-do is marked done', () => {
    const todo = buildTodo();
    expect(completeTodo(todo, NOW, createIndex())).toEqual([buildCompletion(todo)]);
  });

  test('a daily to-do that is five days overdue makes one successor, due tomorrow', () => {
    expect(completeTodo(repeating, NOW, createIndex())).toEqual([
      buildCompletion(repeating),
      insertRow('todos', {
        ...buildSuccessor(repeating, NOW),
        due_date: '2027-02-11',
        done: false,
      }),
    ]);
  });

  test('a done to-do is not completed again', () => {
    expect(completeTodo({ ...repeating, done: true }, NOW, createIndex())).toEqual([]);
  });

  test('an existing successor is not overwritten', () => {
    const successor = buildSuccessor(repeating, NOW);
    expect(completeTodo(repeating, NOW, createIndex(successor))).toEqual([
      buildCompletion(repeating),
    ]);
  });
});

describe('buildSuccessor', () => {
  test('completions on different days derive the same id', () => {
    const todo = buildRepeatingTodo('DAILY', TODAY);
    expect(buildSuccessor(todo, NOW).id).toBe(buildSuccessor(todo, getNoon('2027-02-12')).id);
  });

  test('the checklist is reset', () => {
    const item = { id: randomUUID(), title: 'Towel', done: true };
    const todo = buildRepeatingTodo('DAILY', TODAY, { checklist: [item] });
    expect(buildSuccessor(todo, NOW).checklist).toEqual([{ ...item, done: false }]);
  });

  test('an early completion advances from the due date', () => {
    const todo = buildRepeatingTodo('WEEKLY', '2027-02-12');
    expect(buildSuccessor(todo, NOW).due_date).toBe('2027-02-19');
  });

  test('monthly from 31 August returns to the 31st', () => {
    const todo = buildRepeatingTodo('MONTHLY', '2027-08-31');
    expect(listSuccessorDates(todo, 2)).toEqual(['2027-09-30', '2027-10-31']);
  });

  test('yearly from 29 February falls on 28 February in common years', () => {
    const todo = buildRepeatingTodo('YEARLY', '2028-02-29');
    const expected = ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'];
    expect(listSuccessorDates(todo, 4)).toEqual(expected);
  });

  test.each([
    ['DAILY', 3, '2027-02-13'],
    ['WEEKLY', 2, '2027-02-24'],
    ['MONTHLY', 1, '2027-03-10'],
    ['YEARLY', 1, '2028-02-10'],
  ])('%s with interval %d counts from completion', (frequency, interval, expectedDate) => {
    const fields = { choices: { interval }, repeat_from: 'completion' };
    const todo = buildRepeatingTodo(frequency, '2027-01-31', fields);
    expect(buildSuccessor(todo, NOW).due_date).toBe(expectedDate);
  });

  test.each([
    ['FREQ=WEEKLY;BYDAY=MO,FR', '2027-01-15', '2027-01-14', '2027-01-18'],
    ['FREQ=WEEKLY;BYDAY=FR', '2027-01-08', '2027-01-13', '2027-01-15'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR', '2027-01-11', '2027-01-11', '2027-01-15'],
    ['FREQ=MONTHLY;INTERVAL=3;BYDAY=1SU', '2027-04-04', '2027-04-28', '2027-07-04'],
    ['FREQ=MONTHLY;INTERVAL=3;BYDAY=1SU', '2027-01-03', '2027-04-02', '2027-07-04'],
    ['FREQ=DAILY', '2027-01-10', '2027-01-09', '2027-01-11'],
  ])('%s from completion, due %s and done %s, is next due %s', (rrule, due, done, expected) => {
    const todo = buildTodo({ rrule, due_date: due, repeat_from: 'completion' });
    expect(findNextDate(todo, done)).toBe(expected);
  });

  test('a moved round without a series date continues from its due date', () => {
    const todo = buildTodo({ rrule: 'FREQ=MONTHLY;BYMONTHDAY=1', due_date: '2027-02-20' });
    expect(findNextDate(todo, '2027-02-20')).toBe('2027-03-01');
  });

  test.each(['due', 'completion'])('a series counted from %s ends with its count', (from) => {
    const todo = buildRepeatingTodo('DAILY', TODAY, { choices: { count: 3 }, repeat_from: from });
    expect(listSuccessorDates(todo, 5)).toEqual(['2027-02-11', '2027-02-12']);
  });
});

describe('reopenTodo', () => {
  const step = { id: randomUUID(), title: 'Towel', done: false };
  const todo = buildRepeatingTodo('DAILY', TODAY, { checklist: [step] });
  const doneTodo = { ...todo, done: true, done_at: NOW };
  const successor = buildSuccessor(todo, NOW);
  const reopening = updateRow('todos', todo.id, { done: false, done_at: null });

  test('an untouched successor is deleted', () => {
    const [, removal] = reopenTodo(doneTodo, createIndex(successor));
    expect(removal).toMatchObject(retractRow('todos', successor.id));
  });

  test('a successor is untouched whichever device’s completion date won', () => {
    const mergedTodo = { ...doneTodo, done_at: getNoon('2027-02-14') };
    expect(hasTouchedSuccessor(mergedTodo, createIndex(successor))).toBe(false);
  });

  test.each([
    { note: 'Ask first' },
    { priority: 'high' },
    { due_date: '2027-02-20' },
    { list_id: randomUUID() },
    { checklist: [{ ...step, done: true }] },
  ])('a successor with a changed field is kept (%#)', (changes) => {
    expect(reopenTodo(doneTodo, createIndex({ ...successor, ...changes }))).toEqual([reopening]);
  });

  test('a successor is untouched after an edit of the done round', () => {
    expect(hasTouchedSuccessor({ ...doneTodo, title: 'Edited' }, createIndex(successor))).toBe(
      false,
    );
  });

  test('a successor without a hash is compared with the done round', () => {
    const releasedSuccessor = { ...successor, generated_hash: null };
    expect(hasTouchedSuccessor(doneTodo, createIndex(releasedSuccessor))).toBe(false);
  });

  test('a completed successor is kept', () => {
    expect(reopenTodo(doneTodo, createIndex({ ...successor, done: true }))).toEqual([reopening]);
  });
});

describe('a round that has later rounds', () => {
  const rounds = [buildRepeatingTodo('DAILY', TODAY)];
  while (rounds.length < 30) rounds.push(buildSuccessor(rounds.at(-1), NOW));
  const [first, second, third] = rounds;
  const doneFirst = { ...first, done: true, done_at: NOW };

  describe.each([1, 3, 25])('after %d deleted ones', (deletedCount) => {
    const todos = createIndex(rounds[deletedCount + 1]);

    test('gets no successor by a completion', () => {
      expect(completeTodo(first, NOW, todos)).toMatchObject([{ id: first.id }]);
    });

    test('gets no successor by a new repeat', () => {
      expect(regenerateSuccessor({ ...doneFirst, rrule: null }, doneFirst, todos)).toEqual([]);
    });

    test('does not continue the repeat', () => {
      expect(isLastOpenRound(first, todos)).toBe(false);
    });

    test('is known to leave a later round when it is reopened', () => {
      expect(hasTouchedSuccessor(doneFirst, todos)).toBe(true);
    });
  });

  test('keeps a reopened successor that has a successor', () => {
    expect(reopenTodo(doneFirst, createIndex(second, third))).toMatchObject([{ id: first.id }]);
  });
});

describe('rescheduleTodo', () => {
  const timed = buildRepeatingTodo('MONTHLY', '2027-02-01', { due_time: '18:00', remind_min: 5 });

  test('the time and reminder are kept', () => {
    const expected = { due_date: TODAY, due_time: '18:00', remind_min: 5 };
    expect(applyReschedule(timed, TODAY)).toMatchObject(expected);
  });

  test('postponing one occurrence does not shift the series', () => {
    expect(buildSuccessor(applyReschedule(timed, TODAY), NOW).due_date).toBe('2027-03-01');
  });

  test.each([
    ['FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=-1', '2027-01-31', '2027-02-01', '2027-04-30'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU', '2027-01-10', '2027-01-11', '2027-01-24'],
    ['FREQ=MONTHLY', '2027-01-15', '2027-01-09', '2027-02-15'],
  ])('%s from %s, moved to %s and done, is next due %s', (rrule, due, movedTo, expected) => {
    const moved = applyReschedule(buildTodo({ rrule, due_date: due }), movedTo);
    expect(findNextDate(moved, movedTo)).toBe(expected);
  });

  test('a second move keeps the series date', () => {
    const moved = applyReschedule(applyReschedule(timed, TODAY), '2027-02-12');
    expect(moved).toMatchObject({ series_date: '2027-02-01', rrule: timed.rrule });
  });

  test('a move does not use up a counted round', () => {
    const todo = buildRepeatingTodo('WEEKLY', '2027-02-12', { choices: { count: 3 } });
    const moved = applyReschedule(todo, TODAY);
    expect(listSuccessorDates(moved, 5)).toEqual(['2027-02-19', '2027-02-26']);
  });

  test('a date set in the editor restarts a postponed series', () => {
    const postponed = applyReschedule(buildRepeatingTodo('MONTHLY', '2027-01-09'), '2027-01-10');
    const edited = { ...postponed, ...moveSeries(postponed, '2027-01-20') };
    expect(findNextDate(edited, '2027-01-20')).toBe('2027-02-20');
  });

  test('choosing the same date in the editor leaves the series of a moved round', () => {
    const moved = applyReschedule(buildRepeatingTodo('MONTHLY', '2027-01-15'), '2027-01-09');
    const edited = { ...moved, ...moveSeries(moved, '2027-01-09') };
    expect(findNextDate(edited, '2027-01-09')).toBe('2027-02-15');
  });

  test('a repeat from completion does not return on the date that it was moved to', () => {
    const todo = buildRepeatingTodo('DAILY', TODAY, { repeat_from: 'completion' });
    expect(findNextDate(applyReschedule(todo, '2027-02-11'), TODAY)).toBe('2027-02-12');
  });

  test('a first repeat ignores the series date that a merge left', () => {
    const todo = buildTodo({ due_date: TODAY, series_date: '2027-02-01' });
    const edited = { ...todo, ...changeRepeat(todo, 'FREQ=MONTHLY', TODAY) };
    expect(findNextDate(edited, TODAY)).toBe('2027-03-10');
  });

  test('removing the date clears the fields that depend on it', () => {
    const expected = { due_date: null, due_time: null, remind_min: null, rrule: null };
    expect(applyReschedule(timed, null)).toMatchObject(expected);
  });
});

describe('skipTodo', () => {
  const getSkipPatch = (todo) => skipTodo(todo, TODAY)[0].patch;

  test('the round becomes the next one, and nothing is completed', () => {
    const todo = applyReschedule(buildRepeatingTodo('WEEKLY', '2027-02-12'), TODAY);
    const patch = { due_date: '2027-02-19', rrule: todo.rrule, series_date: null, checklist: [] };
    const update = updateRow('todos', todo.id, patch);
    expect(skipTodo(todo, TODAY)).toEqual([{ ...update, isSkip: true }]);
  });

  test('a skipped round uses up one of a count', () => {
    const todo = buildRepeatingTodo('DAILY', TODAY, { choices: { count: 3 } });
    expect(getSkipPatch(todo).rrule).toBe('FREQ=DAILY;COUNT=2');
  });

  test('a repeat from completion advances from a future due date', () => {
    const todo = buildRepeatingTodo('WEEKLY', '2027-02-12', { repeat_from: 'completion' });
    expect(getSkipPatch(todo).due_date).toBe('2027-02-19');
  });

  test('the last round cannot be skipped', () => {
    const todo = buildRepeatingTodo('DAILY', TODAY, { choices: { count: 1 } });
    expect(skipTodo(todo, TODAY)).toEqual([]);
  });
});

test('toggleChecklistItem changes only the given item', () => {
  const checklist = ['Towel', 'Charger'].map((title) => ({ id: randomUUID(), title }));
  const { patch } = toggleChecklistItem(buildTodo({ checklist }), checklist[1].id);
  expect(patch.checklist.map((item) => item.done)).toEqual([false, true]);
});

describe('reviseSuccessor', () => {
  const round = buildRepeatingTodo('DAILY', TODAY);
  const successor = buildSuccessor(round, NOW);
  const oneOff = { ...round, rrule: null };

  test('gives the next round the date of a changed repeat', () => {
    const mutations = reviseSuccessor(round, { ...round, rrule: 'FREQ=WEEKLY' }, NOW);
    expect(mutations).toMatchObject([{ id: successor.id, patch: { due_date: '2027-02-17' } }]);
  });

  test('leaves the next round untouched', () => {
    const edited = { ...round, note: 'Ask first' };
    const [{ patch }] = reviseSuccessor(round, edited, NOW);
    expect(hasTouchedSuccessor(edited, createIndex({ ...successor, ...patch }))).toBe(false);
  });

  test('retracts the next round of a removed repeat', () => {
    expect(reviseSuccessor(round, oneOff, NOW)).toEqual([retractRow('todos', successor.id)]);
  });

  test('creates the next round of an added repeat', () => {
    expect(reviseSuccessor(oneOff, round, NOW)).toEqual([insertRow('todos', successor)]);
  });
});

describe('regenerateSuccessor', () => {
  const daily = buildRepeatingTodo('DAILY', TODAY, { done: true, done_at: NOW });
  const weekly = { ...daily, rrule: 'FREQ=WEEKLY' };
  const single = { ...daily, rrule: null };
  const successor = buildSuccessor(daily, NOW);

  test('creates the successor of a completed to-do that is given a repeat', () => {
    expect(regenerateSuccessor(single, daily, createIndex())).toEqual([
      insertRow('todos', successor),
    ]);
  });

  test('retracts the successor when the repeat is removed', () => {
    expect(regenerateSuccessor(daily, single, createIndex(successor))).toEqual([
      retractRow('todos', successor.id),
    ]);
  });

  test('gives the successor a new repeat, and leaves it untouched', () => {
    const [{ patch }] = regenerateSuccessor(daily, weekly, createIndex(successor));
    expect(patch).toMatchObject({ due_date: '2027-02-17', rrule: 'FREQ=WEEKLY' });
    expect(hasTouchedSuccessor(weekly, createIndex({ ...successor, ...patch }))).toBe(false);
  });

  test.each([
    ['an edit of the note', { ...daily, note: 'Paid £40' }, successor],
    ['an edited successor', weekly, { ...successor, priority: 'high' }],
    ['a deleted successor', weekly, undefined],
  ])('changes nothing for %s', (_case, edited, storedSuccessor) => {
    expect(regenerateSuccessor(daily, edited, createIndex(storedSuccessor))).toEqual([]);
  });
});
