import { toInstant } from '../../dates/instant';
import { toEpochDay } from '../../dates/localDate';
import { fromMinuteOfDay } from '../../dates/localTime';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../dates/units';
import type { Priority } from '../../records/constants';
import { formatRule } from '../../recurrence/rule';
import { createSourceTodo, shiftTodoRule, type SourceTodo } from '../sourceTodo';
import { getEpochDay, getMinuteOfDay, getWallDate, toEpochMs, type WallTime } from '../timeZones';
import { getText, parseDurationSeconds, type Component } from './components';
import { isCancelled, isValidDuration, readRule } from './readEvent';
import { ALL_DAY_ANCHOR_MINUTES, chooseReminder, listAlarmTimes } from './reminders';
import { readTimes, toZone, type Zones } from './times';

/** RFC 5545 ranks 1–4 as high, 5 as medium and 6–9 as low. */
function toPriority(rank: number): Priority {
  if (!(rank > 0)) return 'none';
  if (rank === 5) return 'medium';
  return rank < 5 ? 'high' : 'low';
}

function setDueTime({ fields }: SourceTodo, wallTime: WallTime): void {
  fields.due_date = getWallDate(wallTime);
  fields.due_time = fromMinuteOfDay(getMinuteOfDay(wallTime));
}

/** A reminder counts back from a due time, so a to-do without one takes it from its alarms. */
function setReminder(todo: SourceTodo, alarmTimes: readonly WallTime[]): void {
  const { fields, adaptations } = todo;
  const { due_date, due_time } = fields;
  if (alarmTimes.length === 0) return;

  if (!due_time) {
    const alarmTime = alarmTimes.find(
      (time) => !due_date || getEpochDay(time) === toEpochDay(due_date),
    );
    const morning = Date.parse(due_date ?? '') + ALL_DAY_ANCHOR_MINUTES * MS_PER_MINUTE;
    setDueTime(todo, alarmTime ?? morning);
    adaptations.add('A reminder needs a due time, so it now has one.');
  }
  const dueTime = Date.parse(`${fields.due_date}T${fields.due_time}Z`);
  const leadMinutes = alarmTimes.map(
    (time) => Math.floor(dueTime / MS_PER_MINUTE) - Math.floor(time / MS_PER_MINUTE),
  );
  fields.remind_min = chooseReminder(leadMinutes, adaptations);
}

/** Without DUE, a to-do is due at the end of its DURATION, or else at its DTSTART. */
function readSchedule(todo: SourceTodo, component: Component, zones: Zones): void {
  const { fields, adaptations } = todo;
  const [start] = readTimes(component, 'dtstart', zones, adaptations);
  const duration =
    (parseDurationSeconds(getText(component, 'duration') ?? '') ?? 0) * MS_PER_SECOND;
  const end =
    start && isValidDuration(duration) ? { ...start, wallTime: start.wallTime + duration } : start;
  const [due = end] = readTimes(component, 'due', zones, adaptations);
  if (!due) return setReminder(todo, listAlarmTimes(component, null, zones));

  const dueTime = toZone(due, zones.device);
  setDueTime(todo, dueTime);
  if (due.isDate) fields.due_time = null;

  // RFC 5545 anchors the rule at DTSTART, and a to-do here repeats by its due date.
  const anchor = start ?? due;
  const rule = readRule(component, anchor, adaptations);
  fields.rrule = rule && formatRule(rule);
  shiftTodoRule(todo, getWallDate(anchor.wallTime));
  if (component.hasProperty('exdate') || component.hasProperty('rdate')) {
    adaptations.add('Its extra or skipped dates are left out, because a to-do can’t have them.');
  }

  const interval = { start: toZone(anchor, zones.device), end: dueTime, isAllDay: due.isDate };
  setReminder(todo, listAlarmTimes(component, interval, zones));
}

/** Thunderbird exports its tasks in the same file as its events. */
export function readTodo(component: Component, zones: Zones): SourceTodo {
  const title = getText(component, 'summary') ?? '';
  const todo = createSourceTodo(getText(component, 'uid') ?? title, title);
  const { fields, adaptations } = todo;
  const place = getText(component, 'location')?.trim();
  todo.paragraphs.push(
    getText(component, 'description') ?? '',
    place ? `Place: ${place}` : '',
    getText(component, 'url') ?? '',
  );
  fields.priority = toPriority(Number(getText(component, 'priority')));

  const [completed] = readTimes(component, 'completed', zones, adaptations);
  if (completed) fields.done_at = toInstant(toEpochMs(completed.wallTime, completed.zone));
  if (isCancelled(component)) adaptations.add('It was cancelled, so it is marked as done.');
  fields.done =
    Boolean(completed) || isCancelled(component) || getText(component, 'status') === 'COMPLETED';

  readSchedule(todo, component, zones);
  return todo;
}
