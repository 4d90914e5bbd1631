import { groupBy } from '../../collections';
import { formatList } from '../../text/text';
import { convertHtmlToText } from '../htmlText';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';
import { memoize } from '../memoize';
import { skipItem } from '../planItem';
import { planTodos } from '../planTodos';
import { mapItems, runSubtask, type Task } from '../task';
import type { ImportPlan, PlanContext, PlanItem } from '../types';
import { getText, parseBlock, splitCalendar, type Block, type Component } from './components';
import { groupEvents } from './eventGroups';
import { indexExportedRows, planEvent } from './planEvent';
import { readTodo } from './readTodo';
import { createZones } from './zones';

type CalendarTraits = {
  /** Its descriptions are plain text, whatever they look like. */
  isOwnExport: boolean;
  /** A cancellation message need not repeat the status in its components. */
  isCancellation: boolean;
};

/** The properties that hold a user's content, and for which Waylight has no field. */
const UNREAD_PROPERTIES: [name: string, noun: string][] = [
  ['attendee', 'guest lists'],
  ['attach', 'attachments'],
  ['categories', 'categories'],
  ['comment', 'comments'],
];

function readBlock(block: Block, traits: CalendarTraits): Component | null {
  const component = parseBlock(block);
  const description = component && getText(component, 'description');
  if (description && !traits.isOwnExport) {
    component.updatePropertyWithValue('description', convertHtmlToText(description));
  }
  if (traits.isCancellation) component?.updatePropertyWithValue('status', 'CANCELLED');
  return component;
}

function listUnreadNouns(component: Component): string[] {
  return UNREAD_PROPERTIES.filter(([name]) => component.hasProperty(name)).map(([, noun]) => noun);
}

function skipBlock({ name, text }: Block): PlanItem {
  const title = /^SUMMARY[^:\n]*:(.+)/im.exec(text)?.[1] ?? 'Untitled';
  const reason =
    name === 'vjournal' ? 'Journal entries aren’t imported.' : 'This part of the file is damaged.';
  return skipItem({ table: name === 'vtodo' ? 'todos' : 'events', title, date: null }, reason);
}

export function* planCalendar(text: string, context: PlanContext): Task<ImportPlan> {
  const { blocks, outline } = yield* runSubtask(0, 0.05, splitCalendar(text));
  assertItemCount(blocks.length);
  const traits = {
    isOwnExport: outline.includes('\nPRODID:-//Waylight//'),
    isCancellation: /^METHOD:CANCEL\b/im.test(outline) && !/^METHOD:(?!CANCEL)/im.test(outline),
  };
  const unreadNouns = new Set<string>();
  const reading = mapItems(blocks, (block) => {
    const component = readBlock(block, traits);
    for (const noun of component ? listUnreadNouns(component) : []) unreadNouns.add(noun);
    return component;
  });
  const parsed = yield* runSubtask(0.05, 0.35, reading);
  const components = groupBy(
    parsed.filter((component) => component !== null),
    ({ name }) => name,
  );
  const skippedItems = blocks
    .filter(({ name }, index) => name === 'vjournal' || (name !== 'vtimezone' && !parsed[index]))
    .map(skipBlock);

  const zones = createZones(components.get('vtimezone') ?? [], context.timeZone);
  const eventContext = { ...context, zones, indexExportedRows: memoize(indexExportedRows) };
  const groups = yield* runSubtask(0.35, 0.38, groupEvents(components.get('vevent') ?? []));
  const eventItems = yield* runSubtask(
    0.38,
    0.96,
    mapItems(groups, (group) => planEvent(group, eventContext)),
  );
  const todos = yield* runSubtask(
    0.96,
    0.98,
    mapItems(components.get('vtodo') ?? [], (todo) => readTodo(todo, zones)),
  );
  const todoItems = yield* runSubtask(0.98, 1, planTodos(todos, context));

  const items = [...eventItems.flat(), ...todoItems, ...skippedItems];
  if (items.length === 0) throw new ImportError('This calendar has no events in it.');
  const notices =
    unreadNouns.size > 0 ? [`The file’s ${formatList([...unreadNouns])} are left out.`] : [];
  return { format: 'icalendar', items, notices, ambiguousDate: null };
}
