import type { ErrorResponse } from '@domain/sync/protocol';

export type ApiFailure =
  /** No network, or a response from something else, such as a captive portal. */
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'unavailable'; retryAfterMs: number }
  | { kind: 'rateLimited'; retryAfterMs: number }
  | { kind: 'unauthorized' }
  | { kind: 'tooLarge' }
  | { kind: 'appOutdated' | 'serverOutdated' }
  /** The server's history does not contain the cursor, as after a restore from a backup. */
  | { kind: 'unknownCursor' }
  | ({ kind: 'refused'; status: number } & ErrorResponse['error']);

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed: ${failure.kind}`);
    this.failure = failure;
  }
}

export function getApiFailure(error: unknown): ApiFailure | undefined {
  return error instanceof ApiError ? error.failure : undefined;
}
