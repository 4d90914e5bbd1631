import { buildRoutineRows } from '../../support/routineRows';

/** Pushes one vision and one goal, with a routine for each entry of `routineFields`. */
export async function seedRoutines(account, routineFields, goalFields = {}) {
  const rows = buildRoutineRows(routineFields, goalFields);
  await account.client.pushRows(rows);
  return { vision: rows.visions[0], goal: rows.goals[0], routines: rows.routines };
}

export async function readCheckDates(account) {
  const checks = await account.client.readRows('routine_checks');
  return checks.map((check) => check.date).sort();
}
