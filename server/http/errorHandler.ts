import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';

/** Fastify's own messages can quote the request, so only their status is used. */
function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('payload_too_large');
  if (status === 415) return new ApiError('unsupported_media_type');
  return new ApiError(status < 500 ? 'invalid_request' : 'internal_error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') request.log.error({ err: error }, 'Request failed');
  if (apiError.status === 401) reply.header('www-authenticate', 'Bearer');

  const { retryAfterSeconds } = apiError.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(apiError.status).send(apiError.toResponse());
}
