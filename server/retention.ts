import type { FastifyInstance } from 'fastify';

import { MS_PER_DAY, MS_PER_HOUR } from '@domain/dates/units';

import { SESSION_IDLE_TIMEOUT_MS } from './accounts/sessions';
import type { ServerContext } from './ServerContext';
import type { RetentionCutoffs } from './store/Store';

const CLEANUP_INTERVAL_MS = MS_PER_HOUR;

/** A cursor with an older checkpoint gets `cursor_ahead`, which costs one full sync. */
const CHECKPOINT_RETENTION_MS = 365 * MS_PER_DAY;

export function getRetentionCutoffs(nowMs: number): RetentionCutoffs {
  return {
    now: new Date(nowMs),
    lastUsedBefore: new Date(nowMs - SESSION_IDLE_TIMEOUT_MS),
    checkpointsBefore: new Date(nowMs - CHECKPOINT_RETENTION_MS),
  };
}

/** Only reclaims space: expiry itself is checked on every read. Safe on several instances. */
export function scheduleCleanup(app: FastifyInstance, { store, clock, log }: ServerContext): void {
  const timer = setInterval(() => {
    store
      .deleteExpired(getRetentionCutoffs(clock()))
      .catch((error: unknown) => log.error({ err: error }, 'Deleting expired rows failed'));
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
