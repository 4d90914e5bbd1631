import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import { ApiError } from '../../server/ApiError';
import { parseInput } from '../../server/http/parseInput';

const FAULTS_PATH = '/dev/faults';

const faultsSchema = z.object({
  /** Delays every API request. */
  delayMs: z._default(z.int().check(z.gte(0)), 0),
  /** Drops the connection: before the request is handled, or after it and before the response. */
  networkFailure: z._default(z.enum(['none', 'request', 'response']), 'none'),
  /** Responds with 401 to every request that carries a token. */
  unauthorized: z._default(z.boolean(), false),
});

export type Faults = z.output<typeof faultsSchema>;

/**
 * Adds fault switches to a server that is not yet listening. Assign to the returned object, or
 * replace all switches with `PUT /dev/faults`, where an empty object turns them off.
 */
export function installFaults(app: FastifyInstance): Faults {
  const faults = faultsSchema.parse({});
  const isApiUrl = (url: string) => url.startsWith('/v1/');

  app.put(FAULTS_PATH, async ({ body }) => Object.assign(faults, parseInput(faultsSchema, body)));

  app.addHook('onRequest', async (request, reply) => {
    if (!isApiUrl(request.url)) return;
    if (faults.delayMs > 0) await sleep(faults.delayMs);
    if (faults.networkFailure === 'request') {
      reply.hijack();
      request.socket.destroy();
    } else if (faults.unauthorized && request.headers.authorization) {
      throw new ApiError('unauthorized');
    }
  });

  app.addHook('onSend', async (request) => {
    const isPreflight = request.method === 'OPTIONS';
    if (faults.networkFailure === 'response' && isApiUrl(request.url) && !isPreflight) {
      request.socket.destroy();
    }
  });

  return faults;
}
