import { dequal } from 'dequal/lite';

import { mergeSequences, uniteSequences, type Versions } from './mergeSequences';
import {
  getLatestStamp,
  isNewerWrite,
  keepLatestStamps,
  MAX_ITEM_STAMPS,
  MAX_PROPERTY_STAMPS,
  mergeStamps,
  raiseStamps,
  UNWRITTEN_STAMP,
  type ItemStamps,
  type Stamps,
} from './stamps';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { compareStrings } from '../text/text';

const MAX_REMOVED_ITEM_STAMPS = 100;

type Item = Record<string, unknown> & { id: Id };

export type ItemsCopy = {
  value: Item[];
  stamp: Instant;
  itemStamps?: ItemStamps;
  /** Whether an item without stamps stays only if the other copy has it too. */
  dropsUnstamped?: boolean;
};

export function mergeItems(versions: Versions<Item[]>, stamp: Instant, currentStamps?: ItemStamps) {
  const base = indexItems(versions.base);
  const current = indexItems(versions.current);
  const incoming = indexItems(versions.incoming);

  const itemStamps = { ...currentStamps };
  const items = new Map<Id, Item | undefined>(current);
  for (const id of new Set([...base.keys(), ...incoming.keys()])) {
    const item = { base: base.get(id), current: current.get(id), incoming: incoming.get(id) };
    if (dequal(item.base, item.incoming)) continue;
    const stamps = itemStamps[id] ?? {};
    const merged = mergeItem(item, stamp, stamps);
    items.set(id, merged);
    // An edit that is older than a removal stays removed, also if it arrives after the Undo.
    const isRemoved = !merged && !item.incoming;
    const properties = isRemoved ? Object.keys(item.base ?? {}) : listWrittenProperties(item);
    itemStamps[id] = raiseStamps(stamps, properties, stamp);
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
  stamps: Stamps,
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

/** Merges two copies of a list as `mergeItems` merges their edits, in the order of the newer copy. */
export function mergeItemCopies(left: ItemsCopy, right: ItemsCopy): Item[] {
  const [older, newer] = isNewerWrite(left, right) ? [right, left] : [left, right];
  const ids = new Set([...newer.value, ...older.value].map(({ id }) => id));
  return [...ids].flatMap((id) => mergeItemOfCopies(id, older, newer) ?? []);
}

function mergeItemOfCopies(id: Id, left: ItemsCopy, right: ItemsCopy): Item | undefined {
  const [leftItem, rightItem] = [left, right].map(({ value }) =>
    value.find((item) => item.id === id),
  );
  if (!rightItem) return mergeItemOfCopies(id, right, left);

  const getStamp = ({ itemStamps }: ItemsCopy, name: string) =>
    itemStamps?.[id]?.[name] ?? UNWRITTEN_STAMP;
  if (!leftItem) {
    const stamp = getLatestStamp(right.itemStamps?.[id]);
    if (right.dropsUnstamped && stamp === UNWRITTEN_STAMP) return undefined;
    return getStamp(left, 'id') > stamp ? undefined : rightItem;
  }
  const laterEntries = Object.entries(leftItem).filter(
    ([name]) => getStamp(left, name) > getStamp(right, name),
  );
  return { ...rightItem, ...Object.fromEntries(laterEntries) };
}

export function mergeItemStamps(left?: ItemStamps, right?: ItemStamps): ItemStamps | undefined {
  if (!left || !right) return left ?? right;
  const ids = Object.keys({ ...left, ...right }).slice(-MAX_ITEM_STAMPS);
  return Object.fromEntries(
    ids.map((id) => [id, keepLatestStamps(mergeStamps(left[id], right[id]), MAX_PROPERTY_STAMPS)]),
  );
}
