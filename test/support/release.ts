import { readFileSync } from 'node:fs';

import { TEST_PASSWORD } from './ApiClient';
import { MemoryStorage } from './MemoryStorage';
import { createMemoryTokenStore, TestDevice } from './TestDevice';

// The code of release 1.0.0 wrote these fixtures. The first user's phone was offline from 2 January
// 2027, and its store and a backup were saved on the 7th. The account has three split routines:
// - Easy run: split on 28 December, and again on 4 January by a device that the phone has not seen.
// - Stretch: split on the phone on 5 January, unsent.
// - Swim: split, and its successor then moved to another goal.
// The phone also holds a check of the second user, whose session expired, on a successor routine.

export const FIRST_USER = { email: 'first@example.com', password: TEST_PASSWORD };
export const SECOND_USER = { email: 'second@example.com', password: TEST_PASSWORD };

/** An hour after the fixtures were saved. */
export const UPGRADE_TIME_MS = Date.parse('2027-01-07T09:00:00Z');

export function readReleaseFixture(fileName) {
  return readFileSync(`test/fixtures/release-1.0.0/${fileName}`, 'utf8');
}

/** `journalEntry` holds one more check of Stretch, as if a browser tab closed before saving it. */
export const RELEASED_DEVICE = JSON.parse(readReleaseFixture('device.json'));

export function loadReleasedDatabase(database) {
  return database.query(readReleaseFixture('database.sql'));
}

export function createReleasedStorage() {
  return new MemoryStorage(Object.entries(RELEASED_DEVICE.storage));
}

/** Starts the current app on the store of the released phone. */
export async function startUpgradedDevice(apiUrl, options) {
  const tokenStore = createMemoryTokenStore();
  await tokenStore.writeToken(RELEASED_DEVICE.sessionToken);
  const clock = { getEpochMs: () => UPGRADE_TIME_MS };
  return TestDevice.start(apiUrl, {
    clock,
    storage: createReleasedStorage(),
    tokenStore,
    ...options,
  });
}

/** The routines of `rows` that have `title`, oldest first, each with the dates of its checks. */
export function listRoutinesWithChecks(rows, title) {
  return rows.routines
    .filter((routine) => routine.title === title)
    .sort((left, right) => left.start_date.localeCompare(right.start_date))
    .map((routine) => ({
      ...routine,
      checks: rows.routine_checks
        .filter((check) => check.routine_id === routine.id)
        .map(({ date }) => date)
        .sort(),
    }));
}
