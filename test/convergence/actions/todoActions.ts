import { selectTodoList, selectTodoLists } from '@/db/selectors/todoLists';
import { addDays } from '@domain/dates/localDate';
import { deleteRow, updateRow } from '@domain/records/mutations';
import {
  completeTodo,
  reopenTodo,
  rescheduleTodo,
  skipTodo,
  toggleChecklistItem,
} from '@domain/todos/actions';
import { createChecklistItem, replaceChecklistItem } from '@domain/todos/checklist';
import { findOrCreateList, listRowIds, renameNamesakes } from '@domain/todos/namedLists';

import {
  createDeleteAction,
  createLinkAction,
  createRenameAction,
  createTextAction,
} from './rowActions';

const isOpen = (todo) => !todo.done;
const isDone = (todo) => todo.done;
const isSingle = (todo) => todo.rrule === null;
const hasSteps = (todo) => todo.checklist.length > 0;

export const TODO_ACTIONS = {
  addTodo: ({ saveDraft, text }) => saveDraft('todos', { title: text }),
  renameTodo: createRenameAction('todos'),
  noteTodo: createTextAction('todos', 'note'),
  linkTodo: createLinkAction('todos', 'goal_id', 'goals'),
  deleteTodo: createDeleteAction('todos'),

  completeTodo: ({ now, todoIndex, withRow }) =>
    withRow('todos', (todo) => completeTodo(todo, now, todoIndex), isOpen),

  reopenTodo: ({ todoIndex, withRow }) =>
    withRow('todos', (todo) => reopenTodo(todo, todoIndex), isDone),

  skipTodo: ({ today, withRow }) => withRow('todos', (todo) => skipTodo(todo, today), isOpen),

  rescheduleTodo: ({ today, pickItem, withRow }) =>
    withRow('todos', (todo) => [rescheduleTodo(todo, addDays(today, pickItem([1, 2])))], isOpen),

  retimeTodo: ({ pickItem, editRow }) =>
    editRow('todos', () => ({ due_time: pickItem(['09:00', '15:00', null]) })),

  removeDueDate: ({ withRow }) =>
    withRow('todos', (todo) => [rescheduleTodo(todo, null)], isSingle),

  addStep: ({ text, createId, editRow }) =>
    editRow('todos', ({ checklist }) => ({
      checklist: [...checklist, createChecklistItem(createId(), text)],
    })),

  toggleStep: ({ pickItem, withRow }) =>
    withRow('todos', (todo) => [toggleChecklistItem(todo, pickItem(todo.checklist).id)], hasSteps),

  removeStep: ({ editRow, pickItem }) =>
    editRow('todos', ({ checklist }) => ({
      checklist: replaceChecklistItem(checklist, pickItem(checklist)?.id, []),
    })),

  moveToList: ({ state, now, pickItem, withRow }) =>
    withRow('todos', ({ id }) => {
      const lists = selectTodoLists(state);
      const context = { lists, userId: state.sync.account.userId, now };
      const { list, mutations } = findOrCreateList(pickItem(['Shopping', 'House']), context);
      return [...mutations, updateRow('todos', id, { list_id: list.id })];
    }),

  renameList: ({ state, text, saveDraft, withRow }) =>
    withRow('todo_lists', ({ id }) => {
      const list = selectTodoList(state, id);
      return [...saveDraft('todo_lists', { title: text }, list), ...renameNamesakes(list, text)];
    }),

  deleteList: ({ state, withRow }) =>
    withRow('todo_lists', (row) =>
      listRowIds(selectTodoList(state, row.id)).map((id) => deleteRow('todo_lists', id)),
    ),
};
