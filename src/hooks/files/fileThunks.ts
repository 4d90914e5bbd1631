import { getCalendars } from 'expo-localization';

import { listRowsByParent } from '@/db/buckets';
import { commitMutations } from '@/db/commitMutations';
import { collectRows, selectRowStamps, selectUserId } from '@/db/selectors/account';
import { selectRow } from '@/db/selectors/rows';
import { selectAccount } from '@/db/selectors/sync';
import type { AppThunk, RootState } from '@/db/store';
import type { TextFile } from '@/services/files/FileService';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import { listBatches, type Batch, type ImportRequest } from '@domain/files/batches';
import { listDependentImports } from '@domain/files/dependentImports';
import { buildExportFiles } from '@domain/files/exportFiles';
import type { ImportLog } from '@domain/files/importLog';
import { planImport } from '@domain/files/planImport';
import { isPartLink, planUndo } from '@domain/files/planUndo';
import { isEditedSince, rebaseBatch } from '@domain/files/rebaseBatch';
import { mapItems, runSubtask } from '@domain/files/task';
import type { ExportKind, ImportAnswers, ImportFile, ImportPlan } from '@domain/files/types';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import { listChildLinks } from '@domain/records/tables';
import { listOwnerKeys, type RecordKey } from '@domain/sync/syncRecord';

import { runTask, type RunOptions } from './runTask';

// Inline requires evaluate the parsers on first use. A dynamic import would need the network.

async function buildAccountContext(state: RootState) {
  const now = getNow();
  return {
    userId: selectUserId(state),
    rows: await runTask(collectRows(state)),
    now,
    today: toLocalDate(now),
  };
}

export function planFile(
  file: ImportFile,
  answers: ImportAnswers,
  options: RunOptions,
): AppThunk<Promise<ImportPlan>> {
  return async (_, getState) => {
    const timeZone = getCalendars()[0].timeZone ?? '';
    return runTask(
      planImport(file, { ...(await buildAccountContext(getState())), timeZone, ...answers }),
      options,
    );
  };
}

/** The share of a write's progress that passes before its first commit. */
const PREPARATION_SHARE = 0.4;

/** Writing such a row would revive the owner that the user has deleted. */
function lacksOwner(state: RootState, mutation: Mutation): boolean {
  if (!('row' in mutation)) return false;
  return listOwnerKeys(mutation.table, mutation.row).some(
    ({ table, id }) => !selectRow(state, table, id),
  );
}

/** An Undo deletes children first, so any that is left holds work, unless it is an unedited part. */
function deletesWork(state: RootState, mutation: Mutation, plannedState: RootState): boolean {
  if (mutation.kind !== 'delete') return false;
  return listChildLinks(mutation.table).some(({ table, ...link }) =>
    listRowsByParent(state.records[table], link.field, mutation.id).some(
      (child) =>
        !isPartLink(table, link) ||
        isEditedSince(table, selectRow(plannedState, table, child.id), child),
    ),
  );
}

/**
 * A write outlasts its screen, so the user can edit rows or sign out after `plannedState`. Resolves
 * to the number of mutations that `isObsolete` left out.
 */
function commitBatches(
  batches: readonly Batch[],
  plannedState: RootState,
  isObsolete: (state: RootState, mutation: Mutation, plannedState: RootState) => boolean,
  runOptions: RunOptions,
): AppThunk<Promise<number>> {
  const userId = selectUserId(plannedState);
  return async (dispatch, getState) => {
    const getVersions = ({ table, id }: Mutation) => ({
      planned: selectRow(plannedState, table, id),
      current: selectRow(getState(), table, id),
    });
    let omittedCount = 0;
    const task = mapItems(batches, (batch) => {
      if (selectAccount(getState())?.userId !== userId) return;
      const applicable = batch.mutations.filter(
        (mutation) => !isObsolete(getState(), mutation, plannedState),
      );
      omittedCount += batch.mutations.length - applicable.length;
      const rebasedBatches = rebaseBatch({ ...batch, mutations: applicable }, getVersions);
      for (const { mutations, options } of rebasedBatches) {
        dispatch(commitMutations(mutations, { ...options, defersNotification: true }));
      }
    });
    await runTask(runSubtask(PREPARATION_SHARE, 1, task), runOptions);
    return omittedCount;
  };
}

/** If `options.signal` aborts, the batches committed so far stay until `revertImport`. */
export function commitPlan(
  plan: ImportPlan,
  plannedState: RootState,
  request: ImportRequest,
  options: RunOptions,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const context = await buildAccountContext(plannedState);
    const task = listBatches(plan, request, context);
    const batches = await runTask(runSubtask(0, PREPARATION_SHARE, task), options);
    await dispatch(commitBatches(batches, plannedState, lacksOwner, options));
  };
}

export function findDependentImports(importId: Id): AppThunk<Promise<ImportLog[]>> {
  return async (_, getState) =>
    runTask(listDependentImports(importId, await buildAccountContext(getState())));
}

/** Resolves to whether a part of the import stays, because it has been edited since. */
export function revertImport(importId: Id, options: RunOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const plannedState = getState();
    const context = await buildAccountContext(plannedState);
    const findStamps = (key: RecordKey) => selectRowStamps(plannedState, key);
    const task = planUndo(importId, { ...context, findStamps });
    const { batches, keepsEdits } = await runTask(runSubtask(0, PREPARATION_SHARE, task), options);
    const keptCount = await dispatch(commitBatches(batches, plannedState, deletesWork, options));
    return keepsEdits || keptCount > 0;
  };
}

export function createExportFiles(kind: ExportKind): AppThunk<Promise<TextFile[]>> {
  return async (_, getState) =>
    runTask(buildExportFiles(kind, await buildAccountContext(getState())));
}
