import { AccountIndex } from './AccountIndex';
import { listRecentImports, readLoggedChanges, type ImportLog } from './importLog';
import { mapItems, mapTasks, runSubtask, type Task } from './task';
import type { AccountContext } from './types';
import { toLocalDate } from '../dates/instant';
import type { Id } from '../records/ids';
import { formatKey, listOwnerKeys } from '../sync/syncRecord';

/**
 * The later imports that changed a row of the import `importId` or added one under it, newest first.
 * Its Undo takes their work for edits and keeps those rows, unless they are undone before it.
 */
export function* listDependentImports(importId: Id, context: AccountContext): Task<ImportLog[]> {
  const { import_logs: logs } = context.rows;
  const recentImports = listRecentImports(logs, toLocalDate(context.now));
  const index = recentImports.findIndex(({ import_id }) => import_id === importId);
  if (index <= 0) return [];

  const account = new AccountIndex(context);
  const writtenKeys = new Set<string>();
  const dependentImports: ImportLog[] = [];

  function* inspectImport(log: ImportLog): Task<void> {
    const parts = logs.filter(({ import_id }) => import_id === log.import_id);
    const changes = (yield* runSubtask(0, 0.5, mapItems(parts, readLoggedChanges))).flat();
    const comparison = mapItems(changes, ({ table, id, before }) => {
      const keys = before ? [{ table, id }] : listOwnerKeys(table, account.findRow(table, id));
      return keys.some((key) => writtenKeys.has(formatKey(key)));
    });
    const isDependent = (yield* runSubtask(0.5, 1, comparison)).includes(true);
    if (isDependent) dependentImports.unshift(log);
    if (!isDependent && log.import_id !== importId) return;
    for (const change of changes) writtenKeys.add(formatKey(change));
  }

  yield* mapTasks(recentImports.slice(0, index + 1).reverse(), inspectImport);
  return dependentImports;
}
