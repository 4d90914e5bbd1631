import { addListener } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';

import { BrowserStore } from '@/db/persistence/browser/BrowserStore';
import { PersistentStore } from '@/db/persistence/PersistentStore';
import { changesCommitted, otherTabSaved } from '@/db/replica/actions';
import type { RowChange } from '@/db/resolveMutations';
import { selectSessionStatus } from '@/db/selectors/sync';
import { statusChanged } from '@/db/statusSlice';
import type { AppStore, RootState } from '@/db/store';
import type { Services } from '@/services/Services';

import { Session } from './Session';
import { SyncEngine } from './SyncEngine';
import { SyncScheduler } from './SyncScheduler';

/** Collects a burst of edits into one push, after they have been painted. */
const PUSH_DELAY_MS = 250;

/** The diary commits on every keystroke, and each of its ops carries the whole entry. */
const DIARY_PUSH_DELAY_MS = 1500;

/**
 * Short, because mutations hold passwords. Not 0, because the cache polls a pending mutation
 * at this interval once its screen has unmounted.
 */
const MUTATION_GC_TIME_MS = 1000;

const addAppListener = addListener.withTypes<RootState>();

/** The app without its screens. Functions that resolve to a boolean report success, and never reject. */
export type Runtime = {
  services: Services;
  store: AppStore;
  queryClient: QueryClient;
  session: Session;
  /** Loads the rows that Today needs. */
  openStorage(): Promise<boolean>;
  /** Loads every stored row. After a failed read, calling it again retries. */
  loadHistory(): Promise<boolean>;
  /** Waits until every change so far is stored. After a failed write, calling it retries. */
  flushStorage(): Promise<boolean>;
  /** Discards a store that cannot be read. */
  resetStorage(): Promise<void>;
  /** Makes one attempt to sync. */
  syncNow(): Promise<boolean>;
  /** Asks automatic sync for an early attempt. */
  requestSync(): void;
  /** Starts automatic sync, and returns the function that stops it. */
  startSync(): () => void;
};

/** Starts reading the store at once. A process has one runtime, shared by screens and headless tasks. */
export function createRuntime(services: Services): Runtime {
  const { api, clock, connectivity, crashReporter, pushGateway, tabCoordinator, unloadJournal } =
    services;
  const persistentStore = tabCoordinator
    ? new BrowserStore(services, tabCoordinator, unloadJournal)
    : new PersistentStore(services);
  const { store } = persistentStore;
  const session = new Session(services, persistentStore);
  // The scheduler is the only retry layer, and the Redux store is the only cache.
  const queryOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...queryOptions, gcTime: 0 },
      mutations: { ...queryOptions, gcTime: MUTATION_GC_TIME_MS },
    },
  });
  const engine = new SyncEngine({ api, clock, crashReporter, queryClient, session, store });
  const scheduler = new SyncScheduler(async () => {
    if (!(await persistentStore.loadHistory())) return { kind: 'skipped' };
    const result = await engine.sync();
    await session.refreshAccount({ isSynced: result.kind === 'synced' }).catch(() => {});
    return result;
  });
  const requestSync = () => scheduler.requestSync();

  function startSync(): () => void {
    const unsubscribers = [
      store.dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            selectSessionStatus(state) === 'signedIn' &&
            selectSessionStatus(previousState) !== 'signedIn',
          effect: requestSync,
        }),
      ),
      store.dispatch(
        addAppListener({
          actionCreator: changesCommitted,
          effect: ({ payload }) => scheduler.requestPush(getPushDelayMs(payload)),
        }),
      ),
      store.dispatch(
        addAppListener({
          actionCreator: otherTabSaved,
          effect({ payload }, { getOriginalState }) {
            const hasDroppedProgress = getOriginalState().sync.cursor !== payload.base.sync.cursor;
            if (hasDroppedProgress) requestSync();
          },
        }),
      ),
      connectivity.subscribe((isOnline) => {
        if (isOnline === store.getState().status.isOnline) return;
        store.dispatch(statusChanged({ isOnline }));
        if (isOnline) requestSync();
      }),
      pushGateway?.onMessage(requestSync),
    ];
    // Polling delivers the same changes if registration fails.
    pushGateway?.register().catch(() => {});
    scheduler.start();

    return () => {
      scheduler.stop();
      for (const unsubscribe of unsubscribers) unsubscribe?.();
    };
  }

  void persistentStore.open();
  return {
    services,
    store,
    queryClient,
    session,
    openStorage: () => persistentStore.open(),
    loadHistory: () => persistentStore.loadHistory(),
    flushStorage: () => persistentStore.save(),
    resetStorage: () => persistentStore.reset(),
    syncNow: async () => (await scheduler.syncNow()).kind === 'synced',
    requestSync,
    startSync,
  };
}

function getPushDelayMs(changes: readonly RowChange[]): number {
  return changes.every(({ table }) => table === 'diary_entries')
    ? DIARY_PUSH_DELAY_MS
    : PUSH_DELAY_MS;
}
