import { deriveId } from '@domain/records/ids';
import { getContinuationId } from '@domain/routines/lineage';

import type { AccountBuilder } from './AccountBuilder';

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

/** Two weeks hold more than the three missed due days that make a routine slip. */
function addSlip(builder: AccountBuilder): void {
  const { id } = builder.getRow('routines', 'Plank and bridges');
  builder.rows.routine_checks = builder.rows.routine_checks.filter(
    ({ routine_id, date }) => routine_id !== id || date < builder.getDate(-14),
  );
}

export function addSampleRoutineChanges(builder: AccountBuilder): void {
  addContinuation(builder);
  addSlip(builder);
}
