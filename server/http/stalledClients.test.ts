import { EventEmitter, once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

import Fastify from 'fastify';

import { disconnectStalledClients } from './stalledClients';

const CONNECTION_TIMEOUT_MS = 60_000;
/** More than the socket buffers of both ends hold. */
const LARGE_RESPONSE_BYTES = 64 * 1024 * 1024;

let app, url, events;

beforeEach(async () => {
  events = new EventEmitter();
  app = Fastify({ forceCloseConnections: true, connectionTimeout: CONNECTION_TIMEOUT_MS });
  disconnectStalledClients(app, 50);
  app.get('/large', async ({ socket }) => {
    socket.once('close', () => events.emit('closed', socket.destroyed));
    return Buffer.alloc(LARGE_RESPONSE_BYTES);
  });
  app.get('/idle-timeout', async ({ socket }) => events.emit('handling', socket.timeout));
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => app.close());

function sendWithoutReading(path) {
  sendHttpRequest(url + path, () => {})
    .on('error', () => {})
    .end();
}

test('a client that does not read its response is disconnected', async () => {
  sendWithoutReading('/large');
  expect(await once(events, 'closed')).toEqual([true]);
});

test("a handler runs under the server's connection timeout", async () => {
  sendWithoutReading('/idle-timeout');
  expect(await once(events, 'handling')).toEqual([CONNECTION_TIMEOUT_MS]);
});
