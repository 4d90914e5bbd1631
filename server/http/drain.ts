import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` wait for the responses in progress, while Fastify rejects new requests with
 * 503. It goes with `forceCloseConnections`, without which a client that keeps its connection
 * open after its response, or never sends a request, would block the shutdown.
 */
export function drainBeforeClose(app: FastifyInstance): void {
  const openResponses = new Set<ServerResponse>();
  app.server.on('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });
  app.addHook('preClose', async () => {
    await Promise.allSettled([...openResponses].map((response) => once(response, 'close')));
  });
}
