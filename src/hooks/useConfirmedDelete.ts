import { useDialog } from '@/shared/components/dialog/DialogProvider';
import type { Id } from '@domain/records/ids';
import { getRecordLabel } from '@domain/records/labels';
import { deleteRow } from '@domain/records/mutations';
import type { TableName } from '@domain/records/types';

import { useCommit } from './useCommit';

/**
 * The returned function deletes a row of `table` with Undo, and resolves to whether it did. Unless
 * `message` is null, it first asks for confirmation with that message.
 */
export function useConfirmedDelete(table: TableName) {
  const commit = useCommit();
  const { confirm } = useDialog();

  return async (row: { id: Id; title: string }, message: string | null): Promise<boolean> => {
    const request = {
      title: `Delete “${row.title}”?`,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (message !== null && !(await confirm({ ...request, message }))) return false;

    commit([deleteRow(table, row.id)], { undoMessage: `${getRecordLabel(table)} deleted` });
    return true;
  };
}
