import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import type { Services } from '@/services/Services';
import { toInstant, toLocalDate } from '@domain/dates/instant';

import { bucketsLoaded, signedOut } from '../replica/actions';
import { statusChanged } from '../statusSlice';
import { createAppStore, rootReducer, type AppStore, type RootState } from '../store';
import { BucketStore } from './BucketStore';
import { loadStartBuckets } from './loadStartBuckets';
import { NewerStoreError } from './migrations/upgradeStore';
import { joinLoadedState, recoverCorruptData } from './recovery';
import { isRemovedRowsName, joinState, splitState, type StoredState } from './storedState';

const STORED_KEYS: (keyof StoredState)[] = ['records', 'sync', 'settings'];

export type StorageServices = Pick<Services, 'clock' | 'storage'>;

/**
 * The Redux store, with a redux-persist storage engine that writes only what has changed.
 * The persistor starts after a successful read, so a failed read can never save empty state.
 */
export class PersistentStore {
  readonly store: AppStore;
  protected bucketStore: BucketStore;
  protected persistor: Persistor | undefined;
  /** The state last read from or written to storage. */
  protected savedState = joinState(new Map());
  /** The state of the last write that began. */
  protected writingState = this.savedState;
  /** The state that redux-persist last handed to the engine. */
  private stagedState = this.savedState;
  private readonly services: StorageServices;
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedSave: Promise<boolean> | undefined;
  private historyLoad: Promise<boolean> | undefined;

  constructor(services: StorageServices) {
    this.services = services;
    this.bucketStore = new BucketStore(services.storage);

    const config: PersistConfig<RootState> & { deserialize: boolean } = {
      key: 'root',
      whitelist: STORED_KEYS,
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: async () => this.savedState,
        setItem: (_key, state: StoredState) => {
          this.stagedState = { ...state };
          return this.saveStagedState();
        },
        removeItem: () => this.bucketStore.removeManifest(),
      },
    };
    const reducer = persistReducer(config, rootReducer) as unknown as typeof rootReducer;
    this.store = createAppStore({ reducer, clock: services.clock });
    this.store.subscribe(() => this.flushChangedState());
  }

  /** Loads what the first screen needs, and resolves to whether that succeeded. */
  open(): Promise<boolean> {
    return this.runRead(() => this.rehydrateOnce());
  }

  /** Loads all remaining buckets, and resolves to whether that succeeded. */
  loadHistory(): Promise<boolean> {
    this.historyLoad ??= this.runRead(async () => {
      await this.rehydrateOnce();
      await this.bucketStore.prefetchChunks();
      await this.runExclusive(async () => {
        await this.loadBuckets();
        this.store.dispatch(statusChanged({ storage: 'ready', isHistoryLoaded: true }));
      });
      void this.removeObsoleteKeys();
    });
    return this.historyLoad;
  }

  /** Stores the current state, and resolves to whether that succeeded. */
  save(): Promise<boolean> {
    // The store may not have notified its subscribers yet.
    this.flushChangedState();
    return this.saveStagedState();
  }

  /** Replaces a store that cannot be opened with an empty one. */
  async reset(): Promise<void> {
    const discardState = async () => {
      await this.bucketStore.removeManifest();
      this.store.dispatch(signedOut());
    };
    await this.runRead(() => this.enqueueTask(discardState));
    await this.loadHistory();
  }

  protected async rehydrate(): Promise<void> {
    // An attempt that failed halfway has consumed its reports of corrupt buckets.
    this.bucketStore = new BucketStore(this.services.storage);
    await this.bucketStore.readChanges();
    const today = toLocalDate(toInstant(this.services.clock.getEpochMs()));
    const result = await loadStartBuckets(this.bucketStore, today);

    this.savedState = joinLoadedState(result);
    this.stagedState = this.savedState;
    this.persistor = await new Promise<Persistor>((resolve) => {
      const persistor = persistStore(this.store, null, () => resolve(persistor));
    });
    this.store.dispatch(recoverCorruptData(result));
  }

  /** Resolves to whether anything was written. */
  protected async writeState(): Promise<boolean> {
    const state = this.stagedState;
    const buckets = splitState(state);
    const unloadedNames = this.bucketStore.listUnloadedNames();
    if (unloadedNames.some((name) => buckets.has(name))) {
      await this.loadBuckets(unloadedNames.filter((name) => buckets.has(name)));
      return this.writeState();
    }

    this.writingState = state;
    // Only a compaction removes the data of a previous or inactive account from storage.
    const hasSameAccounts =
      state.sync.account?.userId === this.savedState.sync.account?.userId &&
      state.sync.inactiveAccounts.length === this.savedState.sync.inactiveAccounts.length;
    const outcome = hasSameAccounts
      ? await this.bucketStore.appendChanges(buckets)
      : 'compactionRequired';
    if (outcome === 'compactionRequired') {
      await this.loadBuckets();
      this.writingState = this.stagedState;
      await this.bucketStore.compactLog(splitState(this.writingState));
    }
    this.savedState = this.writingState;
    return outcome !== 'unchanged';
  }

  protected async loadBuckets(names = this.bucketStore.listUnloadedNames()): Promise<void> {
    if (names.length === 0) return;
    const requestedNames = new Set(names);
    // The buckets of a list are named by their index, so they load together.
    const needsRemovedRows = names.some(isRemovedRowsName);
    const result = await this.bucketStore.loadBuckets((name) =>
      isRemovedRowsName(name) ? needsRemovedRows : requestedNames.has(name),
    );
    const { records, sync } = joinState(result.buckets);
    this.store.dispatch(bucketsLoaded({ records, removedRows: sync.removedRows }));
    this.store.dispatch(recoverCorruptData(result));
  }

  /** Runs `task` while nothing else uses the storage. */
  protected runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(task);
  }

  private saveStagedState(): Promise<boolean> {
    this.queuedSave ??= this.runExclusive(async () => {
      this.queuedSave = undefined;
      if (!this.persistor) return false;
      await this.writeState();
      if (this.store.getState().status.hasSaveFailed) {
        this.store.dispatch(statusChanged({ hasSaveFailed: false }));
      }
      return true;
    }).catch(async (error) => {
      this.queuedSave = undefined;
      const isTooNew = error instanceof NewerStoreError;
      this.store.dispatch(
        statusChanged(isTooNew ? { storage: 'storeTooNew' } : { hasSaveFailed: true }),
      );
      await this.removeObsoleteKeys();
      return false;
    });
    return this.queuedSave;
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  private rehydrateOnce(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.persistor) return;
      await this.rehydrate();
      const isHistoryLoaded = this.bucketStore.listUnloadedNames().length === 0;
      this.store.dispatch(statusChanged({ storage: 'ready', isHistoryLoaded }));
    });
  }

  /** redux-persist would hand the state to the engine on a timer. A flush does so at once. */
  private flushChangedState(): void {
    const state = this.store.getState();
    if (STORED_KEYS.some((key) => state[key] !== this.stagedState[key])) {
      void this.persistor?.flush();
    }
  }

  /** A failure only wastes space until the next start. */
  private async removeObsoleteKeys(): Promise<void> {
    await this.runExclusive(() => this.bucketStore.removeObsoleteKeys()).catch(() => {});
  }

  private async runRead(read: () => Promise<void>): Promise<boolean> {
    try {
      await read();
      return true;
    } catch (error) {
      this.historyLoad = undefined;
      const storage = error instanceof NewerStoreError ? 'storeTooNew' : 'storageFailed';
      this.store.dispatch(statusChanged({ storage }));
      return false;
    }
  }
}
