import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { addListener } from '@reduxjs/toolkit';
import { dequal } from 'dequal';
import fc from 'fast-check';

import { changesCommitted } from '@/db/replica/actions';
import { selectSessionStatus } from '@/db/selectors/sync';
import { createApi } from '@/services/api/createApi';
import { MS_PER_DAY, MS_PER_HOUR } from '@domain/dates/units';
import { listChildLinks, TABLE_NAMES } from '@domain/records/tables';
import { INITIAL_CURSOR } from '@domain/sync/protocol';

import { buildInitialMutations, createEditContext, EDITS } from './edits';
import { WriteLog } from './WriteLog';
import { TEST_PASSWORD } from '../support/ApiClient';
import { TestDevice } from '../support/TestDevice';

const DEVICE_COUNT = 3;
const STEP_MS = 10_000;

function createStepArbitrary(weight, kind, fields = {}) {
  const arbitrary = fc.record({
    kind: fc.constant(kind),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    ...fields,
  });
  return { weight, arbitrary };
}

const editFields = {
  editName: fc.constantFrom(...Object.keys(EDITS), 'writeDiary', 'removeRow'),
  choice: fc.nat(719),
};
const killFields = { changeCount: fc.nat(4) };
const clockErrors = fc.constantFrom(
  0,
  MS_PER_HOUR,
  -MS_PER_HOUR,
  365 * MS_PER_DAY,
  -365 * MS_PER_DAY,
);

export const historyArbitrary = fc.noBias(
  fc.array(
    fc.oneof(
      createStepArbitrary(30, 'edit', editFields),
      createStepArbitrary(8, 'sync'),
      createStepArbitrary(2, 'loseResponse'),
      createStepArbitrary(2, 'replayPush'),
      createStepArbitrary(2, 'killDuringEdit', { ...editFields, ...killFields }),
      createStepArbitrary(2, 'killDuringSync', killFields),
      createStepArbitrary(2, 'editDuringSync', editFields),
      createStepArbitrary(1, 'toggleNetwork'),
      createStepArbitrary(1, 'skipMonth'),
      createStepArbitrary(1, 'setClock', { errorMs: clockErrors }),
      createStepArbitrary(1, 'revokeToken'),
    ),
    { maxLength: 60, size: 'max' },
  ),
);

