import { randomUUID } from 'node:crypto';

import { createApi } from '@/services/api/createApi';

import { TEST_PASSWORD } from '../support/ApiClient';
import { buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

const mockOnMerge = jest.fn();

jest.mock('@domain/sync/mergeUpsert', () => {
  const actual = jest.requireActual('@domain/sync/mergeUpsert');
  function mergeUpsert(...parameters) {
    mockOnMerge();
    return actual.mergeUpsert(...parameters);
  }
  return { ...actual, mergeUpsert };
});

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

test('the event loop runs between ops that are slow to merge', async () => {
  const api = createApi(server.url);
  const email = `${randomUUID()}@example.com`;
  const { token } = await api.signUp({ email, password: TEST_PASSWORD });
  const events = [];
  let nowMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  mockOnMerge.mockImplementation(() => {
    nowMs += 50;
    events.push('merge');
    setImmediate(() => events.push('other task'));
  });

  await api.pushOps(token, { ops: [1, 2].map(() => buildPut('todos', buildTodo())) });

  expect(events).toEqual(['merge', 'other task', 'merge', 'other task']);
});
