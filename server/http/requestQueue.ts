import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';

/** `maxLength` includes the active request. */
export type QueueLimits = { maxLength: number };

type RequestQueue = {
  /** Removes a request early. Otherwise it leaves when its response ends. */
  dequeueRequest(request: FastifyRequest): void;
};

type QueueEntry = { request: FastifyRequest; resume(): void; resumedAt?: number };

const RETRY_AFTER_SECONDS = 5;
const MAX_PAUSE_MS = 250;

function resumeRequest(entry: QueueEntry): void {
  entry.resumedAt = performance.now();
  entry.resume();
}

/** Pauses for as long as the previous request took, so a backlog leaves others half of the time. */
async function scheduleNextRequest(
  queue: readonly QueueEntry[],
  previousResumedAt = performance.now(),
): Promise<void> {
  const [next] = queue;
  await sleep(Math.min(performance.now() - previousResumedAt, MAX_PAUSE_MS));
  // If `next` disconnected during the pause, its removal has scheduled its successor.
  if (next && queue[0] === next) resumeRequest(next);
}

/**
 * Gives the requests of the plugin scope `app` one FIFO queue for each key. A request waits before
 * its later hooks run and its body is read, so it holds no database connection and little memory.
 */
export function queueRequests(
  app: FastifyInstance,
  { maxLength }: QueueLimits,
  getKey: (request: FastifyRequest) => string,
): RequestQueue {
  /** Only the first entry of a queue can be active. */
  const queues = new Map<string, QueueEntry[]>();
  const requestsInHandler = new WeakSet<FastifyRequest>();

  function enqueueRequest(entry: QueueEntry): void {
    const key = getKey(entry.request);
    const queue = queues.get(key) ?? [];
    if (queue.length >= maxLength) {
      throw new ApiError('rate_limited', { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    queue.push(entry);
    queues.set(key, queue);
    if (queue.length === 1) resumeRequest(entry);
  }

  function dequeueRequest(request: FastifyRequest): void {
    const key = getKey(request);
    const queue = queues.get(key) ?? [];
    const index = queue.findIndex((entry) => entry.request === request);
    if (index === -1) return;

    const [entry] = queue.splice(index, 1);
    if (queue.length === 0) queues.delete(key);
    else if (index === 0) void scheduleNextRequest(queue, entry?.resumedAt);
  }

  app.addHook('onRequest', (request, reply, resume) => {
    // The client disconnected during an earlier hook, so no 'close' event will follow.
    if (request.socket.destroyed) throw new ApiError('invalid_request');

    function handleClose() {
      request.socket.off('close', handleClose);
      // A handler outlives a disconnect, and stays active until it returns.
      if (!requestsInHandler.has(request)) dequeueRequest(request);
    }
    reply.raw.once('close', handleClose);
    // A pipelined response emits nothing when its connection closes.
    request.socket.once('close', handleClose);
    enqueueRequest({ request, resume });
  });

  app.addHook('preHandler', async (request) => {
    requestsInHandler.add(request);
  });

  app.addHook('onSend', async (request) => {
    if (requestsInHandler.delete(request) && request.socket.destroyed) dequeueRequest(request);
  });

  return { dequeueRequest };
}
