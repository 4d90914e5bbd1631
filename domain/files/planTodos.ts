import { generateKeyBetween } from 'fractional-indexing';

import type { AccountIndex } from './AccountIndex';
import { matchByCreationTime, matchEditedItems, type FileItem } from './editedItems';
import { fitTitleAndNote } from './fitText';
import type { ImportSource } from './importSources';
import { planItem, skipItem, type ItemLabel } from './planItem';
import { createSnapshot, type BaseHints, type Snapshot } from './snapshots';
import type { SourceTodo } from './sourceTodo';
import { mapItems, runSubtask, type Task } from './task';
import { resolveLinks } from './todoLinks';
import {
  addSuccessorChanges,
  findDescribedRound,
  findRoundAfter,
  indexOpenRounds,
  listRounds,
  skipDoubledRounds,
} from './todoRounds';
import { fitSteps, keepTabs } from './todoSteps';
import type { PlanContext, PlanItem } from './types';
import type { Id } from '../records/ids';
import { getDefaultValues, pickFields } from '../records/tables';
import type { Todo } from '../records/types';
import { hashValue } from '../sync/digests';
import type { Fields } from '../sync/mergeValues';
import { createSortKeys } from '../todos/manualOrder';
import { findLaterRound, indexTodos } from '../todos/rounds';

const SCHEDULE_FIELDS = ['due_date', 'due_time', 'remind_min', 'rrule', 'repeat_from'];

/** Release 1.0.0 had none of these, so a to-do that it imported takes them without a conflict. */
const UNRELEASED_FIELDS = ['list_id', 'duration_min', 'lead_days'];

function getSourceKey(todoKey: string, ordinal = 0): string {
  return `todo:${ordinal}:${todoKey}`;
}

/** Null for a blank to-do. `keyCounts` numbers the to-dos of a file that have the same key. */
function identifyTodo(todo: SourceTodo, keyCounts: Map<string, number>): FileItem | null {
  const hasText = [todo.title, ...todo.paragraphs].some((text) => text.trim());
  if (!hasText && todo.steps.length === 0) return null;

  const ordinal = keyCounts.get(todo.key) ?? 0;
  keyCounts.set(todo.key, ordinal + 1);
  const { title, note } = fitTitleAndNote(todo.title, todo.paragraphs, todo.adaptations);
  return {
    key: getSourceKey(todo.key, ordinal),
    title: keepTabs(todo, todo.title, title),
    fields: { ...todo.initialFields, ...todo.fields, note },
    createdAt: todo.createdAt,
    releasedKeys: todo.releasedKeys?.map((key) => getSourceKey(key, ordinal)),
  };
}

/** The file's schedule, inferred values included. A value that only `snapshot` has is reset. */
function getRescheduledFields(todo: SourceTodo, snapshot: Snapshot): Fields {
  const values: Fields = { ...todo.initialFields, ...todo.fields };
  const defaults = getDefaultValues('todos');
  const fields = SCHEDULE_FIELDS.filter(
    (field) => values[field] !== undefined || field in snapshot || !values.due_date,
  );
  return Object.fromEntries(fields.map((field) => [field, values[field] ?? defaults[field]]));
}

/**
 * The digests of an inferred schedule, such as the date that "tomorrow" meant when it was first
 * read. They show whether the user has changed that schedule by the time a file does.
 */
function getInitialSnapshot({ initialFields }: SourceTodo, stored: Snapshot | undefined): Snapshot {
  const fields = SCHEDULE_FIELDS.filter((field) => field in initialFields);
  if (!stored) return createSnapshot('todos', pickFields<Fields>(initialFields, fields));
  return Object.fromEntries(Object.entries(stored).filter(([field]) => fields.includes(field)));
}

/** `movesToLaterRound`: the file's row described an earlier round when it was last read. */
function getBaseHints(
  todo: SourceTodo,
  snapshot: Snapshot | undefined,
  movesToLaterRound: boolean,
): BaseHints {
  if (todo.exportedId) return { isExhaustive: true };
  if (!snapshot) return { unreadFields: UNRELEASED_FIELDS };
  return movesToLaterRound ? { unreadFields: ['done'] } : {};
}

