import { AccountIndex } from './AccountIndex';
import { deleteDisplacedLogs, writeLog } from './importLog';
import { describeWrittenItems, listAcceptedItems } from './planGroups';
import { groupItems, mapItems, mapTasks, runSubtask, type Task } from './task';
import type { AccountContext, ImportPlan } from './types';
import { addToGroup, splitIntoChunks } from '../collections';
import { toLocalDate } from '../dates/instant';
import type { Id } from '../records/ids';
import type { CommitOptions, Mutation } from '../records/mutations';
import { getDependencyRank, getTableDefinition, TABLE_NAMES } from '../records/tables';
import type { TableName } from '../records/types';

/** Small enough to commit within a few frames on a phone. */
const BATCH_SIZE = 50;

/** Writing a diary entry computes the SHA-1 of its text, and deleting a routine takes its history. */
const SMALL_BATCH_SIZES: Partial<Record<TableName, number>> = { diary_entries: 3, routines: 1 };

/** Each batch copies its bucket, so the time stays linear only if their number is bounded. */
const MAX_BATCHES_PER_BUCKET = 40;

/** Twice the number of dependency ranks, so that every delete follows every write. */
const LAST_POSITION = 4 * TABLE_NAMES.length;

const STAGES = ['additions', 'edits', 'sourceAdditions', 'sourceEdits'] as const;

type Stage = (typeof STAGES)[number];

export type Batch = { mutations: Mutation[]; options: CommitOptions };

export type ImportRequest = { importId: Id; fileName: string; appliesChanges: boolean };

/** `mutations` must belong to one table. */
export function toBatches(mutations: readonly Mutation[], options: CommitOptions = {}): Batch[] {
  const minSize = (mutations[0] && SMALL_BATCH_SIZES[mutations[0].table]) ?? BATCH_SIZE;
  const size = Math.max(minSize, Math.ceil(mutations.length / MAX_BATCHES_PER_BUCKET));
  return splitIntoChunks(mutations, size).map((chunk) => ({ mutations: chunk, options }));
}

/**
 * Writes parents before their children, and then deletes children before their parents. A commit
 * copies and stores each bucket that it touches, so the rows of one bucket go together.
 */
export function* orderBatches(
  mutations: readonly Mutation[],
  options: CommitOptions,
  account: AccountIndex,
): Task<Batch[]> {
  const groups = yield* groupItems(mutations, (mutation) => {
    const { table, id, kind } = mutation;
    const row = account.findRow(table, id) ?? ('row' in mutation ? mutation.row : undefined);
    const rank = getDependencyRank(table, row ?? {});
    const position = kind === 'delete' ? LAST_POSITION - rank : rank;
    return `${position}/${row && getTableDefinition(table).getBucketKey?.(row)}`;
  });
  return [...groups]
    .sort(([leftKey], [rightKey]) => parseInt(leftKey, 10) - parseInt(rightKey, 10))
    .flatMap(([, group]) => toBatches(group, options));
}

function getStage({ table, id }: Mutation, account: AccountIndex): Stage {
  const isStored = account.findRow(table, id) !== undefined;
  if (table === 'import_sources') return isStored ? 'sourceEdits' : 'sourceAdditions';
  return isStored ? 'edits' : 'additions';
}

/**
 * The log comes first, so that an interrupted import can be undone. Additions precede edits, because
 * a changed row may refer to an added one. Sources follow both, so that importing the file again
 * completes an interrupted import. Older logs go last, so that a cancelled import keeps them.
 */
export function* listBatches(
  plan: ImportPlan,
  { importId, fileName, appliesChanges }: ImportRequest,
  context: AccountContext,
): Task<Batch[]> {
  const { rows, now } = context;
  const account = new AccountIndex(context);
  const items = listAcceptedItems(plan.items, appliesChanges);
  const summary = describeWrittenItems(items);
  const mutations: Mutation[] = [];
  const mutationsByStage = new Map<Stage, Mutation[]>();
  const grouping = mapItems([...items, plan], (entry) => {
    for (const mutation of entry.mutations ?? []) {
      mutations.push(mutation);
      addToGroup(mutationsByStage, getStage(mutation, account), mutation);
    }
  });
  yield* runSubtask(0, 0.1, grouping);

  const ordering = mapTasks(STAGES, (stage) => {
    // An added row needs a fresh stamp, or the tombstone of its deletion would win. So does a
    // file's change, or the newer of two devices' imports could lose.
    const isAddition = stage === 'additions' || stage === 'sourceAdditions';
    const options = isAddition ? { importId } : { keepStamps: plan.format === 'backup' };
    return orderBatches(mutationsByStage.get(stage) ?? [], options, account);
  });
  const batches = (yield* runSubtask(0.1, 0.3, ordering)).flat();

  const header = { import_id: importId, file_name: fileName, summary };
  const log = yield* runSubtask(0.3, 1, writeLog(header, mutations, { account, now }));
  return [
    ...toBatches(log),
    ...batches,
    ...toBatches(deleteDisplacedLogs(rows.import_logs, toLocalDate(now))),
  ];
}
