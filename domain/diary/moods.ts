import { groupBy, sumBy } from '../collections';
import { DAYS_PER_WEEK, isInRange, toEpochDay, type DateRange } from '../dates/localDate';
import type { DiaryEntry } from '../records/types';
import { formatCount } from '../text/text';

/** From the lowest mood to the highest. */
export const MOODS = [1, 2, 3, 4, 5] as const;

const MOOD_LABELS: Record<number, string> = {
  1: 'Rough',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Wonderful',
};

export function getMoodLabel(mood: number | null): string | undefined {
  return mood === null ? undefined : MOOD_LABELS[mood];
}

/** A longer range is drawn as weekly averages. */
const MAX_DAILY_SPAN = 62;

/** `position` runs from 0 at the start of the range to 1 at its end. */
export type MoodPoint = { position: number; mood: number };

/** The points of the mood line, in date order, and the same information in words. */
export function summarizeMoods(
  entries: readonly DiaryEntry[],
  range: DateRange,
): { points: MoodPoint[]; description: string } {
  const firstDay = toEpochDay(range.start);
  const span = Math.max(toEpochDay(range.end) - firstDay, 1);
  const samples = entries
    .flatMap(({ date, mood }) =>
      mood !== null && isInRange(date, range) ? { offset: toEpochDay(date) - firstDay, mood } : [],
    )
    .sort((left, right) => left.offset - right.offset);

  const binSize = span > MAX_DAILY_SPAN ? DAYS_PER_WEEK : 1;
  const bins = groupBy(samples, ({ offset }) => Math.floor(offset / binSize));
  const points = [...bins.values()].map((bin) => ({
    position: sumBy(bin, ({ offset }) => offset) / bin.length / span,
    mood: sumBy(bin, ({ mood }) => mood) / bin.length,
  }));

  const counts = [...groupBy(samples, ({ mood }) => mood)]
    .sort(([left], [right]) => right - left)
    .map(([mood, days]) => `${MOOD_LABELS[mood]} on ${formatCount(days.length, 'day')}`);
  return { points, description: `Moods: ${counts.join(', ')}` };
}
