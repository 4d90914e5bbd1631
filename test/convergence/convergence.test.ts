import fc from 'fast-check';

import { hashText } from '@domain/sync/diaryVersions';
import { getNextStamp } from '@domain/sync/stamps';

import { historyArbitrary, Simulation } from './Simulation';
import { startSimulationServer } from './startSimulationServer';

const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 60);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 3000;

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

function checkHistories(parameters) {
  const property = fc.asyncProperty(historyArbitrary, (steps) =>
    new Simulation(server).runHistory(steps),
  );
  return fc.check(property, parameters);
}

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server.close());

afterEach(() => {
  mockCorruptOp = undefined;
});

test(
  `three devices converge and lose nothing in ${RUN_COUNT} random histories`,
  async () => {
    const result = await checkHistories({ seed: SEED, numRuns: RUN_COUNT });

    if (result.failed)
      throw new Error(`${fc.defaultReportMessage(result)}\n${result.errorInstance.stack}`);
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

describe('the simulation detects a broken merge rule', () => {
  test.each([
    {
      fault: 'the last op to arrive wins',
      corruptOp: (op, row) => ({
        ...op,
        payload: { ...op.payload, updated_at: getNextStamp(op.payload.updated_at, row.updated_at) },
      }),
      expectedMessage: /was lost/,
    },
    {
      fault: 'an edit overwrites the fields that it did not change',
      corruptOp: (op) =>
        op.table === 'goals' && { ...op, fields: ['title', 'vision_id', ...(op.fields ?? [])] },
      expectedMessage: /A write to goals\.\w+ was lost/,
    },
    {
      fault: 'a diary edit replaces text that its device never saw',
      corruptOp: (op, row) =>
        op.table === 'diary_entries' && { ...op, base_hashes: [hashText(row.body)] },
      expectedMessage: /Diary text .* was lost/,
    },
  ])('$fault', async ({ corruptOp, expectedMessage }) => {
    mockCorruptOp = corruptOp;

    const result = await checkHistories({ seed: 1, numRuns: 100, endOnFailure: true });

    expect(result.errorInstance?.message).toMatch(expectedMessage);
  });
});
