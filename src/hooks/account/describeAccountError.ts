import { getApiFailure } from '@/services/api/ApiError';
import { MS_PER_MINUTE } from '@domain/dates/units';

/** `fields` holds messages by request field name, for a form to show under its fields. */
type AccountErrorText = { message: string; fields?: Record<string, string> };

export function describeAccountError(error: unknown): AccountErrorText {
  const failure = getApiFailure(error);
  switch (failure?.kind) {
    case 'refused':
      return { message: failure.message, fields: failure.fields };
    case 'unreachable':
    case 'timeout':
      return {
        message:
          'We can’t reach Waylight. You may be offline: check your connection and try again.',
      };
    case 'unavailable':
      return { message: 'Waylight is having trouble just now. Please try again in a moment.' };
    case 'rateLimited': {
      const minuteCount = Math.ceil(failure.retryAfterMs / MS_PER_MINUTE);
      const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
      return { message: `Too many attempts for now. Please try again in ${delay}.` };
    }
    case 'unauthorized':
      return { message: 'You’ve been signed out. Please sign in again.' };
    default:
      return { message: 'That didn’t work. Please try again.' };
  }
}
