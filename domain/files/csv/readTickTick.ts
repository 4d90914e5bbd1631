import { toInstant } from '../../dates/instant';
import { isValidDate } from '../../dates/localDate';
import { MS_PER_SECOND } from '../../dates/units';
import type { Priority } from '../../records/constants';
import { parseDurationSeconds } from '../ical/components';
import { chooseReminder } from '../ical/reminders';
import {
  BLANK_SCHEDULE,
  createSourceTodo,
  keepUnreadValue,
  setReminder,
  shiftTodoRule,
  type SourceTodo,
} from '../sourceTodo';
import { findNamedZone, getWallDate, inferMidnightDate, toWallTime } from '../timeZones';
import { parseDateCell, type DateCell } from './dateCells';
import { inferCompletionTime, readRepeat, setDueInstant, type ReaderContext } from './readSchedule';
import { isTrue, type TableRow } from './table';

const PRIORITIES: Record<number, Priority> = { 1: 'low', 3: 'medium', 5: 'high' };
const WONT_DO_STATUS = -1;
const MAX_DEPTH = 20;
const EXPORT_DATE = /^Date: (\d{4}-\d\d-\d\d)/;
const CHECKLIST_LINE = /^([▫▪])(.*)\n?/gm;

/** Where TickTick keeps the tasks that are in no list. */
const INBOX_NAME = /^inbox$/i;

/** TickTick writes every time in UTC, with or without the offset. */
function getEpochMs({ date, time, epochMs }: DateCell): number {
  return epochMs ?? Date.parse(`${date}T${time ?? '00:00'}:00Z`);
}

function readSchedule(todo: SourceTodo, row: TableRow, context: ReaderContext): void {
  const { fields, adaptations } = todo;
  const text = row.date || row.startDate;
  if (!text) return;
  const cell = parseDateCell(text, context);
  if (!cell) return keepUnreadValue(todo, 'Date', text);

  const epochMs = getEpochMs(cell);
  const zone = row.timeZone ? findNamedZone(row.timeZone) : null;
  const isAllDay = isTrue(row.isAllDay) || cell.time === null;
  const sourceDate =
    isAllDay && (!zone || cell.time === null)
      ? inferMidnightDate(epochMs)
      : getWallDate(toWallTime(epochMs, zone ?? context.deviceZone));
  fields.due_date = sourceDate;
  if (!isAllDay) {
    setDueInstant(todo, epochMs, zone && isTrue(row.isFloating) ? zone : context.deviceZone);
  }

  readRepeat(todo, row.repeat ?? '', context);
  shiftTodoRule(todo, sourceDate);

  const offsetsSeconds = (row.reminder?.match(/-?P[\dWDTHMS]+/g) ?? []).flatMap(
    (duration) => parseDurationSeconds(duration) ?? [],
  );
  if (isAllDay) {
    // These count from midnight: `PT9H` is 09:00 on the day, and `-PT15H` the day before.
    setReminder(
      todo,
      offsetsSeconds.map((seconds) => Date.parse(sourceDate) + seconds * MS_PER_SECOND),
    );
  } else {
    const leadMinutes = offsetsSeconds.map((seconds) => Math.round(Math.abs(seconds) / 60));
    fields.remind_min = chooseReminder(leadMinutes, adaptations);
  }
}

export function readTickTickRow(row: TableRow, context: ReaderContext): SourceTodo {
  const { title = '', note = '' } = row;
  const status = Number(row.done) || 0;
  const created = parseDateCell(row.createdAt ?? '', context);
  const completed = parseDateCell(row.doneAt ?? '', context);
  // `taskId` only numbers the rows of one file, so it cannot identify a to-do in the next backup.
  const todo = createSourceTodo(`${title}/${created?.date}T${created?.time}`, title, {
    ...BLANK_SCHEDULE,
    priority: PRIORITIES[Number(row.priority)] ?? 'none',
    done: status !== 0,
    done_at: completed ? toInstant(getEpochMs(completed)) : undefined,
  });
  if (created) todo.createdAt = toInstant(getEpochMs(created));
  const [, exportDate] = EXPORT_DATE.exec(context.preamble[0] ?? '') ?? [];
  if (exportDate && isValidDate(exportDate)) todo.modifiedAt = `${exportDate}T00:00:00.000Z`;
  if (status === WONT_DO_STATUS) todo.adaptations.add('It was marked “Won’t do”, so it is done.');

  const hasChecklist = isTrue(row.isChecklist);
  for (const [, marker, step = ''] of hasChecklist ? note.matchAll(CHECKLIST_LINE) : []) {
    todo.steps.push(createSourceTodo(step, step, { done: marker === '▪' }));
  }
  todo.paragraphs.push(hasChecklist ? note.replace(CHECKLIST_LINE, '').trim() : note);
  if (row.tags) todo.paragraphs.push(`Tags: ${row.tags}`);
  todo.listName = row.listName?.replace(INBOX_NAME, '');
  readSchedule(todo, row, context);
  inferCompletionTime(todo, context);
  return todo;
}

/** `todos[index]` was read from `rows[index]`. A subtask at any depth joins its topmost ancestor. */
export function nestTickTickRows(
  todos: readonly SourceTodo[],
  rows: readonly TableRow[],
): SourceTodo[] {
  const indexById = new Map(rows.map((row, index) => [row.taskId, index]));

  /** A cycle in `parentId` has no root, so each of its members stays a to-do of its own. */
  function findRootIndex(index: number): number {
    let current = index;
    for (let depth = 0; depth < MAX_DEPTH; depth += 1) {
      const parentId = rows[current]?.parentId;
      const parentIndex = parentId ? indexById.get(parentId) : undefined;
      if (parentIndex === undefined) return current;
      current = parentIndex;
    }
    return index;
  }

  const roots: SourceTodo[] = [];
  for (const [index, todo] of todos.entries()) {
    const root = todos[findRootIndex(index)] ?? todo;
    (root === todo ? roots : root.steps).push(todo);
  }
  return roots;
}
