/** Synchronous storage for a page that is unloading, which cannot finish an IndexedDB write. */
export type UnloadJournal = {
  /** On unload, stores the result of `getEntry` unless it is undefined. */
  onUnload(getEntry: () => string | undefined): void;
  /** The entries of pages that have unloaded. */
  listEntries(): { value: string; remove(): void }[];
};
