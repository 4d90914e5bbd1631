import type { AxiosResponse } from 'axios';

import { FORMAT_HEADER, type ErrorResponse } from '@domain/sync/protocol';

import type { ApiFailure } from './ApiError';

/** `data` is a string when the body is not JSON. */
type FailedResponse = AxiosResponse<Partial<ErrorResponse> | string | null>;

/** A format 1 server sends no `FORMAT_HEADER`. It serves a pull, and refuses a push's media type. */
export function isFromFormat1Server({ headers, data }: AxiosResponse): boolean {
  const isSyncResponse =
    Array.isArray(data?.changes) || data?.error?.code === 'unsupported_media_type';
  return isSyncResponse && headers[FORMAT_HEADER] === undefined;
}

export function classifyFailure({ status, headers, data }: FailedResponse): ApiFailure {
  const retryAfterMs = parseRetryAfter(String(headers['retry-after'] ?? ''));
  if (status === 429) return { kind: 'rateLimited', retryAfterMs };
  if (status === 408 || status >= 500) return { kind: 'unavailable', retryAfterMs };
  if (status === 413) return { kind: 'tooLarge' };
  if (typeof data === 'string' && data !== '') return { kind: 'unreachable' };

  const error = typeof data === 'string' ? undefined : data?.error;
  if (status === 401 && error?.code !== 'invalid_credentials') return { kind: 'unauthorized' };
  if (typeof error?.message !== 'string') return { kind: 'unreachable' };
  if (error.code === 'app_outdated') return { kind: 'appOutdated' };
  if (error.code === 'server_outdated') return { kind: 'serverOutdated' };
  if (error.code === 'cursor_ahead' || error.fields?.cursor) return { kind: 'unknownCursor' };
  return { kind: 'refused', status, ...error };
}

/** `header` is a number of seconds or an HTTP date. Returns 0 for any other value. */
function parseRetryAfter(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}
