import type { ImportSource } from './importSources';
import { createSnapshot } from './snapshots';
import { mapItems, runSubtask, type Task } from './task';
import type { PlanContext } from './types';
import { groupBy } from '../collections';

// In a file without ids the date is part of an item's key, so rescheduling changes that key.

export type FileItem = { key: string; title: string; releasedKeys?: string[] };

type MatchRequest = {
  table: 'todos' | 'events';
  items: readonly FileItem[];
  canReschedule: (source: ImportSource) => boolean;
};

/** Two unrelated files can have one item in common by coincidence. */
const MIN_SHARED_ITEM_COUNT = 2;

/**
 * The imports of which the file is a later copy, each with the sources that the file lacks. The
 * sources of an import and of its later copies have the same `created_at`.
 */
function listEarlierImports(sharedSources: readonly ImportSource[], { rows }: PlanContext) {
  const sharedIds = new Set(sharedSources.map(({ target_id }) => target_id));
  // The source of a list has no title digest.
  const itemSources = rows.import_sources.filter(
    (source) => source.kind === 'item' && getTitleDigest(source) !== undefined,
  );
  return [...groupBy(itemSources, ({ created_at }) => created_at)].flatMap(([stamp, sources]) => {
    const missingSources = sources.filter(({ target_id }) => !sharedIds.has(target_id));
    const sharedCount = sources.length - missingSources.length;
    const sharesAllOthers = sharedCount > 0 && missingSources.length <= 1;
    return sharesAllOthers || sharedCount >= MIN_SHARED_ITEM_COUNT ? { stamp, missingSources } : [];
  });
}

function getTitleDigest({ snapshots, target_id }: ImportSource): string | undefined {
  return snapshots[target_id]?.title;
}

/**
 * Reassigns a source that the file lacks to an unknown item with the same title, if both are the
 * only ones with that title. Must precede the planning of `items`.
 */
export function* matchRescheduledItems(
  { table, items, canReschedule }: MatchRequest,
  context: PlanContext,
): Task<void> {
  const { account } = context;
  const lookup = mapItems(items, ({ key }) => account.findSource(key) ?? []);
  const earlierImports = listEarlierImports((yield* runSubtask(0, 0.5, lookup)).flat(), context);
  if (!earlierImports[0]) return;
  account.earlierImportStamp = earlierImports[0].stamp;

  const missingSources = earlierImports.flatMap((earlierImport) => earlierImport.missingSources);
  const sourcesByTitle = groupBy(missingSources, getTitleDigest);
  const unknownItems = items.filter(({ key }) => !account.findSource(key));
  const itemGroups = [...groupBy(unknownItems, ({ title }) => title).values()];
  const matching = mapItems(itemGroups, ([item, ...otherItems]) => {
    if (!item || otherItems.length > 0) return;
    const titleDigest = createSnapshot(table, { title: item.title }).title;
    const [source, ...otherSources] = sourcesByTitle.get(titleDigest) ?? [];
    if (!source || otherSources.length > 0 || !canReschedule(source)) return;
    if (account.findItemId(table, item.key, item.releasedKeys)) return;
    account.reassignSource(source, item.key);
  });
  yield* runSubtask(0.5, 1, matching);
}
