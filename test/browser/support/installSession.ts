import { Agent } from 'node:https';

import { createApi } from '@/services/api/createApi';

import { TestDevice } from '../../support/TestDevice';

/** Runs in the page. */
function writeEntries({ databaseName, storeName, entries }) {
  return new Promise((resolve) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    request.onsuccess = () => {
      const transaction = request.result.transaction(storeName, 'readwrite');
      entries.forEach(([key, value]) => transaction.objectStore(storeName).put(value, key));
      transaction.oncomplete = () => resolve();
    };
  });
}

/**
 * Signs in and syncs with the app's runtime in Node, and copies its storage into the browser.
 * This saves each test one start of the app.
 */
export async function installSession(page, server, { email, password }) {
  const httpsAgent = new Agent({ ca: server.certificate.cert });
  const api = createApi(server.url, { httpsAgent, proxy: false });
  const device = await TestDevice.start(server.url, { api });
  await device.signIn({ email, password });
  await device.sync();
  await device.runtime.flushStorage();
  await installStorage(page, [...device.storage.values], await device.tokenStore.readToken());
}

export async function installStorage(page, entries, sessionToken) {
  await page.goto('/v1/health');
  await page.evaluate(writeEntries, {
    databaseName: 'waylight',
    storeName: 'store',
    entries,
  });
  await page.evaluate(writeEntries, {
    databaseName: 'waylight-session',
    storeName: 'session',
    entries: [['session-token', sessionToken]],
  });
}
