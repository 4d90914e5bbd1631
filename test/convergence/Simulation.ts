import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { dequal } from 'dequal';

import { selectSessionStatus } from '@/db/selectors/sync';
import { toInstant } from '@domain/dates/instant';
import { MS_PER_DAY } from '@domain/dates/units';
import { listChildLinks, mapTables, TABLE_NAMES } from '@domain/records/tables';
import { INITIAL_CURSOR } from '@domain/sync/protocol';

import { createActionContext } from './ActionContext';
import { ActionLog } from './ActionLog';
import { ACTIONS, buildInitialMutations, DEVICE_COUNT } from './history';
import { TEST_PASSWORD } from '../support/ApiClient';
import { MemoryStorage } from '../support/MemoryStorage';
import { TestDevice } from '../support/TestDevice';

const START_MS = Date.parse('2027-01-08T12:00:00Z');
const STEP_MS = 10_000;
const MAX_FINAL_SYNC_COUNT = 30;

/** One account on three devices. The server and the devices read `clock.nowMs`. */
export class Simulation {
  log = new ActionLog();
  devices = [];
  /** The server's state before each step. */
  backups = [];
  lastPushes = new Map();
  undoMutations = new Map();
  actionCount = 0;
  isServerRestored = false;
  credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };

  constructor(server) {
    this.server = server;
    this.clock = server.clock;
    this.clock.nowMs = START_MS;
  }

  async runHistory(steps) {
    await this.setUpAccount();
    try {
      for (const step of steps) {
        this.clock.nowMs += STEP_MS;
        this.backups.push(this.server.store.takeBackup());
        await this[step.kind](this.devices[step.deviceIndex], step);
      }
      if (this.canCompareOrders()) await this.reconnectInBothOrders();
      else await this.reconnectDevices(this.devices);
    } finally {
      await this.restoreBackup([]);
    }
  }

  async setUpAccount() {
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const device = await this.startDevice();
      await (index === 0 ? device.signUp(this.credentials) : device.signIn(this.credentials));
      if (index === 0) this.log.recordAction(this.commit(device, 'setUp', buildInitialMutations()));
      await this.sync(device);
      this.devices.push(device);
    }
    this.undoMutations.clear();
  }

  async startDevice(storage) {
    const { api } = this.server;
    const pushOps = (token, request) => {
      this.lastPushes.set(device, () => api.pushOps(token, request));
      return api.pushOps(token, request);
    };
    const options = { api: { ...api, pushOps }, clock: this.clock, storage };
    const device = await TestDevice.start('', options);
    return device;
  }

  async cloneDevice(device) {
    await device.runtime.flushStorage();
    const clone = await this.startDevice(new MemoryStorage(device.storage.values));
    await clone.tokenStore.writeToken(await device.tokenStore.readToken());
    clone.clockErrorMs = device.clockErrorMs;
    return clone;
  }

  restoreBackup(backup) {
    return this.server.store.restoreBackup(this.devices[0].getUserId(), backup);
  }

  /** Returns the argument for `ActionLog.recordAction`. */
  commit(device, name, mutations) {
    const before = device.getState();
    const undoMutations = device.commit(mutations);
    this.undoMutations.set(device, name === 'undo' ? [] : undoMutations);
    return { name, device, mutations, before, after: device.getState(), nowMs: this.clock.nowMs };
  }

  commitAction(device, { action, choice }) {
    this.actionCount += 1;
    const context = createActionContext({
      state: device.getState(),
      now: toInstant(this.clock.nowMs + device.clockErrorMs),
      choice,
      text: `<${this.actionCount}>`,
      undoMutations: this.undoMutations.get(device),
    });
    return this.commit(device, action, ACTIONS[action](context));
  }

  async runAction(device, step) {
    this.log.recordAction(this.commitAction(device, step));
    await device.runtime.flushStorage();
  }

  async sync(device) {
    let isSynced = await device.sync();
    if (device.network === 'online' && selectSessionStatus(device.getState()) === 'signedOut') {
      await device.signIn(this.credentials);
      isSynced = await device.sync();
    }
    assert.equal(isSynced, device.network === 'online', 'A sync failed on an online device');
    if (isSynced) this.log.recordAcknowledgement(device, this.clock.nowMs);
    await device.runtime.flushStorage();
  }

  async loseResponse(device) {
    const { network } = device;
    device.network = 'lossy';
    await device.sync();
    device.network = network;
  }

  /** Delivers the device's last push again, as a proxy might. Its token may have been revoked. */
  async replayPush(device) {
    await this.lastPushes
      .get(device)?.()
      .catch(() => {});
    if (this.isServerRestored) this.log.recordReplayAfterRestore(device, this.clock.nowMs);
  }

  async runActionDuringSync(device, step) {
    const { pullChanges } = device.api;
    device.api.pullChanges = async (token, cursor) => {
      device.api.pullChanges = pullChanges;
      await this.runAction(device, step);
      return pullChanges(token, cursor);
    };
    await device.sync();
    device.api.pullChanges = pullChanges;
    await device.runtime.flushStorage();
  }

  async killDuringAction(device, step) {
    const takeSnapshot = () =>
      JSON.parse(JSON.stringify([device.getAllRows(), device.listUnsentOps()]));
    const before = takeSnapshot();
    const action = this.commitAction(device, step);
    const after = takeSnapshot();

    await device.killDuring(step.changeCount, () => device.runtime.flushStorage());

    this.undoMutations.delete(device);
    const isStored = dequal(takeSnapshot(), after);
    assert(isStored || dequal(takeSnapshot(), before), 'An action was stored in part');
    if (isStored) this.log.recordAction(action);
  }

  async killDuringSync(device, { changeCount }) {
    const { runtime } = device;
    await device.killDuring(changeCount, () => runtime.syncNow().then(runtime.flushStorage));
    this.undoMutations.delete(device);
  }

  toggleNetwork(device) {
    device.network = device.network === 'online' ? 'offline' : 'online';
  }

  /** A history ends within the 90 days for which devices keep removed rows. */
  skipMonth() {
    if (this.clock.nowMs < START_MS + 60 * MS_PER_DAY) this.clock.nowMs += 30 * MS_PER_DAY;
  }

  setClock(device, { errorMs }) {
    device.clockErrorMs = errorMs;
  }

  async revokeToken(device) {
    const stored = await device.tokenStore.readToken();
    if (stored) await device.api.signOut(stored.token).catch(() => {});
  }

  /** Returns the server to its state of `stepCount` steps ago. */
  async restoreServer(_device, { stepCount }) {
    await this.restoreBackup(this.backups.at(-1 - stepCount) ?? this.backups[0]);
    this.isServerRestored = true;
  }

  /** The server replaces a stamp from the future with the time of its arrival. */
  canCompareOrders() {
    if (this.log.hasTransientWorkUnderDelete()) return false;
    const queues = this.devices.map((device) => device.listUnsentOps());
    const isFromFuture = (op) => Date.parse(op.payload.updated_at) > this.clock.nowMs + STEP_MS;
    return queues.filter((ops) => ops.length > 0).length > 1 && !queues.flat().some(isFromFuture);
  }

  async reconnectInBothOrders() {
    const { nowMs } = this.clock;
    const backup = this.server.store.takeBackup();
    const clones = await Promise.all(this.devices.map((device) => this.cloneDevice(device)));
    const entries = await this.reconnectDevices(this.devices);

    await this.restoreBackup(backup);
    this.clock.nowMs = nowMs;
    const otherEntries = await this.reconnectDevices(clones.reverse());
    const listMissing = (left, right) => left.filter((entry) => !right.includes(entry));
    assert(
      dequal(entries, otherEntries),
      `The order of reconnecting changed ${listMissing(entries, otherEntries)} to ${listMissing(otherEntries, entries)}`,
    );
  }

  /** Checks and describes the state on which `devices` converge. */
  async reconnectDevices(devices) {
    await this.syncUntilIdle(devices);
    await this.assertConverged(devices);
    const state = devices[0].getState();
    this.log.assertExpectedState(state);
    return this.log.describeState(state);
  }

  /** Syncs `devices` in turn until all have an empty queue and the cursor of the latest sync. */
  async syncUntilIdle(devices) {
    let latestCursor;
    const isIdle = (device) =>
      device.getState().sync.cursor === latestCursor && device.listUnsentOps().length === 0;
    for (let count = 0; count < devices.length || !devices.every(isIdle); count += 1) {
      assert(count < MAX_FINAL_SYNC_COUNT, `Rows still change after ${count} syncs`);
      const device = devices[count % devices.length];
      this.clock.nowMs += STEP_MS;
      device.network = 'online';
      await this.sync(device);
      latestCursor = device.getState().sync.cursor;
    }
  }

  async readServerRows({ api, tokenStore }) {
    const { token } = await tokenStore.readToken();
    const changes = [];
    for (let page = { cursor: INITIAL_CURSOR, more: true }; page.more;) {
      page = await api.pullChanges(token, page.cursor);
      changes.push(...page.changes);
    }
    const upserts = changes.filter(({ op }) => op === 'upsert');
    upserts.sort((left, right) => (left.row_id < right.row_id ? -1 : 1));
    return mapTables((table) =>
      upserts.filter((change) => change.table === table).map(({ payload }) => payload),
    );
  }

  async assertConverged(devices) {
    const rows = await this.readServerRows(devices[0]);
    for (const device of devices) {
      assert.deepEqual(device.getAllRows(), rows);
      assert.deepEqual(device.getState().sync.rejectedOps, []);
    }
    for (const { table, field, parentTable } of TABLE_NAMES.flatMap(listChildLinks)) {
      const parentIds = [null, ...rows[parentTable].map(({ id }) => id)];
      for (const row of rows[table]) {
        assert(parentIds.includes(row[field]), `A ${table} row is an orphan`);
      }
    }
  }
}
