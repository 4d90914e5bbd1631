import { groupBy } from '../collections';
import type { Id } from '../records/ids';
import type { Row } from '../records/types';
import type { Fields } from '../sync/mergeValues';

// A restore by release 1.0.0 replaced ids, so what it had imported is found only by its content.

/** An item of a file for which the account has no row. */
export type UnmatchedItem = { key: string; content: Fields };

const IDENTIFYING_FIELDS = ['title', 'date', 'due_date', 'start_time', 'location'];

export function getContentKey(content: Fields, ignoredField?: string): string {
  return IDENTIFYING_FIELDS.map((field) => (field === ignoredField ? '' : content[field])).join(
    '\n',
  );
}

/** Pairs an item's key with a row's id if at most one field differs and the match is unique. */
export function pairEditedRows(items: readonly UnmatchedItem[], rows: readonly Row[]) {
  const idsByKey = new Map<string, Id>();
  const pairedIds = new Set<Id>();
  for (const field of IDENTIFYING_FIELDS) {
    const rowGroups = groupBy(rows, (row) => getContentKey(row, field));
    const itemGroups = groupBy(items, ({ content }) => getContentKey(content, field));
    for (const [contentKey, [item, ...otherItems]] of itemGroups) {
      const [row, ...otherRows] = rowGroups.get(contentKey) ?? [];
      const isAmbiguous = contentKey.trim() === '' || otherItems.length + otherRows.length > 0;
      if (!item || !row || isAmbiguous || idsByKey.has(item.key) || pairedIds.has(row.id)) continue;
      idsByKey.set(item.key, row.id);
      pairedIds.add(row.id);
    }
  }
  return idsByKey;
}
