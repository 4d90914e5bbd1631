import { dequal } from 'dequal/lite';

import type { Id } from './ids';
import { TABLES, type TableDefinition } from './registry';
import type { Row, TableName } from './types';

const DEFINITIONS: { [Table in TableName]: TableDefinition<Row<Table>, TableName> } = TABLES;

/** Parents precede their children. */
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type ForeignKey = {
  field: string;
  parentTable: TableName;
  onDelete: 'cascade' | 'unlink';
};

export function getTableDefinition<Table extends TableName>(
  table: Table,
): TableDefinition<Row<Table>, TableName> {
  return DEFINITIONS[table];
}

/** An object with one value for each table. */
export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

export function listForeignKeys(table: TableName): readonly ForeignKey[] {
  return DEFINITIONS[table].foreignKeys ?? [];
}

/** The foreign keys that are set in `row`, each with the id that it holds. */
export function listParentLinks(
  table: TableName,
  row: Record<string, unknown>,
): (ForeignKey & { parentId: Id })[] {
  return listForeignKeys(table).flatMap((foreignKey) => {
    const parentId = getParentId(row, foreignKey);
    return parentId ? [{ ...foreignKey, parentId }] : [];
  });
}

/** The foreign keys that refer to `parentTable`, each with the table that has it. */
export function listChildLinks(parentTable: TableName): (ForeignKey & { table: TableName })[] {
  return TABLE_NAMES.flatMap((table) =>
    listForeignKeys(table)
      .filter((foreignKey) => foreignKey.parentTable === parentTable)
      .map((foreignKey) => ({ ...foreignKey, table })),
  );
}

export function getParentId(row: Record<string, unknown>, foreignKey: ForeignKey): Id | null {
  const parentId = row[foreignKey.field];
  return typeof parentId === 'string' ? parentId : null;
}

/** Adds the remaining members of every field group that `fields` touches. */
export function expandFieldGroups(table: TableName, fields: readonly string[]): string[] {
  const groups: readonly (readonly string[])[] = DEFINITIONS[table].fieldGroups ?? [];
  const touchedGroups = groups.filter((group) => group.some((field) => fields.includes(field)));
  return [...new Set([...fields, ...touchedGroups.flat()])];
}

/** The fields in which `after` differs from `before`, as whole groups, without `updated_at`. */
export function listChangedFields(
  table: TableName,
  before: Record<string, unknown>,
  after: Record<string, unknown>,
): string[] {
  const changed = Object.keys(after).filter(
    (field) => field !== 'updated_at' && !dequal(before[field], after[field]),
  );
  return expandFieldGroups(table, changed);
}

export function pickFields<Fields extends Record<string, unknown>>(
  row: Fields,
  fields: readonly string[],
): Partial<Fields> {
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Partial<Fields>;
}
