import { updateRow, type Mutation } from '../records/mutations';
import type { Goal, Vision } from '../records/types';
import { formatCount } from '../text/text';

type ArchiveResult = { ok: true; mutations: Mutation[] } | { ok: false; message: string };

/** An active goal overrides `archived`. Two devices can produce that state between them. */
export function isVisionArchived(vision: Vision, goals: readonly Goal[]): boolean {
  return (
    vision.archived &&
    !goals.some((goal) => goal.vision_id === vision.id && goal.status === 'active')
  );
}

/** Refuses while any of the vision's `goals` is active. `message` is written for users. */
export function archiveVision(vision: Vision, goals: readonly Goal[]): ArchiveResult {
  const activeCount = goals.filter((goal) => goal.status === 'active').length;
  if (activeCount === 0) {
    return { ok: true, mutations: [updateRow('visions', vision.id, { archived: true })] };
  }
  const pronoun = activeCount === 1 ? 'it' : 'them';
  return {
    ok: false,
    message: `This vision has ${formatCount(activeCount, 'goal')} under way. Mark ${pronoun} as achieved or abandoned first, then archive the vision.`,
  };
}

/** Has no effect on a vision that is not archived. */
export function restoreVision(visionId: Vision['id']): Mutation[] {
  return [updateRow('visions', visionId, { archived: false })];
}
