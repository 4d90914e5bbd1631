import type { RecordKey } from '@domain/sync/syncRecord';

import { countBytes } from './commit';
import type { CursorState } from './cursor';
import { ApiError } from '../ApiError';
import { MAX_SNAPSHOT_BYTES, type AccountRecords, type Snapshot } from '../store/Store';

/** Throws unless the snapshot is complete and its history contains the cursor's checkpoint. */
export async function readVerifiedSnapshot(
  records: AccountRecords,
  keys: readonly RecordKey[],
  cursor?: CursorState,
): Promise<Snapshot> {
  const snapshot = await records.readSnapshot(keys, cursor?.checkpoint);
  if (!snapshot) throw new ApiError('unauthorized');
  if (!snapshot.hasCheckpoint) throw new ApiError('cursor_ahead');
  if (countBytes(snapshot.records) > MAX_SNAPSHOT_BYTES) throw new ApiError('payload_too_large');
  return snapshot;
}
