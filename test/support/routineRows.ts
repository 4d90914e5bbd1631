import { buildCheck, buildGoal, buildRoutine, buildVision } from './rows';

/** One vision and one goal, with a routine for each entry of `routineFields` and its `checks`. */
export function buildRoutineRows(routineFields, goalFields = {}) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, ...goalFields });
  const routines = routineFields.map((fields) => buildRoutine({ goal_id: goal.id, ...fields }));
  const checks = routineFields.flatMap(({ checks: dates = [] }, index) =>
    dates.map((date) => buildCheck(routines[index], date)),
  );
  return { visions: [vision], goals: [goal], routines, routine_checks: checks };
}
