import type { RowStamps } from './stamps';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import type { Row, TableName, User } from '../records/types';

export const API_PATHS = {
  signUp: '/v1/auth/sign-up',
  signIn: '/v1/auth/sign-in',
  signOut: '/v1/auth/sign-out',
  requestReset: '/v1/auth/reset/request',
  confirmReset: '/v1/auth/reset/confirm',
  accountStatus: '/v1/auth/account-status',
  account: '/v1/account',
  requestEmailConfirmation: '/v1/account/email/request',
  confirmEmail: '/v1/account/email/confirm',
  requestEmailChange: '/v1/account/email-change/request',
  confirmEmailChange: '/v1/account/email-change/confirm',
  changePassword: '/v1/account/password',
  deleteAccount: '/v1/account/delete',
  push: '/v1/sync/push',
  pull: '/v1/sync/pull',
  health: '/v1/health',
} as const;

/** Raise it when an app of the previous format would misread a row or send a harmful op. */
export const FORMAT_VERSION = 2;

/** Carries `FORMAT_VERSION` in every request of the app, and in the responses to push and pull. */
export const FORMAT_HEADER = 'waylight-format';

/** JSON. A format 1 server ignores `FORMAT_HEADER`, but refuses this type without applying an op. */
export const PUSH_MEDIA_TYPE = 'application/vnd.waylight+json';

export const MAX_PUSH_OPS = 500;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  https_required: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  wrong_password: 403,
  reset_refused: 403,
  not_found: 404,
  email_taken: 409,
  /** The server's history does not contain the cursor, as after a restore from a backup. */
  cursor_ahead: 409,
  app_outdated: 409,
  server_outdated: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `message` and the values of `fields` are written for users. */
export type ErrorResponse = {
  error: { code: ErrorCode; message: string; fields?: Record<string, string> };
};

/** With `device_key`, from `deriveDeviceKey`, others on the network cannot use up every attempt. */
export type Credentials = { email: string; password: string; device_key?: Id };
/** `requester_id` is a secret UUID that reserves the code's attempts for the client that sent it. */
export type ResetRequest = { email: string; requester_id?: Id; device_key?: Id };
export type ResetConfirmation = ResetRequest & { code: string; password: string };
export type ChangePasswordRequest = { current_password: string; new_password: string };
export type DeleteAccountRequest = { password: string };
export type EmailChangeRequest = { email: string; password: string };
export type EmailCodeRequest = { code: string };

export type AccountDetails = {
  email: string;
  email_confirmed: boolean;
  /** Opaque. With it, the server can tell a deleted account from one that it never had. */
  sign_up_receipt: string;
};

export type AuthResponse = {
  token: string;
  user: User;
  /** Absent from the response of a first-release server. */
  account?: AccountDetails;
  server_time: Instant;
};

/** `unknown` proves nothing: the server may have been restored to a time before the sign-up. */
export type AccountStatus = 'active' | 'deleted' | 'unknown';
export type AccountStatusRequest = { user_id: Id; sign_up_receipt?: string };
export type AccountStatusResponse = { account_status: AccountStatus };

type SyncOpBase = {
  id: string;
  table: TableName;
  row_id: Id;
  created_at: Instant;
  /** For a diary entry: the hash of each text that it held on the device before the op. */
  base_hashes?: string[];
  /**
   * Names the import that adds the row, or whose Undo deletes it. The device may not have pulled the
   * row, so the upsert overwrites nothing, and the delete removes only what that import created.
   */
  import_id?: Id;
};

/**
 * What an upsert of a whole row means. Without an intent, it writes every field.
 * - `create`: the user made the row. Fields that the user left alone overwrite nothing.
 * - `insert`: the app generated the row. It overwrites no edit, and undoes no unseen delete.
 * - `reinsert`: an insert by the device that deleted the row. It wins against any older delete.
 * - `resend`: the device's copy, for a server that was restored from a backup.
 * - `recover`: the device's copy of a row that a lost or undone delete had removed or unlinked.
 */
export const UPSERT_INTENTS = ['create', 'insert', 'reinsert', 'resend', 'recover'] as const;

export type TableRow = { table: TableName; row: Row };

export type UpsertOp = SyncOpBase & {
  op: 'upsert';
  payload: Row;
  /** The fields that the edit changed. When absent, every field in `payload` counts. */
  changed?: string[];
  /** The values of `changed` and of `updated_at` on the device before the edit. */
  base?: Partial<Row>;
  /** The edit skips a to-do's round, and so unticks every step that was ticked before it. */
  is_skip?: boolean;
  intent?: (typeof UPSERT_INTENTS)[number];
  /** The `server_time` of the last complete pull that the device's copy of the row reflects. */
  pulled_at?: Instant;
  /** For a `create`: whether the device has deleted an earlier row with this id. */
  follows_delete?: boolean;
  /** For a resend or a recovery, unless the copy is as it was created. */
  stamps?: RowStamps;
  /** For a recovery: whether the server has been restored from a backup since the removal. */
  precedes_restore?: boolean;
  /** The device's copies of the rows that this row is under or links to, in case they were deleted. */
  ancestors?: TableRow[];
};

/** The stamps that a creation wrote. */
export type Creation = Pick<Row, 'created_at' | 'updated_at'>;

export type DeleteOp = SyncOpBase & {
  op: 'delete';
  payload: { updated_at: Instant };
  /** The op takes back a creation. It spares an edited to-do round, and blocks no other creation. */
  is_retraction?: boolean;
  /** The creation that a retraction takes back. Any other work on or under the row spares it. */
  creation?: Creation;
  /** Queued by store version 1, for a routine that may be only the earlier part of a joined one. */
  may_be_partial?: boolean;
};

export type SyncOp = UpsertOp | DeleteOp;

/**
 * The server's state of one row. `revived_at` is when one device's copy replaced its tombstone.
 * `stamps` come with a recently changed row, and return with each copy of it.
 */
export type Change =
  | {
      table: TableName;
      row_id: Id;
      op: 'upsert';
      payload: Row;
      revived_at?: Instant;
      stamps?: RowStamps;
    }
  | { table: TableName; row_id: Id; op: 'delete'; payload: Tombstone };

/** `cascaded_from` is the parent whose deletion removed the row. */
type Tombstone = { updated_at: Instant; cascaded_from?: Id };

/** An opaque position in one account's history. */
export type Cursor = string;

/** The cursor of a device that has pulled nothing. */
export const INITIAL_CURSOR: Cursor = '';

export type Rejection = { id: string; message: string };

export type PushRequest = { ops: readonly SyncOp[]; cursor?: Cursor };

/** Sent with status 200, or 422 if `rejected` is not empty. */
export type PushResponse = {
  rejected: Rejection[];
  /** The server's state of the rows that rejected ops named. A row it never had is a delete. */
  corrections?: Change[];
  /**
   * Present if the request had a cursor. It covers the same rows, but also names this push, so a
   * server that later loses the push responds with `cursor_ahead`.
   */
  cursor?: Cursor;
};

export type PullResponse = {
  changes: Change[];
  cursor: Cursor;
  more: boolean;
  /** An upper bound on the number of changes after this page. */
  remaining: number;
  server_time: Instant;
};
