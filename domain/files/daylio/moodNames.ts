import { groupBy } from '../../collections';
import type { Mutation } from '../../records/mutations';
import { foldText } from '../../text/search';
import { saveSource } from '../importSources';
import { memoize } from '../memoize';
import type { MoodQuestion, PlanContext } from '../types';

/** Daylio's five moods, before the user renames them. */
const DEFAULT_MOODS = new Map([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

function getSourceKey(name: string): string {
  return `daylio-mood:${foldText(name)}`;
}

/** The answer from an earlier import, which is stored as the source's only snapshot. */
function findSavedMood(name: string, { account }: PlanContext): number | null {
  const source = account.findSource(getSourceKey(name));
  return Number(source?.snapshots[source.id]?.mood) || null;
}

/** The mood from 1 to 5 that `name` stands for, or null if the user has not said. */
export function findMood(name: string, context: PlanContext): number | null {
  const key = foldText(name);
  return DEFAULT_MOODS.get(key) ?? context.moods?.get(key) ?? findSavedMood(name, context);
}

/** One question for each of `names` that is not a default, the most frequent first. */
export function listMoodQuestions(names: readonly string[], context: PlanContext): MoodQuestion[] {
  return [...groupBy(names, memoize(foldText))]
    .filter(([key]) => key !== '' && !DEFAULT_MOODS.has(key))
    .map(([key, uses]) => ({
      key,
      name: uses[0] ?? key,
      count: uses.length,
      mood: findMood(key, context),
    }))
    .sort((left, right) => right.count - left.count);
}

/** Records the answers, so that the next export from Daylio gives the same averages. */
export function saveMoods(
  questions: readonly MoodQuestion[],
  { account, now }: PlanContext,
): Mutation[] {
  return questions.flatMap(({ name, mood }) => {
    if (mood === null) return [];
    const key = getSourceKey(name);
    const id = account.getSourceId(key);
    const source = { id, target_id: id, snapshots: { [id]: { mood: String(mood) } } };
    return saveSource({ ...source, kind: 'item', modified_at: null }, account.findSource(key), now);
  });
}
