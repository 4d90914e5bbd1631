import assert from 'node:assert';

import { dequal } from 'dequal';

import { selectRows } from '@/db/selectors/rows';
import { selectTodoIndex } from '@/db/selectors/todos';
import { groupBy } from '@domain/collections';
import { TABLE_NAMES } from '@domain/records/tables';
import { findLaterRound } from '@domain/todos/rounds';

import { mayBeHiddenEventLine } from './eventLines';
import {
  countByIdentity,
  indexFacts,
  isCertainlyLater,
  listCalendarEntries,
  splitLines,
} from './facts';
import { listScheduleWriteKeys, listSkipWrites } from './todoWrites';

const retractsCreation = ({ key, action }) => action.retractedKeys.includes(key);

const isUserDelete = ({ action }) => !action.isRetraction;

/** Whether a user removed a round whose device held no later one. */
function endsRepeat({ key, action }) {
  const todos = selectTodoIndex(action.before);
  return isUserDelete({ action }) && !findLaterRound(todos.findTodo(key.split('/')[1]), todos);
}

/**
 * Records the facts that each action changed on its device, and checks a final state against them
 * without using the merge code. A write is a fact with the action that added, changed or removed it.
 */
export class ActionLog {
  actions = [];
  writesByKey = new Map();
  /** By key: every owner that the fact has had on any device. */
  ownerKeys = new Map();
  /** By identity: the highest count on a device just after its own action. */
  maxCounts = new Map();
  /** By the id of a later round of a repeating to-do. */
  firstRoundIds = new Map();

  /** An action from a clock that runs ahead counts from some time up to its acknowledgement. */
  recordAction({ name, device, mutations, before, after, nowMs }) {
    if (before.records === after.records) return;
    const stampMs = Date.parse(after.sync.lastStamp);
    const isRetraction = mutations.some((mutation) => mutation.isRetraction);
    const retractedKeys = mutations
      .filter(({ createdRow }) => createdRow)
      .map(({ table, id }) => `${table}/${id}`);
    const action = {
      name,
      device,
      before,
      after,
      isRetraction,
      retractedKeys,
      stampMs,
      earliestMs: Math.min(stampMs, nowMs),
      latestMs: stampMs,
    };
    this.actions.push(action);

    const insertions = mutations.filter(({ kind }) => kind === 'insert');
    this.recordWrites(action, indexFacts(before), indexFacts(after), mutations);

    for (const [identity, count] of countByIdentity(after)) {
      this.maxCounts.set(identity, Math.max(this.maxCounts.get(identity) ?? 0, count));
    }
    for (const { id } of insertions.filter(({ table }) => table === 'todos')) {
      this.firstRoundIds.set(id, this.getFirstRoundId(mutations[0].id));
    }
  }

  recordAcknowledgement(device, nowMs) {
    for (const action of this.actions) {
      if (action.device === device) action.latestMs = Math.min(action.latestMs, nowMs);
    }
  }

  /** A restored server may have lost an op's receipt, and then clamps its stamp again. */
  recordReplayAfterRestore(device, nowMs) {
    for (const action of this.actions) {
      if (action.device === device)
        action.latestMs = Math.min(action.stampMs, Math.max(action.latestMs, nowMs));
    }
  }

  /** Leaves out the changes that only follow from the delete of a row, or from its Undo. */
  recordWrites(action, before, after, mutations) {
    const generatedKeys = mutations
      .filter(({ kind }) => kind === 'insert')
      .map(({ table, id }) => `${table}/${id}`);
    const recoveredKeys = mutations
      .filter(({ isRecovery }) => isRecovery)
      .map(({ table, id }) => `${table}/${id}`);
    const patchedKeys = mutations.flatMap(({ table, id, patch = {} }) =>
      Object.keys(patch).map((field) => `${table}/${id}.${field}`),
    );
    const scheduleKeys = listScheduleWriteKeys(action, mutations);
    const isRemoved = (key) => before.has(key) && !after.has(key);
    for (const fact of before.values()) {
      if (isRemoved(fact.key) && (action.isRetraction || !isRemoved(fact.ownerKey))) {
        this.addWrite({ ...fact, action, isRemoval: true });
      }
    }
    for (const fact of after.values()) {
      const previous = before.get(fact.key);
      if (previous === fact) continue;
      if (fact.ownerKey !== previous?.ownerKey) this.addOwner(fact);
      const isCascade = isRemoved(previous?.linkedKey) && !patchedKeys.includes(fact.key);
      const isUnwritten = dequal(previous?.value, fact.value) && !scheduleKeys.includes(fact.key);
      const isRecovered = recoveredKeys.some((key) => fact.key.startsWith(key));
      if (isUnwritten || isCascade || isRecovered) continue;
      const isGenerated = generatedKeys.some((key) => fact.key.startsWith(key));
      this.addWrite({ ...fact, action, isAddition: !previous, isGenerated });
    }
  }

