import { generateKeyBetween } from 'fractional-indexing';

import { fitTitleAndNote, shortenText, toSingleLine } from './fitText';
import { planItem, skipItem } from './planItem';
import type { SourceTodo } from './sourceTodo';
import { mapItems, type Task } from './task';
import type { PlanContext, PlanItem } from './types';
import { MAX_CHECKLIST_LENGTH } from '../records/constants';
import { deriveId, deriveUnusedId, type Id } from '../records/ids';
import type { Todo } from '../records/types';
import { MAX_TITLE_LENGTH } from '../text/text';
import { createSortKeys } from '../todos/manualOrder';

type Checklist = Todo['checklist'];

/** A step keeps the id that it has here, so that the merge follows it through the user's edits. */
function getStepId(todoId: Id, title: string, earlierSteps: Checklist, storedSteps: Checklist): Id {
  const ordinal = earlierSteps.filter((step) => step.title === title).length;
  const id = deriveId(todoId, `step:${ordinal}:${title}`);
  const isFree = (stepId: Id) => !earlierSteps.some((step) => step.id === stepId);
  const storedStep =
    storedSteps.find((step) => step.id === id && isFree(id)) ??
    storedSteps.find((step) => step.title === title && isFree(step.id));
  return storedStep?.id ?? (isFree(id) ? id : deriveUnusedId(id, 'step', earlierSteps));
}

/** A step holds only a short title, so whatever else a subtask has goes into `paragraphs`. */
function fitSteps({ steps, adaptations }: SourceTodo, id: Id, storedSteps: Checklist) {
  const checklist: Checklist = [];
  const paragraphs: string[] = [];
  for (const [index, step] of steps.entries()) {
    const fullTitle = toSingleLine(step.title) || 'Untitled';
    const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
    const { due_date, done = false } = { ...step.initialFields, ...step.fields };
    const details = [due_date ? `Due ${due_date}` : '', ...step.paragraphs].filter((text) =>
      text.trim(),
    );
    if (index < MAX_CHECKLIST_LENGTH) {
      checklist.push({ id: getStepId(id, title, checklist, storedSteps), title, done });
    }
    if (index >= MAX_CHECKLIST_LENGTH || title !== fullTitle || details.length > 0) {
      paragraphs.push([fullTitle, ...details].join('\n'));
      adaptations.add('What didn’t fit its checklist is in the note.');
    }
  }
  return { checklist, paragraphs };
}

export function* planTodos(todos: readonly SourceTodo[], context: PlanContext): Task<PlanItem[]> {
  const { account, now } = context;
  let [sortKey] = createSortKeys(now, 1);
  const keyCounts = new Map<string, number>();

  return yield* mapItems(todos, (todo) => {
    const { adaptations } = todo;
    const values = { ...todo.initialFields, ...todo.fields };
    const { due_date = null, due_time = null, rrule = null } = values;
    if (![todo.title, ...todo.paragraphs].some((text) => text.trim()) && todo.steps.length === 0) {
      const label = { table: 'todos' as const, title: 'Untitled', date: due_date };
      return skipItem(label, 'It has no title or note.');
    }

    const ordinal = keyCounts.get(todo.key) ?? 0;
    keyCounts.set(todo.key, ordinal + 1);
    const getSourceKey = (todoKey: string) => `todo:${ordinal}:${todoKey}`;
    const key = getSourceKey(todo.key);
    const { title } = fitTitleAndNote(todo.title, [], adaptations);
    // Waylight's own export uses row ids as keys.
    const isOwnExport = ordinal === 0 && account.findRow('todos', todo.key) !== undefined;
    const id = isOwnExport
      ? todo.key
      : account.claimItemId(
          'todos',
          key,
          { title, due_date },
          todo.releasedKeys?.map(getSourceKey),
        );

    const stored = account.findRow('todos', id);
    const { checklist, paragraphs } = fitSteps(todo, id, stored?.checklist ?? []);
    const { note } = fitTitleAndNote(todo.title, [...todo.paragraphs, ...paragraphs], adaptations);
    const fields = { ...todo.fields, id, title, note, checklist };
    // A completed round has a successor here, so the file's later date is not this round's.
    if (stored?.done && stored.rrule !== null) fields.due_date = undefined;

    sortKey = generateKeyBetween(sortKey, null);
    const initialFields = { ...todo.initialFields, due_date, sort_key: sortKey };
    const schedule = { startTime: due_time, endTime: null, rrule };
    const label = { table: 'todos' as const, title, date: due_date, schedule };
    const rows = [{ table: 'todos' as const, fields, initialFields }];
    return planItem({ key, id, label, rows, adaptations }, context);
  });
}
