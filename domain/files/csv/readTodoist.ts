import type { Priority } from '../../records/constants';
import { createSourceTodo, type SourceTodo } from '../sourceTodo';
import { readDueDate, type ReaderContext } from './readSchedule';
import type { TableRow } from './table';

const PRIORITIES: Record<number, Priority> = { 1: 'high', 2: 'medium', 3: 'low' };
const NON_TASK_TYPES = ['note', 'section', 'meta'];

export function readTodoistRow(row: TableRow, context: ReaderContext): SourceTodo {
  const { title = '', note = '', date = '', deadline = '' } = row;
  const todo = createSourceTodo(title, title, {
    priority: PRIORITIES[Number(row.priority)] ?? 'none',
  });
  todo.paragraphs.push(note);
  readDueDate(todo, date || deadline, context);
  if (date && deadline) {
    todo.paragraphs.push(`Deadline: ${deadline}`);
    todo.adaptations.add('It had both a date and a deadline, so the deadline is in the note.');
  }
  return { ...todo, key: `${title}/${todo.fields.due_date ?? date}` };
}

/** `todos[index]` was read from `rows[index]`. Comments and subtasks follow their task. */
export function nestTodoistRows(
  todos: readonly SourceTodo[],
  rows: readonly TableRow[],
): SourceTodo[] {
  const roots: SourceTodo[] = [];
  let previousTask: SourceTodo | undefined;
  for (const [index, todo] of todos.entries()) {
    const type = rows[index]?.type?.toLowerCase() ?? '';
    if (type === 'note') previousTask?.paragraphs.push(todo.title);
    if (NON_TASK_TYPES.includes(type) || (type !== 'task' && todo.title === '')) continue;

    const parent = Number(rows[index]?.indent) > 1 ? roots.at(-1) : undefined;
    (parent?.steps ?? roots).push(todo);
    previousTask = todo;
  }
  return roots;
}
