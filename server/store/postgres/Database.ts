import type { Generated } from 'kysely';

import type { Id } from '@domain/records/ids';

/** The tables and columns that are queried through Kysely. For the rest, see `recordSql.ts`. */
export type Database = {
  accounts: { id: Id; email: string; password_hash: string; version: Generated<string> };
  sessions: { token_hash: string; user_id: Id; last_used_at: Date };
  reset_codes: { user_id: Id; code_hash: string; attempt_count: number; expires_at: Date };
  known_addresses: { address_hash: string; user_id: Id; last_used_at: Date };
  throttles: { key: string; expire: number | null };
  checkpoints: { user_id: Id; version: string; created_at: Date };
};
