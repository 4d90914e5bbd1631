import { dequal } from 'dequal/lite';

import { listChangedFields } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { parseRow } from '@domain/records/validation';
import { mergeCopies, type RowCopy } from '@domain/sync/mergeCopies';
import type { DeviceCopy } from '@domain/sync/overlayOps';
import { clampRowStamps, inferStamps } from '@domain/sync/rowStamps';

import type { RemovedRow } from './Replica';

function toCopy(table: TableName, row: Row, stamps = inferStamps(table, row)): RowCopy {
  return { row, stamps: clampRowStamps(stamps, row.updated_at) };
}

/**
 * The removed row merged into the device's `current` copy, or `current` itself if the merged row is
 * invalid. Undefined if the removed row adds no value or stamp, so that nothing needs to be sent.
 */
export function mergeRemovedRow(
  { table, row, stamps }: RemovedRow,
  current: DeviceCopy | undefined,
): DeviceCopy | undefined {
  if (!current) return { row, stamps };

  const hasOtherValues = listChangedFields(table, current.row, row).length > 0;
  if (!hasOtherValues && !stamps && !current.stamps) return undefined;

  const stored = toCopy(table, current.row, current.stamps);
  const merged = mergeCopies(table, stored, toCopy(table, row, stamps));
  // Merging a copy with itself gives its stamps in the same form as those of `merged`.
  const hasSameStamps = dequal(merged.stamps, mergeCopies(table, stored, stored).stamps);
  if (!hasOtherValues && hasSameStamps) return undefined;

  const parsed = parseRow(table, merged.row);
  return parsed.ok ? { row: parsed.value, stamps: merged.stamps } : current;
}
