import ICAL from 'ical.js';

import { addDays, type LocalDate } from '../../dates/localDate';
import { formatCount } from '../../text/text';
import { matchEditedItems, type FileItem } from '../editedItems';
import { fitTitleAndNote, toSingleLine } from '../fitText';
import {
  convertInstant,
  isInstant,
  parseDateCell,
  parseTimeCell,
  type DateCell,
  type DateSettings,
} from './dateCells';
import type { RawProperty } from '../ical/components';
import { planCalendar } from '../ical/planCalendar';
import { getSourceKey } from '../ical/planEvent';
import { ImportError } from '../ImportError';
import type { ImportSource } from '../importSources';
import { skipItem } from '../planItem';
import { mapItems, runSubtask, type Task } from '../task';
import { getDeviceZone, type TimeZone } from '../timeZones';
import type { ImportPlan, PlanContext, PlanItem } from '../types';
import { describeUnreadColumns, isTrue, type Column, type Table, type TableRow } from './table';

type EventSettings = DateSettings & { deviceZone: TimeZone };

type TableEvent = FileItem & { date: LocalDate; vevent: string; hasUnreadReminder: boolean };

const EVENT_COLUMNS: readonly Column[] = [
  'title',
  'note',
  'location',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'isAllDayEvent',
  'hasReminder',
  'reminderDate',
  'reminderTime',
];

/** Null if either text cannot be read. */
function parseDateAndTime(dateText = '', timeText = '', settings: EventSettings): DateCell | null {
  const cell = parseDateCell(dateText, settings);
  if (!cell) return null;
  if (timeText === '') {
    return isInstant(cell) ? convertInstant(cell.epochMs, settings.deviceZone) : cell;
  }
  const time = parseTimeCell(timeText);
  return time === null ? null : { date: cell.date, time };
}

function toTimeProperty(name: string, { date, time }: DateCell): RawProperty {
  return time ? [name, {}, 'date-time', `${date}T${time}:00`] : [name, {}, 'date', date];
}

/** DTSTART and the exclusive DTEND. */
function listTimeProperties(start: DateCell, end: DateCell, row: TableRow): RawProperty[] {
  if (start.time === null || isTrue(row.isAllDayEvent)) {
    // Outlook ends an all-day event at the next midnight, whereas people type its last day.
    const isExclusive = end.time === '00:00' && end.date > start.date;
    return [
      ['dtstart', {}, 'date', start.date],
      ['dtend', {}, 'date', isExclusive ? end.date : addDays(end.date, 1)],
    ];
  }
  const time = end.time ?? start.time;
  const isOvernight = end.date === start.date && time < start.time;
  const date = isOvernight ? addDays(end.date, 1) : end.date;
  return [toTimeProperty('dtstart', start), toTimeProperty('dtend', { date, time })];
}

function listAlarms(row: TableRow, settings: EventSettings) {
  const trigger =
    isTrue(row.hasReminder) && parseDateAndTime(row.reminderDate, row.reminderTime, settings);
  return trigger && trigger.time ? [['valarm', [toTimeProperty('trigger', trigger)], []]] : [];
}

function describeUnreadReminders(events: readonly TableEvent[]): string[] {
  const [first, ...others] = events.filter(({ hasUnreadReminder }) => hasUnreadReminder);
  if (!first) return [];
  const rest = others.length > 0 ? ` and ${formatCount(others.length, 'other event')}` : '';
  return [`No reminder is set for “${first.title}”${rest}, because the time can’t be read.`];
}

/** The row with the text of its VEVENT, or null if its start or end cannot be read. */
function readEventRow(
  row: TableRow,
  settings: EventSettings,
  keyCounts: Map<string, number>,
): TableEvent | null {
  const { title = '', note = '', location = '', startDate, endDate } = row;
  const start = parseDateAndTime(startDate, row.startTime, settings);
  const end = parseDateAndTime(endDate || startDate, row.endTime, settings);
  if (!start || !end) return null;

  const times = listTimeProperties(start, end, row);
  const key = `${times[0]?.[3]}/${toSingleLine(title)}`;
  const ordinal = keyCounts.get(key) ?? 0;
  keyCounts.set(key, ordinal + 1);

  const description = [note, row.surplus.join(', ')].join('\n\n').trim();
  const texts = { uid: `table:${ordinal}:${key}`, summary: title, description, location };
  const properties = Object.entries(texts).map(([name, text]) => [name, {}, 'text', text]);
  const alarms = listAlarms(row, settings);
  const component = ['vevent', [...properties, ...times], alarms];
  return {
    key: getSourceKey(texts.uid),
    title: fitTitleAndNote(title, [], new Set()).title,
    date: start.date,
    fields: {
      date: start.date,
      start_time: isTrue(row.isAllDayEvent) ? null : start.time,
      note: description || null,
    },
    vevent: new ICAL.Component(component).toString().replaceAll('\r\n', '\n'),
    hasUnreadReminder: isTrue(row.hasReminder) && alarms.length === 0,
  };
}

/** An export covers a date range, so the absence of an event outside that range is no evidence. */
function matchEditedEvents(items: readonly TableEvent[], context: PlanContext): Task<void> {
  const dates = [...new Set(items.map(({ date }) => date))];
  function canReschedule({ target_id, snapshots }: ImportSource): boolean {
    const formerDate = snapshots[target_id]?.date;
    if (!formerDate || !context.account.findRow('events', target_id)) return false;
    return dates.some((date) => date <= formerDate) && dates.some((date) => date >= formerDate);
  }
  return matchEditedItems({ table: 'events', items, canReschedule }, context);
}

function skipRow({ title, startDate, startTime, endDate, endTime }: TableRow): PlanItem {
  const text = [startDate, startTime, endDate, endTime].filter(Boolean).join(' ');
  const reason = text ? `Its start or end, “${text}”, can’t be read.` : 'It has no start date.';
  return skipItem({ table: 'events', title: title || 'Untitled', date: null }, reason);
}

/** Plans Outlook's calendar CSV by way of iCalendar, so that its events are fitted the same way. */
export function* planEventTable(
  table: Table,
  settings: DateSettings,
  context: PlanContext,
): Task<ImportPlan> {
  const keyCounts = new Map<string, number>();
  const eventSettings = { ...settings, deviceZone: getDeviceZone(context.timeZone) };
  const reading = mapItems(table.rows, (row) => readEventRow(row, eventSettings, keyCounts));
  const rowEvents = yield* runSubtask(0, 0.2, reading);
  const skippedItems = table.rows.filter((_, index) => !rowEvents[index]).map(skipRow);
  if (skippedItems.length === table.rows.length) {
    throw new ImportError('This file has no event whose start and end can be read.');
  }

  const events = rowEvents.filter((event) => event !== null);
  yield* runSubtask(0.2, 0.25, matchEditedEvents(events, context));
  const vevents = events.map(({ vevent }) => vevent);
  const text = ['BEGIN:VCALENDAR', ...vevents, 'END:VCALENDAR'].join('\n');
  const plan = yield* runSubtask(0.25, 1, planCalendar(text, context));
  const notices = [
    ...describeUnreadColumns(table, EVENT_COLUMNS),
    ...describeUnreadReminders(events),
  ];
  return { ...plan, format: 'eventTable', items: [...plan.items, ...skippedItems], notices };
}
