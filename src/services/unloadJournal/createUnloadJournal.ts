import type { UnloadJournal } from './UnloadJournal';

/** A phone lets the app finish its writes after it leaves the foreground, so it has no journal. */
export function createUnloadJournal(): UnloadJournal | undefined {
  return undefined;
}
