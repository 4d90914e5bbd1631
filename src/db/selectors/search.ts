import { weakMapMemoize } from '@reduxjs/toolkit';

import { listEntryRows } from '@domain/events/occurrences';
import { SINGLE_BUCKET } from '@domain/records/registry';
import type { CalendarEvent, Row } from '@domain/records/types';
import { omitCopiedRows } from '@domain/routines/lineage';
import { getFoldedText } from '@domain/search/matching';
import { matchesTerms } from '@domain/text/search';
import { compareStrings } from '@domain/text/text';
import { joinNamesakes } from '@domain/todos/namedLists';

import type { Bucket, Records, TableBuckets } from '../buckets';
import { getPredecessors } from './routines';

/** The tables that Info lists, in display order. */
const LISTED_TABLES = ['visions', 'goals', 'routines', 'events', 'todos', 'diary_entries'] as const;

export type ListedTable = (typeof LISTED_TABLES)[number];

const SEARCHED_TABLES = [
  'todo_lists',
  ...LISTED_TABLES,
  'goal_entries',
  'routine_days',
  'breaks',
] as const;

export type SearchedTable = (typeof SEARCHED_TABLES)[number];

export type SearchResult = {
  [Table in SearchedTable]: { table: Table; row: Row<Table> };
}[SearchedTable];

type SearchGroup = { table: SearchedTable; results: SearchResult[] };

type IndexEntry = SearchResult & { foldedText: string };

function getSortKey(row: Row<SearchedTable>): string {
  if ('date' in row) return row.date;
  return 'done_at' in row && row.done_at !== null ? row.done_at : row.created_at;
}

function listSearchableRows(
  bucket: Bucket<SearchedTable>,
  table: SearchedTable,
): Row<SearchedTable>[] {
  const rows = Object.values(bucket);
  return table === 'events' ? listEntryRows(rows as CalendarEvent[], 'text') : rows;
}

/** The searchable rows of one bucket, newest first. Those with an amount also match `unit`. */
const indexBucket = weakMapMemoize(
  (bucket: Bucket<SearchedTable>, table: SearchedTable, unit: string | null) =>
    listSearchableRows(bucket, table)
      .sort((left, right) => compareStrings(getSortKey(right), getSortKey(left)))
      .map((row) => {
        const hasAmount = 'amount' in row && row.amount !== null;
        const foldedText = getFoldedText(hasAmount ? { ...row, unit } : row);
        return { table, row, foldedText } as IndexEntry;
      }),
);

/** The unit of a bucket's amounts. The key of such a bucket is the id of their goal or routine. */
function findUnit(records: Records, table: SearchedTable, bucketKey: string): string | null {
  if (table !== 'goal_entries' && table !== 'routine_days') return null;
  const parents = table === 'goal_entries' ? records.goals : records.routines;
  return parents[SINGLE_BUCKET]?.[bucketKey]?.unit ?? null;
}

/** Descending keys put open to-dos and repeating events first, and then the newest month. */
function listBuckets(records: Records, table: SearchedTable) {
  const buckets: TableBuckets<SearchedTable> = records[table];
  return Object.entries(buckets)
    .sort(([leftKey], [rightKey]) => compareStrings(rightKey, leftKey))
    .map(([key, bucket]) => ({ bucket, unit: findUnit(records, table, key) }));
}

function omitCopiedDays(records: Records, results: readonly SearchResult[]): SearchResult[] {
  const days = results.filter((result) => result.table === 'routine_days');
  const rows = days.map(({ row }) => row);
  const listedRows = new Set(omitCopiedRows(rows, getPredecessors(records.routines)));
  return days.filter(({ row }) => listedRows.has(row));
}

function joinListResults(results: readonly SearchResult[]): SearchResult[] {
  const rows = results.filter((result) => result.table === 'todo_lists').map(({ row }) => row);
  return joinNamesakes(rows).map((row) => ({ table: 'todo_lists', row }));
}

function searchTable(records: Records, table: SearchedTable, terms: readonly string[]) {
  const results: SearchResult[] = [];
  for (const { bucket, unit } of listBuckets(records, table)) {
    for (const entry of indexBucket(bucket, table, unit)) {
      if (matchesTerms(entry.foldedText, terms)) results.push(entry);
    }
  }
  if (table === 'todo_lists') return joinListResults(results);
  return table === 'routine_days' ? omitCopiedDays(records, results) : results;
}

/** One group for each table that has a match. */
export function searchRecords(records: Records, terms: readonly string[]): SearchGroup[] {
  if (terms.length === 0) return [];
  const groups = SEARCHED_TABLES.map((table) => ({
    table,
    results: searchTable(records, table, terms),
  }));
  return groups.filter(({ results }) => results.length > 0);
}

/** Short tasks, one for each bucket, that fill the caches which `searchRecords` reads. */
export function listIndexingTasks(records: Records, onlyTable?: SearchedTable): (() => void)[] {
  return (onlyTable ? [onlyTable] : SEARCHED_TABLES).flatMap((table) =>
    listBuckets(records, table).map((item) => () => indexBucket(item.bucket, table, item.unit)),
  );
}
