import type { Id } from '@domain/records/ids';

/** A report holds an unhandled error's type and stack, the platform and build, and the user's id. */
export type CrashReporter = {
  setUserId(userId: Id | undefined): void;
  /** For errors that an error boundary caught, which never reach the global handler. */
  reportError(error: Error): void;
};
