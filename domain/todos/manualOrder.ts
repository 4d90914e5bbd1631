import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import type { Instant } from '../dates/instant';
import { updateRow, type Mutation } from '../records/mutations';
import type { Todo, TodoListRow } from '../records/types';
import { compareStrings } from '../text/text';

/** The upper bound leaves room for the id suffix within the schema's length limit. */
const SORT_KEY_PATTERN = /^[0-9A-Za-z]{2,900}$/;

/** In a fractional index, the head `q` declares an integer part of 17 digits, as in an instant. */
const INSTANT_KEY_HEAD = 'q';

type OrderedRow = Todo | TodoListRow;

const positionCache = new WeakMap<OrderedRow, string>();

function isValidSortKey(sortKey: string): boolean {
  if (!SORT_KEY_PATTERN.test(sortKey)) return false;
  try {
    // The library exports no validator; it throws on an invalid bound.
    generateKeyBetween(sortKey, null);
    return true;
  } catch {
    return false;
  }
}

function toInstantKey(instant: Instant): string {
  return INSTANT_KEY_HEAD + instant.replace(/\D/g, '');
}

/**
 * A valid fractional index that is unique to `row`. A null or malformed `sort_key` falls back to
 * `created_at`, and the id suffix separates duplicates, so there is a gap between any two rows.
 */
function getPosition(row: OrderedRow): string {
  const cached = positionCache.get(row);
  if (cached) return cached;

  const { sort_key: sortKey } = row;
  const base = sortKey && isValidSortKey(sortKey) ? sortKey : toInstantKey(row.created_at);
  // Leading zeros keep the suffix least significant; an index must not end in a zero.
  const position = `${base}000${row.id.replaceAll('-', '')}1`;
  positionCache.set(row, position);
  return position;
}

export function compareManualOrder(left: OrderedRow, right: OrderedRow): number {
  return compareStrings(getPosition(left), getPosition(right));
}

/** Ascending keys that append `count` to-dos created at `now` to the manual order. */
export function createSortKeys(now: Instant, count: number): string[] {
  return generateNKeysBetween(toInstantKey(now), null, count);
}

function createSortKeyBetween(
  previous: OrderedRow | undefined,
  next: OrderedRow | undefined,
): string {
  const upperBound = next ? getPosition(next) : null;
  let sortKey = generateKeyBetween(previous ? getPosition(previous) : null, upperBound);
  // A prefix of `upperBound` could exceed it once the id suffix is appended.
  while (upperBound?.startsWith(sortKey)) sortKey = generateKeyBetween(sortKey, upperBound);
  return sortKey;
}

/** Moves one of `rows`, which must be in manual order, and writes only that row. */
function reorderRow(
  table: 'todos' | 'todo_lists',
  rows: readonly OrderedRow[],
  fromIndex: number,
  toIndex: number,
): Mutation[] {
  const moved = rows[fromIndex];
  if (!moved || !rows[toIndex] || fromIndex === toIndex) return [];

  const others = rows.filter((row) => row !== moved);
  const sortKey = createSortKeyBetween(others[toIndex - 1], others[toIndex]);
  return [updateRow(table, moved.id, { sort_key: sortKey })];
}

export function reorderTodo(todos: readonly Todo[], fromIndex: number, toIndex: number) {
  return reorderRow('todos', todos, fromIndex, toIndex);
}

export function reorderList(lists: readonly TodoListRow[], fromIndex: number, toIndex: number) {
  return reorderRow('todo_lists', lists, fromIndex, toIndex);
}
