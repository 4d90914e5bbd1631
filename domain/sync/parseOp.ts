import * as z from 'zod/mini';

import { getCreationEdit } from './ops';
import { UPSERT_INTENTS, type DeleteOp, type TableRow, type UpsertOp } from './protocol';
import { MAX_ITEM_STAMPS, MAX_PROPERTY_STAMPS, UNWRITTEN_STAMP } from './stamps';
import type { RecordKey } from './syncRecord';
import { idField, instantField } from '../records/fields';
import type { Id } from '../records/ids';
import { ROUND_LINK_FIELDS } from '../records/schemas/todo';
import { getTableDefinition, listWrittenFields, pickFields, TABLE_NAMES } from '../records/tables';
import type { Row, TableName } from '../records/types';
import { parseFields, parseRow, type FieldErrors } from '../records/validation';

export type ValidUpsertOp = Omit<UpsertOp, 'created_at'> & {
  /** The fields that the op writes to an existing row. */
  fields: string[];
  /** The server made the op; see `buildImpliedCheckOps`. */
  is_implied?: boolean;
};

export type ValidDeleteOp = Omit<DeleteOp, 'created_at'>;

export type ValidOp = ValidUpsertOp | ValidDeleteOp;

/** `message` is written for users. Beside a value, it says why part of the op was left out. */
export type OpResult<Value> =
  { ok: true; value: Value; message?: string } | { ok: false; message: string };

/** Above every schema's own limit. It bounds the work spent on validating one op. */
const MAX_LIST_LENGTH = 2500;
const MAX_ANCESTOR_COUNT = 8;
const MAX_OP_ID_LENGTH = 200;
/** Above the field count of any table, and the line stamps of any row. */
const MAX_STAMP_COUNT = 200;

const READ_ONLY_FIELDS = ['id', 'updated_at', ...ROUND_LINK_FIELDS];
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

const creationSchema = z.object(
  { created_at: instantField, updated_at: instantField },
  MALFORMED_MESSAGE,
);

const opIdSchema = z.object({ id: z.string().check(z.maxLength(MAX_OP_ID_LENGTH)) });

const tableField = z.enum(TABLE_NAMES, 'The server does not know this kind of record.');

const opTargetSchema = z.object({ table: tableField, row_id: idField });

const ancestorsField = z.pipe(
  z.custom<unknown>(
    (value) => Array.isArray(value) && value.length <= MAX_ANCESTOR_COUNT,
    MALFORMED_MESSAGE,
  ),
  z.array(z.object({ table: tableField, row: payloadField }, MALFORMED_MESSAGE)),
);

const stampField = z.union([z.literal(UNWRITTEN_STAMP), instantField]);

/** A field name, a property name or a hash. */
const stampKeyField = z.string().check(z.regex(/^\w{1,40}$/));

function limitKeyCount<Output>(maxCount: number, schema: z.ZodMiniType<Output>) {
  return z.pipe(
    z.custom<unknown>(
      (value) => typeof value === 'object' && Object.keys(value ?? {}).length <= maxCount,
    ),
    schema,
  );
}

const stampsField = z.record(stampKeyField, stampField);

const itemStampsField = z.record(idField, limitKeyCount(MAX_PROPERTY_STAMPS, stampsField));

/** Invalid stamps are ignored, so that the copy itself is still saved. */
const rowStampsSchema = z.object({
  stamp: stampField,
  field_stamps: z.optional(limitKeyCount(MAX_STAMP_COUNT, stampsField)),
  item_stamps: z.optional(limitKeyCount(MAX_ITEM_STAMPS, itemStampsField)),
  line_stamps: z.optional(limitKeyCount(MAX_STAMP_COUNT, stampsField)),
  creation_stamp: z.optional(stampField),
  creation_edits_text: z.optional(z.boolean()),
  reset_stamp: z.optional(stampField),
  skip_stamp: z.optional(stampField),
});

