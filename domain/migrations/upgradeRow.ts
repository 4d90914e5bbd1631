import type * as z from 'zod/mini';

import { TABLES } from '../records/registry';
import type { Row, TableName } from '../records/types';

/**
 * Gives a row of an earlier version the current fields: new fields get their schema defaults, and
 * removed fields are dropped. An invalid value, as in a rejected op, is kept as it is.
 */
export function upgradeRow<Table extends TableName>(
  table: Table,
  row: Record<string, unknown>,
): Row<Table> {
  const fieldSchemas: Record<string, z.ZodMiniType> = TABLES[table].schema.shape;
  const entries = Object.entries(fieldSchemas).map(([field, schema]) => {
    const result = schema.safeParse(row[field]);
    return [field, result.success ? result.data : row[field]];
  });
  return Object.fromEntries(entries) as Row<Table>;
}
