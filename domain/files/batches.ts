import { splitIntoChunks } from '../collections';
import type { ImportFormat, ImportOutcome, PlanItem } from './types';
import type { Id } from '../records/ids';
import type { CommitOptions, Mutation } from '../records/mutations';

/** Small enough to commit within a frame or two on a slow phone. */
const MIN_BATCH_SIZE = 500;

/** Each commit indexes its table, so the total time is linear only if commits are few. */
const MAX_BATCH_COUNT = 10;

export type Batch = { mutations: Mutation[]; options: CommitOptions };

function toBatches(mutations: readonly Mutation[], options: CommitOptions = {}): Batch[] {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(mutations.length / MAX_BATCH_COUNT));
  return splitIntoChunks(mutations, batchSize).map((chunk) => ({ mutations: chunk, options }));
}

/** Additions come first, because a changed row may refer to an added one. */
export function listBatches(
  format: ImportFormat,
  items: readonly PlanItem[],
  importId: Id,
): Batch[] {
  const listMutations = (outcome: ImportOutcome) =>
    items.filter((item) => item.outcome === outcome).flatMap((item) => item.mutations);

  return [
    // An added row needs a fresh stamp, or the tombstone of its deletion would win.
    ...toBatches(listMutations('added'), { importId }),
    ...toBatches(listMutations('changed'), { keepStamps: format === 'backup' }),
  ];
}
