import { buildSuccessor } from './actions';
import { createSortKeys } from './manualOrder';
import { findOrCreateList, getNameKey } from './namedLists';
import { EMPTY_SCHEDULE, type TodoSchedule } from './schedule';
import { splitLines, type PastedLine } from './splitLines';
import { parseTags, type Tag, type TagTargets } from './tags';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { parseSchedule } from '../phrases/parseSchedule';
import type { Schedule } from '../phrases/resolveSchedule';
import type { ScheduleContext } from '../phrases/tokens';
import type { Priority } from '../records/constants';
import type { Id } from '../records/ids';
import { insertRow, putRow, type Mutation } from '../records/mutations';
import type { Todo, TodoListRow } from '../records/types';
import { parseRow, type ParseResult } from '../records/validation';
import type { TextSpan } from '../text/search';
import { findDismissedSpans, removeSpans, sortSpans } from '../text/spans';
import { countCodePoints, MAX_TITLE_LENGTH, truncateText } from '../text/text';

/** The date, goal and list of the view that a to-do is added from. */
export type TodoDefaults = { date: LocalDate | null; goalId: Id | null; listId?: Id | null };

/** What the chips set. Whatever is read from the text takes precedence. */
export type QuickAddOptions = Required<TodoDefaults> & { priority: Priority };

export type QuickAddContext = ScheduleContext &
  TagTargets & {
    /** The texts of the readings that the user dismissed. They stay in the title. */
    dismissedTexts: readonly string[];
  };

/** A span of the text that sets the field `kind`, and so is left out of the title. */
export type Reading = TextSpan & { kind: 'date' | Tag['kind'] };

export type TodoDraft = TodoSchedule &
  Pick<Todo, 'title' | 'note' | 'goal_id' | 'list_id' | 'priority' | 'duration_min' | 'done'> & {
    /** The list to create for this to-do. */
    newListTitle: string | null;
    /** Sorted, with offsets into the whole text. */
    readings: Reading[];
  };

type SaveContext = { lists: readonly TodoListRow[]; userId: Id; now: Instant; createId: () => Id };

/** A time sets a reminder at that time. Returns null for a range of days, which a to-do cannot hold. */
export function toTodoFields(
  schedule: Schedule,
): (TodoSchedule & Pick<Todo, 'duration_min'>) | null {
  if (schedule.endDate !== null) return null;
  return {
    due_date: schedule.date,
    due_time: schedule.time,
    remind_min: schedule.time === null ? null : 0,
    rrule: schedule.rrule,
    repeat_from: schedule.isFromCompletion ? 'completion' : 'due',
    series_date: null,
    duration_min: schedule.durationMinutes,
  };
}

function getTagFields(tag: Tag): Partial<TodoDraft> {
  switch (tag.kind) {
    case 'priority':
      return { priority: tag.priority };
    case 'goal':
      return { goal_id: tag.id };
    case 'list':
      return { list_id: tag.id, newListTitle: tag.id === null ? tag.title : null };
  }
}

/** A draft that takes every field from `options`. */
export function buildPlainDraft(title: string, options: QuickAddOptions): TodoDraft {
  return {
    ...EMPTY_SCHEDULE,
    title,
    note: null,
    due_date: options.date,
    duration_min: null,
    goal_id: options.goalId,
    list_id: options.listId,
    priority: options.priority,
    done: false,
    newListTitle: null,
    readings: [],
  };
}

function parseLine(
  line: PastedLine,
  options: QuickAddOptions,
  context: QuickAddContext,
): TodoDraft {
  const plainDraft = { ...buildPlainDraft(line.text, options), done: line.isDone };
  const dismissedSpans = findDismissedSpans(line.text, context.dismissedTexts);
  const tags = parseTags(line.text, context, dismissedSpans);
  const scheduleContext = { ...context, defaultDate: options.date };
  const parsed = parseSchedule(line.text, scheduleContext, [...dismissedSpans, ...tags]);
  const scheduleFields = parsed && toTodoFields(parsed.schedule);
  const dateSpans = parsed && scheduleFields ? parsed.spans : [];
  const readings = sortSpans<Reading>([
    ...tags,
    ...dateSpans.map((span) => ({ ...span, kind: 'date' as const })),
  ]);

  // A line that is nothing but a phrase, such as "Tomorrow", is a title.
  const title = removeSpans(line.text, readings);
  if (title === '') return plainDraft;

  return {
    ...tags.reduce((draft, tag) => ({ ...draft, ...getTagFields(tag) }), plainDraft),
    ...scheduleFields,
    title,
    readings: readings.map(({ kind, start, end }) => ({
      kind,
      start: line.start + start,
      end: line.start + end,
    })),
  };
}

/** One draft for each line of `text`. */
export function parseQuickAdd(
  text: string,
  options: QuickAddOptions,
  context: QuickAddContext,
): TodoDraft[] {
  return splitLines(text).map((line) => parseLine(line, options, context));
}

/** How many different values of the field `kind` were read from the lines of `drafts`. */
export function countReadValues(drafts: readonly TodoDraft[], kind: Reading['kind']): number {
  const values = drafts
    .filter(({ readings }) => readings.some((reading) => reading.kind === kind))
    .map(({ due_date, list_id, newListTitle, priority, goal_id }) => {
      const list = newListTitle === null ? list_id : getNameKey(newListTitle);
      return { date: due_date, list, priority, goal: goal_id }[kind];
    });
  return new Set(values).size;
}

/** The draft of the first line of `text`, with the remaining lines as its note. */
export function moveLinesToNote(firstDraft: TodoDraft, text: string): TodoDraft {
  const [firstLine] = splitLines(text);
  const note = firstLine && text.slice(firstLine.start + firstLine.text.length).trim();
  return { ...firstDraft, done: false, note: note || null };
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

/** Appends `drafts` to the manual order, and creates the lists that they name. All or nothing. */
export function addTodos(
  drafts: readonly TodoDraft[],
  { userId, now, createId, ...context }: SaveContext,
): ParseResult<{ todos: Todo[]; mutations: Mutation[] }> {
  const sortKeys = createSortKeys(now, drafts.length);
  const lists = [...context.lists];
  const todos: Todo[] = [];
  const mutations: Mutation[] = [];

  for (const [index, draft] of drafts.entries()) {
    const fields = { ...draft, id: createId(), sort_key: sortKeys[index], updated_at: now };
    if (draft.newListTitle !== null) {
      const creation = findOrCreateList(draft.newListTitle, { lists, userId, now });
      fields.list_id = creation.list.id;
      lists.push(creation.list);
      mutations.push(...creation.mutations);
    }
    const result = parseRow('todos', fields);
    if (!result.ok) return result;
    todos.push(result.value);
    mutations.push(putRow('todos', result.value));
    const successor = draft.done && buildSuccessor(result.value, now);
    if (successor) mutations.push(insertRow('todos', successor));
  }
  return { ok: true, value: { todos, mutations } };
}
