import type { DayContents } from './dayContents';
import { listItems } from './items';
import { countBookedMinutes } from './timeline';
import { MINUTES_PER_HOUR } from '../dates/localTime';
import { describeCompletion, getCompletionShare } from '../routines/dueRule';
import { formatCount } from '../text/text';

/** `laterRound` takes the place of `todo` on a day that has only later rounds. */
export type DotKind = 'event' | 'todo' | 'laterRound' | 'diary';

/** One day's part of the band under events that span days. */
type BandSegment = { isStart: boolean; isEnd: boolean };

/** What a day cell draws. Plain values, so that an unchanged cell is detected by deep equality. */
export type DayMarks = {
  dots: DotKind[];
  /** 0 for up to an hour of events, rising to 1 at `FULL_DAY_HOURS`. */
  busyness: number;
  /** The share of routines done, 0–1. */
  ringProgress: number | null;
  hasDeadline: boolean;
  hasAchievement: boolean;
  isBreak: boolean;
  band: BandSegment | null;
  /** The phrases that follow the date in the cell's accessible name. */
  descriptions: string[];
};

const FULL_DAY_HOURS = 8;

function getBandSegment(day: DayContents): BandSegment | null {
  const spans = [...day.occurrences, ...day.deviceOccurrences].filter(
    ({ date, lastDate }) => lastDate > date,
  );
  if (spans.length === 0) return null;
  return {
    isStart: spans.every((span) => span.date === day.date),
    isEnd: spans.every((span) => span.lastDate === day.date),
  };
}

function countEvents(day: DayContents): number {
  return day.occurrences.length + day.deviceOccurrences.length;
}

function countBookedHours({ occurrences, deviceOccurrences, date }: DayContents): number {
  const minutes = countBookedMinutes(listItems({ occurrences, deviceOccurrences }), date);
  return Math.round(minutes / MINUTES_PER_HOUR);
}

function listDots(day: DayContents): DotKind[] {
  const dots: DotKind[] = [];
  if (countEvents(day) > 0) dots.push('event');
  if (day.todos.length > 0) dots.push('todo');
  else if (day.laterRounds.length > 0) dots.push('laterRound');
  if (day.diaryEntry !== null) dots.push('diary');
  return dots;
}

function describeDay(day: DayContents, bookedHours: number): string[] {
  const describeCount = (count: number, noun: string) => count > 0 && formatCount(count, noun);
  return [
    ...day.achievements.map((goal) => `achieved ${goal.title}`),
    describeCount(countEvents(day), 'event'),
    bookedHours > 1 && `${bookedHours} hours booked`,
    describeCount(day.todos.length, 'to-do'),
    describeCount(day.laterRounds.length, 'repeating to-do'),
    day.diaryEntry !== null && 'diary entry',
    day.isBreak && 'on a break',
    day.completion !== null && describeCompletion(day.completion),
    describeCount(day.deadlines.length, 'goal deadline'),
  ].filter((phrase) => phrase !== false);
}

export function getDayMarks(day: DayContents): DayMarks {
  const bookedHours = countBookedHours(day);
  return {
    dots: listDots(day),
    busyness: Math.min(Math.max(bookedHours - 1, 0) / (FULL_DAY_HOURS - 1), 1),
    ringProgress: day.completion && getCompletionShare(day.completion),
    hasDeadline: day.deadlines.length > 0,
    hasAchievement: day.achievements.length > 0,
    isBreak: day.isBreak,
    band: getBandSegment(day),
    descriptions: describeDay(day, bookedHours),
  };
}