/** One account on three devices. The server and the devices read `clock.nowMs`. */
export class Simulation {
  log = new WriteLog();
  devices = [];
  lastPushes = new Map();
  undoMutations = new Map();
  editCount = 0;
  credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };

  constructor(server) {
    this.server = server;
    this.clock = server.clock;
    this.clock.nowMs = Date.parse('2027-01-08T00:00:00Z');
  }

  async runHistory(steps) {
    await this.setUpAccount();
    for (const step of steps) {
      this.clock.nowMs += STEP_MS;
      await this[step.kind](this.devices[step.deviceIndex], step);
    }
    await this.syncAllDevices();
    await this.assertConverged();
  }

  async setUpAccount() {
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const device = await this.startDevice();
      await (index === 0 ? device.signUp(this.credentials) : device.signIn(this.credentials));
      this.devices.push(device);
    }

    const [firstDevice] = this.devices;
    const changes = this.commit(firstDevice, buildInitialMutations(firstDevice.getUserId()));
    this.log.recordChanges(firstDevice, changes, this.clock.nowMs);
    this.undoMutations.clear();
    for (const device of this.devices) await this.sync(device);
  }

  async startDevice() {
    const api = createApi('', { adapter: this.server.adapter });
    const pushOps = (token, request) => {
      this.lastPushes.set(device, () => api.pushOps(token, request));
      return api.pushOps(token, request);
    };
    const device = await TestDevice.start('', { api: { ...api, pushOps }, clock: this.clock });
    return device;
  }

  /** Returns the row changes that `mutations` resolved to. */
  commit(device, mutations) {
    let changes = [];
    const removeListener = device.runtime.store.dispatch(
      addListener({
        actionCreator: changesCommitted,
        effect: ({ payload }) => void (changes = payload),
      }),
    );
    this.undoMutations.set(device, device.commit(mutations));
    removeListener();
    return changes;
  }

  commitEdit(device, { editName, choice }) {
    this.editCount += 1;
    const context = createEditContext(
      device,
      choice,
      `<${this.editCount}>`,
      this.undoMutations.get(device),
    );
    return this.commit(device, [EDITS[editName](context) ?? []].flat());
  }

  async edit(device, step) {
    this.log.recordChanges(device, this.commitEdit(device, step), this.clock.nowMs);
    await device.runtime.flushStorage();
  }

  async sync(device) {
    let isSynced = await device.sync();
    if (device.network === 'online' && selectSessionStatus(device.getState()) === 'signedOut') {
      await device.signIn(this.credentials);
      isSynced = await device.sync();
    }
    assert.equal(
      isSynced,
      device.network === 'online',
      'A sync failed although the device is online',
    );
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
  }

  async editDuringSync(device, step) {
    const { pullChanges } = device.api;
    device.api.pullChanges = async (token, cursor) => {
      device.api.pullChanges = pullChanges;
      await this.edit(device, step);
      return pullChanges(token, cursor);
    };
    await device.sync();
    device.api.pullChanges = pullChanges;
    await device.runtime.flushStorage();
  }

  async killDuringEdit(device, step) {
    const takeSnapshot = () =>
      JSON.parse(JSON.stringify([device.getAllRows(), device.listUnsentOps()]));
    const before = takeSnapshot();
    const changes = this.commitEdit(device, step);
    const after = takeSnapshot();

    await device.killDuring(step.changeCount, () => device.runtime.flushStorage());

    this.undoMutations.delete(device);
    const isStored = dequal(takeSnapshot(), after);
    assert(isStored || dequal(takeSnapshot(), before), 'An edit was stored in part');
    if (isStored) this.log.recordChanges(device, changes, this.clock.nowMs);
  }

  async killDuringSync(device, { changeCount }) {
    const { runtime } = device;
    await device.killDuring(changeCount, () => runtime.syncNow().then(runtime.flushStorage));
  }

  toggleNetwork(device) {
    device.network = device.network === 'online' ? 'offline' : 'online';
  }

  skipMonth() {
    this.clock.nowMs += 30 * MS_PER_DAY;
  }

  setClock(device, { errorMs }) {
    device.clockErrorMs = errorMs;
  }

  async revokeToken(device) {
    const stored = await device.tokenStore.readToken();
    if (stored) await device.api.signOut(stored.token).catch(() => {});
  }

  /** In the second round, devices send the rows and links that a lost delete had taken. */
  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      this.clock.nowMs += STEP_MS;
      device.network = 'online';
      await this.sync(device);
    }
  }

  async readServerRows() {
    const [{ api, tokenStore }] = this.devices;
    const { token } = await tokenStore.readToken();
    const changes = [];
    for (let page = { cursor: INITIAL_CURSOR, more: true }; page.more;) {
      page = await api.pullChanges(token, page.cursor);
      changes.push(...page.changes);
    }
    const upserts = changes.filter(({ op }) => op === 'upsert');
    upserts.sort((left, right) => (left.row_id < right.row_id ? -1 : 1));
    return Object.fromEntries(
      TABLE_NAMES.map((table) => [
        table,
        upserts.filter((change) => change.table === table).map(({ payload }) => payload),
      ]),
    );
  }

  async assertConverged() {
    const rows = await this.readServerRows();
    for (const device of this.devices) {
      assert.deepEqual(device.getAllRows(), rows);
      assert.deepEqual(device.listUnsentOps(), []);
    }
    for (const { table, field, parentTable } of TABLE_NAMES.flatMap(listChildLinks)) {
      const parentIds = [null, ...rows[parentTable].map(({ id }) => id)];
      for (const row of rows[table])
        assert(parentIds.includes(row[field]), `A ${table} row is an orphan`);
    }
    this.log.assertNoLostWrites(rows);
    this.log.assertNoLostDiaryText(
      rows,
      this.devices.flatMap((device) => device.getState().sync.rejectedOps),
    );
  }
}
