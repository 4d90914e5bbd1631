import { groupBy } from '../collections';
import { TABLE_NAMES } from './tables';
import type { TableName } from './types';
import { formatList } from '../text/text';

const RECORD_NOUNS: Record<TableName, [singular: string, plural: string]> = {
  users: ['set of settings', 'sets of settings'],
  visions: ['vision', 'visions'],
  vision_reviews: ['vision review', 'vision reviews'],
  goals: ['goal', 'goals'],
  routines: ['routine', 'routines'],
  routine_checks: ['check-off', 'check-offs'],
  events: ['event', 'events'],
  todos: ['to-do', 'to-dos'],
  diary_entries: ['diary entry', 'diary entries'],
};

/** "To-do" */
export function getRecordLabel(table: TableName): string {
  return table === 'users'
    ? 'Settings'
    : RECORD_NOUNS[table][0].replace(/^./, (letter) => letter.toUpperCase());
}

/** "1,200 check-offs" */
export function describeRecordCount(table: TableName, count: number): string {
  return `${count.toLocaleString('en')} ${RECORD_NOUNS[table][count === 1 ? 0 : 1]}`;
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
