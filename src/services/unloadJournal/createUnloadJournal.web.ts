import type { UnloadJournal } from './UnloadJournal';

const KEY_PREFIX = 'waylight/unsaved/';

export function createUnloadJournal(): UnloadJournal | undefined {
  const pageKey = `${KEY_PREFIX}${crypto.randomUUID()}`;
  return {
    onUnload(getEntry) {
      window.addEventListener('pagehide', () => {
        const entry = getEntry();
        if (entry !== undefined) localStorage.setItem(pageKey, entry);
      });
      // A page that returns from the back/forward cache finishes its own write.
      window.addEventListener('pageshow', () => localStorage.removeItem(pageKey));
    },
    listEntries: () =>
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(KEY_PREFIX))
        .map(([key, value]) => ({ value, remove: () => localStorage.removeItem(key) })),
  };
}
