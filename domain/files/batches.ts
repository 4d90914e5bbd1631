import { AccountIndex } from './AccountIndex';
import { toLoggedChange, writeLog } from './importLog';
import { describeWrittenItems } from './planGroups';
import { mapItems, type Task } from './task';
import type { AccountContext, ImportPlan } from './types';
import { splitIntoChunks } from '../collections';
import type { Id } from '../records/ids';
import type { CommitOptions, Mutation } from '../records/mutations';

/** Small enough to commit within a frame or two on a slow phone. */
const MIN_BATCH_SIZE = 500;

/** Each commit indexes its table, so the total time is linear only if commits are few. */
const MAX_BATCH_COUNT = 10;

export type Batch = { mutations: Mutation[]; options: CommitOptions };

export type ImportRequest = { importId: Id; fileName: string; appliesChanges: boolean };

export function toBatches(mutations: readonly Mutation[], options: CommitOptions = {}): Batch[] {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(mutations.length / MAX_BATCH_COUNT));
  return splitIntoChunks(mutations, batchSize).map((chunk) => ({ mutations: chunk, options }));
}

/**
 * The log comes first, so that an interrupted import can be undone. Additions come next, because a
 * changed row may refer to an added one.
 */
export function* listBatches(
  plan: ImportPlan,
  { importId, fileName, appliesChanges }: ImportRequest,
  context: AccountContext,
): Task<Batch[]> {
  const account = new AccountIndex(context);
  const items = plan.items.filter(({ outcome }) => appliesChanges || outcome !== 'changed');
  const mutations = [...items, plan].flatMap((entry) => entry.mutations ?? []);
  const changes = yield* mapItems(mutations, (mutation) => toLoggedChange(mutation, account) ?? []);

  const header = { import_id: importId, file_name: fileName, summary: describeWrittenItems(items) };
  const isChange = ({ table, id }: Mutation) => account.findRow(table, id) !== undefined;
  const additions = mutations.filter((mutation) => !isChange(mutation));
  return [
    ...toBatches(writeLog(header, changes.flat(), context.rows.import_logs, context.now)),
    // An added row needs a fresh stamp, or the tombstone of its deletion would win.
    ...toBatches(additions, { importId }),
    ...toBatches(mutations.filter(isChange), { keepStamps: plan.format === 'backup' }),
  ];
}
