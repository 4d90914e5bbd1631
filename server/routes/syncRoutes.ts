import { constants as zlibConstants } from 'node:zlib';

import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import { API_PATHS, MAX_PUSH_BYTES, MAX_PUSH_OPS } from '@domain/sync/protocol';

import { getSession } from './session';
import { ApiError } from '../ApiError';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import { pullChanges } from '../sync/pull';
import { pushOps } from '../sync/push';

const cursorField = z.optional(z.string('The cursor must be a string.'));

const pullQuerySchema = z.object({ cursor: cursorField });

/** The ops themselves are validated one at a time, so that an invalid one fails alone. */
const pushBodySchema = z.object({
  ops: z.custom<unknown[]>(Array.isArray, 'The request must have a list of ops.'),
  cursor: cursorField,
});

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post(API_PATHS.push, { bodyLimit: MAX_PUSH_BYTES }, async (request, reply) => {
    const body = parseInput(pushBodySchema, request.body);
    if (body.ops.length > MAX_PUSH_OPS) {
      const message = `Send at most ${MAX_PUSH_OPS} changes at once.`;
      throw new ApiError('payload_too_large', { message });
    }
    const response = await pushOps(context, getSession(request).userId, body);
    reply.code(response.rejected.length > 0 ? 422 : 200);
    return response;
  });

  app.register(async (scope) => {
    await scope.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
      globalDecompression: false,
    });
    scope.get(API_PATHS.pull, async (request, reply) => {
      const { cursor } = parseInput(pullQuerySchema, request.query);
      const json = await pullChanges(context, getSession(request).userId, cursor);
      return reply.type('application/json').send(json);
    });
  });
}
