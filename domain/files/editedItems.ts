import type { ImportSource } from './importSources';
import { createSnapshot, type Snapshot } from './snapshots';
import { mapItems, mapTasks, runSubtask, type Task } from './task';
import type { PlanContext } from './types';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import type { Fields } from '../sync/mergeValues';
import { foldText } from '../text/search';

// In a file without ids an item's key is its title and date, so an edit of either changes that key.

/** `fields` holds at least the item's schedule and note. */
export type FileItem = {
  key: string;
  title: string;
  fields: Fields;
  releasedKeys?: string[];
  createdAt?: Instant;
};

type MatchRequest = {
  table: 'todos' | 'events';
  items: readonly FileItem[];
  canReschedule: (source: ImportSource) => boolean;
};

/** Two unrelated files can have one item in common by coincidence. */
const MIN_SHARED_ITEM_COUNT = 2;

/** Two unrelated titles can have one word in common by coincidence. */
const MIN_SHARED_WORD_COUNT = 2;

/** Bounds the comparisons for one item, since all undated items have the same schedule. */
const MAX_RENAME_CANDIDATES = 100;

/**
 * The imports of which the file is a later copy, each with the sources that the file lacks. The
 * sources of an import and of its later copies have the same `created_at`.
 */
function listEarlierImports(sharedSources: readonly ImportSource[], { rows }: PlanContext) {
  const sharedIds = new Set(sharedSources.map(({ target_id }) => target_id));
  // The source of a list has no title digest.
  const itemSources = rows.import_sources.filter(
    (source) => source.kind === 'item' && getSnapshot(source).title !== undefined,
  );
  return [...groupBy(itemSources, ({ created_at }) => created_at)].flatMap(([stamp, sources]) => {
    const missingSources = sources.filter(({ target_id }) => !sharedIds.has(target_id));
    const sharedCount = sources.length - missingSources.length;
    const sharesAllOthers = sharedCount > 0 && missingSources.length <= 1;
    return sharesAllOthers || sharedCount >= MIN_SHARED_ITEM_COUNT ? { stamp, missingSources } : [];
  });
}

function getSnapshot({ snapshots, target_id }: ImportSource): Snapshot {
  return snapshots[target_id] ?? {};
}

/** Leaves out the date of a repeating to-do, which depends on the day of the import. */
function getScheduleKey({ rrule, due_date, due_time, date, start_time }: Snapshot): string {
  return [rrule ?? due_date ?? date, due_time ?? start_time].join();
}

