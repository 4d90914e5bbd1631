import { dequal } from 'dequal/lite';

import { hashText } from './diaryVersions';
import { mergeLines, mergeSequences, splitLines, uniteSequences } from './mergeSequences';
import { isNewerWrite, raiseStamps, UNWRITTEN_STAMP } from './stamps';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { getMergeKind } from '../records/tables';
import type { TableName } from '../records/types';
import { compareStrings } from '../text/text';

const MAX_REMOVED_ITEM_STAMPS = 100;
const MAX_LINE_STAMPS = 100;

export type Fields = Record<string, unknown>;

type Versions<Value> = {
  /** What the writer of `incoming` started from. */
  base: Value;
  current: Value;
  incoming: Value;
};

type Item = Fields & { id: Id };

/** By property. The stamp of `id` is that of the item's addition or removal. */
type PropertyStamps = Record<string, Instant>;

export type ItemStamps = Record<Id, PropertyStamps>;

/** By digest: the stamps of the lines that were added last. */
export type LineStamps = Record<string, Instant>;

type MergeStamps = {
  incomingStamp: Instant;
  getCurrentStamp: (field: string) => Instant;
  itemStamps?: ItemStamps;
  lineStamps?: LineStamps;
};

/** Merges those of `fields` that have a merge kind and a base value. */
export function mergeValues(
  table: TableName,
  fields: readonly string[],
  { base, current, incoming }: Versions<Fields>,
  stamps: MergeStamps,
): { values: Fields; itemStamps?: ItemStamps; lineStamps?: LineStamps } {
  const values: Fields = {};
  let { itemStamps, lineStamps } = stamps;
  for (const field of fields.filter((name) => Object.hasOwn(base, name))) {
    const versions = { base: base[field], current: current[field], incoming: incoming[field] };
    const kind = getMergeKind(table, field);
    if (kind === 'lines') {
      const texts = versions as Versions<string | null>;
      values[field] = mergeText(texts, stamps.getCurrentStamp(field), stamps);
      lineStamps = stampAddedLines(texts, stamps.incomingStamp, lineStamps);
    } else if (kind === 'items') {
      const merged = mergeItems(versions as Versions<Item[]>, stamps.incomingStamp, itemStamps);
      values[field] = merged.items;
      itemStamps = merged.itemStamps;
    }
  }
  return { values, itemStamps, lineStamps };
}

/** `patch`, which was made against `base`, as the newest change to `current`. */
export function rebasePatch(
  table: TableName,
  { base, current, incoming: patch }: Versions<Fields>,
  stamp: Instant,
): Fields {
  const { values } = mergeValues(
    table,
    Object.keys(patch),
    { base, current, incoming: patch },
    { incomingStamp: stamp, getCurrentStamp: () => UNWRITTEN_STAMP },
  );
  return { ...patch, ...values };
}

/** Lines that several devices added in one place go oldest first. */
function mergeText(
  { base, current, incoming }: Versions<string | null>,
  currentStamp: Instant,
  { incomingStamp, lineStamps }: MergeStamps,
): string | null {
  if (current === base || current === incoming) return incoming;
  if (incoming === base) return current;
  const isIncomingNewer = isNewerWrite(
    { stamp: incomingStamp, value: incoming },
    { stamp: currentStamp, value: current },
  );
  if (isIncomingNewer) return mergeLines(base ?? '', current ?? '', incoming ?? '') || null;

  const isOlder = (line: string) => (lineStamps?.[hashText(line)] ?? currentStamp) < incomingStamp;
  function insertAfterOlderLines(added: string[], stored: string[]): string[] {
    const olderLines = stored.slice(0, stored.findLastIndex(isOlder) + 1);
    return uniteSequences(uniteSequences(olderLines, added), stored);
  }
  return mergeLines(base ?? '', incoming ?? '', current ?? '', insertAfterOlderLines) || null;
}

function stampAddedLines(
  { base, incoming }: Versions<string | null>,
  stamp: Instant,
  lineStamps: LineStamps = {},
): LineStamps {
  const baseLines = new Set(splitLines(base ?? ''));
  const addedEntries = splitLines(incoming ?? '')
    .filter((line) => line !== '' && !baseLines.has(line))
    .slice(-MAX_LINE_STAMPS)
    .map((line) => [hashText(line), stamp]);
  return Object.fromEntries(
    [...Object.entries(lineStamps), ...addedEntries].slice(-MAX_LINE_STAMPS),
  );
}

function mergeItems(versions: Versions<Item[]>, stamp: Instant, currentStamps?: ItemStamps) {
  const base = indexItems(versions.base);
  const current = indexItems(versions.current);
  const incoming = indexItems(versions.incoming);

  const itemStamps = { ...currentStamps };
  const items = new Map<Id, Item | undefined>(current);
  for (const id of new Set([...base.keys(), ...incoming.keys()])) {
    const item = { base: base.get(id), current: current.get(id), incoming: incoming.get(id) };
    if (dequal(item.base, item.incoming)) continue;
    const stamps = itemStamps[id] ?? {};
    items.set(id, mergeItem(item, stamp, stamps));
    itemStamps[id] = raiseStamps(stamps, listWrittenProperties(item), stamp);
  }

  const getAddedAt = (id: Id) => itemStamps[id]?.id ?? UNWRITTEN_STAMP;
  const orderedIds = mergeSequences(
    [...base.keys()],
    [...current.keys()],
    [...incoming.keys()],
    (left, right) => interleaveByStamp(left, right, getAddedAt),
  );
  // An item that an edit saved from removal has lost its position, and goes last.
  const ids = new Set([...orderedIds, ...[...items.keys()].sort()]);

  const removedIds = Object.keys(itemStamps).filter((id) => !items.get(id));
  for (const id of removedIds.slice(0, -MAX_REMOVED_ITEM_STAMPS)) delete itemStamps[id];
  return { items: [...ids].flatMap((id) => items.get(id) ?? []), itemStamps };
}

function indexItems(items: readonly Item[]): Map<Id, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function interleaveByStamp(left: Id[], right: Id[], getStamp: (id: Id) => Instant): Id[] {
  const ids = uniteSequences(left, right);
  if (left.length === 0 || right.length === 0) return ids;
  return ids.sort((first, second) => compareStrings(getStamp(first), getStamp(second)));
}

/** A new item writes only what it sets, so that an unticked copy of it does not undo a tick. */
function listWrittenProperties({ base, incoming }: Versions<Item | undefined>): string[] {
  if (!incoming) return ['id'];
  return Object.keys(incoming).filter((name) =>
    base ? base[name] !== incoming[name] : Boolean(incoming[name]),
  );
}

/** The newest write wins each property. Between an edit and a removal, the newer wins the item. */
function mergeItem(
  versions: Versions<Item | undefined>,
  stamp: Instant,
  stamps: PropertyStamps,
): Item | undefined {
  const { current, incoming } = versions;
  if (!incoming) return Object.values(stamps).some((other) => other > stamp) ? current : undefined;
  if (!current) return stamp > (stamps.id ?? UNWRITTEN_STAMP) ? incoming : undefined;

  const item = { ...current };
  for (const name of listWrittenProperties(versions)) {
    const stored = { stamp: stamps[name] ?? UNWRITTEN_STAMP, value: current[name] };
    if (isNewerWrite({ stamp, value: incoming[name] }, stored)) item[name] = incoming[name];
  }
  return item;
}
