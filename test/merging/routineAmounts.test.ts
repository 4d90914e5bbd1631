import { randomUUID } from 'node:crypto';

import { selectRoutineLog } from '@/db/selectors/routines';
import { updateRow } from '@domain/records/mutations';
import { addAmountStep, addCheck, removeAmountStep, removeCheck } from '@domain/routines/checks';
import { editRoutineDay, getAmountPatch, getDayDraft } from '@domain/routines/dayDraft';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildCheck, buildGoal, buildRoutine, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const DATE = '2027-01-07';
const NOW = `${DATE}T09:00:00.000Z`;

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id, daily_amount: 8, unit: 'glasses' });

const clock = createClock();
let server, group, phone, tablet;

const getLog = (device) => selectRoutineLog(device.getState(), routine.id);
const checkDay = (device) =>
  group.commit(device, addCheck(getLog(device), DATE, DATE, group.getNow()));
const uncheckDay = (device) => group.commit(device, removeCheck(getLog(device), DATE));

function addSteps(device, count) {
  for (let index = 0; index < count; index += 1) {
    const step = { date: DATE, stepId: randomUUID() };
    group.commit(device, addAmountStep(getLog(device), step, DATE, NOW));
  }
}

function editDay(device, patch, before = getDayDraft(getLog(device), DATE)) {
  const after = { ...before, ...patch };
  return group.commit(
    device,
    editRoutineDay(getLog(device), DATE, { before, after }, group.getNow()),
  );
}

function expectDay(fields) {
  for (const device of group.devices) {
    expect(getDayDraft(getLog(device), DATE)).toMatchObject(fields);
  }
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal], routines: [routine] });
});
afterAll(() => server.close());

describe.each([
  ['the phone reconnects first', [0, 1]],
  ['the tablet reconnects first', [1, 0]],
])('when %s', (_name, order) => {
  const reconnect = () => group.reconnect(order);

  test('the steps of both devices add up', async () => {
    addSteps(phone, 3);
    addSteps(tablet, 2);
    await reconnect();
    expectDay({ amount: 5, isChecked: false });
  });

  test('steps that fill a day checked without an amount win over an older uncheck', async () => {
    await group.shareRows({ routine_checks: [buildCheck(routine, DATE)] });
    uncheckDay(tablet);
    addSteps(phone, 8);
    await reconnect();
    expectDay({ amount: 8, isChecked: true });
  });

  test('a removed step leaves the steps of the other device', async () => {
    addSteps(phone, 1);
    await reconnect();
    addSteps(tablet, 2);
    group.commit(phone, removeAmountStep(getLog(phone), DATE, NOW));
    await reconnect();
    expectDay({ amount: 2 });
  });

  test('an amount that both devices had seen counts once', async () => {
    editDay(phone, getAmountPatch(8, 2.5));
    await reconnect();
    addSteps(phone, 1);
    addSteps(tablet, 2);
    await reconnect();
    expectDay({ amount: 5.5 });
  });

  test('steps that reach the daily amount only together make the check', async () => {
    addSteps(phone, 5);
    addSteps(tablet, 3);
    await reconnect();
    expectDay({ amount: 8, isChecked: true });
  });

  test('the check of a merged sum can be removed', async () => {
    addSteps(phone, 5);
    addSteps(tablet, 3);
    await reconnect();
    uncheckDay(phone);
    await reconnect();
    expectDay({ amount: null, isChecked: false });
  });

  test('a sum that a removed step takes below the daily amount makes no check', async () => {
    addSteps(phone, 5);
    await group.sync(phone);
    addSteps(tablet, 3);
    group.commit(phone, removeAmountStep(getLog(phone), DATE, NOW));
    await reconnect();
    expectDay({ amount: 7, isChecked: false });
  });

  test('a step after an uncheck restores the check of an amount that it had not seen', async () => {
    checkDay(tablet);
    addSteps(phone, 8);
    uncheckDay(phone);
    addSteps(phone, 1);
    await reconnect();
    expectDay({ amount: 9, isChecked: true });
  });

  test('a check on both devices is one daily amount', async () => {
    checkDay(phone);
    checkDay(tablet);
    await reconnect();
    expectDay({ amount: 8, isChecked: true });
  });

  test("the Undo of an unsent check keeps the other device's check and amount", async () => {
    checkDay(tablet);
    group.commit(phone, checkDay(phone));
    await reconnect();
    expectDay({ amount: 8, isChecked: true });
  });

  describe('the Undo of a pushed check', () => {
    beforeEach(async () => {
      checkDay(tablet);
      const undoMutations = checkDay(phone);
      await group.sync(phone);
      group.commit(phone, undoMutations);
    });

    test("keeps the other device's check and amount", async () => {
      await reconnect();
      expectDay({ amount: 8, isChecked: true });
    });

    test('adds a later step to that amount', async () => {
      addSteps(phone, 1);
      await reconnect();
      addSteps(tablet, 1);
      await reconnect();
      expectDay({ amount: 10, isChecked: true });
    });

    test('leaves no amount if the other device unchecks', async () => {
      await group.sync(tablet);
      uncheckDay(tablet);
      await reconnect();
      expectDay({ amount: null, isChecked: false });
    });

    test('keeps that amount through an uncheck and its Undo', async () => {
      await reconnect();
      group.commit(tablet, uncheckDay(tablet));
      await reconnect();
      expectDay({ amount: 8, isChecked: true });
    });
  });

  test("the Undo of a pushed check over a typed amount keeps the other device's", async () => {
    editDay(phone, getAmountPatch(8, 3));
    await reconnect();
    checkDay(tablet);
    const undoMutations = checkDay(phone);
    await group.sync(phone);
    group.commit(phone, undoMutations);
    await reconnect();
    expectDay({ amount: 8, isChecked: true });
  });

  test('the Undo of an unsent check keeps an amount that the other device raised', async () => {
    editDay(phone, getAmountPatch(8, 3));
    await reconnect();
    editDay(tablet, getAmountPatch(8, 12));
    group.commit(phone, editDay(phone, getAmountPatch(8, 9)));
    await reconnect();
    expectDay({ amount: 12, isChecked: true });
  });

  test('the Undo of the only check restores the earlier amount', async () => {
    addSteps(phone, 3);
    group.commit(phone, checkDay(phone));
    await reconnect();
    expectDay({ amount: 3, isChecked: false });
  });

  test('the Undo of a check on both devices leaves no amount', async () => {
    for (const device of group.devices) group.commit(device, checkDay(device));
    await reconnect();
    expectDay({ amount: null, isChecked: false });
  });

  test('a day that both devices cleared has no amount and no check', async () => {
    checkDay(phone);
    uncheckDay(phone);
    addSteps(tablet, 1);
    group.commit(tablet, removeAmountStep(getLog(tablet), DATE, NOW));
    await reconnect();
    expectDay({ amount: null, isChecked: false });
  });

  test('an uncheck wins against the older Undo of another', async () => {
    checkDay(phone);
    await reconnect();
    group.commit(tablet, uncheckDay(tablet));
    uncheckDay(phone);
    await reconnect();
    expectDay({ amount: null, isChecked: false });
  });

  test('an amount that was raised after an unseen uncheck is a check', async () => {
    checkDay(phone);
    await reconnect();
    uncheckDay(phone);
    editDay(tablet, getAmountPatch(8, 12));
    await reconnect();
    expectDay({ amount: 12, isChecked: true });
  });

  test('the newer of two typed amounts wins', async () => {
    editDay(phone, getAmountPatch(8, 5));
    editDay(tablet, getAmountPatch(8, 4));
    await reconnect();
    expectDay({ amount: 4 });
  });

  test('unchecking keeps a step that the device had not seen', async () => {
    checkDay(phone);
    await reconnect();
    addSteps(tablet, 1);
    uncheckDay(phone);
    await reconnect();
    expectDay({ amount: 1, isChecked: false });
  });

  test('a note on one device keeps the steps of the other', async () => {
    addSteps(phone, 3);
    editDay(tablet, { note: 'Hot day' });
    await reconnect();
    expectDay({ amount: 3, note: 'Hot day' });
  });
});

