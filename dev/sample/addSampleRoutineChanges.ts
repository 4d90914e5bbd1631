import { generateNKeysBetween } from 'fractional-indexing';

import { deriveId } from '@domain/records/ids';
import { getContinuationId } from '@domain/routines/lineage';

import type { AccountBuilder } from './AccountBuilder';

/** The user's own order, from morning to night. */
const ROUTINE_ORDER = [
  'Sit for ten minutes',
  'Easy run',
  'Intervals in the park',
  'Plank and bridges',
  'Conversation class',
  'Portuguese, 20 minutes',
  'Phone away by ten',
];

/** Continues the routine of the goal achieved four days ago, and plans its next session. */
function addContinuation(builder: AccountBuilder): void {
  const predecessor = builder.getRow('routines', 'Intervals in the park');
  const { id } = builder.addRow(
    'routines',
    {
      ...predecessor,
      goal_id: builder.getRow('goals', 'Finish a half marathon').id,
      start_date: builder.getDate(-3),
      earlier_frequencies: [],
    },
    getContinuationId(predecessor),
  );
  predecessor.end_date = builder.getDate(-4);
  builder.addCheck(id, builder.getDate(-2));

  const today = builder.getDate(0);
  const session = { routine_id: id, date: today, planned: true };
  builder.addRow('routine_days', session, deriveId(id, today));
}

/** A daily routine that was kept for two weeks, and missed on the last four days. */
function addSlip(builder: AccountBuilder): void {
  const start_date = builder.getDate(-18);
  const goal = builder.addRow('goals', {
    vision_id: builder.getRow('visions', 'A quieter mind').id,
    title: 'Evenings without screens',
    start_date,
    deadline: builder.getDate(72),
  });
  const routine = builder.addRow('routines', {
    goal_id: goal.id,
    title: 'Phone away by ten',
    freq_type: 'daily',
    start_date,
  });
  for (let offset = -18; offset < -4; offset += 1) {
    builder.addCheck(routine.id, builder.getDate(offset));
  }
}

function addOpenBreak(builder: AccountBuilder): void {
  builder.addRow('breaks', {
    routine_id: builder.getRow('routines', 'Conversation class').id,
    start_date: builder.getDate(0),
    reason: 'The teacher is away',
  });
}

function orderRoutines(builder: AccountBuilder): void {
  const sortKeys = generateNKeysBetween(null, null, ROUTINE_ORDER.length);
  for (const routine of builder.rows.routines) {
    routine.sort_key = sortKeys[ROUTINE_ORDER.indexOf(routine.title)] ?? null;
  }
}

export function addSampleRoutineChanges(builder: AccountBuilder): void {
  addContinuation(builder);
  addSlip(builder);
  addOpenBreak(builder);
  orderRoutines(builder);
}
