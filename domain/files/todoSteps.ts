import { shortenText, toSingleLine } from './fitText';
import type { SourceTodo } from './sourceTodo';
import { MAX_CHECKLIST_LENGTH } from '../records/constants';
import { deriveId, deriveUnusedId, type Id } from '../records/ids';
import type { Todo } from '../records/types';
import { countCodePoints, MAX_TITLE_LENGTH } from '../text/text';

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

function listStepDetails({ initialFields, fields, paragraphs, steps }: SourceTodo): string[] {
  const { due_date, due_time, rrule, priority = 'none' } = { ...initialFields, ...fields };
  return [
    due_date ? `Due ${due_date} ${due_time ?? ''}`.trim() : '',
    rrule ? `Repeat: ${rrule}` : '',
    priority === 'none' ? '' : `Priority: ${priority}`,
    ...paragraphs,
    ...steps.map((step) => `[${step.fields.done ? 'x' : ' '}] ${step.title}`),
  ].filter((text) => text.trim());
}

/** Waylight's own export keeps the tabs of a pasted `title`, which other files lose in `fittedTitle`. */
export function keepTabs({ exportedId }: SourceTodo, title: string, fittedTitle: string): string {
  const isValid = /^\S.*$/.test(title) && countCodePoints(title) <= MAX_TITLE_LENGTH;
  return exportedId && isValid ? title.trim() : fittedTitle;
}

/** A step holds only a short title, so whatever else a subtask has goes into `paragraphs`. */
export function fitSteps(todo: SourceTodo, id: Id, storedSteps: Checklist) {
  const { steps, adaptations } = todo;
  const checklist: Checklist = [];
  const paragraphs: string[] = [];
  for (const [index, step] of steps.entries()) {
    const fullTitle = keepTabs(todo, step.title, toSingleLine(step.title) || 'Untitled');
    const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
    const { done = false } = step.fields;
    const details = listStepDetails(step);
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
