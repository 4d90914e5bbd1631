import type { QueryClient } from '@tanstack/react-query';

import { pagePulled, pushCompleted, pushStarted, resendRequired } from '@/db/replica/actions';
import { selectAccount, selectUnsentCount } from '@/db/selectors/sync';
import { statusChanged, type SyncFailure } from '@/db/statusSlice';
import type { AppStore } from '@/db/store';
import { getApiFailure, type ApiFailure } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';
import { toInstant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { INITIAL_CURSOR, type Cursor, type PullResponse } from '@domain/sync/protocol';

import { BatchSender } from './BatchSender';
import type { Session } from './Session';
import { updateClockOffset } from './updateClockOffset';

/**
 * Applying changes copies and stores every bucket that they touch. Applying at least this share of
 * the rows pulled so far in each step keeps the total cost of a long pull linear.
 */
const PULL_GROWTH_RATE = 0.2;

export type SyncResult = { kind: 'synced' | 'skipped' } | { kind: 'failed'; retryAfterMs: number };

type Dependencies = Pick<Services, 'api' | 'clock' | 'crashReporter'> & {
  queryClient: QueryClient;
  session: Session;
  store: AppStore;
};

/** Exchanges ops and rows with the server. All of the store's buckets must be loaded. */
export class SyncEngine {
  private readonly dependencies: Dependencies;
  private readonly batchSender: BatchSender;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.batchSender = new BatchSender(dependencies.api);
  }

  /** Makes one attempt to push the queue and pull every page. Concurrent calls share an attempt. */
  async sync(): Promise<SyncResult> {
    const userId = this.getSessionUserId();
    if (!userId) return { kind: 'skipped' };
    return this.dependencies.queryClient.fetchQuery({
      queryKey: ['sync', userId],
      queryFn: () => this.runAttempt(userId),
    });
  }

  private async runAttempt(userId: Id): Promise<SyncResult> {
    const { clock, session, store } = this.dependencies;
    try {
      await session.sendAuthorized((token) => this.exchangeChanges(userId, token));
      const lastSyncedAt = toInstant(clock.getEpochMs());
      store.dispatch(statusChanged({ pullProgress: 0, syncFailure: null, lastSyncedAt }));
      return { kind: 'synced' };
    } catch (error) {
      return this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): SyncResult {
    const { crashReporter, store } = this.dependencies;
    const failure = getApiFailure(error);
    const { syncFailure: previousFailure, isTokenUnreadable } = store.getState().status;
    // A defect fails every retry, so only the first failure is reported.
    if (!failure && !isTokenUnreadable && previousFailure !== 'internalError') {
      crashReporter?.reportError(error as Error);
    }
    const syncFailure = this.getSessionUserId() ? toSyncFailure(failure) : null;
    store.dispatch(statusChanged({ pullProgress: 0, syncFailure }));
    const retryAfterMs = failure && 'retryAfterMs' in failure ? failure.retryAfterMs : 0;
    return { kind: 'failed', retryAfterMs };
  }

  /** The pull comes last, because it returns the merged state of every pushed row. */
  private async exchangeChanges(userId: Id, token: string): Promise<void> {
    const { store } = this.dependencies;
    try {
      do {
        await this.pushQueue(userId, token);
        await this.pullPages(userId, token);
      } while (this.isSignedIn(userId) && this.hasRowsToRecover());
    } catch (error) {
      const canResend = this.isSignedIn(userId) && store.getState().sync.cursor !== INITIAL_CURSOR;
      if (getApiFailure(error)?.kind !== 'unknownCursor' || !canResend) throw error;
      store.dispatch(resendRequired());
      await this.exchangeChanges(userId, token);
    }
  }

  /** Does not wait for ops that are queued meanwhile, so that typing cannot starve the pull. */
  private async pushQueue(userId: Id, token: string): Promise<void> {
    const { store } = this.dependencies;
    let remainingCount = selectUnsentCount(store.getState());
    while (remainingCount > 0 && this.isSignedIn(userId)) {
      store.dispatch(pushStarted());
      const result = await this.batchSender.sendFirstBatch(token, store.getState());
      if (!this.isSignedIn(userId)) return;

      store.dispatch(pushCompleted(result));
      remainingCount = Math.min(
        remainingCount - result.request.ops.length,
        selectUnsentCount(store.getState()),
      );
    }
  }

  private async pullPages(userId: Id, token: string): Promise<void> {
    const { store } = this.dependencies;
    const getCursor = () => store.getState().sync.cursor;
    let pulledCount = 0;
    while (this.isSignedIn(userId)) {
      const cursor = getCursor();
      const page = await this.fetchChanges(token, cursor, pulledCount * PULL_GROWTH_RATE);
      // Another tab or a sign-out may have replaced the rows that this page continues from.
      if (!this.isSignedIn(userId) || getCursor() !== cursor) continue;

      store.dispatch(pagePulled(page));
      if (!page.more) return;

      pulledCount += page.changes.length;
      const pullProgress = pulledCount / (pulledCount + page.remaining);
      store.dispatch(statusChanged({ pullProgress, syncFailure: null }));
    }
  }

  /** Joins the pages after `cursor` until they hold `minCount` changes or no page is left. */
  private async fetchChanges(
    token: string,
    cursor: Cursor,
    minCount: number,
  ): Promise<PullResponse> {
    const { api, clock, store } = this.dependencies;
    const sentAtMs = clock.getEpochMs();
    const page = await api.pullChanges(token, cursor);
    store.dispatch(updateClockOffset(page.server_time, sentAtMs));
    if (!page.more || page.changes.length >= minCount) return page;

    const rest = await this.fetchChanges(token, page.cursor, minCount - page.changes.length);
    return { ...rest, changes: [...page.changes, ...rest.changes] };
  }

  /** A pull queues them when it shows that a delete has lost. */
  private hasRowsToRecover(): boolean {
    const firstOp = this.dependencies.store.getState().sync.queue[0]?.[0];
    return firstOp?.op === 'upsert' && firstOp.intent === 'recover';
  }

  private isSignedIn(userId: Id): boolean {
    return this.getSessionUserId() === userId;
  }

  private getSessionUserId(): Id | undefined {
    const account = selectAccount(this.dependencies.store.getState());
    return account?.hasSession ? account.userId : undefined;
  }
}

function toSyncFailure(failure: ApiFailure | undefined): SyncFailure {
  switch (failure?.kind) {
    case undefined:
      return 'internalError';
    case 'appOutdated':
    case 'serverOutdated':
      return failure.kind;
    case 'unavailable':
    case 'rateLimited':
      return 'unavailable';
    default:
      return 'unreachable';
  }
}
