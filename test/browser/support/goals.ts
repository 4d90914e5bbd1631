import { listDates } from '@domain/dates/localDate';

import { buildCheck, buildGoal, buildRoutine, buildVision } from '../../support/rows';

/** A vision, a goal and a daily routine that is checked from the goal's start to `lastCheckDate`. */
export function buildGoalRows(goalFields, lastCheckDate) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, ...goalFields });
  const routine = buildRoutine({ goal_id: goal.id, start_date: goal.start_date });
  const checks = listDates({ start: goal.start_date, end: lastCheckDate }).map((date) =>
    buildCheck(routine, date),
  );
  return {
    vision,
    goal,
    rows: { visions: [vision], goals: [goal], routines: [routine], routine_checks: checks },
  };
}

export async function readGoal(account, goal) {
  return (await account.client.readRows('goals')).find(({ id }) => id === goal.id);
}
