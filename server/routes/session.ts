import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticate, type AuthenticatedSession } from '../accounts/sessions';
import type { ServerContext } from '../ServerContext';

/** Authenticates every request of the plugin scope `app` before its body is read. */
export function requireSession(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const session = await authenticate(context, request.headers.authorization, request.ip);
    request.setDecorator('session', session);
  });
}

export function getSession(request: FastifyRequest): AuthenticatedSession {
  return request.getDecorator<AuthenticatedSession>('session');
}
