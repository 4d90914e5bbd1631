import type { RowInput } from '@domain/records/types';

import type { AccountBuilder } from './AccountBuilder';

const CHORES = [
  'Return library books',
  'Water the plants',
  'Pay the electricity bill',
  'Book a haircut',
  'Order contact lenses',
  'Descale the kettle',
  'Post the birthday card',
  'Back up the photos',
  'Pump up the bike tyres',
  'Send the meter reading',
  'Collect the parcel',
];

export function addSampleTodos(builder: AccountBuilder): void {
  const findGoalId = (title: string) => builder.rows.goals.find((goal) => goal.title === title)?.id;
  const halfMarathonId = findGoalId('Finish a half marathon');
  const today = builder.getDate(0);

  const todos: Omit<RowInput<'todos'>, 'id'>[] = [
    {
      title: 'Register for the spring half',
      due_date: builder.getDate(-1),
      priority: 'high',
      goal_id: halfMarathonId,
    },
    {
      title: 'Pack for the weekend',
      due_date: today,
      note: 'Rain is forecast for the second day.',
      checklist: ['Tickets', 'Charger', 'Raincoat', 'Trainers', 'A book'].map((title, index) => ({
        id: builder.random.nextId(),
        title,
        done: index < 2,
      })),
    },
    {
      title: 'Move 200 to savings',
      due_date: today,
      due_time: '18:00',
      rrule: 'FREQ=MONTHLY',
      priority: 'medium',
      goal_id: findGoalId('Save the deposit'),
    },
    { title: 'Call the dentist', due_date: builder.getDate(3), due_time: '15:00' },
    { title: 'Put the recycling out', due_date: builder.getDate(4), rrule: 'FREQ=WEEKLY' },
    {
      title: 'Book the B1 exam',
      due_date: builder.getDate(12),
      goal_id: findGoalId('Reach B1 in Portuguese'),
    },
    { title: 'Renew passport', due_date: builder.getDate(20), priority: 'low' },
    { title: 'Buy running socks', goal_id: halfMarathonId },
    { title: 'Frame the harbour print' },
    {
      title: 'Map a flat 10 km route',
      done: true,
      done_at: builder.getInstant(-40),
      goal_id: findGoalId('Run 10 km without stopping'),
    },
  ];
  for (const todo of todos) builder.addRow('todos', todo);

  for (let offset = 0; offset > -120; offset -= builder.random.nextInt(1, 4)) {
    builder.addRow('todos', {
      title: builder.random.pickItem(CHORES),
      due_date: builder.getDate(offset),
      done: true,
      done_at: builder.getInstant(offset),
    });
  }
}
