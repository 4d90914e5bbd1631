import { toInstant } from '../../dates/instant';
import { fromMinuteOfDay } from '../../dates/localTime';
import type { Priority } from '../../records/constants';
import { formatRule } from '../../recurrence/rule';
import { createSourceTodo, shiftTodoRule, type SourceTodo } from '../sourceTodo';
import { getMinuteOfDay, getWallDate, toEpochMs } from '../timeZones';
import { getText, type Component } from './components';
import { isCancelled, readRule } from './readEvent';
import { readTimes, toZone, type Zones } from './times';

/** RFC 5545 ranks 1–4 as high, 5 as medium and 6–9 as low. */
function toPriority(rank: number): Priority {
  if (!(rank > 0)) return 'none';
  if (rank === 5) return 'medium';
  return rank < 5 ? 'high' : 'low';
}

/** Thunderbird exports its tasks in the same file as its events. */
export function readTodo(component: Component, zones: Zones): SourceTodo {
  const title = getText(component, 'summary') ?? '';
  const todo = createSourceTodo(getText(component, 'uid') ?? title, title);
  const { fields, adaptations } = todo;
  todo.paragraphs.push(getText(component, 'description') ?? '');
  fields.priority = toPriority(Number(getText(component, 'priority')));

  const [completed] = readTimes(component, 'completed', zones, adaptations);
  if (completed) fields.done_at = toInstant(toEpochMs(completed.wallTime, completed.zone));
  if (isCancelled(component)) adaptations.add('It was cancelled, so it is marked as done.');
  fields.done =
    Boolean(completed) || isCancelled(component) || getText(component, 'status') === 'COMPLETED';

  const [due] = readTimes(component, 'due', zones, adaptations);
  if (due) {
    const wallTime = toZone(due, zones.device);
    const rule = readRule(component, due, adaptations);
    fields.due_date = getWallDate(wallTime);
    fields.due_time = due.isDate ? null : fromMinuteOfDay(getMinuteOfDay(wallTime));
    fields.rrule = rule && formatRule(rule);
    shiftTodoRule(todo, getWallDate(due.wallTime));
  }
  return todo;
}
