import { dequal } from 'dequal/lite';

import type { Instant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import type { Row } from '../records/types';

export type ImportSource = Row<'import_sources'>;

/** The same in every account, so that a source is still found after a restore elsewhere. */
const SOURCE_NAMESPACE = '6f1d3c52-8a47-4b9e-9d20-5c7e41b0a8f3';

export function deriveSourceId(key: string): Id {
  return deriveId(SOURCE_NAMESPACE, key);
}

/** Returns no mutation if `stored` already has the same id and snapshots. */
export function saveSource(
  fields: Omit<ImportSource, 'created_at' | 'updated_at'> & { created_at?: Instant },
  stored: ImportSource | undefined,
  now: Instant,
): Mutation[] {
  if (stored?.id === fields.id && dequal(stored.snapshots, fields.snapshots)) return [];
  const created_at = stored?.created_at ?? fields.created_at ?? now;
  return [putRow('import_sources', { ...fields, created_at, updated_at: now })];
}
