import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@domain/accounts/credentials';
import { idField } from '@domain/records/fields';
import { API_PATHS, type AccountStatusResponse } from '@domain/sync/protocol';

import { confirmReset, requestReset } from '../accounts/passwordReset';
import { signIn, signUp } from '../accounts/signIn';
import { ApiError } from '../ApiError';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';

const deviceFields = { device_key: z.optional(idField) };
const requesterFields = { ...deviceFields, requester_id: z.optional(idField) };
const signInBodySchema = z.extend(signInSchema, deviceFields);
const resetRequestBodySchema = z.extend(resetRequestSchema, requesterFields);
const resetConfirmationBodySchema = z.extend(resetConfirmationSchema, requesterFields);

const accountStatusSchema = z.object({
  user_id: idField,
  sign_up_receipt: z._default(z.string('The receipt must be a string.'), ''),
});

export function registerPublicRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post(API_PATHS.signUp, ({ body, ip }) => signUp(context, parseInput(signUpSchema, body), ip));

  app.post(API_PATHS.signIn, ({ body, ip }) =>
    signIn(context, parseInput(signInBodySchema, body), ip),
  );

  app.post(API_PATHS.requestReset, async ({ body, ip }, reply) => {
    await requestReset(context, parseInput(resetRequestBodySchema, body), ip);
    return reply.code(202).send();
  });

  app.post(API_PATHS.confirmReset, async ({ body, ip }, reply) => {
    await confirmReset(context, parseInput(resetConfirmationBodySchema, body), ip);
    return reply.code(204).send();
  });

  // Public, because its callers have lost their session. A user id cannot be guessed.
  app.post(API_PATHS.accountStatus, async ({ body }): Promise<AccountStatusResponse> => {
    const { user_id, sign_up_receipt } = parseInput(accountStatusSchema, body);
    return {
      account_status: await context.store.accounts.readAccountStatus(user_id, sign_up_receipt),
    };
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