function listWords(title: string): string[] {
  return foldText(title)
    .split(/[\s.,:;!?()"“”–—-]+/)
    .filter(Boolean);
}

/** Whether the titles differ only in case, accents and punctuation, or one only adds words. */
function areSimilarTitles(leftTitle: string, rightTitle: string): boolean {
  const [left, right] = [listWords(leftTitle), listWords(rightTitle)];
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  const sharedWords = longer.filter((word) => shorter.includes(word));
  if (shorter.length === 0 || sharedWords.join(' ') !== shorter.join(' ')) return false;
  return shorter.length === longer.length || shorter.length >= MIN_SHARED_WORD_COUNT;
}

/** Pairs a source with an item of the same title, if both are the only ones with that title. */
function* matchRescheduledItems(
  { table, items, canReschedule }: MatchRequest,
  sources: readonly ImportSource[],
  { account }: PlanContext,
): Task<void> {
  const sourcesByTitle = groupBy(sources, (source) => getSnapshot(source).title);
  const itemGroups = [...groupBy(items, ({ title }) => title).values()];
  yield* mapItems(itemGroups, ([item, ...otherItems]) => {
    if (!item || otherItems.length > 0) return;
    const titleDigest = createSnapshot(table, { title: item.title }).title;
    const [source, ...otherSources] = sourcesByTitle.get(titleDigest) ?? [];
    if (!source || otherSources.length > 0 || !canReschedule(source)) return;
    if (account.findItemId(table, item.key, item.releasedKeys)) return;
    account.reassignSource(source, item.key, 'rescheduled');
  });
}

/**
 * Pairs a source with an item that has the same schedule, and the same note or a similar title, if
 * neither matches another. A schedule alone is no evidence: a new item can replace a finished one.
 */
function* matchRenamedItems(
  { table, items }: MatchRequest,
  sources: readonly ImportSource[],
  { account }: PlanContext,
): Task<void> {
  const sourcesBySchedule = groupBy(sources, (source) => getScheduleKey(getSnapshot(source)));
  const pairsByItem = yield* mapItems(items, (item) => {
    const snapshot = createSnapshot(table, item.fields);
    const candidates = sourcesBySchedule.get(getScheduleKey(snapshot)) ?? [];
    if (candidates.length > MAX_RENAME_CANDIDATES) return [];
    return candidates.flatMap((source) => {
      const storedTitle = account.findRow(table, source.target_id)?.title ?? '';
      const hasSameNote = snapshot.note !== undefined && snapshot.note === getSnapshot(source).note;
      return hasSameNote || areSimilarTitles(storedTitle, item.title) ? { item, source } : [];
    });
  });

  const pairsBySource = groupBy(pairsByItem.flat(), ({ source }) => source);
  for (const [pair, ...otherPairs] of pairsByItem) {
    if (!pair || otherPairs.length > 0 || pairsBySource.get(pair.source)?.length !== 1) continue;
    if (account.findItemId(table, pair.item.key, pair.item.releasedKeys)) continue;
    const { title } = createSnapshot(table, { title: pair.item.title });
    const keyChange = title === getSnapshot(pair.source).title ? 'rescheduled' : 'renamed';
    account.reassignSource(pair.source, pair.item.key, keyChange);
  }
}

/** Pairs a source that the file lacks with an unknown to-do, if only these share a creation time. */
export function* matchByCreationTime(
  items: readonly FileItem[],
  { account, rows }: PlanContext,
): Task<void> {
  const lookup = mapItems(items, ({ key }) => account.findSource(key));
  const sources = yield* runSubtask(0, 0.5, lookup);
  const sharedSources = new Set(sources);
  const missingSources = rows.import_sources.filter((source) => !sharedSources.has(source));
  const sourcesByTime = groupBy(missingSources, (source) => getSnapshot(source).creation_time);
  const unknownItems = items.filter(({ createdAt }, index) => createdAt && !sources[index]);
  const itemGroups = [...groupBy(unknownItems, ({ createdAt }) => createdAt).values()];

  const matching = mapItems(itemGroups, ([item, ...otherItems]) => {
    const [source, ...otherSources] = sourcesByTime.get(item?.createdAt) ?? [];
    if (!item || !source || otherItems.length + otherSources.length > 0) return;
    if (!account.findItemId('todos', item.key)) account.reassignSource(source, item.key, 'renamed');
  });
  yield* runSubtask(0.5, 1, matching);
}

/** Reassigns sources that the file lacks to its unknown items. Must precede their planning. */
export function* matchEditedItems(request: MatchRequest, context: PlanContext): Task<void> {
  const { account } = context;
  const lookup = mapItems(request.items, ({ key }) => account.findSource(key) ?? []);
  const earlierImports = listEarlierImports((yield* runSubtask(0, 0.5, lookup)).flat(), context);
  if (!earlierImports[0]) return;
  account.earlierImportStamp = earlierImports[0].stamp;

  const missingSources = earlierImports.flatMap((earlierImport) => earlierImport.missingSources);
  const matching = mapTasks([matchRescheduledItems, matchRenamedItems], (matchItems) => {
    const matchedSources = new Set(request.items.map(({ key }) => account.findSource(key)));
    const items = request.items.filter(({ key }) => !account.findSource(key));
    const sources = missingSources.filter((source) => !matchedSources.has(source));
    return matchItems({ ...request, items }, sources, context);
  });
  yield* runSubtask(0.5, 1, matching);
}
