import { groupBy } from '../collections';
import { getTableDefinition, TABLE_NAMES } from './tables';
import type { TableName } from './types';
import { formatList } from '../text/text';

/** "To-do" */
export function getRecordLabel(table: TableName): string {
  return table === 'users'
    ? 'Settings'
    : getTableDefinition(table).nouns[0].replace(/^./, (letter) => letter.toUpperCase());
}

/** "1,200 check-offs" */
export function describeRecordCount(table: TableName, count: number): string {
  return `${count.toLocaleString('en')} ${getTableDefinition(table).nouns[count === 1 ? 0 : 1]}`;
}

/** "2 goals, 12 events and your settings" */
export function describeRecords(items: readonly { table: TableName }[]): string {
  const groups = groupBy(items, ({ table }) => table);
  const parts = TABLE_NAMES.flatMap((table) => {
    const count = groups.get(table)?.length;
    return count && table !== 'users' ? describeRecordCount(table, count) : [];
  });
  if (groups.has('users')) parts.push('your settings');
  return formatList(parts);
}
