import type { QueryClient } from '@tanstack/react-query';

import { toInstant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { MAX_PUSH_OPS, type PushRequest, type PushResponse } from '@domain/sync/protocol';
import { pagePulled, pushAnswered, pushStarted, resendRequired } from '@/db/replica/actions';
import { listFirstOps } from '@/db/replica/opQueue';
import { selectAccount, selectUnsentCount } from '@/db/selectors/sync';
import { statusChanged } from '@/db/statusSlice';
import type { AppStore } from '@/db/store';
import { getApiFailure, type ApiFailure } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';

import type { Session } from './Session';
import { updateClockOffset } from './updateClockOffset';

export type SyncResult = { ok: true } | { ok: false; retryAfterMs: number };

type Dependencies = Pick<Services, 'api' | 'clock'> & {
  queryClient: QueryClient;
  session: Session;
  store: AppStore;
};

/** Exchanges ops and rows with the server. All of the store's buckets must be loaded. */
export class SyncEngine {
  private readonly dependencies: Dependencies;
  private batchSize = MAX_PUSH_OPS;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Makes one attempt to push the queue and pull every page. Concurrent calls share an attempt. */
  async sync(): Promise<SyncResult> {
    const userId = this.getSessionUserId();
    if (!userId) return { ok: false, retryAfterMs: 0 };
    return this.dependencies.queryClient.fetchQuery({
      queryKey: ['sync', userId],
      queryFn: () => this.runAttempt(userId),
    });
  }

  private async runAttempt(userId: Id): Promise<SyncResult> {
    const { clock, session, store } = this.dependencies;
    store.dispatch(statusChanged({ isSyncing: true, pullProgress: 0 }));
    try {
      await session.sendAuthorized((token) => this.exchangeChanges(userId, token));
      const lastSyncedAt = toInstant(clock.getEpochMs());
      store.dispatch(statusChanged({ isSyncing: false, syncFailure: null, lastSyncedAt }));
      return { ok: true };
    } catch (error) {
      const failure = getApiFailure(error);
      const isServerBusy = failure?.kind === 'unavailable' || failure?.kind === 'rateLimited';
      const syncFailure = isServerBusy ? 'unavailable' : 'unreachable';
      store.dispatch(
        statusChanged({
          isSyncing: false,
          syncFailure: this.getSessionUserId() ? syncFailure : null,
        }),
      );
      return { ok: false, retryAfterMs: isServerBusy ? failure.retryAfterMs : 0 };
    }
  }

  /** Ends with a pull, which returns the merged state of every pushed row. */
  private async exchangeChanges(userId: Id, token: string): Promise<void> {
    const { store } = this.dependencies;
    let isUpToDate = false;
    while (this.getSessionUserId() === userId) {
      try {
        if (selectUnsentCount(store.getState()) > 0) {
          isUpToDate = false;
          await this.pushBatch(userId, token);
        } else if (isUpToDate) {
          return;
        } else {
          isUpToDate = await this.pullPage(userId, token);
        }
      } catch (error) {
        if (getApiFailure(error)?.kind !== 'cursorAhead') throw error;
        store.dispatch(resendRequired());
      }
    }
  }

  private async pushBatch(userId: Id, token: string): Promise<void> {
    const { store } = this.dependencies;
    store.dispatch(pushStarted());
    const { queue, cursor } = store.getState().sync;
    const request = { ops: listFirstOps(queue, this.batchSize), cursor };
    const response = await this.sendBatch(token, request);
    if (response && this.getSessionUserId() === userId) {
      store.dispatch(pushAnswered({ request, response }));
    }
  }

  /** Returns undefined if the batch must be sent again in smaller parts. */
  private async sendBatch(token: string, request: PushRequest): Promise<PushResponse | undefined> {
    try {
      const response = await this.dependencies.api.pushOps(token, request);
      this.batchSize = Math.min(Math.ceil(this.batchSize * 1.25), MAX_PUSH_OPS);
      return response;
    } catch (error) {
      const message = describeInvalidBatch(getApiFailure(error));
      if (message === undefined) throw error;
      if (request.ops.length === 1)
        return { rejected: request.ops.map(({ id }) => ({ id, message })) };
      this.batchSize = Math.ceil(request.ops.length / 2);
      return undefined;
    }
  }

  /** Returns whether the device now has the server's last page. */
  private async pullPage(userId: Id, token: string): Promise<boolean> {
    const { api, clock, store } = this.dependencies;
    const { cursor } = store.getState().sync;
    const sentAtMs = clock.getEpochMs();
    const page = await api.pullChanges(token, cursor);
    // Another tab or a sign-out may have replaced the rows that this page continues from.
    if (this.getSessionUserId() !== userId || store.getState().sync.cursor !== cursor) return false;

    store.dispatch(updateClockOffset(page.server_time, sentAtMs));
    store.dispatch(pagePulled(page));
    return !page.more && store.getState().sync.cursor === page.cursor;
  }

  private getSessionUserId(): Id | undefined {
    const account = selectAccount(this.dependencies.store.getState());
    return account?.hasSession ? account.userId : undefined;
  }
}

/** The message for users, if `failure` means that the same batch would always be refused. */
function describeInvalidBatch(failure: ApiFailure | undefined): string | undefined {
  if (failure?.kind === 'tooLarge') return 'It is too large to send.';
  const isInvalid =
    failure?.kind === 'refused' &&
    failure.code !== 'https_required' &&
    (failure.status === 400 || failure.status === 422);
  return isInvalid ? failure.message : undefined;
}
