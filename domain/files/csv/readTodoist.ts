import { MAX_DURATION_MINUTES, type Priority } from '../../records/constants';
import { createSourceTodo, keepUnreadValue, type SourceTodo } from '../sourceTodo';
import { identifyByDate, readCount, readDueDate, type ReaderContext } from './readSchedule';
import type { TableRow } from './table';

const PRIORITIES: Record<number, Priority> = {
  0: 'none',
  1: 'high',
  2: 'medium',
  3: 'low',
  4: 'none',
};
const NON_TASK_TYPES = ['section', 'meta'];

export function readTodoistRow(row: TableRow, context: ReaderContext): SourceTodo {
  const { title = '', note = '', date = '', deadline = '' } = row;
  const priority = PRIORITIES[Number(row.priority ?? 0)];
  const todo = createSourceTodo(title, title, { priority });
  todo.paragraphs.push(note);
  if (row.priority && !priority) keepUnreadValue(todo, 'Priority', row.priority);
  readDueDate(todo, date || deadline, context);
  if (date && deadline) {
    todo.paragraphs.push(`Deadline: ${deadline}`);
    todo.adaptations.add('It had both a date and a deadline, so the deadline is in the note.');
  }
  if (row.duration && /^minute/i.test(row.durationUnit ?? '')) {
    todo.fields.duration_min = readCount(todo, 'Length', row.duration, MAX_DURATION_MINUTES);
  } else if (Number(row.duration) > 0) {
    keepUnreadValue(todo, 'Length', `${row.duration} ${row.durationUnit ?? ''}`.trim());
  }
  return identifyByDate(todo, date);
}

/** `todos[index]` was read from `rows[index]`. Rows follow the section or task that holds them. */
export function nestTodoistRows(
  todos: readonly SourceTodo[],
  rows: readonly TableRow[],
): SourceTodo[] {
  const roots: SourceTodo[] = [];
  let previousTask: SourceTodo | undefined;
  let sectionName = '';
  for (const [index, todo] of todos.entries()) {
    const type = rows[index]?.type?.toLowerCase() ?? '';
    if (type === 'section') sectionName = todo.title;
    if (NON_TASK_TYPES.includes(type) || (type !== 'task' && todo.title === '')) continue;
    if (type === 'note' && previousTask) {
      previousTask.paragraphs.push(todo.title);
      continue;
    }

    if (type === 'note')
      todo.adaptations.add('It was a comment on the project, and is now a to-do.');
    todo.listName = sectionName;
    const parent = Number(rows[index]?.indent) > 1 ? roots.at(-1) : undefined;
    (parent?.steps ?? roots).push(todo);
    previousTask = todo;
  }
  return roots;
}
