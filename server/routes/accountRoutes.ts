import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  changePasswordSchema,
  deleteAccountSchema,
  emailChangeSchema,
  emailCodeSchema,
} from '@domain/accounts/credentials';
import { API_PATHS } from '@domain/sync/protocol';

import { getSession } from './session';
import {
  requestEmailChange,
  requestEmailConfirmation,
  verifyEmailCode,
} from '../accounts/emailAddress';
import {
  changePassword,
  deleteAccount,
  requireAccount,
  toAccountDetails,
} from '../accounts/manageAccount';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import type { EmailCodePurpose } from '../store/Store';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  async function readAccountDetails(request: FastifyRequest) {
    return toAccountDetails(await requireAccount(context, getSession(request).userId));
  }

  async function handleEmailCode(request: FastifyRequest, purpose: EmailCodePurpose) {
    const { code } = parseInput(emailCodeSchema, request.body);
    await verifyEmailCode(context, getSession(request).userId, { purpose, code }, request.ip);
    return readAccountDetails(request);
  }

  app.register(async (scope) => {
    // These routes have no body, but HTTP clients label an empty POST with various content types.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    scope.post(API_PATHS.signOut, async (request, reply) => {
      await context.store.accounts.deleteSession(getSession(request).tokenHash);
      return reply.code(204).send();
    });
    scope.post(API_PATHS.requestEmailConfirmation, async (request, reply) => {
      await requestEmailConfirmation(context, getSession(request).userId, request.ip);
      return reply.code(202).send();
    });
  });

  app.get(API_PATHS.account, readAccountDetails);

  app.post(API_PATHS.confirmEmail, (request) => handleEmailCode(request, 'confirm'));

  app.post(API_PATHS.requestEmailChange, async (request, reply) => {
    const body = parseInput(emailChangeSchema, request.body);
    await requestEmailChange(context, getSession(request).userId, body, request.ip);
    return reply.code(202).send();
  });

  app.post(API_PATHS.confirmEmailChange, (request) => handleEmailCode(request, 'change'));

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
