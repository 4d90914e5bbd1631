import { getCalendars } from 'expo-localization';

import { commitMutations } from '@/db/commitMutations';
import { selectRowsByTable, selectUserId } from '@/db/selectors/account';
import type { AppThunk, RootState } from '@/db/store';
import type { TextFile } from '@/services/files/FileService';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import type { Batch } from '@domain/files/batches';
import { buildExportFile } from '@domain/files/exportFiles';
import { planImport } from '@domain/files/planImport';
import { mapItems } from '@domain/files/task';
import type { DateOrder, ExportKind, ImportFile, ImportPlan } from '@domain/files/types';

import { runTask, type RunOptions } from './runTask';

// Inline requires evaluate the parsers on first use. A dynamic import would need the network.

function getAccountContext(state: RootState) {
  const now = getNow();
  return {
    userId: selectUserId(state),
    rows: selectRowsByTable(state),
    now,
    today: toLocalDate(now),
  };
}

export function planFile(
  file: ImportFile,
  dateOrder: DateOrder | null,
  options: RunOptions,
): AppThunk<Promise<ImportPlan>> {
  return (_, getState) => {
    const timeZone = getCalendars()[0].timeZone ?? '';
    return runTask(
      planImport(file, { ...getAccountContext(getState()), timeZone, dateOrder }),
      options,
    );
  };
}

/** Resolves to the batches that undo `batches`. */
export function commitBatches(
  batches: readonly Batch[],
  runOptions: RunOptions,
): AppThunk<Promise<Batch[]>> {
  return async (dispatch) => {
    const task = mapItems(batches, ({ mutations, options }) => ({
      mutations: dispatch(commitMutations(mutations, options)),
      options,
    }));
    return (await runTask(task, runOptions)).reverse();
  };
}

export function createExportFile(kind: ExportKind): AppThunk<Promise<TextFile>> {
  return (_, getState) => runTask(buildExportFile(kind, getAccountContext(getState())));
}