const opSchema = z.object(
  {
    ...opTargetSchema.shape,
    op: z.enum(['upsert', 'delete'], MALFORMED_MESSAGE),
    payload: payloadField,
    changed: z.nullish(stringListField),
    base_hashes: z.nullish(stringListField),
    import_id: z.nullish(idField),
    base: z.nullish(payloadField),
    is_skip: z.nullish(z.boolean(MALFORMED_MESSAGE)),
    intent: z.nullish(z.enum(UPSERT_INTENTS, MALFORMED_MESSAGE)),
    pulled_at: z.nullish(instantField),
    follows_delete: z.nullish(z.boolean(MALFORMED_MESSAGE)),
    stamps: z.optional(z.unknown()),
    precedes_restore: z.nullish(z.boolean(MALFORMED_MESSAGE)),
    is_retraction: z.nullish(z.boolean(MALFORMED_MESSAGE)),
    creation: z.nullish(creationSchema),
    may_be_partial: z.nullish(z.boolean(MALFORMED_MESSAGE)),
    ancestors: z.nullish(ancestorsField),
  },
  MALFORMED_MESSAGE,
);

type OpInput = z.output<typeof opSchema>;
type OpHeader = Pick<ValidOp, 'id' | 'table' | 'row_id' | 'base_hashes' | 'import_id'>;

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

  const op = parsedOp.value;
  const header = {
    id: getOpId(input),
    table: op.table,
    row_id: op.row_id,
    base_hashes: op.base_hashes ?? undefined,
    import_id: op.import_id ?? undefined,
  };
  return op.op === 'delete' ? parseDelete(header, op) : parseUpsert(header, op, userId);
}

function parseDelete(header: OpHeader, op: OpInput): OpResult<ValidDeleteOp> {
  if (op.table === 'users') return rejectOp('An account can be deleted only in Settings.');
  const payload = parseFields(deletePayloadSchema, op.payload);
  if (!payload.ok) return rejectFields(payload.errors);

  const flags = {
    is_retraction: op.is_retraction ?? undefined,
    creation: (op.is_retraction && op.creation) || undefined,
    may_be_partial: op.may_be_partial ?? undefined,
  };
  return { ok: true, value: { ...header, op: 'delete', payload: payload.value, ...flags } };
}

function parseUpsert(header: OpHeader, op: OpInput, userId: Id): OpResult<ValidUpsertOp> {
  const { table, row_id, payload, changed } = op;
  const parsedRow = parseRow(table, 'id' in payload ? payload : { ...payload, id: row_id });
  if (!parsedRow.ok) return rejectFields(parsedRow.errors);

  const row = parsedRow.value;
  if (row.id !== row_id || !hasValidId(table, row, userId)) {
    return rejectOp('This change does not belong to the record that it names.');
  }

  const creation = op.intent === 'create' ? getCreationEdit(table, row) : undefined;
  const namedFields = changed
    ? listWrittenFields(table, row, changed)
    : (creation?.changed ?? listCarriedFields(payload, op.base_hashes?.length === 0));
  const fields = listWritableFields(table, row, namedFields);
  const value: ValidUpsertOp = {
    ...header,
    op: 'upsert',
    payload: row,
    changed: changed ?? undefined,
    fields,
    base: op.base ? parseBase(table, row, fields, op.base) : creation?.base,
    is_skip: op.is_skip ?? undefined,
    intent: op.intent ?? undefined,
    pulled_at: op.pulled_at ?? undefined,
    follows_delete: op.follows_delete ?? undefined,
    stamps: op.stamps ? rowStampsSchema.safeParse(op.stamps).data : undefined,
    precedes_restore: op.precedes_restore ?? undefined,
    ancestors: op.ancestors?.flatMap((ancestor) => parseAncestor(ancestor, userId) ?? []),
  };
  return { ok: true, value };
}

/** An invalid base is ignored, because the op may be the edit that makes the row valid again. */
function parseBase(
  table: TableName,
  row: Row,
  fields: readonly string[],
  base: Record<string, unknown>,
): Partial<Row> | undefined {
  const baseFields = [...fields, 'updated_at'].filter((field) => Object.hasOwn(base, field));
  const before = parseRow(table, { ...row, ...pickFields(base, baseFields) });
  return before.ok ? pickFields(before.value, baseFields) : undefined;
}

function parseAncestor(
  { table, row: input }: { table: TableName; row: Record<string, unknown> },
  userId: Id,
): TableRow | undefined {
  const parsedRow = parseRow(table, input);
  const isValid = parsedRow.ok && hasValidId(table, parsedRow.value, userId);
  return isValid ? { table, row: parsedRow.value } : undefined;
}

function hasValidId(table: TableName, row: Row, userId: Id): boolean {
  return (getTableDefinition(table).getRequiredId?.(row, userId) ?? row.id) === row.id;
}
