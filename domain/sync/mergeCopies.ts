import { isDiaryEntry, mergeVersionsOfCopies } from './diaryVersions';
import { mergeItemCopies, mergeItemStamps, type ItemsCopy } from './mergeItems';
import { mergeLineStamps, mergeTextCopies, type TextCopy } from './mergeText';
import type { Fields } from './mergeValues';
import { getBaseRow } from './ops';
import type { UpsertOp } from './protocol';
import { canRetract } from './retractions';
import { backdateHeldValues, stampInsertion } from './rowStamps';
import { clearSkippedTicks } from './skippedTicks';
import {
  getFieldStamp,
  getGroupStamp,
  getLaterStamp,
  isNewerWrite,
  UNWRITTEN_STAMP,
  type RowStamps,
} from './stamps';
import {
  expandFieldGroups,
  getMergeKind,
  getTableDefinition,
  listParentLinks,
  pickFields,
} from '../records/tables';
import type { DiaryEntry, Row, TableName } from '../records/types';

/** One version of a row, from the server or from a device. */
export type RowCopy = { row: Row; stamps: RowStamps };

/**
 * Merges two versions of one row by their stamps, so a value that a copy merely held overwrites no
 * newer one. The result can exceed a limit of its schema.
 */
export function mergeCopies(table: TableName, stored: RowCopy, incoming: RowCopy): RowCopy {
  if (precedesReset(incoming, stored)) return stored;
  if (precedesReset(stored, incoming)) return incoming;

  const left = { ...stored, stamps: backdateHeldValues(stored.stamps, incoming.stamps) };
  const right = { ...incoming, stamps: backdateHeldValues(incoming.stamps, stored.stamps) };
  const [primary, secondary] = takesPrecedence(left, right) ? [left, right] : [right, left];
  const entries = Object.keys(primary.row).map((field) => [
    field,
    mergeField(table, field, primary, secondary),
  ]);
  const updated_at = getLaterStamp(stored.row.updated_at, incoming.row.updated_at);
  const stamps = mergeRowStamps(primary.row, primary.stamps, secondary.stamps);
  const links = { ...pickLinks(table, secondary, stamps), ...pickLinks(table, primary, stamps) };
  const row: Row = { ...Object.fromEntries(entries), ...links, updated_at };
  Object.assign(row, getTableDefinition(table).getDerivedValues?.(row, [stored.row, incoming.row]));
  if (isDiaryEntry(row)) {
    row.other_versions = mergeVersionsOfCopies(
      toDiaryCopy(stored),
      toDiaryCopy(incoming),
      row.body,
    );
  }
  return { row: clearSkippedTicks(row, stamps), stamps };
}

/** Merges the initial values of another creation of the row, without those that its user set. */
export function mergeInitialValues(
  stored: RowCopy,
  creation: Pick<UpsertOp, 'table' | 'payload' | 'base'>,
): RowCopy {
  const { table, payload } = creation;
  const stamps = stampInsertion(table, payload);
  return mergeCopies(table, stored, { row: getBaseRow(creation), stamps });
}

/** Whether `copy` is of a deleted row whose id `other` has used again. An edited round stays. */
function precedesReset(copy: RowCopy, other: RowCopy): boolean {
  const { reset_stamp = UNWRITTEN_STAMP } = other.stamps;
  return copy.row.updated_at < reset_stamp && canRetract(copy.row);
}

/**
 * Of all creations of one row, the earliest supplies the fields that nobody has written. Those that
 * edit an inherited text take precedence, so that it keeps the lines that its writer saw.
 */
function takesPrecedence({ row, stamps }: RowCopy, other: RowCopy): boolean {
  const { creation_stamp, creation_edits_text = false } = stamps;
  const { creation_stamp: otherStamp, creation_edits_text: otherEditsText = false } = other.stamps;
  if (creation_stamp === undefined || otherStamp === undefined) return creation_stamp !== undefined;
  if (creation_edits_text !== otherEditsText) return creation_edits_text;
  return isNewerWrite(
    { stamp: otherStamp, value: other.row },
    { stamp: creation_stamp, value: row },
  );
}

function mergeField(table: TableName, field: string, primary: RowCopy, secondary: RowCopy) {
  const value = (primary.row as Fields)[field];
  if (value === (secondary.row as Fields)[field]) return value;

  const left = pickField(table, field, primary);
  const right = pickField(table, field, secondary);
  const kind = getMergeKind(table, field);
  const { stamp, creation_stamp, creation_edits_text } = secondary.stamps;
  if (right.stamp === UNWRITTEN_STAMP && !(kind && creation_edits_text)) return left.value;
  if (!kind) return isNewerWrite(right.write, left.write) ? right.value : left.value;

  const isSameCreation = creation_stamp === primary.stamps.creation_stamp;
  if (isSameCreation && left.stamp === UNWRITTEN_STAMP) return right.value;
  // Like its unwritten fields, the unwritten lines and items of `secondary` yield to `primary`.
  const dropsUnstamped = !isSameCreation && !creation_edits_text && stamp === UNWRITTEN_STAMP;
  return kind === 'lines'
    ? mergeTextCopies(left as TextCopy, { ...(right as TextCopy), dropsUnstamped })
    : mergeItemCopies(left as ItemsCopy, { ...(right as ItemsCopy), dropsUnstamped });
}

function pickField(table: TableName, field: string, { row, stamps }: RowCopy) {
  const stamp = getGroupStamp(table, stamps, field);
  return {
    value: (row as Fields)[field],
    stamp,
    write: { stamp, value: pickFields(row, expandFieldGroups(table, [field]).sort()) },
    lineStamps: stamps.line_stamps,
    itemStamps: stamps.item_stamps,
  };
}

/** The links of `copy` that no write has replaced. Another copy can lack one after a delete. */
function pickLinks(table: TableName, { row, stamps }: RowCopy, merged: RowStamps): Fields {
  const isFromMergedCreation = stamps.creation_stamp === merged.creation_stamp;
  const fields = listParentLinks(table, row)
    .filter(({ onDelete }) => onDelete === 'unlink')
    .map(({ field }) => field)
    .filter((field) => getFieldStamp(stamps, field) === getFieldStamp(merged, field))
    .filter((field) => isFromMergedCreation || getFieldStamp(stamps, field) !== UNWRITTEN_STAMP);
  return pickFields(row, fields);
}

function toDiaryCopy({ row, stamps }: RowCopy) {
  return { entry: row as DiaryEntry, textStamps: stamps.line_stamps };
}

function mergeRowStamps(row: Row, primary: RowStamps, secondary: RowStamps): RowStamps {
  const fieldStamps = Object.keys({ ...primary.field_stamps, ...secondary.field_stamps })
    .filter((field) => Object.hasOwn(row, field))
    .map((field) => [
      field,
      getLaterStamp(getFieldStamp(primary, field), getFieldStamp(secondary, field)),
    ]);
  const findLatestStamp = (key: 'reset_stamp' | 'skip_stamp') =>
    [primary, secondary]
      .flatMap((stamps) => stamps[key] ?? [])
      .sort()
      .at(-1);
  return {
    creation_stamp: primary.creation_stamp,
    creation_edits_text: primary.creation_edits_text,
    stamp: getLaterStamp(primary.stamp, secondary.stamp),
    field_stamps: Object.fromEntries(fieldStamps),
    item_stamps: mergeItemStamps(primary.item_stamps, secondary.item_stamps),
    line_stamps: mergeLineStamps(primary.line_stamps, secondary.line_stamps),
    reset_stamp: findLatestStamp('reset_stamp'),
    skip_stamp: findLatestStamp('skip_stamp'),
  };
}
