import Fastify from 'fastify';

import { handleError } from './errorHandler';
import { registerSecurity } from './security';

function injectRequest(headers) {
  const app = Fastify({ trustProxy: 'loopback,198.51.100.1' });
  app.setErrorHandler(handleError);
  registerSecurity(app);
  app.get('/', async ({ ip }) => ip);
  return app.inject({ url: '/', headers });
}

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['203.0.113.7:50123', '203.0.113.7'],
  ['2001:db8::7', '2001:db8::7'],
  ['[2001:db8::7]', '2001:db8::7'],
  ['[2001:db8::7]:50123', '2001:db8::7'],
  ['192.0.2.9, 203.0.113.7:50123, 198.51.100.1:443', '203.0.113.7'],
  ['', '127.0.0.1'],
])('X-Forwarded-For "%s" gives the address %s', async (header, expectedAddress) => {
  const { body } = await injectRequest({ 'x-forwarded-for': header });
  expect(body).toBe(expectedAddress);
});

test.each([
  ['http', 400],
  ['HTTP', 400],
  ['http, http', 400],
  ['http,https', 400],
  ['https', 200],
  ['HTTPS', 200],
  ['https, http', 200],
])('X-Forwarded-Proto "%s" gets status %i', async (header, expectedStatus) => {
  const { statusCode } = await injectRequest({ 'x-forwarded-proto': header });
  expect(statusCode).toBe(expectedStatus);
});
