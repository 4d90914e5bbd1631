import type { DayContents } from './dayContents';
import { describeCompletion, getCompletionShare } from '../routines/dueRule';
import { formatCount } from '../text/text';

export type DotKind = 'event' | 'todo' | 'diary';

/** One day's part of the band under events that span days. */
type BandSegment = { isStart: boolean; isEnd: boolean };

/** What a day cell draws. Plain values, so that an unchanged cell is detected by deep equality. */
export type DayMarks = {
  dots: DotKind[];
  /** The share of routines done, 0–1. */
  ringProgress: number | null;
  hasDeadline: boolean;
  band: BandSegment | null;
  /** The phrases that follow the date in the cell's accessible name. */
  descriptions: string[];
};

const DOT_ORDER: readonly DotKind[] = ['event', 'todo', 'diary'];

function getBandSegment({ date, occurrences }: DayContents): BandSegment | null {
  const spans = occurrences.filter((occurrence) => occurrence.lastDate > occurrence.date);
  if (spans.length === 0) return null;
  return {
    isStart: spans.every((span) => span.date === date),
    isEnd: spans.every((span) => span.lastDate === date),
  };
}

function describeDay({ occurrences, todos, diaryEntry, completion, deadlines }: DayContents) {
  return [
    occurrences.length > 0 && formatCount(occurrences.length, 'event'),
    todos.length > 0 && formatCount(todos.length, 'to-do'),
    diaryEntry !== null && 'diary entry',
    completion !== null && describeCompletion(completion),
    deadlines.length > 0 && formatCount(deadlines.length, 'goal deadline'),
  ].filter((phrase) => phrase !== false);
}

export function getDayMarks(day: DayContents): DayMarks {
  const hasDot = {
    event: day.occurrences.length > 0,
    todo: day.todos.length > 0,
    diary: day.diaryEntry !== null,
  };
  return {
    dots: DOT_ORDER.filter((kind) => hasDot[kind]),
    ringProgress: day.completion && getCompletionShare(day.completion),
    hasDeadline: day.deadlines.length > 0,
    band: getBandSegment(day),
    descriptions: describeDay(day),
  };
}
