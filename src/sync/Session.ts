import type { PersistentStore } from '@/db/persistence/PersistentStore';
import { sessionExpired, signedIn, signedOut } from '@/db/replica/actions';
import { selectAccount } from '@/db/selectors/sync';
import { statusChanged } from '@/db/statusSlice';
import { ApiError, getApiFailure } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';
import type {
  AuthResponse,
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
} from '@domain/sync/protocol';

import { updateClockOffset } from './updateClockOffset';

type SessionServices = Pick<Services, 'api' | 'clock' | 'files' | 'tokenStore'>;

/** Keeps the token and the stored account consistent. */
export class Session {
  private readonly services: SessionServices;
  private readonly persistentStore: PersistentStore;

  constructor(services: SessionServices, persistentStore: PersistentStore) {
    this.services = services;
    this.persistentStore = persistentStore;
  }

  signUp(credentials: Credentials): Promise<void> {
    return this.authenticate(() => this.services.api.signUp(credentials), { isNewAccount: true });
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.authenticate(() => this.services.api.signIn(credentials), { isNewAccount: false });
  }

  /** Works offline. A token that could not be revoked expires on the server when idle. */
  async signOut(): Promise<void> {
    const token = await this.readToken();
    await this.clearAccount();
    if (token) this.services.api.signOut(token).catch(() => {});
  }

  changePassword(request: ChangePasswordRequest): Promise<void> {
    return this.sendAuthorized((token) => this.services.api.changePassword(token, request));
  }

  async deleteAccount(request: DeleteAccountRequest): Promise<void> {
    await this.sendAuthorized((token) => this.services.api.deleteAccount(token, request));
    await this.clearAccount();
  }

  /** Calls `send` with the account's token. A 401 ends the session, and keeps the account's data. */
  async sendAuthorized<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.readToken();
    try {
      if (!token) throw new ApiError({ kind: 'unauthorized' });
      return await send(token);
    } catch (error) {
      // A late 401 for a token that has since been replaced does not apply to the new one.
      if (getApiFailure(error)?.kind === 'unauthorized' && token === (await this.readToken())) {
        this.persistentStore.store.dispatch(sessionExpired());
        if (token) await this.services.tokenStore.clearToken();
      }
      throw error;
    }
  }

  private async readToken(): Promise<string | undefined> {
    const stored = await this.services.tokenStore.readToken();
    const account = selectAccount(this.persistentStore.store.getState());
    return stored?.userId === account?.userId ? stored?.token : undefined;
  }

  private async authenticate(
    send: () => Promise<AuthResponse>,
    { isNewAccount }: { isNewAccount: boolean },
  ): Promise<void> {
    await this.requireHistory();
    const sentAtMs = this.services.clock.getEpochMs();
    const { token, user, server_time } = await send();
    await this.services.tokenStore.writeToken({ userId: user.id, token });

    const { dispatch } = this.persistentStore.store;
    dispatch(statusChanged({ isStoringSession: true }));
    dispatch(signedIn({ user, isNewAccount }));
    dispatch(updateClockOffset(server_time, sentAtMs));
    await this.persistentStore.save();
    dispatch(statusChanged({ isStoringSession: false, syncFailure: null, lastSyncedAt: null }));
  }

  private async clearAccount(): Promise<void> {
    await this.requireHistory();
    this.persistentStore.store.dispatch(signedOut());
    await Promise.all([this.persistentStore.save(), this.services.tokenStore.clearToken()]);
    this.services.files.removeSharedFiles?.();
  }

  /** A bucket that is still unloaded when the account changes would load into the next account. */
  private async requireHistory(): Promise<void> {
    const isLoaded = await this.persistentStore.loadHistory();
    if (!isLoaded) throw new Error('The account cannot change while storage is unreadable');
  }
}
