import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import type { Row, TableName } from '../records/types';

type SyncOpBase = { id: string; table: TableName; row_id: Id; created_at: Instant };

export type UpsertOp = SyncOpBase & {
  op: 'upsert';
  payload: Row;
  /** The fields that the edit changed. When absent, every field in `payload` counts. */
  changed?: string[];
};

export type DeleteOp = SyncOpBase & { op: 'delete'; payload: { updated_at: Instant } };

export type SyncOp = UpsertOp | DeleteOp;
