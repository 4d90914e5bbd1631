import { setImmediate } from 'node:timers/promises';

import axios from 'axios';

import { createApi } from '@/services/api/createApi';

import { createMemoryStore } from '../../../dev/server/memoryStore';
import { buildServer } from '../../../server/buildServer';

export const API_URL = 'https://api.example.com';

let pendingRequestCount = 0;

/** Resolves once a turn of the event loop ends with no request in flight. */
export async function waitForRequests() {
  do await setImmediate();
  while (pendingRequestCount > 0);
}

/** The real routes over the in-memory store, called without a socket. It follows the fake clock. */
export async function startInProcessServer() {
  const store = createMemoryStore();
  const mail = [];
  const mailer = { send: async (message) => void mail.push(message) };
  const app = buildServer({ store, mailer, clock: () => Date.now() });
  await app.ready();

  /** The app's API client. Its requests fail while `isConnected` returns false. */
  function connectApi(isConnected = () => true) {
    async function injectRequest(config) {
      if (!isConnected()) throw new Error('The device has no connection');
      pendingRequestCount += 1;
      const { statusCode, headers, body } = await app
        .inject({
          method: config.method,
          url: axios.getUri(config),
          headers: config.headers.toJSON(),
          payload: config.data,
        })
        .finally(() => (pendingRequestCount -= 1));
      return { status: statusCode, headers, data: body, config };
    }
    return createApi(API_URL, { adapter: injectRequest });
  }

  return { store, mail, connectApi };
}