/** Neither a series date without a repeat, nor the times of two completions, are a conflict. */
function omitIgnoredDifferences(
  stored: Todo,
  { fields }: SourceTodo,
  snapshot: Snapshot | undefined,
): Todo {
  const hasNewTime = snapshot?.done && snapshot.done_at !== hashValue(fields.done_at ?? null);
  const isDoneInBoth = stored.done && fields.done && !hasNewTime;
  return {
    ...stored,
    series_date: stored.rrule && stored.series_date,
    done_at: (isDoneInBoth && fields.done_at) || stored.done_at,
  };
}

/** `id` is that of the imported to-do, and `stored` the round of it that the file describes. */
type TodoTarget = { key: string; id: Id; title: string; stored?: Todo; snapshot?: Snapshot };

/** An exported to-do keeps `exportedId` in any account, because its next round's id derives from it. */
function claimTodoId(item: FileItem, exportedId: Id | undefined, account: AccountIndex): Id {
  if (exportedId && account.findRow('todos', exportedId)) return exportedId;
  const content = { title: item.title, due_date: item.fields.due_date ?? null };
  return account.claimItemId('todos', item.key, content, item.releasedKeys, exportedId);
}

function findTarget(
  todo: SourceTodo,
  { key, title }: FileItem,
  id: Id,
  account: AccountIndex,
): TodoTarget {
  const snapshot = account.findSource(key)?.snapshots[id];
  const isOpenRepeat = snapshot?.rrule && !todo.fields.done && !todo.exportedId;
  const firstRound =
    account.findRow('todos', id) ?? (isOpenRepeat ? findRoundAfter(id, account) : undefined);
  const stored = firstRound && findDescribedRound(todo, firstRound, snapshot, account);
  return { key, id, title, stored, snapshot };
}

/** Whether the file's due date is that of an earlier or a later round than `stored`. */
function isDueDateOfOtherRound(
  fields: SourceTodo['fields'],
  { id, stored, snapshot }: TodoTarget,
): boolean {
  if (!stored) return false;
  // A round that was completed only here has a successor, so the file's later date is not its own.
  const isDoneOnlyHere = stored.done && !fields.done && !snapshot?.done;
  if (isDoneOnlyHere && stored.rrule !== null) return true;
  return stored.id !== id && Boolean(fields.due_date && fields.due_date <= (stored.due_date ?? ''));
}

/** The fields of `todo` that merge into its target, and what to record and presume beside them. */
function buildCarriedValues(todo: SourceTodo, target: TodoTarget, { account }: PlanContext) {
  const { key, id, title, stored, snapshot } = target;
  const { checklist, paragraphs } = fitSteps(todo, id, stored?.checklist ?? []);
  const links = resolveLinks(todo, stored, snapshot);
  const noteParagraphs = [...todo.paragraphs, ...links.paragraphs, ...paragraphs];
  const { note } = fitTitleAndNote(todo.title, noteParagraphs, todo.adaptations);
  const repeatDigest = todo.undatedRepeat && hashValue(todo.undatedRepeat);
  const isRescheduled =
    snapshot !== undefined &&
    (account.findKeyChange(key) === 'rescheduled' || snapshot.undated_repeat !== repeatDigest);
  const rescheduledFields = isRescheduled ? getRescheduledFields(todo, snapshot) : {};
  const scheduleSnapshot = isRescheduled ? {} : getInitialSnapshot(todo, snapshot);
  const initialSnapshot = { ...scheduleSnapshot, ...links.snapshot };
  if (repeatDigest) initialSnapshot.undated_repeat = repeatDigest;
  if (todo.createdAt) initialSnapshot.creation_time = todo.createdAt;
  const content = { id, title, note, checklist };
  const fields = { ...todo.fields, ...rescheduledFields, ...links.fields, ...content };
  if (isDueDateOfOtherRound(fields, target)) fields.due_date = undefined;
  fields.series_date = fields.due_date === undefined ? undefined : (fields.series_date ?? null);

  const baseHints = getBaseHints(todo, snapshot, isRescheduled && stored?.id !== id);
  return { fields, initialSnapshot, baseHints };
}

function buildLabel({ initialFields, fields }: SourceTodo, title: string): ItemLabel {
  const { due_date = null, due_time = null, rrule = null, done } = { ...initialFields, ...fields };
  const schedule = { startTime: due_time, endTime: null, rrule };
  return { table: 'todos', title, date: due_date, schedule, isDone: done };
}

function skipBlankTodo(todo: SourceTodo): PlanItem {
  const label = { ...buildLabel(todo, 'Untitled'), schedule: undefined };
  return skipItem(label, 'It has no title or note.');
}

