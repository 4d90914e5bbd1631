import { addDays, DAYS_PER_WEEK, listMonths, type LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import {
  MULTI_DATE_EVENTS_BUCKET,
  OPEN_TODOS_BUCKET,
  SINGLE_BUCKET,
} from '@domain/records/registry';

import type { Records } from '../buckets';
import { getPartitionName, joinRecords, RECORDS_PREFIX, type Header } from './partitions';
import type { LoadResult, PartitionStore } from './PartitionStore';

/** Today shows any day of this week, and counts the reviews of the 30 days up to that day. */
const PAST_DAY_COUNT = DAYS_PER_WEEK + 30;

/** Loads the sync state and the buckets that Today needs for the week of `today`. */
export async function loadStartPartitions(
  partitionStore: PartitionStore<Header>,
  today: LocalDate,
): Promise<LoadResult> {
  const bucketKeys = [
    SINGLE_BUCKET,
    OPEN_TODOS_BUCKET,
    MULTI_DATE_EVENTS_BUCKET,
    ...listMonths({ start: addDays(today, -PAST_DAY_COUNT), end: addDays(today, DAYS_PER_WEEK) }),
  ];
  const isNeeded = (name: string) =>
    !name.startsWith(RECORDS_PREFIX) || bucketKeys.some((key) => name.endsWith(`/${key}`));

  const { partitions, corruptNames } = await partitionStore.load(isNeeded);
  // Recovery from a corrupt queue sends every row again, so it needs them all.
  if (corruptNames.length > 0) return partitionStore.load(() => true);

  const routineIds = listRoutineIdsSince(joinRecords(partitions), addDays(today, -DAYS_PER_WEEK));
  const logNames = new Set(
    routineIds.flatMap((id) => [
      getPartitionName('routine_checks', id),
      getPartitionName('routine_days', id),
    ]),
  );
  return partitionStore.load((name) => logNames.has(name) || isNeeded(name));
}

/** The routines that had not ended before `date`. */
function listRoutineIdsSince(records: Records, date: LocalDate): Id[] {
  const goals = records.goals[SINGLE_BUCKET] ?? {};
  return Object.values(records.routines[SINGLE_BUCKET] ?? {})
    .filter((routine) =>
      [routine.end_date, goals[routine.goal_id]?.completed_on].every((end) => !end || end >= date),
    )
    .map((routine) => routine.id);
}
