import { useState } from 'react';

import { selectRow } from '@/db/selectors/rows';
import type { Id } from '@domain/records/ids';
import type { Row, TableName } from '@domain/records/types';

import { useAppSelector } from './store';

/** Selects a row for an editor. If the row is deleted meanwhile, its last version is returned. */
export function useRetainedRow<Table extends TableName>(
  table: Table,
  id: Id | null | undefined,
): Row<Table> | undefined {
  const row = useAppSelector((state) => selectRow(state, table, id));
  const [retainedRow, setRetainedRow] = useState(row);
  if (row && row !== retainedRow) setRetainedRow(row);
  return row ?? (retainedRow?.id === id ? retainedRow : undefined);
}
