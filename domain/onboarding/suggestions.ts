import { addMonths, type LocalDate } from '../dates/localDate';
import { getDefaultDeadline } from '../goals/deadline';
import { getGoalTarget, type GoalTarget } from '../progress/amountProgress';
import type { VisionColor } from '../records/constants';
import type { Routine } from '../records/types';
import type { Frequency } from '../routines/frequency';

/** No suggestion uses chosen weekdays, so a new routine is always due on its first day. */
type RoutineSuggestion = Pick<Routine, 'title' | 'daily_amount' | 'unit'> & Frequency;

type GoalSuggestion = {
  title: string;
  monthCount: number;
  target?: Partial<GoalTarget>;
  routines: RoutineSuggestion[];
  /** Offered in place of `routines`. */
  todoTitles?: string[];
};

type VisionSuggestion = { title: string; color: VisionColor; goals: GoalSuggestion[] };

function buildDaily(
  title: string,
  daily_amount: number | null = null,
  unit: string | null = null,
): RoutineSuggestion {
  return { title, freq_type: 'daily', freq_count: null, weekdays: null, daily_amount, unit };
}

function buildWeekly(title: string, count: number): RoutineSuggestion {
  return { ...buildDaily(title), freq_type: 'weekly_n', freq_count: count };
}

function buildMonthly(title: string, count: number): RoutineSuggestion {
  return { ...buildDaily(title), freq_type: 'monthly_n', freq_count: count };
}

export const VISION_SUGGESTIONS: VisionSuggestion[] = [
  {
    title: 'Feel fit and strong',
    color: 'ember',
    goals: [
      {
        title: 'Run 5 km without stopping',
        monthCount: 3,
        target: { measure: 'latest', target_amount: 5, unit: 'km' },
        routines: [buildWeekly('Easy run', 3), buildDaily('Stretch for 10 minutes')],
      },
      {
        title: 'Do 20 press-ups in a row',
        monthCount: 3,
        target: { measure: 'latest', target_amount: 20, unit: 'press-ups' },
        routines: [buildWeekly('Strength workout', 3), buildDaily('One set of press-ups')],
      },
      {
        title: 'Walk 200 km',
        monthCount: 3,
        target: { target_amount: 200, unit: 'km' },
        routines: [buildDaily('Walk for 30 minutes', 2.5, 'km'), buildMonthly('A long walk', 2)],
      },
    ],
  },
  {
    title: 'A quieter mind',
    color: 'teal',
    goals: [
      {
        title: 'Make meditation a habit',
        monthCount: 2,
        routines: [buildDaily('Meditate for 5 minutes'), buildWeekly('Walk without my phone', 3)],
      },
      {
        title: 'Sleep eight hours a night',
        monthCount: 2,
        routines: [buildDaily('Screens off by ten'), buildWeekly('Early night', 5)],
      },
    ],
  },
  {
    title: 'Speak a new language',
    color: 'violet',
    goals: [
      {
        title: 'Hold a ten-minute conversation',
        monthCount: 6,
        routines: [buildDaily('Practise for 15 minutes'), buildWeekly('Speak with someone', 2)],
      },
      {
        title: 'Learn my first 500 words',
        monthCount: 3,
        target: { target_amount: 500, unit: 'words' },
        routines: [
          buildDaily('Learn six new words', 6, 'words'),
          buildWeekly('Listen to a podcast', 3),
        ],
      },
    ],
  },
  {
    title: 'Worry less about money',
    color: 'gold',
    goals: [
      {
        title: 'Build an emergency fund',
        monthCount: 12,
        routines: [buildWeekly('A no-spend day', 2), buildMonthly('Move money to savings', 2)],
      },
      {
        title: 'Know where my money goes',
        monthCount: 3,
        routines: [buildDaily('Note what I spent'), buildMonthly('Review my budget', 2)],
      },
    ],
  },
  {
    title: 'Write a book',
    color: 'sky',
    goals: [
      {
        title: 'Finish a first draft',
        monthCount: 6,
        target: { target_amount: 50_000, unit: 'words' },
        routines: [
          buildDaily('Write 300 words', 300, 'words'),
          buildWeekly('An hour of writing', 4),
        ],
      },
      {
        title: 'Read twelve great books',
        monthCount: 12,
        target: { target_amount: 12, unit: 'books' },
        routines: [buildDaily('Read 10 pages', 10, 'pages'), buildWeekly('Take reading notes', 2)],
      },
    ],
  },
  {
    title: 'Stay close to my people',
    color: 'rose',
    goals: [
      {
        title: 'Catch up with five old friends',
        monthCount: 3,
        target: { target_amount: 5, unit: 'friends' },
        routines: [buildWeekly('Message a friend', 3), buildMonthly('Meet for a coffee', 2)],
      },
      {
        title: 'Make more time for family',
        monthCount: 3,
        routines: [buildWeekly('Call home', 2), buildWeekly('Dinner without phones', 5)],
      },
      {
        title: 'Plan a weekend together',
        monthCount: 2,
        routines: [],
        todoTitles: ['Agree on a date', 'Book a place to stay', 'Sort out the journey'],
      },
    ],
  },
];

