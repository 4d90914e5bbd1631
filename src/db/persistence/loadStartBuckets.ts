import { addDays, DAYS_PER_WEEK, listMonths, type LocalDate } from '@domain/dates/localDate';
import {
  MULTI_DATE_EVENTS_BUCKET,
  OPEN_TODOS_BUCKET,
  SINGLE_BUCKET,
} from '@domain/records/registry';
import { mapPredecessors } from '@domain/routines/lineage';

import type { Records } from '../buckets';
import type { BucketStore, LoadResult } from './BucketStore';
import { isRemovedRowsName, joinRecords, RECORDS_PREFIX } from './storedState';

/** Today shows any day of this week, and counts the reviews of the 30 days up to that day. */
const PAST_DAY_COUNT = DAYS_PER_WEEK + 30;

/** Loads the sync state and the rows that Today needs for the week of `today`. */
export async function loadStartBuckets(
  bucketStore: BucketStore,
  today: LocalDate,
): Promise<LoadResult> {
  const bucketKeys = new Set([
    SINGLE_BUCKET,
    OPEN_TODOS_BUCKET,
    MULTI_DATE_EVENTS_BUCKET,
    ...listMonths({ start: addDays(today, -PAST_DAY_COUNT), end: addDays(today, DAYS_PER_WEEK) }),
  ]);
  const isNeeded = (name: string) =>
    name.startsWith(RECORDS_PREFIX)
      ? bucketKeys.has(name.slice(name.lastIndexOf('/') + 1))
      : !isRemovedRowsName(name);

  const first = await bucketStore.loadBuckets(isNeeded);
  const weekAgo = addDays(today, -DAYS_PER_WEEK);
  for (const id of listParentIdsSince(joinRecords(first.buckets), weekAgo)) bucketKeys.add(id);

  // Recovery from corrupt ops sends every row again, so it needs them all.
  const isCorrupt = first.isLogCorrupt || first.corruptNames.length > 0;
  const { buckets, corruptNames } = await bucketStore.loadBuckets(
    (name) => isCorrupt || isNeeded(name),
  );
  return { ...first, buckets, corruptNames: [...first.corruptNames, ...corruptNames] };
}

/**
 * The goals and routines that had not ended before `date`, and the routines that those continue.
 * Their ids are the bucket keys of their entries, checks and logged days.
 */
function listParentIdsSince(records: Records, date: LocalDate): string[] {
  const isCurrent = (endDate: LocalDate | null | undefined) => !endDate || endDate >= date;
  const goalsById = records.goals[SINGLE_BUCKET] ?? {};
  const goals = Object.values(goalsById).filter((goal) => isCurrent(goal.completed_on));
  const routines = Object.values(records.routines[SINGLE_BUCKET] ?? {}).filter(
    // The amounts of an ended routine still count towards its goal's total.
    ({ goal_id, end_date, unit }) =>
      isCurrent(goalsById[goal_id]?.completed_on) && (isCurrent(end_date) || unit !== null),
  );
  const predecessors = mapPredecessors(records.routines[SINGLE_BUCKET] ?? {});
  const ids = new Set([...goals, ...routines].map(({ id }) => id));
  // Iterating over a set also visits the ids that are added meanwhile.
  for (const id of ids) ids.add(predecessors.get(id)?.id ?? id);
  return [...ids];
}
