import { isInRange } from '@domain/dates/localDate';
import { deriveId } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import type { AccountBuilder } from './AccountBuilder';

const TRIP_TODOS = [
  'Book the flights to Porto',
  'Find a room in Foz',
  'Shortlist three neighbourhoods',
  'Walk the coast to Matosinhos',
  'Meet an estate agent',
];

/** `offsets` are the days from today of the goal's start, completion and deadline. */
function addAchievedGoal(
  builder: AccountBuilder,
  visionTitle: string,
  offsets: [start: number, completion: number, deadline: number],
  fields: Pick<Goal, 'title'> & Partial<Goal>,
): Goal {
  const [start, completion, deadline] = offsets;
  return builder.addRow('goals', {
    ...fields,
    vision_id: builder.getRow('visions', visionTitle).id,
    status: 'achieved',
    start_date: builder.getDate(start),
    deadline: builder.getDate(deadline),
    completed_on: builder.getDate(completion),
    completed_at: builder.getInstant(completion),
  });
}

/** Gives the newest achievement distances, a break, a comeback and a change of frequency. */
function addRunningHistory(builder: AccountBuilder): void {
  const { rows } = builder;
  const routine = builder.getRow('routines', 'Intervals in the park');
  Object.assign(routine, {
    daily_amount: 3,
    unit: 'km',
    earlier_frequencies: [
      { freq_type: 'weekly_n', freq_count: 2, weekdays: null, end_date: builder.getDate(-103) },
    ],
  });

  const flu = { start: builder.getDate(-52), end: builder.getDate(-45) };
  builder.addRow('breaks', {
    routine_id: routine.id,
    start_date: flu.start,
    end_date: flu.end,
    reason: 'Flu',
  });
  rows.routine_checks = rows.routine_checks.filter(
    ({ routine_id, date }) => routine_id !== routine.id || !isInRange(date, flu),
  );

  const checks = rows.routine_checks.filter(({ routine_id }) => routine_id === routine.id);
  const notes = new Map([
    [checks[0]?.date, 'Walked half of it. Still counts.'],
    [checks.find(({ date }) => date > flu.end)?.date, 'Heavy legs, but the park was all mine.'],
  ]);
  checks.forEach(({ date }, index) => {
    const note = notes.get(date);
    const fields = { routine_id: routine.id, date, amount: 3 + Math.floor(index / 7), note };
    builder.addRow('routine_days', fields, deriveId(routine.id, date));
  });
}

function addTripProject(builder: AccountBuilder): void {
  const goal = addAchievedGoal(builder, 'Live by the sea', [-104, -84, -84], {
    title: 'Spend a week in Porto',
  });
  TRIP_TODOS.forEach((title, index) => {
    const done_at = builder.getInstant(-101 + index * 4);
    builder.addRow('todos', { title, goal_id: goal.id, done: true, done_at });
  });
  builder.addRow('events', {
    title: 'Flight to Porto',
    goal_id: goal.id,
    date: builder.getDate(-91),
    start_time: '11:20',
    end_time: '13:45',
  });
}

function addSavingsGoal(builder: AccountBuilder): void {
  const goal = addAchievedGoal(builder, 'Live by the sea', [-330, -170, -160], {
    title: 'Build a rainy-day fund',
    target_amount: 3000,
    unit: '£',
    closing_note: 'Moving it on payday, before I could miss it.',
  });
  for (let offset = -320; offset <= -170; offset += 30) {
    builder.addRow('goal_entries', {
      goal_id: goal.id,
      date: builder.getDate(offset),
      amount: 500,
    });
  }
}

function addWalkingGoal(builder: AccountBuilder): void {
  const goal = addAchievedGoal(builder, 'Run a marathon', [-345, -290, -290], {
    title: 'Walk the coast path',
    target_amount: 96,
    unit: 'km',
  });
  [14, 18, 21, 19, 24].forEach((amount, index) => {
    const date = builder.getDate(-342 + index * 13);
    builder.addRow('goal_entries', { goal_id: goal.id, date, amount });
  });
}

/** Completes the sample plan's achievements, so that there is one with each kind of figure. */
export function addSampleAchievements(builder: AccountBuilder): void {
  addRunningHistory(builder);
  addTripProject(builder);
  addSavingsGoal(builder);
  addAchievedGoal(builder, 'Run a marathon', [-280, -218, -210], { title: 'Run my first 5 km' });
  addWalkingGoal(builder);
}
