import { getWeekday, listDates } from '@domain/dates/localDate';
import type { Goal, Vision } from '@domain/records/types';

import type { AccountBuilder } from './AccountBuilder';
import { SAMPLE_VISIONS, type SampleGoal, type SampleRoutine } from './samplePlan';

const REVIEW_HISTORY_DAYS = 60;
const REVIEW_PROBABILITY = 0.75;

export function addSamplePlan(builder: AccountBuilder): void {
  const reviewRange = { start: builder.getDate(-REVIEW_HISTORY_DAYS), end: builder.getDate(-1) };

  for (const { goals, ...fields } of SAMPLE_VISIONS) {
    const vision = builder.addRow('visions', fields);
    for (const date of listDates(reviewRange)) {
      if (builder.random.nextBoolean(REVIEW_PROBABILITY)) builder.addReview(vision.id, date);
    }
    for (const goal of goals) addGoal(builder, vision, goal);
  }
}

function addGoal(builder: AccountBuilder, vision: Vision, sample: SampleGoal): void {
  const { outcome } = sample;
  const goal = builder.addRow('goals', {
    vision_id: vision.id,
    title: sample.title,
    start_date: builder.getDate(sample.startOffset),
    deadline: builder.getDate(sample.deadlineOffset),
    ...(outcome && {
      status: outcome.status,
      completed_on: builder.getDate(outcome.offset),
      completed_at: builder.getInstant(outcome.offset),
      closing_note: outcome.note,
    }),
  });
  for (const routine of sample.routines) addRoutine(builder, goal, routine);
}

function addRoutine(builder: AccountBuilder, goal: Goal, sample: SampleRoutine): void {
  const { usualWeekdays, adherence, ...fields } = sample;
  const start = goal.start_date;
  const routine = builder.addRow('routines', { ...fields, goal_id: goal.id, start_date: start });

  for (const date of listDates({ start, end: goal.completed_on ?? builder.getDate(-1) })) {
    if (usualWeekdays.includes(getWeekday(date)) && builder.random.nextBoolean(adherence)) {
      builder.addCheck(routine.id, date);
    }
  }
}
