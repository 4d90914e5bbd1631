import { AccountIndex } from './AccountIndex';
import { deleteDisplacedLogs, toLoggedChange, writeLog } from './importLog';
import { describeWrittenItems, listAcceptedItems } from './planGroups';
import { mapItems, type Task } from './task';
import type { AccountContext, ImportPlan } from './types';
import { groupBy, splitIntoChunks } from '../collections';
import { toLocalDate } from '../dates/instant';
import type { Id } from '../records/ids';
import type { CommitOptions, Mutation } from '../records/mutations';

/** Small enough to commit within a few frames on a phone. */
const BATCH_SIZE = 125;

export type Batch = { mutations: Mutation[]; options: CommitOptions };

export type ImportRequest = { importId: Id; fileName: string; appliesChanges: boolean };

export function toBatches(mutations: readonly Mutation[], options: CommitOptions = {}): Batch[] {
  return splitIntoChunks(mutations, BATCH_SIZE).map((chunk) => ({ mutations: chunk, options }));
}

/** Sources come last, grouped by the id prefix that is their bucket, so a batch rewrites few. */
function orderAdditions(additions: readonly Mutation[]): Mutation[] {
  const groups = groupBy(additions, ({ table, id }) =>
    table === 'import_sources' ? id.charAt(0) : '',
  );
  return [...groups.keys()].sort().flatMap((idPrefix) => groups.get(idPrefix) ?? []);
}

/**
 * The log comes first, so that an interrupted import can be undone. Additions come next, because a
 * changed row may refer to an added one. Older logs go last, so that a cancelled import keeps them.
 */
export function* listBatches(
  plan: ImportPlan,
  { importId, fileName, appliesChanges }: ImportRequest,
  context: AccountContext,
): Task<Batch[]> {
  const account = new AccountIndex(context);
  const items = listAcceptedItems(plan.items, appliesChanges);
  const mutations = [...items, plan].flatMap((entry) => entry.mutations ?? []);
  const loggedChanges: string[] = [];
  const additions: Mutation[] = [];
  const edits: Mutation[] = [];
  yield* mapItems(mutations, (mutation) => {
    const change = toLoggedChange(mutation, account);
    if (change) loggedChanges.push(JSON.stringify(change));
    (account.findRow(mutation.table, mutation.id) ? edits : additions).push(mutation);
  });

  const header = { import_id: importId, file_name: fileName, summary: describeWrittenItems(items) };
  return [
    ...toBatches(writeLog(header, loggedChanges, context.now)),
    // An added row needs a fresh stamp, or the tombstone of its deletion would win.
    ...toBatches(orderAdditions(additions), { importId }),
    ...toBatches(edits, { keepStamps: plan.format === 'backup' }),
    ...toBatches(deleteDisplacedLogs(context.rows.import_logs, toLocalDate(context.now))),
  ];
}
