import { groupBy } from '../collections';
import { isMultiDayRange, listComebacks } from './comebacks';
import { countDaysSpent, getActualRange } from './completedGoals';
import {
  findNotableStreak,
  listCountedTodos,
  type GoalHistory,
  type Quantity,
} from './finalFigures';
import { toHundredths } from '../amounts/amounts';
import { toLocalDate } from '../dates/instant';
import {
  addDays,
  getLatestDate,
  intersectRanges,
  isInRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { getExcerpt } from '../diary/body';
import type { Occurrence } from '../events/occurrences';
import { getAmountProgress } from '../progress/amountProgress';
import { getGoalProgress } from '../progress/progress';
import type { Break, DiaryEntry } from '../records/types';
import { getBreakRange } from '../routines/breakRanges';
import { getDayAmount } from '../routines/dayAmounts';
import { listFrequencySpans, type Frequency } from '../routines/frequency';
import type { RoutineLog } from '../routines/routineLog';
import type { DatedStreak } from '../routines/streaks';
import { compareStrings } from '../text/text';

export type Milestone = { date: LocalDate } & (
  | { kind: 'start' | 'finish' }
  | { kind: 'firstStep'; routineTitle: string | null; quantity: Quantity | null }
  | { kind: 'bestStreak'; streak: DatedStreak }
  | { kind: 'break'; endDate: LocalDate; reason: string | null }
  | { kind: 'comeback'; gapDayCount: number }
  | { kind: 'frequencyChange'; routineTitle: string; frequency: Frequency }
  | { kind: 'halfAmount'; quantity: Quantity; isPastMidpoint: boolean }
  | { kind: 'halfTime'; checkCount: number }
  | { kind: 'todo' | 'event'; title: string; repeatCount: number }
);

const MAX_HIGHLIGHT_COUNT = 8;
const MIN_DAYS_FOR_HALF_TIME = 7;

const KINDS_BY_IMPORTANCE: readonly Milestone['kind'][] = [
  'finish',
  'start',
  'firstStep',
  'bestStreak',
  'halfAmount',
  'comeback',
  'break',
  'frequencyChange',
  'halfTime',
  'event',
  'todo',
];

function sortByDate<Item extends { date: LocalDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareStrings(left.date, right.date));
}

/** The days with a check or an amount, unordered. */
function listRecordedDates(log: RoutineLog): LocalDate[] {
  const amountDates = [...log.dayRows.keys()].filter(
    (date) => getDayAmount(log, date) > 0 && isInRange(date, log.activeRange),
  );
  return [...log.checkDates, ...amountDates];
}

function findFirstStep({ goal, logs, entries }: GoalHistory): Milestone | null {
  const routineSteps = logs.flatMap((log) =>
    listRecordedDates(log).map((date) => {
      const { title, unit } = log.routine;
      const amount = getDayAmount(log, date);
      return { date, routineTitle: title, quantity: amount > 0 ? { amount, unit } : null };
    }),
  );
  const entrySteps = entries.map(({ date, amount }) => ({
    date,
    routineTitle: null,
    quantity: { amount, unit: goal.unit },
  }));
  const [step] = sortByDate([...routineSteps, ...entrySteps]);
  return step ? { kind: 'firstStep', ...step } : null;
}

/** Never before `firstStep`, although the streak can start under a previous goal. */
function findBestStreak(
  { goal, logs }: GoalHistory,
  firstStep: Milestone | null,
  weekStart: WeekStart,
): Milestone | null {
  const streak = findNotableStreak(logs, goal.completed_on, weekStart);
  if (!streak) return null;
  return { kind: 'bestStreak', date: getLatestDate(streak.start, firstStep?.date ?? null), streak };
}

/** Null if one step went from below the midpoint to the target. */
function findHalfAmount({ goal, logs, entries }: GoalHistory): Milestone | null {
  const progress = getAmountProgress(goal, entries, logs);
  if (!progress) return null;
  const getDistance = (amount: number) => toHundredths(amount) - toHundredths(goal.start_amount);
  const getShare = (amount: number) => getDistance(amount) / getDistance(progress.targetAmount);
  const item = progress.history.find(({ goalAmount }) => getShare(goalAmount) >= 0.5);
  if (!item || getShare(item.goalAmount) >= 1) return null;
  const quantity = { amount: item.goalAmount, unit: goal.unit };
  const isPastMidpoint = getShare(item.goalAmount) > 0.5;
  return { kind: 'halfAmount', date: item.date, quantity, isPastMidpoint };
}

/** Null for an abandoned goal, whose closing day does not mark the whole distance. */
function findHalfTime({ goal, logs }: GoalHistory): Milestone | null {
  if (goal.status === 'abandoned') return null;
  const dayCount = countDaysSpent(goal);
  const date = addDays(goal.completed_on, -Math.floor(dayCount / 2));
  const { checkCount } = getGoalProgress(logs, date);
  if (dayCount < MIN_DAYS_FOR_HALF_TIME || checkCount === 0) return null;
  return { kind: 'halfTime', date, checkCount };
}

/** From the first to the last day on which `row` is a break for one of `logs`. */
function findBreakSpan(logs: readonly RoutineLog[], row: Break): DateRange | null {
  const dates = logs
    .filter((log) => log.breaks.includes(row))
    .flatMap((log) => log.breakRanges.map((range) => intersectRanges(range, log.activeRange)))
    .map((range) => intersectRanges(range, getBreakRange(row)))
    .flatMap(({ start, end }) => (start <= end ? [start, end] : []))
    .sort();
  const [start, end] = [dates.at(0), dates.at(-1)];
  return start && end ? { start, end } : null;
}

