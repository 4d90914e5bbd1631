import axios from 'axios';

import { ApiError } from '@/services/api/ApiError';
import { classifyFailure } from '@/services/api/classifyFailure';
import { createApi } from '@/services/api/createApi';

import { createMemoryStore } from '../../dev/server/memoryStore';
import { authenticate } from '../../server/accounts/sessions';
import { buildServer } from '../../server/buildServer';
import { DEFAULT_LIMITS } from '../../server/limits';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { pullChanges } from '../../server/sync/pull';
import { pushOps } from '../../server/sync/push';
import { createTestDatabase } from '../support/database';

/** Small enough that a pull often spans several pages. */
const PAGE_ROW_COUNT = 10;

async function openTemporaryPostgresStore() {
  const database = await createTestDatabase();
  await database.query(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
  const store = await openPostgresStore(database.url);
  return { ...store, close: () => store.close().then(database.drop) };
}

/** Adds backups to a store with one account. A backup is the list of writes that rebuild it. */
function addBackups(store) {
  let writes = [];

  function recordWrite(write) {
    writes.push(write);
    return write();
  }

  function recordCommits(userId, records) {
    function writeCommit(commit) {
      writes.push(() => store.lockRecords(userId, (locked) => locked.writeCommit(commit)));
      return records.writeCommit(commit);
    }
    return { ...records, writeCommit };
  }

  const { accounts } = store;
  return {
    ...store,
    accounts: {
      ...accounts,
      createAccount: (...parameters) => recordWrite(() => accounts.createAccount(...parameters)),
      createSession: (...parameters) => recordWrite(() => accounts.createSession(...parameters)),
    },
    lockRecords: (userId, callback) =>
      store.lockRecords(userId, (records) => callback(recordCommits(userId, records))),
    takeBackup: () => [...writes],
    async restoreBackup(userId, backup) {
      await accounts.deleteAccount(userId, userId);
      for (const write of backup) await write();
      writes = [...backup];
    },
  };
}

/** Calls the real routes without sockets. */
function createInjectingAdapter(app) {
  return async (config) => {
    const { method, headers, data: payload } = config;
    const url = axios.getUri(config);
    const response = await app.inject({ method, url, headers: headers.toJSON(), payload });
    return { status: response.statusCode, headers: response.headers, data: response.body };
  };
}

/** Calls the handlers of push and pull directly, because HTTP would double the run time. */
function createSyncApi(context) {
  async function callHandler(token, getResponseJson) {
    try {
      const { userId } = await authenticate(context, `Bearer ${token}`, '127.0.0.1');
      return JSON.parse(await getResponseJson(userId));
    } catch (error) {
      if (!error.toResponse) throw error;
      const response = { status: error.status, headers: {}, data: error.toResponse() };
      throw new ApiError(classifyFailure(response));
    }
  }

  return {
    pullChanges: (token, cursor) =>
      callHandler(token, (userId) => pullChanges(context, userId, cursor)),
    pushOps: (token, request) =>
      callHandler(token, (userId) =>
        pushOps(context, userId, JSON.parse(JSON.stringify(request))).then(JSON.stringify),
      ),
  };
}

/** `storeKind` is `memory`, or anything else for PostgreSQL. */
export async function startSimulationServer(storeKind) {
  const store = addBackups(
    storeKind === 'memory' ? createMemoryStore() : await openTemporaryPostgresStore(),
  );
  const clock = { nowMs: 0, getEpochMs: () => clock.nowMs };
  const limits = structuredClone(DEFAULT_LIMITS);
  limits.page.maxRows = PAGE_ROW_COUNT;
  for (const { address } of Object.values(limits.throttles)) address.points = 1_000_000;

  const context = { store, limits, clock: clock.getEpochMs };
  const app = buildServer({ ...context, mailer: { send: async () => {} } });
  const api = {
    ...createApi('', { adapter: createInjectingAdapter(app) }),
    ...createSyncApi({ ...context, log: app.log }),
  };

  async function close() {
    await app.close();
    await store.close();
  }
  return { api, clock, store, close };
}
