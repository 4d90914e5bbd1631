import type { RootState } from '@/db/store';
import { getNow } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import type { Instant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { getRecordLabel } from '@domain/records/labels';
import { deleteRow, type Mutation } from '@domain/records/mutations';
import type { TableName } from '@domain/records/types';

import { useAppStore } from './store';
import { useCommit } from './useCommit';

/** Returns the mutations that keep rows which the delete of `ids` would cascade to. */
type CopySelector = (state: RootState, ids: readonly Id[], now: Instant) => Mutation[];

/**
 * The returned function deletes a row of `table` with Undo, and resolves to whether it did. Unless
 * `message` is null, it first asks for confirmation with that message. `ids` are all the rows that
 * `row` stands for.
 */
export function useConfirmedDelete(table: TableName, selectCopies: CopySelector = () => []) {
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
      ...selectCopies(store.getState(), ids, getNow()),
      ...ids.map((id) => deleteRow(table, id)),
    ];
    commit(mutations, { undoMessage: `${getRecordLabel(table)} deleted` });
    return true;
  };
}
