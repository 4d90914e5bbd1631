import { randomUUID } from 'node:crypto';

import { signedOut } from '@/db/replica/actions';
import { selectRows } from '@/db/selectors/rows';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { commitPlan, planFile, revertImport } from './fileThunks';
import { TEST_PASSWORD } from '../../../test/support/ApiClient';
import { buildCheck, buildDiaryEntry } from '../../../test/support/rows';
import { startTestServer } from '../../../test/support/server';
import { TestDevice } from '../../../test/support/TestDevice';
import { buildDaylioText, buildLoopZip } from '../../../test/support/trackerFiles';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
jest.mock('@/shared/clock', () => ({ getNow: () => '2027-01-09T12:00:00.000Z' }));

let server, device, store;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  device = await TestDevice.start(server.url);
  await device.signUp({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD });
  ({ store } = device.runtime);
});

/** Calls `onStarted` after the file is planned and before its first batch is committed. */
async function importFile(text, onStarted = () => {}) {
  const file = { name: 'file.csv', bytes: Buffer.from(text) };
  const plan = await store.dispatch(planFile(file, { dateOrder: null, prefersFile: false }, {}));
  const request = { importId: randomUUID(), fileName: file.name, appliesChanges: true };
  const writing = store.dispatch(commitPlan(plan, store.getState(), request, {}));
  onStarted();
  await writing;
  return { plan, importId: request.importId };
}

test('an import writes nothing once its user has signed out', async () => {
  const { plan } = await importFile('Title,Due date\nPack,2027-02-01\n', () =>
    store.dispatch(signedOut()),
  );

  expect(plan.items).toMatchObject([{ outcome: 'added' }]);
  expect(selectRows(store.getState(), 'todos')).toEqual([]);
});

test('an import keeps a line that was added to a note meanwhile', async () => {
  await importFile('Title,Note\nPack,Socks\n');
  const [{ id }] = device.listRows('todos');
  await importFile('Title,Note\nPack,"Socks\nBoots"\n', () =>
    device.commit([updateRow('todos', id, { note: 'Hat\nSocks' })]),
  );

  expect(device.getRow('todos', id).note).toBe('Hat\nSocks\nBoots');
});

describe('a diary day that is written during a Daylio import', () => {
  const FILE_TEXT = buildDaylioText([{ note: 'Tea' }]);
  const IMPORTED_TEXT = '09:15 – Tea\ngood';

  function writeDay(body) {
    const entry = buildDiaryEntry(device.getUserId(), { date: '2026-11-03', body });
    device.commit([putRow('diary_entries', entry)]);
  }

  async function readDay() {
    await device.sync();
    return device.listRows('diary_entries')[0];
  }

  async function importAndUndo(body) {
    const { importId } = await importFile(FILE_TEXT, () => writeDay(body));
    await store.dispatch(revertImport(importId, {}));
  }

  test('gains the imported text as a version', async () => {
    await importFile(FILE_TEXT, () => writeDay('Frost.'));
    expect(await readDay()).toMatchObject({ body: 'Frost.', other_versions: [IMPORTED_TEXT] });
  });

  test('is added to if it had an entry before', async () => {
    writeDay('Frost.');
    await importFile(FILE_TEXT, () => writeDay('Fog.\nFrost.'));
    expect((await readDay()).body).toBe(`Fog.\nFrost.\n${IMPORTED_TEXT}`);
  });

  test('has only its own text after Undo', async () => {
    await importAndUndo('Frost.');
    expect(await readDay()).toMatchObject({ body: 'Frost.', other_versions: [] });
  });

  test('has only its own text after Undo if it had an entry before', async () => {
    writeDay('Frost.');
    await importAndUndo('Fog.\nFrost.');
    expect(await readDay()).toMatchObject({ body: 'Fog.\nFrost.', other_versions: [] });
  });

  test('is added to by an import that follows the Undo', async () => {
    await importAndUndo('Frost.');
    await importFile(FILE_TEXT);
    expect((await readDay()).body).toBe(`Frost.\n${IMPORTED_TEXT}`);
  });
});

describe('a habit from Loop', () => {
  const buildFile = (...entries) => buildLoopZip([{ name: 'Vocab', entries }]);

  test('keeps its history if it is checked during the Undo of its import', async () => {
    const { importId } = await importFile(buildFile('2027-01-05,2,'));
    const [routine] = device.listRows('routines');
    const reverting = store.dispatch(revertImport(importId, {}));
    device.commit([putRow('routine_checks', buildCheck(routine, '2027-01-09'))]);
    await reverting;
    await device.sync();

    expect(device.listRows('routine_checks')).toMatchObject([
      { date: '2027-01-05' },
      { date: '2027-01-09' },
    ]);
  });

  test('leaves no checks if it is deleted during an import', async () => {
    await importFile(buildFile('2027-01-05,2,'));
    const [{ id }] = device.listRows('routines');
    await importFile(buildFile('2027-01-05,2,', '2027-01-06,2,'), () =>
      device.commit([deleteRow('routines', id)]),
    );
    await device.sync();

    expect(device.listRows('routine_checks')).toEqual([]);
  });
});
