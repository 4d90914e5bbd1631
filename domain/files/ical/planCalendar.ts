import { groupBy } from '../../collections';
import { deriveId } from '../../records/ids';
import { deleteRow } from '../../records/mutations';
import { toSingleLine, type Adaptations } from '../fitText';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';
import { indexRows, planItem, skipItem, type RowIndex } from '../planItem';
import { planTodos } from '../planTodos';
import { mapItems, runSubtask, type Task } from '../task';
import { getWallDate } from '../timeZones';
import type { ImportContext, ImportPlan, PlanItem } from '../types';
import { buildEventRows, getSegmentId, moveEvent, type SourceSeries } from './buildEventRows';
import {
  getText,
  listProperties,
  parseBlock,
  splitCalendar,
  type Block,
  type Component,
} from './components';
import { isCancelled, readEvent, readRule, type SourceEvent } from './readEvent';
import { readTodo } from './readTodo';
import { MAX_SEGMENT_COUNT } from './segments';
import { createZones, getSeriesDate, readTimes, toZone, type Zones } from './times';

type EventContext = ImportContext & { zones: Zones; existingRows: RowIndex<'events'> };

/** A VEVENT with those that override its occurrences. `key` identifies it across imports. */
type EventGroup = { key: string; main: Component; overrides: Component[] };

function getSequence(component: Component): number {
  return Number(getText(component, 'sequence') ?? 0);
}

function getContentKey(component: Component): string {
  return `${getText(component, 'dtstart')}/${getText(component, 'summary')}`;
}

function groupEvents(components: readonly Component[]): EventGroup[] {
  const byUid = groupBy(components, (event) => getText(event, 'uid') || getContentKey(event));
  return [...byUid].flatMap(([uid, events]) => {
    events.sort((left, right) => getSequence(left) - getSequence(right));
    const overrides = events.filter((event) => event.hasProperty('recurrence-id'));
    const revisions = events.filter((event) => !event.hasProperty('recurrence-id'));
    const latest = revisions.at(-1);
    // An invitation to one occurrence arrives without its series.
    if (!latest) {
      return overrides.map((main) => ({
        key: `${uid}/${getText(main, 'recurrence-id')}`,
        main,
        overrides: [],
      }));
    }
    // A higher SEQUENCE supersedes a lower one. Equal ones are distinct events that share a UID.
    const current = revisions.filter((event) => getSequence(event) === getSequence(latest));
    const distinct = [...new Map(current.map((event) => [getContentKey(event), event]))];
    return distinct.map(([contentKey, main], index) =>
      index === 0
        ? { key: uid, main, overrides }
        : { key: `${uid}/${contentKey}`, main, overrides: [] },
    );
  });
}

function readOverrides(
  { main, overrides }: EventGroup,
  event: SourceEvent,
  zones: Zones,
  adaptations: Adaptations,
): SourceSeries['overrides'] {
  const byDate: SourceSeries['overrides'] = new Map();
  for (const time of readTimes(main, 'rdate', zones, adaptations)) {
    const date = getSeriesDate(time, event.start);
    const keepsTime = time.isDate || event.start.isDate;
    byDate.set(date, keepsTime ? moveEvent(event, date) : { ...event, start: time });
  }
  for (const time of readTimes(main, 'exdate', zones, adaptations)) {
    byDate.set(getSeriesDate(time, event.start), null);
  }
  for (const override of overrides) {
    const [time] = readTimes(override, 'recurrence-id', zones, adaptations);
    if (!time) {
      adaptations.add('A change to one of its dates couldn’t be read.');
      continue;
    }
    if (listProperties(override, 'recurrence-id')[0]?.[1].range) {
      adaptations.add('A change to “this and following” dates applies to the first of them only.');
    }
    const replacement = isCancelled(override)
      ? null
      : readEvent(override, zones, adaptations, main);
    byDate.set(getSeriesDate(time, event.start), replacement);
  }
  return byDate;
}

function planEvent(group: EventGroup, context: EventContext): PlanItem {
  const { zones, existingRows, today } = context;
  const adaptations: Adaptations = new Set();
  const event = readEvent(group.main, zones, adaptations);
  const label = {
    table: 'events' as const,
    title:
      event?.details.title ?? (toSingleLine(getText(group.main, 'summary') ?? '') || 'Untitled'),
    date: event && getWallDate(toZone(event.start, zones.device)),
  };
  if (!event) return skipItem(label, 'It has no start date that can be read.');
  if (isCancelled(group.main)) return skipItem(label, 'It was cancelled.');

  // An export from this account uses row ids as UIDs.
  const id = existingRows.has(group.key)
    ? group.key
    : deriveId(context.userId, `event:${group.key}`);
  const rule = readRule(group.main, event.start, adaptations);
  const overrides = readOverrides(group, event, zones, adaptations);
  const rows = buildEventRows(
    { id, event, rule, overrides },
    { deviceZone: zones.device, today },
    adaptations,
  );
  const [mainRow] = rows;
  if (!mainRow) return skipItem(label, 'It was cancelled.');

  const schedule = {
    startTime: mainRow.start_time,
    endTime: mainRow.end_time,
    rrule: mainRow.rrule,
  };
  // A cancelled occurrence has no content that could differ.
  const inputs = rows.filter((row) => !(row.cancelled && existingRows.get(row.id)?.cancelled));
  const item = planItem({ ...label, date: mainRow.date, schedule }, inputs, adaptations, context);
  if (item.outcome !== 'changed' || id === group.key) return item;

  // An event that no longer runs past midnight loses the segments of its earlier import.
  const deletions = Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) => getSegmentId(id, index))
    .filter((rowId) => existingRows.has(rowId) && !rows.some((row) => row.id === rowId))
    .map((rowId) => deleteRow('events', rowId));
  return { ...item, mutations: [...item.mutations, ...deletions] };
}

function skipBlock({ name, text }: Block): PlanItem {
  const title = /^SUMMARY[^:\n]*:(.+)/im.exec(text)?.[1] ?? 'Untitled';
  const reason =
    name === 'vjournal' ? 'Journal entries aren’t imported.' : 'This part of the file is damaged.';
  return skipItem({ table: name === 'vtodo' ? 'todos' : 'events', title, date: null }, reason);
}

export function* planCalendar(text: string, context: ImportContext): Task<ImportPlan> {
  const blocks = splitCalendar(text);
  assertItemCount(blocks.length);
  const parsed = yield* runSubtask(0, 0.35, mapItems(blocks, parseBlock));
  const components = groupBy(
    parsed.filter((component) => component !== null),
    ({ name }) => name,
  );
  const skippedItems = blocks
    .filter(({ name }, index) => name === 'vjournal' || (name !== 'vtimezone' && !parsed[index]))
    .map(skipBlock);

  const zones = createZones(components.get('vtimezone') ?? [], context.timeZone);
  const eventContext = {
    ...context,
    zones,
    existingRows: indexRows<'events'>(context.rows.events),
  };
  const groups = groupEvents(components.get('vevent') ?? []);
  const eventItems = yield* runSubtask(
    0.35,
    0.96,
    mapItems(groups, (group) => planEvent(group, eventContext)),
  );
  const todos = yield* runSubtask(
    0.96,
    0.98,
    mapItems(components.get('vtodo') ?? [], (todo) => readTodo(todo, zones)),
  );
  const todoItems = yield* runSubtask(0.98, 1, planTodos(todos, context));

  const items = [...eventItems, ...todoItems, ...skippedItems];
  if (items.length === 0) throw new ImportError('This calendar has no events in it.');
  return { format: 'icalendar', items, notices: [], ambiguousDate: null };
}
