import type { LocalDate } from '../dates/localDate';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal } from '../records/types';
import { restoreVision } from '../visions/archive';

/** Keeps the closing note for the next closing. An archived vision returns with its goal. */
export function reopenGoal(goal: Goal, deadline: LocalDate): Mutation[] {
  return [
    ...restoreVision(goal.vision_id),
    updateRow('goals', goal.id, {
      status: 'active',
      completed_at: null,
      completed_on: null,
      deadline,
    }),
  ];
}
