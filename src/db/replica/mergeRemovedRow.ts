import { dequal } from 'dequal/lite';

import { listChangedFields } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { parseRow } from '@domain/records/validation';
import { mergeCopies, type RowCopy } from '@domain/sync/mergeCopies';
import { clampRowStamps, inferStamps } from '@domain/sync/rowStamps';

import type { RecordsTransaction } from '../RecordsTransaction';
import type { RemovedRow } from './Replica';
import type { StampIndex } from './StampIndex';

function toCopy(table: TableName, row: Row, stamps = inferStamps(table, row)): RowCopy {
  return { row, stamps: clampRowStamps(stamps, row.updated_at) };
}

/**
 * Merges `entry` into the device's `currentRow`, so that its values outlast another delete or a
 * restore before the next pull. Returns whether the server can lack any of its values or stamps.
 */
export function mergeRemovedRow(
  entry: RemovedRow,
  currentRow: Row | undefined,
  transaction: RecordsTransaction,
  stampIndex: StampIndex,
): boolean {
  const { table, row, stamps } = entry;
  const key = { table, id: row.id };
  if (!currentRow) {
    transaction.putRow(table, row);
    stampIndex.setStamps(key, stamps);
    return true;
  }

  const hasOtherValues = listChangedFields(table, currentRow, row).length > 0;
  const currentStamps = stampIndex.getStamps(key);
  if (!hasOtherValues && !stamps && !currentStamps) return false;

  const current = toCopy(table, currentRow, currentStamps);
  const merged = mergeCopies(table, current, toCopy(table, row, stamps));
  // Merging a copy with itself gives its stamps in the same form as those of `merged`.
  const hasSameStamps = dequal(merged.stamps, mergeCopies(table, current, current).stamps);
  if (!hasOtherValues && hasSameStamps) return false;
  // The server can refuse a link. Set here, it would be cleared, kept and sent again without end.
  if (entry.isUnlink) return true;

  const parsed = parseRow(table, merged.row);
  if (parsed.ok) {
    transaction.putRow(table, parsed.value);
    stampIndex.setStamps(key, merged.stamps);
  }
  return true;
}
