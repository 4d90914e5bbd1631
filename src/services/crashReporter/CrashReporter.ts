import type { Id } from '@domain/records/ids';

/** Reports unhandled errors. A report holds the error's type and stack, and the user's id. */
export type CrashReporter = {
  setUserId(userId: Id | undefined): void;
  /** For errors that an error boundary caught, which never reach the global handler. */
  reportError(error: Error): void;
};
