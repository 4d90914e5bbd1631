import { randomUUID } from 'node:crypto';

import {
  buildSuccessor,
  completeTodo,
  reopenTodo,
  rescheduleTodo,
  toggleChecklistItem,
} from './actions';
import { buildTodo } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { deleteRow, putRow, updateRow } from '../records/mutations';
import { buildRule, createChoices } from '../recurrence/choices';

const getNoon = (date) => resolveInstant(date, '12:00');
const findNoTodo = () => undefined;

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
    expect(completeTodo(todo, NOW, findNoTodo)).toEqual([buildCompletion(todo)]);
  });

  test('a daily to-do that is five days overdue makes one successor, due tomorrow', () => {
    expect(completeTodo(repeating, NOW, findNoTodo)).toEqual([
      buildCompletion(repeating),
      putRow('todos', { ...buildSuccessor(repeating, NOW), due_date: '2027-02-11', done: false }),
    ]);
  });

  test('a done to-do is not completed again', () => {
    expect(completeTodo({ ...repeating, done: true }, NOW, findNoTodo)).toEqual([]);
  });

  test('an existing successor is not overwritten', () => {
    const successor = buildSuccessor(repeating, NOW);
    expect(completeTodo(repeating, NOW, () => successor)).toEqual([buildCompletion(repeating)]);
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

  test.each(['due', 'completion'])('a series counted from %s ends with its count', (from) => {
    const todo = buildRepeatingTodo('DAILY', TODAY, { choices: { count: 3 }, repeat_from: from });
    expect(listSuccessorDates(todo, 5)).toEqual(['2027-02-11', '2027-02-12']);
  });
});

describe('reopenTodo', () => {
  const todo = buildRepeatingTodo('DAILY', TODAY);
  const doneTodo = { ...todo, done: true, done_at: NOW };
  const successor = buildSuccessor(todo, NOW);
  const reopening = updateRow('todos', todo.id, { done: false, done_at: null });

  test('an open successor is deleted', () => {
    const expected = [reopening, deleteRow('todos', successor.id)];
    expect(reopenTodo(doneTodo, () => successor)).toEqual(expected);
  });

  test('a successor with a note of its own is kept', () => {
    expect(reopenTodo(doneTodo, () => ({ ...successor, note: 'Ask first' }))).toEqual([reopening]);
  });

  test('a completed successor is kept', () => {
    expect(reopenTodo(doneTodo, () => ({ ...successor, done: true }))).toEqual([reopening]);
  });
});

describe('rescheduleTodo', () => {
  const applyReschedule = (todo, date) => ({ ...todo, ...rescheduleTodo(todo, date).patch });
  const timed = buildRepeatingTodo('MONTHLY', '2027-02-01', { due_time: '18:00', remind_min: 5 });

  test('the time and reminder are kept', () => {
    const expected = { due_date: TODAY, due_time: '18:00', remind_min: 5 };
    expect(applyReschedule(timed, TODAY)).toMatchObject(expected);
  });

  test('postponing one occurrence does not shift the series', () => {
    expect(buildSuccessor(applyReschedule(timed, TODAY), NOW).due_date).toBe('2027-03-01');
  });

  test('removing the date clears the fields that depend on it', () => {
    const expected = { due_date: null, due_time: null, remind_min: null, rrule: null };
    expect(applyReschedule(timed, null)).toMatchObject(expected);
  });
});

test('toggleChecklistItem changes only the given item', () => {
  const checklist = ['Towel', 'Charger'].map((title) => ({ id: randomUUID(), title }));
  const { patch } = toggleChecklistItem(buildTodo({ checklist }), checklist[1].id);
  expect(patch.checklist.map((item) => item.done)).toEqual([false, true]);
});
