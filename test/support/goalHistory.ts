import { buildLog } from './routineLogs';

const ACHIEVED = { status: 'achieved', completed_on: '2027-01-31' };

/** A goal from 1 to 31 January with one routine, whose `fields` are those of `buildLog`. */
export function buildGoalHistory({ goal = {}, entries = [], todos = [], ...fields } = {}) {
  const log = buildLog({ ...fields, goal: { ...ACHIEVED, ...goal } });
  return { goal: log.goal, logs: [log], entries, todos };
}
