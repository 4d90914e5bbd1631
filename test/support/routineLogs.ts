import { buildRoutineLog } from '@domain/routines/routineLog';

import { buildBreak, buildCheck, buildGoal, buildRoutine, buildRoutineDay } from './rows';

export const DAILY = { freq_type: 'daily' };
export const buildWeekly = (count) => ({ freq_type: 'weekly_n', freq_count: count });
export const buildMonthly = (count) => ({ freq_type: 'monthly_n', freq_count: count });
export const buildWeekdays = (...weekdays) => ({ freq_type: 'weekdays', weekdays });

/** `breaks` holds `[start_date, end_date]` pairs, and `days` maps dates to day row fields. */
export function buildLog({ checks = [], breaks = [], days = {}, goal = {}, ...fields } = {}) {
  const goalRow = buildGoal(goal);
  const routine = buildRoutine({ goal_id: goalRow.id, ...fields });
  const checkRows = checks.map((date) => buildCheck(routine, date));
  const breakRows = breaks.map(([start_date, end_date]) => buildBreak({ start_date, end_date }));
  const dayRows = Object.entries(days).map(([date, day]) => buildRoutineDay(routine, date, day));
  return buildRoutineLog(routine, goalRow, checkRows, breakRows, dayRows);
}
