import { dequal } from 'dequal/lite';

import type { Id } from './ids';
import { TABLES, type MergeKind, type TableDefinition } from './registry';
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

const CHILD_LINKS = mapTables((parentTable) =>
  TABLE_NAMES.flatMap((table) =>
    listForeignKeys(table)
      .filter((foreignKey) => foreignKey.parentTable === parentTable)
      .map((foreignKey) => ({ ...foreignKey, table })),
  ),
);

/** The foreign keys that refer to `parentTable`, each with the table that has it. */
export function listChildLinks(
  parentTable: TableName,
): readonly (ForeignKey & { table: TableName })[] {
  return CHILD_LINKS[parentTable];
}

export function getParentId(row: Record<string, unknown>, foreignKey: ForeignKey): Id | null {
  const parentId = row[foreignKey.field];
  return typeof parentId === 'string' ? parentId : null;
}

/** Lower for a parent than for its children, also within one table. */
export function getDependencyRank(table: TableName, row: Record<string, unknown>): number {
  const hasParentInTable = listParentLinks(table, row).some((link) => link.parentTable === table);
  return 2 * TABLE_NAMES.indexOf(table) + Number(hasParentInTable);
}

export function getMergeKind(table: TableName, field: string): MergeKind | undefined {
  const mergeKinds: Partial<Record<string, MergeKind>> = DEFINITIONS[table].mergeKinds ?? {};
  return mergeKinds[field];
}

const defaultValues: Partial<Record<TableName, Record<string, unknown>>> = {};

/** The value that the schema gives to each field that a row may leave out. */
export function getDefaultValues(table: TableName): Readonly<Record<string, unknown>> {
  return (defaultValues[table] ??= Object.fromEntries(
    Object.entries(DEFINITIONS[table].schema.shape).flatMap(([field, schema]) => {
      const result = schema.safeParse(undefined);
      return result.success ? [[field, result.data]] : [];
    }),
  ));
}

/** Adds the remaining members of every field group that `fields` touches. */
export function expandFieldGroups(table: TableName, fields: readonly string[]): string[] {
  const groups: readonly (readonly string[])[] = DEFINITIONS[table].fieldGroups ?? [];
  const touchedGroups = groups.filter((group) => group.some((field) => fields.includes(field)));
  return [...new Set([...fields, ...touchedGroups.flat()])];
}

/** What an edit writes if it gives `fields` their values in `row`: whole groups and dependencies. */
export function listWrittenFields(
  table: TableName,
  row: Record<string, unknown>,
  fields: readonly string[],
): string[] {
  const groupFields = expandFieldGroups(table, fields);
  const dependencies = DEFINITIONS[table].listDependencies?.(row, groupFields);
  return dependencies ? expandFieldGroups(table, [...groupFields, ...dependencies]) : groupFields;
}

/** The fields that an edit from `before` to `after` writes, without `updated_at`. */
export function listChangedFields(
  table: TableName,
  before: Record<string, unknown>,
  after: Record<string, unknown>,
): string[] {
  const changed = Object.keys(after).filter(
    (field) => field !== 'updated_at' && !dequal(before[field], after[field]),
  );
  return listWrittenFields(table, after, changed);
}

export function pickFields<Fields extends Record<string, unknown>>(
  row: Fields,
  fields: readonly string[],
): Partial<Fields> {
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Partial<Fields>;
}
