import { Socket } from 'node:net';

import type { FastifyInstance, FastifyRequest } from 'fastify';

function setIdleTimeout({ socket }: FastifyRequest, timeoutMs: number): void {
  // A request from `app.inject` has no network socket.
  if (socket instanceof Socket) socket.setTimeout(timeoutMs);
}

/**
 * Closes a connection of the plugin scope `app` that transfers nothing for `timeoutMs` while its
 * body is read or its response is sent. A phone that loses its signal sends no FIN, so its request
 * would otherwise block its account's queue until the server's connection timeout.
 */
export function disconnectStalledClients(app: FastifyInstance, timeoutMs: number): void {
  app.addHook('preParsing', async (request) => setIdleTimeout(request, timeoutMs));
  app.addHook('preHandler', async (request) => setIdleTimeout(request, app.server.timeout));
  app.addHook('onSend', async (request) => setIdleTimeout(request, timeoutMs));
}