const GENERAL_ROUTINES = [
  buildDaily('Give it 15 minutes'),
  buildWeekly('One focused hour', 3),
  buildMonthly('Look at how it is going', 2),
];

const GENERAL_GOALS: GoalSuggestion[] = [
  { title: 'Keep it up for a month', monthCount: 1, routines: GENERAL_ROUTINES },
  { title: 'Learn the basics', monthCount: 3, routines: GENERAL_ROUTINES },
  { title: 'Reach a first milestone', monthCount: 6, routines: GENERAL_ROUTINES },
];

function findGoals(visionTitle: string): GoalSuggestion[] | undefined {
  return VISION_SUGGESTIONS.find(({ title }) => title === visionTitle)?.goals;
}

function findGoal(goalTitle: string): GoalSuggestion | undefined {
  const goals = VISION_SUGGESTIONS.flatMap((vision) => vision.goals);
  return goals.find(({ title }) => title === goalTitle);
}

/** Returns general suggestions for a title that the user wrote. */
export function listGoalSuggestions(visionTitle: string): GoalSuggestion[] {
  return findGoals(visionTitle) ?? GENERAL_GOALS;
}

/** Returns general suggestions for a title that the user wrote. */
export function listRoutineSuggestions(goalTitle: string): RoutineSuggestion[] {
  return findGoal(goalTitle)?.routines ?? GENERAL_ROUTINES;
}

/** Only a suggested vision has a default goal. */
export function findDefaultGoal(visionTitle: string): GoalSuggestion | undefined {
  return findGoals(visionTitle)?.[0];
}

/**
 * Whether the goal of a vision that was retitled belongs to the earlier title only. A reworded
 * vision keeps a goal that the user wrote.
 */
export function isGoalOutdated(
  goalTitle: string,
  previousVisionTitle: string,
  visionTitle: string,
): boolean {
  if (visionTitle === previousVisionTitle) return false;
  const previousGoals = findGoals(previousVisionTitle) ?? [];
  return (
    findGoals(visionTitle) !== undefined || previousGoals.some(({ title }) => title === goalTitle)
  );
}

/** Only a suggested goal has a default routine. */
export function findDefaultRoutine(goalTitle: string): RoutineSuggestion | undefined {
  return findGoal(goalTitle)?.routines[0];
}

/** Only a suggested goal that is made of to-dos has any. */
export function findTodoTitles(goalTitle: string): string[] | undefined {
  return findGoal(goalTitle)?.todoTitles;
}

/** The form values for `suggestion`, or for a blank goal. */
export function getGoalValues(suggestion: GoalSuggestion | undefined, today: LocalDate) {
  return {
    title: suggestion?.title ?? '',
    deadline: suggestion ? addMonths(today, suggestion.monthCount) : getDefaultDeadline(today),
    ...getGoalTarget(suggestion?.target),
  };
}
