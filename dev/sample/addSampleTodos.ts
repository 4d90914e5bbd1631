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
  const findGoalId = (title: string) => builder.getRow('goals', title).id;
  const halfMarathonId = findGoalId('Finish a half marathon');
  const today = builder.getDate(0);
  const workId = builder.addRow('todo_lists', { title: 'Work', color: 'sky' }).id;
  const homeId = builder.addRow('todo_lists', { title: 'Home', color: 'teal' }).id;
  const shoppingId = builder.addRow('todo_lists', { title: 'Shopping', color: 'ember' }).id;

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
    { title: 'Call the dentist', due_date: builder.getDate(3), due_time: '15:00', remind_min: 0 },
    {
      title: 'Water the herbs',
      due_date: builder.getDate(2),
      rrule: 'FREQ=DAILY;INTERVAL=10',
      repeat_from: 'completion',
      list_id: homeId,
    },
    {
      title: 'Put the recycling out',
      due_date: builder.getDate(4),
      rrule: 'FREQ=WEEKLY',
      list_id: homeId,
    },
    {
      title: 'Book the B1 exam',
      due_date: builder.getDate(12),
      goal_id: findGoalId('Reach B1 in Portuguese'),
    },
    { title: 'Renew passport', due_date: builder.getDate(20), priority: 'low' },
    { title: 'Buy running socks', goal_id: halfMarathonId, list_id: shoppingId },
    { title: 'Frame the harbour print', list_id: homeId },
    { title: 'Bleed the radiators', duration_min: 30, list_id: homeId },
    {
      title: 'Send the quarterly figures',
      due_date: builder.getDate(5),
      lead_days: 7,
      duration_min: 90,
      note: 'The template is at https://example.com/figures',
      list_id: workId,
    },
    { title: 'Update the price sheet', priority: 'high', duration_min: 45, list_id: workId },
    { title: 'File last year’s receipts', list_id: workId },
    ...['Olive oil', 'Limes', 'Washing-up liquid'].map((title) => ({ title, list_id: shoppingId })),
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
