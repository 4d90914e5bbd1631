import * as z from 'zod/mini';

import type { DeleteOp, UpsertOp } from './protocol';
import type { RecordKey } from './syncRecord';
import { idField, instantField } from '../records/fields';
import type { Id } from '../records/ids';
import { expandFieldGroups, getTableDefinition, TABLE_NAMES } from '../records/tables';
import type { Row, TableName } from '../records/types';
import { parseFields, parseRow, type FieldErrors } from '../records/validation';

export type ValidUpsertOp = Omit<UpsertOp, 'created_at'> & {
  /** The fields that the op writes to an existing row. */
  fields: string[];
};

export type ValidDeleteOp = Omit<DeleteOp, 'created_at'>;

export type ValidOp = ValidUpsertOp | ValidDeleteOp;

/** `message` is written for users. */
export type OpResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Above every schema's own limit. It bounds the work spent on validating one op. */
const MAX_LIST_LENGTH = 200;
const MAX_OP_ID_LENGTH = 200;

const READ_ONLY_FIELDS = ['id', 'updated_at'];
const READ_ONLY_USER_FIELDS = [...READ_ONLY_FIELDS, 'email', 'created_at'];

const MALFORMED_MESSAGE = 'This change could not be read.';

const stringListField = z.custom<string[]>(
  (value) =>
    Array.isArray(value) && !isLongList(value) && value.every((item) => typeof item === 'string'),
  MALFORMED_MESSAGE,
);

const payloadField = z.custom<Record<string, unknown>>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    !Object.values(value).some(isLongList),
  MALFORMED_MESSAGE,
);

const deletePayloadSchema = z.object({ updated_at: instantField });

const opIdSchema = z.object({ id: z.string().check(z.maxLength(MAX_OP_ID_LENGTH)) });

const opTargetSchema = z.object({
  table: z.enum(TABLE_NAMES, 'The server does not know this kind of record.'),
  row_id: idField,
});

const opSchema = z.object(
  {
    ...opTargetSchema.shape,
    op: z.enum(['upsert', 'delete'], MALFORMED_MESSAGE),
    payload: payloadField,
    changed: z.nullish(stringListField),
    base_hashes: z.nullish(stringListField),
    import_id: z.nullish(idField),
  },
  MALFORMED_MESSAGE,
);

function isLongList(value: unknown): boolean {
  return Array.isArray(value) && value.length > MAX_LIST_LENGTH;
}

export function rejectOp(message: string): OpResult<never> {
  return { ok: false, message };
}

export function rejectFields(errors: FieldErrors): OpResult<never> {
  return rejectOp(Object.values(errors)[0] ?? MALFORMED_MESSAGE);
}

/** What a new diary entry leaves blank must not erase what another device wrote for that day. */
function listCarriedFields(payload: Record<string, unknown>, isNewDiaryEntry: boolean): string[] {
  const fields = Object.keys(payload);
  return isNewDiaryEntry ? fields.filter((field) => (payload[field] ?? '') !== '') : fields;
}

function listWritableFields(table: TableName, row: Row, fields: readonly string[]): string[] {
  const readOnlyFields = table === 'users' ? READ_ONLY_USER_FIELDS : READ_ONLY_FIELDS;
  return fields.filter((field) => Object.hasOwn(row, field) && !readOnlyFields.includes(field));
}

/** The id under which a possibly invalid op is reported; empty if it has no usable id. */
export function getOpId(input: unknown): string {
  return opIdSchema.safeParse(input).data?.id ?? '';
}

/** The row that a possibly invalid op names. */
export function parseOpKey(input: unknown): RecordKey | undefined {
  const target = opTargetSchema.safeParse(input).data;
  return target && { table: target.table, id: target.row_id };
}

/** Validates and normalizes one op that `userId` pushed. */
export function parseOp(input: unknown, userId: Id): OpResult<ValidOp> {
  const parsedOp = parseFields(opSchema, input);
  if (!parsedOp.ok) return rejectFields(parsedOp.errors);

  const { table, row_id, op, payload } = parsedOp.value;
  const changed = parsedOp.value.changed ?? undefined;
  const base_hashes = parsedOp.value.base_hashes ?? undefined;
  const import_id = parsedOp.value.import_id ?? undefined;
  const header = { id: getOpId(input), table, row_id, base_hashes, import_id };

  if (op === 'delete') {
    if (table === 'users') return rejectOp('An account can be deleted only in Settings.');
    const parsedPayload = parseFields(deletePayloadSchema, payload);
    if (!parsedPayload.ok) return rejectFields(parsedPayload.errors);
    return { ok: true, value: { ...header, op, payload: parsedPayload.value } };
  }

  const parsedRow = parseRow(table, 'id' in payload ? payload : { ...payload, id: row_id });
  if (!parsedRow.ok) return rejectFields(parsedRow.errors);

  const row = parsedRow.value;
  const requiredId = getTableDefinition(table).getRequiredId?.(row, userId) ?? row_id;
  if (row.id !== row_id || requiredId !== row_id) {
    return rejectOp('This change does not belong to the record that it names.');
  }
  const namedFields = changed
    ? expandFieldGroups(table, changed)
    : listCarriedFields(payload, base_hashes?.length === 0);
  const fields = listWritableFields(table, row, namedFields);
  return { ok: true, value: { ...header, op, payload: row, changed, fields } };
}
