import { getWeekRange } from '@domain/dates/localDate';
import { END_OF_DAY } from '@domain/dates/localTime';
import type { RowInput } from '@domain/records/types';

import type { AccountBuilder } from './AccountBuilder';

const OUTINGS = [
  { title: 'Lunch with the team', start_time: '12:30', end_time: '13:30' },
  { title: 'Cinema', start_time: '20:00', end_time: '22:15' },
  { title: 'Eye test', start_time: '09:15', end_time: '09:45' },
  { title: 'Dinner with the neighbours', start_time: '19:00', end_time: '22:00' },
  { title: 'Bike service', start_time: '08:30', end_time: '09:00' },
  { title: 'Call with the bank', start_time: '14:00', end_time: '14:30' },
];

export function addSampleEvents(builder: AccountBuilder): void {
  const events: Omit<RowInput<'events'>, 'id'>[] = [
    {
      title: 'Physio appointment',
      date: builder.getDate(0),
      start_time: '10:00',
      end_time: '10:45',
      remind_min: 15,
      second_remind_min: 1440,
      goal_id: builder.getRow('goals', 'Finish a half marathon').id,
      note: 'Bring running shoes. The exercises are at https://example.com/knee',
    },
    {
      title: 'Book club',
      date: builder.getDate(0),
      start_time: '19:30',
      end_time: '22:00',
      location: 'The library café',
      rrule: 'FREQ=MONTHLY',
      color: 'violet',
    },
    {
      title: 'Yoga class',
      date: builder.getDate(-80),
      start_time: '18:30',
      end_time: '19:30',
      rrule: 'FREQ=WEEKLY',
      color: 'teal',
    },
    {
      title: 'Night train',
      date: builder.getDate(6),
      start_time: '22:30',
      end_time: END_OF_DAY,
      continuation_end_time: '07:10',
    },
    {
      title: 'First-aid course',
      date: getWeekRange(builder.getDate(21), 'mon').start,
      start_time: '09:30',
      end_time: '12:00',
      rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;COUNT=5',
      color: 'ember',
    },
    // It overlaps that week's yoga class.
    { title: 'Leaving drinks', date: builder.getDate(4), start_time: '18:00', end_time: '20:00' },
    {
      title: 'Trip to the coast',
      date: builder.getDate(7),
      end_date: builder.getDate(9),
      all_day: true,
    },
    {
      title: 'Mum’s birthday',
      date: builder.getDate(18),
      all_day: true,
      rrule: 'FREQ=YEARLY',
      color: 'rose',
    },
  ];
  for (const event of events) builder.addRow('events', event);

  for (let offset = -120; offset < 60; offset += builder.random.nextInt(3, 9)) {
    builder.addRow('events', {
      ...builder.random.pickItem(OUTINGS),
      date: builder.getDate(offset),
    });
  }
}