  addWrite(write) {
    this.writesByKey.set(write.key, [...this.listWrites(write.key), write]);
  }

  addOwner({ key, ownerKey }) {
    this.ownerKeys.set(key, new Set(this.ownerKeys.get(key)).add(ownerKey));
  }

  listWrites(key) {
    return this.writesByKey.get(key) ?? [];
  }

  listCreations(key) {
    return this.listWrites(key).filter(
      ({ isAddition, action }) => isAddition && action.name !== 'undo',
    );
  }

  listRemovals(key) {
    return this.listWrites(key).filter(({ isRemoval }) => isRemoval);
  }

  listAncestorKeys(key) {
    return [...(this.ownerKeys.get(key) ?? [])].flatMap((ownerKey) => [
      ownerKey,
      ...this.listAncestorKeys(ownerKey),
    ]);
  }

  /** The removals of a fact that is gone, or whose derived id a later action used for a new one. */
  listFinalRemovals(key, facts) {
    const additions = this.listCreations(key);
    return this.listRemovals(key).filter(
      (removal) => !facts.has(key) || additions.some((write) => !isCertainlyLater(removal, write)),
    );
  }

  countAncestorRemovals(key) {
    return this.listAncestorKeys(key).flatMap((ancestorKey) => this.listRemovals(ancestorKey))
      .length;
  }

  /**
   * A delete loses to the work that is under its row when it arrives. The outcome depends on that
   * moment if the work is itself deleted or moved.
   */
  hasTransientWorkUnderDelete() {
    return [...this.writesByKey].some(([key, [{ kind }]]) => {
      const isTransient = this.listRemovals(key).length > 0 || this.ownerKeys.get(key)?.size > 1;
      return ['row', 'stamp'].includes(kind) && isTransient && this.countAncestorRemovals(key) > 0;
    });
  }

  /**
   * Whether the fact's row, or one that it linked to, was deleted and also created twice. The order
   * of arrival decides whether the second creation joins the first or starts anew.
   */
  wasCreatedAgain(key) {
    const linkedKeys = this.listWrites(key).map(({ linkedKey }) => linkedKey);
    return [...this.listAncestorKeys(key), ...linkedKeys].some(
      (rowKey) => this.listCreations(rowKey).length > 1 && this.listRemovals(rowKey).length > 0,
    );
  }

  /** Whether a device created an override of the series anew, after it had seen it deleted. */
  hasRecreatedOverride(rootId) {
    return [...this.writesByKey.keys()]
      .flatMap((key) => this.listCreations(key))
      .filter(({ kind, ownerKey }) => kind === 'stamp' && ownerKey === `events/${rootId}`)
      .some(({ key, action }) =>
        action.before.sync.removedRows.flat().some(({ row }) => key.includes(row.id)),
      );
  }

  /** The facts and occurrences that must not depend on the order of reconnecting, as sorted text. */
  describeState(state) {
    const facts = [...indexFacts(state).values()]
      .filter(({ kind, key }) => kind === 'row' || (kind !== 'stamp' && !this.wasCreatedAgain(key)))
      .filter(({ key }) => !key.startsWith('diary') || this.listRemovals(key).length === 0)
      // The occurrences below hold the lines of events.
      .filter(({ kind, key }) => kind !== 'line' || !key.startsWith('events/'))
      .map(({ key, value }) => [key, value]);
    const occurrences = listCalendarEntries(state)
      .filter(({ rootId }) => !this.hasRecreatedOverride(rootId))
      .map((entry) => ({
        ...entry,
        note: splitLines(entry.note).sort(),
      }));
    return [...facts, ...occurrences].map((entry) => JSON.stringify(entry)).sort();
  }

  getFirstRoundId(id) {
    return this.firstRoundIds.get(id) ?? id;
  }

  assertExpectedState(state) {
    const facts = indexFacts(state);
    for (const [write] of this.writesByKey.values()) {
      const { key, kind } = write;
      if (kind === 'stamp') continue;
      if (kind === 'line' && facts.has(key)) continue;
      if (kind === 'line' && mayBeHiddenEventLine(write, this.actions, state)) continue;
      if (!facts.has(key)) this.assertRemovedByUser(key, facts);
      else if (kind === 'value') this.assertNewestValue(key, facts);
      else if (kind === 'row') this.assertNotDeleted(key);
    }
    this.assertNoDuplicates(state);
    this.assertOneOpenRound(state);
  }

