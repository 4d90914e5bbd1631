import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticate, type AuthenticatedSession } from '../accounts/sessions';
import { queueRequests } from '../http/requestQueue';
import { disconnectStalledClients } from '../http/stalledClients';
import type { ServerContext } from '../ServerContext';

/**
 * Authenticates every request of the plugin scope `app`, and queues it behind its account's other
 * requests, before its body is read.
 */
export function requireSession(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('session', null);
  // Finding the account takes a query, so requests queue by their token until then.
  const tokenQueue = queueRequests(app, context.limits.queue, ({ headers }) =>
    String(headers.authorization).toLowerCase(),
  );
  app.addHook('onRequest', async (request) => {
    const session = await authenticate(context, request.headers.authorization, request.ip);
    request.setDecorator('session', session);
    tokenQueue.dequeueRequest(request);
  });
  queueRequests(app, context.limits.queue, (request) => getSession(request).userId);
  disconnectStalledClients(app, context.limits.stallTimeoutMs);
}

export function getSession(request: FastifyRequest): AuthenticatedSession {
  return request.getDecorator<AuthenticatedSession>('session');
}
