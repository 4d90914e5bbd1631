import { toInstant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import type { Cursor, PullResponse } from '@domain/sync/protocol';

import { formatCursor, parseCursor } from './cursor';
import { readVerifiedSnapshot } from './snapshot';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../ServerContext';

/** Returns a serialized `PullResponse`. The store serializes the changes, which are its bulk. */
export async function pullChanges(
  { store, clock, limits }: ServerContext,
  userId: Id,
  requestCursor: Cursor | undefined,
): Promise<string> {
  const cursor = parseCursor(requestCursor);
  const records = store.getRecords(userId);
  const { head } = await readVerifiedSnapshot(records, [], cursor);

  // Most pulls are polls by a device that is up to date, and end after one query.
  const page =
    cursor.pulledVersion === head.version
      ? { changesJson: '[]', lastVersion: head.version, head }
      : await records.readChanges(cursor.pulledVersion, limits.page);
  if (!page) throw new ApiError('unauthorized');

  const remaining = page.head.version - page.lastVersion;
  const envelope: Omit<PullResponse, 'changes'> = {
    cursor: formatCursor(page.lastVersion, page.head),
    more: remaining > 0,
    remaining,
    server_time: toInstant(clock()),
  };
  return `{"changes":${page.changesJson},${JSON.stringify(envelope).slice(1)}`;
}
