import { EventEmitter, once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

import Fastify from 'fastify';

import { handleError } from './errorHandler';
import { queueRequests } from './requestQueue';

let app, url, events, parsedNames;

beforeEach(async () => {
  events = new EventEmitter();
  parsedNames = [];
  app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler(handleError);
  app.addHook('onRequest', ({ params, socket }, _reply, done) => {
    done();
    socket.once('close', () => events.emit(`closed ${params.name}`));
    events.emit(`received ${params.name}`);
  });
  queueRequests(app, { maxLength: 3 }, ({ params }) => params.key);
  app.addHook('preParsing', async ({ params }) => void parsedNames.push(params.name));
  app.post('/:key/:name', async ({ params }) => {
    events.emit(`handling ${params.name}`);
    if (params.name === 'blocked') await once(events, 'unblock');
    if (params.name === 'failing') throw new Error('Handler failed');
    return {};
  });
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => app.close());

/** Resolves once the server emits `event` for the request. */
async function startRequest(name, { key = 'a', event = 'received', isComplete = true } = {}) {
  const headers = { 'content-type': 'application/json' };
  const request = sendHttpRequest(`${url}/${key}/${name}`, { method: 'POST', headers });
  const status = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', resolve);
  });
  if (isComplete) request.end('{}');
  else request.write('{');
  await once(events, `${event} ${name}`);

  function disconnect() {
    request.destroy();
    return once(events, `closed ${name}`);
  }
  return { status, disconnect };
}

function startBlockedRequest() {
  return startRequest('blocked', { event: 'handling' });
}

test('the body of a waiting request is not read', async () => {
  await startBlockedRequest();
  await startRequest('second');
  expect(parsedNames).toEqual(['blocked']);
});

test('waiting requests run in order of arrival, also after a failure', async () => {
  await startBlockedRequest();
  await startRequest('failing');
  const last = await startRequest('last');
  events.emit('unblock');

  expect(await last.status).toBe(200);
  expect(parsedNames).toEqual(['blocked', 'failing', 'last']);
});

test.each([
  ['a', 429],
  ['b', 200],
])('while queue a is full, a request with key %s gets %i', async (key, expectedStatus) => {
  await startBlockedRequest();
  await startRequest('second');
  await startRequest('third');
  const fourth = await startRequest('fourth', { key });
  expect(await fourth.status).toBe(expectedStatus);
});

test('a request that disconnects while waiting leaves the queue', async () => {
  await startBlockedRequest();
  const second = await startRequest('second');
  await second.disconnect();
  const third = await startRequest('third');
  events.emit('unblock');

  await third.status;
  expect(parsedNames).toEqual(['blocked', 'third']);
});

test('a request that disconnects during its upload leaves the queue', async () => {
  const first = await startRequest('first', { isComplete: false });
  const second = await startRequest('second');
  await first.disconnect();
  expect(await second.status).toBe(200);
});

test('a request that disconnects during its handler stays active until that returns', async () => {
  const first = await startBlockedRequest();
  await first.disconnect();
  const second = await startRequest('second');
  expect(parsedNames).toEqual(['blocked']);

  events.emit('unblock');
  expect(await second.status).toBe(200);
});
