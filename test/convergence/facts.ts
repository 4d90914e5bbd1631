import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectOccurrences } from '@/db/selectors/events';
import { selectRow, selectRows } from '@/db/selectors/rows';
import { selectTodoLists } from '@/db/selectors/todoLists';
import {
  expandFieldGroups,
  getMergeKind,
  listParentLinks,
  TABLE_NAMES,
} from '@domain/records/tables';
import { listOwnerKeys } from '@domain/sync/syncRecord';

// A fact is one thing that a user can see: `{ kind, key, value, ownerKey }`. Its owner is the fact
// whose removal also removes it.
//
//   row, item   A row, or one step of a checklist or of a day's amount.
//   line        A line of a note, a description or the diary.
//   value       Any other field, with its group. `linkedKey` is the key of the row that a link names.
//   stamp       A row's `updated_at`, which stands for any work on the row.

export const CALENDAR_RANGE = { start: '2026-01-01', end: '2028-12-31' };

/** `amount` is the sum of a day's steps. */
const DERIVED_FIELDS = { routine_days: ['amount'] };

/** Stamps are raised by a millisecond per write to stay monotonic. Steps are far further apart. */
const STAMP_TOLERANCE_MS = 500;

export function isCertainlyLater({ action }, other) {
  return action.earliestMs > other.action.latestMs + STAMP_TOLERANCE_MS;
}

export function splitLines(text) {
  return text?.split('\n').filter((line) => line !== '') ?? [];
}

function listLineFacts(text, containerKey, ownerKey) {
  return splitLines(text).map((line) => ({
    kind: 'line',
    key: `${containerKey} line ${line}`,
    value: true,
    ownerKey,
  }));
}

function listFieldFacts(table, row, field) {
  const ownerKey = `${table}/${row.id}`;
  const key = `${ownerKey}.${field}`;
  const value = row[field];
  switch (getMergeKind(table, field)) {
    case 'lines':
      return listLineFacts(value, key, ownerKey);
    case 'items':
      return value.flatMap(({ id, done = null }) => [
        { kind: 'item', key: `${key}/${id}`, value: true, ownerKey },
        { kind: 'value', key: `${key}/${id}.done`, value: done, ownerKey: `${key}/${id}` },
      ]);
    default: {
      const link = listParentLinks(table, row).find((candidate) => candidate.field === field);
      const linkedKey = link && `${link.parentTable}/${value}`;
      const groupValues = expandFieldGroups(table, [field]).map((member) => row[member]);
      return [{ kind: 'value', key, value: groupValues, ownerKey, linkedKey }];
    }
  }
}

const listRowFacts = weakMapMemoize((row, table) => {
  // Diary text has no owner, because no delete removes text that its device has not seen.
  if (table === 'diary_entries') {
    return listLineFacts([row.body, ...row.other_versions].join('\n'), `diary ${row.date}`);
  }

  const key = `${table}/${row.id}`;
  const [ownerKey] = listOwnerKeys(table, row).map((owner) => `${owner.table}/${owner.id}`);
  const stampFact = { kind: 'stamp', key: `${key}.updated_at`, value: row.updated_at };
  // Users see a series only through its occurrences.
  if (table === 'events' && ownerKey) return [{ ...stampFact, ownerKey }];

  const { id, created_at, updated_at, ...values } = table === 'events' ? {} : row;
  const fields = Object.keys(values).filter((field) => !DERIVED_FIELDS[table]?.includes(field));
  return [
    { kind: 'row', key, value: true, ownerKey },
    { ...stampFact, ownerKey: key },
    ...fields.flatMap((field) => listFieldFacts(table, row, field)),
  ];
});

/** Without the parts after midnight of overnight occurrences. */
export function listOccurrences(state) {
  return selectOccurrences(state, CALENDAR_RANGE).filter(({ firstPart }) => !firstPart);
}

/** The calendar's occurrences, each with the id of its series or single event. */
export function listCalendarEntries(state) {
  return listOccurrences(state).map(({ date, event }) => {
    const { id, title, note, color, goal_id, start_time, continuation_end_time } = event;
    const rootId = selectRow(state, 'events', id).series_id ?? id;
    return { rootId, date, title, note, color, goal_id, start_time, continuation_end_time };
  });
}

/** A line's fact occurs once for each occurrence that shows it. */
function listCalendarFacts(state) {
  return listCalendarEntries(state).flatMap(({ rootId, note }) =>
    listLineFacts(note, `events/${rootId}`, `events/${rootId}`),
  );
}

const factsByRecords = new WeakMap();

/** By key. */
export function indexFacts(state) {
  if (!factsByRecords.has(state.records)) factsByRecords.set(state.records, buildFactIndex(state));
  return factsByRecords.get(state.records);
}

function buildFactIndex(state) {
  const rowFacts = TABLE_NAMES.flatMap((table) =>
    selectRows(state, table).flatMap((row) => listRowFacts(row, table)),
  );
  return new Map([...rowFacts, ...listCalendarFacts(state)].map((fact) => [fact.key, fact]));
}

/** Counts the things that two devices can each make, by what a user would identify them by. */
export function countByIdentity(state) {
  const identities = [
    ...selectRows(state, 'goals').map(({ title }) => `goal "${title}"`),
    ...selectTodoLists(state).map(({ title }) => `list "${title}"`),
    ...selectRows(state, 'breaks')
      .filter((row) => row.reason === null)
      .map(({ routine_id, start_date }) => `break of ${routine_id} from ${start_date}`),
    ...['routine_checks', 'routine_days', 'vision_reviews', 'diary_entries'].flatMap((table) =>
      selectRows(state, table).map(
        (row) => `${table} row of ${row.routine_id ?? row.vision_id} on ${row.date}`,
      ),
    ),
    ...listCalendarEntries(state).map(({ rootId }) => `occurrence of ${rootId}`),
  ];
  const counts = new Map();
  for (const identity of identities) counts.set(identity, (counts.get(identity) ?? 0) + 1);
  return counts;
}
