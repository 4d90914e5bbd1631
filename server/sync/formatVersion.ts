import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import { FORMAT_HEADER, FORMAT_VERSION, PUSH_MEDIA_TYPE } from '@domain/sync/protocol';

import { isVersion1Cursor } from './cursor';
import { ApiError } from '../ApiError';

const cursorSchema = z.object({ cursor: z.string() });

/** The version 1 app names its ops with 12 random characters and an index. */
const version1PushSchema = z.object({
  cursor: z.string(),
  ops: z.tuple(
    [z.object({ id: z.string().check(z.regex(/^[\w-]{12}\d{1,7}$/)), created_at: z.string() })],
    z.unknown(),
  ),
});

/** Refuses the requests of the plugin scope `app` that come from an app of another format. */
export function requireCurrentFormat(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser(PUSH_MEDIA_TYPE, { parseAs: 'string' }, parseJson);
  app.addHook('preHandler', async (request, reply) => {
    reply.header(FORMAT_HEADER, FORMAT_VERSION);
    const version = getRequestVersion(request);
    if (!Number.isInteger(version)) throw new ApiError('invalid_request');
    if (version < FORMAT_VERSION) throw new ApiError('app_outdated');
    if (version > FORMAT_VERSION) throw new ApiError('server_outdated');
  });
}

/** Neither scripts nor the version 1 app send the header. Scripts get the current format. */
function getRequestVersion({ headers, body, query }: FastifyRequest): number {
  if (headers[FORMAT_HEADER] !== undefined) return Number(headers[FORMAT_HEADER]);
  const { cursor = '' } = cursorSchema.safeParse(body ?? query).data ?? {};
  const isVersion1App = isVersion1Cursor(cursor) || version1PushSchema.safeParse(body).success;
  return isVersion1App ? 1 : FORMAT_VERSION;
}
