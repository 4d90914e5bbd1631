import { getExcerpt } from '../diary/body';
import type { Goal, Vision } from '../records/types';
import { isBlank } from '../text/text';

/** The user's own words, with a caption that says where they wrote them. */
export type Quote = { text: string; caption: string };

function quoteGoal({ title, closing_note }: Goal): Quote {
  return { text: getExcerpt(closing_note ?? ''), caption: `What made “${title}” work` };
}

function quoteVision({ title, description }: Vision): Quote {
  return { text: getExcerpt(description ?? ''), caption: `Your vision: ${title}` };
}

/**
 * The first of: the closing note of an achieved goal of `visions`, the description of one of them,
 * and the closing note of any achieved goal. `completedGoals` is in order of preference.
 */
export function findQuote(
  visions: readonly Vision[],
  completedGoals: readonly Goal[],
): Quote | undefined {
  const notedGoals = completedGoals.filter(
    ({ status, closing_note }) => status === 'achieved' && !isBlank(closing_note ?? ''),
  );
  const relatedGoal = notedGoals.find((goal) => visions.some(({ id }) => id === goal.vision_id));
  if (relatedGoal) return quoteGoal(relatedGoal);
  const describedVision = visions.find(({ description }) => !isBlank(description ?? ''));
  if (describedVision) return quoteVision(describedVision);
  return notedGoals[0] && quoteGoal(notedGoals[0]);
}
