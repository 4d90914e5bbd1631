import { dequal } from 'dequal/lite';

import type { TabCoordinator } from '@/services/tabs/TabCoordinator';
import type { UnloadJournal } from '@/services/unloadJournal/UnloadJournal';

import { applyJournalEntry, buildJournalEntry } from './journalEntry';
import { otherTabSaved } from '../../replica/actions';
import { settingsChanged } from '../../settingsSlice';
import { PersistentStore, type StorageServices } from '../PersistentStore';
import { joinLoadedState, recoverCorruptData } from '../recovery';

/** The store of a browser tab, which shares its storage and can be closed during a write. */
export class BrowserStore extends PersistentStore {
  private readonly tabCoordinator: TabCoordinator;
  private readonly unloadJournal: UnloadJournal | undefined;
  private isRebaseRequired = false;

  constructor(
    services: StorageServices,
    tabCoordinator: TabCoordinator,
    unloadJournal?: UnloadJournal,
  ) {
    super(services);
    this.tabCoordinator = tabCoordinator;
    this.unloadJournal = unloadJournal;
    tabCoordinator.onNotification(() => void this.save());
    unloadJournal?.onUnload(() =>
      buildJournalEntry(this.savedState, this.writingState, this.store.getState()),
    );
  }

  protected override async rehydrate(): Promise<void> {
    await super.rehydrate();
    for (const { value, remove } of this.unloadJournal?.listEntries() ?? []) {
      // An entry's ops may name any row.
      await this.loadBuckets();
      // Queued first, so that an entry that cannot be parsed is removed too.
      void this.save().then((isSaved) => isSaved && remove());
      this.store.dispatch(applyJournalEntry(value));
    }
  }

  protected override async writeState(): Promise<boolean> {
    const hasWritten = await super.writeState();
    if (hasWritten) this.tabCoordinator.notifyOtherTabs();
    return hasWritten;
  }

  protected override runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return super.runExclusive(() =>
      this.tabCoordinator.runExclusive(async () => {
        if (this.persistor) await this.rebaseOnStoredState();
        return task();
      }),
    );
  }

  /** Adopts the stored state if another tab has changed it. */
  private async rebaseOnStoredState(): Promise<void> {
    // The flag outlives a failed load, after which the storage no longer appears changed.
    if (await this.bucketStore.readChanges()) this.isRebaseRequired = true;
    if (!this.isRebaseRequired) return;

    const result = await this.bucketStore.loadBuckets();
    const base = this.savedState;
    const theirs = joinLoadedState(result);
    if (dequal(this.store.getState().settings, base.settings)) {
      this.store.dispatch(settingsChanged(theirs.settings));
    }
    this.store.dispatch(otherTabSaved({ base, theirs }));
    this.store.dispatch(recoverCorruptData(result));
    this.savedState = theirs;
    this.isRebaseRequired = false;
  }
}
