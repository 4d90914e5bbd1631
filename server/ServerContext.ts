import type { FastifyBaseLogger } from 'fastify';

import type { Throttle } from './accounts/Throttle';
import type { Clock } from './clock';
import type { Limits } from './limits';
import type { Outbox } from './mail/Outbox';
import type { Store } from './store/Store';

/** The dependencies of every request handler. */
export type ServerContext = {
  store: Store;
  clock: Clock;
  limits: Limits;
  throttle: Throttle;
  outbox: Outbox;
  log: FastifyBaseLogger;
};
