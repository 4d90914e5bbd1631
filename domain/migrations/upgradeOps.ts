import { redirectOps } from './redirectOps';
import {
  joinChain,
  JOINED_ROUTINE_MESSAGE,
  listChains,
  mapRedirects,
  SCHEDULE_FIELDS,
  toChainMember,
  type Chain,
  type ChainMember,
} from './routineChains';
import { upgradeRow } from './upgradeRow';
import { toInstant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { listChangedFields } from '../records/tables';
import type { Routine, RoutineCheck, TableName } from '../records/types';
import { buildDeleteOp } from '../sync/ops';
import type { SyncOp } from '../sync/protocol';
import type { Redirect } from '../sync/syncRecord';

const IDENTITY_FIELDS = ['id', 'created_at'];

/** How the ops of one chain member are sent. */
type Target = {
  /** The member and its successors joined, from the latest member that the server knows. */
  routine: Routine;
  /** Set if the server does not know the member. */
  predecessor?: ChainMember;
};

export function upgradeOp(op: SyncOp): SyncOp {
  return op.op === 'upsert' ? { ...op, payload: upgradeRow(op.table, op.payload) } : op;
}

/**
 * Upgrades a version 1 queue, whose device holds `storedRoutines`.
 *
 * The server may know another part of a chain, and so decide otherwise about joining it. An op
 * therefore keeps naming a routine that the server knows, and the server redirects it if it has
 * joined that routine. Only a successor that was never sent is folded into its predecessor here.
 */
export function upgradeQueue(ops: readonly SyncOp[], storedRoutines: readonly ChainMember[]) {
  const routineOps = ops.filter((op) => op.table === 'routines');
  const routines = applyRoutineOps(storedRoutines, routineOps);
  const unsentIds = new Set(
    routineOps.filter((op) => op.op === 'upsert' && !op.changed).map((op) => op.row_id),
  );
  const chains = listChains(routines);
  const targets = new Map(chains.flatMap((chain) => listTargets(chain, unsentIds)));

  /** Whether `op` is meant for a predecessor alone, but would also reach a joined successor. */
  function isAmbiguous(op: SyncOp): boolean {
    const successor = routines.find(({ predecessor_id }) => predecessor_id === op.row_id);
    if (!successor) return false;
    if (op.op === 'delete') return true;
    const isSeparate = chains.some(([first]) => first === successor);
    const changesSchedule = SCHEDULE_FIELDS.some((field) => op.changed?.includes(field));
    return isSeparate && changesSchedule && !unsentIds.has(successor.id);
  }

  function findRedirect(_table: TableName, id: Id): Redirect | undefined {
    const { routine, predecessor } = targets.get(id) ?? {};
    return routine && predecessor && { id: routine.id, date: routine.start_date };
  }

  const ambiguousOps = new Set(routineOps.filter(isAmbiguous));
  const upgradedOps = ops
    .filter((op) => !ambiguousOps.has(op))
    .map((op) => retargetRoutineOp(upgradeOp(op), targets.get(op.row_id)));
  // No routine op names an unsent successor any more, so this moves only checks.
  const redirectedOps = redirectOps(upgradedOps, { findRedirect, findRoutine: () => undefined });
  return {
    ops: [...redirectedOps, ...buildRedeliveryOps(redirectedOps, chains)],
    rejectedOps: [...ambiguousOps].map((op) => ({
      op: upgradeOp(op),
      message: JOINED_ROUTINE_MESSAGE,
    })),
  };
}

/** For a queue whose device no longer holds the chains. The server then judges each delete. */
export function upgradeQueueWithoutRows(ops: readonly SyncOp[]): SyncOp[] {
  return upgradeQueue(ops, []).ops.map((op) =>
    op.table === 'routines' && op.op === 'delete' ? { ...op, may_be_partial: true } : op,
  );
}

/**
 * The device has moved each queued check to its joined routine, which the server may not do. A
 * delete that is older than any row changes nothing, and makes the server deliver that id's state.
 */
function buildRedeliveryOps(ops: readonly SyncOp[], chains: readonly Chain[]): SyncOp[] {
  const redirects = mapRedirects(chains);
  return ops.flatMap((op) => {
    if (op.table !== 'routine_checks' || op.op !== 'upsert') return [];
    const { routine_id, date } = op.payload as RoutineCheck;
    const redirect = redirects.get(routine_id);
    if (!redirect) return [];
    return buildDeleteOp(`${op.id}-moved`, op.table, deriveId(redirect.id, date), toInstant(0));
  });
}

/** An inactive queue has no stored rows, and a journal's ops are newer than them. */
function applyRoutineOps(routines: readonly ChainMember[], ops: readonly SyncOp[]): ChainMember[] {
  const routinesById = new Map(routines.map((routine) => [routine.id, routine]));
  for (const op of ops) {
    if (op.op === 'upsert') routinesById.set(op.row_id, toChainMember(op.payload));
    else routinesById.delete(op.row_id);
  }
  return [...routinesById.values()];
}

function listTargets(chain: Chain, unsentIds: ReadonlySet<Id>): [memberId: Id, Target][] {
  let sentIndex = 0;
  return chain.map((member, index) => {
    if (!unsentIds.has(member.id)) sentIndex = index;
    const predecessor = index > sentIndex ? chain[index - 1] : undefined;
    return [member.id, { routine: joinChain(chain.slice(sentIndex)), predecessor }];
  });
}

/** The creation of an unsent successor becomes an edit of the fields in which it differs. */
function retargetRoutineOp(op: SyncOp, target: Target | undefined): SyncOp {
  if (!target || op.op === 'delete') return op;
  const { routine, predecessor } = target;
  const payload = { ...routine, updated_at: op.payload.updated_at };
  const retargetedOp = { ...op, row_id: routine.id, payload };
  if (op.changed || !predecessor) return retargetedOp;

  const editedFields = listChangedFields('routines', predecessor, op.payload).filter(
    (field) => !IDENTITY_FIELDS.includes(field),
  );
  return { ...retargetedOp, changed: [...new Set([...SCHEDULE_FIELDS, ...editedFields])] };
}
