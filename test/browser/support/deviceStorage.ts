const MANIFEST_KEY = 'waylight/manifest';

/** Calls a method of the app's IndexedDB object store. */
function callStore(page, method, ...parameters) {
  return page.evaluate(
    ({ method, parameters }) =>
      new Promise((resolve) => {
        indexedDB.open('waylight').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('store', 'readwrite');
          const request = transaction.objectStore('store')[method](...parameters);
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    { method, parameters },
  );
}

export async function readManifest(page) {
  return JSON.parse(await callStore(page, 'get', MANIFEST_KEY));
}

export async function readStoredText(page) {
  return (await callStore(page, 'getAll')).join('');
}

export function writeManifest(page, json) {
  return callStore(page, 'put', json, MANIFEST_KEY);
}

/** Makes the manifest name a chunk that does not exist for the bucket `name`. */
export async function corruptBucket(page, name) {
  const manifest = await readManifest(page);
  manifest.buckets[name] = { id: 'missing', chunkCount: 1, length: 2 };
  await writeManifest(page, JSON.stringify(manifest));
}

export async function isStored(page, text) {
  return (await callStore(page, 'getAll')).some((value) => value.includes(text));
}

/** Runs in the page: `method` of every object store throws until `window.isStorageBroken` is false. */
export function breakStorageMethod(method) {
  const original = IDBObjectStore.prototype[method];
  window.isStorageBroken = true;
  IDBObjectStore.prototype[method] = function (...parameters) {
    if (window.isStorageBroken) throw new DOMException(`${method} failed`, 'UnknownError');
    return original.apply(this, parameters);
  };
}
