import { buildCheck, buildGoal, buildRoutine, buildVision } from '../../support/rows';

/** Pushes one vision and one goal, with a routine for each entry of `routineFields`. */
export async function seedRoutines(account, routineFields, goalFields = {}) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, ...goalFields });
  const routines = routineFields.map((fields) => buildRoutine({ goal_id: goal.id, ...fields }));
  const checks = routineFields.flatMap(({ checks: dates = [] }, index) =>
    dates.map((date) => buildCheck(routines[index], date)),
  );
  await account.client.pushRows({
    visions: [vision],
    goals: [goal],
    routines,
    routine_checks: checks,
  });
  return { vision, goal, routines };
}

export async function readCheckDates(account) {
  const checks = await account.client.readRows('routine_checks');
  return checks.map((check) => check.date).sort();
}
