import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '@domain/sync/protocol';

/** The app shows these, so they are written for users. */
const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'This request could not be read.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  https_required: 'Use a secure (https) connection.',
  invalid_credentials: 'That e-mail and password do not match.',
  unauthorized: 'Please sign in again.',
  wrong_password: 'That password is not right.',
  reset_refused: 'This password cannot be reset from here.',
  not_found: 'There is nothing at this address.',
  email_taken: 'There is already an account with this e-mail address.',
  cursor_ahead: 'The server is missing changes that this device has.',
  app_outdated: 'Update Waylight to carry on syncing.',
  server_outdated: 'The server needs updating before this version of Waylight can sync.',
  payload_too_large: 'That is too much to send at once.',
  unsupported_media_type: 'Send the request as JSON.',
  rate_limited: 'Too many tries. Please wait a little and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  unavailable: 'The server is not available right now. Please try again.',
};

type ApiErrorDetails = {
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
};

/** An expected failure, which the error handler sends to the client and does not log. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ApiErrorDetails;

  constructor(code: ErrorCode, details: ApiErrorDetails = {}) {
    super(details.message ?? DEFAULT_MESSAGES[code]);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }

  /** An error whose default message belongs under the form field `field`. */
  static forField(code: ErrorCode, field: string): ApiError {
    return new ApiError(code, { fields: { [field]: DEFAULT_MESSAGES[code] } });
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}
