import { getCalendars } from 'expo-localization';

import { commitMutations } from '@/db/commitMutations';
import { collectRows, selectUserId } from '@/db/selectors/account';
import { selectAccount } from '@/db/selectors/sync';
import type { AppThunk, RootState } from '@/db/store';
import type { TextFile } from '@/services/files/FileService';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import { listBatches, type Batch, type ImportRequest } from '@domain/files/batches';
import { buildExportFiles } from '@domain/files/exportFiles';
import { planImport } from '@domain/files/planImport';
import { planUndo } from '@domain/files/planUndo';
import { mapItems, runSubtask } from '@domain/files/task';
import type { ExportKind, ImportAnswers, ImportFile, ImportPlan } from '@domain/files/types';
import type { Id } from '@domain/records/ids';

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

/** A write outlasts its screen, so it drops the batches that remain once `userId` has signed out. */
function commitBatches(
  batches: readonly Batch[],
  userId: Id,
  runOptions: RunOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const task = mapItems(batches, ({ mutations, options }) => {
      if (selectAccount(getState())?.userId !== userId) return;
      dispatch(commitMutations(mutations, { ...options, defersNotification: true }));
    });
    await runTask(runSubtask(PREPARATION_SHARE, 1, task), runOptions);
  };
}

/** If `options.signal` aborts, the batches committed so far stay until `revertImport`. */
export function commitPlan(
  plan: ImportPlan,
  request: ImportRequest,
  options: RunOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const context = await buildAccountContext(getState());
    const task = listBatches(plan, request, context);
    const batches = await runTask(runSubtask(0, PREPARATION_SHARE, task), options);
    await dispatch(commitBatches(batches, context.userId, options));
  };
}

/** Resolves to whether a part of the import stays, because it has been edited since. */
export function revertImport(importId: Id, options: RunOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const context = await buildAccountContext(getState());
    const task = planUndo(importId, context);
    const { batches, keepsEdits } = await runTask(runSubtask(0, PREPARATION_SHARE, task), options);
    await dispatch(commitBatches(batches, context.userId, options));
    return keepsEdits;
  };
}

export function createExportFiles(kind: ExportKind): AppThunk<Promise<TextFile[]>> {
  return async (_, getState) =>
    runTask(buildExportFiles(kind, await buildAccountContext(getState())));
}
