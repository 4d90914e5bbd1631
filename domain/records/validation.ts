import type * as z from 'zod/mini';

import { getTableDefinition } from './tables';
import type { Row, RowInput, TableName } from './types';
import type { Instant } from '../dates/instant';

/** The first message for each invalid top-level field. */
export type FieldErrors = Record<string, string>;

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; errors: FieldErrors };

export function parseFields<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };

  const errors: FieldErrors = {};
  for (const issue of result.error.issues) errors[String(issue.path[0] ?? '')] ??= issue.message;
  return { ok: false, errors };
}

/**
 * Validates and normalizes a row for forms, importers and the server alike. Absent optional
 * fields get their defaults, `created_at` defaults to `updated_at`, and unknown fields are dropped.
 */
export function parseRow<Table extends TableName>(
  table: Table,
  input: Record<string, unknown>,
): ParseResult<Row<Table>> {
  return parseFields(getTableDefinition(table).schema, {
    ...input,
    created_at: input.created_at ?? input.updated_at,
  });
}

/** Builds a whole row from fields that are known to be valid, and throws if they are not. */
export function buildRow<Table extends TableName>(
  table: Table,
  fields: RowInput<Table>,
  now: Instant,
): Row<Table> {
  const result = parseRow(table, { ...fields, created_at: now, updated_at: now });
  if (result.ok) return result.value;
  throw new TypeError(`Invalid ${table} row: ${JSON.stringify(result.errors)}`);
}
