import type { PushGateway } from '@/services/PushGateway';

const MESSAGE_INTERVAL_MS = 10_000;

/** Stands in for remote push by delivering a message on a timer. */
export function createTimerPushGateway(): PushGateway {
  return {
    register: () => Promise.resolve(),
    onMessage(handler) {
      const timer = setInterval(handler, MESSAGE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
