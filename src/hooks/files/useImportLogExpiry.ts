import { useEffect } from 'react';

import { commitMutations } from '@/db/commitMutations';
import { selectRows } from '@/db/selectors/rows';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import { deleteExpiredLogs } from '@domain/files/importLog';

import { useAppDispatch, useAppSelector } from '../store';

/** A log holds the text that its import replaced, so it must not outlast its Undo. */
export function useImportLogExpiry(): void {
  const dispatch = useAppDispatch();
  const logs = useAppSelector((state) => selectRows(state, 'import_logs'));

  useEffect(() => {
    dispatch(commitMutations(deleteExpiredLogs(logs, toLocalDate(getNow()))));
  }, [dispatch, logs]);
}
