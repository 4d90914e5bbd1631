import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type LocalDate,
} from '../dates/localDate';
import { deriveId } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { listLineage, type RoutineLog } from '../routines/routineLog';
import { restoreVision } from '../visions/archive';

/** Keeps the offset of `date` from the goal's start, clamped to the dates of `copy`. */
function mapDate(date: LocalDate, source: Goal, copy: Goal): LocalDate {
  if (date >= source.deadline) return copy.deadline;
  const offset = Math.max(countDaysBetween(source.start_date, date), 0);
  return getEarliestDate(addDays(copy.start_date, offset), copy.deadline);
}

function copyRoutine(log: RoutineLog, copy: Goal): Routine {
  const { routine, goal: source } = log;
  const firstRoutine = (listLineage(log).at(-1) ?? log).routine;
  const mappedStart = mapDate(firstRoutine.start_date, source, copy);
  const startDate = mappedStart < copy.deadline ? mappedStart : copy.start_date;

  return {
    ...routine,
    id: deriveId(copy.id, routine.id),
    goal_id: copy.id,
    predecessor_id: null,
    start_date: startDate,
    end_date: routine.end_date && getLatestDate(startDate, mapDate(routine.end_date, source, copy)),
    created_at: copy.created_at,
  };
}

/**
 * Inserts the new goal `copy` with the routines of `sourceLogs`, moved to its dates. A routine
 * whose frequency changed is copied once, with its last frequency.
 */
export function copyGoal(copy: Goal, sourceLogs: readonly RoutineLog[]): Mutation[] {
  return [
    ...restoreVision(copy.vision_id),
    putRow('goals', copy),
    ...listLatestLogs(sourceLogs).map((log) => putRow('routines', copyRoutine(log, copy))),
  ];
}

/** Excludes the routines that a frequency change replaced. */
export function listLatestLogs(logs: readonly RoutineLog[]): RoutineLog[] {
  const replacedIds = new Set(logs.map((log) => log.predecessor?.routine.id));
  return logs.filter((log) => !replacedIds.has(log.routine.id));
}
