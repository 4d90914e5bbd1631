import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

import { Throttle } from './accounts/Throttle';
import { ApiError } from './ApiError';
import type { Clock } from './clock';
import { drainBeforeClose } from './http/drain';
import { handleError } from './http/errorHandler';
import { getLoggingOptions, type LogStream } from './http/logging';
import { registerSecurity } from './http/security';
import { DEFAULT_LIMITS, type Limits } from './limits';
import type { Mailer } from './mail/Mailer';
import { Outbox } from './mail/Outbox';
import type { Operator } from './pages/pages';
import { scheduleCleanup } from './retention';
import { registerAccountRoutes } from './routes/accountRoutes';
import { registerPageRoutes } from './routes/pageRoutes';
import { registerPublicRoutes } from './routes/publicRoutes';
import { requireSession } from './routes/session';
import { registerSyncRoutes } from './routes/syncRoutes';
import { isPageRequest, registerWebRoutes } from './routes/webRoutes';
import type { ServerContext } from './ServerContext';
import type { Store } from './store/Store';
import { requireCurrentFormat } from './sync/formatVersion';

/** The limit of every route except push. */
const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export type ServerOptions = {
  /** The caller closes it, after the server. */
  store: Store;
  mailer: Mailer;
  clock: Clock;
  /** The contact on the privacy and deletion pages. */
  operator?: Operator;
  /** PEM. Without it the server serves plain HTTP. */
  tls?: { cert: string; key: string };
  /** Comma-separated addresses or ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** The web build, to serve from the same origin. */
  webDirectory?: string;
  /** Receives one JSON object a line. Without it nothing is logged. */
  logStream?: LogStream;
  limits?: Limits;
};

/** The returned instance is not yet ready or listening, so the caller may still add hooks. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const { store, mailer, clock, webDirectory, limits = DEFAULT_LIMITS } = options;
  const app: FastifyInstance = Fastify({
    ...getLoggingOptions(options.logStream),
    https: options.tls ?? null,
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    // This timeout also applies to the hook in `drainBeforeClose`. The entry point sets its own.
    pluginTimeout: 0,
    // Refusing the body would fail a whole batch because of one op.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    // The router cannot decode a path with a malformed escape, and neither can the app.
    frameworkErrors: (error, request, reply: FastifyReply) =>
      webDirectory && isPageRequest(request)
        ? reply.redirect('/not-found')
        : handleError(error, request, reply),
  });

  const outbox = new Outbox(mailer, app.log);
  const throttle = new Throttle(store, limits.throttles, clock);
  const context: ServerContext = { store, clock, limits, throttle, outbox, log: app.log };

  app.setErrorHandler(handleError);
  drainBeforeClose(app);
  app.addHook('onClose', () => outbox.drain());
  scheduleCleanup(app, context);
  registerSecurity(app);
  app.register(async (api) => registerApi(api, context));
  app.register(async (pages) => registerPageRoutes(pages, context, options.operator));
  if (webDirectory) registerWebRoutes(app, webDirectory);
  app.setNotFoundHandler((request, reply) => {
    if (!webDirectory || !isPageRequest(request)) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
  return app;
}

function registerApi(app: FastifyInstance, context: ServerContext): void {
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  registerPublicRoutes(app, context);
  app.register(async (authenticated) => {
    requireSession(authenticated, context);
    registerAccountRoutes(authenticated, context);
    authenticated.register(async (sync) => {
      requireCurrentFormat(sync);
      registerSyncRoutes(sync, context);
    });
  });
}
