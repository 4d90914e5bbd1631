import fc from 'fast-check';

import { hashText } from '@domain/sync/diaryVersions';
import { getNextStamp } from '@domain/sync/stamps';

import { historyArbitrary } from './history';
import { Simulation } from './Simulation';
import { startSimulationServer } from './startSimulationServer';

const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 50);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 10_000;

/** Rewrites each op before the server merges it, to break one merge rule. */
let mockCorruptOp;

jest.mock('@domain/sync/mergeUpsert', () => {
  const actual = jest.requireActual('@domain/sync/mergeUpsert');
  const mergeUpsert = (record, op, ...rest) =>
    actual.mergeUpsert(record, (record?.row && mockCorruptOp?.(op, record.row)) || op, ...rest);
  return { ...actual, mergeUpsert };
});

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

let server;

beforeAll(async () => {
  server = await startSimulationServer(process.env.CONVERGENCE_STORE);
});

afterAll(() => server.close());

afterEach(() => {
  mockCorruptOp = undefined;
});

test(
  `three devices converge and lose nothing in ${RUN_COUNT} random histories`,
  async () => {
    const property = fc.asyncProperty(historyArbitrary, (steps) =>
      new Simulation(server).runHistory(steps),
    );

    const result = await fc.check(property, { seed: SEED, numRuns: RUN_COUNT });

    if (result.failed)
      throw new Error(`${fc.defaultReportMessage(result)}\n${result.errorInstance.stack}`);
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

describe('the simulation detects a broken merge rule', () => {
  test.each([
    {
      fault: 'the last op to arrive wins',
      actions: ['renameGoal', 'renameGoal'],
      corruptOp: (op, row) => ({
        ...op,
        payload: { ...op.payload, updated_at: getNextStamp(op.payload.updated_at, row.updated_at) },
      }),
      expectedMessage: /goals.*title is .*, not one of/,
    },
    {
      fault: 'an edit overwrites the fields that it did not change',
      actions: ['renameGoal', 'toggleGoalStatus'],
      corruptOp: (op) => ({ ...op, fields: ['title', ...op.fields] }),
      expectedMessage: /goals.*title is .*, not one of/,
    },
    {
      fault: 'a note merges as one value',
      actions: ['noteTodo', 'noteTodo'],
      corruptOp: (op) => ({ ...op, base: undefined }),
      expectedMessage: /note line <1> from noteTodo was lost/,
    },
    {
      fault: 'a checklist merges as one value',
      actions: ['addStep', 'addStep'],
      corruptOp: (op) => ({ ...op, base: undefined }),
      expectedMessage: /from addStep was lost/,
    },
    {
      fault: 'a generated round overwrites the stored one',
      actions: ['completeTodo', 'completeTodo', 'completeTodo'],
      corruptOp: (op) => ({ ...op, intent: undefined }),
      expectedMessage: /has 2 open rounds/,
    },
    {
      fault: 'a diary edit replaces text that its device never saw',
      actions: ['writeDiary', 'writeDiary'],
      corruptOp: (op, row) => ({ ...op, base_hashes: [hashText(row.body)] }),
      expectedMessage: /diary .* was lost/,
    },
  ])('$fault', async ({ actions, corruptOp, expectedMessage }) => {
    mockCorruptOp = corruptOp;
    // The second device runs the last action, and the first device the others.
    const steps = actions.map((action, index) => {
      const deviceIndex = index === actions.length - 1 ? 1 : 0;
      return { kind: 'runAction', deviceIndex, action, choice: 0 };
    });

    await expect(new Simulation(server).runHistory(steps)).rejects.toThrow(expectedMessage);
  });
});
