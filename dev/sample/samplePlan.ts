import type { GoalStatus, VisionColor } from '@domain/records/constants';
import type { RowInput } from '@domain/records/types';

export type SampleRoutine = Omit<RowInput<'routines'>, 'id' | 'goal_id' | 'start_date'> & {
  /** The weekdays on which the routine is usually done. */
  usualWeekdays: number[];
  /** The probability that a usual day was checked. */
  adherence: number;
};

/** Dates are offsets in days from today. */
export type SampleGoal = {
  title: string;
  startOffset: number;
  deadlineOffset: number;
  outcome?: { status: GoalStatus; offset: number; note?: string };
  routines: SampleRoutine[];
};

type SampleVision = { title: string; description: string; color: VisionColor; goals: SampleGoal[] };

function defineDaily(title: string, adherence: number): SampleRoutine {
  return { title, freq_type: 'daily', usualWeekdays: [0, 1, 2, 3, 4, 5, 6], adherence };
}

function defineWeekly(title: string, usualWeekdays: number[], adherence: number): SampleRoutine {
  const freq_count = usualWeekdays.length;
  return { title, freq_type: 'weekly_n', freq_count, usualWeekdays, adherence };
}

function defineWeekdays(title: string, weekdays: number[], adherence: number): SampleRoutine {
  return { title, freq_type: 'weekdays', weekdays, usualWeekdays: weekdays, adherence };
}

export const SAMPLE_VISIONS: SampleVision[] = [
  {
    title: 'Run a marathon',
    description: 'Reach the finish strong enough to enjoy it.',
    color: 'gold',
    goals: [
      {
        title: 'Finish a half marathon',
        startOffset: -94,
        deadlineOffset: 73,
        routines: [defineWeekly('Easy run', [1, 3, 6], 0.92)],
      },
      {
        title: 'Build a strong core',
        startOffset: -98,
        deadlineOffset: -7,
        routines: [defineWeekdays('Plank and bridges', [2, 5], 0.55)],
      },
      {
        title: 'Run 10 km without stopping',
        startOffset: -130,
        deadlineOffset: 8,
        outcome: {
          status: 'achieved',
          offset: -4,
          note: 'Shoes by the door, and no checking the weather.',
        },
        routines: [defineWeekly('Intervals in the park', [2, 4, 0], 0.94)],
      },
      {
        title: 'Swim twice a week',
        startOffset: -210,
        deadlineOffset: -60,
        outcome: { status: 'abandoned', offset: -127, note: 'The pool closed for repairs.' },
        routines: [defineWeekly('Lengths', [2, 4], 0.45)],
      },
    ],
  },
  {
    title: 'Live by the sea',
    description: 'A balcony in Porto and neighbours I can chat with.',
    color: 'violet',
    goals: [
      {
        title: 'Reach B1 in Portuguese',
        startOffset: -53,
        deadlineOffset: 174,
        routines: [
          { ...defineDaily('Portuguese, 20 minutes', 0.97), reminder_time: '20:30' },
          {
            title: 'Conversation class',
            freq_type: 'monthly_n',
            freq_count: 4,
            usualWeekdays: [4],
            adherence: 0.95,
          },
        ],
      },
      { title: 'Save the deposit', startOffset: -160, deadlineOffset: 358, routines: [] },
      {
        title: 'Pass the A2 exam',
        startOffset: -240,
        deadlineOffset: -50,
        outcome: { status: 'achieved', offset: -54, note: 'Flashcards on the tram added up.' },
        routines: [defineDaily('Flashcards', 0.88)],
      },
    ],
  },
  {
    title: 'A quieter mind',
    description: 'Slow mornings, more books and fewer screens.',
    color: 'teal',
    goals: [
      {
        title: 'Meditate for a hundred days',
        startOffset: -41,
        deadlineOffset: 58,
        routines: [defineDaily('Sit for ten minutes', 0.8)],
      },
      {
        title: 'Read twelve novels',
        startOffset: -370,
        deadlineOffset: -150,
        outcome: { status: 'achieved', offset: -140 },
        routines: [defineWeekdays('Read before bed', [0, 1, 2, 3, 4], 0.82)],
      },
    ],
  },
];
