import { fitTitleAndNote, shortenText, toSingleLine } from './fitText';
import { indexRows, planItem, skipItem } from './planItem';
import type { SourceTodo } from './sourceTodo';
import { mapItems, type Task } from './task';
import type { ImportContext, PlanItem } from './types';
import { MAX_CHECKLIST_LENGTH } from '../records/constants';
import { deriveId, type Id } from '../records/ids';
import type { Todo } from '../records/types';
import { MAX_TITLE_LENGTH } from '../text/text';
import { createSortKeys } from '../todos/manualOrder';

/** A step holds only a short title, so whatever else a subtask has goes into `paragraphs`. */
function fitSteps({ steps, adaptations }: SourceTodo, id: Id, existing: Todo | undefined) {
  const checklist: Todo['checklist'] = [];
  const paragraphs: string[] = [];
  for (const [index, step] of steps.entries()) {
    const fullTitle = toSingleLine(step.title) || 'Untitled';
    const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
    const { due_date, done = false } = { ...step.initialFields, ...step.fields };
    const details = [due_date ? `Due ${due_date}` : '', ...step.paragraphs].filter((text) =>
      text.trim(),
    );
    if (index < MAX_CHECKLIST_LENGTH) {
      checklist.push({ id: deriveId(id, `step:${index}:${title}`), title, done });
    }
    if (index >= MAX_CHECKLIST_LENGTH || title !== fullTitle || details.length > 0) {
      paragraphs.push([fullTitle, ...details].join('\n'));
      adaptations.add('What didn’t fit its checklist is in the note.');
    }
  }

  // An existing checklist only gains steps, so it keeps the user's ticks and additions.
  const knownSteps = existing?.checklist ?? [];
  const newSteps = checklist.filter(
    (step) => !knownSteps.some((known) => known.id === step.id || known.title === step.title),
  );
  return { checklist: [...knownSteps, ...newSteps].slice(0, MAX_CHECKLIST_LENGTH), paragraphs };
}

export function* planTodos(todos: readonly SourceTodo[], context: ImportContext): Task<PlanItem[]> {
  const { userId, now } = context;
  const existingRows = indexRows<'todos'>(context.rows.todos);
  const sortKeys = createSortKeys(now, todos.length);
  const keyCounts = new Map<string, number>();

  function getId(key: string): Id {
    const ordinal = keyCounts.get(key) ?? 0;
    keyCounts.set(key, ordinal + 1);
    // An export from this account uses row ids as keys.
    if (ordinal === 0 && existingRows.has(key)) return key;
    return deriveId(userId, `todo:${ordinal}:${key}`);
  }

  return yield* mapItems(todos, (todo, index) => {
    if (![todo.title, ...todo.paragraphs].some((text) => text.trim()) && todo.steps.length === 0) {
      const date = todo.fields.due_date ?? null;
      return skipItem({ table: 'todos', title: 'Untitled', date }, 'It has no title or note.');
    }

    const id = getId(todo.key);
    const existing = existingRows.get(id);
    const { checklist, paragraphs } = fitSteps(todo, id, existing);
    const input = {
      ...(!existing && { ...todo.initialFields, sort_key: sortKeys[index] }),
      ...todo.fields,
      ...fitTitleAndNote(todo.title, [...todo.paragraphs, ...paragraphs], todo.adaptations),
      // An import never reopens a to-do.
      ...(existing?.done && { done: true, done_at: existing.done_at }),
      id,
      checklist,
    };
    const { title, due_date = null, due_time = null, rrule = null } = input;
    const schedule = { startTime: due_time, endTime: null, rrule };
    const label = { table: 'todos' as const, title, date: due_date, schedule };
    return planItem(label, [input], todo.adaptations, { existingRows, now });
  });
}
