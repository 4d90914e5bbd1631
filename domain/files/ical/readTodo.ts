import ICAL from 'ical.js';

import { toInstant } from '../../dates/instant';
import { MS_PER_SECOND } from '../../dates/units';
import type { Priority } from '../../records/constants';
import { formatRule } from '../../recurrence/rule';
import {
  BLANK_SCHEDULE,
  createSourceTodo,
  setDueTime,
  setReminder,
  shiftTodoRule,
  type SourceTodo,
} from '../sourceTodo';
import { getWallDate, toEpochMs } from '../timeZones';
import { getText, listProperties, parseDurationSeconds, type Component } from './components';
import { isCancelled, isValidDuration, readRule } from './readEvent';
import { listAlarmTimes } from './reminders';
import { readTimes, toZone, type Zones } from './times';

/** RFC 5545 ranks 1–4 as high, 5 as medium and 6–9 as low. */
function toPriority(rank: number): Priority {
  if (!(rank > 0)) return 'none';
  if (rank === 5) return 'medium';
  return rank < 5 ? 'high' : 'low';
}

/** A to-do has one rule and no list of dates, so the rest of its repeat goes into the note. */
function keepUnusedRepeat(
  todo: SourceTodo,
  component: Component,
  hasRule: boolean,
  zones: Zones,
): void {
  const { paragraphs, adaptations } = todo;
  const listDates = (name: string) =>
    readTimes(component, name, zones, adaptations).map((time) =>
      getWallDate(toZone(time, zones.device)),
    );
  const listRules = (name: string) =>
    listProperties(component, name).map(([, , , parts]) =>
      ICAL.Recur.fromData(parts as object).toString(),
    );
  const lines = Object.entries({
    Repeat: listRules('rrule').slice(hasRule ? 1 : 0),
    'Also on': listDates('rdate'),
    'Not on': [...listRules('exrule'), ...listDates('exdate')],
  }).flatMap(([label, values]) => (values.length > 0 ? `${label}: ${values.join(', ')}` : []));
  if (lines.length === 0) return;
  paragraphs.push(lines.join('\n'));
  adaptations.add('What a to-do can’t follow of its repeat is in the note.');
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
  keepUnusedRepeat(todo, component, rule !== null, zones);

  const interval = { start: toZone(anchor, zones.device), end: dueTime, isAllDay: due.isDate };
  setReminder(todo, listAlarmTimes(component, interval, zones));
}

/** Thunderbird exports its tasks in the same file as its events. */
export function readTodo(component: Component, zones: Zones): SourceTodo {
  const title = getText(component, 'summary') ?? '';
  const todo = createSourceTodo(getText(component, 'uid') ?? title, title, { ...BLANK_SCHEDULE });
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
