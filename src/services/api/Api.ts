import type {
  AccountDetails,
  AccountStatusRequest,
  AccountStatusResponse,
  AuthResponse,
  ChangePasswordRequest,
  Credentials,
  Cursor,
  DeleteAccountRequest,
  EmailChangeRequest,
  EmailCodeRequest,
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
  getAccountStatus(request: AccountStatusRequest): Promise<AccountStatusResponse>;
  getAccount(token: string): Promise<AccountDetails>;
  requestEmailConfirmation(token: string): Promise<void>;
  confirmEmail(token: string, request: EmailCodeRequest): Promise<AccountDetails>;
  requestEmailChange(token: string, request: EmailChangeRequest): Promise<void>;
  confirmEmailChange(token: string, request: EmailCodeRequest): Promise<AccountDetails>;
  changePassword(token: string, request: ChangePasswordRequest): Promise<void>;
  deleteAccount(token: string, request: DeleteAccountRequest): Promise<void>;
  pushOps(token: string, request: PushRequest): Promise<PushResponse>;
  pullChanges(token: string, cursor: Cursor): Promise<PullResponse>;
};
