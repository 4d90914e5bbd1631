import { mergeValues, type Fields } from './mergeValues';
import { getCreationEdit } from './ops';
import {
  getEarlierStamp,
  getFieldStamp,
  UNWRITTEN_STAMP,
  type RowStamps,
  type Stamps,
} from './stamps';
import type { Instant } from '../dates/instant';
import { isDerivedId } from '../records/ids';
import {
  getMergeKind,
  getParentId,
  getTableDefinition,
  listChangedFields,
  listForeignKeys,
} from '../records/tables';
import type { Row, TableName } from '../records/types';

type Edit = { before: Fields; after: Fields; fields: readonly string[]; stamp: Instant };

/** `stamps` after `edit`, which replaces the values of its fields whatever their stamps are. */
export function stampEdit(
  table: TableName,
  stamps: RowStamps,
  { before, after, fields, stamp }: Edit,
): RowStamps {
  const versions = { base: before, current: before, incoming: after };
  const { partStamps } = mergeValues(table, fields, versions, stamp, stamps);
  const writtenStamps = Object.fromEntries(fields.map((field) => [field, stamp]));
  const field_stamps = { ...stamps.field_stamps, ...writtenStamps };
  return { ...stamps, ...partStamps, field_stamps };
}

/** The stamps of a generated row. No field counts as written, so any edit wins it. */
export function stampInsertion(table: TableName, row: Row): RowStamps {
  const initialRow = { ...row, ...getTableDefinition(table).getInitialValues?.(row) };
  const editsText = listChangedFields(table, initialRow, row).some(
    (field) => getMergeKind(table, field) === 'lines',
  );
  return {
    stamp: UNWRITTEN_STAMP,
    creation_stamp: row.updated_at,
    creation_edits_text: editsText || undefined,
  };
}

/**
 * The stamps of a copy that has none, on the assumption that it is as it was created. Another device
 * can have created a row with a derived id too, so its defaults must overwrite nothing.
 */
export function inferStamps(table: TableName, row: Row): RowStamps {
  const stamp = row.updated_at;
  if (!isDerivedId(row.id)) return { stamp };
  const { base: before, changed } = getCreationEdit(table, row);
  // A delete can have cleared a link that the row inherited.
  const emptyLinks = listForeignKeys(table).filter((link) => getParentId(row, link) === null);
  const fields = changed.filter((field) => !emptyLinks.some((link) => link.field === field));
  return stampEdit(table, stampInsertion(table, row), { before, after: row, fields, stamp });
}

/** `stamps`, or those inferred from `before`, after a write at `stamp` changed `before` to `after`. */
export function stampRowChange(
  table: TableName,
  stamps: RowStamps | undefined,
  { before, after, stamp }: { before: Row; after: Row; stamp: Instant },
  fields: readonly string[] = listChangedFields(table, before, after),
): RowStamps {
  return stampEdit(table, stamps ?? inferStamps(table, before), { before, after, fields, stamp });
}

export function clampRow(row: Row, maxStamp: Instant): Row {
  return row.updated_at > maxStamp ? { ...row, updated_at: maxStamp } : row;
}

export function clampRowStamps(stamps: RowStamps, maxStamp: Instant): RowStamps {
  return mapRowStamps(stamps, (stamp) => getEarlierStamp(stamp, maxStamp));
}

function getFirstStamp({ creation_stamp, stamp }: RowStamps): Instant {
  return creation_stamp ?? stamp;
}

/**
 * Inferred stamps date the whole of a copy from its last edit. If `other` records that edit, the
 * copy has merely held the fields that the edit left alone, so they date from the creation of `other`.
 */
export function backdateHeldValues(stamps: RowStamps, other: RowStamps): RowStamps {
  const firstStamp = getFirstStamp(stamps);
  const otherFirstStamp = getFirstStamp(other);
  const editedFields = Object.keys(other.field_stamps ?? {}).filter(
    (field) => getFieldStamp(other, field) === firstStamp,
  );
  if (firstStamp <= otherFirstStamp || editedFields.length === 0) return stamps;

  const backdated = mapRowStamps(stamps, (stamp) =>
    stamp === firstStamp ? otherFirstStamp : stamp,
  );
  const editedStamps = editedFields.map((field) => [field, getFieldStamp(stamps, field)]);
  return {
    ...backdated,
    field_stamps: { ...backdated.field_stamps, ...Object.fromEntries(editedStamps) },
    // The creation of `other` keeps its precedence.
    creation_stamp: stamps.creation_stamp,
    creation_edits_text: other.creation_edits_text && stamps.creation_edits_text,
  };
}

function mapRowStamps(stamps: RowStamps, mapStamp: (stamp: Instant) => Instant): RowStamps {
  const mapStamps = (values: Stamps) => mapValues(values, mapStamp);
  const { stamp, field_stamps, item_stamps, line_stamps, creation_stamp, reset_stamp } = stamps;
  return {
    ...stamps,
    stamp: mapStamp(stamp),
    field_stamps: field_stamps && mapStamps(field_stamps),
    item_stamps: item_stamps && mapValues(item_stamps, mapStamps),
    line_stamps: line_stamps && mapStamps(line_stamps),
    creation_stamp: creation_stamp && mapStamp(creation_stamp),
    reset_stamp: reset_stamp && mapStamp(reset_stamp),
    skip_stamp: stamps.skip_stamp && mapStamp(stamps.skip_stamp),
  };
}

function mapValues<Value>(source: Record<string, Value>, mapValue: (value: Value) => Value) {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, mapValue(value)]));
}