  assertRemovedByUser(key, facts) {
    const writes = this.listWrites(key).filter(({ isRemoval }) => !isRemoval);
    const isPart = (partKey) => ['line', 'item'].includes(this.listWrites(partKey)[0]?.kind);
    const keys = [key, ...this.listAncestorKeys(key)];
    // Each line and step is unique, so whoever removed it had seen it.
    if (keys.some((partKey) => isPart(partKey) && this.listRemovals(partKey).length > 0)) return;

    // The Undo of a creation takes only the facts that its device held.
    const removals = keys
      .flatMap((removedKey) => this.listFinalRemovals(removedKey, facts))
      .filter((removal) => removal.key === key || !retractsCreation(removal));
    for (const write of writes) {
      const isCopied = write.isGenerated || (write.isAddition && write.action.name === 'undo');
      if (write.kind === 'row' ? write.isGenerated && removals.length > 0 : isCopied) continue;
      const hasNewerRemoval = removals.some((removal) => !isCertainlyLater(write, removal));
      assert(hasNewerRemoval, `${key} from ${write.action.name} was lost`);
    }
  }

  assertNewestValue(key, facts) {
    const writes = [...this.listWrites(key), ...listSkipWrites(key, this)];
    if (writes.some(({ isRemoval }) => isRemoval)) return;
    const edits = writes.filter(({ isAddition }) => !isAddition);
    const expectedValues = writes
      .filter((write) => !edits.some((edit) => isCertainlyLater(edit, write)))
      .flatMap(({ value, linkedKey }) =>
        this.listFinalRemovals(linkedKey, facts).length > 0 || (linkedKey && !facts.has(linkedKey))
          ? [value, [null]]
          : [value],
      );
    const { value } = facts.get(key);
    assert(
      expectedValues.some((expected) => dequal(expected, value)),
      `${key} is ${JSON.stringify(value)}, not one of ${JSON.stringify(expectedValues)}`,
    );
  }

  assertNotDeleted(key) {
    const removals = this.listRemovals(key).filter(
      (removal) => !removal.action.isRetraction || retractsCreation(removal),
    );
    if (removals.length === 0) return;
    // Steps from two devices can add up to a check.
    const workKeys = [key, key.replace('routine_checks', 'routine_days')];
    const work = [...this.writesByKey]
      .filter(([other]) =>
        [other, ...this.listAncestorKeys(other)].some((name) => workKeys.includes(name)),
      )
      .flatMap(([, writes]) => writes.filter(({ isRemoval }) => !isRemoval));
    for (const removal of removals) {
      const otherActions = new Set(work.map(({ action }) => action));
      otherActions.delete(removal.action);
      const isSpared = retractsCreation(removal)
        ? otherActions.size > 1
        : work.some((write) => !isCertainlyLater(removal, write));
      assert(isSpared, `${key} came back after ${removal.action.name}`);
    }
  }

  assertNoDuplicates(state) {
    // An occurrence that one device edited outlives another device's new repeat.
    const hasNewRepeat = this.actions.some(({ name }) => name === 'changeRepeat');
    // The Undo of a rename can restore a title that another device has used again.
    const restoredTitles = [...this.writesByKey.values()]
      .flat()
      .filter(
        ({ key, action, isAddition }) =>
          key.endsWith('.title') && action.name === 'undo' && !isAddition,
      )
      .map(({ value }) => `"${value[0]}"`);
    for (const [identity, count] of countByIdentity(state)) {
      if (restoredTitles.some((title) => identity.endsWith(title))) continue;
      if (hasNewRepeat && identity.startsWith('occurrence')) continue;
      assert(count <= (this.maxCounts.get(identity) ?? 1), `The ${identity} exists ${count} times`);
    }
    for (const row of TABLE_NAMES.flatMap((table) => selectRows(state, table))) {
      const lines = splitLines(row.note ?? row.description);
      assert(new Set(lines).size === lines.length, `A line exists twice in ${lines}`);
    }
  }

  assertOneOpenRound(state) {
    const rounds = selectRows(state, 'todos').filter(({ rrule }) => rrule !== null);
    for (const [firstId, todos] of groupBy(rounds, ({ id }) => this.getFirstRoundId(id))) {
      const keys = [firstId, ...this.firstRoundIds.keys()]
        .filter((id) => this.getFirstRoundId(id) === firstId)
        .map((id) => `todos/${id}`);
      const reopenings = keys
        .flatMap((key) => this.listWrites(`${key}.done`))
        .filter(({ isAddition, value }) => !isAddition && !value[0]);
      // A round that another device reopened has no later one, although its deleter held one.
      const wasDeleted = keys
        .flatMap((key) => this.listRemovals(key))
        .some((removal) => (reopenings.length > 0 ? isUserDelete(removal) : endsRepeat(removal)));

      const openCount = todos.filter(({ done }) => !done).length;
      const isExpected = openCount === 0 ? wasDeleted : openCount === 1 || reopenings.length > 0;
      assert(isExpected, `The repeat of todos/${firstId} has ${openCount} open rounds`);
    }
  }
}
