import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './KeyValueStorage';

/** IndexedDB, because async-storage's web backend is localStorage, which holds about 5 MB. */
export function createKeyValueStorage(): KeyValueStorage {
  const store = createStore('waylight', 'store');
  return {
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return values.map((value) => value ?? null);
    },
    setMany: (entries) => setMany(entries, store),
    removeMany: (keys) => delMany(keys, store),
    listKeys: () => getKeys<string>(store),
  };
}
