import type { FastifyInstance } from 'fastify';

import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@domain/accounts/credentials';
import { API_PATHS } from '@domain/sync/protocol';

import { confirmReset, requestReset } from '../accounts/passwordReset';
import { signIn, signUp } from '../accounts/signIn';
import { ApiError } from '../ApiError';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';

export function registerPublicRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post(API_PATHS.signUp, ({ body, ip }) => signUp(context, parseInput(signUpSchema, body), ip));

  app.post(API_PATHS.signIn, ({ body, ip }) => signIn(context, parseInput(signInSchema, body), ip));

  app.post(API_PATHS.requestReset, async ({ body, ip }, reply) => {
    await requestReset(context, parseInput(resetRequestSchema, body), ip);
    return reply.code(202).send();
  });

  app.post(API_PATHS.confirmReset, async ({ body, ip }, reply) => {
    await confirmReset(context, parseInput(resetConfirmationSchema, body), ip);
    return reply.code(204).send();
  });

  app.get(API_PATHS.health, async (request) => {
    try {
      await context.store.ping();
    } catch (error) {
      request.log.error({ err: error }, 'The store is unreachable');
      throw new ApiError('unavailable');
    }
    return { status: 'ok' };
  });
}
