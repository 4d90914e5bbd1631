import type { FastifyInstance, FastifyRequest } from 'fastify';

import { API_PATHS } from '@domain/sync/protocol';

import { ApiError } from '../ApiError';

const HSTS_MAX_AGE_SECONDS = 2 * 365 * 24 * 60 * 60;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web and expo-font insert style elements at run time.
  "style-src 'self' 'unsafe-inline'",
  // Pictures and downloads that the app generates are data: and blob: URLs.
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join(';');

const SECURITY_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': `max-age=${HSTS_MAX_AGE_SECONDS}; includeSubDomains`,
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** `192.0.2.1:443` or `[2001:db8::1]:443`, as some proxies report an address. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

/** Each proxy appends to a forwarding header, so its first value describes the client. */
function listHeaderValues(request: FastifyRequest, name: string): string[] {
  return String(request.headers[name] ?? '').match(/[^,\s]+/g) ?? [];
}

/** With its port, an address would match no trusted proxy, and get a throttle of its own. */
function removeForwardedPorts(request: FastifyRequest): void {
  request.raw.headers['x-forwarded-for'] = listHeaderValues(request, 'x-forwarded-for')
    .map((address) => address.replace(ADDRESS_WITH_PORT, '$1$2'))
    .join();
}

/** Refuses what a proxy received without TLS. A load balancer may probe health that way. */
function requireHttps(request: FastifyRequest): void {
  const [protocol = 'https'] = listHeaderValues(request, 'x-forwarded-proto');
  if (protocol.toLowerCase() !== 'https' && request.routeOptions.url !== API_PATHS.health) {
    throw new ApiError('https_required');
  }
}

export function registerSecurity(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    removeForwardedPorts(request);
    requireHttps(request);
  });
}
