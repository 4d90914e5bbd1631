import { listDates } from '@domain/dates/localDate';
import { deriveId } from '@domain/records/ids';

import type { AccountBuilder } from './AccountBuilder';

const DAILY_MINUTES = 20;
const EXTRA_MINUTES = [0, 0, 5, 0, 15, 10];

/** Newest first. */
const NOTES = [
  'Ordered lunch without switching to English.',
  'The subjunctive, at last.',
  'A podcast on the tram counts.',
];
const CHECKS_PER_NOTE = 9;

/** Gives one routine of the sample plan amounts, notes and a skip, and adds a holiday ahead. */
export function addSampleRoutineDays(builder: AccountBuilder): void {
  const routine = builder.getRow('routines', 'Portuguese, 20 minutes');
  Object.assign(routine, { daily_amount: DAILY_MINUTES, unit: 'minutes' });

  const checkDates = builder.rows.routine_checks
    .filter(({ routine_id }) => routine_id === routine.id)
    .map(({ date }) => date)
    .reverse();
  checkDates.forEach((date, index) => {
    const amount = DAILY_MINUTES + (EXTRA_MINUTES[index % EXTRA_MINUTES.length] ?? 0);
    const note = index % CHECKS_PER_NOTE === 0 ? NOTES[index / CHECKS_PER_NOTE] : null;
    const fields = { routine_id: routine.id, date, amount, note };
    builder.addRow('routine_days', fields, deriveId(routine.id, date));
  });

  const today = builder.getDate(0);
  const partialDay = { routine_id: routine.id, date: today, amount: DAILY_MINUTES / 2 };
  builder.addRow('routine_days', partialDay, deriveId(routine.id, today));

  const missedDate = listDates({ start: routine.start_date, end: builder.getDate(-1) }).find(
    (date) => !checkDates.includes(date),
  );
  if (missedDate) {
    const dates = { start_date: missedDate, end_date: missedDate };
    builder.addRow('breaks', { ...dates, routine_id: routine.id, reason: 'Lost my voice' });
  }
  builder.addRow('breaks', {
    start_date: builder.getDate(36),
    end_date: builder.getDate(40),
    reason: 'A long weekend away',
  });
}
