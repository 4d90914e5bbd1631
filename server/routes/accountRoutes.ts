import type { FastifyInstance } from 'fastify';

import { changePasswordSchema, deleteAccountSchema } from '@domain/accounts/credentials';
import { API_PATHS } from '@domain/sync/protocol';

import { getSession } from './session';
import { changePassword, deleteAccount } from '../accounts/manageAccount';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  app.register(async (scope) => {
    // Sign-out has no body, but HTTP clients label an empty POST with various content types.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    scope.post(API_PATHS.signOut, async (request, reply) => {
      await context.store.accounts.deleteSession(getSession(request).tokenHash);
      return reply.code(204).send();
    });
  });

  app.post(API_PATHS.changePassword, async (request, reply) => {
    const body = parseInput(changePasswordSchema, request.body);
    await changePassword(context, getSession(request), body, request.ip);
    return reply.code(204).send();
  });

  app.post(API_PATHS.deleteAccount, async (request, reply) => {
    const body = parseInput(deleteAccountSchema, request.body);
    await deleteAccount(context, getSession(request), body, request.ip);
    return reply.code(204).send();
  });
}
