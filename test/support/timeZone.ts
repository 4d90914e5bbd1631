import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the original applies TZ to Date.
const { env } = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Applies until the end of the current test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
