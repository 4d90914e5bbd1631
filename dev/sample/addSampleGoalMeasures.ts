import type { GoalTarget } from '@domain/progress/amountProgress';

import type { AccountBuilder } from './AccountBuilder';

type SampleEntry = [dayOffset: number, amount: number, note?: string];

const TARGETS: { title: string; target: Partial<GoalTarget>; entries: SampleEntry[] }[] = [
  {
    title: 'Save the deposit',
    target: { start_amount: 1500, target_amount: 12_000, unit: '€' },
    entries: [
      [-150, 600],
      [-120, 650],
      [-96, -240, 'The boiler, of course.'],
      [-89, 700],
      [-59, 650],
      [-28, 800],
      [-6, 320, 'Sold the old bike'],
    ],
  },
  {
    title: 'Finish a half marathon',
    target: { measure: 'latest', start_amount: 5, target_amount: 21.1, unit: 'km' },
    entries: [
      [-82, 6],
      [-61, 7.5],
      [-47, 7, 'Sore calf, so I turned back early.'],
      [-26, 9.5],
      [-2, 14.5, 'Walked the hill and ran the rest.'],
    ],
  },
  // The minutes of its daily routine move this goal.
  {
    title: 'Reach B1 in Portuguese',
    target: { target_amount: 5000, unit: 'minutes' },
    entries: [],
  },
];

/** Each with the day offset of its completion. */
const DONE_STEPS = { 'Clear the alcove': -16, 'Paint the wall': -9, 'Find an armchair': -3 };

function addTodoGoal(builder: AccountBuilder): void {
  const { id: goal_id } = builder.addRow('goals', {
    vision_id: builder.getRow('goals', 'Read twelve novels').vision_id,
    title: 'Make a reading corner',
    start_date: builder.getDate(-20),
    deadline: builder.getDate(25),
  });
  for (const [title, dayOffset] of Object.entries(DONE_STEPS)) {
    builder.addRow('todos', { title, goal_id, done: true, done_at: builder.getInstant(dayOffset) });
  }
  builder.addRow('todos', { title: 'Put up the shelves', goal_id, due_date: builder.getDate(9) });
}

/** Gives goals of the sample plan targets and entries, and adds a goal made of to-dos. */
export function addSampleGoalMeasures(builder: AccountBuilder): void {
  for (const { title, target, entries } of TARGETS) {
    const { id: goal_id } = Object.assign(builder.getRow('goals', title), target);
    for (const [dayOffset, amount, note] of entries) {
      builder.addRow('goal_entries', { goal_id, date: builder.getDate(dayOffset), amount, note });
    }
  }
  addTodoGoal(builder);
}
