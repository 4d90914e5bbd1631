import type { Generated } from 'kysely';

import type { Id } from '@domain/records/ids';

import type { EmailCodePurpose } from '../Store';

/** The tables and columns that are queried through Kysely. For the rest, see `recordSql.ts`. */
export type Database = {
  accounts: {
    id: Id;
    email: string;
    email_confirmed: boolean;
    password_hash: string;
    sign_up_receipt: string;
    version: Generated<string>;
  };
  sessions: { token_hash: string; user_id: Id; last_used_at: Date; address_hash: string | null };
  reset_codes: {
    user_id: Id;
    requester_hash: string;
    code_hash: string;
    attempt_hashes: string[];
    redeemed: Generated<boolean>;
    expires_at: Date;
  };
  email_codes: {
    user_id: Id;
    purpose: EmailCodePurpose;
    email: string;
    code_hash: string;
    attempt_count: number;
    expires_at: Date;
  };
  session_addresses: { address_hash: string; user_id: Id; last_used_at: Date };
  known_addresses: { address_hash: string; user_id: Id; last_used_at: Date };
  throttles: { key: string; expire: number | null };
  checkpoints: { user_id: Id; version: string; created_at: Date };
};
