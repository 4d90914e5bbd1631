import type { FastifyInstance } from 'fastify';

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

export function registerSecurity(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);

    // Refuses what a proxy received without TLS. A load balancer may probe health that way.
    if (request.headers['x-forwarded-proto'] === 'http' && request.url !== API_PATHS.health) {
      throw new ApiError('https_required');
    }
  });
}
