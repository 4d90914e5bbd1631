import { getCalendars } from 'expo-localization';

import { commitMutations } from '@/db/commitMutations';
import { collectRows, selectUserId } from '@/db/selectors/account';
import { selectRow } from '@/db/selectors/rows';
import { selectAccount } from '@/db/selectors/sync';
import type { AppThunk, RootState } from '@/db/store';
import type { TextFile } from '@/services/files/FileService';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import { listBatches, type Batch, type ImportRequest } from '@domain/files/batches';
import { buildExportFiles } from '@domain/files/exportFiles';
import { planImport } from '@domain/files/planImport';
import { planUndo } from '@domain/files/planUndo';
import { rebaseBatch } from '@domain/files/rebaseBatch';
import { mapItems, runSubtask } from '@domain/files/task';
import type { ExportKind, ImportAnswers, ImportFile, ImportPlan } from '@domain/files/types';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';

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

/** A write outlasts its screen, so the user can edit rows or sign out after `plannedState`. */
function commitBatches(
  batches: readonly Batch[],
  plannedState: RootState,
  runOptions: RunOptions,
): AppThunk<Promise<void>> {
  const userId = selectUserId(plannedState);
  return async (dispatch, getState) => {
    const getVersions = ({ table, id }: Mutation) => ({
      planned: selectRow(plannedState, table, id),
      current: selectRow(getState(), table, id),
    });
    const task = mapItems(batches, (batch) => {
      if (selectAccount(getState())?.userId !== userId) return;
      for (const { mutations, options } of rebaseBatch(batch, getVersions)) {
        dispatch(commitMutations(mutations, { ...options, defersNotification: true }));
      }
    });
    await runTask(runSubtask(PREPARATION_SHARE, 1, task), runOptions);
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
    await dispatch(commitBatches(batches, plannedState, options));
  };
}

/** Resolves to whether a part of the import stays, because it has been edited since. */
export function revertImport(importId: Id, options: RunOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const plannedState = getState();
    const context = await buildAccountContext(plannedState);
    const task = planUndo(importId, context);
    const { batches, keepsEdits } = await runTask(runSubtask(0, PREPARATION_SHARE, task), options);
    await dispatch(commitBatches(batches, plannedState, options));
    return keepsEdits;
  };
}

export function createExportFiles(kind: ExportKind): AppThunk<Promise<TextFile[]>> {
  return async (_, getState) =>
    runTask(buildExportFiles(kind, await buildAccountContext(getState())));
}
