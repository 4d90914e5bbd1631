import { splitLines } from './splitLines';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import { countCodePoints, MAX_TITLE_LENGTH } from '../text/text';

export type ChecklistItem = Todo['checklist'][number];

export function createChecklistItem(id: Id, title = ''): ChecklistItem {
  return { id, title, done: false };
}

export function replaceChecklistItem(
  items: readonly ChecklistItem[],
  itemId: Id,
  replacements: readonly ChecklistItem[],
): ChecklistItem[] {
  return items.flatMap((item) => (item.id === itemId ? replacements : item));
}

/** The items that replace `item` when its text changes: one for each line of a paste. */
export function retitleChecklistItem(
  item: ChecklistItem,
  text: string,
  createId: () => Id,
): ChecklistItem[] {
  if (!text.includes('\n')) return [{ ...item, title: text }];

  const [firstLine, ...otherLines] = splitLines(text);
  return [
    { ...item, title: firstLine?.text ?? '', done: item.done || firstLine?.isDone === true },
    ...otherLines.map((line) => ({ id: createId(), title: line.text, done: line.isDone })),
  ];
}

/** The number of code points by which the title of `item` exceeds its limit, or 0. */
export function countExcessCharacters(item: ChecklistItem): number {
  return Math.max(countCodePoints(item.title.trim()) - MAX_TITLE_LENGTH, 0);
}

/** "2/5" */
export function formatChecklistProgress(items: readonly ChecklistItem[]): string {
  return `${items.filter((item) => item.done).length}/${items.length}`;
}
