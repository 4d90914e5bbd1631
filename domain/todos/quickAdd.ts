import { createSortKeys } from './manualOrder';
import type { ParsedSchedule } from './phrases/parseSchedule';
import { EMPTY_SCHEDULE, type TodoSchedule } from './schedule';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Priority } from '../records/constants';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import type { TextSpan } from '../text/search';
import { countCodePoints, MAX_TITLE_LENGTH, truncateText } from '../text/text';

/** What the chips set. A date read from the text takes precedence over `date`. */
export type QuickAddOptions = { date: LocalDate | null; goalId: Id | null; priority: Priority };

export type TodoDraft = TodoSchedule & Pick<Todo, 'title' | 'note' | 'goal_id' | 'priority'>;

/** Bullets, numbering and Markdown checkboxes. */
const LIST_MARKER = /^(?:[-*•–]\s+|\d{1,3}[.)]\s+)?(?:\[ ?\]\s+)?/;

/** The non-blank lines of pasted `text`, without list markers. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}

/** `spans` must be sorted. Punctuation that only separated a removed span goes with it. */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  if (spans.length === 0) return text.trim();
  return [0, ...spans.map((span) => span.end)]
    .map((start, index) => text.slice(start, spans[index]?.start))
    .map((part) => part.replace(/^[\s,.!?:;–-]+(?:\s|$)|[\s,:;–-]+$/g, '').trim())
    .filter(Boolean)
    .join(' ');
}

export function buildDraft(
  text: string,
  parsed: ParsedSchedule | null,
  { date, goalId, priority }: QuickAddOptions,
): TodoDraft {
  return {
    ...(parsed?.schedule ?? { ...EMPTY_SCHEDULE, due_date: date }),
    title: removeSpans(text, parsed?.spans ?? []),
    note: null,
    goal_id: goalId,
    priority,
  };
}

export function isTitleTooLong(title: string): boolean {
  return countCodePoints(title) > MAX_TITLE_LENGTH;
}

/** Shortens an overlong title at a word boundary, and puts the whole title first in the note. */
export function moveOverflowToNote(draft: TodoDraft): TodoDraft {
  if (!isTitleTooLong(draft.title)) return draft;
  const shortTitle = truncateText(draft.title, MAX_TITLE_LENGTH - 1).replace(/\s+\S{0,20}$/, '');
  const note = [draft.title, draft.note].filter(Boolean).join('\n');
  return { ...draft, title: `${shortTitle}…`, note };
}

/** Unvalidated rows that append `drafts` to the manual order. */
export function buildTodoRows(
  drafts: readonly TodoDraft[],
  now: Instant,
  createId: () => Id,
): Todo[] {
  const sortKeys = createSortKeys(now, drafts.length);
  return drafts.map((draft, index) => ({
    ...draft,
    id: createId(),
    checklist: [],
    sort_key: sortKeys[index] ?? null,
    done: false,
    done_at: null,
    created_at: now,
    updated_at: now,
  }));
}
