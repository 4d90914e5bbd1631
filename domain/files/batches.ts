import { splitIntoChunks } from '../collections';
import type { Mutation } from '../records/mutations';
import type { ImportFormat, ImportOutcome, PlanItem } from './types';

/** Small enough to commit within a frame or two on a slow phone. */
const BATCH_SIZE = 500;

export type Batch = { mutations: Mutation[]; keepStamps: boolean };

/** Additions come first, because a changed row may refer to an added one. */
export function listBatches(format: ImportFormat, items: readonly PlanItem[]): Batch[] {
  const listMutations = (outcome: ImportOutcome) =>
    items.filter((item) => item.outcome === outcome).flatMap((item) => item.mutations);
  const toBatches = (mutations: Mutation[], keepStamps: boolean) =>
    splitIntoChunks(mutations, BATCH_SIZE).map((chunk) => ({ mutations: chunk, keepStamps }));

  const changes = listMutations('changed');
  const isRestoredRow = (mutation: Mutation) => format === 'backup' && mutation.kind === 'put';
  return [
    // An added row needs a fresh stamp, or the tombstone of its deletion would win.
    ...toBatches(listMutations('added'), false),
    ...toBatches(changes.filter(isRestoredRow), true),
    ...toBatches(
      changes.filter((mutation) => !isRestoredRow(mutation)),
      false,
    ),
  ];
}
