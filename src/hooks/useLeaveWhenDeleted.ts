import { useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

import { selectRow } from '@/db/selectors/rows';
import { goBack } from '@/shared/navigation';
import type { Id } from '@domain/records/ids';
import type { TableName } from '@domain/records/types';

import { useAppSelector } from './store';
import { useRetainedRow } from './useRetainedRow';

/**
 * Goes back from a row's page once the row is deleted and the page has the focus. Returns whether
 * it was deleted, which is false for an `id` that never had a row.
 */
export function useLeaveWhenDeleted(table: TableName, id: Id, fallbackHref: Href): boolean {
  const isMissing = useAppSelector((state) => !selectRow(state, table, id));
  const wasDeleted = useRetainedRow(table, id) !== undefined && isMissing;

  useFocusEffect(
    useCallback(() => {
      if (wasDeleted) goBack(fallbackHref);
    }, [fallbackHref, wasDeleted]),
  );

  return wasDeleted;
}
