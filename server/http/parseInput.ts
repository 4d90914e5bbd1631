import type * as z from 'zod/mini';

import { parseFields } from '@domain/records/validation';

import { ApiError } from '../ApiError';

/** Validates a request's body or query, and throws `invalid_request` with its field errors. */
export function parseInput<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = parseFields(schema, input);
  if (result.ok) return result.value;

  // An error without a field name means that `input` is not an object.
  if ('' in result.errors) throw new ApiError('invalid_request');
  const message = Object.values(result.errors)[0];
  throw new ApiError('invalid_request', { message, fields: result.errors });
}