function planTodo(
  todo: SourceTodo,
  target: TodoTarget,
  { sortKey, isRetracted }: { sortKey: string; isRetracted: boolean },
  context: PlanContext,
): PlanItem {
  const { key, id, title, stored, snapshot } = target;
  const { adaptations, modifiedAt } = todo;
  const { fields, ...baseValues } = buildCarriedValues(todo, target, context);
  const label = buildLabel(todo, title);
  const roundLink = id === todo.exportedId ? todo.roundLink : undefined;
  const initialFields = {
    ...todo.initialFields,
    ...roundLink,
    due_date: label.date,
    sort_key: sortKey,
  };
  const rows = [{ table: 'todos' as const, fields, initialFields }];
  const shownRows = stored && new Map([[id, omitIgnoredDifferences(stored, todo, snapshot)]]);
  const item = { key, id, label, rows, shownRows, adaptations, modifiedAt, ...baseValues };
  return planItem({ ...item, isRetracted }, context);
}

/** The titles of the open repeats that a file adds. Each can be the next round of a done to-do. */
function listNewRepeatTitles(todos: readonly SourceTodo[], { account }: PlanContext): string[] {
  return todos
    .filter(({ fields, exportedId }) => fields.rrule && !fields.done && !exportedId)
    .filter(({ key }) => !account.findSource(getSourceKey(key)))
    .map(({ title }) => title);
}

/** For a file whose keys include the title. Must precede `planTodos`. */
export function* matchEditedTodos(todos: readonly SourceTodo[], context: PlanContext): Task<void> {
  const keyCounts = new Map<string, number>();
  const identifying = mapItems(todos, (todo) => identifyTodo(todo, keyCounts) ?? []);
  const items = (yield* runSubtask(0, 0.3, identifying)).flat();
  const canReschedule = ({ target_id }: ImportSource) => {
    const first = context.account.findRow('todos', target_id);
    return first !== undefined && listRounds(first, context.account).some(({ done }) => !done);
  };
  const matching = items.some(({ createdAt }) => createdAt)
    ? matchByCreationTime(items, context)
    : matchEditedItems({ table: 'todos', items, canReschedule }, context);
  yield* runSubtask(0.3, 1, matching);
}

export function* planTodos(todos: readonly SourceTodo[], context: PlanContext): Task<PlanItem[]> {
  const { account, now } = context;
  let [sortKey] = createSortKeys(now, 1);
  const keyCounts = new Map<string, number>();
  const exportedRounds = todos.flatMap(({ exportedId, roundLink, fields: { done, rrule } }) =>
    exportedId ? { id: exportedId, ...roundLink, done, rrule } : [],
  );
  const fileTodos = indexTodos(exportedRounds);
  account.claimIds(exportedRounds.map(({ id }) => id));
  const openRounds = yield* runSubtask(0, 0.05, indexOpenRounds(fileTodos, context));
  const newRepeatTitles = new Set(listNewRepeatTitles(todos, context));

  /** Whether the file itself holds a round that follows `stored`, or says that there is none. */
  function describesSuccessor({ fields, isSingleRound, title }: SourceTodo, stored: Todo): boolean {
    if (findLaterRound(stored, fileTodos)) return true;
    return Boolean(fields.done) && (!isSingleRound || newRepeatTitles.has(title));
  }

  const planning = mapItems(todos, (todo) => {
    const fileItem = identifyTodo(todo, keyCounts);
    if (!fileItem) return skipBlankTodo(todo);

    const isFirstOfKey = keyCounts.get(todo.key) === 1;
    const id = claimTodoId(fileItem, isFirstOfKey ? todo.exportedId : undefined, account);
    const target = findTarget(todo, fileItem, id, account);
    sortKey = generateKeyBetween(sortKey, null);
    const followsOpenRepeat = Boolean(openRounds.get(id)?.rrule);
    const item = planTodo(todo, target, { sortKey, isRetracted: followsOpenRepeat }, context);

    const { stored } = target;
    if (!stored || item.outcome !== 'changed' || describesSuccessor(todo, stored)) return item;
    return addSuccessorChanges(item, stored, account);
  });
  const items = yield* runSubtask(0.05, 0.95, planning);
  return yield* runSubtask(0.95, 1, skipDoubledRounds(items, fileTodos, openRounds, account));
}
