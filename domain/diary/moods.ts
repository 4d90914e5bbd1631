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
