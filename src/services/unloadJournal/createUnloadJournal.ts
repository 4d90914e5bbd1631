import type { UnloadJournal } from './UnloadJournal';

const KEY_PREFIX = 'waylight/unsaved/';

export function createUnloadJournal(): UnloadJournal {
  const pageKey = `${KEY_PREFIX}${crypto.randomUUID()}`;
  return {
    onUnload(getEntry) {
      function writeEntry() {
        const entry = getEntry();
        if (entry !== undefined) localStorage.setItem(pageKey, entry);
      }

      window.addEventListener('pagehide', () => {
        writeEntry();
        // Chromium reports the page as hidden only after this event, which commits delayed edits.
        if (!document.hidden) {
          document.addEventListener('visibilitychange', writeEntry, { once: true });
        }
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
