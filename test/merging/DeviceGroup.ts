import { randomUUID } from 'node:crypto';

import { putRow } from '@domain/records/mutations';

import { TEST_PASSWORD } from '../support/ApiClient';
import { ImportAccount } from '../support/ImportAccount';
import { TestDevice } from '../support/TestDevice';

const START_MS = Date.parse('2027-01-09T12:00:00Z');

/** The clock of a server and its devices. */
export function createClock() {
  const clock = { nowMs: START_MS, getEpochMs: () => clock.nowMs };
  return clock;
}

/** Real runtimes that share a new account. A second passes before each commit and each sync. */
export class DeviceGroup {
  static async start(serverUrl, clock, deviceCount) {
    clock.nowMs = START_MS;
    const credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
    const devices = [];
    for (let index = 0; index < deviceCount; index += 1) {
      const device = await TestDevice.start(serverUrl, { clock });
      await (index === 0 ? device.signUp(credentials) : device.signIn(credentials));
      devices.push(device);
    }
    return new DeviceGroup(clock, devices);
  }

  constructor(clock, devices) {
    this.clock = clock;
    this.devices = devices;
  }

  getNow() {
    return new Date(this.clock.nowMs).toISOString();
  }

  /** Returns the mutations that undo the commit. */
  commit(device, ...mutations) {
    this.clock.nowMs += 1000;
    return device.commit(mutations.flat());
  }

  async sync(...devices) {
    for (const device of devices) {
      this.clock.nowMs += 1000;
      expect(await device.sync()).toBe(true);
    }
  }

  /** Syncs `device` up to the first call of the API's `method`. */
  async disconnectAfter(device, method) {
    const sendRequest = device.api[method];
    jest.spyOn(device.api, method).mockImplementationOnce((...parameters) => {
      device.network = 'offline';
      return sendRequest(...parameters);
    });
    await device.sync();
    device.network = 'online';
  }

  /** Imports and undoes in the store of `device`, at the current time. */
  createImporter(device) {
    const importer = new ImportAccount({ userId: device.getUserId() });
    importer.store = device.runtime.store;
    importer.now = this.getNow();
    return importer;
  }

  /** Puts `rowsByTable` on every device. */
  async shareRows(rowsByTable) {
    const puts = Object.entries(rowsByTable).flatMap(([table, rows]) =>
      rows.map((row) => putRow(table, row)),
    );
    this.commit(this.devices[0], puts);
    await this.sync(...this.devices);
  }

  /** Syncs the devices with the indexes in `order` until all have sent and pulled everything. */
  async reconnect(order) {
    const devices = order.map((index) => this.devices[index]);
    const listCursors = () => devices.map((device) => device.getState().sync.cursor);
    const hasUnsentOps = (device) => device.listUnsentOps().length > 0;
    do await this.sync(...devices);
    while (new Set(listCursors()).size > 1 || devices.some(hasUnsentOps));

    for (const device of devices) {
      expect(device.getAllRows()).toEqual(devices[0].getAllRows());
      expect(device.listUnsentOps()).toEqual([]);
    }
  }

  listRejectedOps() {
    return this.devices.flatMap((device) => device.getState().sync.rejectedOps);
  }
}
