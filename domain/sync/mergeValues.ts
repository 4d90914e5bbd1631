import { mergeItems } from './mergeItems';
import type { Versions } from './mergeSequences';
import { mergeTextEdit, restoresLine, stampLines } from './mergeText';
import { getFieldStamp, UNWRITTEN_STAMP, type RowStamps } from './stamps';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { getMergeKind, getTableDefinition } from '../records/tables';
import type { TableName } from '../records/types';

export type Fields = Record<string, unknown>;

type PartStamps = Pick<RowStamps, 'item_stamps' | 'line_stamps'>;

/** Merges those of `fields` that have a merge kind and a base value. `stamp` is that of `incoming`. */
export function mergeValues(
  table: TableName,
  fields: readonly string[],
  { base, current, incoming }: Versions<Fields>,
  stamp: Instant,
  currentStamps: RowStamps,
): { values: Fields; partStamps: PartStamps } {
  const values: Fields = {};
  let { item_stamps, line_stamps } = currentStamps;
  for (const field of fields.filter((name) => Object.hasOwn(base, name))) {
    const versions = { base: base[field], current: current[field], incoming: incoming[field] };
    const kind = getMergeKind(table, field);
    if (kind === 'lines') {
      const texts = versions as Versions<string | null>;
      values[field] = mergeTextEdit(texts, stamp, {
        value: texts.current,
        stamp: getFieldStamp(currentStamps, field),
        lineStamps: line_stamps,
      });
      line_stamps = stampLines(texts, stamp, line_stamps);
    } else if (kind === 'items') {
      const merged = mergeItems(versions as Versions<{ id: Id }[]>, stamp, item_stamps);
      values[field] = merged.items;
      item_stamps = merged.itemStamps;
    }
  }
  const derivedValues = getTableDefinition(table).getDerivedValues?.(values, [current, incoming]);
  return { values: { ...values, ...derivedValues }, partStamps: { item_stamps, line_stamps } };
}

/** `versions.incoming`, a patch that was made against `base`, as the newest change to `current`. */
export function rebasePatch(table: TableName, versions: Versions<Fields>, stamp: Instant): Fields {
  const fields = Object.keys(versions.incoming);
  const { values } = mergeValues(table, fields, versions, stamp, { stamp: UNWRITTEN_STAMP });
  return { ...versions.incoming, ...values };
}

/**
 * Whether one edit of `field` from `base` to `incoming` writes all that two edits through `current`
 * do. A step that was ticked and unticked counts as written, and so does a line that was put back.
 */
export function canCombineEdits(
  table: TableName,
  field: string,
  { base, current, incoming }: Versions<Fields>,
): boolean {
  const kind = getMergeKind(table, field);
  if (kind !== 'lines') return kind === undefined;
  const getText = (fields: Fields) => fields[field] as string | null;
  return !restoresLine({ base: getText(base), incoming: getText(current) }, getText(incoming));
}