test('the amount stays exact beyond the number of steps that a row keeps', async () => {
  addSteps(phone, 120);
  await group.reconnect([0, 1]);
  expectDay({ amount: 120, isChecked: true });
});

test('the Undo of the last remaining step leaves no amount', async () => {
  addSteps(tablet, 1);
  await group.reconnect([1, 0]);
  const step = { date: DATE, stepId: randomUUID() };
  const undoMutations = group.commit(phone, addAmountStep(getLog(phone), step, DATE, NOW));
  group.commit(tablet, removeAmountStep(getLog(tablet), DATE, NOW));
  await group.reconnect([1, 0]);
  group.commit(phone, undoMutations);
  expect(getDayDraft(getLog(phone), DATE).amount).toBeNull();
});

test('the Undo of an amount gives none to a check from before the daily amount', async () => {
  group.commit(phone, updateRow('routines', routine.id, { daily_amount: null }));
  checkDay(phone);
  group.commit(phone, updateRow('routines', routine.id, { daily_amount: 8 }));
  group.commit(phone, editDay(phone, getAmountPatch(8, 9)));
  await group.reconnect([0, 1]);
  expectDay({ amount: null, isChecked: true });
});

test('saving a note keeps one that was pulled while the sheet was open', async () => {
  const before = getDayDraft(getLog(phone), DATE);
  editDay(tablet, { note: 'Hot day' });
  await group.reconnect([1, 0]);
  editDay(phone, { note: 'New bottle' }, before);
  await group.reconnect([0, 1]);
  expectDay({ note: 'Hot day\nNew bottle' });
});

test.each([
  ['before', [0, 1, 2]],
  ['after', [0, 2, 1]],
])('the check of a merged sum outlasts an older uncheck that arrives %s it', async (_, order) => {
  group = await DeviceGroup.start(server.url, clock, 3);
  const rows = { visions: [vision], goals: [goal], routines: [routine] };
  await group.shareRows({ ...rows, routine_checks: [buildCheck(routine, DATE)] });
  const [phone, tablet, laptop] = group.devices;
  addSteps(phone, 5);
  uncheckDay(tablet);
  uncheckDay(laptop);
  addSteps(laptop, 3);
  await group.reconnect(order);
  expectDay({ amount: 8, isChecked: true });
});
