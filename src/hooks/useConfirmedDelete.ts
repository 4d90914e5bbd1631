import { selectSurvivingContinuations } from '@/db/selectors/goalHistory';
import { getNow } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { copyInheritedRows } from '@domain/goals/continueRoutine';
import type { Id } from '@domain/records/ids';
import { getRecordLabel } from '@domain/records/labels';
import { deleteRow } from '@domain/records/mutations';
import type { TableName } from '@domain/records/types';

import { useAppStore } from './store';
import { useCommit } from './useCommit';

/**
 * The returned function deletes a row of `table` with Undo, and resolves to whether it did. Unless
 * `message` is null, it first asks for confirmation with that message. `ids` are all the rows that
 * `row` stands for.
 */
export function useConfirmedDelete(table: TableName) {
  const store = useAppStore();
  const commit = useCommit();
  const { confirm } = useDialog();

  return async (
    row: { id: Id; title: string },
    message: string | null,
    ids = [row.id],
  ): Promise<boolean> => {
    const request = {
      title: `Delete “${row.title}”?`,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (message !== null && !(await confirm({ ...request, message }))) return false;

    const mutations = [
      ...selectSurvivingContinuations(store.getState(), ids).flatMap((continuation) =>
        copyInheritedRows(continuation, getNow()),
      ),
      ...ids.map((id) => deleteRow(table, id)),
    ];
    commit(mutations, { undoMessage: `${getRecordLabel(table)} deleted` });
    return true;
  };
}
