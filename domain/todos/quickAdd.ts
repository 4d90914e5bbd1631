import { createSortKeys } from './manualOrder';
import { parseSchedule, type ParsedSchedule, type ScheduleContext } from './phrases/parseSchedule';
import { EMPTY_SCHEDULE, type TodoSchedule } from './schedule';
import { splitLines } from './splitLines';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Priority } from '../records/constants';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import type { TextSpan } from '../text/search';
import { countCodePoints, MAX_TITLE_LENGTH, truncateText } from '../text/text';

export type TodoDefaults = { date: LocalDate | null; goalId: Id | null };

/** What the chips set. A date read from the text takes precedence over `date`. */
export type QuickAddOptions = TodoDefaults & { priority: Priority };

export type TodoDraft = TodoSchedule & Pick<Todo, 'title' | 'note' | 'goal_id' | 'priority'>;

type QuickAddResult = {
  /** One for each non-blank line. */
  drafts: TodoDraft[];
  /** The schedules that were read from the text, and the spans of their phrases. */
  schedules: TodoSchedule[];
  spans: TextSpan[];
};

/** `spans` must be sorted. Punctuation that only separated a removed span goes with it. */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  if (spans.length === 0) return text.trim();
  return [0, ...spans.map((span) => span.end)]
    .map((start, index) => text.slice(start, spans[index]?.start))
    .map((part) => part.replace(/^[\s,.!?:;–-]+(?:\s|$)|[\s,:;–-]+$/g, '').trim())
    .filter(Boolean)
    .join(' ');
}

/** A line that is nothing but a phrase, such as "Tomorrow", is a title. */
function parseLine(line: string, context: ScheduleContext): ParsedSchedule | null {
  const parsed = parseSchedule(line, context);
  return parsed && removeSpans(line, parsed.spans) !== '' ? parsed : null;
}

function buildDraft(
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

/** With a null `context`, no dates are read and each line is a whole title. */
export function parseQuickAdd(
  text: string,
  options: QuickAddOptions,
  context: ScheduleContext | null,
): QuickAddResult {
  const result: QuickAddResult = { drafts: [], schedules: [], spans: [] };
  let offset = 0;
  for (const line of splitLines(text)) {
    offset = text.indexOf(line, offset);
    const parsed = context && parseLine(line, { ...context, defaultDate: options.date });
    result.drafts.push(buildDraft(line, parsed, options));
    if (parsed) result.schedules.push(parsed.schedule);
    for (const { start, end } of parsed?.spans ?? []) {
      result.spans.push({ start: offset + start, end: offset + end });
    }
    offset += line.length;
  }
  return result;
}

/** The draft of the first line of `text`, with the remaining lines as its note. */
export function moveLinesToNote(firstDraft: TodoDraft, text: string): TodoDraft {
  return { ...firstDraft, note: text.trim().replace(/^.*\s*/, '') || null };
}

export function isTitleTooLong(draft: TodoDraft): boolean {
  return countCodePoints(draft.title) > MAX_TITLE_LENGTH;
}

/** Shortens an overlong title at a word boundary, and puts the whole title first in the note. */
export function moveOverflowToNote(draft: TodoDraft): TodoDraft {
  if (!isTitleTooLong(draft)) return draft;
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
    list_id: null,
    duration_min: null,
    lead_days: null,
    checklist: [],
    sort_key: sortKeys[index] ?? null,
    done: false,
    done_at: null,
    created_at: now,
    updated_at: now,
  }));
}
