import { dequal } from 'dequal/lite';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import type { Services } from '@/services/Services';
import { toInstant, toLocalDate } from '@domain/dates/instant';

import { bucketLost, bucketsLoaded, otherTabSaved, resendRequired } from '../replica/actions';
import { settingsChanged } from '../settingsSlice';
import { statusChanged } from '../statusSlice';
import { createAppStore, rootReducer, type AppStore, type RootState } from '../store';
import { applyJournalEntry, buildJournalEntry } from './journalEntry';
import { loadStartPartitions } from './loadStartPartitions';
import { NewerStoreError } from './manifest';
import {
  joinRecords,
  joinState,
  QUEUE_PREFIX,
  RECORDS_PREFIX,
  splitState,
  type Header,
  type StoredState,
} from './partitions';
import { PartitionStore } from './PartitionStore';

const STORED_KEYS: (keyof StoredState)[] = ['records', 'sync', 'settings'];

type StorageServices = Pick<Services, 'clock' | 'storage' | 'tabCoordinator' | 'unloadJournal'>;

/**
 * The Redux store, with a redux-persist storage engine that writes only changed partitions.
 * The persistor starts after a successful read, so a failed read can never save empty state.
 */
export class PersistentStore {
  readonly store: AppStore;
  private readonly services: StorageServices;
  private readonly partitionStore: PartitionStore<Header>;
  private persistor: Persistor | undefined;
  /** The state last read from or written to storage. */
  private savedState = joinState(undefined, new Map());
  /** The state that redux-persist last handed to the engine. */
  private stagedState = this.savedState;
  /** The state of the last write that began. */
  private writingState = this.savedState;
  private isRebaseRequired = false;
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedSave: Promise<boolean> | undefined;
  private historyLoad: Promise<boolean> | undefined;

  constructor(services: StorageServices) {
    this.services = services;
    this.partitionStore = new PartitionStore(services.storage);

    const config: PersistConfig<RootState> & { deserialize: boolean } = {
      key: 'root',
      whitelist: STORED_KEYS,
      serialize: false,
      deserialize: false,
      timeout: 0,
      // Delays serialization until the frame that shows the change has been painted.
      throttle: 8,
      storage: {
        getItem: async () => this.savedState,
        setItem: (_key, state: StoredState) => {
          this.stagedState = { ...state };
          return this.save();
        },
        removeItem: () => this.partitionStore.removeManifest(),
      },
    };
    const reducer = persistReducer(config, rootReducer) as unknown as typeof rootReducer;
    this.store = createAppStore({ reducer, clock: services.clock });
    services.tabCoordinator?.onNotification(() => void this.save());
    services.unloadJournal?.onUnload(() =>
      buildJournalEntry(this.savedState, this.writingState, this.store.getState()),
    );
  }

  /** Loads what the first screen needs, and resolves to whether that succeeded. */
  open(): Promise<boolean> {
    return this.runRead(() => this.runExclusive(() => this.rehydrate()));
  }

  /** Loads all remaining buckets, and resolves to whether that succeeded. */
  loadHistory(): Promise<boolean> {
    this.historyLoad ??= this.runRead(async () => {
      await this.runExclusive(() => this.rehydrate());
      await this.partitionStore.prefetch();
      await this.runExclusive(async () => {
        await this.rebaseOnStoredState();
        await this.loadBuckets(this.partitionStore.listUnloadedNames());
        this.store.dispatch(statusChanged({ storage: 'ready', isHistoryLoaded: true }));
      });
      void this.removeUnreferencedChunks();
    });
    return this.historyLoad;
  }

  /** Stores the current state, and resolves to whether that succeeded. */
  save(): Promise<boolean> {
    this.queuedSave ??= this.runExclusive(() => this.writeState()).catch(async (error) => {
      this.queuedSave = undefined;
      const isTooNew = error instanceof NewerStoreError;
      this.store.dispatch(
        statusChanged(isTooNew ? { storage: 'storeTooNew' } : { hasSaveFailed: true }),
      );
      await this.removeUnreferencedChunks();
      return false;
    });
    return this.queuedSave;
  }

  /** Replaces a store that cannot be opened with an empty one. */
  async reset(): Promise<void> {
    const removeManifest = async () => {
      await this.partitionStore.removeManifest();
      this.isRebaseRequired = true;
    };
    await this.runRead(() => this.runExclusive(removeManifest));
    await this.loadHistory();
  }