/** A break that lies within another is omitted, unless it gives a different reason. */
function listBreaks({ logs }: GoalHistory): Milestone[] {
  const breaks = [...new Set(logs.flatMap((log) => log.breaks))].flatMap((row) => {
    const span = findBreakSpan(logs, row);
    return span && isMultiDayRange(span) ? { ...span, reason: row.reason } : [];
  });
  breaks.sort(
    (left, right) =>
      compareStrings(left.start, right.start) ||
      compareStrings(right.end, left.end) ||
      compareStrings(right.reason ?? '', left.reason ?? ''),
  );
  return breaks.flatMap(({ start, end, reason }, index): Milestone[] => {
    const isCovered = breaks
      .slice(0, index)
      .some((other) => other.end >= end && (!reason || reason === other.reason));
    return isCovered ? [] : [{ kind: 'break', date: start, endDate: end, reason }];
  });
}

function listFrequencyChanges({ logs }: GoalHistory): Milestone[] {
  return logs.flatMap(({ routine, activeRange }) =>
    listFrequencySpans(routine, activeRange)
      .slice(1)
      .map(({ start, frequency }) => ({
        kind: 'frequencyChange',
        date: start,
        routineTitle: routine.title,
        frequency,
      })),
  );
}

/** Items that share a title, as those of a series do, make one milestone on their first date. */
function groupRepeats(
  kind: 'todo' | 'event',
  items: readonly { date: LocalDate; title: string }[],
): Milestone[] {
  return [...groupBy(sortByDate(items), (item) => item.title).values()].flatMap((group) =>
    group.slice(0, 1).map((first) => ({ kind, ...first, repeatCount: group.length })),
  );
}

/** Ascending, and ending with the finish. `occurrences` may include those of other goals. */
export function listMilestones(
  history: GoalHistory,
  occurrences: readonly Occurrence[],
  weekStart: WeekStart,
): Milestone[] {
  const { goal, logs } = history;
  const { start, end } = getActualRange(goal);
  const doneTodos = listCountedTodos(history)
    .flatMap(({ title, done_at }) => (done_at ? [{ title, date: toLocalDate(done_at) }] : []))
    .filter(({ date }) => date <= end);
  const events = occurrences
    .filter(({ event, firstPart }) => event.goal_id === goal.id && !firstPart)
    .map(({ event, date }) => ({ title: event.title, date }));

  const firstStep = findFirstStep(history);
  const steps = sortByDate(
    [
      firstStep,
      ...listComebacks(logs, weekStart).map((comeback): Milestone => ({
        kind: 'comeback',
        ...comeback,
      })),
      ...listFrequencyChanges(history),
      findBestStreak(history, firstStep, weekStart),
      findHalfAmount(history) ?? findHalfTime(history),
      ...groupRepeats('todo', doneTodos),
      ...groupRepeats('event', events),
      ...listBreaks(history),
    ].filter((step) => step !== null),
  ).filter(({ date }) => date <= end);

  const milestones: Milestone[] = [...steps, { kind: 'finish', date: end }];
  const hasOpening = steps[0]?.kind === 'firstStep' || milestones.some(({ date }) => date <= start);
  return hasOpening ? milestones : [{ kind: 'start', date: start }, ...milestones];
}

/** At most eight of `milestones`, in order. Every kind gets one before any kind gets a second. */
export function listHighlights(milestones: readonly Milestone[]): Milestone[] {
  const highlights = KINDS_BY_IMPORTANCE.flatMap((kind) =>
    milestones
      .filter((milestone) => milestone.kind === kind)
      .map((milestone, indexInKind) => ({ milestone, indexInKind })),
  )
    .sort((left, right) => left.indexInKind - right.indexInKind)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ milestone }) => milestone);
  return milestones.filter((milestone) => highlights.includes(milestone));
}

/** The whole closing note for the finish, or else the first line of that day's note or diary. */
function findMilestoneNote(
  { kind, date }: Milestone,
  { goal, logs, entries }: GoalHistory,
  diaryEntries: readonly DiaryEntry[],
): string | null {
  const closingNote = goal.closing_note?.trim();
  if (kind === 'finish' && closingNote) return closingNote;

  const text = [
    ...logs.map((log) => log.dayRows.get(date)?.note),
    ...entries.filter((entry) => entry.date === date).map((entry) => entry.note),
    diaryEntries.find((entry) => entry.date === date)?.body,
  ].find((candidate) => candidate?.trim());
  const firstLine = text?.trim().split('\n')[0];
  return firstLine ? getExcerpt(firstLine) : null;
}

/** One item for each of `milestones`. Those of one day share a note, which the last of them gets. */
export function listMilestoneNotes(
  milestones: readonly Milestone[],
  history: GoalHistory,
  diaryEntries: readonly DiaryEntry[],
): (string | null)[] {
  const notes = milestones.map((milestone) => findMilestoneNote(milestone, history, diaryEntries));
  return notes.map((note, index) => {
    const isSameDayAsNext = milestones[index]?.date === milestones[index + 1]?.date;
    return isSameDayAsNext && note === notes[index + 1] ? null : note;
  });
}
