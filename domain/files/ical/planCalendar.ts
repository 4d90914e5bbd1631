import { groupBy } from '../../collections';
import { deriveId, type Id } from '../../records/ids';
import { deleteRow } from '../../records/mutations';
import type { CalendarEvent } from '../../records/types';
import { isOccurrenceDate } from '../../recurrence/expand';
import { toSingleLine, type Adaptations } from '../fitText';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';
import { indexRows, planItem, skipItem, type RowIndex } from '../planItem';
import { planTodos } from '../planTodos';
import { mapItems, runSubtask, type Task } from '../task';
import { getWallDate } from '../timeZones';
import type { ImportContext, ImportPlan, PlanItem } from '../types';
import { buildEventRows, getSegmentId, type EventInput } from './buildEventRows';
import { getText, parseBlock, splitCalendar, type Block, type Component } from './components';
import { isCancelled, readEvent } from './readEvent';
import { readTodo } from './readTodo';
import { MAX_SEGMENT_COUNT } from './segments';
import { getPartId, readSeries, type EventGroup } from './sourceSeries';
import { createZones, toZone, type Zones } from './times';
import { listExportedRows } from './writeCalendar';

type EventContext = ImportContext & {
  zones: Zones;
  existingRows: RowIndex<'events'>;
  /** The rows that importing the account's own export would give. */
  exportedRows: RowIndex<'events'>;
  exceptionsBySeries: ReadonlyMap<Id | null, readonly CalendarEvent[]>;
};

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

/** The ids that the segments of every stored part of the event `id` can have. */
function listSegmentIds(id: Id, existingRows: RowIndex<'events'>): Id[] {
  const partIds: Id[] = [];
  for (let partId = id; existingRows.has(partId); partId = getPartId(id, partIds.length)) {
    partIds.push(partId);
  }
  return partIds.flatMap((partId) =>
    Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) => getSegmentId(partId, index)),
  );
}

/** The rows of an earlier import of the event `id` that `rows` leave without a date. */
function listObsoleteIds(id: Id, rows: readonly EventInput[], context: EventContext): Id[] {
  const exceptionIds = rows.flatMap(({ id: seriesId, rrule, date }) =>
    (context.exceptionsBySeries.get(seriesId) ?? [])
      .filter(
        ({ original_date }) =>
          !(rrule && original_date && isOccurrenceDate(rrule, date, original_date)),
      )
      .map((exception) => exception.id),
  );
  return [...listSegmentIds(id, context.existingRows), ...exceptionIds].filter(
    (rowId) => context.existingRows.has(rowId) && !rows.some((row) => row.id === rowId),
  );
}

function indexExportedRows(events: readonly CalendarEvent[]): RowIndex<'events'> {
  const rows = listExportedRows(events).map((row) =>
    row.series_id && row.original_date
      ? { ...row, id: deriveId(row.series_id, row.original_date) }
      : row,
  );
  return indexRows<'events'>(rows);
}

/** Whether the export writes the row `id` with other dates than it stores, as after a series move. */
function isReshapedByExport(id: Id, { existingRows, exceptionsBySeries }: EventContext): boolean {
  const row = existingRows.get(id);
  const hasRanges = exceptionsBySeries.get(id)?.some((override) => override.this_and_following);
  return Boolean(row?.series_id ?? row?.original_schedule ?? hasRanges);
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
  if (!event) return skipItem(label, 'It has no start date or length that can be read.');
  if (isCancelled(group.main)) return skipItem(label, 'It was cancelled.');

  // An export from this account uses row ids as UIDs.
  const id = existingRows.has(group.key)
    ? group.key
    : deriveId(context.userId, `event:${group.key}`);
  const rows = readSeries(id, group, event, zones, adaptations).flatMap((series) =>
    buildEventRows(series, { deviceZone: zones.device, today }, adaptations),
  );
  const [mainRow] = rows;
  if (!mainRow) return skipItem(label, 'It was cancelled.');

  const schedule = {
    startTime: mainRow.start_time,
    endTime: mainRow.end_time,
    rrule: mainRow.rrule,
  };
  const planAgainst = (knownRows: RowIndex<'events'>) =>
    planItem(
      { ...label, date: mainRow.date, schedule },
      // A cancelled occurrence has no content that could differ.
      rows.filter((row) => !(row.cancelled && knownRows.get(row.id)?.cancelled)),
      adaptations,
      { ...context, existingRows: knownRows },
    );
  if (id === group.key) {
    const exportedItem = planAgainst(context.exportedRows);
    if (exportedItem.outcome === 'unchanged') return exportedItem;
    if (isReshapedByExport(id, context)) {
      return skipItem(label, 'Its series has been changed here, so it stays as it is.');
    }
  }

  const item = planAgainst(existingRows);
  if (item.outcome !== 'changed' || id === group.key) return item;

  const deletions = listObsoleteIds(id, rows, context).map((rowId) => deleteRow('events', rowId));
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
    exportedRows: indexExportedRows(context.rows.events),
    exceptionsBySeries: groupBy(context.rows.events, (event) => event.series_id),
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
