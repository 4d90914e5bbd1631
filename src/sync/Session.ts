import type { PersistentStore } from '@/db/persistence/PersistentStore';
import { toAccountFields } from '@/db/replica/accounts';
import {
  accountDeleted,
  accountUpdated,
  sessionExpired,
  signedIn,
  signedOut,
} from '@/db/replica/actions';
import type { Account } from '@/db/replica/Replica';
import { selectUser } from '@/db/selectors/rows';
import { selectAccount } from '@/db/selectors/sync';
import { statusChanged } from '@/db/statusSlice';
import type { AppStore } from '@/db/store';
import { ApiError, getApiFailure } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';
import { addMemoryFallback } from '@/services/token/addMemoryFallback';
import type { TokenStore } from '@/services/token/TokenStore';
import type { User } from '@domain/records/types';
import type {
  AccountDetails,
  AccountStatus,
  AuthResponse,
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
} from '@domain/sync/protocol';

import { updateClockOffset } from './updateClockOffset';

type SessionServices = Pick<Services, 'api' | 'clock' | 'files' | 'tokenStore'>;

/** Resolves to whether another account may replace the stored one, which removes its rows. */
export type ConfirmReplacement = (storedAccount: Account) => Promise<boolean>;

/** Keeps the token and the stored account consistent with each other and with the server. */
export class Session {
  private readonly services: SessionServices;
  private readonly persistentStore: PersistentStore;
  private readonly store: AppStore;
  private readonly tokenStore: TokenStore;
  /** The `users` row at the last `refreshAccount`. The server resends it when the account changes. */
  private refreshedUser: User | undefined;

  constructor(services: SessionServices, persistentStore: PersistentStore) {
    this.services = services;
    this.persistentStore = persistentStore;
    this.store = persistentStore.store;
    this.tokenStore = addMemoryFallback(services.tokenStore);
  }

  async signUp(credentials: Credentials, confirmReplacement?: ConfirmReplacement): Promise<void> {
    await this.requireHistory();
    const storedAccount = this.getAccount();
    if (storedAccount && confirmReplacement && !(await confirmReplacement(storedAccount))) return;

    const sentAtMs = this.services.clock.getEpochMs();
    const response = await this.services.api.signUp(credentials);
    await this.storeSession(response, { sentAtMs, isNewAccount: true });
  }

  async signIn(credentials: Credentials, confirmReplacement?: ConfirmReplacement): Promise<void> {
    await this.requireHistory();
    const sentAtMs = this.services.clock.getEpochMs();
    const response = await this.services.api.signIn(credentials);

    // Only the id identifies an account: an e-mail address can change, or be signed up again.
    const storedAccount = this.getAccount();
    if (confirmReplacement && storedAccount && storedAccount.userId !== response.user.id) {
      this.revokeToken(response.token);
      if (await confirmReplacement(storedAccount)) await this.signIn(credentials);
      return;
    }
    await this.storeSession(response, { sentAtMs, isNewAccount: false });
  }

  /** Works offline. A token that could not be read or revoked expires on the server when idle. */
  async signOut(): Promise<void> {
    const token = await this.readToken().catch(() => undefined);
    await this.clearAccount(signedOut());
    if (token) this.revokeToken(token);
  }

  /** Returns to sign-in, and keeps the account's data. */
  async expireToken(): Promise<void> {
    this.store.dispatch(sessionExpired());
    await this.tokenStore.clearToken();
  }

  changePassword(request: ChangePasswordRequest): Promise<void> {
    return this.sendAuthorized((token) => this.services.api.changePassword(token, request));
  }

  async deleteAccount(request: DeleteAccountRequest): Promise<void> {
    const account = this.getAccount();
    await this.sendAuthorized((token) => this.services.api.deleteAccount(token, request));
    if (account) await this.clearAccount(accountDeleted(account.userId));
  }

  /** Like `sendAuthorized`, and stores the account details that `send` returns. */
  async updateAccount(send: (token: string) => Promise<AccountDetails>): Promise<void> {
    const userId = this.getAccount()?.userId;
    const details = await this.sendAuthorized(send);
    if (userId) this.store.dispatch(accountUpdated({ userId, ...toAccountFields(details) }));
  }

