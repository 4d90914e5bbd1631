import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApi } from './createApi';

const PORTAL_PAGE = '<html>Welcome to the hotel</html>';

let server, api, reply;

function buildErrorBody(code, fields) {
  return JSON.stringify({ error: { code, message: 'A message.', fields } });
}

function getPushFailure() {
  return api.pushOps('token', { ops: [] }).catch((error) => error.failure);
}

beforeAll(async () => {
  server = createServer((_request, response) => {
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = createApi(`http://127.0.0.1:${server.address().port}`);
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

afterEach(() => jest.useRealTimers());

test.each([
  [200, PORTAL_PAGE, 'unreachable'],
  [200, '{}', 'unreachable'],
  [400, PORTAL_PAGE, 'unreachable'],
  [401, PORTAL_PAGE, 'unreachable'],
  [404, '{"error":"Not Found"}', 'unreachable'],
  [400, buildErrorBody('invalid_request'), 'refused'],
  [400, buildErrorBody('invalid_request', { cursor: 'Not valid.' }), 'unknownCursor'],
  [401, buildErrorBody('unauthorized'), 'unauthorized'],
  [401, buildErrorBody('invalid_credentials'), 'refused'],
  [408, '', 'unavailable'],
  [409, buildErrorBody('cursor_ahead'), 'unknownCursor'],
  [409, buildErrorBody('app_outdated'), 'appOutdated'],
  [409, buildErrorBody('server_outdated'), 'serverOutdated'],
  [413, PORTAL_PAGE, 'tooLarge'],
  [415, buildErrorBody('unsupported_media_type'), 'serverOutdated'],
  [429, buildErrorBody('rate_limited'), 'rateLimited'],
  [502, PORTAL_PAGE, 'unavailable'],
])('status %i with body %s is %s', async (status, body, kind) => {
  reply = { status, body };

  expect(await getPushFailure()).toMatchObject({ kind });
});

test('a 422 with rejections is a response, not a failure', async () => {
  const rejected = [{ id: 'op', message: 'Too long.' }];
  reply = { status: 422, body: JSON.stringify({ rejected }) };

  expect(await api.pushOps('token', { ops: [] })).toEqual({ rejected });
});

test("a portal's 200 does not confirm the deletion of an account", async () => {
  reply = { status: 200, body: PORTAL_PAGE };

  await expect(api.deleteAccount('token', { password: 'secret' })).rejects.toThrow('unreachable');
});

test.each([
  ['120', 120_000],
  ['Fri, 08 Jan 2027 12:01:00 GMT', 60_000],
  ['soon', 0],
])('Retry-After "%s" is %i ms', async (header, retryAfterMs) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T12:00:00Z'));
  reply = { status: 503, headers: { 'Retry-After': header } };

  expect(await getPushFailure()).toEqual({ kind: 'unavailable', retryAfterMs });
  now.mockRestore();
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  reply = undefined;
  const failure = getPushFailure();
  await once(server, 'request');

  jest.advanceTimersByTime(15_000);

  expect(await failure).toEqual({ kind: 'timeout' });
});

test('a page without a format version comes from an outdated server', async () => {
  reply = { status: 200, body: JSON.stringify({ changes: [], cursor: '' }) };

  await expect(api.pullChanges('token', '')).rejects.toMatchObject({
    failure: { kind: 'serverOutdated' },
  });
});