  private async rehydrate(): Promise<void> {
    if (this.persistor) return;
    await this.partitionStore.readManifest();
    const today = toLocalDate(toInstant(this.services.clock.getEpochMs()));
    const journalEntries = this.services.unloadJournal?.listEntries() ?? [];
    // A journal's ops may name any row.
    const { partitions, corruptNames } = await (journalEntries.length > 0
      ? this.partitionStore.load(() => true)
      : loadStartPartitions(this.partitionStore, today));

    this.savedState = joinState(this.partitionStore.getHeader(), partitions);
    await new Promise<void>((resolve) => {
      this.persistor = persistStore(this.store, null, resolve);
    });
    this.recoverPartitions(corruptNames);
    for (const { value, remove } of journalEntries) {
      // Queued first, so that an entry that cannot be parsed is removed too.
      void this.save().then((isSaved) => isSaved && remove());
      this.store.dispatch(applyJournalEntry(value));
    }
    const isHistoryLoaded = this.partitionStore.listUnloadedNames().length === 0;
    this.store.dispatch(statusChanged({ storage: 'ready', isHistoryLoaded }));
  }

  private async writeState(): Promise<boolean> {
    if (!this.persistor) {
      this.queuedSave = undefined;
      return false;
    }
    await this.rebaseOnStoredState();

    const state = this.stageCurrentState();
    const { header, partitions } = splitState(state);
    const unloadedNames = this.partitionStore
      .listUnloadedNames()
      .filter((name) => partitions.has(name));
    if (unloadedNames.length > 0) {
      await this.loadBuckets(unloadedNames);
      return this.writeState();
    }

    this.queuedSave = undefined;
    this.writingState = state;
    const hasWritten = await this.partitionStore.commit(header, partitions);
    this.savedState = state;
    if (hasWritten) this.services.tabCoordinator?.notifyOtherTabs();
    if (this.store.getState().status.hasSaveFailed) {
      this.store.dispatch(statusChanged({ hasSaveFailed: false }));
    }
    return true;
  }

  private stageCurrentState(): StoredState {
    const state = this.store.getState();
    // `flush` stages synchronously. Its promise is the running save, so it cannot be awaited.
    if (STORED_KEYS.some((key) => state[key] !== this.stagedState[key])) {
      void this.persistor?.flush();
    }
    return this.stagedState;
  }

  /** Adopts the stored state if another tab or `reset` has replaced it. */
  private async rebaseOnStoredState(): Promise<void> {
    // The flag outlives a failed load, after which the manifest no longer appears changed.
    if (this.services.tabCoordinator && (await this.partitionStore.readManifest())) {
      this.isRebaseRequired = true;
    }
    if (!this.isRebaseRequired) return;

    const { partitions, corruptNames } = await this.partitionStore.load(() => true);
    const base = this.savedState;
    const theirs = joinState(this.partitionStore.getHeader(), partitions);
    if (dequal(this.store.getState().settings, base.settings)) {
      this.store.dispatch(settingsChanged(theirs.settings));
    }
    this.store.dispatch(otherTabSaved({ base, theirs }));
    this.recoverPartitions(corruptNames);
    this.savedState = theirs;
    this.isRebaseRequired = false;
  }

  private async loadBuckets(names: string[]): Promise<void> {
    if (names.length === 0) return;
    const requestedNames = new Set(names);
    const { partitions, corruptNames } = await this.partitionStore.load((name) =>
      requestedNames.has(name),
    );
    this.store.dispatch(bucketsLoaded(joinRecords(partitions)));
    this.recoverPartitions(corruptNames);
  }

  /** The server and the queue together restore a bucket. The rows restore lost ops. */
  private recoverPartitions(corruptNames: string[]): void {
    const hasLost = (prefix: string) => corruptNames.some((name) => name.startsWith(prefix));
    if (hasLost(RECORDS_PREFIX)) this.store.dispatch(bucketLost());
    if (hasLost(QUEUE_PREFIX)) this.store.dispatch(resendRequired());
  }

  /** A failure only wastes space until the next start. */
  private async removeUnreferencedChunks(): Promise<void> {
    await this.runExclusive(() => this.partitionStore.removeUnreferencedChunks()).catch(() => {});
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

  /** Runs `task` after this tab's earlier tasks, and while no other tab uses the storage. */
  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const { tabCoordinator } = this.services;
    const result = this.lastTask.then(() =>
      tabCoordinator ? tabCoordinator.runExclusive(task) : task(),
    );
    this.lastTask = result.catch(() => {});
    return result;
  }
}
