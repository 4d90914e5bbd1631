import type {
  AuthResponse,
  ChangePasswordRequest,
  Credentials,
  Cursor,
  DeleteAccountRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  ResetConfirmation,
  ResetRequest,
} from '@domain/sync/protocol';

/** Each call makes one attempt, and rejects with an `ApiError`. */
export type Api = {
  signUp(request: Credentials): Promise<AuthResponse>;
  signIn(request: Credentials): Promise<AuthResponse>;
  signOut(token: string): Promise<void>;
  requestReset(request: ResetRequest): Promise<void>;
  confirmReset(request: ResetConfirmation): Promise<void>;
  changePassword(token: string, request: ChangePasswordRequest): Promise<void>;
  deleteAccount(token: string, request: DeleteAccountRequest): Promise<void>;
  pushOps(token: string, request: PushRequest): Promise<PushResponse>;
  pullChanges(token: string, cursor: Cursor): Promise<PullResponse>;
};
