import type { FastifyBaseLogger } from 'fastify';

import type { Mailer, MailMessage } from './Mailer';

/** Sends mail outside the request, whose status and duration must not depend on the delivery. */
export class Outbox {
  private readonly deliveries = new Set<Promise<void>>();

  constructor(
    private readonly mailer: Mailer,
    private readonly log: FastifyBaseLogger,
  ) {}

  enqueue(message: MailMessage): void {
    const delivery = this.mailer
      .send(message)
      .catch((error: unknown) => this.log.error({ err: error }, 'Mail delivery failed'))
      .finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
  }

  async drain(): Promise<void> {
    await Promise.all(this.deliveries);
  }
}
