import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

import { createTestDatabase } from './database';
import { startMemoryServer, startTestServer } from './server';

/** Two instances on one database, behind a proxy that sends requests to each in turn. */
async function startTwoInstances(options = {}) {
  const database = await createTestDatabase();
  const mail = [];
  const mailer = { send: async (message) => void mail.push(message) };
  const startInstance = () => startTestServer({ ...options, database, mailer });
  const instances = await Promise.all([startInstance(), startInstance()]);

  let requestCount = 0;
  const proxy = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const { url } = instances[requestCount++ % instances.length];
    const { method, headers } = request;
    const upstreamRequest = sendRequest(url, { path: request.url, method, headers }, (upstream) =>
      upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    proxy.close().closeAllConnections();
    await Promise.all(instances.map((instance) => instance.close()));
    await database.drop();
  }
  return { url: `http://127.0.0.1:${proxy.address().port}`, mail, close };
}

/** The contract tests run against each of these, with `describe.each`. */
export const SERVER_VARIANTS = [
  ['two instances on PostgreSQL', startTwoInstances],
  ['the in-memory stand-in', startMemoryServer],
];
