import { buildRoutineLog } from '@domain/routines/routineLog';

import { buildCheck, buildGoal, buildRoutine } from './rows';

export const DAILY = { freq_type: 'daily' };
export const buildWeekly = (count) => ({ freq_type: 'weekly_n', freq_count: count });
export const buildMonthly = (count) => ({ freq_type: 'monthly_n', freq_count: count });
export const buildWeekdays = (...weekdays) => ({ freq_type: 'weekdays', weekdays });

export function buildLog({ checks = [], goal = {}, ...fields } = {}) {
  const goalRow = buildGoal(goal);
  const routine = buildRoutine({ goal_id: goalRow.id, ...fields });
  const checkRows = checks.map((date) => buildCheck(routine, date));
  return buildRoutineLog(routine, goalRow, checkRows);
}
