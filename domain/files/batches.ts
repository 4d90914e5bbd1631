import { AccountIndex } from './AccountIndex';
import { deleteDisplacedLogs, toLoggedChange, writeLog } from './importLog';
import { describeWrittenItems, listAcceptedItems } from './planGroups';
import { mapItems, runSubtask, type Task } from './task';
import type { AccountContext, ImportPlan } from './types';
import { groupBy, splitIntoChunks } from '../collections';
import { toLocalDate } from '../dates/instant';
import type { Id } from '../records/ids';
import type { CommitOptions, Mutation } from '../records/mutations';
import { getTableDefinition, TABLE_NAMES } from '../records/tables';

/** Small enough to commit within a few frames on a phone. */
const BATCH_SIZE = 50;

export type Batch = { mutations: Mutation[]; options: CommitOptions };

export type ImportRequest = { importId: Id; fileName: string; appliesChanges: boolean };

export function toBatches(mutations: readonly Mutation[], options: CommitOptions = {}): Batch[] {
  return splitIntoChunks(mutations, BATCH_SIZE).map((chunk) => ({ mutations: chunk, options }));
}

/** A commit copies each bucket that it touches, so rows of one bucket are added together. */
function getGroupKey(mutation: Mutation): string {
  const { table } = mutation;
  return `${table}/${'row' in mutation ? getTableDefinition(table).getBucketKey?.(mutation.row) : ''}`;
}

/** Parents precede their children, and sources come last. */
function* orderAdditions(additions: readonly Mutation[]): Task<Mutation[]> {
  const additionsByTable = groupBy(additions, ({ table }) => table);
  const groups = yield* mapItems(TABLE_NAMES, (table) => [
    ...groupBy(additionsByTable.get(table) ?? [], getGroupKey).values(),
  ]);
  return groups.flat(2);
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
  const logging = mapItems(mutations, (mutation) => {
    const change = toLoggedChange(mutation, account);
    if (change) loggedChanges.push(JSON.stringify(change));
    (account.findRow(mutation.table, mutation.id) ? edits : additions).push(mutation);
  });
  yield* runSubtask(0, 0.98, logging);
  const orderedAdditions = yield* runSubtask(0.98, 1, orderAdditions(additions));

  const header = { import_id: importId, file_name: fileName, summary: describeWrittenItems(items) };
  return [
    ...toBatches(writeLog(header, loggedChanges, context.now)),
    // An added row needs a fresh stamp, or the tombstone of its deletion would win.
    ...toBatches(orderedAdditions, { importId }),
    ...toBatches(edits, { keepStamps: plan.format === 'backup' }),
    ...toBatches(deleteDisplacedLogs(context.rows.import_logs, toLocalDate(context.now))),
  ];
}