  /**
   * Calls `send` with the account's token. A 401 ends the session, and keeps the account's data
   * unless the server confirms that the account was deleted.
   */
  async sendAuthorized<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.readToken();
    try {
      if (!token) throw new ApiError({ kind: 'unauthorized' });
      return await send(token);
    } catch (error) {
      if (getApiFailure(error)?.kind === 'unauthorized') await this.handleRefusedToken(token);
      throw error;
    }
  }

  /**
   * Reads what sync does not deliver: the account's details, and the status of stored accounts
   * that have no session. It follows every sync attempt, so the next one retries a failure.
   */
  async refreshAccount({ isSynced }: { isSynced: boolean }): Promise<void> {
    const account = this.getAccount();
    const user = selectUser(this.store.getState());
    if (!account?.hasSession) {
      if (account) await this.applyStatus(account, await this.fetchStatus(account));
      await this.removeDeletedInactiveAccounts();
    } else if (isSynced && user !== this.refreshedUser) {
      await this.updateAccount((token) => this.services.api.getAccount(token));
      this.refreshedUser = user;
      await this.removeDeletedInactiveAccounts();
    }
  }

  private async handleRefusedToken(token: string | undefined): Promise<void> {
    const account = this.getAccount();
    if (!account?.hasSession) return;
    const status = await this.fetchStatus(account);
    // A late 401 for a token that has since been replaced does not apply to the new one.
    if (token !== (await this.readToken())) return;

    await this.applyStatus(account, status);
    await this.expireToken();
  }

  /** Resolves to undefined if the server gave no answer. */
  private fetchStatus({
    userId,
    signUpReceipt,
  }: Pick<Account, 'userId' | 'signUpReceipt'>): Promise<AccountStatus | undefined> {
    return this.services.api
      .getAccountStatus({ user_id: userId, sign_up_receipt: signUpReceipt })
      .then((response) => response.account_status)
      .catch(() => undefined);
  }

  private async applyStatus({ userId }: Account, status: AccountStatus | undefined): Promise<void> {
    if (!status || this.getAccount()?.userId !== userId) return;
    if (status === 'deleted') await this.clearAccount(accountDeleted(userId));
    else this.store.dispatch(accountUpdated({ userId, isUnknownToServer: status === 'unknown' }));
  }

  private async removeDeletedInactiveAccounts(): Promise<void> {
    for (const account of this.store.getState().sync.inactiveAccounts) {
      const status = await this.fetchStatus(account);
      if (status === 'deleted') this.store.dispatch(accountDeleted(account.userId));
    }
  }

  private async readToken(): Promise<string | undefined> {
    const [read] = await Promise.allSettled([this.tokenStore.readToken()]);
    const isTokenUnreadable = read.status === 'rejected';
    if (isTokenUnreadable !== this.store.getState().status.isTokenUnreadable) {
      this.store.dispatch(statusChanged({ isTokenUnreadable }));
    }
    if (isTokenUnreadable) throw read.reason;
    return read.value?.userId === this.getAccount()?.userId ? read.value?.token : undefined;
  }

  private revokeToken(token: string): void {
    this.services.api.signOut(token).catch(() => {});
  }

  private async storeSession(
    { token, user, account: details, server_time }: AuthResponse,
    { sentAtMs, isNewAccount }: { sentAtMs: number; isNewAccount: boolean },
  ): Promise<void> {
    await this.tokenStore.writeToken({ userId: user.id, token });
    if (this.getAccount()?.userId !== user.id) this.services.files.removeSharedFiles?.();

    const { dispatch } = this.store;
    dispatch(statusChanged({ isStoringSession: true, isTokenUnreadable: false }));
    dispatch(signedIn({ user, details, isNewAccount }));
    dispatch(updateClockOffset(server_time, sentAtMs));
    await this.persistentStore.save();
    dispatch(statusChanged({ isStoringSession: false, syncFailure: null, lastSyncedAt: null }));
  }

  private async clearAccount(
    action: ReturnType<typeof signedOut | typeof accountDeleted>,
  ): Promise<void> {
    await this.requireHistory();
    const { dispatch } = this.store;
    dispatch(statusChanged({ isClearingAccount: true }));
    try {
      dispatch(action);
      await Promise.all([this.persistentStore.save(), this.tokenStore.clearToken()]);
      this.services.files.removeSharedFiles?.();
    } finally {
      dispatch(statusChanged({ isClearingAccount: false }));
    }
  }

  /** A bucket that is still unloaded when the account changes would load into the next account. */
  private async requireHistory(): Promise<void> {
    const isLoaded = await this.persistentStore.loadHistory();
    if (!isLoaded) throw new Error('The account cannot change while storage is unreadable');
  }

  private getAccount(): Account | null {
    return selectAccount(this.store.getState());
  }
}
